// The API and Expo's development server together, both reloading on a change. Options go to the API.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { ROOT, run } from './run.js';

const api = spawn(
  process.execPath,
  ['--watch', '--import', 'tsx', 'backend/src/main.ts', ...process.argv.slice(2)],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
process.on('exit', () => api.kill());

run('npx', ['expo', 'start'], { cwd: path.join(ROOT, 'mobile'), env: { EXPO_UNSTABLE_HEADLESS: '0' } });
