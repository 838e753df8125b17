import { readerOf } from './keyValue';
import { isCommitKey, keysSetAside, positionOf, readPointer, type Pointer } from './layout';
import { isSealed } from './seal';

export type Items = ReadonlyMap<string, string>;

/** A pointer that cannot be read is older than any other. */
export function isLater(one: Pointer | undefined, other: Pointer | undefined): boolean {
  if (!one || !other) return one !== undefined;
  return (
    (one.switches - other.switches || positionOf(one.current).number - positionOf(other.current).number) > 0
  );
}

/** Not a commit that the checkpoint holds, which would be applied twice, nor the copy before, which may have been erased. */
function neededBy(pointer: Pointer): (key: string) => boolean {
  const named = new Set([pointer.current, ...keysSetAside(pointer)]);
  const checkpoint = positionOf(pointer.current);
  return (key) => {
    const { line, number } = positionOf(key);
    return named.has(key) || (isCommitKey(key) && line === checkpoint.line && number > checkpoint.number);
  };
}

/**
 * The copy with the later pointer, with what it lacks or has damaged taken from the other. No key but the pointer
 * is ever written with two meanings, so nothing has to be chosen between.
 */
export function mergeCopies(first: Items, second: Items): Map<string, string> {
  const secondIsLater = isLater(readPointer(readerOf(second)), readPointer(readerOf(first)));
  const [later, earlier] = secondIsLater ? [second, first] : [first, second];
  const pointer = readPointer(readerOf(later));
  const needed = pointer ? neededBy(pointer) : () => true;
  const merged = new Map(later);
  for (const [key, value] of earlier) {
    const own = later.get(key);
    if (own === undefined ? needed(key) : own !== value && !isSealed(own) && isSealed(value))
      merged.set(key, value);
  }
  return merged;
}
