import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { liveDocument, markerDocument } from './documents';
import { FAMILY_ID } from './rulesProject';

/** Stands for a field that is left out. */
export const MISSING = undefined;

const draft =
  (build) =>
  (collection, changes = {}) =>
  (id) => {
    const fields = {
      ...build(collection, { familyId: FAMILY_ID, createdBy: 'author', id }),
      syncedAt: serverTimestamp(),
      ...changes,
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== MISSING));
  };

/** A draft gets its id when it is tried, so no two attempts share a document. */
export const live = draft(liveDocument);
export const marker = draft(markerDocument);

export const pathOf = (collection) => `families/${FAMILY_ID}/${collection}`;

export const create =
  (collection, sent, newId = randomUUID) =>
  (db) => {
    const id = newId();
    return setDoc(doc(db, pathOf(collection), id), sent(id));
  };

export const onStored = (collection, stored, act) => async (db, seed) => {
  const reference = doc(db, pathOf(collection), randomUUID());
  await seed(reference.path, { ...stored(reference.id), syncedAt: new Date(0) });
  await act(reference);
};

export const replace = (collection, stored, sent) =>
  onStored(collection, stored, (reference) => setDoc(reference, sent(reference.id)));

/** Turns a table of `name: attempt` into cases. */
export const casesOf = (subject, caller, allowed, attempts) =>
  Object.entries(attempts).map(([name, attempt]) => ({
    name: `${subject}: ${caller} ${allowed ? 'may' : 'may not'} ${name}`,
    caller,
    allowed,
    attempt,
  }));
