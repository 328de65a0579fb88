import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { DateFieldProps } from '../../src/ui/hooks/appContext';
import { fieldSurface } from '../../src/ui/primitives/Field';
import { usePalette } from '../../src/ui/theme/theme';
import { TYPE } from '../../src/ui/theme/tokens';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateField({ label, mode, value, onChange }: DateFieldProps) {
  const palette = usePalette();
  const { type, pattern } = INPUTS[mode];
  // A half-typed date has no value, and writing one back would wipe the other parts.
  const [typing, setTyping] = useState<string | null>(null);
  const { paddingHorizontal, ...surface } = fieldSurface(palette);

  function change(text: string) {
    const at = parseISO(text).getTime();
    setTyping(text);
    onChange(Number.isNaN(at) ? null : at);
  }

  return (
    <input
      type={type}
      aria-label={label}
      value={typing ?? (value === null ? '' : lightFormat(value, pattern))}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setTyping(null)}
      style={{
        ...surface,
        boxSizing: 'border-box',
        width: '100%',
        borderStyle: 'solid',
        paddingInline: paddingHorizontal,
        font: `16px ${TYPE.body.fontFamily}`,
        color: palette.text,
        colorScheme: palette.scheme,
      }}
    />
  );
}
