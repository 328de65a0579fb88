import { sampleFamily } from '../../dev/tools/sampleFamily';
import { at } from '../support/builders';
import { generatedHistory } from '../support/generatedHistory';
import { expect, ONE_YEAR_OLD, test } from './support/test';

test('out of range, future and too old each get their own message', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.tap('Log temperature');
  await phone.field('Temperature').fill('43.1');
  await phone.field('Note').fill('x'.repeat(501));
  await phone.pickTime('2027-01-11T11:00');
  await phone.save();
  await expect(phone.alert(/./)).toHaveText([
    /34.0 to 43.0 °C.*emergency help/,
    /in the future/,
    /at most 500 characters/,
  ]);
  await phone.field('Date and time').fill('2027-01-04T09:59');
  await expect(phone.alert('at most 7 days back')).toBeVisible();
});

test('101.0 under °C offers the switch, and survives a trip through °C', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.tap('Log temperature');
  await phone.field('Temperature').fill('101.0');
  await phone.tap('Switch to °F');
  await phone.radio('°C').click();
  await expect(phone.field('Temperature')).toHaveValue('38.3');
  await phone.radio('°F').click();
  await phone.tap('Save 101.0 °F for Ada');
  for (const [unit, shown] of [
    ['°C', '38.3 °C'],
    ['°F', '101.0 °F'],
  ]) {
    await phone.tab('Settings');
    await phone.radio(unit).click();
    await phone.tab('Dashboard');
    await expect(phone.part('fever-status')).toContainText(shown);
  }
});

test('a reading can be stepped, keeps its method, and stops looking current after 12 hours', async ({
  phone,
}) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logReading({ degrees: '37', method: 'Armpit', time: '2027-01-11T08:00' });
  await phone.tap('Log temperature', 'Higher', 'Higher', 'Save 38.1 °C for Ada');
  await expect(phone.part('fever-status')).toContainText('Armpit · just now');
  await phone.returnAt(at('22:01'));
  await expect(phone.part('fever-status')).toContainText(/Old reading.*Was fever/);
});

test('the dashboard fits without scrolling, with a phone’s status and home bars taken off', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 390, height: 844 - 47 - 34 } });
  await phone.startFrom(sampleFamily(at('10:00')));
  for (const part of [
    phone.part('fever-status'),
    phone.card('paracetamol'),
    phone.card('ibuprofen'),
    phone.button('Log temperature'),
    phone.button('Log medicine'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('the chart selects by tap, by drag and step by step', async ({ phone }) => {
  await phone.startFrom(sampleFamily(at('10:00')));
  await phone.tab('Chart');
  const chart = phone.page.getByRole('img', {
    name: 'Chart of the last 24 h: 8 readings, Latest 39.2°, Peak 39.5°, Doses 3',
  });
  const selection = phone.part('chart-selection');
  await chart.click({ position: { x: 92, y: 80 } });
  await expect(selection).toContainText('39.5 °C · High');
  await phone.tap('Later entry');
  await expect(selection).toContainText('Ibuprofen 160 mg');

  const { x, y } = await chart.boundingBox();
  await phone.page.mouse.move(x + 100, y + 100);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 213, y + 100, { steps: 8 });
  await phone.page.mouse.up();
  await expect(selection).toContainText('37.3 °C · Normal');

  await phone.radio('7 d').click();
  await expect(phone.page.getByRole('img', { name: /^Chart of the last 7 d: 17 readings/ })).toBeVisible();
  await phone.returnAt(at('10:00', 8));
  await expect(phone.page.getByRole('heading', { name: 'No readings yet' })).toBeVisible();
});

test('an edited dose is checked again, and the countdown follows an edit, a delete and its undo', async ({
  phone,
}) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose({ time: '2027-01-11T05:00' });
  await phone.logDose();
  await phone.tab('History');
  await phone.tap(/^Paracetamol.*10:00/);
  await phone.field('Date and time').fill('2027-01-11T08:00');
  await expect(phone.alert('Too soon')).toContainText('You gave 120 mg at 05:00');
  await phone.radio('Already given').click();
  await phone.tap(/^Save/, 'OK');
  await expect(phone.text('Override · Already given')).toBeVisible();

  await phone.tap(/^Paracetamol.*08:00/, 'Delete this entry');
  await phone.tab('Dashboard');
  await expect(phone.card('paracetamol')).toContainText('Allowed now');
  await phone.tap('Undo');
  await expect(phone.card('paracetamol')).toContainText('Next at 12:00');
});

test('history filters, pages to its oldest entry, and lets that be corrected', async ({ phone }) => {
  const history = generatedHistory(400, at('10:00'));
  history.readings.findLast(({ childId }) => childId === 'ada').valueC = 34.4;
  await phone.startFrom(JSON.stringify(history));
  await phone.tab('History');
  await phone.radio('Medicine').click();
  await expect(phone.button(/^Paracetamol \d/).first()).toBeVisible();
  await expect(phone.button(/°C/)).toHaveCount(0);

  await phone.radio('Temperature').click();
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.button(/^34.4 °C/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await phone.tap(/^34.4 °C/);
  await phone.field('Temperature').fill('34.5');
  await phone.save();
  await expect(phone.text('34.5 °C saved for Ada')).toBeVisible();
});

test('on a small phone, the banner that a reading raises is in view however far the dashboard was scrolled', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  await phone.start(ONE_YEAR_OLD);
  await phone.card('ibuprofen').scrollIntoViewIfNeeded();
  await phone.logReading({ degrees: '40.2' });
  await expect(phone.alert('Get medical advice now')).toBeInViewport({ ratio: 1 });
});
