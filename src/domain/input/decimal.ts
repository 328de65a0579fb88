const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)\s*(\D*)$/;

// Arabic and Persian keypads type their own digits, and each block of them starts at a multiple of 16.
const toLatinDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace('٫', '.');

/**
 * Reads a positive number with a comma or a dot, whatever the locale. Neither is ever a thousands
 * mark: 1.875 mL is a real dose. The field's own unit may follow. Anything else gives null.
 */
export function parseDecimal(text: string, unit?: RegExp): number | null {
  const [, digits, suffix] = DECIMAL.exec(toLatinDigits(text.normalize('NFKC')).trim()) ?? [];
  if (!digits || (suffix && !unit?.test(suffix))) return null;
  return Number(digits.replace(',', '.'));
}

export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;
