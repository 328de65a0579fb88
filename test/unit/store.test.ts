import { readFileSync } from 'node:fs';

import { deleteChild, recordWeight } from '../../src/data/services/children';
import { deleteEntry, undoChange } from '../../src/data/services/entries';
import { purgeDeleted } from '../../src/data/services/housekeeping';
import { loadHistoryPage } from '../../src/data/store/childQueries';
import { NewerDatabaseError } from '../../src/data/store/migrations';
import { openStore } from '../../src/data/store/store';
import { breachKeys } from '../../src/domain/dosing/checkDose';
import { at } from '../support/builders';
import { testDevice, testPhone } from '../support/testPhone';

let phone, ada;
beforeEach(async () => {
  phone = await testPhone();
  ada = await phone.addChild();
});

describe('saving a dose', () => {
  test('keeps the time to the minute, counted from the moment of saving', async () => {
    phone.world.now = at('11:20:45');
    expect((await phone.tryDose(ada, { time: { minutesAgo: 15 } })).dose).toMatchObject({
      givenAt: at('11:05'),
      mg: 120,
      syncState: 'pending',
    });
  });

  test('three times writes one record', async () => {
    await Promise.all([1, 2, 3].map(() => phone.tryDose(ada, { id: 'same-form' })));
    expect((await phone.records()).doses).toHaveLength(1);
  });

  test('needs a reason for each limit, including one broken since the reason was given', async () => {
    const covers = breachKeys((await phone.tryDose(ada, { amount: 7 })).check);
    await phone.dose(ada);
    expect(
      await phone.tryDose(ada, { amount: 7, override: { reason: 'Followed the pack', covers } }),
    ).toMatchObject({ outcome: 'blocked' });
    expect((await phone.dose(ada, { amount: 7 })).dose.overrideReason).toBe('Already given');
  });

  test('lets a note be added to a dose that a later one came too close to', async () => {
    const { dose } = await phone.dose(ada, { time: { at: at('09:00') } });
    await phone.dose(ada);
    const edit = await phone.tryDose(ada, { id: dose.id, time: { at: dose.givenAt }, note: 'With milk' });
    expect(edit.dose).toMatchObject({ note: 'With milk', overrideReason: null });
  });

  test('refuses a future time', async () => {
    expect(await phone.tryDose(ada, { time: { at: at('10:01') } })).toEqual({
      outcome: 'badTime',
      problem: 'future',
    });
  });

  test('checks a correction against the doses of its own week', async () => {
    const { dose } = await phone.dose(ada);
    await phone.dose(ada, { time: { at: at('05:00') } });
    phone.world.now = at('10:00', 40);
    expect((await phone.tryDose(ada, { id: dose.id, time: { at: at('08:00') } })).outcome).toBe('blocked');
    expect((await phone.tryDose(ada, { id: dose.id, time: { at: at('09:00') } })).outcome).toBe('saved');
  });

  test.each([/medicine_settings/, /COMMIT/])(
    'writes nothing if it fails at %s, and works afterwards',
    async (step) => {
      phone.world.failOn = step;
      await expect(phone.tryDose(ada)).rejects.toThrow();
      phone.world.failOn = null;
      expect((await phone.records()).doses).toEqual([]);
      expect((await phone.tryDose(ada)).outcome).toBe('saved');
    },
  );
});

test('undo takes back a save, an edit and a delete, each as a newer write', async () => {
  const saved = await phone.dose(ada);
  const stored = async () => (await phone.records()).doses[0];
  await phone.run(undoChange, (await phone.dose(ada, { id: saved.dose.id, amount: 6 })).change);
  await phone.run(undoChange, await phone.run(deleteEntry, 'doses', saved.dose.id));
  expect(await stored()).toEqual({ ...saved.dose, updatedAt: saved.dose.updatedAt + 4 });
  await phone.run(undoChange, saved.change);
  expect((await stored()).deleted).toBe(true);
  expect((await phone.overview(ada)).medicineSettings).toEqual([]);
});

test('a correction of the weight holds even if the clock has gone back', async () => {
  phone.world.now = at('10:00', -2);
  await phone.run(recordWeight, ada, 9);
  expect((await phone.overview(ada)).child.weightKg).toBe(9);
});

test('the overview keeps the latest reading and dose however old, and nothing else that is old', async () => {
  for (const time of [at('01:00'), at('06:00')]) {
    await phone.dose(ada, { time: { at: time } });
    await phone.reading(ada, 38, { time: { at: time } });
  }
  phone.world.now = at('10:00', 100);
  expect(await phone.overview(ada)).toMatchObject({
    doses: [{ givenAt: at('06:00') }],
    readings: [{ takenAt: at('06:00') }],
  });
});

