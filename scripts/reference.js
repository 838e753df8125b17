import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './run.js';

// A suite is named after its JSON file, in lower case. What suites share has a camelCase name.
const SUITES = readdirSync(path.join(ROOT, 'reference')).flatMap(
  (name) => /^([a-z-]+)\.ts$/.exec(name)?.[1] ?? [],
);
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
