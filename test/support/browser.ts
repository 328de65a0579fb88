import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES)
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);

export const missingBrowser = () =>
  executablePath ? null : 'Chromium was not found: put it on PATH, or set CHROMIUM_PATH.';

export const launchOptions = {
  executablePath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