test('history pages neither skip nor repeat entries that share a time', async () => {
  for (let index = 0; index < 90; index++) await (index % 3 ? phone.reading(ada, 38) : phone.dose(ada));
  const seen = [];
  for (const size of [40, 40, 10]) {
    const page = await phone.store.read((db) =>
      loadHistoryPage(db, [ada], ['readings', 'doses'], seen.at(-1) ?? null),
    );
    expect(page).toHaveLength(size);
    seen.push(...page);
  }
  expect(new Set(seen.map(({ id }) => id)).size).toBe(90);
});

describe('the purge', () => {
  async function purgedAt(now) {
    phone.world.now = now;
    await phone.run(purgeDeleted);
    return phone.records();
  }

  test('erases a deleted child’s records after 30 days', async () => {
    await phone.dose(ada);
    await phone.reading(ada, 39);
    await phone.run(deleteChild, ada);
    expect((await purgedAt(at('09:00', 30))).doses).toHaveLength(1);
    expect(await purgedAt(at('11:00', 30))).toEqual({
      children: [],
      profileEntries: [],
      doses: [],
      readings: [],
    });
  });

  test('spares a delete that the family has not heard of', async () => {
    await phone.run(deleteEntry, 'doses', (await phone.dose(ada)).dose.id);
    await phone.store.changeSettings({ family: { id: 'ours' } });
    phone.world.sqlite.run("UPDATE children SET family_id = 'ours'");
    expect((await purgedAt(at('10:00', 60))).doses).toHaveLength(1);
    phone.world.sqlite.run("UPDATE doses SET sync_state = 'synced'");
    expect(await purgedAt(at('10:00', 60))).toMatchObject({ doses: [], children: [{ id: ada }] });
  });

  test('runs when the app returns', async () => {
    await phone.run(deleteChild, ada);
    phone.world.now = at('10:00', 31);
    phone.world.active.emit(true);
    expect((await phone.records()).children).toEqual([]);
  });
});

describe('opening the database', () => {
  test('after an interrupted migration starts it again from nothing', async () => {
    const { device, world } = await testDevice();
    world.failOn = /COMMIT/;
    await expect(openStore(device)).rejects.toThrow();
    expect(world.sqlite.exec('SELECT name FROM sqlite_master')).toEqual([]);
    world.failOn = null;
    expect((await openStore(device)).settings.getState().disclaimerAcceptedAt).toBeNull();
  });

  test('refuses a newer version and leaves it as it is', async () => {
    phone.world.sqlite.run('PRAGMA user_version = 99');
    await expect(openStore(phone.device)).rejects.toThrow(NewerDatabaseError);
    expect((await phone.records()).children).toHaveLength(1);
  });

  test('refuses a damaged file', async () => {
    await expect(testPhone({ file: Buffer.alloc(4096, 'x') })).rejects.toThrow('not a database');
  });
});

describe('version 1 files, which every release must open', () => {
  const fixture = (name) => readFileSync(`test/fixtures/${name}`);
  const exported = () => JSON.parse(fixture('version-1-export.json'));

  test('the database', async () => {
    const opened = await testPhone({ file: fixture('version-1.db') });
    expect(JSON.parse(await opened.export())).toMatchObject(exported());
    expect(opened.store.settings.getState()).toMatchObject({ unit: 'F', theme: 'dark', storageChosen: true });
  });

  test('the export', async () => {
    const empty = await testPhone();
    await empty.restore(fixture('version-1-export.json').toString());
    expect(JSON.parse(await empty.export())).toMatchObject(exported());
    expect((await empty.status(exported().children.find(({ name }) => name === 'Ada').id)).wait).toEqual({
      until: at('13:00'),
      heldBy: 'gap',
    });
  });
});

test('erasing leaves no trace in the file', async () => {
  await phone.reading(ada, 39, { note: 'Shivering badly' });
  await phone.family.erasePhone();
  expect(phone.store.settings.getState()).toMatchObject({
    disclaimerAcceptedAt: null,
    selectedChildId: null,
  });
  expect(Buffer.from(phone.world.sqlite.export()).includes('Shivering')).toBe(false);
});

test('correcting a dose’s medicine forgets the bottle that was never used', async () => {
  const { dose } = await phone.dose(ada, { medicine: 'ibuprofen' });
  await phone.dose(ada, { id: dose.id });
  expect((await phone.overview(ada)).medicineSettings).toMatchObject([{ medicine: 'paracetamol' }]);
});

test('a dose moved from a sibling leaves her record, and doesn’t bring her bottle with it', async () => {
  const ben = await phone.addChild({ name: 'Ben' });
  const { dose } = await phone.dose(ada);
  await phone.dose(ben, { movedFromId: dose.id });
  expect((await phone.overview(ada)).doses).toEqual([]);
  expect(await phone.overview(ben)).toMatchObject({ doses: [{ mg: 120 }], medicineSettings: [] });
});
