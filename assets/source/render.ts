import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

interface Picture {
  pixels: number;
  /** Drawings from back to front, each centred and scaled against the picture's width. */
  layers: Record<string, number>;
}

// A launcher shows the middle 72 of an adaptive icon's 108 units, often cut to a circle.
const ADAPTIVE_SCALE = 0.68;
const SHORTCUT_SCALE = 0.38;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, layers: { night: 1, lamp: 1 } },
  'adaptive-background': { pixels: 432, layers: { night: ADAPTIVE_SCALE } },
  'adaptive-foreground': { pixels: 432, layers: { lamp: ADAPTIVE_SCALE } },
  'adaptive-monochrome': { pixels: 432, layers: { silhouette: ADAPTIVE_SCALE } },
  notification: { pixels: 96, layers: { silhouette: 1.32 } },
  splash: { pixels: 768, layers: { lamp: 1 } },
  logo: { pixels: 256, layers: { lamp: 1.4 } },
  'shortcut-temperature': { pixels: 432, layers: { thermometer: SHORTCUT_SCALE } },
  'shortcut-medicine': { pixels: 432, layers: { capsule: SHORTCUT_SCALE } },
  'shortcut-next-dose': { pixels: 432, layers: { clock: SHORTCUT_SCALE } },
  'shortcut-same-dose': { pixels: 432, layers: { again: SHORTCUT_SCALE } },
};

function layerHtml([drawing, scale]: [string, number]): string {
  const svg = readFileSync(path.join(__dirname, `${drawing}.svg`), 'utf8');
  return `<div style="position: fixed; inset: ${(1 - scale) * 50}%">${svg}</div>`;
}

async function renderPictures(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  const page = await browser.newPage();
  for (const [name, { pixels, layers }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(Object.entries(layers).map(layerHtml).join(''));
    await page.screenshot({ path: path.join(__dirname, '..', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderPictures();
