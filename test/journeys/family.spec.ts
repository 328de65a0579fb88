import { EMULATOR_HOST, emulatorPorts, PROJECT_ID } from '../emulators/address';
import { stallStatements, untilFaultReached, withFaults } from './support/faults';
import { WITH_TOOLS } from './support/openPhone';
import { expect, test } from './support/test';
import { familyAndNewPhone, THREE_YEAR_OLD, twoCaregivers } from './support/twoCaregivers';

/** Every document of one family, read past the rules as the emulator's owner. */
async function serverCopy(code) {
  const query = async (parent, structuredQuery) => {
    const url = `http://${EMULATOR_HOST}:${emulatorPorts().firestore}/v1/${parent}:runQuery`;
    return (
      await fetch(url, {
        method: 'POST',
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ structuredQuery }),
      })
    ).json();
  };
  const [{ document }] = await query(`projects/${PROJECT_ID}/databases/(default)/documents`, {
    from: [{ collectionId: 'families' }],
    where: {
      fieldFilter: {
        field: { fieldPath: 'inviteCode' },
        op: 'EQUAL',
        value: { stringValue: code.replace('-', '') },
      },
    },
  });
  const kinds = ['children', 'profileEntries', 'doses', 'readings'];
  return JSON.stringify(
    await Promise.all(kinds.map((collectionId) => query(document.name, { from: [{ collectionId }] }))),
  );
}

async function bothLogOffline(newPhone) {
  const { mum, dad } = await twoCaregivers(newPhone);
  await Promise.all([mum.setOffline(true), dad.setOffline(true)]);
  await mum.fillDose();
  await mum.radio('15 min ago').click();
  await mum.save();
  await dad.logDose();
  await Promise.all([mum.setOffline(false), dad.setOffline(false)]);
  await expect(mum.alert('Possible double dose')).toContainText(/You gave 120 mg.*Dad gave 120 mg/);
  await expect(dad.alert('Possible double dose')).toContainText(/Mum gave 120 mg.*You gave 120 mg/);
  return { mum, dad };
}

test('both log offline and both get the alert, which only the later author can remove', async ({
  newPhone,
}) => {
  const { mum, dad } = await bothLogOffline(newPhone);
  await mum.tap('Sort this out', 'One dose, logged twice');
  await expect(mum.dialog()).toContainText('Ask Dad to remove theirs');
  await mum.tap('OK', 'Sort this out', 'Two doses were given');
  await expect(mum.dialog()).toContainText('Call for advice now');
  await mum.tap('Dismiss the alert');
  await expect(mum.alert('Possible double dose')).toHaveCount(0);
  await expect(mum.card('paracetamol')).toContainText('2 of 4 doses');

  await dad.tap('Sort this out', 'One dose, logged twice', 'Remove my entry');
  await expect(dad.alert('Possible double dose')).toHaveCount(0);
  await expect(mum.card('paracetamol')).toContainText('1 of 4 doses');
});

test('when both set out to remove their entry of one dose, one stays', async ({ newPhone }) => {
  const { mum, dad } = await bothLogOffline(newPhone);
  await dad.tap('Sort this out', 'One dose, logged twice');
  await mum.tab('History');
  await mum.tap(/^Paracetamol 120 mg/, 'Delete this entry');
  await expect(mum.dialog()).toContainText('check that the other entry stays');
  await mum.tap('Delete');
  await expect(dad.card('paracetamol')).toContainText('1 of 4 doses');
  await dad.tap('Remove my entry');
  await expect(dad.dialog()).toContainText('so yours was kept');
  await dad.tap('OK');
  await expect(dad.card('paracetamol')).toContainText('1 of 4 doses');
});

