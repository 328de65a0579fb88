import { amountOf } from '../domain/dosing/amount';
import { percentOfCap } from '../domain/dosing/quantities';
import { mgPerMl, type Strength } from '../domain/dosing/strength';
import { isNorthAmerica } from '../domain/limits';
import type { Child, Dose, DoseForm, Medicine } from '../domain/records';
import { capitalised, type Words } from './words';

/** The one name that the local packs use, for the middle of a sentence. */
export const medicineWord = ({ t, region }: Words, medicine: Medicine): string =>
  medicine === 'paracetamol' && isNorthAmerica(region)
    ? t('medicines.acetaminophen')
    : t(`medicines.${medicine}`);

/** North America gets both names, since one medicine under two names is given twice. */
function titled(words: Words, medicine: Medicine, local: string): string {
  const international = words.t(`medicines.${medicine}`);
  return capitalised(
    local.startsWith(international) ? local : words.t('medicines.bothNames', { local, international }),
  );
}

export const medicineName = (words: Words, medicine: Medicine): string =>
  titled(words, medicine, medicineWord(words, medicine));

export const mgText = ({ t, format }: Words, mg: number): string =>
  t('units.mg', { value: format.number(mg, 1) });

export const mgPerKgText = (
  { t, format }: Words,
  mg: number,
  weightKg: number | null,
  decimals = 1,
): string | null =>
  weightKg === null ? null : t('units.mgPerKg', { value: format.number(mg / weightKg, decimals) });

export const mgRangeText = (words: Words, lowMg: number, highMg: number): string =>
  `${words.format.number(lowMg, 1)}–${mgText(words, highMg)}`;

/** "480 of 960 mg · 50%" */
export const mgOfCap = (words: Words, mg: number, capMg: number): string =>
  words.t('dose.mgOfCap', {
    mg: words.format.number(mg, 1),
    cap: mgText(words, capMg),
    percent: percentOfCap(mg, capMg),
  });

export const amountText = ({ t, format }: Words, amount: number, form: DoseForm): string =>
  `${format.number(amount)} ${t(`dose.unit.${form}`, { count: amount })}`;

const labelFigures = ({ format }: Words, { labelMg, labelMl }: Strength) => ({
  mg: format.number(labelMg),
  ml: format.number(labelMl ?? 1),
});

/** "120 mg in 5 mL" */
export const strengthText = (words: Words, strength: Strength): string =>
  words.t(`strength.label.${strength.form}`, labelFigures(words, strength));

export function mgPerMlText({ t, format }: Words, strength: Strength): string | null {
  const value = mgPerMl(strength);
  return value === null ? null : t('units.mgPerMl', { value: format.number(value, 2) });
}

/** "8 mL of 100 mg/5 mL". An amount means nothing without its strength. */
export const amountWithStrength = (words: Words, amount: number, strength: Strength): string =>
  words.t(strength.form === 'liquid' ? 'dose.amountOfLiquid' : 'dose.amountOfSolid', {
    amount: amountText(words, amount, strength.form),
    ...labelFigures(words, strength),
  });

export const givenAmount = (words: Words, dose: Dose): string =>
  amountWithStrength(words, amountOf(dose), dose);

/** "Acetaminophen 240 mg (paracetamol)", so that a narrow row breaks after the amount and not inside it. */
export const doseTitle = (words: Words, { medicine, mg }: Dose): string =>
  titled(words, medicine, `${medicineWord(words, medicine)} ${mgText(words, mg)}`);

export function reminderText(words: Words, child: Child, medicine: Medicine) {
  const names = { name: child.name, medicine: medicineWord(words, medicine) };
  return {
    title: words.t('reminders.title', names),
    // A closed app hears nothing of the other caregivers' doses.
    body: words.t(child.familyId === null ? 'reminders.body' : 'reminders.sharedBody', names),
  };
}
