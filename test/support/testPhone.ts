import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';

import { createSignal } from '../../src/data/async';
import { exportFile, openBackup, restoreBackup } from '../../src/data/backup/backup';
import { openServices } from '../../src/data/openServices';
import { addChild } from '../../src/data/services/children';
import { saveDose } from '../../src/data/services/doses';
import { saveReading } from '../../src/data/services/readings';
import { loadOverviews, loadProfiles } from '../../src/data/store/childQueries';
import { selectEverything } from '../../src/data/store/rows';
import { statusOf } from '../../src/domain/children/overview';
import { breachKeys } from '../../src/domain/dosing/checkDose';
import { temperatureOf } from '../../src/domain/temperature/scale';
import { createWords } from '../../src/i18n/words';
import { at, liquid, LOCALES } from './builders';

/** A device with real SQLite, whose clock and surroundings the test controls through `world`. */
export async function testDevice({
  now = at('10:00'),
  locale = LOCALES.GB,
  file,
  openFamilyServer = null,
} = {}) {
  const sqlite = new (await initSqlJs()).Database(file);
  const world = {
    sqlite,
    now,
    reminders: [],
    onLockScreen: [],
    notificationsAllowed: true,
    failOn: null,
    active: createSignal(),
    online: createSignal(),
    launches: createSignal(),
  };
  function execute(source, params) {
    if (world.failOn?.test(source)) throw new Error('disk I/O error');
    return sqlite.exec(source, params);
  }
  const device = {
    locale,
    openFamilyServer,
    now: () => world.now,
    newId: randomUUID,
    openDatabase: async () => ({
      execAsync: async (source) => void execute(source),
      async getAllAsync(source, params) {
        const [{ columns, values } = { values: [] }] = execute(source, params);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
      },
    }),
    onActiveChange: world.active.subscribe,
    onOnlineChange: world.online.subscribe,
    vibrate: jest.fn(),
    setTheme: jest.fn(),
    speak: jest.fn(),
    files: { clear: jest.fn(), share: jest.fn() },
    launcher: { offerQuickActions: jest.fn(), onLaunch: world.launches.subscribe },
    notifications: {
      isPermitted: async () => world.notificationsAllowed,
      askPermission: async () => {},
      replaceAll: async (reminders) => void (world.reminders = reminders),
      dismissAllBut: async (ids) =>
        void (world.onLockScreen = world.onLockScreen.filter(({ id }) => ids.includes(id))),
    },
  };
  return { device, world };
}

/** The app's real services, with no screen. */
export async function testPhone(options) {
  const { device, world } = await testDevice(options);
  const words = createWords(device.locale);
  const services = await openServices(device, words);
  const { store } = services;
  const overviews = () => store.read(async (db) => loadOverviews(db, await loadProfiles(db), world.now));
  const overview = async (childId) => (await overviews()).find(({ child }) => child.ids.includes(childId));
  const draft = (childId, fields) => ({
    id: randomUUID(),
    childId,
    time: { minutesAgo: 0 },
    note: null,
    ...fields,
  });
  const doseDraft = (childId, fields) =>
    draft(childId, {
      medicine: 'paracetamol',
      strength: liquid(120, 5),
      amount: 5,
      override: null,
      ...fields,
    });

  return {
    ...services,
    world,
    words,
    overviews,
    overview,
    /** Runs a service function in a transaction. */
    run: (service, ...args) => store.write((tx) => service(tx, ...args)),
    databaseFile: () => store.read(async () => world.sqlite.export()),
    records: () => store.read(selectEverything),
    status: async (childId, medicine = 'paracetamol') =>
      statusOf(await overview(childId), medicine, words.region, world.now),

    addChild: (fields) =>
      store.write(async (tx) => {
        await tx.changeSettings({ disclaimerAcceptedAt: tx.now, storageChosen: true });
        return addChild(tx, { name: 'Ada', birthDate: '2025-11-01', weightKg: 10, ...fields });
      }),

    tryDose: (childId, fields) => store.write((tx) => saveDose(tx, doseDraft(childId, fields))),

    /** Gives a reason if the dose is blocked. */
    dose: (childId, fields) =>
      store.write(async (tx) => {
        const result = await saveDose(tx, doseDraft(childId, fields));
        if (result.outcome !== 'blocked') return result;
        return saveDose(
          tx,
          doseDraft(childId, {
            ...fields,
            override: { reason: 'Already given', covers: breachKeys(result.check) },
          }),
        );
      }),

    reading: (childId, degrees, { unit = 'C', ...fields } = {}) =>
      store.write((tx) =>
        saveReading(
          tx,
          draft(childId, { temperature: temperatureOf(degrees, unit), method: 'ear', ...fields }),
        ),
      ),

    export: async () => (await exportFile(store)).text,

    /** Says yes to every question, unless `answers` says otherwise. */
    async restore(text, answers) {
      const opened = await openBackup(store, { size: text.length, text: async () => text });
      return 'cause' in opened
        ? opened
        : store.write((tx) => restoreBackup(tx, opened.backup, { ...opened.questions, ...answers }));
    },
  };
}
