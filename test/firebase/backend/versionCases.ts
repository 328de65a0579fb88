import { updateDoc } from 'firebase/firestore';

import { casesOf, live, marker, onStored, replace } from './attempts';
import { COLLECTIONS, UPDATED_AT } from './documents';

const EDITS = {
  children: { name: 'Bea' },
  profileEntries: { weightKg: 13 },
  readings: { valueC: 39 },
  doses: { mg: 240 },
};
const newer = { updatedAt: UPDATED_AT + 1 };
const stale = { updatedAt: UPDATED_AT - 1 };

export const versionCases = COLLECTIONS.flatMap((collection) => {
  const edit = EDITS[collection];
  const overLive = (sent) => replace(collection, live(collection), sent);
  const overMarker = (sent) => replace(collection, marker(collection), sent);
  return [
    ...casesOf(collection, 'author', true, {
      'edit with a newer updatedAt': overLive(live(collection, { ...edit, ...newer })),
      'repeat a write': overLive(live(collection)),
      'repeat a delete': overMarker(marker(collection)),
    }),
    ...casesOf(collection, 'author', false, {
      'edit with the stored updatedAt': overLive(live(collection, edit)),
      'edit with a stale updatedAt': overLive(live(collection, { ...edit, ...stale })),
      'lower updatedAt alone': overLive(live(collection, stale)),
      'delete with the stored updatedAt': overLive(marker(collection)),
      'delete with a stale updatedAt': overLive(marker(collection, stale)),
      'revive with the stored updatedAt': overMarker(live(collection)),
      'revive with a stale updatedAt': overMarker(live(collection, stale)),
      'add a field in an edit': overLive(live(collection, { other: 1, ...newer })),
      'edit and keep the stored syncedAt': onStored(collection, live(collection), (record) =>
        updateDoc(record, { ...edit, ...newer }),
      ),
    }),
  ];
});
