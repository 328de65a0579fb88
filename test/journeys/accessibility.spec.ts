import { AxeBuilder } from '@axe-core/playwright';

import { checkLayout } from '../screens/checkLayout';
import { settled } from '../screens/inPage';
import { TOURS } from '../screens/tours';
import { expect, test } from './support/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function audit({ page }, name) {
  await settled(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(found, `violations on ${name}`).toEqual([]);
  await checkLayout(page, name);
}

for (const colorScheme of ['dark', 'light']) {
  for (const [title, tour] of Object.entries(TOURS)) {
    test(`WCAG 2.2 AA, ${colorScheme}: ${title}`, ({ newPhone }) =>
      tour((options) => newPhone({ ...options, colorScheme }), audit, {}));
  }
}
