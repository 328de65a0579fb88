import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

/** One phone, driven as a parent would: by the names on the screen. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  button = (name) => this.page.getByRole('button', { name, exact: true });
  radio = (name) => this.page.getByRole('radio', { name, exact: true });
  toggle = (name) => this.page.getByRole('switch', { name });
  field = (label) =>
    this.page.getByLabel(new RegExp(`^${label}`)).and(this.page.locator('input:visible, textarea:visible'));
  text = (text) => this.page.locator('#root, [aria-modal]').getByText(text).filter({ visible: true });
  part = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  card = (medicine) => this.part(`medicine-card-${medicine}`);
  alert = (hasText) => this.page.getByRole('alert').filter({ hasText });
  dialog = () => this.page.getByRole('dialog');

  async tap(...names) {
    for (const name of names) await this.button(name).last().click();
  }

  tab = (name) => this.page.getByRole('tab', { name }).click();
  save = () => this.tap(/^Save/);

  /** Moves the clock while the app is away, and brings it back. */
  async returnAt(time) {
    await this.page.clock.setFixedTime(time);
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async start(child) {
    await this.tap('I understand', 'Keep offline');
    if (child) await this.saveChild(child);
  }

  async fillChild({ name = 'Ada', birthDate, weight }) {
    await this.field('Name').fill(name);
    await this.field('Birth date').fill(birthDate);
    if (weight) await this.field('Weight').fill(weight);
  }

  async saveChild(child) {
    await this.fillChild(child);
    await this.save();
    await this.showsChild(child.name ?? 'Ada');
  }

  showsChild = (name) => expect(this.button(/Switch child$/)).toContainText(name);

  async addChild(child) {
    await this.tap(/Switch child$/, 'Add child');
    await this.saveChild(child);
  }

  async switchTo(name) {
    await this.tap(/Switch child$/);
    await this.dialog()
      .getByRole('button', { name: new RegExp(`^${name},`) })
      .click();
    await this.showsChild(name);
  }

  openProfile = () => this.tap(/Switch child$/, /’s profile$/);

  async openSetting(title) {
    await this.tab('Settings');
    await this.tap(new RegExp(`^${title}`));
  }

  openDose = (medicine = 'paracetamol') => this.card(medicine).getByRole('button').click();

  async chooseStrength(label) {
    await this.tap(/^Strength on the label/);
    await this.dialog().getByRole('radio', { name: label }).click();
  }

  async pickTime(localTime) {
    await this.radio('Pick').click();
    await this.field('Date and time').fill(localTime);
  }

  async fillDose({ medicine = 'paracetamol', strength, amount = '5', time } = {}) {
    await this.openDose(medicine);
    await expect(this.button(/^Strength/)).toBeVisible();
    if (await this.button(/^Strength and amount/).isVisible()) await this.tap(/^Strength and amount/);
    await this.chooseStrength(strength ?? (medicine === 'paracetamol' ? '120 mg in 5 mL' : '100 mg in 5 mL'));
    await this.field('Amount').fill(amount);
    if (time) await this.pickTime(time);
  }

  async logDose(dose = {}) {
    await this.fillDose(dose);
    if (dose.reason) await this.radio(dose.reason).click();
    await this.save();
    if (dose.reason) await this.tap('OK');
    await expect(this.text(/saved for/)).toBeVisible();
  }

  async logReading({ degrees, method, note, time }) {
    await this.tap('Log temperature');
    await this.field('Temperature').fill(degrees);
    if (method) await this.radio(method).click();
    if (time) await this.pickTime(time);
    if (note) await this.field('Note').fill(note);
    await this.save();
    await expect(this.text(/saved for/)).toBeVisible();
  }

  /** Takes a backup's text, or the path of a file. */
  async chooseBackup(backup) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Restore a backup'),
    ]);
    await chooser.setFiles(
      backup.path ?? { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(backup) },
    );
  }

  async startFrom(backup) {
    await this.start();
    await this.chooseBackup(backup);
    await this.tap('Restore');
    await expect(this.card('paracetamol')).toBeVisible({ timeout: 60_000 });
  }

  async download(button) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  async exportBackup() {
    await this.openSetting('Backup and restore');
    const { text } = await this.download('Export JSON');
    await this.tap('Close');
    await this.tab('Dashboard');
    return text;
  }

  async say(phrase) {
    await this.page.getByLabel('Phrase').fill(phrase);
    await this.tap('Say');
    await expect(this.page.getByLabel('Phrase')).toHaveValue('');
    await expect(this.part('assistant-reply')).not.toHaveText('…');
    return this.part('assistant-reply').innerText();
  }

  async openFamily() {
    await this.part('sync-badge').click();
    if ((await this.toggle(/^Sync/).getAttribute('aria-checked')) === 'false')
      await this.toggle(/^Sync/).click();
  }

  /** Resolves to the invite code. */
  async createFamily(name) {
    await this.openFamily();
    await this.tap(/^Create a family/);
    await this.field('Your name').fill(name);
    await this.save();
    const code = await this.part('invite-code').innerText({ timeout: 40_000 });
    await this.tap('Close');
    await this.isSynced();
    return code;
  }

  async enterCode(code, name) {
    await this.tap(/^Join a family/);
    await this.field('Invite code').fill(code);
    await this.field('Your name').fill(name);
    await this.save();
  }

  async joinAtFirstLaunch(code, name) {
    await this.tap('I understand', 'Turn on sync');
    await this.enterCode(code, name);
    await this.isSynced();
  }

  async joinFamily(code, name) {
    await this.openFamily();
    await this.enterCode(code, name);
    await expect(this.part('invite-code')).toBeVisible({ timeout: 40_000 });
    await this.tap('Close');
  }

  isSynced = () => expect(this.part('sync-badge')).toHaveText('Synced', { timeout: 90_000 });
  setOffline = (offline) => this.page.context().setOffline(offline);
}
