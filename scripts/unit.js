import path from 'node:path';
import { ROOT, run } from './run.js';
import { filesUnder } from './stale.js';

const nodeTests = ['market/src', 'backend/src', 'mobile/bundling']
  .flatMap(filesUnder)
  .filter((file) => /\.test\.[jt]s$/.test(file));

run('npx', ['tsx', '--test', '--test-reporter=spec', ...nodeTests]);
run('npx', ['jest'], { cwd: path.join(ROOT, 'mobile') });
