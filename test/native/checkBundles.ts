import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { EXPO_ENV } from '../support/commands';

// Checks what `npm run build:native` wrote. A second export, with source maps, lists what went in.
const mapped = mkdtempSync(join(tmpdir(), 'feverlight-bundles-'));
execFileSync('npm', ['run', 'build:native', '--', '--source-maps', '--output-dir', mapped], {
  env: { ...process.env, ...EXPO_ENV },
});

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));
const megabytes = (path) => statSync(join('dist', path)).size / 1e6;

for (const platform of ['ios', 'android']) {
  const filesIn = (folder) => readJson(folder, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(mapped, `${filesIn(mapped).bundle}.map`);
  for (const needed of ['src/App', '@firebase/auth/dist/rn/', '@firebase/firestore']) {
    assert(
      sources.some((path) => path.includes(needed)),
      `${needed} is missing`,
    );
  }
  assert.deepEqual(
    sources.filter((path) => /(^|\/)(dev|test)\//.test(path) && !path.includes('node_modules')),
    [],
  );

  const { bundle, assets } = filesIn('dist');
  const assetsSize = assets.reduce((sum, { path }) => sum + megabytes(path), 0);
  console.log(
    `${platform}: ${megabytes(bundle).toFixed(2)} MB of Hermes bytecode, ${assetsSize.toFixed(2)} MB of assets`,
  );
  assert.match(bundle, /\.hbc$/);
  assert(
    megabytes(bundle) < 7.5 && assetsSize < 1.5,
    'The budget is 7.5 MB of bytecode and 1.5 MB of assets',
  );
}
rmSync(mapped, { recursive: true });
