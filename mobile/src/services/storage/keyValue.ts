/** The part of MMKV that the app uses. Each `set` is atomic, and throws when there is no room. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  clearAll(): void;
  /** Overwrites the file, which otherwise still holds the bytes of removed values. */
  scrub(): void;
}

export type StoreReader = Pick<KeyValueStore, 'getString' | 'getAllKeys'>;

export function readerOf(items: ReadonlyMap<string, string>): StoreReader {
  return { getString: (key) => items.get(key), getAllKeys: () => [...items.keys()] };
}

export function itemsOf(store: StoreReader): Map<string, string> {
  return new Map(store.getAllKeys().map((key) => [key, store.getString(key) ?? '']));
}

/** A few characters kept away from the records, so that their loss can be noticed. */
export interface Marker {
  read(): string | undefined;
  write(text: string): void;
}

export function markerIn(store: KeyValueStore): Marker {
  return { read: () => store.getString('marker'), write: (text) => store.set('marker', text) };
}

/** Whether the write went through. */
export function trySet(store: KeyValueStore, key: string, value: string): boolean {
  try {
    store.set(key, value);
    return true;
  } catch {
    return false;
  }
}
