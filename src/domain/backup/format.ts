import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { isCalendarDate } from '../children/age';
import { WEIGHT_RANGE_KG } from '../children/weight';
import { measuresOf } from '../dosing/amount';
import { labelFor, type Strength } from '../dosing/strength';
import { roundTo } from '../input/decimal';
import { characterCount } from '../input/text';
import {
  CHILD_COLOUR_COUNT,
  DOSE_FORMS,
  MAX_LENGTH,
  MEDICINES,
  METHODS,
  PROFILE_ENTRY_KINDS,
  TEMPERATURE_UNITS,
  type Medicine,
} from '../records';
import { READING_RANGE_C, temperatureOf } from '../temperature/scale';
import { floorToMinute } from '../time';

export const FORMAT_VERSION = 1;

// A time with no zone could be hours out, and a dose with it.
const HAS_ZONE = /[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;
const DATE_ONLY = /^(\d{4})-?(\d\d)-?(\d\d)([T ][0:.+]+Z?)?$/;

const instant = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(HAS_ZONE),
  v.transform((text) => parseISO(text).getTime()),
  v.minValue(0),
);

const calendarDate = v.pipe(
  v.string(),
  v.transform((text) => text.trim().replace(DATE_ONLY, '$1-$2-$3')),
  v.check(isCalendarDate),
);

const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);
const between = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const text = (most: number) =>
  v.pipe(
    v.string(),
    v.check((value) => characterCount(value) <= most),
  );
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const quantity = orNull(between({ min: 0.001, max: 1e7 }));
const weightKg = orNull(between(WEIGHT_RANGE_KG));
const medicine = v.picklist(MEDICINES);

const stored = {
  id,
  createdBy: v.nullish(v.string(), 'backup'),
  updatedAt: instant,
  deleted: v.nullish(v.boolean(), false),
};
const logged = {
  ...stored,
  childId: id,
  note: orNull(text(MAX_LENGTH.note)),
  loggedBy: orNull(text(MAX_LENGTH.name)),
};
const label = { form: v.nullish(v.picklist(DOSE_FORMS), 'liquid'), labelMg: quantity, labelMl: quantity };

type Labelled = Omit<Strength, 'labelMg'> & { labelMg: number | null; medicine: Medicine };

function strengthFrom(
  { medicine: name, form, labelMg, labelMl }: Labelled,
  perMl: number | null,
): Strength | null {
  if (form !== 'liquid') return labelMg ? { form, labelMg, labelMl: null } : null;
  if (labelMg && labelMl) return { form, labelMg, labelMl };
  return perMl ? labelFor(name, perMl) : null;
}

/** `complete` returns the finished record, or the name of a field that the others rule out. */
const reconcile = <Fields extends Record<string, unknown>, Finished extends object>(
  complete: (fields: Fields) => Finished | string,
) =>
  v.rawTransform<Fields, Finished>(({ dataset: { value: input }, addIssue, NEVER }) => {
    const result = complete(input);
    if (typeof result !== 'string') return result;
    addIssue({ path: [{ type: 'object', origin: 'value', input, key: result, value: input[result] }] });
    return NEVER;
  });

const child = v.object({
  ...stored,
  familyId: orNull(id),
  name: v.pipe(text(MAX_LENGTH.name), v.trim(), v.nonEmpty()),
  birthDate: calendarDate,
  weightKg,
  colour: orNull(v.pipe(between({ min: 0, max: CHILD_COLOUR_COUNT - 1 }), v.integer())),
  mergedInto: orNull(id),
  createdAt: instant,
});

const profileEntry = v.pipe(
  v.object({
    ...stored,
    childId: id,
    kind: v.picklist(PROFILE_ENTRY_KINDS),
    recordedAt: instant,
    weightKg,
    medicine: orNull(medicine),
    reason: orNull(text(MAX_LENGTH.reason)),
    excessMgPerKg: quantity,
  }),
  reconcile((entry) => {
    if ((entry.kind === 'weight') !== (entry.weightKg !== null)) return 'weightKg';
    return entry.kind.startsWith('avoid') === (entry.medicine !== null) ? entry : 'medicine';
  }),
);

const reading = v.pipe(
  v.object({
    ...logged,
    valueC: between(READING_RANGE_C),
    typedValue: orNull(v.number()),
    typedUnit: orNull(v.picklist(TEMPERATURE_UNITS)),
    method: v.picklist(METHODS),
    takenAt: instant,
  }),
  reconcile((fields) => {
    const temperature = temperatureOf(fields.typedValue ?? fields.valueC, fields.typedUnit ?? 'C');
    return temperature?.valueC === roundTo(fields.valueC, 1) ? { ...fields, ...temperature } : 'typedValue';
  }),
);

/** How far a stated mg or mg/mL may lie from what the label and the amount give. */
const ROUNDING = 1;

const dose = v.pipe(
  v.object({
    ...logged,
    ...label,
    medicine,
    strengthMgPerMl: quantity,
    volumeMl: quantity,
    pieces: quantity,
    mg: quantity,
    givenAt: v.pipe(instant, v.transform(floorToMinute)),
    overrideReason: orNull(text(MAX_LENGTH.reason)),
  }),
  reconcile((fields) => {
    const strength = strengthFrom(fields, fields.strengthMgPerMl);
    if (!strength) return 'strengthMgPerMl';
    const measure = fields.form === 'liquid' ? 'volumeMl' : 'pieces';
    const amount = fields[measure];
    if (!amount) return measure;
    const computed = measuresOf(amount, strength);
    const disagrees = (field: 'mg' | 'strengthMgPerMl') =>
      fields[field] !== null && Math.abs(fields[field] - (computed[field] ?? 0)) > ROUNDING;
    return (
      (['strengthMgPerMl', 'mg'] as const).find(disagrees) ?? {
        ...fields,
        ...computed,
        mg: fields.mg ?? computed.mg,
      }
    );
  }),
);

const medicineSetting = v.pipe(
  v.object({
    ...label,
    childId: id,
    medicine,
    lastStrengthMgPerMl: quantity,
    lastVolumeMl: quantity,
    updatedAt: orNull(instant),
  }),
  v.transform(({ lastStrengthMgPerMl, ...fields }) => {
    const strength = strengthFrom(fields, lastStrengthMgPerMl);
    return strength && { ...fields, ...strength, updatedAt: fields.updatedAt ?? 0 };
  }),
);

/** docs/export-format.md describes this for people. */
export const backupFile = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: instant,
  children: v.array(child),
  profileEntries: v.nullish(v.array(profileEntry), []),
  readings: v.array(reading),
  doses: v.array(dose),
  medicineSettings: v.nullish(v.array(medicineSetting), []),
});
