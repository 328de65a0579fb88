import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const ROOT = resolve(__dirname, '../..');
const COPIED_FILES = ['firestore.rules', 'firestore.indexes.json', 'functions/package.json'];

async function buildFunctions(outDir: string) {
  const tsc = [require.resolve('typescript/bin/tsc'), '-p', 'functions', '--noCheck', '--outDir', outDir];
  await promisify(execFile)(process.execPath, tsc, { cwd: ROOT }).catch((cause) => {
    throw new Error(`The Cloud Functions do not build: ${cause.stdout.split('\n')[0]}`, { cause });
  });
}

/** Settings that hold no login, and in which the CLI's message of the day needs no fetching. */
async function writeCliSettings(directory: string) {
  await mkdir(join(directory, 'configstore'));
  const settings = JSON.stringify({ motd: { fetched: Date.now() } });
  await writeFile(join(directory, 'configstore/firebase-tools.json'), settings);
}

/**
 * Each set of emulators runs in a temporary copy of the Firebase project. Its logs stay out of the
 * repository, and building for one set does not make another reload its functions.
 */
export async function createScratchProject(configJson: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'feverlight-'));
  try {
    await buildFunctions(join(directory, 'functions/lib'));
    for (const file of COPIED_FILES) await copyFile(join(ROOT, file), join(directory, file));
    await symlink(join(ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
    await writeFile(join(directory, 'firebase.json'), configJson);
    await writeCliSettings(directory);
    return directory;
  } catch (error) {
    await rm(directory, { recursive: true, force: true });
    throw error;
  }
}

/** Keeps the CLI's files in the scratch project and its traffic on loopback. */
export const cliEnvironment = (directory: string): NodeJS.ProcessEnv => ({
  ...process.env,
  TMPDIR: directory,
  XDG_CONFIG_HOME: directory,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Otherwise the functions are listed through a random port, which may be another set's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
});
