import { at } from '../../support/builders';
import { Phone } from './Phone';

/** Wide enough for the preview's tools to show beside the app. */
export const WITH_TOOLS = { viewport: { width: 1100, height: 900 } };

/** Each browser context is a phone with its own database. `now: null` leaves it on the real clock. */
export async function openPhone(browser, { now = at('10:00'), prepare, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    ...options,
  });
  await context.addInitScript(
    (offset) => location.protocol === 'http:' && localStorage.setItem('feverlight.portOffset', offset),
    process.env.FEVERLIGHT_PORT_OFFSET,
  );
  const page = await context.newPage();
  if (now !== null) await page.clock.setFixedTime(now);
  await prepare?.(page);
  await page.goto(process.env.FEVERLIGHT_URL);
  return new Phone(page);
}
