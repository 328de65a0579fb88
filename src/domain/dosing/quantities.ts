/**
 * Limits are compared in whole grams, micrograms and thousandths of a mL. In floating point,
 * 32.8 kg × 15 falls short of 492, and a correct dose would read as over the cap.
 */
export type Micrograms = number;

export const thousandths = (value: number): number => Math.round(value * 1000);

export const toMicrograms = (mg: number): Micrograms => thousandths(mg);
export const toMg = (micrograms: Micrograms): number => micrograms / 1000;

export const totalMicrograms = (doses: readonly { mg: number }[]): Micrograms =>
  doses.reduce((sum, dose) => sum + toMicrograms(dose.mg), 0);

/** mg/kg × grams = micrograms. */
export const forWeight = (mgPerKg: number, weightKg: number): Micrograms => mgPerKg * thousandths(weightKg);

/** Reads 100 only at the cap itself, so that "nearly" and "just over" are never shown as "reached". */
export function percentOfCap(mg: number, capMg: number): number {
  const percent = Math.round((mg / capMg) * 100);
  return percent === 100 ? percent + Math.sign(toMicrograms(mg) - toMicrograms(capMg)) : percent;
}
