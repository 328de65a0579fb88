import { test } from '../journeys/support/test';
import { checkLayout } from './checkLayout';
import { doubleTextSize, settled } from './inPage';
import { TOURS } from './tours';

const VARIANTS = {
  phone: { viewport: { width: 390, height: 844 } },
  'phone-long': { viewport: { width: 390, height: 844 }, longText: true },
  small: { viewport: { width: 320, height: 568 }, longText: true },
  tablet: { viewport: { width: 820, height: 1180 }, longText: true },
  'double-text': { viewport: { width: 390, height: 844 }, longText: true, doubleText: true },
};

for (const [size, variant] of Object.entries(VARIANTS)) {
  for (const colorScheme of ['dark', 'light']) {
    for (const [title, tour] of Object.entries(TOURS)) {
      test(`${size} ${colorScheme}: ${title}`, async ({ newPhone }) => {
        const open = (options) =>
          newPhone({
            ...options,
            colorScheme,
            viewport: variant.viewport,
            deviceScaleFactor: 2,
            async prepare(page) {
              if (variant.doubleText) await page.addInitScript(doubleTextSize);
              await options.prepare?.(page);
            },
          });

        async function capture({ page }, name) {
          await settled(page);
          await page.screenshot({ path: `screens/${size}-${colorScheme}/${name}.png` });
          await checkLayout(page, name);
        }

        await tour(open, capture, variant);
      });
    }
  }
}
