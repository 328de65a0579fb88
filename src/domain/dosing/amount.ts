import { parseDecimal, roundTo } from '../input/decimal';
import type { Parsed } from '../input/parsed';
import type { Dose, DoseForm } from '../records';
import { thousandths, toMg, toMicrograms } from './quantities';
import { mgPerMl, strengthOf, type Strength } from './strength';

/** An amount is mL of a liquid, or a number of tablets or suppositories. */
const AMOUNT_STEP = 0.5;
/** The least that the app suggests measuring. Half a suppository can be recorded, but it needn't hold half the dose. */
const FINEST_STEP: Record<DoseForm, number> = { liquid: 0.1, tablet: 0.5, suppository: 1 };

export const LARGE_AMOUNT_ML = 20;

/** A whole bottle or pack, so that an accidental overdose can be recorded too. */
export const LARGEST_AMOUNT: Record<DoseForm, number> = { liquid: 500, tablet: 100, suppository: 100 };

export const amountOf = (dose: Pick<Dose, 'volumeMl' | 'pieces'>): number =>
  dose.volumeMl ?? dose.pieces ?? 0;

export const mgIn = (amount: number, { labelMg, labelMl }: Strength): number =>
  toMg(Math.round((toMicrograms(labelMg) * thousandths(amount)) / thousandths(labelMl ?? 1)));

/** A dose's stored figures, which all follow from the strength and the amount. */
export function measuresOf(amount: number, strength: Strength) {
  const isLiquid = strength.form === 'liquid';
  return {
    ...strengthOf(strength),
    strengthMgPerMl: mgPerMl(strength),
    volumeMl: isLiquid ? amount : null,
    pieces: isLiquid ? null : amount,
    mg: mgIn(amount, strength),
  };
}

function amountHolding(mg: number, strength: Strength, step: number, round: (steps: number) => number) {
  const steps =
    (toMicrograms(mg) * thousandths(strength.labelMl ?? 1)) /
    (toMicrograms(strength.labelMg) * thousandths(step));
  return roundTo(round(steps) * step, 1);
}

export interface MgRange {
  lowMg: number;
  highMg: number;
}

/** The most that can be measured out without passing the top of the range. Never 0. */
export function suggestAmount({ lowMg, highMg }: MgRange, strength: Strength): number | null {
  const coarse = amountHolding(highMg, strength, AMOUNT_STEP, Math.floor);
  if (strength.form === 'liquid' && mgIn(coarse, strength) >= lowMg) return coarse;
  return amountHolding(highMg, strength, FINEST_STEP[strength.form], Math.floor) || null;
}

/** The range as amounts, rounded inwards. Null where no measurable amount lies in it. */
export function amountRange(range: MgRange, strength: Strength): { low: number; high: number } | null {
  const step = FINEST_STEP[strength.form];
  const low = amountHolding(range.lowMg, strength, step, Math.ceil);
  const high = amountHolding(range.highMg, strength, step, Math.floor);
  return low <= high ? { low, high } : null;
}

const HALF = /\s*½|(^|\s+)1\/2\b/;

type AmountProblem = 'missing' | 'notANumber' | 'zero' | 'tooLarge' | 'tooPrecise' | 'notHalves';

export function parseAmount(text: string, form: DoseForm): Parsed<number, AmountProblem> {
  if (!text.trim()) return { problem: 'missing' };
  const value = parseDecimal(text.replace(HALF, '.5'), form === 'liquid' ? /^mls?$/i : undefined);
  if (value === null) return { problem: 'notANumber' };
  if (value === 0) return { problem: 'zero' };
  if (value > LARGEST_AMOUNT[form]) return { problem: 'tooLarge' };
  if (form !== 'liquid' && value % AMOUNT_STEP !== 0) return { problem: 'notHalves' };
  return roundTo(value, 3) === value ? { value } : { problem: 'tooPrecise' };
}

/** The next whole step up or down, so that 1.875 goes to 2 or 1.5. */
export function stepAmount(amount: number, direction: 1 | -1): number {
  const steps = direction > 0 ? Math.floor(amount / AMOUNT_STEP) : Math.ceil(amount / AMOUNT_STEP);
  const stepped = (steps + direction) * AMOUNT_STEP;
  return stepped > 0 ? stepped : amount;
}

export const isLargeAmount = (amount: number, form: DoseForm): boolean =>
  form === 'liquid' && amount > LARGE_AMOUNT_ML;
