import { Directory, File, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Marker } from './keyValue';
import { shelfIn, type Shelf, type Turns } from './shelf';
import { PHONE_CAPACITY } from './space';

export const CAPACITY = PHONE_CAPACITY;

/** MMKV never shrinks a file below one page of memory, and does not clear what is left of that page. */
const PAGE_OF_FILLER = ' '.repeat(16_384);
const UNFINISHED = 'unfinished';

export function openArea(id: string): KeyValueStore {
  const area = createMMKV({ id });
  return {
    getString: (key) => area.getString(key),
    set: (key, value) => area.set(key, value),
    remove: (key) => area.remove(key),
    getAllKeys: () => area.getAllKeys(),
    clearAll: () => area.clearAll(),
    scrub() {
      area.trim();
      area.set('filler', PAGE_OF_FILLER);
      area.remove('filler');
      area.trim();
    },
  };
}

/** One file a key. Each is written under another name first, because a write in place can be cut off. */
export function openDurableShelf(name: string): Shelf {
  const folder = new Directory(Paths.document, name);
  const fileOf = (key: string): File => new File(folder, key);
  return {
    keys: async () =>
      (folder.exists ? folder.list() : []).map((file) => file.name).filter((key) => key !== UNFINISHED),
    read: (keys) =>
      Promise.all(keys.map(fileOf).map((file) => (file.exists ? file.text().catch(() => '') : undefined))),
    async write(writes) {
      folder.create({ idempotent: true });
      for (const [key, value] of writes) {
        if (value !== undefined) {
          fileOf(UNFINISHED).write(value);
          fileOf(UNFINISHED).moveSync(fileOf(key), { overwrite: true });
        } else if (fileOf(key).exists) fileOf(key).delete();
      }
    },
    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}

export function openCacheShelf(): Shelf {
  return shelfIn(openArea('replies'));
}

export function openReportShelves(): Shelf[] {
  return [shelfIn(openArea('reports')), openDurableShelf('reports')];
}

/** A file of its own, because MMKV empties or rolls back an instance whose checksum is wrong and says nothing. */
export function openMarker(): Marker {
  const file = new File(Paths.document, 'records.marker');
  return { read: () => (file.exists ? file.textSync() : undefined), write: (text) => file.write(text) };
}

/** A phone never clears an app's documents by itself. */
export function askToKeepStorage(): void {}

/** A phone runs one instance of the app, so nothing else writes. */
export function onOutsideWrite(_area: string, _listener: () => void): void {}

/** A phone runs the app once, so there is nobody to take turns with. */
export const reportTurns: Turns | undefined = undefined;
