import type { Change, ChangeWithBodies } from '@/lib/records/collections';
import { cacheStore, device, quotesArea } from '@/services/storage';
import { seed } from '@/services/storage/testing/memoryStore';
import { leaveExample } from '../example';
import { replacePreferences } from '../preferences';
import { ownStorage, publish } from '../records';

/** Empties records, preferences and the cache, then saves `change`. Call it in `beforeEach`. */
export function resetStore(change?: Change | ChangeWithBodies): void {
  leaveExample();
  ownStorage.records.journal.erase();
  void replacePreferences({}, 'preferences');
  void replacePreferences({}, 'device');
  void cacheStore.erase();
  quotesArea.clearAll();
  if (change) seed(ownStorage.records, device.area, change);
  publish();
}
