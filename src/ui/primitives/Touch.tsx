import { useId, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';

import { isStrayTap } from './strayTap';

interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  /** For a control that can appear under a finger and would do harm by accident. */
  ignoreStrayTap?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = createAnimatedComponent(Pressable);

export function Touch({ label, ignoreStrayTap, onPress, style, ...rest }: TouchProps) {
  const id = useId();
  const [pressed, setPressed] = useState(false);
  const stayStill = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPress={(event) => {
        if (!(isStrayTap(id, event?.nativeEvent) && ignoreStrayTap)) onPress();
      }}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        { transitionProperty: 'transform', transitionDuration: 120 },
        { transform: [{ scale: pressed && !stayStill ? 0.97 : 1 }] },
        pressed && { opacity: 0.8 },
      ]}
      {...rest}
    />
  );
}
