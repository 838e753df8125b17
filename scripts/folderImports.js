// An ESLint rule. Published cycle rules look at files; this one looks at the app's folders.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { ROOT } from './run.js';
import { filesUnder, TEST_CODE } from './stale.js';

const SOURCE = path.join(ROOT, 'mobile/src');

/** `features/order`, `kits/market`, `lib/ledger`; a file directly in a layer stands for itself. */
const folderOf = (file) =>
  path.relative(SOURCE, file).split(path.sep).slice(0, 2).join('/').replace(/\..*/, '');

function folderImported(file, specifier) {
  if (specifier.startsWith('@/')) return folderOf(path.join(SOURCE, specifier.slice(2)));
  return specifier.startsWith('.') ? folderOf(path.resolve(file, '..', specifier)) : undefined;
}

function readGraph() {
  const graph = new Map();
  const sources = filesUnder('mobile/src').filter((file) => /\.tsx?$/.test(file) && !TEST_CODE.test(file));
  for (const file of sources.map((name) => path.join(ROOT, name))) {
    const imported = graph.get(folderOf(file)) ?? new Set();
    for (const { fileName } of ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles) {
      imported.add(folderImported(file, fileName));
    }
    graph.set(folderOf(file), imported);
  }
  return graph;
}

function chainOfImports(graph, from, to) {
  const chains = new Map([[from, [from]]]);
  for (const [folder, chain] of chains) {
    for (const next of graph.get(folder) ?? []) if (!chains.has(next)) chains.set(next, [...chain, next]);
  }
  return chains.get(to);
}

let graph;

export const folderImports = {
  create(context) {
    graph ??= readGraph();
    const own = folderOf(context.filename);
    function check({ source: node }) {
      const other = node && folderImported(context.filename, node.value ?? '');
      if (!other || other === own) return;
      if (own.startsWith('features/') && other.startsWith('features/')) {
        return context.report({
          node,
          message: 'A feature imports no other. Move the shared part to kits/.',
        });
      }
      const back = chainOfImports(graph, other, own);
      if (back) context.report({ node, message: `A cycle of folders: ${[own, ...back].join(' → ')}` });
    }
    return { 'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check };
  },
};
