import { run } from '../support/commands';
import { withRig } from '../support/rig';

void withRig(() => run('playwright', ['test', '--project=screens', ...process.argv.slice(2)]));
