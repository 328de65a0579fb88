import { parseDecimal, roundTo } from '../input/decimal';
import type { Parsed } from '../input/parsed';
import type { Region } from '../limits';
import type { Dose, DoseForm, Medicine } from '../records';
import { thousandths } from './quantities';

/** As the label prints it. One mg/mL field would invite 120 for "120 mg/5 mL". */
export type Strength = Pick<Dose, 'form' | 'labelMg' | 'labelMl'>;

const PRESETS: Record<Medicine, { mg: number; ml: number; commonIn?: Region[] }[]> = {
  paracetamol: [
    { mg: 120, ml: 5, commonIn: ['GB', 'IE'] },
    { mg: 250, ml: 5, commonIn: ['GB', 'IE'] },
    { mg: 160, ml: 5, commonIn: ['US', 'CA'] },
    { mg: 125, ml: 5 },
    { mg: 200, ml: 5, commonIn: ['DE'] },
    { mg: 240, ml: 5 },
    { mg: 80, ml: 1 },
    { mg: 100, ml: 1 },
  ],
  ibuprofen: [
    { mg: 100, ml: 5, commonIn: ['US'] },
    { mg: 200, ml: 5 },
    { mg: 50, ml: 1.25, commonIn: ['US'] },
  ],
};

export const LIQUID_MG_PER_ML: Record<Medicine, { min: number; max: number }> = {
  paracetamol: { min: 10, max: 200 },
  ibuprofen: { min: 10, max: 100 },
};

export const SOLID_MG: Record<Medicine, { min: number; max: number }> = {
  paracetamol: { min: 50, max: 1000 },
  ibuprofen: { min: 50, max: 800 },
};

/** Sizes on sale. Another one can be used, after a question. */
const USUAL_SOLID_MG: Record<Medicine, number[]> = {
  paracetamol: [60, 75, 80, 120, 125, 150, 160, 250, 300, 325, 500, 650, 1000],
  ibuprofen: [50, 60, 75, 100, 125, 150, 200, 400],
};

const liquid = (labelMg: number, labelMl: number): Strength => ({ form: 'liquid', labelMg, labelMl });

export const strengthOf = ({ form, labelMg, labelMl }: Strength): Strength => ({ form, labelMg, labelMl });

export const mgPerMl = ({ labelMg, labelMl }: Strength): number | null =>
  labelMl === null ? null : roundTo(labelMg / labelMl, 6);

export const isSameLabel = (a: Strength, b: Strength): boolean =>
  a.form === b.form && a.labelMg === b.labelMg && a.labelMl === b.labelMl;

/** By ratio: 24 mg in 1 mL is 120 mg in 5 mL. */
export const isSameStrength = (a: Strength, b: Strength): boolean =>
  a.form === b.form &&
  thousandths(a.labelMg) * thousandths(b.labelMl ?? 1) ===
    thousandths(b.labelMg) * thousandths(a.labelMl ?? 1);

export function presetsFor(medicine: Medicine, region: Region): Strength[] {
  const local = PRESETS[medicine].filter(({ commonIn }) => commonIn?.includes(region));
  const others = PRESETS[medicine].filter((preset) => !local.includes(preset));
  return [...local, ...others].map(({ mg, ml }) => liquid(mg, ml));
}

const matchingPreset = (medicine: Medicine, strength: Strength) =>
  presetsFor(medicine, null).find((preset) => isSameStrength(preset, strength));

export const isUsualStrength = (medicine: Medicine, strength: Strength): boolean =>
  strength.form === 'liquid'
    ? matchingPreset(medicine, strength) !== undefined
    : USUAL_SOLID_MG[medicine].includes(strength.labelMg);

/** The likely label of a bottle that is known only by its mg/mL. */
export const labelFor = (medicine: Medicine, strengthMgPerMl: number): Strength =>
  matchingPreset(medicine, liquid(strengthMgPerMl, 1)) ?? liquid(strengthMgPerMl, 1);

export function isPlausibleStrength(medicine: Medicine, strength: Strength): boolean {
  const { min, max } = (strength.form === 'liquid' ? LIQUID_MG_PER_ML : SOLID_MG)[medicine];
  const mgEach = mgPerMl(strength) ?? strength.labelMg;
  return mgEach >= min && mgEach <= max;
}

const LARGEST_LABEL_ML = 1000;

export function parseStrength(
  medicine: Medicine,
  typed: { form: DoseForm; mg: string; ml: string },
): Parsed<Strength, 'mgMissing' | 'mlMissing' | 'implausible'> {
  const labelMg = roundTo(parseDecimal(typed.mg, /^mg$/i) ?? 0, 3);
  if (!labelMg) return { problem: 'mgMissing' };
  const labelMl = typed.form === 'liquid' ? roundTo(parseDecimal(typed.ml, /^ml$/i) ?? 0, 3) : null;
  if (labelMl === 0 || (labelMl ?? 0) > LARGEST_LABEL_ML) return { problem: 'mlMissing' };
  const strength = { form: typed.form, labelMg, labelMl };
  return isPlausibleStrength(medicine, strength) ? { value: strength } : { problem: 'implausible' };
}
