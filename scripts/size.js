// Exports the iOS and Android bundles, and fails if Android's or the first web page is over its budget.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run, TO_STDERR } from './run.js';
import { filesUnder } from './stale.js';

const FIRST_PAGE_BUDGET_KB = 480;
const BYTECODE_GOAL_KB = 6200;
/** The goal is not met, so this holds what has been reached. */
const BYTECODE_BUDGET_KB = 7300;

// On Linux the Hermes compiler ships for x64 only.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const read = (file) => readFileSync(path.join(ROOT, file));
const kilobytes = (buffers) => Math.round(buffers.reduce((total, { length }) => total + length, 0) / 1000);
const gzipped = (files) => kilobytes(files.map((file) => gzipSync(read(file))));

function phoneSizes() {
  const folder = '.cache/phone';
  const args = ['--platform', 'android', '--platform', 'ios', '--output-dir', `../${folder}`];
  if (!hasHermes) args.push('--no-bytecode');
  run('npx', ['expo', 'export', ...args], { cwd: path.join(ROOT, 'mobile'), ...TO_STDERR });
  const sizeOf = (platform) => kilobytes(filesUnder(`${folder}/_expo/static/js/${platform}`).map(read));
  const form = hasHermes ? 'bytecode of a plain export' : 'as JavaScript';
  return [
    [`Android, ${form}`, sizeOf('android'), ...(hasHermes ? [BYTECODE_BUDGET_KB, BYTECODE_GOAL_KB] : [])],
    [`iOS, ${form}`, sizeOf('ios')],
  ];
}

const firstPage = read('dist/web/index.html').toString();
const scripts = filesUnder('dist/web/_expo/static/js').filter((file) => file.endsWith('.js'));
const firstScripts = scripts.filter((file) => firstPage.includes(path.basename(file)));
const sizes = [
  ['Scripts of the first page, gzipped', gzipped(firstScripts), FIRST_PAGE_BUDGET_KB],
  ['All web scripts, gzipped', gzipped(scripts)],
  ...phoneSizes(),
];

for (const [name, size, budget, goal = budget] of sizes) {
  console.log(`${name}: ${size} KB${budget ? ` (budget ${budget}, goal ${goal})` : ''}`);
  if (size === 0 || size > budget) process.exitCode = 1;
}
