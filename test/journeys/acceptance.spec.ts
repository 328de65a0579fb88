import { at } from '../support/builders';
import { WITH_TOOLS } from './support/openPhone';
import { expect, FIVE_YEAR_OLD, ONE_YEAR_OLD, SIX_WEEKS_OLD, test } from './support/test';
import { twoCaregivers } from './support/twoCaregivers';

test('acceptance 1: weight with a comma', async ({ phone }) => {
  await phone.start({ birthDate: '2025-01-01', weight: '12,5' });
  await phone.page.reload();
  await phone.openProfile();
  await expect(phone.text(/^12\.5 kg\s+27\.6 lb$/)).toBeVisible();
});

test('acceptance 2: paracetamol gap', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.returnAt(at('12:00'));
  await expect(phone.card('paracetamol').getByText('2 h', { exact: true })).toBeVisible();
  await phone.page.reload();
  await expect(phone.card('paracetamol')).toContainText('Next at 14:00 · 4 h gap');

  await phone.tap('Log medicine');
  await expect(phone.alert('Too soon. Wait until 14:00')).toBeVisible();
  await expect(phone.button(/^Save/)).toBeDisabled();
  await phone.radio('A clinician advised it').click();
  await phone.save();
  await expect(phone.dialog()).toContainText('Call a pharmacist, doctor or poison line');
  await phone.tap('OK');
  await expect(phone.card('paracetamol')).toContainText('2 of 4 doses');
});

test('acceptance 3: independent medicines', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.returnAt(at('10:30'));
  await phone.fillDose({ medicine: 'ibuprofen' });
  await expect(phone.alert(/./)).toHaveCount(0);
  await phone.save();
  await expect(phone.card('ibuprofen').getByText('6 h', { exact: true })).toBeVisible();
  await expect(phone.dialog()).toHaveCount(0);
});

test('acceptance 4: guidance values', async ({ phone }) => {
  await phone.start(FIVE_YEAR_OLD);
  await phone.tap('Log medicine');
  await phone.chooseStrength('120 mg in 5 mL');
  await expect(phone.text('24 mg/mL')).toBeVisible();
  await expect(phone.part('dose-guidance')).toContainText('Suggested: 300 mg · 12.5 mL');
  await expect(phone.part('dose-guidance')).toContainText('Range for 20 kg: 200–300 mg · 8.4–12.5 mL');
});

test('acceptance 5: daily cap', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.returnAt(at('22:00'));
  for (const time of ['06:00', '10:00', '14:00', '18:00'])
    await phone.logDose({ amount: '6.25', time: `2027-01-11T${time}` });
  await expect(phone.card('paracetamol')).toContainText('Next tomorrow at 06:00 · daily limit');

  await phone.tap('Log medicine');
  await expect(phone.alert('Daily limit reached')).toContainText(
    '750 mg in 24 hours, over the limit of 600 mg',
  );
  await expect(phone.text('600 of 600 mg · 100%')).toBeVisible();
  await expect(phone.text('With this dose: 750 mg, 5 of 4 doses')).toBeVisible();
  await expect(phone.button(/^Save/)).toBeDisabled();
});

test('acceptance 6: severity colour', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logReading({ degrees: '39.2', method: 'Ear' });
  await expect(phone.part('fever-status')).toContainText('39.2 °C');
  await expect(phone.part('fever-status').getByText('High')).toHaveCSS('color', 'rgb(248, 113, 113)');
});

test('acceptance 7: infant warning', async ({ phone }) => {
  await phone.start(SIX_WEEKS_OLD);
  await phone.logReading({ degrees: '38.1' });
  await expect(phone.alert('Get urgent care now')).toContainText('A baby under 3 months');
});

test('acceptance 8: strength reload', async ({ phone }) => {
  await phone.start(FIVE_YEAR_OLD);
  await phone.logDose({ strength: '250 mg in 5 mL', amount: '6' });
  await phone.logDose({ medicine: 'ibuprofen', strength: '200 mg in 5 mL', amount: '4' });
  await phone.returnAt(at('17:00'));
  await phone.openDose('paracetamol');
  await expect(phone.button(/^Strength/)).toContainText('250 mg in 5 mL');
  await phone.radio('Ibuprofen').click();
  await expect(phone.button(/^Strength/)).toContainText('200 mg in 5 mL');
  await expect(phone.field('Amount')).toHaveValue('4');
});

test('acceptance 9: note marker', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logReading({ degrees: '38.5', note: 'Drinking well' });
  await phone.logReading({ degrees: '37.0' });
  await phone.tab('History');
  await expect(phone.button(/^38.5 °C.*Has a note$/).getByTestId('note-icon')).toBeVisible();
  await expect(phone.button(/^37.0 °C/)).toBeVisible();
  await expect(phone.part('note-icon')).toHaveCount(1);
});

test('acceptance 10: offline sync', async ({ newPhone }) => {
  const { mum, dad } = await twoCaregivers(newPhone);
  await mum.setOffline(true);
  await expect(mum.part('sync-badge')).toHaveText('Offline');
  await expect(mum.card('paracetamol')).toContainText(/Allowed now.*Last synced/);
  await mum.logDose();
  await expect(mum.part('sync-badge')).toHaveText('1 pending');
  await expect(mum.card('paracetamol')).toContainText('Not sent yet');
  await expect(dad.card('paracetamol')).toContainText('No doses yet');

  await mum.setOffline(false);
  await expect(dad.card('paracetamol')).toContainText(/Last: 120 mg .*, by Mum/);
  await mum.isSynced();
  await expect(mum.card('paracetamol')).not.toContainText('Not sent');
});

test('acceptance 11: export', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.logReading({ degrees: '38.5' });
  const time = '2027-01-11T10:00:00.000Z';
  expect(JSON.parse(await phone.exportBackup())).toMatchObject({
    formatVersion: 1,
    exportedAt: time,
    children: [{ name: 'Ada', birthDate: '2025-11-01', weightKg: 10, createdAt: time }],
    readings: [{ valueC: 38.5, method: 'ear', takenAt: time }],
    doses: [{ medicine: 'paracetamol', strengthMgPerMl: 24, volumeMl: 5, mg: 120, givenAt: time }],
    medicineSettings: [{ lastStrengthMgPerMl: 24, lastVolumeMl: 5 }],
  });
});

test('acceptance 12: voice query', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  expect(await phone.say('When can I give ibuprofen?')).toBe(
    'Allowed now. No ibuprofen is recorded for Ada.',
  );
});
