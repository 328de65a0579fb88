import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';

interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = createAnimatedComponent(Pressable);

export function Touch({ label, style, ...rest }: TouchProps) {
  const [pressed, setPressed] = useState(false);
  const stayStill = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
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
