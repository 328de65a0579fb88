import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { missingEmulatorPrerequisite, startEmulators } from '../emulators/launch';
import { missingBrowser } from './browser';
import { run } from './commands';

/** Builds and serves the preview, starts the emulators, and exits with what `work` resolves to. */
export async function withRig(work) {
  const missing = missingBrowser() ?? missingEmulatorPrerequisite();
  if (missing) {
    console.error(missing);
    process.exit(1);
  }

  // Not the usual ports, which `npm run dev` may be using.
  process.env.FEVERLIGHT_PORT_OFFSET ??= '10';
  const portOffset = Number(process.env.FEVERLIGHT_PORT_OFFSET);
  const [emulators, built] = await Promise.all([
    startEmulators({ portOffset }),
    run('npm', ['run', '--silent', 'build:preview']),
  ]);
  let passed = false;
  try {
    if (built) {
      const server = createServer(sirv('dev/dist', { etag: true })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      process.env.FEVERLIGHT_URL = `http://127.0.0.1:${server.address().port}`;
      passed = await work();
    }
  } finally {
    await emulators.stop();
  }
  process.exit(passed ? 0 : 1);
}
