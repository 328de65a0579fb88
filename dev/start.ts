import { missingEmulatorPrerequisite, startEmulators } from '../test/emulators/launch';
import { run } from '../test/support/commands';

const port = process.env.PORT ?? '8081';
const address = `http://localhost:${port}`;

const withoutSync = (cause: string) => console.log(`${cause} The app runs without sync.`);

const missing = missingEmulatorPrerequisite();
if (missing) withoutSync(missing);
else {
  startEmulators().then(
    () => console.log(`Sync is ready. For a second phone, open ${address} in a private window.`),
    (error: Error) => withoutSync(error.message),
  );
}

console.log(`Feverlight's preview: ${address}`);
// The emulators end with this process.
void run('expo', ['start', 'dev', '--web', '--localhost', '--port', port]).then((ok) =>
  process.exit(ok ? 0 : 1),
);
