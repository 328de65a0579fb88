import { deleteChild, markToAvoid } from '../../src/data/services/children';
import { deleteEntry } from '../../src/data/services/entries';
import { at, liquid } from '../support/builders';
import { testPhone } from '../support/testPhone';

let phone, ada;
beforeEach(async () => {
  phone = await testPhone();
  ada = await phone.addChild();
  await phone.dose(ada);
});

const scheduled = () => new Promise((resolve) => setTimeout(() => resolve(phone.world.reminders)));

test('are off at first', async () => expect(await scheduled()).toEqual([]));

test('follow the latest dose, not the last entry', async () => {
  const times = async () => (await scheduled()).map((reminder) => reminder.at);
  await phone.reminders.setEnabled(true);
  expect(await times()).toEqual([at('14:00')]);
  phone.world.now = at('12:00');
  const { dose } = await phone.dose(ada);
  expect(await times()).toEqual([at('16:00')]);
  await phone.dose(ada, { time: { at: at('05:00') } });
  expect(await times()).toEqual([at('16:00')]);
  await phone.run(deleteEntry, 'doses', dose.id);
  expect(await times()).toEqual([at('14:00')]);
});

test('are one for each child and medicine, name the child, and never say that a dose is due', async () => {
  const ben = await phone.addChild({ name: 'Ben' });
  await phone.dose(ben, { medicine: 'ibuprofen', strength: liquid(100, 5) });
  await phone.reminders.setEnabled(true);
  expect(await scheduled()).toHaveLength(2);
  expect((await scheduled()).find(({ childId }) => childId === ben)).toMatchObject({
    at: at('16:00'),
    title: 'Ben: the ibuprofen wait is over',
    body: 'A dose can be given to Ben if it is still needed.',
  });
});

test('say to check first for a shared child', async () => {
  phone.world.sqlite.run("UPDATE children SET family_id = 'ours'");
  await phone.reminders.setEnabled(true);
  expect((await scheduled())[0].body).toMatch(/^Open Feverlight and check first/);
});

test('stop for a medicine to avoid', async () => {
  await phone.reminders.setEnabled(true);
  await phone.run(markToAvoid, ada, 'paracetamol', 'Allergy');
  expect(await scheduled()).toEqual([]);
});

test.each([
  ['another dose', () => phone.dose(ada)],
  ['an overdose', () => phone.dose(ada, { amount: 40 })],
  ['a mark to avoid', () => phone.run(markToAvoid, ada, 'paracetamol', 'Allergy')],
  ['deleting the child', () => phone.run(deleteChild, ada)],
  ['erasing the phone', () => phone.family.erasePhone()],
])('stay on the lock screen while they are true, and go after %s', async (_, change) => {
  await phone.reminders.setEnabled(true);
  Object.assign(phone.world, { onLockScreen: await scheduled(), now: at('14:00') });
  await phone.reminders.rebuild();
  expect(phone.world.onLockScreen).toHaveLength(1);
  await change();
  await scheduled();
  expect(phone.world.onLockScreen).toEqual([]);
});

test('report a denied permission, and resume on return once it is given', async () => {
  phone.world.notificationsAllowed = false;
  await phone.reminders.setEnabled(true);
  expect(phone.reminders.health.getState().problem).toBe('denied');
  phone.world.notificationsAllowed = true;
  phone.world.active.emit(true);
  expect(await scheduled()).toHaveLength(1);
  expect(phone.reminders.health.getState().problem).toBeNull();
});