test('both had added the same child before joining, and deleting one profile warns the other', async ({
  newPhone,
}) => {
  const { mum, second: dad, code } = await familyAndNewPhone(newPhone);
  await mum.logDose();
  await dad.start(THREE_YEAR_OLD);
  await dad.logDose({ medicine: 'ibuprofen' });
  await dad.joinFamily(code.toLowerCase().replace('-', ' '), 'Dad');
  await dad.tap(/^Same child as Ada/, 'Merge and share');
  await expect(dad.card('paracetamol')).toContainText('by Mum');
  await expect(mum.card('ibuprofen')).toContainText('by Dad');
  await mum.tap(/Switch child$/);
  await expect(mum.dialog().getByRole('button', { name: /^Ada,/ })).toHaveCount(1);

  await mum.tap('Ada’s profile', 'Edit child', 'Delete child', 'Delete');
  await expect(dad.alert('Recent doses may be missing')).toBeVisible();
  await expect(dad.card('ibuprofen')).toContainText('1 of 3 doses');
  await dad.tap('OK');
  await expect(dad.alert('Recent doses may be missing')).toHaveCount(0);
});

test('a dose arrives while the other’s form is open, and is read-only there', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone);
  await dad.fillDose();
  await mum.logDose({ strength: '250 mg in 5 mL', amount: '4' });
  await expect(dad.alert('Too soon')).toContainText('Mum gave 200 mg');
  await expect(dad.button(/^Save/)).toBeDisabled();
  await expect(dad.field('Amount')).toHaveValue('5');

  await dad.tap('Close', 'Discard', 'Log medicine');
  await expect(dad.alert('Which bottle is in your hand?')).toContainText('250 mg in 5 mL');
  await dad.tap('Close');
  await dad.tab('History');
  await dad.tap(/^Paracetamol 200 mg/);
  await expect(dad.dialog()).toContainText('Logged by Mum. Only they can change or delete it');
});

test('any caregiver can update the weight, and stays in the family after a restart', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone, WITH_TOOLS);
  await dad.page.reload();
  await dad.openProfile();
  await dad.tap('Edit child');
  await expect(dad.text('Only the caregiver who added Ada')).toBeVisible();
  await dad.field('Weight').fill('15');
  await dad.save();
  await mum.showsChild('15 kg');

  await mum.logDose();
  await mum.isSynced();
  expect(await dad.say('When can I give paracetamol')).toMatch(
    /^Not yet allowed.*last had paracetamol.*\d\.$/,
  );
  await dad.setOffline(true);
  expect(await dad.say('When can I give ibuprofen')).toMatch(/^Allowed now.*Last synced/);
});

test('saving an open Edit child form keeps a weight that arrived meanwhile', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone);
  await mum.openProfile();
  await mum.tap('Edit child');
  await mum.field('Name').fill('Adah');
  await dad.openProfile();
  await dad.tap('Update');
  await dad.field('Weight').fill('12');
  await dad.save();
  await expect(mum.page.getByText('3 years · 12 kg')).toBeAttached();
  await mum.save();
  await expect(dad.text('Adah')).toBeVisible();
  await mum.tap('Close');
  await mum.showsChild('12 kg');
});

test('a removed member keeps local data and sees "Sync paused"', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone);
  await dad.logDose();
  await expect(mum.card('paracetamol')).toContainText('by Dad');
  await mum.openFamily();
  await mum.tap('Remove Dad');
  await mum.dialog().getByRole('button', { name: 'Remove Dad' }).click();
  await expect(mum.text('There is no working code')).toBeVisible();

  await expect(dad.part('sync-badge')).toHaveText('Sync paused');
  await expect(dad.card('paracetamol')).toContainText(/no longer arrive.*1 of 4 doses/);
  await dad.openFamily();
  await expect(dad.alert('Sync paused')).toContainText('no longer in the family');
  await dad.tap('Leave family', 'Leave');
  await expect(dad.button(/^Join a family/)).toBeVisible();
  await mum.tap('Close');
  await expect(mum.card('paracetamol')).toContainText('by Dad');
});

test('a sitter joins, and nothing of her own child reaches the server', async ({ newPhone }) => {
  const { mum, second: sitter, code } = await familyAndNewPhone(newPhone);
  await sitter.start({ ...THREE_YEAR_OLD, name: 'Zoe', weight: '13.37' });
  await sitter.logReading({ degrees: '38.8', note: 'Private note' });
  await sitter.joinFamily(code, 'Sitter');
  await sitter.tap('Keep on this phone');
  await sitter.logDose({ medicine: 'ibuprofen' });
  await sitter.switchTo('Ada');
  await sitter.logDose();
  await expect(mum.card('paracetamol')).toContainText('by Sitter');
  await sitter.isSynced();

  const onServer = await serverCopy(code);
  expect(onServer).toMatch(/"Ada".*"paracetamol"/);
  expect(onServer).not.toMatch(/Zoe|:13\.37}|Private note|ibuprofen/);
});

