import { sampleFamily } from '../../dev/tools/sampleFamily';
import { at } from '../support/builders';
import { expect, ONE_YEAR_OLD, test } from './support/test';

const SAMPLE = sampleFamily(at('10:00'));

test('the report is shared as text, and as one file that prints on at most two pages', async ({ phone }) => {
  await phone.startFrom(SAMPLE);
  await phone.openSetting('Doctor’s report');
  expect((await phone.download('Share as text')).text).toContain('Peak: 39.6 °C');

  const { text } = await phone.download('Share to print');
  const page = await phone.page.context().newPage();
  await page.setContent(text);
  await expect(page.getByRole('img', { name: 'Temperature and doses' })).toBeVisible();
  const pages = (await page.pdf({ format: 'A4' })).toString('latin1').match(/\/Type \/Page\b/g);
  expect(pages.length).toBeLessThanOrEqual(2);
});

test('restore shows what a file holds, refuses a cut-off one, and changes nothing the second time', async ({
  phone,
}) => {
  await phone.start();
  await phone.chooseBackup(SAMPLE.slice(0, 4000));
  await expect(phone.dialog()).toContainText('It is cut off before its end');
  await phone.tap('OK');
  await phone.chooseBackup(`\uFEFF${SAMPLE}\r\n`);
  await expect(phone.text('17 readings · 9 doses')).toBeVisible();
  await phone.tap('Restore');
  await expect(phone.card('paracetamol')).toContainText('2 h 15 min');

  await phone.openSetting('Backup');
  await phone.chooseBackup(SAMPLE);
  await phone.tap('Restore');
  await expect(phone.text('This phone already had all of it')).toBeVisible();
});

test('restore offers to bring back a deleted child', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  const backup = await phone.exportBackup();
  await phone.openProfile();
  await phone.tap('Edit child', 'Delete child', 'Delete');
  await phone.chooseBackup(backup);
  await expect(phone.toggle('Bring back Ada')).toBeChecked();
  await phone.tap('Restore');
  await expect(phone.card('paracetamol')).toContainText('Next at 14:00');
});

test('erasing everything asks first and returns to the first launch', async ({ phone }) => {
  await phone.startFrom(SAMPLE);
  await phone.openSetting('Backup');
  await phone.tap('Erase everything', 'Cancel', 'Erase everything', 'Erase this phone');
  await phone.start();
  await expect(phone.button('Save child')).toBeVisible();
});

test('with sync off, a whole journey asks for nothing but the preview’s own files, and not for Firebase', async ({
  newPhone,
}) => {
  const urls = [];
  const phone = await newPhone({
    prepare: (page) => page.context().on('request', (request) => urls.push(request.url())),
  });
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose();
  await phone.logReading({ degrees: '39' });
  await phone.tab('Chart');
  await phone.tab('History');
  await phone.exportBackup();
  await phone.returnAt(at('12:00'));

  expect(urls.filter((url) => !url.includes(process.env.FEVERLIGHT_URL))).toEqual([]);
  const scripts = await Promise.all(
    urls.filter((url) => url.endsWith('.js')).map(async (url) => (await fetch(url)).text()),
  );
  expect(scripts.length).toBeGreaterThan(0);
  expect(scripts.some((script) => script.includes('firestore.googleapis.com'))).toBe(false);
});
