let nextId = 0;
const stored = () => ({
  id: `record-${String(nextId++).padStart(6, '0')}`,
  createdBy: 'mum',
  updatedAt: 0,
  deleted: false,
  syncState: 'pending',
});

/** A time on Monday 11 January 2027 in London, or so many days from it. */
export const at = (time, days = 0) => Date.parse(`2027-01-11T${time}Z`) + days * 86_400_000;

export const liquid = (labelMg, labelMl) => ({ form: 'liquid', labelMg, labelMl });
export const tablet = (labelMg) => ({ form: 'tablet', labelMg, labelMl: null });

export const aChild = (fields = {}) => ({
  ...stored(),
  name: 'Ada',
  birthDate: '2025-11-01',
  familyId: null,
  mergedInto: null,
  createdAt: 0,
  weightKg: 10,
  avoid: {},
  adviceTaken: [],
  ...fields,
});

export const aDose = (fields = {}) => ({
  ...stored(),
  medicine: 'paracetamol',
  ...liquid(120, 5),
  strengthMgPerMl: 24,
  volumeMl: 5,
  pieces: null,
  mg: 120,
  givenAt: at('10:00'),
  ...fields,
});

export const aReading = (valueC, takenAt, fields = {}) => ({
  ...stored(),
  valueC,
  typedValue: valueC,
  typedUnit: 'C',
  method: 'ear',
  takenAt,
  ...fields,
});

export const aProfileEntry = (fields) => ({
  ...stored(),
  weightKg: null,
  medicine: null,
  reason: null,
  ...fields,
});

export const aSituation = (fields = {}) => ({
  child: aChild(),
  medicine: 'paracetamol',
  doses: [],
  region: 'GB',
  now: at('10:00'),
  ...fields,
});

export const LOCALES = {
  GB: { tag: 'en-GB', region: 'GB', decimalSeparator: '.', temperatureUnit: 'C', uses24HourClock: null },
  US: { tag: 'en-US', region: 'US', decimalSeparator: '.', temperatureUnit: 'F', uses24HourClock: null },
  DE: { tag: 'de-DE', region: 'DE', decimalSeparator: ',', temperatureUnit: 'C', uses24HourClock: null },
};

/** Property tests are seeded, so that a failure comes back on the next run. */
export const seeded = (numRuns) => ({ seed: 20270111, numRuns });

export const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
