// Finds the statements that can run, by following each export that is read from the entry onwards.

/** No library nests namespaces deeper. A shorter path can only keep more. */
const LONGEST_PATH = 4;

/** The dependency that a name or number stands for, if it stands for a whole one. */
function moduleAt(module, root) {
  if (typeof root === 'number') return module.dependencies[root];
  const declaration = module.isConstant(root) && module.declarations.get(root)?.[0];
  return declaration && declaration.alias !== undefined ? moduleAt(module, declaration.alias) : undefined;
}

const importedBy = (module, { alias, star, imports }) => moduleAt(module, alias ?? star ?? imports);

/** Marks each module whose mere loading does something, itself or through what it loads at once. */
function markEffects(modules) {
  for (const module of modules) {
    const exportsNothing = !module.statements.some(({ exports }) => exports);
    module.mustAct = !module.isDeclaredPure || (exportsNothing && module.statements.length > 0);
    module.hasEffects = module.mustAct && module.statements.some(({ acts }) => acts);
  }
  for (let changed = true; changed;) {
    changed = false;
    for (const module of modules.filter(({ hasEffects }) => !hasEffects)) {
      module.hasEffects = module.statements.some((statement) => importedBy(module, statement)?.hasEffects);
      changed ||= module.hasEffects;
    }
  }
}

function mayExport(module, name, seen = new Set()) {
  if (!module?.isUnderstood) return true;
  if (seen.has(module)) return false;
  seen.add(module);
  return module.statements.some(
    ({ exports, star }) =>
      exports === name || (star !== undefined && mayExport(moduleAt(module, star), name, seen)),
  );
}

/** Expo's import helpers hand an ES module back as it is, and only copy any other for `import * as`. */
function needsHelper(module, { helper, alias, declares: [name] }) {
  const target = moduleAt(module, alias);
  if (target?.isEsModule && target.isUnderstood) return false;
  const isPlainRead = ({ root, path }) => root !== name || (path.length > 0 && path[0] !== 'default');
  return (
    helper.name === '_interopDefault' ||
    !module.statements.every(
      (other) =>
        other.alias !== name && other.reads.every(isPlainRead) && (!other.value || isPlainRead(other.value)),
    )
  );
}

/** Gives each module that can be loaded `kept`, the set of its statements that can matter. */
function reach(modules, entries) {
  const work = [];
  const used = new Map();

  function load(module) {
    if (module.kept) return;
    module.kept = new Set();
    used.set(module, new Set());
    for (const statement of module.statements) {
      if ((statement.acts && module.mustAct) || importedBy(module, statement)?.hasEffects)
        keep(module, statement);
    }
  }

  function keep(module, statement) {
    if (module.kept.has(statement)) return;
    module.kept.add(statement);
    const { alias, star, imports, helper, value, reads } = statement;
    for (const { root, path } of reads) read(module, root, path);
    const source = alias ?? star ?? imports ?? value?.root;
    if (source !== undefined) read(module, source, null);
    if (helper) helper.isNeeded = needsHelper(module, statement);
    if (helper?.isNeeded) {
      read(module, helper.name, []);
      read(module, alias, []);
    }
  }

  /** A null path needs the value to exist, and nothing in it. */
  function read(module, root, path) {
    if (typeof root === 'number') {
      const target = module.dependencies[root];
      if (target) work.push(() => (path ? use(target, path.slice(0, LONGEST_PATH)) : load(target)));
      return;
    }
    for (const index of module.assignedModules.get(root) ?? []) read(module, index, path);
    for (const declaration of module.declarations.get(root) ?? []) {
      work.push(() => keep(module, declaration));
      if (path && declaration.alias !== undefined && declaration.alias !== root)
        read(module, declaration.alias, path);
    }
  }

  function use(module, wanted) {
    load(module);
    const path = module.isUnderstood ? wanted : [];
    if (used.get(module).has(path.join(' '))) return;
    used.get(module).add(path.join(' '));
    const [name, ...rest] = path;
    const isOwn = module.statements.some(({ exports }) => exports === name);
    for (const statement of module.statements) {
      const { exports, value, star, acts } = statement;
      if (acts) keep(module, statement);
      else if (exports && (name === undefined || exports === name)) {
        keep(module, statement);
        if (value) read(module, value.root, [...value.path, ...rest]);
      } else if (
        star !== undefined &&
        (name === undefined || (!isOwn && mayExport(moduleAt(module, star), name)))
      ) {
        keep(module, statement);
        read(module, star, path);
      }
    }
  }

  for (const module of modules) {
    module.declarations = new Map();
    for (const statement of module.statements)
      for (const name of statement.declares)
        module.declarations.set(name, [...(module.declarations.get(name) ?? []), statement]);
  }
  markEffects(modules);
  for (const entry of entries) use(entry, []);
  while (work.length > 0) work.pop()();
}

module.exports = { reach };
