import { expect } from '@playwright/test';

import { clippedText } from './inPage';
import { laidOutOtherwiseOnPhone } from './phoneLayout';

export async function checkLayout(page, name) {
  expect.soft(await page.evaluate(clippedText), `clipped on ${name}`).toEqual([]);
  expect.soft(await laidOutOtherwiseOnPhone(page), `laid out otherwise on ${name}`).toEqual([]);
}
