import { useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type View } from 'react-native';

import { themedStyles, usePalette } from '../theme/theme';
import { mostTextGrowth, SPACE, TYPE } from '../theme/tokens';
import { Field, fieldSurface, type FieldProps } from './Field';
import { Row } from './Layout';
import { useScroller } from './ScrollArea';

interface TextFieldProps extends FieldProps, TextInputProps {
  /** A control that belongs to the field, such as its unit. */
  beside?: ReactNode;
}

export function TextField({ label, hint, error, beside, ...input }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const field = useRef<View>(null);
  const scroller = useScroller();
  return (
    <Field ref={field} label={label} hint={hint} error={error}>
      <Row>
        <TextInput
          aria-label={label}
          autoComplete="off"
          keyboardAppearance={palette.scheme}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={mostTextGrowth(TYPE.body.fontSize)}
          onFocus={() => scroller?.keepInView(field.current)}
          onBlur={() => scroller?.keepInView(null)}
          style={[styles.input, input.multiline && styles.multiline, !!error && styles.invalid]}
          {...input}
        />
        {beside}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...fieldSurface(palette),
    flex: 1,
    minWidth: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: 16,
    color: palette.text,
  },
  multiline: { minHeight: 80, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  invalid: { borderColor: palette.error },
}));
