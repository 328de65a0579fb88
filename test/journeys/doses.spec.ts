import { at } from '../support/builders';
import { WITH_TOOLS } from './support/openPhone';
import { expect, FIVE_YEAR_OLD, ONE_YEAR_OLD, SIX_WEEKS_OLD, test } from './support/test';

test('a repeat dose takes 2 taps and no typing, and can be undone', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.returnAt(at('14:00'));
  await phone.page.evaluate(() => {
    window.inputs = [];
    for (const type of ['pointerdown', 'input']) addEventListener(type, () => window.inputs.push(type), true);
  });
  await phone.tap('Log paracetamol for Ada', /^Save 5 mL for Ada/);
  await expect(phone.card('paracetamol')).toContainText('Last: 120 mg at 14:00');
  expect(await phone.page.evaluate(() => window.inputs)).toEqual(['pointerdown', 'pointerdown']);

  const [undo, plus] = await Promise.all(
    ['Undo', 'Log ibuprofen for Ada'].map((name) => phone.button(name).boundingBox()),
  );
  expect(undo.x + undo.width).toBeLessThanOrEqual(plus.x);
  await phone.tap('Undo');
  await expect(phone.text('Paracetamol 120 mg removed for Ada')).toBeVisible();
  await expect(phone.card('paracetamol')).toContainText(/Allowed now.*Last: 120 mg at 10:00/);
  // By keyboard, since a second tap on the same spot would be taken for a double tap.
  await phone.button('Redo').press('Enter');
  await expect(phone.card('paracetamol')).toContainText(/4 h.*2 of 4 doses.*Last: 120 mg at 14:00/);
});

test('three quick taps save one dose, at the moment of saving', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.fillDose();
  await phone.page.clock.setFixedTime(at('10:40'));
  await phone.button(/^Save/).evaluate(async (button) => {
    for (const pause of [0, 20, 0])
      await new Promise((resolve) => setTimeout(resolve, pause, button.click()));
  });
  await expect(phone.card('paracetamol')).toContainText(/1 of 4 doses.*Last: 120 mg at 10:40/);
});

test('the countdown runs by itself', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.page.clock.setFixedTime(at('13:59:30'));
  await expect(phone.card('paracetamol')).toContainText('1 min');
  await phone.page.clock.setFixedTime(at('14:00'));
  await expect(phone.card('paracetamol')).toContainText(/Allowed now.*Up to 6 mL of 120 mg\/5 mL/);
});

test('23:50 entered at 00:10 is last night, and a future time is refused', async ({ newPhone }) => {
  const phone = await newPhone({ now: at('00:10') });
  await phone.start(ONE_YEAR_OLD);
  await phone.fillDose({ time: '2027-01-11T00:30' });
  await phone.save();
  await expect(phone.alert('in the future')).toBeVisible();
  await phone.field('Date and time').fill('2027-01-11T23:50');
  await expect(phone.text('Yesterday at 23:50 · 20 min ago')).toBeVisible();
  await phone.save();
  await expect(phone.card('paracetamol')).toContainText(/Next at 03:50.*yesterday at 23:50/);
});

test('a misread label is refused or questioned before any suggestion', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.tap('Log medicine', /^Save/);
  await expect(phone.alert('Choose the strength')).toBeVisible();
  await phone.tap(/^Strength on the label/);
  for (const [mg, ml, message] of [
    ['120', '', 'Enter the mL'],
    ['5', '1', 'That can’t be right'],
    ['2,4', '1', 'That can’t be right'],
    ['120', '1', 'Check the label once more'],
  ]) {
    await phone.field('Milligrams').fill(mg);
    await phone.field('In millilitres').fill(ml);
    await phone.tap(/^Use this strength/);
    await expect(phone.alert(message)).toBeVisible();
    await expect(phone.text('Suggested')).toHaveCount(0);
  }
  await phone.tap('The label says 120 mg in 1 mL');
  await expect(phone.part('dose-guidance')).toContainText('Suggested: 1 mL');
});

