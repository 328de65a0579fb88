import { sampleFamily } from '../../dev/tools/sampleFamily';
import { at } from '../support/builders';
import { expect, FIVE_YEAR_OLD, ONE_YEAR_OLD, SIX_WEEKS_OLD, test } from './support/test';

test('each bad field gets its own message, and nothing typed is lost', async ({ phone }) => {
  await phone.start();
  await phone.fillChild({ name: 'A'.repeat(41), birthDate: '2027-01-12', weight: '3500' });
  await phone.save();
  await expect(phone.alert(/./)).toHaveText([
    /at most 40 characters/,
    /can’t be in the future/,
    /looks like grams/,
  ]);
  await phone.field('Weight').fill('2,5.1');
  await expect(phone.alert('as one number')).toBeVisible();
  await expect(phone.field('Birth date')).toHaveValue('2027-01-12');
});

test('24 kg at 18 months asks whether pounds were meant, and remembers that they were', async ({ phone }) => {
  await phone.start();
  await phone.fillChild({ birthDate: '2025-07-01', weight: '24' });
  await expect(phone.text('That is 52.9 lb.')).toBeVisible();
  await phone.save();
  await expect(phone.dialog()).toContainText('Did you mean 24 lb (10.9 kg)?');
  await phone.tap('Use 24 lb');
  await phone.showsChild('18 months · 24 lb');
  await expect(phone.card('paracetamol')).toContainText('Up to 163.3 mg');
  await phone.tap(/Switch child$/, 'Add child');
  await expect(phone.radio('lb')).toBeChecked();
});

test('a missing weight hides the guidance, and its banner leads to Edit Child', async ({ phone }) => {
  await phone.start({ birthDate: ONE_YEAR_OLD.birthDate });
  await expect(phone.card('paracetamol').getByRole('progressbar')).toHaveCount(0);
  await phone.fillDose({ amount: '10' });
  await expect(phone.part('dose-guidance')).toHaveCount(0);
  await expect(phone.alert('even for a heavy child of this age')).toBeVisible();
  await phone.tap('Close', 'Discard', /^Add Ada’s weight/);
  await phone.field('Weight').fill('10');
  await phone.save();
  await expect(phone.card('paracetamol')).toContainText('0 of 600 mg · 0%');
});

test('an old weight prompts for a new one, and a wrong weighing can be removed', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.returnAt(at('10:00', 95));
  await phone.tap(/^Time to weigh Ada again/);
  await phone.radio('lb').click();
  await phone.field('Weight').fill('28');
  await phone.save();
  await phone.openProfile();
  await expect(phone.text('Paracetamol 127–190.5 mg')).toBeVisible();
  await phone.tap(/^Remove 12.7 kg/);
  await expect(phone.text('Paracetamol 100–150 mg')).toBeVisible();
});

test('a medicine to avoid reads "Do not give" on the card and in the form', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.openProfile();
  await phone.tap(/^Medicines to avoid/);
  await phone.toggle('Avoid ibuprofen').click();
  await phone.save();
  await expect(phone.alert('Give a reason')).toBeVisible();
  await phone.field('Reason').fill('Chickenpox');
  await phone.save();
  await expect(phone.button('Medicines to avoid, Ibuprofen')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.card('ibuprofen')).toContainText(/Do not give.*Chickenpox/);
  await phone.openDose('ibuprofen');
  await expect(phone.alert('Do not give')).toContainText('Chickenpox');
});

