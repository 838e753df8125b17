import { run } from './run.js';

const SUITES = ['ledger', 'events', 'backtests', 'indicators', 'price-files'];
const named = process.argv.slice(2);
const unknown = named.find((suite) => !SUITES.includes(suite));

if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${SUITES.join(', ')}.`);
  process.exit(2);
}
if (process.env.REFERENCE_DIR) {
  const files = (named.length > 0 ? named : SUITES).map((suite) => `reference/${suite}.ts`);
  run('npx', ['tsx', '--test', '--test-reporter=spec', ...files]);
} else {
  console.log('Skipped the reference suites: REFERENCE_DIR is not set.');
}
