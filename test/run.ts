import { run } from './support/commands';
import { withRig } from './support/rig';

// `npm test -- jest <filter>` and `npm test -- journeys <filter>` run one part.
const [only, ...filter] = process.argv.slice(2);

const PARTS = {
  jest: () => run('jest', filter),
  journeys: () => run('playwright', ['test', '--project=journeys', ...filter]),
};

void withRig(async () => {
  let passed = true;
  for (const part of only ? [PARTS[only]] : Object.values(PARTS)) passed = (await part()) && passed;
  return passed;
});
