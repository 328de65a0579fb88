import { deleteChild, markToAvoid, mergeChildren } from '../../src/data/services/children';
import { deleteEntry } from '../../src/data/services/entries';
import { purgeDeleted } from '../../src/data/services/housekeeping';
import { shareChild } from '../../src/data/services/sharing';
import { findDoubleDoses } from '../../src/domain/dosing/doubleDose';
import { badgeFor, blindSpot } from '../../src/domain/family/syncStatus';
import { RECORD_KINDS } from '../../src/domain/records';
import { MINUTE } from '../../src/domain/time';
import { settleAll, SyncedPhone } from './SyncedPhone';

let phones, mum, dad, ada;
beforeEach(async () => {
  ({ phones, childId: ada } = await SyncedPhone.family(2));
  [mum, dad] = phones;
  await settleAll(phones);
});
afterEach(() => Promise.all(phones.map((phone) => phone.stop())));

const dosesOn = async (phone) => (await phone.app.overview(ada)).doses;

/** As if some minutes had passed, so that the pull's overlap brings nothing again. */
const leaveOverlap = ({ app }) =>
  app.store.changeSettings({
    pulledUntil: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, Date.now() + 2 * MINUTE])),
  });

async function anotherPhone() {
  phones.push(await new SyncedPhone().launch());
  return phones.at(-1);
}

test('a lost reply leaves one dose on each phone, and no double-dose alert', async () => {
  mum.repliesToLose = 1;
  await mum.app.dose(ada);
  await settleAll(phones);
  expect(mum.repliesToLose).toBe(0);
  for (const { app } of phones) {
    const { child, doses } = await app.overview(ada);
    expect(doses).toMatchObject([{ syncState: 'synced', loggedBy: 'Owner' }]);
    expect(findDoubleDoses(child, doses, app.store.settings.getState(), Date.now())).toEqual([]);
  }
});

test('a delete reaches the server as a marker with no health data', async () => {
  const { dose } = await mum.app.dose(ada, { note: 'Private' });
  await settleAll(phones);
  await mum.app.run(deleteEntry, 'doses', dose.id);
  await settleAll(phones);
  const server = await dad.app.sync.connection.open();
  const marker = await server.fetch(dad.app.store.settings.getState().family.id, 'doses', dose.id);
  expect(Object.keys(marker).sort()).toEqual(['childId', 'createdBy', 'deleted', 'id', 'updatedAt']);
  expect(await dosesOn(dad)).toEqual([]);
});

test('another member’s dose can be neither edited nor deleted', async () => {
  const { dose } = await mum.app.dose(ada);
  await settleAll(phones);
  await expect(dad.app.dose(ada, { id: dose.id })).rejects.toThrow('notYours');
  await expect(dad.app.run(deleteEntry, 'doses', dose.id)).rejects.toThrow('notYours');
});

test('a refused row still counts and shows as not sent, and the others get through', async () => {
  await mum.app.dose(ada, { note: 'x'.repeat(5000) });
  await mum.app.reading(ada, 39, { note: 'Half an emoji \ud83e' });
  await settleAll(phones);
  expect(await dosesOn(mum)).toMatchObject([{ syncState: 'conflict' }]);
  expect(badgeFor(await mum.app.sync.status())).toBe('notSent');
  expect(await dad.app.overview(ada)).toMatchObject({ doses: [], readings: [{ valueC: 39 }] });
});

test('an old backup does not revive a dose that was deleted since', async () => {
  const { dose } = await mum.app.dose(ada);
  const backup = await mum.app.export();
  await mum.app.run(deleteEntry, 'doses', dose.id);
  await settleAll(phones);
  const replacement = await anotherPhone();
  await replacement.app.restore(backup);
  await replacement.join(dad);
  await settleAll(phones);
  expect(await Promise.all(phones.map(dosesOn))).toEqual([[], [], []]);
});

test('a deleted child is hidden on every phone', async () => {
  await mum.app.run(deleteChild, ada);
  await settleAll(phones);
  expect(await dad.app.overviews()).toEqual([]);
});

test('switching sync off keeps everything, says so, and catches up when it is on again', async () => {
  await dad.app.sync.setEnabled(false);
  await Promise.all([mum.app.dose(ada), dad.app.dose(ada)]);
  expect(blindSpot((await dad.app.overview(ada)).child, await dad.app.sync.status())).toBe('cutOff');
  await dad.app.sync.setEnabled(true);
  await settleAll(phones);
  expect([await dosesOn(mum), await dosesOn(dad)].map(({ length }) => length)).toEqual([2, 2]);
});

