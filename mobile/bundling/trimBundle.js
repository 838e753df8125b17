// Leaves out of a production bundle whatever nothing reads, and minifies the rest. See docs/performance.md.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { decodedMappings, TraceMap } = require('@jridgewell/trace-mapping');
const { transform } = require('esbuild');
const picomatch = require('picomatch');
const { outline } = require('./outline');
const { reach } = require('./reach');
const { rewrite } = require('./rewrite');

const purityByFolder = new Map();

/** Tests files against the `sideEffects` field of the package around `folder`, as other bundlers read it. */
function purityIn(folder) {
  if (!purityByFolder.has(folder)) {
    const file = path.join(folder, 'package.json');
    const { name, sideEffects = true } = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
    let isPure = () => !sideEffects;
    if (!name && folder !== path.dirname(folder)) isPure = purityIn(path.dirname(folder));
    else if (Array.isArray(sideEffects)) {
      const acts = picomatch(sideEffects.map((glob) => `**/${glob.replace(/^\.\//, '')}`));
      isPure = (source) => !acts(path.relative(folder, source));
    }
    purityByFolder.set(folder, isPure);
  }
  return purityByFolder.get(folder);
}

/** Metro's mappings are `[line, column, source line, source column, name]`, with lines counted from 1. */
function remap(mappings, minifierMap) {
  const byLine = new Map();
  for (const mapping of mappings) byLine.set(mapping[0], [...(byLine.get(mapping[0]) ?? []), mapping]);
  return decodedMappings(new TraceMap(minifierMap)).flatMap((segments, line) =>
    segments.map(([column, , oldLine, oldColumn]) => {
      const old = byLine.get(oldLine + 1)?.findLast((mapping) => mapping[1] <= oldColumn) ?? [];
      return [line + 1, column, ...old.slice(2)];
    }),
  );
}

async function minified(module, code, sourcemap) {
  const [{ type, data }] = module.output;
  const result = await transform(code, { minify: true, sourcemap });
  const short = result.code.trimEnd();
  const map = sourcemap ? remap(data.map ?? [], result.map) : [];
  return {
    ...module,
    output: [{ type, data: { ...data, code: short, map, lineCount: short.split('\n').length } }],
  };
}

/** Takes and returns the arguments of Metro's serializer. The graph that Metro keeps is left as it is. */
async function trimBundle(entry, preModules, graph, options) {
  const { dev, platform } = graph.transformOptions;
  if (dev) return [entry, preModules, graph, options];

  const modules = new Map();
  for (const [file, source] of graph.dependencies) {
    const { code } = source.output[0].data;
    const isDeclaredPure = purityIn(path.dirname(file))(file);
    modules.set(file, { ...outline(code), path: file, code, source, isDeclaredPure });
  }
  for (const module of modules.values())
    module.dependencies = [...module.source.dependencies.values()].map(({ absolutePath }) =>
      modules.get(absolutePath),
    );
  const entries = [entry, ...options.runBeforeMainModule].flatMap((file) => modules.get(file) ?? []);
  reach([...modules.values()], entries);

  const sourcemap = options.serializerOptions?.includeSourceMaps ?? true;
  // An id is shorter than its look-up in bytecode, but compresses worse.
  const idOf =
    platform === 'web'
      ? undefined
      : (file) => options.createModuleId(file, { platform, environment: 'client' });
  const kept = await Promise.all(
    [...modules.values()]
      .filter((module) => module.kept)
      .map((module) => {
        const { code, indexes } = rewrite(module, idOf);
        const dependencies = new Map(
          [...module.source.dependencies].filter((_, index) => indexes.includes(index)),
        );
        return minified({ ...module.source, dependencies }, code, sourcemap);
      }),
  );
  const prelude = await Promise.all(
    preModules.map((module) => minified(module, module.output[0].data.code, sourcemap)),
  );
  return [
    entry,
    prelude,
    { ...graph, dependencies: new Map(kept.map((module) => [module.path, module])) },
    options,
  ];
}

module.exports = { trimBundle };
