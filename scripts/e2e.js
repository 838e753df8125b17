import path from 'node:path';
import { chromiumPath, HEADLESS_SHELL } from './chromium.js';
import { run } from './run.js';

const { REFERENCE_DIR } = process.env;

run('npx', ['playwright', 'test', '--config', 'e2e', ...process.argv.slice(2)], {
  env: {
    CHROMIUM_PATH: chromiumPath(HEADLESS_SHELL),
    ...(REFERENCE_DIR && { REFERENCE_DIR: path.resolve(REFERENCE_DIR) }),
  },
});
