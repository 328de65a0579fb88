import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { isCalendarDate } from '../children/age';
import { WEIGHT_RANGE_KG } from '../children/weight';
import { mgIn } from '../dosing/amount';
import { labelFor, mgPerMl, type Strength } from '../dosing/strength';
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

const instant = z
  .string()
  .transform((text) => text.trim().toUpperCase())
  .transform((text) => (HAS_ZONE.test(text) ? parseISO(text).getTime() : NaN))
  .refine((at) => at >= 0);

const calendarDate = z
  .string()
  .transform((text) => text.trim().replace(DATE_ONLY, '$1-$2-$3'))
  .refine(isCalendarDate);

const orNull = <Value>(schema: z.ZodType<Value>) => schema.nullable().default(null);
const text = (most: number) => z.string().refine((value) => characterCount(value) <= most);
const id = z.string().regex(/^[\w-]{1,64}$/);
const quantity = z.number().min(0.001).max(1e7);
const weightKg = orNull(z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max));
const medicine = z.enum(MEDICINES);

const stored = {
  id,
  createdBy: z.string().default('backup'),
  updatedAt: instant,
  deleted: z.boolean().default(false),
};
const logged = {
  ...stored,
  childId: id,
  note: orNull(text(MAX_LENGTH.note)),
  loggedBy: orNull(text(MAX_LENGTH.name)),
};
const label = {
  form: z.enum(DOSE_FORMS).default('liquid'),
  labelMg: orNull(quantity),
  labelMl: orNull(quantity),
};

function refuse(context: z.RefinementCtx, field: string) {
  context.addIssue({ code: 'custom', path: [field] });
  return z.NEVER;
}

type Labelled = Omit<Strength, 'labelMg'> & { labelMg: number | null; medicine: Medicine };

function strengthFrom(
  { medicine: name, form, labelMg, labelMl }: Labelled,
  perMl: number | null,
): Strength | null {
  if (form !== 'liquid') return labelMg ? { form, labelMg, labelMl: null } : null;
  if (labelMg && labelMl) return { form, labelMg, labelMl };
  return perMl ? labelFor(name, perMl) : null;
}

const child = z.object({
  ...stored,
  familyId: orNull(id),
  name: text(MAX_LENGTH.name).refine((name) => name.trim() !== ''),
  birthDate: calendarDate,
  weightKg,
  colour: orNull(z.int().min(0).lt(CHILD_COLOUR_COUNT)),
  mergedInto: orNull(id),
  createdAt: instant,
});

const profileEntry = z
  .object({
    ...stored,
    childId: id,
    kind: z.enum(PROFILE_ENTRY_KINDS),
    recordedAt: instant,
    weightKg,
    medicine: orNull(medicine),
    reason: orNull(text(MAX_LENGTH.reason)),
  })
  .refine((entry) => (entry.kind === 'weight') === (entry.weightKg !== null), { path: ['weightKg'] })
  .refine((entry) => entry.kind.startsWith('avoid') === (entry.medicine !== null), { path: ['medicine'] });

const reading = z
  .object({
    ...logged,
    valueC: z.number().min(READING_RANGE_C.min).max(READING_RANGE_C.max),
    typedValue: orNull(z.number()),
    typedUnit: orNull(z.enum(TEMPERATURE_UNITS)),
    method: z.enum(METHODS),
    takenAt: instant,
  })
  .transform((fields, context) => {
    const temperature = temperatureOf(fields.typedValue ?? fields.valueC, fields.typedUnit ?? 'C');
    if (temperature?.valueC !== roundTo(fields.valueC, 1)) return refuse(context, 'typedValue');
    return { ...fields, ...temperature };
  });

const MG_ROUNDING = 1;

const dose = z
  .object({
    ...logged,
    ...label,
    medicine,
    strengthMgPerMl: orNull(quantity),
    volumeMl: orNull(quantity),
    pieces: orNull(quantity),
    mg: orNull(quantity),
    givenAt: instant.transform(floorToMinute),
    overrideReason: orNull(text(MAX_LENGTH.reason)),
  })
  .transform((fields, context) => {
    const strength = strengthFrom(fields, fields.strengthMgPerMl);
    if (!strength) return refuse(context, 'strengthMgPerMl');
    const measure = fields.form === 'liquid' ? 'volumeMl' : 'pieces';
    const amount = fields[measure];
    if (!amount) return refuse(context, measure);
    const computedMg = mgIn(amount, strength);
    const mg = fields.mg ?? computedMg;
    if (Math.abs(mg - computedMg) > MG_ROUNDING) return refuse(context, 'mg');
    const amounts = { volumeMl: null, pieces: null, [measure]: amount };
    return { ...fields, ...strength, ...amounts, strengthMgPerMl: mgPerMl(strength), mg };
  });

const medicineSetting = z
  .object({
    ...label,
    childId: id,
    medicine,
    lastStrengthMgPerMl: orNull(quantity),
    lastVolumeMl: orNull(quantity),
    updatedAt: instant.default(0),
  })
  .transform(({ lastStrengthMgPerMl, ...fields }) => {
    const strength = strengthFrom(fields, lastStrengthMgPerMl);
    return strength && { ...fields, ...strength };
  });

/** docs/export-format.md describes this for people. */
export const backupFile = z.object({
  exportedAt: instant,
  children: z.array(child),
  profileEntries: z.array(profileEntry).default([]),
  readings: z.array(reading),
  doses: z.array(dose),
  medicineSettings: z.array(medicineSetting).default([]),
});
