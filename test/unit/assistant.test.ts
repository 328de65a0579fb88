import { randomUUID } from 'node:crypto';

import { parseAssistantLink } from '../../src/domain/assistant/commands';
import { parseSpokenTemperature } from '../../src/domain/assistant/spokenTemperature';
import { at, LOCALES } from '../support/builders';
import { testPhone } from '../support/testPhone';

const LOG = { command: 'logDose', medicine: 'paracetamol' };
const send = (phone, fields) =>
  phone.assistant({ id: randomUUID(), expiresAt: phone.world.now + 5000, ...fields });
const hear = async (phone, fields) => (await send(phone, fields)).speech;
const doseCount = async (phone) => (await phone.records()).doses.length;

async function afterOneDose(now, options) {
  const phone = await testPhone(options);
  await phone.dose(await phone.addChild());
  phone.world.now = now;
  return phone;
}

describe('"Log paracetamol"', () => {
  test('repeats the last dose, and its reminder is set before the reply', async () => {
    const phone = await afterOneDose(at('14:00'));
    await phone.reminders.setEnabled(true);
    expect(await hear(phone, LOG)).toBe(
      'Logged 120 mg of paracetamol for Ada: 5 mL, at a strength of 120 mg in 5 mL.',
    );
    expect(phone.world.reminders).toMatchObject([{ at: at('18:00') }]);
  });

  test('records nothing inside the gap', async () => {
    const phone = await afterOneDose(at('12:00'));
    expect(await hear(phone, LOG)).toBe(
      'Not yet allowed, next at 14:00. Ada last had paracetamol at 10:00. Nothing was recorded.',
    );
    expect(await doseCount(phone)).toBe(1);
  });

  test('does not repeat a dose that no longer fits the daily limit, and says what is left', async () => {
    const phone = await testPhone({ now: at('20:00') });
    const ada = await phone.addChild();
    for (const time of ['06:00', '10:00', '14:00'])
      await phone.dose(ada, { amount: 6.8, time: { at: at(time) } });
    expect(await hear(phone, { ...LOG, command: 'doseStatus' })).toMatch(
      /^Allowed now, but only 110.4 mg is left/,
    );
    expect(await hear(phone, LOG)).toMatch(/Nothing was recorded/);
  });

  test('speaks the local name and clock', async () => {
    expect(await hear(await afterOneDose(at('12:00'), { locale: LOCALES.US }), LOG)).toMatch(
      /next at 2:00\sPM\. Ada last had acetaminophen/,
    );
  });

  test('saves nothing when it comes late', async () => {
    const phone = await afterOneDose(at('14:00'));
    expect(await hear(phone, { ...LOG, expiresAt: at('13:59') })).toMatch(/too late/);
    expect(await doseCount(phone)).toBe(1);
  });

  test('saves nothing when it is delivered again, even after a restart', async () => {
    const phone = await afterOneDose(at('14:00'));
    const request = { ...LOG, id: 'once', expiresAt: Infinity };
    const [first, second] = await Promise.all([hear(phone, request), hear(phone, request)]);
    expect(second).toBe(first);
    const restarted = await testPhone({ file: await phone.databaseFile(), now: at('18:00') });
    expect(await hear(restarted, request)).toMatch(/recorded already/);
    expect((await restarted.records()).doses.map(({ givenAt }) => givenAt)).toEqual([
      at('10:00'),
      at('14:00'),
    ]);
  });

  test('does not claim success when the write fails', async () => {
    const phone = await afterOneDose(at('14:00'));
    phone.world.failOn = /INSERT/;
    expect(await hear(phone, LOG)).toMatch(/^Something went wrong/);
  });
});

describe('"Log temperature"', () => {
  test.each([
    ['38.5', 38.5],
    ['38,5', 38.5],
    ['38 point 5', 38.5],
    ['101.3', 38.5],
    ['It’s 38.5 degrees.', 38.5],
    ['101.3°F', 38.5],
    ['38 point five', 38.5],
    ['38 and a half', 38.5],
    ['39', 39],
  ])('understands "%s"', (speech, valueC) => {
    expect(parseSpokenTemperature(speech).value.valueC).toBe(valueC);
  });

  test.each(['38 5', '38 or 39', 'hot', '385', '38.5 Fahrenheit'])('does not guess at "%s"', (speech) => {
    expect(parseSpokenTemperature(speech).value).toBeUndefined();
  });

  test('asks, saves with the last method and speaks an urgent banner', async () => {
    const phone = await testPhone();
    await phone.reading(await phone.addChild({ birthDate: '2026-11-30' }), 37, { method: 'armpit' });
    expect(await send(phone, { command: 'logTemperature' })).toEqual({
      speech: 'What is Ada’s temperature?',
      needsAnswer: true,
    });
    expect(await hear(phone, { command: 'logTemperature', answer: '38 point 1' })).toMatch(
      /^Logged 38.1 °C for Ada, armpit reading. Fever. Get urgent care now/,
    );
  });
});

test('it says what is missing before it can help', async () => {
  const phone = await testPhone();
  expect(await hear(phone, LOG)).toMatch(/read the safety note/);
  await phone.store.changeSettings({ disclaimerAcceptedAt: 1 });
  expect(await hear(phone, LOG)).toMatch(/add your child/);
  await phone.addChild();
  await phone.store.changeSettings({ voiceEnabled: false });
  expect(await hear(phone, LOG)).toMatch(/switched off/);
});

test('with a silent server it answers within its limit, and says when the phone last synced', async () => {
  jest.useFakeTimers();
  const phone = await afterOneDose(at('15:00'), { openFamilyServer: () => new Promise(() => {}) });
  phone.world.sqlite.run("UPDATE children SET family_id = 'ours'");
  await phone.store.changeSettings({ syncEnabled: true, family: { id: 'ours' }, lastSyncedAt: at('11:30') });
  const reply = hear(phone, { command: 'doseStatus', medicine: 'paracetamol' });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await reply).toMatch(/^Allowed now\..* Last synced at 11:30\. Others’ doses may be missing\.$/);
  jest.useRealTimers();
});

test('only known shortcut links are followed', () => {
  expect(parseAssistantLink('feverlight://assistant/logDose?medicine=ibuprofen')).toEqual({
    command: 'logDose',
    medicine: 'ibuprofen',
  });
  expect(parseAssistantLink('feverlight://assistant/doseStatus?medicine=aspirin')).toEqual({
    command: 'doseStatus',
  });
  expect(parseAssistantLink('feverlight://assistant/erase')).toBeNull();
});

test('a slow link is not waited for until the request has expired', async () => {
  const slow = await testPhone();
  await slow.addChild();
  jest.useFakeTimers({ now: slow.world.now });
  Object.defineProperty(slow.world, 'now', { get: () => Date.now() });
  slow.sync.refresh = () => new Promise(() => {});
  const reply = slow.assistant({
    id: 'cold',
    expiresAt: Date.now() + 2000,
    command: 'doseStatus',
    medicine: 'ibuprofen',
  });
  await jest.advanceTimersByTimeAsync(3000).finally(jest.useRealTimers);
  expect((await reply).speech).toMatch(/^Allowed now/);
});