test('after the owner’s phone is lost, a new family gets a child’s whole history, but only when asked', async () => {
  await mum.app.dose(ada);
  await settleAll(phones);
  await dad.app.family.leave();
  await dad.createFamily();
  const replacement = await anotherPhone();
  await replacement.join(dad);
  await settleAll(phones);
  expect(await replacement.app.records()).toEqual({
    children: [],
    profileEntries: [],
    doses: [],
    readings: [],
  });

  await dad.app.run(shareChild, ada);
  await settleAll(phones);
  expect(await replacement.app.overview(ada)).toMatchObject({
    child: { weightKg: 25 },
    doses: [{ loggedBy: 'Owner', createdBy: dad.uid }],
  });
});

test('a phone that never heard the reply to its join shares nothing with that family when it creates its own', async () => {
  const sitter = await anotherPhone();
  await sitter.app.addChild({ name: 'Zoe' });
  await sitter.app.sync.setEnabled(true);
  const { server } = await sitter.app.sync.connection.signIn();
  await server.joinFamily(mum.app.store.settings.getState().family.inviteCode, null);
  await sitter.createFamily();
  await settleAll(phones);
  expect(await mum.app.overviews()).toHaveLength(1);
  expect(await sitter.app.overviews()).toMatchObject([{ child: { name: 'Zoe' } }]);
});

test('a call whose reply is lost is made again, and takes effect once', async () => {
  const gran = await anotherPhone();
  const send = globalThis.fetch;
  let joins = 0;
  const requests = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const reply = await send(url, options);
    if (String(url).endsWith('/joinFamily') && ++joins === 1) throw new TypeError('Network request failed');
    return reply;
  });
  await gran.join(mum).finally(() => requests.mockRestore());
  expect(joins).toBe(2);
  expect(gran.app.store.settings.getState().family.memberIds).toEqual([mum.uid, dad.uid, gran.uid]);
});

test('switching sync off during a slow sign-in stores no user, and switching it on again works', async () => {
  const gran = await anotherPhone();
  const server = await gran.openServer();
  const signingIn = new Promise((started) => {
    const signIn = () => new Promise((finish) => started(finish));
    jest.spyOn(gran, 'openServer').mockResolvedValueOnce({ ...server, signIn });
  });
  await gran.app.sync.setEnabled(true);
  const finishSignIn = await signingIn;
  await gran.app.sync.setEnabled(false);
  finishSignIn(gran.uid);
  expect(await gran.app.sync.refresh()).toBe(false);
  expect(gran.app.store.settings.getState().uid).toBeNull();

  await gran.join(mum);
  await gran.settle();
  expect(await gran.app.overviews()).toHaveLength(1);
});

test('a dose that could not be stored on arrival is pulled again, and the phone is unproven meanwhile', async () => {
  dad.app.world.failOn = /INTO "doses"/;
  await mum.app.dose(ada);
  await mum.settle();
  expect(await dad.app.sync.refresh()).toBe(false);
  dad.app.world.failOn = null;
  await dad.settle();
  expect(await dosesOn(dad)).toHaveLength(1);
});

test('a link that has died in silence proves nothing, and is replaced', async () => {
  await dad.app.store.changeSettings({ disclaimerAcceptedAt: 1 });
  const question = { id: 'asked', expiresAt: Infinity, command: 'doseStatus', medicine: 'ibuprofen' };
  const reply = await dad.link.silentDuring(() => dad.app.assistant(question));
  expect(reply.speech).toMatch(/^Allowed now.*Last synced/);
  await mum.app.dose(ada);
  await settleAll(phones);
  expect(await dosesOn(dad)).toHaveLength(1);
});

test('joining a family that has the same profile shares nothing unasked, and loses no correction', async () => {
  const { dose } = await mum.app.dose(ada, { time: { minutesAgo: 420 } });
  await settleAll(phones);
  await dad.app.family.leave();
  await dad.createFamily();
  await dad.app.run(shareChild, ada);
  await dad.settle();
  await mum.app.dose(ada, { id: dose.id, time: { minutesAgo: 30 } });
  await mum.app.family.leave();
  await mum.join(dad);
  await settleAll(phones);
  expect([(await mum.app.status(ada)).allowed, (await dosesOn(dad)).length]).toEqual([false, 1]);

  await mum.app.run(shareChild, ada);
  await settleAll(phones);
  expect((await dad.app.status(ada)).allowed).toBe(false);
});

test('a child who was deleted while a phone was away stays there, and her doses can still reach the family', async () => {
  await dad.app.family.leave();
  await mum.app.run(deleteChild, ada);
  const addedAgain = await mum.app.addChild();
  await mum.app.run(shareChild, addedAgain);
  await mum.settle();
  await dad.app.dose(ada);
  await dad.join(mum);
  await settleAll(phones);
  expect(await dosesOn(dad)).toHaveLength(1);

  await dad.app.run(mergeChildren, ada, addedAgain);
  await settleAll(phones);
  for (const { app } of phones) expect((await app.status(addedAgain)).last24h.count).toBe(1);
});

