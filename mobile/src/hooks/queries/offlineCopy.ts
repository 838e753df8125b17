import type { Quote, SourceInfo } from '@stock-research/market/schemas';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { hydrate, type DataTag, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSave, type PersistedClient } from '@tanstack/react-query-persist-client';
import { cacheStore, quotesArea } from '@/services/storage';
import { ownStorage } from '@/store/records';
import { queryClient } from './client';

/*
 * The offline copy has two parts. The source's identity and the quotes are small, and are read from MMKV at start-up.
 * Every other reply is an entry of its own in the cache store, written once and read when first needed.
 */

/** Raise it when the shape of a reply changes. */
const FORMAT = 1;
const MAX_SAVED_QUOTES = 1000;
/** About one symbol's thirty years. */
const CHARACTERS_PER_TURN = 300_000;

/** By symbol. A null quote records that the source does not know the symbol. */
export type QuoteBook = Record<string, { quote: Quote | null; fetchedAt: number }>;

interface SavedReply<Data> {
  data: Data;
  fetchedAt: number;
  /** The two parts reach the disk at different times, so each reply names its address and data set. */
  origin: string;
}

export const sourceKey = ['source'] as QueryKey as DataTag<QueryKey, SourceInfo | null>;
export const quoteBookKey = ['quoteBook'] as QueryKey as DataTag<QueryKey, QuoteBook>;
const PINNED_KEYS: QueryKey[] = [sourceKey, quoteBookKey];
for (const key of PINNED_KEYS) queryClient.setQueryDefaults(key, { gcTime: Infinity });

const persister = createSyncStoragePersister({
  key: 'item.quotes',
  throttleTime: 0,
  storage: {
    getItem: (key) => quotesArea.getString(key) ?? null,
    setItem(key, text) {
      for (const other of quotesArea.getAllKeys()) if (other !== key) quotesArea.remove(other);
      quotesArea.set(key, text);
    },
    removeItem: (key) => void quotesArea.remove(key),
  },
});

const unwritten = new Map<string, SavedReply<unknown>>();
let writing = false;
let owner = '';

const currentOrigin = (): string => `${owner} ${queryClient.getQueryData(sourceKey)?.dataset}`;
const isHeld = (symbol: string): boolean => ownStorage.read().ledger.current.positions.has(symbol);
const isOfHolding = (name: string): boolean => name.startsWith('history ') && isHeld(name.split(' ')[1]!);

function unlessDamaged<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

function startEmpty(): void {
  unwritten.clear();
  writing = false;
  queryClient.setQueryData(sourceKey, null, { updatedAt: 0 });
  queryClient.setQueryData(quoteBookKey, {}, { updatedAt: 0 });
}

export function discardOfflineCopy(): void {
  startEmpty();
  quotesArea.clearAll();
  quotesArea.scrub();
  void cacheStore.erase();
}

/** Loads the quotes saved for `address`, in time for the first frame. A copy made for another is discarded. */
export function openOfflineCopy(address: string): void {
  owner = `${FORMAT} ${address}`;
  const saved = unlessDamaged(() => persister.restoreClient() as PersistedClient | undefined);
  if (saved?.buster === owner) hydrate(queryClient, saved.clientState);
  else if (saved) discardOfflineCopy();
  else startEmpty();
}

/** Those of the holdings, and the newest of the rest. */
function quotesToSave(book: QuoteBook): QuoteBook {
  const newestFirst = Object.entries(book).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
  return Object.fromEntries(
    newestFirst.filter(([symbol], rank) => rank < MAX_SAVED_QUOTES || isHeld(symbol)),
  );
}

export function saveSourceAndQuotes(): void {
  const book = queryClient.getQueryData(quoteBookKey);
  void persistQueryClientSave({
    queryClient,
    persister,
    buster: owner,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey }) => PINNED_KEYS.some(([name]) => name === queryKey[0]),
      serializeData: (data) => (data === book ? quotesToSave(data) : data),
    },
  });
}

// Each write also rewrites the store's index, so several share one. A burst of them never holds up a frame for long.
async function writeNext(): Promise<void> {
  writing = unwritten.size > 0;
  if (!writing) return;
  const texts = new Map<string, string>();
  let room = CHARACTERS_PER_TURN;
  for (const [name, reply] of unwritten) {
    unwritten.delete(name);
    texts.set(name, JSON.stringify(reply));
    if ((room -= texts.get(name)!.length) <= 0) break;
  }
  await cacheStore.write(texts, isOfHolding);
  setTimeout(writeNext);
}

export function saveReply(name: string, data: unknown): void {
  if (!writing) setTimeout(writeNext);
  writing = true;
  unwritten.set(name, { data, fetchedAt: Date.now(), origin: currentOrigin() });
}

export async function readSavedReply<Data>(name: string): Promise<SavedReply<Data> | undefined> {
  const text = await cacheStore.read(name);
  const saved = text ? unlessDamaged<SavedReply<Data>>(() => JSON.parse(text)) : undefined;
  return saved?.origin === currentOrigin() ? saved : undefined;
}
