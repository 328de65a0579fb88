import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import which from 'which';

import { EMULATOR_HOST, emulatorPorts, PROJECT_ID } from './address';
import { assertPortFree, shiftPorts } from './ports';
import { cliEnvironment, createScratchProject } from './scratchProject';

// Long enough for the CLI's first run, which downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;
const CLI_FAILURE = /^Error: .*|Failed to load function definition.*/;

export function missingEmulatorPrerequisite(): string | null {
  if (!which.sync('java', { nothrow: true }))
    return 'The Firebase emulators need Java, which is not on PATH.';
  if (!which.sync('firebase', { nothrow: true })) {
    return 'The Firebase emulators need the Firebase CLI, which is not on PATH.';
  }
  return null;
}

function runCli(directory: string) {
  const command = [
    'firebase',
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
  ];
  const keeper = spawn(process.execPath, [join(__dirname, 'keeper.js'), directory, ...command], {
    env: cliEnvironment(directory),
    detached: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });

  let failure: string | undefined;
  createInterface({ input: keeper.stdout }).on('line', (line) => {
    failure ??= CLI_FAILURE.exec(stripVTControlCharacters(line))?.[0];
  });
  const closed = once(keeper, 'close').then(() => {
    failure ??= 'the Firebase CLI exited.';
  });

  return {
    failure: () => failure,
    stop() {
      keeper.stdin.destroy();
      return closed;
    },
  };
}

/** The port opens before the functions load, so only a refusal in their own words counts. */
async function callablesAnswer(port: number, signal: AbortSignal) {
  try {
    const response = await fetch(`http://${EMULATOR_HOST}:${port}/${PROJECT_ID}/us-central1/serverTime`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
      signal,
    });
    return (await response.text()).includes('signed-out');
  } catch {
    return false;
  }
}

/** Starts Auth, Firestore and Functions. They also stop when this process ends without calling `stop`. */
export async function startEmulators({ portOffset = 0 } = {}): Promise<{ stop(): Promise<void> }> {
  const missing = missingEmulatorPrerequisite();
  if (missing) throw new Error(missing);

  const { configJson, ports } = shiftPorts(portOffset);
  await Promise.all(ports.map(assertPortFree));

  const cli = runCli(await createScratchProject(configJson));
  const deadline = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await callablesAnswer(emulatorPorts(portOffset).functions, deadline))) {
    const failure = deadline.aborted ? `no answer in ${START_TIMEOUT_MS / 1000} s.` : cli.failure();
    if (failure) {
      await cli.stop();
      throw new Error(`The Firebase emulators did not start: ${failure}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { stop: cli.stop };
}