test('a backup is restored on a new phone, which rejoins with no dose lost or doubled', async ({
  newPhone,
}) => {
  const { mum, dad, code } = await twoCaregivers(newPhone);
  await dad.logDose();
  await expect(mum.card('paracetamol')).toContainText('by Dad');
  await dad.setOffline(true);
  await dad.logDose({ medicine: 'ibuprofen' });

  const replacement = await newPhone({ now: null });
  await replacement.startFrom(await dad.exportBackup());
  await expect(replacement.card('paracetamol')).toContainText('no longer arrive');
  await replacement.joinFamily(code, 'Dad');
  await replacement.isSynced();
  for (const phone of [mum, replacement]) {
    await expect(phone.card('ibuprofen')).toContainText('1 of 3 doses');
    await expect(phone.card('paracetamol')).toContainText('1 of 4 doses');
    await expect(phone.alert(/./)).toHaveCount(0);
  }
});

test('a phone that had the child from an export is told that its doses stay with it, until it shares them', async ({
  newPhone,
}) => {
  const [mum, dad] = await Promise.all([newPhone({ now: null }), newPhone({ now: null })]);
  await mum.start(THREE_YEAR_OLD);
  await dad.startFrom(await mum.exportBackup());
  await dad.logDose();
  await dad.joinFamily(await mum.createFamily('Mum'), 'Dad');
  await expect(dad.alert('The family can’t see your doses for Ada')).toBeVisible();
  await expect(dad.button('Keep on this phone')).toHaveCount(0);
  await dad.tap('Share my records too');
  await expect(mum.card('paracetamol')).toContainText('by Dad');
  await expect(dad.alert(/./)).toHaveCount(0);
});

test('closing the page in the middle of a sync loses and doubles nothing', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone, { prepare: withFaults });
  await stallStatements(dad, 'INTO "doses"');
  await mum.logDose();
  await untilFaultReached(dad);
  await dad.page.reload();
  await expect(dad.card('paracetamol')).toContainText('1 of 4 doses');

  await dad.isSynced();
  await stallStatements(dad, 'update "doses"');
  await dad.fillDose({ medicine: 'ibuprofen' });
  await dad.save();
  await untilFaultReached(dad);
  await dad.page.reload();
  await dad.isSynced();
  await expect(mum.card('ibuprofen')).toContainText('1 of 3 doses');
});

test('erasing leaves the family, names what is unsent, and deletes nothing for the others', async ({
  newPhone,
}) => {
  const { mum, dad } = await twoCaregivers(newPhone);
  await mum.setOffline(true);
  await mum.logDose();
  await mum.openSetting('Backup');
  await mum.tap('Erase everything', 'Erase this phone');
  await expect(mum.dialog()).toContainText('1 record has not been sent');
  await mum.tap('Cancel');
  await mum.setOffline(false);
  await mum.tap('Erase everything', 'Erase this phone');
  await expect(mum.button('I understand')).toBeVisible();

  await expect(dad.card('paracetamol')).toContainText('by Mum');
  await dad.openFamily();
  await expect(dad.text('This phone · Owner')).toBeVisible();
});

test('a clock that is out is pointed out', async ({ newPhone }) => {
  const { dad } = await twoCaregivers(newPhone, {
    prepare: (page) => page.clock.setSystemTime(Date.now() + 20 * 60_000),
  });
  await expect(dad.alert('This phone’s clock is 20 min out')).toBeVisible();
});

test('with no server, sync is paused and the app works', async ({ newPhone }) => {
  const phone = await newPhone({
    now: null,
    prepare: (page) => page.route(/identitytoolkit/, (route) => route.abort()),
  });
  await phone.tap('I understand', 'Turn on sync');
  await expect(phone.alert('Sync paused')).toContainText('could not sign in');
  await phone.tap('Do this later');
  await phone.saveChild(THREE_YEAR_OLD);
  await phone.logDose();
  await expect(phone.part('sync-badge')).toHaveText('Sync paused');
  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect(phone.part('sync-badge')).toHaveText('No family yet');
});
