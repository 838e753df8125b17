// Writes a module again with only its kept statements. Every line stays where it was, so its source map holds.

function applyEdits(code, edits) {
  let written = '';
  let at = 0;
  for (const { start, end, text } of edits.sort((a, b) => a.start - b.start || a.end - b.end)) {
    const [firstLine, ...otherLines] = code.slice(start, end).split('\n');
    written += code.slice(at, start) + text.padEnd(firstLine.length) + '\n'.repeat(otherLines.length);
    at = end;
  }
  return written + code.slice(at);
}

/** A value that never changes needs no getter, which would be one more function. It is exported as Babel would. */
function withoutGetter(module, statement) {
  const { start, end, exports: name, value, isGetter } = statement;
  const isLocal = isGetter && module.isUnderstood && value.path.length === 0 && module.isConstant(value.root);
  const declaration = isLocal && module.declarations.get(value.root)?.[0];
  if (!declaration || name === '__proto__') return [];
  const assign = (right) => `${module.exports}[${JSON.stringify(name)}] = ${right};`;
  if (declaration.isHoisted || declaration.end <= start) return [{ start, end, text: assign(value.root) }];
  return [
    { start, end, text: assign('void 0') },
    { start: declaration.end, end: declaration.end, text: assign(value.root) },
  ];
}

/** Returns the code, and the numbers of the dependencies that it still has. `idOf` writes ids in place of look-ups. */
function rewrite(module, idOf) {
  const kept = [...module.kept];
  const slots = module.slots.filter((slot) =>
    kept.some(({ start, end }) => start <= slot.start && slot.end <= end),
  );
  const indexes = [...new Set(slots.map(({ index }) => index))].sort((a, b) => a - b);
  const edits = [
    ...module.statements
      .filter((statement) => !module.kept.has(statement))
      .map((dead) => ({ ...dead, text: '' })),
    ...kept.flatMap((statement) => withoutGetter(module, statement)),
    ...kept.flatMap(({ helper }) => (helper && !helper.isNeeded ? { ...helper, text: '' } : [])),
    ...slots.map((slot) => {
      const target = slot.isLoaded && module.dependencies[slot.index];
      const lookUp = `${module.dependencyMap}[${indexes.indexOf(slot.index)}]`;
      return { ...slot, text: idOf && target ? JSON.stringify(idOf(target.path)) : lookUp };
    }),
  ];
  return { code: applyEdits(module.code, edits), indexes };
}

module.exports = { rewrite };
