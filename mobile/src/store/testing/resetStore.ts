import type { Change } from '@/lib/records/collections';
import { cacheStore, recordStore } from '@/services/storage';
import { erasePreferences } from '../preferences';
import { commit, publishAfter } from '../records';

/** Empties records, preferences and the cache, then saves `seed`. Call it in `beforeEach`. */
export function resetStore(seed?: Change): void {
  publishAfter(() => recordStore.journal.erase());
  erasePreferences('preferences');
  erasePreferences('device');
  cacheStore.clear();
  const result = seed && commit(seed);
  if (result && !result.ok) throw new Error(`The seed was refused: ${JSON.stringify(result.refusal)}`);
}
