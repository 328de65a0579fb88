import './backend/adminEnvironment';

import { randomUUID } from 'node:crypto';

import { dailyCleanup } from '../../functions/src';
import { eraseRecordsOf } from '../../functions/src/cleanup/deletedChildren';
import { DAY, HOUR } from '../../functions/src/time';
import { liveDocument, markerDocument } from './backend/documents';
import {
  db,
  families,
  joinAttempts,
  read,
  readFamily,
  recordIdsIn,
  sortedIds,
  store,
} from './backend/serverData';

const createdBy = 'mum';
const overdue = new Date(Date.now() - 30 * DAY - HOUR);
const nearlyDue = new Date(Date.now() - 30 * DAY + HOUR);

let familyId;
beforeEach(async () => {
  familyId = randomUUID();
  await families.doc(familyId).set({ memberIds: [createdBy] });
});

const runCleanup = () => dailyCleanup.run({ scheduleTime: new Date().toISOString() });

const storeChild = (build, id, syncedAt, changes = {}) =>
  store(familyId, 'children', { ...build('children', { familyId, createdBy, id }), ...changes }, syncedAt);

const storeRecordsOf = (childId, family = familyId) =>
  Promise.all(
    ['profileEntries', 'readings', 'doses'].map((collection) =>
      store(family, collection, { ...liveDocument(collection, { createdBy }), childId }, overdue),
    ),
  );

test('erases the records of a child deleted over 30 days ago, and keeps the markers', async () => {
  await storeRecordsOf('ada');
  const markers = [
    await storeChild(markerDocument, 'ada', overdue),
    await store(familyId, 'doses', markerDocument('doses', { createdBy }), overdue),
  ];
  await runCleanup();
  expect(await recordIdsIn(familyId)).toEqual(sortedIds(markers));
});

test("counts the days by the server's clock, whatever the phone's said", async () => {
  await storeRecordsOf('fast');
  const kept = [
    await storeChild(markerDocument, 'fast', overdue, { updatedAt: Date.now() + 365 * DAY }),
    await storeChild(markerDocument, 'slow', nearlyDue, { updatedAt: 0 }),
    ...(await storeRecordsOf('slow')),
  ];
  await runCleanup();
  expect(await recordIdsIn(familyId)).toEqual(sortedIds(kept));
});

test('spares a sibling, a duplicate merged into the deleted child, and a child yet to arrive', async () => {
  const kept = [
    await storeChild(markerDocument, 'ada', overdue),
    await storeChild(liveDocument, 'sibling', overdue),
    await storeChild(liveDocument, 'duplicate', overdue, { mergedInto: 'ada' }),
    ...(await storeRecordsOf('sibling')),
    ...(await storeRecordsOf('duplicate')),
    ...(await storeRecordsOf('unsent')),
  ];
  await runCleanup();
  expect(await recordIdsIn(familyId)).toEqual(sortedIds(kept));
});

test('spares the same child in another family', async () => {
  const nextFamilyId = randomUUID();
  const kept = await storeRecordsOf('ada', nextFamilyId);
  await storeChild(markerDocument, 'ada', overdue);
  await runCleanup();
  expect(await recordIdsIn(nextFamilyId)).toEqual(sortedIds(kept));
});

test('spares a child whose delete is undone while the cleanup runs', async () => {
  const marker = await (await storeChild(markerDocument, 'ada', overdue)).get();
  const kept = [await storeChild(liveDocument, 'ada', new Date()), ...(await storeRecordsOf('ada'))];
  await eraseRecordsOf(marker);
  expect(await recordIdsIn(familyId)).toEqual(sortedIds(kept));
});

test('erases a long history, and on a later day what was uploaded since', async () => {
  const batch = db.batch();
  for (let count = 0; count < 450; count++) {
    const dose = liveDocument('doses', { createdBy });
    batch.set(families.doc(familyId).collection('doses').doc(dose.id), dose);
  }
  await batch.commit();
  await storeChild(markerDocument, 'ada', overdue);
  await runCleanup();
  expect(await recordIdsIn(familyId)).toEqual(['ada']);

  await storeRecordsOf('ada');
  await runCleanup();
  expect(await recordIdsIn(familyId)).toEqual(['ada']);
});

test('finishes erasing a family that has no members, and no other', async () => {
  const abandonedId = randomUUID();
  await storeRecordsOf('ada', abandonedId);
  await families.doc(abandonedId).set({ memberIds: [] });
  await runCleanup();
  expect(await readFamily(abandonedId)).toBeUndefined();
  expect(await recordIdsIn(abandonedId)).toEqual([]);
  expect(await readFamily(familyId)).toBeDefined();
});

test('clears only the join attempts that no longer count', async () => {
  const [stale, recent] = [joinAttempts.doc(randomUUID()), joinAttempts.doc(randomUUID())];
  await stale.set({ failedAt: [Date.now() - HOUR - 1], expiresAt: Date.now() - 1 });
  await recent.set({ failedAt: [Date.now()], expiresAt: Date.now() + HOUR });
  await runCleanup();
  expect(await read(stale)).toBeUndefined();
  expect(await read(recent)).toBeDefined();
});