test.each(['before', 'after'])(
  'a copy of the family’s child that is deleted %s joining gives way to theirs, and sends nothing',
  async (when) => {
    const gran = await anotherPhone();
    const { family } = mum.app.store.settings.getState();
    await gran.app.restore((await mum.app.export()).replace(family.id, 'an-earlier-family'));
    await gran.app.reading(ada, 39);
    const { dose } = await mum.app.dose(ada);
    await mum.settle();
    if (when === 'before') await gran.app.run(deleteChild, ada);
    await gran.join(mum);
    await gran.settle();
    if (when === 'after') {
      await gran.app.run(deleteEntry, 'doses', dose.id);
      await leaveOverlap(gran);
      await gran.app.run(deleteChild, ada);
    }
    await settleAll(phones);
    for (const { app } of phones)
      expect(await app.overview(ada)).toMatchObject({
        child: { weightKg: 25 },
        doses: [{ id: dose.id }],
        readings: [],
      });
    expect(gran.app.store.settings.getState().alsoInFamily).toEqual([]);
  },
);

test('a dose that was not sent yet outlives the deletion of its profile', async () => {
  dad.setOffline(true);
  await dad.app.dose(ada);
  const kept = await mum.app.addChild();
  await mum.app.run(shareChild, kept);
  await mum.app.run(deleteChild, ada);
  await mum.settle();
  dad.setOffline(false);
  await settleAll(phones);
  expect(await dosesOn(dad)).toHaveLength(1);
  await dad.app.run(mergeChildren, ada, kept);
  await settleAll(phones);
  expect((await mum.app.status(kept)).allowed).toBe(false);
});

test('a dose outlives a deletion that was made before it and sent after it, with the child’s whole record', async () => {
  const duplicate = await mum.app.addChild();
  await mum.app.run(markToAvoid, duplicate, 'ibuprofen', 'Allergy');
  await mum.app.run(mergeChildren, duplicate, ada);
  await settleAll(phones);
  mum.setOffline(true);
  await mum.app.run(deleteChild, ada);
  dad.clockError = MINUTE;
  await dad.app.dose(ada);
  await dad.settle();
  mum.setOffline(false);
  await settleAll(phones);
  expect(await dad.app.overview(ada)).toMatchObject({
    child: { avoid: { ibuprofen: 'Allergy' } },
    doses: [{}],
  });
});

test('a child whom both parents bring back is one child again', async () => {
  await mum.app.dose(ada, { time: { minutesAgo: 300 } });
  await settleAll(phones);
  const backup = await mum.app.export();
  await mum.app.run(deleteChild, ada);
  await settleAll(phones);
  await dad.app.restore(backup);
  await dad.app.dose(ada);
  await mum.app.restore(backup);
  await settleAll(phones);
  await dad.app.run(shareChild, ada);
  await settleAll(phones);
  for (const { app } of phones)
    expect(await app.overviews()).toMatchObject([{ child: { id: ada }, doses: [{}, {}] }]);
});

test('a new family gets nothing of the last one through a merged profile', async () => {
  await dad.app.family.leave();
  await dad.app.run(mergeChildren, ada, await dad.app.addChild());
  await dad.createFamily();
  const friend = await anotherPhone();
  await friend.join(dad);
  await settleAll(phones);
  expect(await friend.app.overviews()).toEqual([]);
});

test('a child who is brought back is whole on the phone of someone who joined meanwhile', async () => {
  await mum.app.run(markToAvoid, ada, 'ibuprofen', 'Allergy');
  await mum.settle();
  const backup = await mum.app.export();
  await mum.app.run(deleteChild, ada);
  await mum.settle();
  const gran = await anotherPhone();
  await gran.join(mum);
  await gran.settle();
  await gran.app.run(purgeDeleted);
  await leaveOverlap(gran);
  await mum.app.restore(backup);
  await settleAll(phones);
  expect((await gran.app.overview(ada)).child.avoid).toEqual({ ibuprofen: 'Allergy' });
});

test('a dose logged again by hand is not doubled by restoring and rejoining', async () => {
  const { dose } = await dad.app.dose(ada);
  await settleAll(phones);
  const replacement = await anotherPhone();
  await replacement.app.dose(await replacement.app.addChild({ birthDate: '2020-01-01' }), {
    time: { at: dose.givenAt },
  });
  await replacement.app.restore(await dad.app.export());
  await replacement.join(mum);
  await settleAll(phones);
  for (const phone of phones) expect(await dosesOn(phone)).toMatchObject([{ id: dose.id }]);
});
