import { createMMKV } from 'react-native-mmkv';
import { markerIn, type KeyValueStore, type Marker } from './keyValue';
import { BROWSER_CAPACITY } from './space';

export const CAPACITY = BROWSER_CAPACITY;
export const CACHE_CAPACITY = 3_000_000;

export function openArea(id: string): KeyValueStore {
  const area = createMMKV({ id });
  return {
    getString: area.getString,
    getAllKeys: area.getAllKeys,
    remove: area.remove,
    clearAll: area.clearAll,
    trim: area.trim,
    set(key, value) {
      // Throws where the browser blocks storage. MMKV would write to memory and call that saved.
      void window.localStorage.length;
      area.set(key, value);
    },
  };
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
