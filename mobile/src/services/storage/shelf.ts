import type { KeyValueStore } from './keyValue';

/** An undefined value removes the key. */
export type ShelfWrite = readonly [key: string, value: string | undefined];

/** Text by key, too large or too precious for MMKV in a browser. Every call rejects when the device refuses. */
export interface Shelf {
  keys(): Promise<string[]>;
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** A stop leaves the first so many of them, each whole. */
  write(writes: readonly ShelfWrite[]): Promise<void>;
  /** Leaves nothing that could be read from the device's files. */
  erase(): Promise<void>;
}

export const removalOf = (key: string): ShelfWrite => [key, undefined];

export function shelfIn(store: KeyValueStore): Shelf {
  return {
    keys: async () => store.getAllKeys(),
    read: async (keys) => keys.map((key) => store.getString(key)),
    async write(writes) {
      for (const [key, value] of writes) {
        if (value === undefined) store.remove(key);
        else store.set(key, value);
      }
    },
    async erase() {
      store.clearAll();
      store.scrub();
    },
  };
}

export function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}

/** Tries again after each of `sacrifices` in turn. Resolves to whether it went through. */
export async function writeToShelf(
  shelf: Shelf,
  writes: readonly ShelfWrite[],
  sacrifices: readonly (() => Promise<unknown>)[],
): Promise<boolean> {
  if (await succeeds(shelf.write(writes))) return true;
  const [sacrifice, ...rest] = sacrifices;
  if (!sacrifice) return false;
  await succeeds(sacrifice());
  return writeToShelf(shelf, writes, rest);
}

/** Runs one piece of work at a time. */
export type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;
