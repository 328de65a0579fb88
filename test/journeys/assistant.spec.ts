import { at } from '../support/builders';
import { WITH_TOOLS } from './support/openPhone';
import { expect, ONE_YEAR_OLD, test } from './support/test';

for (const [medicine, next, reply] of [
  ['paracetamol', '14:00', 'Logged 120 mg of paracetamol for Ada: 5 mL, at a strength of 120 mg in 5 mL.'],
  ['ibuprofen', '16:00', 'Logged 100 mg of ibuprofen for Ada: 5 mL, at a strength of 100 mg in 5 mL.'],
]) {
  test(`"Log ${medicine}" refuses, then saves, and the open screen follows`, async ({ newPhone }) => {
    const phone = await newPhone(WITH_TOOLS);
    expect(await phone.say(`Log ${medicine}`)).toMatch(/^Open Feverlight first/);
    await phone.start(ONE_YEAR_OLD);
    expect(await phone.say(`Log ${medicine}`)).toMatch(/no such dose.*Nothing was recorded/);
    await phone.logDose({ medicine });
    expect(await phone.say(`Log ${medicine}`)).toMatch(
      new RegExp(`^Not yet allowed, next at ${next}.*Nothing was recorded.$`),
    );
    expect(await phone.say(`When can I give ${medicine}`)).toContain(`next at ${next}. Ada`);

    await phone.returnAt(at(next));
    expect(await phone.say(`Log ${medicine}`)).toBe(reply);
    await expect(phone.card(medicine)).toContainText(/2 of \d doses/);
  });
}

test('"Log temperature" asks for the number, and the switch in Settings turns it off', async ({
  newPhone,
}) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  expect(await phone.say('Log temperature')).toBe('What is Ada’s temperature?');
  expect(await phone.say('48')).toMatch(/nothing was recorded/);
  await phone.say('Log temperature');
  expect(await phone.say('quite hot')).toMatch(/^I didn’t get that/);
  expect(await phone.say('40 point 2')).toMatch(/^Logged 40.2 °C for Ada.*Get medical advice now/);
  await expect(phone.part('fever-status')).toContainText('40.2 °C');

  await phone.openSetting('Voice');
  await expect(phone.text('“Log paracetamol in Feverlight”')).toBeVisible();
  await phone.toggle('Voice commands').click();
  await expect(phone.toggle('Voice commands')).not.toBeChecked();
  expect(await phone.say('Log temperature')).toMatch(/switched off/);
});

test('an Android shortcut speaks, and saves only after a tap', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose({ time: '2027-01-11T05:00' });
  await phone.tap('Android: same dose');
  await phone.radio('Paracetamol').click();
  await expect(phone.part('phone-output')).toHaveText(
    'Spoke: Allowed now. Ada last had paracetamol at 05:00.',
  );
  await phone.tap('Save for Ada, 5 mL of 120 mg/5 mL');
  await expect(phone.part('phone-output')).toContainText('Spoke: Logged 120 mg');
  await phone.tap('Done', 'Android: temperature');
  await phone.field('Temperature').fill('38,5');
  await phone.tap('Save for Ada', 'Done');
  await expect(phone.part('fever-status')).toContainText('38.5 °C');
  await expect(phone.card('paracetamol')).toContainText('2 of 4 doses');
});

test('the shortcut’s answer follows a dose that is logged while it is open', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  await phone.logDose({ time: '2027-01-11T05:00' });
  await phone.tap('Android: same dose');
  await phone.radio('Paracetamol').click();
  await expect(phone.text(/^Allowed now\./)).toBeVisible();
  await phone.tap('Icon: Log medicine', /^Save 5 mL/);
  await expect(phone.text(/^Not yet allowed, next at 14:00/)).toBeVisible();
});

test('quick actions open their forms', async ({ newPhone }) => {
  const phone = await newPhone(WITH_TOOLS);
  await phone.start(ONE_YEAR_OLD);
  await phone.tap('Icon: Log temperature');
  await expect(phone.button('Save reading for Ada')).toBeVisible();
  await phone.tap('Icon: Log medicine');
  await expect(phone.button('Save dose for Ada')).toBeVisible();
});
