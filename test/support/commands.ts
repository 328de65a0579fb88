import { spawn } from 'node:child_process';

// Expo would otherwise ask its servers about versions, and report usage.
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Resolves to whether the command succeeded. */
export const run = (command, args, env = {}) =>
  new Promise((resolve, reject) => {
    spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...EXPO_ENV, ...env } })
      .on('error', reject)
      .on('exit', (code) => resolve(code === 0));
  });
