import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import {
  CHILD_COLOUR_COUNT,
  DOSE_FORMS,
  MAX_LENGTH,
  MEDICINES,
  METHODS,
  PROFILE_ENTRY_KINDS,
  TEMPERATURE_UNITS,
} from '../../../src/domain/records';
import { casesOf, create, live, marker, MISSING } from './attempts';
import { COLLECTIONS } from './documents';

const YEAR_10000 = Date.UTC(10_000, 0, 1);

// What the app accepts is taken from the domain, so these cases fail if the rules fall behind it.
const oneOf = (values) => ({ good: values, bad: ['other', [values[0]], null] });
const text = (limit) => ({ good: ['🤒'.repeat(limit)], bad: ['x'.repeat(4 * limit + 1), ['x'], 1, null] });
const between = (low, high) => ({
  good: [low, low + 0.1, high],
  bad: [low - 0.1, high + 0.1, `${low}`, NaN, null],
});
const optional = ({ good, bad }) => ({ good: [...good, null], bad: bad.filter((value) => value !== null) });

const id = { good: ['a', 'Az09_-'.padEnd(64, 'x')], bad: ['', 'x'.repeat(65), 'a/b', 'a\n', 1, null] };
const instant = { good: [0, YEAR_10000 - 1], bad: [-1, YEAR_10000, 1.5, '1', new Date(0), null] };
const amount = { good: [0.001, 1e7], bad: [0, -1, 1e7 + 1, NaN, Infinity, '5', null] };

const COMMON = {
  id: { good: [], bad: ['other', null] },
  createdBy: { good: [], bad: [['author'], null] },
  updatedAt: instant,
  syncedAt: { good: [], bad: [new Date(0), new Date(YEAR_10000 - 1), 1, null] },
};

const LOGGED = { note: optional(text(MAX_LENGTH.note)), loggedBy: optional(text(MAX_LENGTH.name)) };
const name = text(MAX_LENGTH.name);

const CONTENT = {
  children: {
    familyId: { good: [], bad: ['theirs', null] },
    name: { ...name, bad: [...name.bad, ''] },
    birthDate: {
      good: ['2024-02-29', '2019-12-31', '2020-10-10'],
      bad: ['2025-13-01', '2025-00-01', '2025-01-32', '2025-01-00', '25-01-01', '2025-01-01T00:00', 1, null],
    },
    colour: {
      good: [...Array(CHILD_COLOUR_COUNT).keys()],
      bad: [-1, CHILD_COLOUR_COUNT, 0.5, 'other', null],
    },
    mergedInto: optional(id),
    createdAt: instant,
  },
  profileEntries: {
    kind: oneOf(PROFILE_ENTRY_KINDS),
    recordedAt: instant,
    weightKg: optional(between(1, 150)),
    medicine: optional(oneOf(MEDICINES)),
    reason: optional(text(MAX_LENGTH.reason)),
    excessMgPerKg: optional(amount),
  },
  readings: {
    ...LOGGED,
    valueC: between(34, 43),
    typedValue: amount,
    typedUnit: oneOf(TEMPERATURE_UNITS),
    method: oneOf(METHODS),
    takenAt: instant,
  },
  doses: {
    ...LOGGED,
    medicine: oneOf(MEDICINES),
    form: oneOf(DOSE_FORMS),
    labelMg: amount,
    labelMl: optional(amount),
    strengthMgPerMl: optional(amount),
    volumeMl: optional(amount),
    pieces: optional(amount),
    mg: amount,
    givenAt: instant,
    overrideReason: optional(text(MAX_LENGTH.reason)),
  },
};

const show = (value) => (value === MISSING ? 'missing' : inspect(value, { maxStringLength: 16 }));

function fieldCases(collection, draft, fields, refusedExtras) {
  const subject = draft === marker ? `${collection} marker` : collection;
  const setting = (field, values, allowed) =>
    values.flatMap((value) =>
      casesOf(subject, 'author', allowed, {
        [`send ${field} ${show(value)}`]: create(collection, draft(collection, { [field]: value })),
      }),
    );
  const allFields = {
    ...COMMON,
    ...(collection !== 'children' && { childId: id }),
    deleted: { good: [], bad: [draft !== marker, 0, null] },
    ...fields,
  };
  const extras = {
    other: 1,
    syncState: 'pending',
    ...(collection === 'children' && { childId: 'ada' }),
    ...refusedExtras,
  };
  return [
    ...Object.entries(allFields).flatMap(([field, { good, bad }]) => [
      ...setting(field, good, true),
      ...setting(field, [...bad, MISSING], false),
    ]),
    ...Object.entries(extras).flatMap(([field, value]) => setting(field, [value], false)),
  ];
}

function recordIdCases(collection) {
  const createPadded = (length, filler) =>
    create(collection, live(collection), () => randomUUID().padEnd(length, filler));
  return [
    ...casesOf(collection, 'author', true, { 'use a recordId of 64 characters': createPadded(64, '_') }),
    ...casesOf(collection, 'author', false, {
      'use a recordId of 65 characters': createPadded(65, '_'),
      'use a recordId with a dot': createPadded(40, '.'),
    }),
  ];
}

export const shapeCases = COLLECTIONS.flatMap((collection) => [
  ...fieldCases(collection, live, CONTENT[collection], {}),
  ...fieldCases(collection, marker, {}, { name: 'Ada', weightKg: 12, valueC: 39, mg: 120 }),
  ...recordIdCases(collection),
]);
