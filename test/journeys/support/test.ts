import { test as base, expect } from '@playwright/test';

import { openPhone } from './openPhone';

export { expect };

export const ONE_YEAR_OLD = { birthDate: '2025-11-01', weight: '10' };
export const FIVE_YEAR_OLD = { birthDate: '2021-06-01', weight: '20' };
export const SIX_WEEKS_OLD = { birthDate: '2026-11-30', weight: '4.5' };

// Chromium itself reports each request that fails offline, or that the server refuses.
const isBrowserNetworkNotice = (message) =>
  message.text().startsWith('Failed to load resource') &&
  !message.location().url.startsWith(process.env.FEVERLIGHT_URL);

export const test = base.extend({
  /** Opens phones, and fails the journey if any of them logs an error. */
  async newPhone({ browser }, provide) {
    const pages = [];
    const errors = [];
    await provide(({ prepare, ...options } = {}) =>
      openPhone(browser, {
        ...options,
        prepare(page) {
          pages.push(page);
          page.on('pageerror', (error) => errors.push(error.stack));
          page.on('console', (message) => {
            if (message.type() === 'error' && !isBrowserNetworkNotice(message)) errors.push(message.text());
          });
          return prepare?.(page);
        },
      }),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
