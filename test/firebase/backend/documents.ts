import { randomUUID } from 'node:crypto';

export const UPDATED_AT = Date.parse('2027-01-11T10:00Z');

const logged = { childId: 'ada', note: 'Woke up hot', loggedBy: 'Dad' };

const CONTENT = {
  children: { name: 'Ada', birthDate: '2025-11-01', colour: 0, mergedInto: null, createdAt: UPDATED_AT },
  profileEntries: {
    childId: 'ada',
    kind: 'weight',
    recordedAt: UPDATED_AT,
    weightKg: 12.5,
    medicine: null,
    reason: null,
    excessMgPerKg: null,
  },
  readings: { ...logged, valueC: 38.3, typedValue: 101, typedUnit: 'F', method: 'ear', takenAt: UPDATED_AT },
  doses: {
    ...logged,
    medicine: 'paracetamol',
    form: 'liquid',
    labelMg: 120,
    labelMl: 5,
    strengthMgPerMl: 24,
    volumeMl: 7.5,
    pieces: null,
    mg: 180,
    givenAt: UPDATED_AT,
    overrideReason: 'The doctor said so',
  },
};

export const COLLECTIONS = Object.keys(CONTENT);

/** These two lack `syncedAt`, which the client and admin SDKs each write in their own way. */
export const liveDocument = (collection, { familyId, createdBy, id = randomUUID() }) => ({
  id,
  createdBy,
  updatedAt: UPDATED_AT,
  deleted: false,
  ...CONTENT[collection],
  ...(collection === 'children' && { familyId }),
});

export const markerDocument = (collection, { createdBy, id = randomUUID() }) => ({
  id,
  createdBy,
  updatedAt: UPDATED_AT,
  deleted: true,
  ...(collection !== 'children' && { childId: 'ada' }),
});