test('two children’s data never mix on any screen, and the selection survives a restart', async ({
  phone,
}) => {
  await phone.start(FIVE_YEAR_OLD);
  await phone.logReading({ degrees: '39.7' });
  await phone.logDose({ amount: '11' });
  await phone.addChild({ name: 'Ben', ...ONE_YEAR_OLD });
  await phone.logReading({ degrees: '37.6' });
  await phone.logDose({ medicine: 'ibuprofen', amount: '4.2' });
  await phone.page.reload();
  await phone.showsChild('Ben');

  await phone.tap(/Switch child$/);
  await expect(phone.button(/^Ada, 39.7 °C.*Paracetamol in 4 h, Ibuprofen: Allowed now/)).toBeVisible();
  await expect(phone.button(/^Ben, 37.6 °C.*Paracetamol: Allowed now, Ibuprofen in 6 h/)).toBeVisible();
  await phone.tap('Close');

  const [adas, bens] = [/39\.7|264 mg/, /37\.6|84 mg/];
  for (const [name, own, others] of [
    ['Ada', adas, bens],
    ['Ben', bens, adas],
  ]) {
    await phone.switchTo(name);
    for (const open of [
      () => phone.tab('Dashboard'),
      () => phone.tab('History'),
      () => phone.tab('Chart'),
      () => phone.tap('Doctor’s report'),
    ]) {
      await open();
      await expect(phone.text(own).last()).toBeVisible();
      await expect(phone.text(others)).toHaveCount(0);
    }
    await phone.tap('Close');
  }
});

test('a baby’s urgent warning can be found from her brother’s dashboard', async ({ phone }) => {
  await phone.start(SIX_WEEKS_OLD);
  await phone.logReading({ degrees: '38.2' });
  await phone.addChild({ name: 'Ben', ...FIVE_YEAR_OLD });
  await phone.tap(/Switch child$/);
  await expect(phone.button(/^Ada, Get urgent care now/)).toBeVisible();
  await phone.tap('Close', 'See the warning for Ada');
  await expect(phone.alert('Get urgent care now')).toContainText('Ada measured 38.2 °C');
});

test('a dose logged for the wrong child moves with its time, under the other’s limits, and can move back', async ({
  phone,
}) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.addChild({ name: 'Ben', ...FIVE_YEAR_OLD });
  await phone.logDose({ amount: '7', time: '2027-01-11T09:00' });
  await phone.tab('History');
  await phone.tap(/^Paracetamol 168 mg/, 'This was for Ada');
  await expect(phone.alert('Over the limit for one dose')).toBeVisible();
  await phone.radio('Followed the pack').click();
  await phone.save();
  await expect(phone.text('Nothing logged yet')).toBeVisible();
  await phone.tap('Undo', /Switch child$/);
  await expect(phone.button(/^Ada,.*Paracetamol: Allowed now/)).toBeVisible();

  await phone.tap('Close', /^Paracetamol 168 mg/, 'This was for Ada');
  await phone.radio('Followed the pack').click();
  await phone.tap(/^Save/, /Switch child$/);
  await expect(phone.button(/^Ada,.*Paracetamol in 3 h/)).toBeVisible();
  await expect(phone.button(/^Ben,.*Paracetamol: Allowed now/)).toBeVisible();
});

test('the same child is not added twice unasked, and a merge can be undone', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.tap(/Switch child$/, 'Add child');
  await phone.fillChild(ONE_YEAR_OLD);
  await phone.tap(/^Save/, 'This is another child');
  await expect(phone.alert('Ada is here twice')).toBeVisible();
  await phone.openProfile();
  await phone.tap('Edit child', 'Delete child', 'Merge the profiles');
  await expect(phone.card('paracetamol')).toContainText('Next at 14:00');
  await phone.openProfile();
  await phone.tap('Separate Ada again', 'Separate', 'Close');
  await expect(phone.alert('Ada is here twice')).toBeVisible();
});

test('deleting asks first, and the last child’s deletion lands on Add Child', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.openProfile();
  await phone.tap('Edit child', 'Delete child', 'Cancel');
  await expect(phone.field('Name')).toHaveValue('Ada');
  await phone.tap('Delete child', 'Delete');
  await expect(phone.button('Restore a backup')).toBeVisible();
});

test('a double tap on a weighing’s bin removes one weighing', async ({ phone }) => {
  await phone.startFrom(sampleFamily(at('10:00')));
  await phone.openProfile();
  // With the stopwatch stopped, the two taps are a double tap however busy the machine is.
  await phone.page.evaluate(() => (performance.now = () => 0));
  await phone.tap(/^Remove 16 kg/);
  await expect(phone.text('16 kg removed for Ada')).toBeVisible();
  await phone.tap(/^Remove 15.1 kg/, 'Close');
  await phone.page.reload();
  await phone.showsChild('15.1 kg');
});
