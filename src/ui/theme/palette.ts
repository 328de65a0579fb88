import type { Medicine } from '../../domain/records';
import type { Severity } from '../../domain/temperature/severity';

export interface Palette {
  scheme: 'dark' | 'light';
  page: string;
  card: string;
  field: string;
  tabBar: string;
  scrim: string;
  border: string;
  outline: string;
  text: string;
  second: string;
  muted: string;
  accent: string;
  /** Text on a solid accent or error fill. */
  onSolid: string;
  warning: string;
  error: string;
  /** How strongly a colour tints its own background, while its text keeps a contrast of 4.5. */
  tintOpacity: number;
  medicine: Record<Medicine, string>;
  severityText: Record<Severity, string>;
  /** For dots and bands. In the light theme the text colours are too dark to tell yellow from orange. */
  severityFill: Record<Severity, string>;
  children: string[];
}

const darkSeverity = {
  low: '#A0A0A8',
  normal: '#22C55E',
  raised: '#FACC15',
  fever: '#FB923C',
  high: '#F87171',
  veryHigh: '#C084FC',
};

export const PALETTES: Record<Palette['scheme'], Palette> = {
  dark: {
    scheme: 'dark',
    page: '#0A0A0B',
    card: '#111113',
    field: '#1E1E21',
    tabBar: '#0A1014',
    scrim: '#000000B3',
    border: '#2A2A2E',
    outline: '#6B6B73',
    text: '#FFFFFF',
    second: '#A0A0A8',
    muted: '#8E8E96',
    accent: '#00D1FF',
    onSolid: '#0A0A0B',
    warning: '#F59E0B',
    error: '#F87171',
    tintOpacity: 0.13,
    medicine: { paracetamol: '#00D1FF', ibuprofen: '#8FA8FF' },
    severityText: darkSeverity,
    severityFill: darkSeverity,
    children: ['#00D1FF', '#F9A8D4', '#A3E635', '#FCD34D', '#C4B5FD', '#5EEAD4'],
  },
  light: {
    scheme: 'light',
    page: '#F8FAFC',
    card: '#FFFFFF',
    field: '#F1F5F9',
    tabBar: '#FFFFFF',
    scrim: '#0F172A80',
    border: '#CBD5E1',
    outline: '#7C8AA0',
    text: '#0F172A',
    second: '#475569',
    muted: '#556378',
    accent: '#0F766E',
    onSolid: '#FFFFFF',
    warning: '#92400E',
    error: '#B91C1C',
    tintOpacity: 0.09,
    medicine: { paracetamol: '#0F766E', ibuprofen: '#3B4FC4' },
    severityText: {
      low: '#475569',
      normal: '#166534',
      raised: '#756000',
      fever: '#B03F06',
      high: '#B91C1C',
      veryHigh: '#7E22CE',
    },
    severityFill: {
      low: '#94A3B8',
      normal: '#16A34A',
      raised: '#EAB308',
      fever: '#F97316',
      high: '#EF4444',
      veryHigh: '#A855F7',
    },
    children: ['#0F766E', '#BE185D', '#3F6212', '#92400E', '#6D28D9', '#075985'],
  },
};

export const withOpacity = (colour: string, opacity: number): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const { light } = PALETTES;

const BRIGHT_HUES = {
  [light.warning]: '#F59E0B',
  [light.error]: light.severityFill.high,
  [light.severityText.raised]: light.severityFill.raised,
  [light.severityText.fever]: light.severityFill.fever,
};

/** A text colour as a fill. The light theme's dark ambers would turn to mud. */
export const bright = (colour: string): string => BRIGHT_HUES[colour] ?? colour;

export const tint = (palette: Palette, colour: string): string =>
  withOpacity(bright(colour), palette.tintOpacity);
