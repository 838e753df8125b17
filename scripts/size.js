// Exports the iOS and Android bundles, and fails if Android's or the first web page is over its budget.
// With --plain it also measures a plain export, which is how other apps' sizes are given.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run, TO_STDERR } from './run.js';
import { filesUnder } from './stale.js';

const FIRST_PAGE_BUDGET_KB = 585;
const RELEASE_BYTECODE_BUDGET_KB = 6200;

// On Linux the Hermes compiler ships for x64 only.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const read = (file) => readFileSync(path.join(ROOT, file));
const kilobytes = (buffers) => Math.round(buffers.reduce((total, { length }) => total + length, 0) / 1000);
const gzipped = (files) => kilobytes(files.map((file) => gzipSync(read(file))));

function exportedSizes(platforms, ...options) {
  const folder = '.cache/phone';
  const args = [...platforms.flatMap((name) => ['--platform', name]), '--output-dir', `../${folder}`];
  run('npx', ['expo', 'export', ...args, ...options], { cwd: path.join(ROOT, 'mobile'), ...TO_STDERR });
  const bundles = (name) =>
    filesUnder(`${folder}/_expo/static/js/${name}`).filter((file) => !file.endsWith('.map'));
  return platforms.map((name) => kilobytes(bundles(name).map(read)));
}

function phoneSizes() {
  // Like Android's release build, source maps take the debug tables out of the bytecode.
  const [android, ios] = exportedSizes(['android', 'ios'], hasHermes ? '--source-maps' : '--no-bytecode');
  if (!hasHermes)
    return [
      ['Android, as JavaScript', android],
      ['iOS, as JavaScript', ios],
    ];
  const sizes = [
    ['Android bytecode, as released', android, RELEASE_BYTECODE_BUDGET_KB],
    ['iOS bytecode, without debug tables', ios],
  ];
  if (process.argv.includes('--plain'))
    sizes.push(['Android bytecode, with debug tables', ...exportedSizes(['android'])]);
  return sizes;
}

const firstPage = read('dist/web/index.html').toString();
const scripts = filesUnder('dist/web/_expo/static/js').filter((file) => file.endsWith('.js'));
const firstScripts = scripts.filter((file) => firstPage.includes(path.basename(file)));
const sizes = [
  ['Scripts of the first page, gzipped', gzipped(firstScripts), FIRST_PAGE_BUDGET_KB],
  ['All web scripts, gzipped', gzipped(scripts)],
  ...phoneSizes(),
];

for (const [name, size, budget] of sizes) {
  console.log(`${name}: ${size} KB${budget ? ` (budget ${budget})` : ''}`);
  if (size === 0 || size > budget) process.exitCode = 1;
}
