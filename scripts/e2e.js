import path from 'node:path';
import { chromiumPath } from './chromium.js';
import { run } from './run.js';

const { REFERENCE_DIR } = process.env;

run('npx', ['playwright', 'test', '--config', 'e2e', ...process.argv.slice(2)], {
  env: {
    CHROMIUM_PATH: chromiumPath(),
    ...(REFERENCE_DIR && { REFERENCE_DIR: path.resolve(REFERENCE_DIR) }),
  },
});
