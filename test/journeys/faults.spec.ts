import { at } from '../support/builders';
import { generatedHistory } from '../support/generatedHistory';
import {
  failStatements,
  mendDatabase,
  stallStatements,
  untilFaultReached,
  withFaults,
} from './support/faults';
import { WITH_TOOLS } from './support/openPhone';
import { expect, ONE_YEAR_OLD, test } from './support/test';

async function afterOneDose(newPhone) {
  const phone = await newPhone({ prepare: withFaults });
  await phone.start({ name: 'Cleo', ...ONE_YEAR_OLD });
  await phone.logDose();
  return phone;
}

test('a save that fails says so and keeps what was typed', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.fillDose({ medicine: 'ibuprofen', amount: '4,5' });
  await failStatements(phone, 'INTO "medicine_settings"');
  await phone.save();
  await expect(phone.dialog()).toContainText('It could not be saved on this phone');
  await phone.tap('OK');
  await expect(phone.field('Amount')).toHaveValue('4,5');
  await mendDatabase(phone);
  await phone.save();
  await expect(phone.card('ibuprofen')).toContainText('1 of 3 doses');
});

test('a read that fails after a save shows no stale "Allowed now"', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.fillDose({ medicine: 'ibuprofen' });
  await failStatements(phone, 'from "readings"');
  await phone.save();
  await expect(phone.alert('The records could not be read')).toBeVisible();
  await expect(phone.text('Allowed now')).toHaveCount(0);
  await mendDatabase(phone);
  await phone.tap('Try again');
  await expect(phone.card('ibuprofen')).toContainText('6 h');
});

test('closing the page in the middle of a save writes none of it', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.fillDose({ medicine: 'ibuprofen' });
  await stallStatements(phone, 'COMMIT');
  await phone.save();
  await untilFaultReached(phone);
  await expect(phone.text('saved for')).toHaveCount(0);
  await phone.page.reload();
  expect(JSON.parse(await phone.exportBackup())).toMatchObject({
    doses: [{ medicine: 'paracetamol' }],
    medicineSettings: [{ medicine: 'paracetamol' }],
  });
});

test('closing the page in the middle of a large restore writes none of it', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  const before = await phone.exportBackup();
  await phone.openSetting('Backup');
  await phone.chooseBackup(JSON.stringify(generatedHistory(20_000, at('10:00'))));
  await stallStatements(phone, 'COMMIT');
  await phone.tap('Restore');
  await untilFaultReached(phone);
  await phone.page.reload();
  await expect(phone.card('paracetamol')).toContainText('1 of 4 doses');
  expect(await phone.exportBackup()).toBe(before);
});

test('closing the page in the middle of a migration leaves a database that opens', async ({ newPhone }) => {
  const phone = await newPhone({
    async prepare(page) {
      await withFaults(page);
      await page.addInitScript(() => {
        if (!sessionStorage.interrupted) window.fault = { pattern: 'COMMIT', effect: 'stall' };
        sessionStorage.interrupted = true;
      });
    },
  });
  await untilFaultReached(phone);
  await phone.page.reload();
  await phone.start(ONE_YEAR_OLD);
  await expect(phone.card('paracetamol')).toContainText('No doses yet');
});

test('a database that won’t open gets an error screen, and is not replaced', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.page.addInitScript(() => (window.fault = { pattern: 'user_version', effect: 'fail' }));
  await phone.page.reload();
  await expect(phone.alert('Feverlight can’t open its records')).toBeVisible();
  await mendDatabase(phone);
  await phone.tap('Try again');
  await expect(phone.card('paracetamol')).toContainText('Next at 14:00');
});

test('moving the clock both ways loses nothing, and never allows an early dose', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.returnAt(at('10:00', -1));
  await expect(phone.alert('A dose is dated in the future')).toBeVisible();
  await phone.openDose();
  await expect(phone.button(/^Save/)).toBeDisabled();
  await phone.tap('Close');

  await phone.returnAt(at('14:00'));
  await phone.logDose();
  await phone.returnAt(at('10:00', 400));
  await phone.page.reload();
  await expect(phone.card('paracetamol')).toContainText('Last: 120 mg 11 January 2027 at 14:00');
  await phone.returnAt(at('15:00'));
  await expect(phone.card('paracetamol')).toContainText(/Next at 18:00.*2 of 4 doses/);
});

/** Read from a page that is not the app, so that SQLite has let go of its files. */
async function databaseFilesHold({ page }, text) {
  await page.goto(`${process.env.FEVERLIGHT_URL}/metadata.json`);
  const found = await page.evaluate(async (sought) => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'directory') entries.push(...(await Array.fromAsync(entry.values())));
      else if ((await (await entry.getFile()).text()).includes(sought)) return true;
    }
    return false;
  }, text);
  await page.goto(process.env.FEVERLIGHT_URL);
  return found;
}

test('what is purged or erased leaves no trace in the database’s files', async ({ phone }) => {
  await phone.start({ name: 'Wilhelmina', ...ONE_YEAR_OLD });
  await phone.logReading({ degrees: '39', note: 'A private note' });
  await phone.tap('Undo');
  await expect(phone.button('Redo')).toBeVisible();
  expect(await databaseFilesHold(phone, 'A private note')).toBe(true);

  await expect(phone.card('paracetamol')).toBeVisible();
  await phone.returnAt(at('10:00', 31));
  await phone.logReading({ degrees: '37' });
  expect(await databaseFilesHold(phone, 'A private note')).toBe(false);

  await phone.openSetting('Backup');
  await phone.tap('Erase everything', 'Erase this phone', 'I understand');
  await expect(phone.button('Keep offline')).toBeVisible();
  expect(await databaseFilesHold(phone, 'Wilhelmina')).toBe(false);
});

test('an idle dashboard runs no query, and redraws only when a figure changes', async ({ newPhone }) => {
  const phone = await afterOneDose(newPhone);
  await phone.page.reload();
  await expect(phone.card('paracetamol')).toContainText('4 h');
  await phone.page.evaluate(() => {
    window.statements = [];
    window.redrawn = new Set();
    const partOf = ({ target }) => (target.parentElement ?? target).closest('[data-testid]')?.dataset.testid;
    new MutationObserver((changes) =>
      changes.forEach((change) => window.redrawn.add(partOf(change))),
    ).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  });
  const activity = () => phone.page.evaluate(() => [...window.statements, ...window.redrawn]);
  await phone.page.clock.setFixedTime(at('10:00:50'));
  await phone.page.waitForTimeout(2200);
  expect(await activity()).toEqual([]);
  await phone.page.clock.setFixedTime(at('10:01'));
  await expect(phone.card('paracetamol')).toContainText('3 h 59 min');
  expect(await activity()).toEqual(['medicine-card-paracetamol']);
});

test('a second tab gets a clear message, and takes over when the first closes', async ({ phone }) => {
  await phone.start(ONE_YEAR_OLD);
  const second = await phone.page.context().newPage();
  await second.goto(process.env.FEVERLIGHT_URL);
  await expect(second.getByText('Feverlight is open in another tab')).toBeVisible();
  await phone.page.close();
  await expect(second.getByTestId('medicine-card-paracetamol')).toBeVisible();
});

test('the preview’s tools load the sample family, move the clock and reset', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.tap('Load the sample family');
  await expect(phone.card('paracetamol')).toContainText('2 h 15 min');
  expect((await phone.page.locator('#root').boundingBox()).width).toBe(390);
  await phone.tap('+1 h');
  await expect(phone.card('paracetamol')).toContainText('1 h 15 min');
  await phone.tap('Reset');
  await expect(phone.button('I understand')).toBeVisible();
});
