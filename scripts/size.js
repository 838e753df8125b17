// Exports the iOS and Android bundles, and fails if one of them or the first web page is over its budget.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run, TO_STDERR } from './run.js';
import { filesUnder } from './stale.js';

const FIRST_PAGE_BUDGET_KB = 585;
const HERMES_BUDGET_KB = 6200;
const PHONE_FOLDER = '.cache/phone';

// The Hermes compiler ships for Linux on x64 only.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', `../${PHONE_FOLDER}`];
run('npx', ['expo', 'export', ...options, ...(hasHermes ? [] : ['--no-bytecode'])], {
  cwd: path.join(ROOT, 'mobile'),
  ...TO_STDERR,
});

const read = (file) => readFileSync(path.join(ROOT, file));
const kilobytes = (buffers) => Math.round(buffers.reduce((total, { length }) => total + length, 0) / 1000);
const gzipped = (files) => kilobytes(files.map((file) => gzipSync(read(file))));
const phoneBundle = (platform) =>
  kilobytes(filesUnder(`${PHONE_FOLDER}/_expo/static/js/${platform}`).map(read));

const firstPage = read('dist/web/index.html').toString();
const scripts = filesUnder('dist/web/_expo/static/js').filter((file) => file.endsWith('.js'));
const phoneKind = hasHermes ? 'Hermes bundle' : 'bundle, as JavaScript';
const sizes = [
  [
    'Scripts of the first page, gzipped',
    gzipped(scripts.filter((file) => firstPage.includes(path.basename(file)))),
    FIRST_PAGE_BUDGET_KB,
  ],
  ['All web scripts, gzipped', gzipped(scripts)],
  [`Android ${phoneKind}`, phoneBundle('android'), HERMES_BUDGET_KB],
  [`iOS ${phoneKind}`, phoneBundle('ios')],
];

for (const [name, size, budget] of sizes) {
  console.log(`${name}: ${size} KB${budget ? ` (budget ${budget})` : ''}`);
  if (size === 0 || size > budget) process.exitCode = 1;
}
