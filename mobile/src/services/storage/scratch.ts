import type { Records } from '@/lib/records/collections';
import { nowIso } from '../clock';
import { markerIn, readerOf, type KeyValueStore } from './keyValue';
import { shelfIn } from './shelf';
import { PHONE_CAPACITY } from './space';
import { RecordStorage } from './storage';

/** Records and preferences that live in memory alone, and are gone with the last reference to them. */
export interface Scratch {
  storage: RecordStorage;
  preferences: KeyValueStore;
}

function areaInMemory(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    ...readerOf(items),
    set: (key, value) => void items.set(key, value),
    remove: (key) => items.delete(key),
    clearAll: () => items.clear(),
    scrub: () => undefined,
  };
}

export async function openScratch(records: Records, onChange: () => void): Promise<Scratch> {
  const reports = shelfIn(areaInMemory());
  const storage = new RecordStorage(
    {
      area: areaInMemory(),
      marker: markerIn(areaInMemory()),
      secondShelf: shelfIn(areaInMemory()),
      openReportShelves: () => [reports],
      capacity: PHONE_CAPACITY,
      writer: 'inMemory',
      dropQuotes: () => undefined,
      dropReplies: async () => undefined,
      now: nowIso,
    },
    onChange,
  );
  await storage.restore(records, {}, { at: nowIso() });
  return { storage, preferences: areaInMemory() };
}
