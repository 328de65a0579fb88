import { setTimeout as sleep } from 'node:timers/promises';

import { recordWeight } from '../../src/data/services/children';
import { deleteEntry, undoChange } from '../../src/data/services/entries';
import { HOUR } from '../../src/domain/time';
import { byId } from '../support/builders';
import { randomFrom } from '../support/generatedHistory';
import { settleAll, SyncedPhone } from './SyncedPhone';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, index) => index + 1);
const STEPS = 80;

let phones = [];
afterEach(() => Promise.all(phones.map((phone) => phone.stop())));

test.each(SEEDS)('three phones converge with nothing lost, doubled or revived: seed %d', async (seed) => {
  const random = randomFrom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const family = await SyncedPhone.family(3);
  const { childId } = family;
  ({ phones } = family);

  // What each author last did to each entry, kept apart from the app.
  const truth = new Map();
  const own = (phone, deleted) =>
    oneOf([...truth.values()].filter((entry) => entry.phone === phone && !!entry.deletion === deleted));

  async function write(phone, kind, id) {
    const value = 35 + Math.floor(random() * 70) / 10;
    const fields = id ? { id } : {};
    const { change } = await (kind === 'doses'
      ? phone.app.dose(childId, { ...fields, amount: value })
      : phone.app.reading(childId, value, fields));
    truth.set(change.id, { id: change.id, kind, value, phone });
  }

  const add = (phone) => write(phone, oneOf(['doses', 'readings']));
  const edit = (phone, entry = own(phone, false)) => entry && write(phone, entry.kind, entry.id);
  async function remove(phone, entry = own(phone, false)) {
    if (entry) entry.deletion = await phone.app.run(deleteEntry, entry.kind, entry.id);
  }
  async function undoRemoval(phone, entry = own(phone, true)) {
    if (!entry) return;
    await phone.app.run(undoChange, entry.deletion);
    entry.deletion = null;
  }
  const weigh = (phone) => phone.app.run(recordWeight, childId, 20 + Math.floor(random() * 100) / 10);
  const toggleLink = (phone) => phone.setOffline(!phone.offline);
  const restart = (phone) => phone.restart();
  const loseReply = (phone) => (phone.repliesToLose += 1);
  const skewClock = (phone) => (phone.clockError = Math.round((random() - 0.5) * 6 * HOUR));
  const pause = () => sleep(random() * 120);

  const actions = [
    add,
    add,
    add,
    edit,
    edit,
    edit,
    remove,
    remove,
    undoRemoval,
    weigh,
    toggleLink,
    restart,
    loseReply,
    skewClock,
    pause,
    pause,
    pause,
  ];
  for (let step = 0; step < STEPS; step++) await oneOf(actions)(oneOf(phones));

  for (const phone of phones) {
    phone.repliesToLose = 0;
    phone.setOffline(false);
  }
  await settleAll(phones);

  const expected = [...truth.values()]
    .filter(({ deletion }) => !deletion)
    .map(({ id, value, phone }) => ({ id, value, createdBy: phone.uid, syncState: 'synced' }));
  const views = await Promise.all(phones.map((phone) => phone.app.overview(childId)));
  for (const { doses, readings, child } of views) {
    const held = [...doses, ...readings].map(({ id, volumeMl, valueC, createdBy, syncState }) => ({
      id,
      value: volumeMl ?? valueC,
      createdBy,
      syncState,
    }));
    expect(byId(held)).toEqual(byId(expected));
    expect(child).toEqual(views[0].child);
  }
});
