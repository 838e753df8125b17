import type { Change, ChangeWithBodies } from '@/lib/records/collections';
import { cacheStore, device, quotesArea } from '@/services/storage';
import { seed } from '@/services/storage/testing/memoryStore';
import { replacePreferences } from '../preferences';
import { publish, storage } from '../records';

/** Empties records, preferences and the cache, then saves `change`. Call it in `beforeEach`. */
export function resetStore(change?: Change | ChangeWithBodies): void {
  storage.records.journal.erase();
  void replacePreferences({}, 'preferences');
  void replacePreferences({}, 'device');
  void cacheStore.erase();
  quotesArea.clearAll();
  if (change) seed(storage.records, device.area, change);
  publish();
}
