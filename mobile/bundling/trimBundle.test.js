// Each case goes through Metro's own transformer, so a change in what Expo writes shows here.
const assert = require('node:assert/strict');
const { mkdirSync, mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, test } = require('node:test');
const { runInNewContext } = require('node:vm');
const config = require('../metro.config');
const { trimBundle } = require('./trimBundle');

const { transform } = require(config.transformerPath);
const root = mkdtempSync(path.join(tmpdir(), 'trim-'));
after(() => rmSync(root, { recursive: true }));

const PRODUCTION = {
  dev: false,
  platform: 'android',
  type: 'module',
  unstable_transformProfile: 'hermes-stable',
  customTransformOptions: { engine: 'hermes' },
};

async function graphOf(folder, files) {
  const options = { ...PRODUCTION, ...(await config.transformer.getTransformOptions()).transform };
  const modules = new Map();
  for (const [name, text] of Object.entries(files)) {
    const file = `${name}.js`;
    const made = await transform(config.transformer, config.projectRoot, file, Buffer.from(text), options);
    const dependencies = made.dependencies.map(({ name }) => [
      name,
      { absolutePath: path.join(folder, name) },
    ]);
    const module = {
      path: path.join(folder, name),
      output: made.output,
      dependencies: new Map(dependencies),
    };
    modules.set(module.path, module);
  }
  return { dependencies: modules, transformOptions: PRODUCTION };
}

function said(graph, entry) {
  const words = [];
  const loaded = new Map();
  function load(file) {
    if (!loaded.has(file)) {
      const { output, dependencies } = graph.dependencies.get(file);
      const module = { exports: {} };
      loaded.set(file, module);
      const files = [...dependencies.values()].map(({ absolutePath }) => absolutePath);
      const __d = (factory) => factory({}, load, null, null, module, module.exports, files);
      runInNewContext(output[0].data.code, { __d, say: (word) => words.push(word) });
    }
    return loaded.get(file).exports;
  }
  load(entry);
  return words;
}

/** Fails unless `main` says `words` once trimmed, and just what is marked UNREAD has gone. */
async function check(files, words, sideEffects) {
  const folder = path.join(root, crypto.randomUUID());
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ name: 'case', sideEffects }));
  const entry = path.join(folder, 'main');
  const options = {
    runBeforeMainModule: [],
    createModuleId: String,
    serializerOptions: { includeSourceMaps: false },
  };
  const [, , trimmed] = await trimBundle(entry, [], await graphOf(folder, files), options);
  assert.deepEqual(said(trimmed, entry), words);
  assert.doesNotMatch(
    [...trimmed.dependencies.values()].map(({ output }) => output[0].data.code).join(),
    /UNREAD/,
  );
}

const LIBRARY = `
  const helper = () => 'UNREAD';
  export const one = 1;
  export function two() { return 2; }
  export class Three { static label = helper; }
  Three.prototype.size = 'UNREAD';`;

test('an export that nothing reads goes, with what only it needs', () =>
  check({ main: `import { one, two } from './lib'; say(one + two());`, lib: LIBRARY }, [3]));

test('a read is followed through indexes, stars and namespaces', () =>
  check(
    {
      main: `import all, { z } from './index'; say(z.one); say(all.two());`,
      index: `import * as z from './star'; export { z }; export default z;`,
      star: `export * from './other'; export * from './lib';`,
      other: `export default 'UNREAD'; export const four = 'UNREAD';`,
      lib: LIBRARY,
    },
    [1, 2],
  ));

test('a module that is handed on whole, or read by a computed name, keeps every export', () =>
  check(
    {
      main: `import * as a from './a'; import * as b from './b'; say(Object.keys(a).join()); say(b[['y'][0]]);`,
      a: `export const x = 1; export * from './c';`,
      b: `export const y = 2;`,
      c: `export const z = 3;`,
    },
    ['x,z', 2],
  ));

test('an optional library that is held in a variable keeps what is read from it', () =>
  check(
    {
      main: `import { Lib } from './wrapper'; if (Lib !== undefined) say(Lib?.two());`,
      wrapper: `let Lib; try { Lib = require('./lib'); } catch {} if (!Lib?.one) Lib = undefined; export { Lib };`,
      lib: LIBRARY,
    },
    [2],
  ));

const WITH_EFFECTS = {
  main: `import { one } from './index'; say(one);`,
  index: `import './setUp'; export * from './loud'; export * from './lib';`,
  setUp: `say('set up');`,
  loud: `import './listed'; say('loud'); export const unused = 0;`,
  listed: `say('listed'); export const unused = 0;`,
  lib: LIBRARY,
};

test('whatever a module does as it loads is still done, in order', () =>
  check(WITH_EFFECTS, ['set up', 'listed', 'loud', 1]));

test("a package's word that an unread module does nothing is taken", () =>
  check(WITH_EFFECTS, ['set up', 'listed', 1], ['./listed']));

test('an export that changes is seen to change', () =>
  check(
    {
      main: `import { count, raise } from './lib'; say(count); raise(); say(count);`,
      lib: `export let count = 0; export const raise = () => { [count] = [count + 1]; };`,
    },
    [0, 1],
  ));

test('a star in a cycle still passes on a value that is set later', () =>
  check(
    {
      main: `import './a'; import { late } from './index'; say(late);`,
      a: `import './index'; export const late = say('a');`,
      index: `export * from './a';`,
    },
    ['a', 1],
  ));

test('CommonJS is kept whole, and imported as before', () =>
  check(
    {
      main: `import whole from './old'; import * as parts from './old'; say(whole.a()); say(parts.default.b);`,
      old: `function a() { return this.b; } const b = 2; exports.a = a; exports.b = b;`,
    },
    [2, 2],
  ));

test("an index of getters, as React Native's is, keeps those that are read", () =>
  check(
    {
      main: `import * as all from './index'; import { b } from './index'; say(all.a); say(b());`,
      index: `module.exports = { get a() { return 1; }, get c() { return require('./c'); }, b() { return 2; } };`,
      c: `module.exports = 'UNREAD';`,
    },
    [1, 2],
  ));
