import { deleteDB, openDB, type IDBPDatabase } from 'idb';
import { createMMKV } from 'react-native-mmkv';
import { markerIn, type KeyValueStore, type Marker } from './keyValue';
import type { Shelf, Turns } from './shelf';
import { BROWSER_CAPACITY } from './space';

export const CAPACITY = BROWSER_CAPACITY;

const ITEMS = 'items';

export function openArea(id: string): KeyValueStore {
  const area = createMMKV({ id });
  return {
    getString: area.getString,
    getAllKeys: area.getAllKeys,
    remove: area.remove,
    clearAll: area.clearAll,
    scrub: area.trim,
    set(key, value) {
      // Throws where the browser blocks storage. MMKV would write to memory and call that saved.
      void window.localStorage.length;
      area.set(key, value);
    },
  };
}

/** A database of its own, so that erasing it removes its files and not only its rows. */
function openDatabase(name: string, durability: IDBTransactionDurability): Shelf {
  let connection: Promise<IDBPDatabase> | undefined;

  function disconnect(): void {
    connection?.then((database) => database.close()).catch(() => undefined);
    connection = undefined;
  }

  async function connect(): Promise<IDBPDatabase> {
    connection ??= openDB(name, 1, {
      upgrade: (database) => void database.createObjectStore(ITEMS),
      blocking: disconnect,
      terminated: disconnect,
    });
    return connection.catch((error) => {
      disconnect();
      throw error;
    });
  }

  return {
    keys: async () => (await connect()).getAllKeys(ITEMS) as Promise<string[]>,
    async read(keys) {
      const { store, done } = (await connect()).transaction(ITEMS);
      const [values] = await Promise.all([Promise.all(keys.map((key) => store.get(key))), done]);
      return values;
    },
    async write(writes) {
      const { store, done } = (await connect()).transaction(ITEMS, 'readwrite', { durability });
      const requests = writes.map(([key, value]) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
    erase: async () => deleteDB(name),
  };
}

export function openDurableShelf(name: string): Shelf {
  return openDatabase(name, 'strict');
}

export function openCacheShelf(): Shelf {
  return openDatabase('replies', 'relaxed');
}

export function openReportShelves(): Shelf[] {
  return [openDurableShelf('reports')];
}

/** Only a secure page has locks. */
export const reportTurns: Turns | undefined =
  navigator.locks && (async (work) => navigator.locks.request('reports', work));

/** Otherwise a browser that runs short of space may clear the site. Only a secure page can ask. */
export function askToKeepStorage(): void {
  navigator.storage?.persist().catch(() => undefined);
}

export function openMarker(): Marker {
  return markerIn(openArea('marker'));
}

/** Calls `listener` when another tab writes to `area`, or when this one returns from the back-forward cache. */
export function onOutsideWrite(area: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key.startsWith(`${area}\\`)) listener();
  });
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) listener();
  });
}
