import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { XML } from 'expo/config-plugins';

const ROOT = resolve(__dirname, '../..');
const INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** A temporary copy of what prebuild reads, since it writes native folders and may edit package.json. */
export function copyProject() {
  const root = mkdtempSync(join(tmpdir(), 'feverlight-prebuild-'));
  for (const input of INPUTS) cpSync(join(ROOT, input), join(root, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(root, 'node_modules'), 'junction');

  const run = (tool: string, ...args: string[]) =>
    promisify(execFile)(join(root, 'node_modules/.bin', tool), args, {
      cwd: root,
      env: { ...process.env, ...OFFLINE },
    });

  return {
    root,
    prebuild: () => run('expo', 'prebuild', '--no-install'),
    autolink: async (command: string, platform: string) =>
      JSON.parse((await run('expo-modules-autolinking', command, '--platform', platform, '--json')).stdout),
    has: (file: string) => existsSync(resolve(root, file)),
    bytes: (file: string) => readFileSync(resolve(root, file)),
    text: (file: string) => readFileSync(resolve(root, file), 'utf8'),
    xml: (file: string) => XML.parseXMLAsync(readFileSync(resolve(root, file), 'utf8')),
    remove: () => rmSync(root, { recursive: true, force: true }),
  };
}
