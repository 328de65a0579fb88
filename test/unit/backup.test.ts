import * as fc from 'fast-check';

import { openBackup } from '../../src/data/backup/backup';
import { deleteChild, markToAvoid, mergeChildren, recordWeight } from '../../src/data/services/children';
import { deleteEntry } from '../../src/data/services/entries';
import { MINUTE } from '../../src/domain/time';
import { at, byId, liquid, seeded, tablet } from '../support/builders';
import { testPhone } from '../support/testPhone';

const WHEN = '2027-01-11T08:00:00.000Z';
const stored = { createdBy: 'old-phone', updatedAt: WHEN, deleted: false };
const minimal = (doseFields) => ({
  formatVersion: 1,
  exportedAt: WHEN,
  children: [
    {
      id: 'ada',
      name: 'Ada',
      birthDate: '2025-11-01',
      weightKg: 10,
      createdAt: WHEN,
      updatedAt: WHEN,
      deleted: false,
    },
  ],
  readings: [{ ...stored, id: 'r', childId: 'ada', valueC: 39.2, method: 'ear', takenAt: WHEN }],
  doses: [
    {
      ...stored,
      id: 'd',
      childId: 'ada',
      medicine: 'paracetamol',
      strengthMgPerMl: 24,
      volumeMl: 5,
      mg: 120,
      givenAt: WHEN,
      ...doseFields,
    },
  ],
  medicineSettings: [
    { childId: 'ada', medicine: 'paracetamol', lastStrengthMgPerMl: 24, lastVolumeMl: 5 },
    { childId: 'ada', medicine: 'ibuprofen', lastStrengthMgPerMl: null },
  ],
});
const fileWith = (doseFields) => JSON.stringify(minimal(doseFields), null, 2);
const FILE = fileWith({});

let phone;
beforeEach(async () => {
  phone = await testPhone();
});

test('export, then restore into an empty database, gives the same records and countdowns', async () => {
  const note = fc.option(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }).filter((text) => !text.includes('\0')),
  );
  const medicine = fc.constantFrom('paracetamol', 'ibuprofen');
  const strength = fc.constantFrom(liquid(120, 5), liquid(50, 1.25), liquid(100, 3), tablet(250));
  const dose = fc
    .record({ medicine, strength, amount: fc.constantFrom(0.5, 1.875, 6), note })
    .map((fields) => (on, id) => on.dose(id, fields));
  const step = fc.oneof(
    dose,
    dose,
    fc.tuple(fc.integer({ min: 932, max: 1094 }), note).map(
      ([tenths, text]) =>
        (on, id) =>
          on.reading(id, tenths / 10, { unit: 'F', note: text }),
    ),
    fc.integer({ min: 5000, max: 40_000 }).map((grams) => (on, id) => on.run(recordWeight, id, grams / 1000)),
    medicine.map((name) => (on, id) => on.run(markToAvoid, id, name, 'Allergy')),
    fc.constant(async (on, id) => on.run(deleteEntry, 'doses', (await on.dose(id)).dose.id)),
    fc.constant(async (on, id) => on.run(mergeChildren, await on.addChild(), id)),
  );
  const state = async (on, ids) => ({
    records: Object.values(await on.records()).map(byId),
    bottles: (await on.overviews()).map(({ medicineSettings }) => medicineSettings),
    statuses: await Promise.all(ids.flatMap((id) => [on.status(id), on.status(id, 'ibuprofen')])),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(step, fc.nat(1), fc.nat(400)), { maxLength: 25, size: 'max' }),
      async (steps) => {
        const old = await testPhone();
        const ids = [await old.addChild(), await old.addChild({ name: 'Ben', weightKg: null })];
        for (const [act, child, minutes] of steps) {
          old.world.now += minutes * MINUTE + 1;
          await act(old, ids[child]);
        }
        const fresh = await testPhone({ now: old.world.now });
        const file = await old.export();
        expect(await fresh.restore(file)).toBe(true);
        expect(await state(fresh, ids)).toEqual(await state(old, ids));
        expect([await fresh.restore(file), await old.restore(file)]).toEqual([false, false]);
      },
    ),
    seeded(40),
  );
});

test('a file with only the basic fields gives a weighing, a label and a countdown', async () => {
  await phone.restore(FILE);
  expect(await phone.overview('ada')).toMatchObject({
    child: { weighings: [{ weightKg: 10, recordedAt: at('08:00') }] },
    doses: [liquid(120, 5)],
    medicineSettings: [liquid(120, 5)],
  });
  expect((await phone.status('ada')).wait.until).toBe(at('12:00'));
  expect(await phone.restore(FILE)).toBe(false);
});

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['CRLF', `${FILE.replaceAll('\n', '\r\n')}\r\n`],
  ['another key order', JSON.stringify(minimal(), reversedKeys)],
  ['a birth date as a midnight', FILE.replace('2025-11-01', '2025-11-01T00:00:00.000Z')],
  ...[
    '2027-01-11T08:00Z',
    '2027-01-11T09:00:00+01:00',
    '2027-01-11 03:00:00.000000-0500',
    '20270111T080000Z',
    '2027-01-11t08:00:00z',
  ].map((time) => [time, FILE.replaceAll(WHEN, time)]),
])('a file with %s reads the same', async (_, text) => {
  const clean = await testPhone();
  await Promise.all([clean.restore(FILE), phone.restore(text)]);
  expect(await phone.records()).toEqual(await clean.records());
});

