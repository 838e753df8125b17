import { File, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Marker } from './keyValue';
import { PHONE_CAPACITY } from './space';

export const CAPACITY = PHONE_CAPACITY;
export const CACHE_CAPACITY = 16_000_000;

export function openArea(id: string): KeyValueStore {
  return createMMKV({ id });
}

/** A file of its own, because MMKV empties or rolls back an instance whose checksum is wrong and says nothing. */
export function openMarker(): Marker {
  const file = new File(Paths.document, 'records.marker');
  return { read: () => (file.exists ? file.textSync() : undefined), write: (text) => file.write(text) };
}

/** A phone runs one instance of the app, so nothing else writes. */
export function onOutsideWrite(_area: string, _listener: () => void): void {}
