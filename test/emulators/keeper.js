// Usage: node keeper.js <scratch project> <firebase> <arguments...>
//
// Runs the Firebase CLI until standard input closes, which it does however the launcher ends. The CLI
// starts Java in a process group of its own, and stops it only if it gets exactly one signal, after
// start-up. So the CLI is kept away from the terminal's Ctrl-C and signalled from here.
const { spawn } = require('node:child_process');
const { rmSync } = require('node:fs');
const { createInterface } = require('node:readline');
const { setTimeout: delay } = require('node:timers/promises');

const PATIENCE_MS = 30_000;

const [directory, command, ...args] = process.argv.slice(2);
const cli = spawn(command, args, { cwd: directory, detached: true, stdio: ['ignore', 'pipe', 'pipe'] });

// Once the launcher has gone, nobody reads the output.
process.stdout.on('error', () => {});

const started = new Promise((resolve) => {
  for (const input of [cli.stdout, cli.stderr]) {
    createInterface({ input }).on('line', (line) => {
      process.stdout.write(`${line}\n`);
      if (line.includes('All emulators ready')) resolve();
    });
  }
});

function killCliAndWorkers() {
  try {
    process.kill(-cli.pid, 'SIGKILL');
  } catch {
    // None was left.
  }
}

process.stdin.resume().on('close', async () => {
  await Promise.race([started, delay(PATIENCE_MS)]);
  cli.kill('SIGINT');
  await delay(PATIENCE_MS);
  killCliAndWorkers();
});

cli.on('exit', killCliAndWorkers);
cli.on('close', () => {
  rmSync(directory, { recursive: true, force: true });
  process.exit();
});