test('an amount never passes to another bottle, medicine or child', async ({ phone }) => {
  await phone.start(FIVE_YEAR_OLD);
  await phone.logDose({ amount: '12.5' });
  await phone.returnAt(at('14:00'));
  await phone.openDose();
  await expect(phone.field('Amount')).toHaveValue('12.5');
  await phone.chooseStrength('250 mg in 5 mL');
  await expect(phone.field('Amount')).toHaveValue('');
  await phone.tap(/^Suggested/);
  await expect(phone.field('Amount')).toHaveValue('6');
  await phone.radio('Ibuprofen').click();
  await phone.chooseStrength('100 mg in 5 mL');
  await expect(phone.field('Amount')).toHaveValue('');
  await phone.tap('Close', 'Discard');

  await phone.addChild({ name: 'Ben', ...ONE_YEAR_OLD });
  await phone.openDose();
  await phone.chooseStrength('120 mg in 5 mL');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('ibuprofen at six weeks gets no suggestion, and can still be recorded', async ({ phone }) => {
  await phone.start(SIX_WEEKS_OLD);
  await expect(phone.card('ibuprofen')).toContainText('Ask a doctor first');
  await phone.fillDose({ medicine: 'ibuprofen', amount: '1' });
  await expect(phone.alert('Ask a doctor first')).toContainText('Under 3 months old');
  await expect(phone.part('dose-guidance')).toHaveCount(0);
  await phone.radio('Another reason').click();
  await phone.field('Your reason').fill('Prescribed at the hospital');
  await phone.tap(/^Save/, 'OK');
  await expect(phone.card('ibuprofen')).toContainText(/Ask a doctor first.*wait 6 h, until 16:00/s);
});

test('a pack dose a little over is amber, and its reason does not cover a large overdose', async ({
  newPhone,
}) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  await phone.fillDose({ amount: '7.5' });
  await expect(phone.alert('Over the limit for one dose')).toContainText('Packs dose by age');
  await expect(phone.part('phone-output')).toHaveText('Vibrated: blocked');
  await phone.radio('Followed the pack').click();
  await phone.field('Amount').fill('15');
  await expect(phone.button(/^Save/)).toBeDisabled();
  await phone.field('Amount').fill('7.5');
  await phone.save();
  await expect(phone.text('Paracetamol 180 mg saved for Ada')).toBeVisible();
  await expect(phone.part('phone-output')).toHaveText('Vibrated: saved');
});

test('75 mg/kg raises a banner that stays until advice is taken', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.fillDose({ amount: '35' });
  await phone.radio('Already given').click();
  await phone.save();
  await expect(phone.dialog()).toContainText('Is 35 mL of 120 mg/5 mL right?');
  await phone.tap('Yes, that is right', 'OK');
  await phone.returnAt(at('10:00', 2));
  await expect(phone.alert('Get medical advice now')).toContainText('840 mg');
  await expect(phone.card('paracetamol')).toContainText('Ask a doctor first');
  await phone.tap('We got advice', 'Yes, we did');
  await expect(phone.card('paracetamol')).toContainText('Allowed now');
});

test('tablets count toward the same limits, and a dose takes a note', async ({ phone }) => {
  await phone.start(FIVE_YEAR_OLD);
  await phone.tap('Log medicine', /^Strength on the label/);
  await phone.radio('Tablet').click();
  await phone.field('Milligrams').fill('500');
  await phone.tap('Use this strength', /^Suggested: 0.5 tablets/, 'Add a note');
  await phone.field('Note').fill('Crushed in yoghurt');
  await phone.save();
  await expect(phone.card('paracetamol')).toContainText('250 of 1200 mg · 21%');
  await phone.tab('History');
  await expect(phone.button(/0.5 tablets of 500 mg.*Has a note/)).toBeVisible();
});

test('reminders say when they are off, and a tap opens the child that it names', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(FIVE_YEAR_OLD);
  await phone.addChild({ name: 'Ben', ...ONE_YEAR_OLD });
  await phone.logDose();
  await phone.switchTo('Ada');

  const permission = phone.page.getByLabel('The phone allows notifications');
  await permission.uncheck();
  await phone.tab('Settings');
  await phone.toggle('Dose reminders').click();
  await expect(phone.alert('Reminders are off')).toContainText('Allow them in the phone’s settings');
  await expect(phone.toggle('Dose reminders')).not.toBeChecked();
  await permission.check();
  await phone.toggle('Dose reminders').click();

  await phone.tap(/14:00 Ben: the paracetamol wait is over/);
  await phone.showsChild('Ben');
  await expect(phone.card('paracetamol')).toContainText('Next at 14:00');
});

test('a dose far over the limit gives the facts for the call, and marks its card while the wait runs', async ({
  phone,
}) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose({ time: '2027-01-11T06:02' });
  await phone.fillDose({ amount: '12' });
  await phone.radio('Already given').click();
  await phone.save();
  await expect(phone.dialog()).toContainText(
    'Tell them: Paracetamol 288 mg, 3 h 58 min from another dose, 2 doses and 408 mg in 24 hours, a weight of 10 kg.',
  );
  await phone.tap('OK');
  await expect(phone.card('paracetamol')).toContainText('That dose was outside the limits');
  await phone.returnAt(at('14:00'));
  await expect(phone.card('paracetamol')).not.toContainText('outside the limits');
});
