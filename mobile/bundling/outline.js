// Reads one of Metro's modules into its top-level statements, with what each declares, exports and reads.
const { parse } = require('acorn');
const { childrenOf, isCallOf, isPure, nameOf, namesIn, testedBy } = require('./syntax');

const PURE_MARK = /[#@]__PURE__\s*\*\/[\s(]*$/;
const STAR_EXPORT = /^Object\.keys\(.+\)\.forEach\(function \(k\) \{\s+if \(k !== 'default' &&/;

/** Needs the value and nothing in it: no export has this name. */
const onlyExisting = ({ root, path }) => ({ root, path: [...path, '?'] });

/**
 * A chain is a read such as `a.b.c`: `{ root: 'a', path: ['b', 'c'] }`. Its root is a name, or the number of a
 * dependency. An empty path hands on the whole value, so that anything in it may be read.
 */
function outline(code) {
  const factory = parse(code, { ecmaVersion: 'latest' }).body[0].expression.arguments[0];
  const [, require, , , module, exports, dependencyMap] = factory.params.map(nameOf);
  const slots = [];
  const writes = new Map();
  /** The dependencies that a name is given by `name = require(…)`, as libraries load an optional one. */
  const assignedModules = new Map();

  const isSlot = (node) =>
    node?.type === 'MemberExpression' && node.object.name === dependencyMap && node.computed;
  const isLoad = (node) => isCallOf(node, require) && isSlot(node.arguments[0]);
  const isPureCall = (call) =>
    isLoad(call) ||
    PURE_MARK.test(code.slice(Math.max(0, call.start - 40), call.start)) ||
    // What the worklets plugin wraps each worklet in.
    (call.callee.type === 'FunctionExpression' && /Factory$/.test(call.callee.id?.name));

  function chainOf(node) {
    if (node?.type === 'Identifier') return { root: node.name, path: [] };
    if (isLoad(node)) return { root: node.arguments[0].property.value, path: [] };
    if (node?.type !== 'MemberExpression' || node.computed) return undefined;
    const chain = chainOf(node.object);
    return chain && { root: chain.root, path: [...chain.path, node.property.name] };
  }

  /** Notes the dependencies that are named and the variables that are written, wherever that is. */
  function survey(node, parent) {
    if (isSlot(node)) slots.push({ ...node, index: node.property.value, isLoaded: isLoad(parent) });
    const written = /^(Assignment|ForIn|ForOf)/.test(node.type)
      ? node.left
      : node.type === 'UpdateExpression'
        ? node.argument
        : /^(VariableDeclarator|(Function|Class)Declaration)$/.test(node.type) && node.id;
    for (const name of written ? namesIn(written) : []) writes.set(name, (writes.get(name) ?? 0) + 1);
    for (const child of childrenOf(node)) survey(child, node);
  }

  function readsOf(node, reads = []) {
    const chain = isSlot(node) ? { root: node.property.value, path: [] } : chainOf(node);
    const picked = node.id?.type === 'ObjectPattern' && chainOf(node.init);
    const tested = testedBy(node);
    const assigned = node.expression?.operator === '=' && node.expression.left.name;
    if (chain) reads.push(chain);
    else if (chainOf(tested)) {
      reads.push(onlyExisting(chainOf(tested)));
      for (const child of childrenOf(node)) if (child !== tested) readsOf(child, reads);
    } else if (assigned) {
      const { right } = node.expression;
      reads.push(onlyExisting({ root: assigned, path: [] }));
      if (!isLoad(right)) return readsOf(right, reads);
      assignedModules.set(assigned, [...(assignedModules.get(assigned) ?? []), chainOf(right).root]);
      reads.push(onlyExisting(chainOf(right)));
    } else if (picked && node.id.properties.every(({ key, computed }) => key && !computed)) {
      for (const { key } of node.id.properties)
        reads.push({ ...picked, path: [...picked.path, nameOf(key)] });
      readsOf(node.id, reads);
    } else for (const child of childrenOf(node)) if (!child.name || child !== node.id) readsOf(child, reads);
    return reads;
  }

  /** `exports.name = value`, or a getter defined on `exports`. */
  function exportIn({ expression }) {
    const target = expression?.operator === '=' && chainOf(expression.left);
    if (target?.root === exports && target.path.length === 1 && expression.right.type === 'Identifier')
      return { exports: target.path[0], value: chainOf(expression.right) };
    const callee = chainOf(expression?.callee);
    if (callee?.root !== 'Object' || callee.path[0] !== 'defineProperty') return undefined;
    const [object, name, descriptor] = expression.arguments;
    if (object.name !== exports || name.type !== 'Literal') return undefined;
    if (name.value === '__esModule') return { exports: name.value };
    const getter = descriptor.properties?.find(({ key }) => key?.name === 'get')?.value.body?.body;
    const value = getter?.length === 1 && getter[0].type === 'ReturnStatement' && chainOf(getter[0].argument);
    return value ? { exports: name.value, value, isGetter: true } : undefined;
  }

  /** `var a = b`, where `b` is a name or a whole module, perhaps through one of Expo's two import helpers. */
  function aliasIn({ declarations }) {
    if (declarations?.length !== 1 || declarations[0].id.type !== 'Identifier') return undefined;
    const { id, init } = declarations[0];
    const helper = ['_interopDefault', '_interopNamespace'].find((name) => isCallOf(init, name));
    const chain = chainOf(helper ? init.arguments[0] : init);
    if (chain?.path.length !== 0) return undefined;
    return { declares: [id.name], alias: chain.root, helper: helper && { name: helper, ...init.callee } };
  }

  /** `Own.member = value` matters only if the function or class `Own` does. */
  function memberIn({ expression }) {
    const owner = expression?.operator === '=' && chainOf(expression.left);
    if (!owner?.path?.length || !isPure(expression.right, isPureCall) || writes.get(owner.root) !== 1)
      return undefined;
    const isOwn = factory.body.body.some(({ id }) => id?.name === owner.root);
    return isOwn ? { declares: [owner.root], reads: readsOf(expression.right) } : undefined;
  }

  /** React Native's index is `module.exports = { get View() {…}, … }`. Each member counts as a statement. */
  function gettersIn({ expression, start, end }) {
    const target = expression?.operator === '=' && chainOf(expression.left);
    const members =
      target?.root === module && target.path.join() === 'exports' && expression.right.properties;
    const isPlain = ({ kind, method, computed }) => (kind === 'get' || method) && !computed;
    if (!members?.length || !members.every(isPlain) || /\bthis\b/.test(code.slice(start, end)))
      return undefined;
    return members.map((member, at) => ({
      start: member.start,
      end: members[at + 1]?.start ?? member.end,
      exports: nameOf(member.key),
      declares: [],
      reads: readsOf(member.value),
    }));
  }

  function describe(node) {
    if (STAR_EXPORT.test(code.slice(node.start, node.end)))
      return { star: chainOf(node.expression.callee.object.arguments[0]).root };
    if (isLoad(node.expression)) return { imports: chainOf(node.expression).root };
    const declared = node.declarations?.map(({ id }) => id) ?? (node.id ? [node.id] : []);
    return (
      exportIn(node) ??
      memberIn(node) ??
      aliasIn(node) ?? {
        declares: declared.flatMap(namesIn),
        isHoisted: node.type === 'FunctionDeclaration',
        reads: readsOf(node),
        acts: !isPure(node, isPureCall),
      }
    );
  }

  survey(factory.body);
  const statements = factory.body.body
    .filter(({ directive }) => !directive)
    .flatMap(
      (node) =>
        gettersIn(node) ?? { start: node.start, end: node.end, declares: [], reads: [], ...describe(node) },
    );
  const roots = new Set(statements.flatMap(({ reads, alias }) => [alias, ...reads.map(({ root }) => root)]));
  const isEsModule = statements.some((statement) => statement.exports === '__esModule');
  return {
    statements,
    slots,
    assignedModules,
    exports,
    dependencyMap,
    isConstant: (name) => writes.get(name) === 1,
    /** All of its exports were found. Any other module is kept whole. */
    isUnderstood:
      (isEsModule || factory.body.body.some(gettersIn)) && !roots.has(exports) && !roots.has(module),
    isEsModule,
  };
}

module.exports = { outline };
