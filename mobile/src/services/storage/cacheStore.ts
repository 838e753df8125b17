import { trySet, type KeyValueStore } from './keyValue';
import { seal, unseal } from './seal';

/** Disposable text by key, in the shape that React Query's persister expects of a storage. Nothing throws. */
export interface CacheStore {
  getItem(key: string): string | null;
  /**
   * Makes room by dropping what was written longest ago; a pinned value gives way only to another pinned one.
   * False if the value cannot fit, and the old one then stays.
   */
  setItem(key: string, value: string, options?: { pinned?: boolean }): boolean;
  removeItem(key: string): void;
  clear(): void;
}

interface Entry {
  key: string;
  size: number;
  pinned: boolean;
}

const INDEX_KEY = 'index';
/** An entry's key and its line in the index take room too. */
const ENTRY_OVERHEAD = 60;

const itemKey = (name: string): string => `item.${encodeURIComponent(name)}`;

export function createCacheStore(store: KeyValueStore, limit: () => number): CacheStore {
  function setItem(name: string, value: string, { pinned = false } = {}): boolean {
    const key = itemKey(name);
    const entry = { key, size: 2 * key.length + value.length + ENTRY_OVERHEAD, pinned };
    const present = new Set(store.getAllKeys());
    const stored = unseal<Entry[]>(store.getString(INDEX_KEY)) ?? [];
    const newestFirst = [entry, ...stored.filter((other) => other.key !== key && present.has(other.key))];

    let room = limit();
    const kept = newestFirst
      .sort((a, b) => Number(b.pinned) - Number(a.pinned))
      .filter(({ size }) => (room -= size) >= 0);
    if (!kept.includes(entry)) return false;

    const wanted = new Set([INDEX_KEY, ...kept.map((other) => other.key)]);
    for (const other of present) if (!wanted.has(other)) store.remove(other);
    return trySet(store, key, value) && trySet(store, INDEX_KEY, seal(kept));
  }

  return {
    getItem: (name) => store.getString(itemKey(name)) ?? null,
    setItem,
    removeItem: (name) => void store.remove(itemKey(name)),
    clear: () => store.clearAll(),
  };
}
