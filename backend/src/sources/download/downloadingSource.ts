import { MarketError, type MarketData } from '@stock-research/market/marketData';
import { normalizeSymbol, symbolSchema } from '@stock-research/market/schemas';
import { setTimeout } from 'node:timers/promises';
import { isIntraday } from '../../prices/replies';
import type { DataFolder } from '../folder/dataFolder';
import { createFolderSource } from '../folder/folderSource';
import type { Interval } from '../folder/priceRows';
import { createDownloader, type Download, type Downloader } from './downloader';
import { openPriceStore } from './priceStore';

/** Short of the app's 10 s and a relay's 8 s, so that they hear why. */
const PATIENCE_MS = 6000;
/** A list has its old files to show, and is asked for again soon. */
const LIST_REFRESH_SHARE = 1 / 3;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const RETRY_SECONDS = 1;
/** Any client can ask for any symbol, so the disk needs a bound. */
const MAX_SYMBOLS = 10_000;

interface DownloadOptions {
  /** The address of each interval's feed. */
  templates: Partial<Record<Interval, string>>;
  key?: string;
  warn?: (cause: string) => void;
  /** How long a request waits for a download. */
  patienceMs?: number;
  timeoutMs?: number;
  maxSymbols?: number;
}

const stillDownloading = (): MarketError =>
  new MarketError('downloading', 'The prices are being downloaded. Ask again shortly.', RETRY_SECONDS);

/** The folder source, with each price file downloaded when it is asked for and is missing or due. */
export function createDownloadingSource(folder: DataFolder, options: DownloadOptions): MarketData {
  const {
    templates,
    key = '',
    warn = () => {},
    patienceMs = PATIENCE_MS,
    timeoutMs = DOWNLOAD_TIMEOUT_MS,
    maxSymbols = MAX_SYMBOLS,
  } = options;
  const { now } = folder;
  const files = createFolderSource(folder);
  const [daily, intraday] = (['daily', 'intraday'] as const).map((interval): Downloader | undefined => {
    const template = templates[interval];
    if (!template) return undefined;
    return createDownloader({
      feed: { template, key, timeoutMs },
      store: openPriceStore(folder, interval, maxSymbols),
      now,
      warn,
    });
  });
  const isInFolder = (symbol: string): boolean => folder.directory().bySymbol.has(symbol);
  const lacksFile = (symbol: string): boolean => !folder.directory().bySymbol.get(symbol)?.daily;
  const isAwaited = (symbol: string): boolean => Boolean(daily?.isUnderWay(symbol)) && lacksFile(symbol);

  async function waitFor(download: Download | undefined, until: number): Promise<void> {
    if (!download || until <= now()) return;
    const finished = new AbortController();
    await Promise.race([download.done, setTimeout(until - now(), undefined, { signal: finished.signal })]);
    finished.abort();
  }

  /** Waits a while for the symbols' downloads. Where older prices can be served, a slow one holds up only its first request. */
  async function bringUpToDate(symbols: string[], withIntraday = false): Promise<void> {
    const isUrgent = symbols.length === 1;
    const deadline = now() + patienceMs;
    const refreshWait = (download?: Download): Promise<void> =>
      waitFor(
        download,
        Math.min(deadline, (download?.askedAt ?? 0) + patienceMs * (isUrgent ? 1 : LIST_REFRESH_SHARE)),
      );
    await Promise.all(
      symbols.map(async (symbol) => {
        const days = daily?.start(symbol, isUrgent);
        if (days?.isFirst) await waitFor(days, deadline);
        const minutes = withIntraday && isInFolder(symbol) ? intraday?.start(symbol, isUrgent) : undefined;
        await Promise.all([refreshWait(days), refreshWait(minutes)]);
      }),
    );
  }

  /** Why a symbol has no daily file, unless the feed simply does not have it. */
  function obstacle(symbol: string): MarketError | undefined {
    if (isAwaited(symbol)) return stillDownloading();
    const failure = daily?.failure(symbol);
    if (!failure || failure.kind === 'unknownSymbol' || failure.kind === 'noPrices') return undefined;
    return new MarketError('downloadFailed', `${symbol} could not be downloaded: ${failure.message}.`);
  }

  function afterDownload<Query extends { symbol: string }, Reply>(
    call: (query: Query) => Promise<Reply>,
    withIntraday?: (query: Query) => boolean,
  ): (query: Query) => Promise<Reply> {
    return async (query) => {
      await bringUpToDate([query.symbol], withIntraday?.(query));
      const error = obstacle(query.symbol);
      if (error) throw error;
      return call(query);
    };
  }

  /** A company's lists are the operator's own files, and do not depend on its prices. */
  function whenKnown<Query extends { symbol: string }, Reply>(
    call: (query: Query) => Promise<Reply>,
  ): (query: Query) => Promise<Reply> {
    return async (query) => (isInFolder(query.symbol) ? call : afterDownload(call))(query);
  }

  return {
    ...files,
    info: async () => ({ ...(await files.info({})), downloads: Boolean(daily) }),
    async quote({ symbols }) {
      await bringUpToDate(symbols, true);
      const quotes = await files.quote({ symbols });
      if (quotes.length > 0) return quotes;
      const error = symbols.some(isAwaited)
        ? stillDownloading()
        : symbols.length === 1 && obstacle(symbols[0]!);
      if (error) throw error;
      return quotes;
    },
    bars: afterDownload(files.bars, ({ timeframe }) => isIntraday(timeframe)),
    history: afterDownload(files.history),
    async histories(query) {
      await bringUpToDate(query.symbols);
      const obstacles = new Map(query.symbols.map((symbol) => [symbol, obstacle(symbol)]));
      const batch = await files.histories({
        ...query,
        symbols: query.symbols.filter((symbol) => !obstacles.get(symbol)),
      });
      for (const [symbol, error] of obstacles) {
        if (error?.code === 'downloadFailed')
          batch.failures.push({ symbol, code: error.code, message: error.message });
      }
      if (obstacles.size > 0 && batch.histories.length + batch.failures.length === 0)
        throw stillDownloading();
      return batch;
    },
    async search({ q }) {
      const symbol = normalizeSymbol(q);
      const isNew = symbolSchema.safeParse(symbol).success && lacksFile(symbol);
      if (isNew) await bringUpToDate([symbol]);
      const error = isNew && obstacle(symbol);
      const matches = await files.search({ q });
      if (error && (error.code === 'downloading' || matches.length === 0)) throw error;
      return matches;
    },
    news: whenKnown(files.news),
    fundamentals: whenKnown(files.fundamentals),
    analysts: whenKnown(files.analysts),
    options: whenKnown(files.options),
  };
}