test.each([
  ['', { cause: 'empty' }],
  [FILE.slice(0, 700), { cause: 'cutOff' }],
  [FILE.slice(0, FILE.indexOf('}') + 1), { cause: 'cutOff' }],
  [FILE.replace(',', ''), { cause: 'notJson' }],
  ['name,weight\nAda,10', { cause: 'foreign' }],
  ['{"name": "a package"}', { cause: 'foreign' }],
  ['null', { cause: 'foreign' }],
  [FILE.replace('2025-11-01', '2028-11-01'), { cause: 'damaged', field: 'children › #1 › birthDate' }],
  [
    JSON.stringify({
      ...minimal(),
      doses: [...minimal().doses, ...minimal({ givenAt: '2027-01-11T04:00Z' }).doses],
    }),
    { cause: 'damaged', field: 'doses › #2 › id' },
  ],
  ['{"formatVersion": 2}', { cause: 'newer' }],
  [fileWith({ givenAt: '2027-01-11T08:00:00' }), { cause: 'damaged', field: 'doses › #1 › givenAt' }],
  [fileWith({ mg: 12 }), { cause: 'damaged', field: 'doses › #1 › mg' }],
  [fileWith({ medicine: 'aspirin' }), { cause: 'damaged', field: 'doses › #1 › medicine' }],
  [fileWith({ childId: 'nobody' }), { cause: 'damaged', field: 'doses › #1 › childId' }],
])('bad file %# is refused by its cause, and nothing changes', async (text, problem) => {
  expect(await phone.restore(text)).toEqual(problem);
  expect((await phone.records()).children).toEqual([]);
});

test('a file over 50 MB is refused unread', async () => {
  const text = jest.fn();
  expect(await openBackup(phone.store, { size: 50_000_001, text })).toEqual({ cause: 'tooLarge' });
  expect(text).not.toHaveBeenCalled();
});

test('a restore that fails part-way leaves nothing', async () => {
  phone.world.failOn = /INTO "readings"/;
  await expect(phone.restore(FILE)).rejects.toThrow();
  expect(await phone.records()).toMatchObject({ children: [], doses: [] });
});

test('the newest updatedAt wins, a delete included', async () => {
  await phone.restore(FILE);
  await phone.restore(fileWith({ note: 'newer', updatedAt: '2027-01-11T09:00Z' }));
  await phone.restore(FILE);
  expect((await phone.overview('ada')).doses).toMatchObject([{ note: 'newer' }]);
  await phone.run(deleteEntry, 'doses', 'd');
  await phone.restore(FILE);
  expect((await phone.overview('ada')).doses).toEqual([]);
});

test('a child who was deleted since comes back only when asked for', async () => {
  await phone.restore(FILE);
  await phone.run(deleteChild, 'ada');
  await phone.restore(FILE, { bringBack: [] });
  expect(await phone.overviews()).toEqual([]);
  await phone.restore(FILE);
  expect((await phone.status('ada')).last24h).toEqual({ count: 1, mg: 120 });
});

test('a child and a dose that were already entered by hand are not doubled', async () => {
  const byHand = await phone.addChild({ name: 'ada ' });
  await phone.dose(byHand, { time: { at: at('08:00') } });
  await phone.dose(byHand, { time: { at: at('02:00') } });
  expect([await phone.restore(FILE), await phone.restore(FILE)]).toEqual([true, false]);
  expect(await phone.overviews()).toHaveLength(1);
  expect((await phone.status('ada')).last24h).toEqual({ count: 2, mg: 240 });
});

test('a dose that is in the file and was entered by hand keeps both notes', async () => {
  await phone.dose(await phone.addChild(), { time: { at: at('08:00') }, note: 'From memory' });
  const file = fileWith({ note: 'Was sick after' });
  expect([await phone.restore(file), await phone.restore(file)]).toEqual([true, false]);
  expect((await phone.overview('ada')).doses).toMatchObject([
    { id: 'd', note: 'Was sick after\nFrom memory' },
  ]);
});

test('a child who was deleted and added again comes back as one, with no dose doubled', async () => {
  await phone.restore(FILE);
  await phone.dose('ada', { time: { at: at('03:00') } });
  await phone.run(deleteChild, 'ada');
  const byHand = await phone.addChild();
  for (const time of ['03:00', '08:00']) await phone.dose(byHand, { time: { at: at(time) } });
  await phone.restore(FILE, { bringBack: [] });
  expect(await phone.overviews()).toMatchObject([{ child: { id: byHand }, readings: [] }]);
  await phone.restore(FILE);
  expect(await phone.overviews()).toMatchObject([{ doses: [{}, {}], readings: [{}] }]);
});

test('backups from before and after a child was deleted and added again give one child', async () => {
  const old = await testPhone();
  await old.restore(FILE);
  await old.run(deleteChild, 'ada');
  await old.addChild();
  for (const file of [FILE, await old.export()]) await phone.restore(file);
  expect(await phone.overviews()).toMatchObject([{ doses: [{ id: 'd' }] }]);
});

test('in a family, a file never changes another member’s dose', async () => {
  await phone.restore(FILE);
  await phone.store.changeSettings({ family: { id: 'ours' } });
  phone.world.sqlite.run("UPDATE children SET family_id = 'ours'");
  expect(await phone.restore(fileWith({ deleted: true, updatedAt: '2027-01-11T09:00Z' }))).toBe(false);
});

test('a file never deletes a child', async () => {
  const other = await testPhone({ now: at('11:00') });
  await Promise.all([phone.restore(FILE), other.restore(FILE)]);
  await other.run(deleteChild, 'ada');
  expect(await phone.restore(await other.export())).toBe(false);
});
