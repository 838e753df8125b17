import { trySet, type KeyValueStore } from './keyValue';
import { POINTER_KEY } from './layout';

export type Write = readonly [key: string, value: string];

/** Chromium allows 5,242,880 characters. The rest is left for preferences, quotes and keys. */
export const BROWSER_CAPACITY = 5_000_000;
export const PHONE_CAPACITY = 64_000_000;

/** Records count twice, because a checkpoint or a restore writes the new copy beside the old one. */
export function spaceFor(recordsSize: number): number {
  return 2 * recordsSize;
}

/** Checkpoints go first: one that outlived some of its commits would pass for a whole copy. */
export function removeExcept(store: KeyValueStore, kept: readonly string[]): void {
  const keep = new Set([POINTER_KEY, ...kept]);
  const unwanted = store.getAllKeys().filter((key) => !keep.has(key));
  for (const key of unwanted.sort()) store.remove(key);
}

/**
 * Writes in order and reads each back. When one fails, gives up the next of `sacrifices` and starts again.
 * The last write is the one that makes the others count.
 */
export function writeMakingRoom(
  store: KeyValueStore,
  writes: readonly Write[],
  sacrifices: readonly (() => void)[],
): boolean {
  const written = ([key, value]: Write): boolean => {
    const before = store.getString(key);
    if (before === value) return true;
    if (!trySet(store, key, value)) return false;
    if (store.getString(key) === value) return true;
    if (before === undefined) store.remove(key);
    else trySet(store, key, before);
    return false;
  };
  if (writes.every(written)) return true;
  return sacrifices.some((sacrifice) => {
    sacrifice();
    return writes.every(written);
  });
}
