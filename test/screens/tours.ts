import { expect } from '@playwright/test';

import { sampleFamily } from '../../dev/tools/sampleFamily';
import { failStatements, mendDatabase, stallStatements, withFaults } from '../journeys/support/faults';
import { at } from '../support/builders';

const NOW = at('15:15');
const LONG_NAME = 'Alexandria-Wilhelmina Featherstonehaughs';
const LONG_NOTE = 'Woke at two, hot and shivering, took some water and settled again after a story. '
  .repeat(7)
  .slice(0, 500);

/** The sample family, or the same with a 40-character name and a 500-character note. */
function family({ longText }, now = NOW) {
  const text = sampleFamily(now);
  return longText
    ? text.replace('"Ada"', `"${LONG_NAME}"`).replace('Shivering, drinking well', LONG_NOTE)
    : text;
}

const nameFor = ({ longText }) => (longText ? LONG_NAME : 'Ada');

/** Between them these reach every screen and state. `see(phone, name)` is called at each. */
export const TOURS = {
  async 'first launch'(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW });
    await expect(phone.button('I understand')).toBeVisible();
    await see(phone, 'welcome');
    await phone.tap('I understand');
    await see(phone, 'storage');
    await phone.tap('Keep offline');
    await see(phone, 'first-child');
    await phone.field('Weight').fill('3500');
    await phone.save();
    await see(phone, 'first-child-errors');
    await phone.fillChild({ name: nameFor(variant), birthDate: '2025-07-01', weight: '24' });
    await phone.save();
    await see(phone, 'weight-question');
    await phone.tap('Change it');
    await phone.field('Weight').fill('');
    await phone.save();
    await see(phone, 'dashboard-empty');
    await phone.tap('Log medicine');
    await see(phone, 'dose-no-weight');
    await phone.tap('Close');
    await phone.tab('Chart');
    await see(phone, 'chart-empty');
    await phone.tab('History');
    await see(phone, 'history-empty');
  },

  async 'an illness'(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW });
    await phone.startFrom(family(variant));
    await phone.openDose('ibuprofen');
    await see(phone, 'dose-allowed');
    await phone.tap('Close');
    await see(phone, 'dashboard');
    await phone.tap(/Switch child$/);
    await see(phone, 'switcher');
    await phone.tap('Close', 'When to get help');
    await see(phone, 'help');
    await phone.tap('Close', 'Log temperature');
    await see(phone, 'temperature-empty');
    await phone.field('Temperature').fill('101.3');
    await see(phone, 'temperature-other-unit');
    await phone.tap('Close');
    await see(phone, 'discard-question');
    await phone.tap('Discard');
    await phone.tab('Chart');
    await see(phone, 'chart');
    await phone.radio('7 d').click();
    await see(phone, 'chart-week');
    await phone.tap('Doctor’s report');
    await see(phone, 'report');
    await phone.tap('Close');
    await phone.tab('History');
    await see(phone, 'history');
    await phone.tap(/^39.2 °C/);
    await see(phone, 'temperature');
    await phone.tap('Close');
    await phone
      .button(/^Paracetamol/)
      .first()
      .click();
    await phone.button('Delete this entry').scrollIntoViewIfNeeded();
    await see(phone, 'dose-edit');
    await phone.tap('This was for Ben');
    await see(phone, 'dose-move');
    await phone.tap('Close', /^39.2 °C/, 'Delete this entry');
    await see(phone, 'history-removed');
  },

  async 'unusual charts'(newPhone, see, variant) {
    // The morning after the clocks went forward.
    const now = Date.parse('2027-03-28T09:00Z');
    const backup = JSON.parse(family(variant, now));
    const [ada] = backup.children;
    const reading = (childId, index, valueC) => ({
      ...backup.readings[0],
      id: childId + index,
      childId,
      valueC,
      takenAt: new Date(now - index * 270_000),
    });
    const wave = Array.from({ length: 300 }, (_, index) =>
      reading('ada', index, Math.round(385 + 45 * Math.sin(index / 25)) / 10),
    );
    const children = [...backup.children, { ...ada, id: 'cleo', name: 'Cleo' }];
    const phone = await newPhone({ now, locale: 'en-US' });
    await phone.startFrom(
      JSON.stringify({ ...backup, children, readings: [...wave, reading('cleo', 50, 38.4)] }),
    );
    await phone.page.reload();
    await expect(phone.card('paracetamol')).toBeVisible();
    await see(phone, 'dashboard-us');
    await phone.tab('Chart');
    await see(phone, 'chart-300-readings');
    await phone.switchTo('Ben');
    await see(phone, 'chart-doses-only');
    await phone.switchTo('Cleo');
    await see(phone, 'chart-one-reading');
    await phone.tab('Dashboard');
    await see(phone, 'dashboard-sibling');
  },

  async doses(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW });
    await phone.startFrom(family(variant));
    await phone.openDose('ibuprofen');
    await phone.field('Amount').fill('10');
    await see(phone, 'dose-amber');
    await phone.tap('About ibuprofen');
    await see(phone, 'dose-about');
    await phone.tap('Close', /^Strength on the label/);
    await see(phone, 'strength');
    await phone.field('Milligrams').fill('150');
    await phone.field('In millilitres').fill('5');
    await phone.tap(/^Use this strength/);
    await see(phone, 'strength-unusual');
    await phone.tap('Close');
    await phone.radio('Paracetamol').click();
    await see(phone, 'dose-blocked');
    await phone.tap(/^Strength and amount/);
    await phone.field('Amount').fill('30');
    await phone.radio('Already given').click();
    await phone.tap(/^Save/, 'Yes, that is right');
    await see(phone, 'dose-advice');
    await phone.tap('OK');
    await see(phone, 'dashboard-excess');
    await phone.tap('We got advice', 'Yes, we did');
    await see(phone, 'dashboard-daily-limit');
  },

  async 'profile and settings'(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW });
    await phone.startFrom(family(variant));
    await phone.openProfile();
    await see(phone, 'profile');
    await phone.tap('Update');
    await see(phone, 'weight');
    await phone.tap('Close', 'Edit child');
    await see(phone, 'edit-child');
    await phone.tap('Close', /^Medicines to avoid/);
    await phone.toggle('Avoid ibuprofen').click();
    await phone.field('Reason').fill('Chickenpox');
    await see(phone, 'avoid');
    await phone.save();
    await expect(phone.button('Edit child')).toBeVisible();
    await phone.tap('Close');
    await phone.returnAt(at('09:00', 1));
    await see(phone, 'dashboard-next-day');
    await phone.tab('Settings');
    await see(phone, 'settings');
    for (const [row, name] of [
      [/^Voice/, 'voice'],
      [/^Limits/, 'limits'],
      [/^Not medical/, 'disclaimer'],
      [/^Family/, 'sync-off'],
      ['Add child', 'add-child'],
    ]) {
      await phone.tap(row);
      await see(phone, name);
      await phone.tap('Close');
    }
    await phone.tap(/^Backup/);
    await see(phone, 'backup');
    await phone.chooseBackup(family(variant).slice(0, 500));
    await see(phone, 'restore-refused');
    await phone.tap('OK');
    await phone.chooseBackup(family(variant).replaceAll('"ben', '"second-ben'));
    await see(phone, 'restore');
  },

  async keyboard(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW });
    const size = phone.page.viewportSize();
    // A browser shows no keyboard, so the window shrinks by as much as one takes.
    async function typeInto(label, text, name, mainButton = /^Save/) {
      await phone.field(label).fill(text);
      await phone.page.setViewportSize({ ...size, height: Math.round(size.height * 0.58) });
      await see(phone, name);
      await expect(phone.field(label)).toBeInViewport({ ratio: 0.99 });
      await expect(phone.button(mainButton)).toBeInViewport({ ratio: 0.99 });
      await phone.page.setViewportSize(size);
    }
    await phone.startFrom(family(variant));
    await phone.openDose('ibuprofen');
    await typeInto('Amount', '10', 'keyboard-dose');
    await phone.tap(/^Strength on the label/);
    await typeInto('In millilitres', '5', 'keyboard-strength', /^Use this strength/);
    await phone.tap('Close', 'Close', 'Discard', 'Log temperature');
    await expect(phone.field('Temperature')).toBeFocused();
    await typeInto('Note', 'Asleep again', 'keyboard-note');
  },

  async shortcuts(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW, userAgent: 'Android' });
    await phone.startFrom(family(variant));
    await phone.openSetting('Voice');
    await see(phone, 'voice-android');
    const size = phone.page.viewportSize();
    await phone.page.setViewportSize({ width: 1100, height: 900 });
    await phone.tap('Android: same dose');
    await phone.page.setViewportSize(size);
    await phone.radio('Ibuprofen').click();
    await see(phone, 'shortcut');
  },

  async faults(newPhone, see, variant) {
    const phone = await newPhone({ now: NOW, prepare: withFaults });
    await phone.start({ name: nameFor(variant), birthDate: '2026-11-30', weight: '4.5' });
    await phone.logReading({ degrees: '38.1' });
    await see(phone, 'dashboard-newborn');
    await failStatements(phone, 'from "doses"');
    await phone.tab('History');
    await see(phone, 'read-failed');
    await mendDatabase(phone);
    await stallStatements(phone, 'from "doses"');
    await phone.radio('Medicine').click();
    await see(phone, 'history-loading');
    await phone.page.addInitScript(() => (window.fault = { pattern: 'user_version', effect: 'fail' }));
    await phone.page.reload();
    await expect(phone.button('Try again')).toBeVisible();
    await see(phone, 'cannot-open');
  },

  async family(newPhone, see, variant) {
    const [mum, dad] = await Promise.all([newPhone({ now: null }), newPhone({ now: null })]);
    await mum.startFrom(family(variant, Date.now()));
    const code = await mum.createFamily('Mum');
    await dad.tap('I understand', 'Turn on sync');
    await see(dad, 'family-setup');
    await dad.tap('Do this later');
    await dad.saveChild({
      name: nameFor(variant),
      birthDate: JSON.parse(sampleFamily(Date.now())).children[0].birthDate,
    });
    await dad.openFamily();
    await dad.enterCode('AAAA-AAAA', 'Dad');
    await expect(dad.alert('No family has this code')).toBeVisible();
    await see(dad, 'family-join');
    await dad.field('Invite code').fill(code);
    await dad.save();
    await expect(dad.alert('part of this family?')).toBeVisible();
    await see(dad, 'family-same-child');
    await dad.tap(/^Same child as A/, 'Merge and share');
    await see(dad, 'family');
    await dad.tap('Close');
    await dad.isSynced();
    await dad.setOffline(true);
    await mum.logDose({ medicine: 'ibuprofen' });
    await dad.openDose('ibuprofen');
    await see(dad, 'dose-which-bottle');
    await dad.tap('Close');
    await dad.logDose({ medicine: 'ibuprofen' });
    await see(dad, 'dashboard-offline');
    await dad.setOffline(false);
    await expect(dad.alert('Possible double dose')).toBeVisible();
    await see(dad, 'dashboard-double-dose');
    await dad.tap('Sort this out');
    await see(dad, 'double-dose-question');
  },
};
