import { newId } from '../ids';
import { createCacheStore } from './cacheStore';
import { CACHE_CAPACITY, CAPACITY, openArea, openMarker } from './platform';
import { RecordStore } from './recordStore';

export const RECORDS_AREA = 'records';
export const recordsArea = openArea(RECORDS_AREA);

/** For market data. It lives in the room that records and reports leave, and is the first thing to go. */
export const cacheStore = createCacheStore(openArea('cache'), () =>
  Math.min(CACHE_CAPACITY, recordStore.journal.freeSpace),
);

export const recordStore: RecordStore = new RecordStore({
  store: recordsArea,
  marker: openMarker(),
  capacity: CAPACITY,
  writer: newId().slice(0, 8),
  dropCache: cacheStore.clear,
});
