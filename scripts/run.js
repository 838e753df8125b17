import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Without these, Expo's tools call outside hosts.
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a command from the project's root, and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // On Windows npm and npx are batch files.
    shell: process.platform === 'win32' && /^np[mx]$/.test(command),
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** For set-up steps: their output goes to stderr, so that stdout holds only what the command is for. */
export const TO_STDERR = { stdio: ['ignore', 2, 2] };
