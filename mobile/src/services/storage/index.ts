import { nowIso } from '../clock';
import { newId } from '../ids';
import { createCacheStore } from './cacheStore';
import {
  CAPACITY,
  openArea,
  openCacheShelf,
  openDurableShelf,
  openMarker,
  openReportShelves,
  reportTurns,
} from './platform';
import type { Device } from './storage';

export const RECORDS_AREA = 'records';

/** The last quotes, which the first frame needs at once. Like the replies, they are the first thing to go. */
export const quotesArea = openArea('cache');

/** Every other reply of the market. Thirty years of one symbol's closes take about 300,000 characters. */
export const cacheStore = createCacheStore(openCacheShelf, { pinned: 150_000_000, others: 16_000_000 });

/** Where the investor's own records are kept. */
export const device: Device = {
  area: openArea(RECORDS_AREA),
  marker: openMarker(),
  secondShelf: openDurableShelf('records'),
  openReportShelves,
  reportTurns,
  capacity: CAPACITY,
  writer: newId().slice(0, 8),
  dropQuotes: quotesArea.clearAll,
  dropReplies: cacheStore.erase,
  now: nowIso,
};
