import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { DownloadError, fetchFromFeed, type Feed } from './feed';
import type { PriceStore } from './priceStore';

const AT_ONCE = 3;
const MAX_WAITING = 2000;
const MINUTE = 60_000;
const SYMBOL_PAUSE_MS = {
  failed: MINUTE,
  rateLimited: 0,
  unknownSymbol: 10 * MINUTE,
  noPrices: 10 * MINUTE,
  unusable: 10 * MINUTE,
};
const FEED_PAUSE_MS = 2 * MINUTE;
const RATE_LIMIT_PAUSE_MS = 15 * MINUTE;
const LONGEST_PAUSE_MS = 24 * 60 * MINUTE;
const FAILURES_BEFORE_PAUSE = 3;

export interface Download {
  /** Never rejects. */
  done: Promise<void>;
  askedAt: number;
  /** There is no file to serve meanwhile. */
  isFirst: boolean;
}

export interface Downloader {
  /** The download under way, which it starts if the file needs one and the feed is not being left alone. */
  start(symbol: string, isUrgent: boolean): Download | undefined;
  isUnderWay(symbol: string): boolean;
  /** Why a symbol has no file. */
  failure(symbol: string): DownloadError | undefined;
}

interface Pause {
  until: number;
  error: DownloadError;
}

interface DownloaderOptions {
  feed: Feed;
  store: PriceStore;
  now: () => number;
  /** Told each new cause of failure, in words that name no symbol. */
  warn: (cause: string) => void;
}

export function createDownloader({ feed, store, now, warn }: DownloaderOptions): Downloader {
  const queue = new PQueue({ concurrency: AT_ONCE });
  const underWay = new Map<string, Download>();
  const symbolPauses = new LRUCache<string, Pause>({ max: 10_000 });
  let feedPause: Pause | undefined;
  let failuresInARow = 0;
  let lastCause = '';

  const pausedBy = (symbol: string): DownloadError | undefined =>
    [symbolPauses.get(symbol), feedPause].find((pause) => pause && now() < pause.until)?.error;

  function noteFailure(symbol: string, error: DownloadError, isFirst: boolean): void {
    const { kind, message, retryAfterMs } = error;
    const pauseFeed = (ms: number): void => {
      const until = now() + Math.min(ms, LONGEST_PAUSE_MS);
      if (until > (feedPause?.until ?? 0)) feedPause = { until, error: new DownloadError('failed', message) };
    };
    symbolPauses.set(symbol, { until: now() + SYMBOL_PAUSE_MS[kind], error });
    if (kind === 'rateLimited') pauseFeed(Math.max(RATE_LIMIT_PAUSE_MS, retryAfterMs));
    // A feed that has served a symbol before and now sends text is refusing.
    const isFeedsFault = kind === 'failed' || (kind === 'noPrices' && !isFirst);
    if (isFeedsFault && ++failuresInARow >= FAILURES_BEFORE_PAUSE) pauseFeed(FEED_PAUSE_MS);
    if (message !== lastCause) warn(message);
    lastCause = message;
  }

  async function download(symbol: string, isFirst: boolean): Promise<void> {
    try {
      if (pausedBy(symbol)) return;
      if (store.lacksRoomFor(symbol))
        throw new DownloadError('unusable', 'the data folder is full; delete the files of unused symbols');
      store.save(symbol, await fetchFromFeed(feed, symbol));
      failuresInARow = 0;
    } catch (error) {
      const failure =
        error instanceof DownloadError ? error : new DownloadError('unusable', 'the reply could not be read');
      noteFailure(symbol, failure, isFirst);
    }
  }

  function start(symbol: string, isUrgent: boolean): Download | undefined {
    if (underWay.has(symbol)) return underWay.get(symbol);
    const need = store.need(symbol);
    if (!need || pausedBy(symbol) || queue.size >= MAX_WAITING) return undefined;
    const isFirst = need === 'missing';
    const priority = 2 * Number(isUrgent) + Number(isFirst);
    const done = queue
      .add(() => download(symbol, isFirst), { priority })
      .finally(() => underWay.delete(symbol));
    underWay.set(symbol, { done, askedAt: now(), isFirst });
    return underWay.get(symbol);
  }

  function failure(symbol: string): DownloadError | undefined {
    if (store.need(symbol) !== 'missing') return undefined;
    return pausedBy(symbol) ?? new DownloadError('failed', 'too many downloads are waiting');
  }

  return { start, isUnderWay: (symbol) => underWay.has(symbol), failure };
}
