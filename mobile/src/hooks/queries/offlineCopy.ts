import type { Quote, SourceInfo } from '@stock-research/market/schemas';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { hydrate, type DataTag, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSave, type PersistedClient } from '@tanstack/react-query-persist-client';
import { cacheStore } from '@/services/storage';
import { queryClient } from './client';

/*
 * The offline copy has two parts. The source's identity and the quotes are small, are read at start-up and are
 * never evicted by the rest. Every other reply is an entry of its own, written once and read when first needed.
 */

/** Raise it when the shape of a reply changes. */
const FORMAT = 1;
const MAX_SAVED_QUOTES = 1000;

/** By symbol. A null quote records that the source does not know the symbol. */
export type QuoteBook = Record<string, { quote: Quote | null; fetchedAt: number }>;

interface SavedReply<Data> {
  data: Data;
  fetchedAt: number;
}

export const sourceKey = ['source'] as QueryKey as DataTag<QueryKey, SourceInfo | null>;
export const quoteBookKey = ['quoteBook'] as QueryKey as DataTag<QueryKey, QuoteBook>;
const PINNED_KEYS: QueryKey[] = [sourceKey, quoteBookKey];
for (const key of PINNED_KEYS) queryClient.setQueryDefaults(key, { gcTime: Infinity });

const persister = createSyncStoragePersister({
  key: 'quotes',
  throttleTime: 0,
  storage: { ...cacheStore, setItem: (key, text) => cacheStore.setItem(key, text, { pinned: true }) },
});

const unwritten = new Map<string, SavedReply<unknown>>();
let owner = '';

function unlessDamaged<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** Starts an empty copy for the current address. */
export function discardOfflineCopy(): void {
  unwritten.clear();
  cacheStore.clear();
  queryClient.setQueryData(sourceKey, null, { updatedAt: 0 });
  queryClient.setQueryData(quoteBookKey, {}, { updatedAt: 0 });
}

/** Loads the quotes saved for `address`, in time for the first frame. A copy made for another is discarded. */
export function openOfflineCopy(address: string): void {
  owner = `${FORMAT} ${address}`;
  const saved = unlessDamaged(() => persister.restoreClient() as PersistedClient | undefined);
  if (saved?.buster === owner) hydrate(queryClient, saved.clientState);
  else discardOfflineCopy();
}

function newestQuotes(book: QuoteBook): QuoteBook {
  const newestFirst = Object.entries(book).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
  return Object.fromEntries(newestFirst.slice(0, MAX_SAVED_QUOTES));
}

export function saveSourceAndQuotes(): void {
  const book = queryClient.getQueryData(quoteBookKey);
  void persistQueryClientSave({
    queryClient,
    persister,
    buster: owner,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey }) => PINNED_KEYS.some(([name]) => name === queryKey[0]),
      serializeData: (data) => (data === book ? newestQuotes(data) : data),
    },
  });
}

// One entry a turn, so that a burst of long histories never holds up a frame for all of them.
function writeNext(): void {
  const [next] = unwritten;
  if (!next) return;
  const [name, reply] = next;
  unwritten.delete(name);
  cacheStore.setItem(name, JSON.stringify(reply));
  setTimeout(writeNext);
}

export function saveReply(name: string, data: unknown): void {
  if (unwritten.size === 0) setTimeout(writeNext);
  unwritten.set(name, { data, fetchedAt: Date.now() });
}

export function readSavedReply<Data>(name: string): SavedReply<Data> | undefined {
  const text = cacheStore.getItem(name);
  return text ? unlessDamaged(() => JSON.parse(text)) : undefined;
}
