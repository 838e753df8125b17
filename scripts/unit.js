import path from 'node:path';
import { ROOT, run } from './run.js';
import { filesUnder } from './stale.js';

const nodeTests = ['market/src', 'backend/src']
  .flatMap(filesUnder)
  .filter((file) => file.endsWith('.test.ts'));

run('npx', ['tsx', '--test', '--test-reporter=spec', ...nodeTests]);
run('npx', ['jest'], { cwd: path.join(ROOT, 'mobile') });
