import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { sampleFamily } from '../../dev/tools/sampleFamily';
import { createApp } from '../../src/App';
import { NativeDateField } from '../../src/ui/device/NativeDateField';
import { at } from '../support/builders';
import { testDevice, testPhone } from '../support/testPhone';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const tap = async (label) => {
  const target = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.press(target));
  await act(() => jest.advanceTimersByTimeAsync(10));
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const cardShows = async (medicine, text) =>
  expect(await within(await screen.findByTestId(`medicine-card-${medicine}`)).findByText(text)).toBeVisible();

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

async function launch({ sample = false, launcher } = {}) {
  const seeded = await testPhone();
  if (sample) {
    await seeded.restore(sampleFamily(at('10:00')));
    await seeded.store.changeSettings({ disclaimerAcceptedAt: 1, storageChosen: true });
  }
  const { device, world } = await testDevice({ file: await seeded.databaseFile() });
  Object.assign(device.launcher, launcher);
  const { App } = createApp({
    device,
    DateField: NativeDateField,
    assistant: isAndroid ? 'androidShortcuts' : 'siri',
  });
  render(<App />);
  await act(async () => {});
  return { device, world };
}

/** Resolves to the steps that the platform's picker took. */
async function pick(moment) {
  if (!isAndroid) {
    const { mode, onValueChange } = screen.UNSAFE_getByType('DateTimePicker').props;
    act(() => onValueChange({}, new Date(moment)));
    await tap(/^Use /);
    return [mode];
  }
  const steps = [];
  for (const [{ mode, onValueChange }] of DateTimePickerAndroid.open.mock.calls) {
    steps.push(mode);
    await act(async () => onValueChange({}, new Date(moment)));
  }
  DateTimePickerAndroid.open.mockClear();
  return steps;
}

test('from the first launch to a countdown, through the native pickers', async () => {
  const { device, world } = await launch();
  await tap('I understand');
  await tap('Turn on sync');
  expect(await screen.findByText(/^Sync is not set up/)).toBeVisible();
  await tap('OK');
  await tap('Keep offline');

  await tap('Save child');
  const announce =
    AccessibilityInfo[isAndroid ? 'announceForAccessibility' : 'announceForAccessibilityWithOptions'];
  expect(announce).toHaveBeenCalledWith('Enter the birth date.', ...(isAndroid ? [] : [{ queue: true }]));
  await type('Name', 'Ada');
  await tap('Birth date: Choose a date');
  expect(await pick(at('12:00', -800))).toEqual(['date']);
  await type(/^Weight/, '12,5');
  await tap('Save child');

  await tap('Log medicine');
  await tap(/^Strength on the label/);
  await tap('120 mg in 5 mL');
  await tap(/^Suggested/);
  await tap('Pick');
  expect(await pick(at('08:00'))).toEqual(isAndroid ? ['date', 'time'] : ['datetime']);
  await tap(/^Save 7.5 mL for Ada/);
  await cardShows('paracetamol', '2 h');
  expect(device.vibrate).toHaveBeenCalledWith('saved');

  world.now = at('12:00');
  await act(async () => world.active.emit(true));
  expect(within(screen.getByTestId('medicine-card-paracetamol')).getByText('Allowed now')).toBeVisible();
});

test('every tab and settings screen renders', async () => {
  const { device } = await launch({ sample: true });
  await cardShows('paracetamol', '2 h 15 min');
  await tap(/Switch child$/);
  await tap(/^Ben,/);
  await cardShows('paracetamol', 'Allowed now');
  for (const [tab, text] of [
    ['Chart', 'Peak'],
    ['History', '38.5 °C · Fever'],
    ['Settings', 'Theme'],
  ]) {
    await act(async () => fireEvent.press(screen.getByText(tab)));
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await tap('Dark');
  await tap('Auto');
  expect(device.setTheme.mock.calls).toEqual([['dark'], ['system']]);
  const voicePhrase = isAndroid ? 'Log the same dose' : '“Log paracetamol in Feverlight”';
  for (const [row, text] of [
    [/^Ada,/, 'Limits at this weight'],
    [/^Doctor’s/, 'Fever began'],
    [/^Backup/, 'Export JSON'],
    [/^Voice/, voicePhrase],
    [/^Limits/, 'At least 6 hours between doses'],
  ]) {
    await tap(row);
    expect(await screen.findByText(text)).toBeVisible();
    await tap('Close');
  }
});

test('a quick action opens its form from a cold start, and from a warm one', async () => {
  let launchAgain;
  const onLaunch = (listener) => {
    launchAgain = listener;
    listener({ to: 'logMedicine' });
    return () => {};
  };
  await launch({ sample: true, launcher: { onLaunch } });
  expect(await screen.findByText(/^Too soon/)).toBeVisible();
  await act(async () => launchAgain({ to: 'logTemperature' }));
  expect(await screen.findByLabelText('Save reading for Ada')).toBeVisible();
});

test('leaving a form, as with Android’s back button, asks before dropping what was typed', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = () => (isAndroid ? act(async () => listen.mock.lastCall[1]()) : tap('Close'));
  await launch({ sample: true });
  await tap('Log temperature');
  await type('Temperature', '38.5');
  await goBack();
  await tap('Keep editing');
  expect(screen.getByDisplayValue('38.5')).toBeVisible();
  await goBack();
  await tap('Discard');
  await cardShows('ibuprofen', 'Allowed now');
});
