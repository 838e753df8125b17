import type { Day } from '@stock-research/market/day';
import type { ReportedSplit } from '@stock-research/market/schemas';
import { realpathSync } from 'node:fs';
import { listDirectory, type Directory } from './directory';
import { cachedReader, lookAt, upToFiles, type CacheLimit, type FileReader } from './fileCache';
import { asFileError, unreadable } from './fileError';
import { JSON_READERS } from './jsonFiles';
import type { DailyCloses } from '../../prices/series';
import { lastCloseOf, type LastClose } from './lastClose';
import { readPriceFile, type FilePrices } from './priceFile';
import type { Interval } from './priceRows';
import { readSplitsFile, type GivenSplits } from './splitsFile';
import { readSymbolsFile, type Listings } from './symbolsFile';

const MEGABYTE = 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
const EVERY_SYMBOL = upToFiles(100_000);

/** What is read from a file takes about as much memory as its text. */
const upToMegabytes = (megabytes: number): CacheLimit => ({
  maxSize: megabytes * MEGABYTE,
  sizeOf: (fileBytes) => fileBytes + ENTRY_OVERHEAD_BYTES,
});
const BYTES_PER_BAR = { daily: 80, intraday: 160, closes: 32 };
const pricesUpTo = (megabytes: number, kind: keyof typeof BYTES_PER_BAR): CacheLimit<DailyCloses> => ({
  maxSize: megabytes * MEGABYTE,
  sizeOf: (_, prices) =>
    Math.min(megabytes * MEGABYTE, (prices?.times.length ?? 0) * BYTES_PER_BAR[kind] + ENTRY_OVERHEAD_BYTES),
});

type PriceReader<Value> = FileReader<Value, ReportedSplit[]>;

type JsonReaders = {
  [Kind in keyof typeof JSON_READERS]: FileReader<ReturnType<(typeof JSON_READERS)[Kind]>>;
};

/** The operator's files. Each is read when first needed, and again when it changes. */
export interface DataFolder extends JsonReaders {
  path: string;
  now(): number;
  today(): Day;
  directory(): Directory;
  symbols: FileReader<Listings>;
  splits: FileReader<GivenSplits>;
  prices: Record<Interval, PriceReader<FilePrices>>;
  /** Kept apart from the bars, so that the histories of a hundred holdings fit in memory. */
  closes: PriceReader<DailyCloses>;
  lastClose: Record<Interval, PriceReader<LastClose>>;
}

export function openDataFolder(folder: string, now: () => number = Date.now): DataFolder {
  const path = realpathSync(folder);
  const today = (): Day => new Date(now()).toISOString().slice(0, 10);
  const prices = (interval: Interval, megabytes: number): PriceReader<FilePrices> =>
    cachedReader(
      path,
      (text, _, splits) => readPriceFile(text, interval, today(), splits),
      pricesUpTo(megabytes, interval),
    );
  // A holding's history is asked for right after its quote, so one reading serves both.
  const closes = cachedReader(
    path,
    (text, writtenAt, splits?: ReportedSplit[]) => {
      const bars = readPriceFile(text, 'daily', today(), splits);
      const { open, high, low, volume, ...rest } = bars;
      return { ...rest, lastClose: lastCloseOf(bars, writtenAt) };
    },
    pricesUpTo(32, 'closes'),
  );
  const json = <Value>(read: (text: string) => Value): FileReader<Value> =>
    cachedReader(path, read, upToMegabytes(17));

  let listed: { version: string; directory: Directory } | undefined;
  function directory(): Directory {
    try {
      const { version } = lookAt(path);
      if (listed?.version !== version) listed = { version, directory: listDirectory(path) };
      return listed.directory;
    } catch (error) {
      throw unreadable('The data folder', asFileError(error));
    }
  }

  return {
    path,
    now,
    today,
    directory,
    symbols: cachedReader(path, readSymbolsFile, upToFiles(1)),
    splits: cachedReader(path, (text) => readSplitsFile(text, today()), upToFiles(1)),
    prices: { daily: prices('daily', 8), intraday: prices('intraday', 20) },
    closes,
    lastClose: {
      daily: closes.part(({ lastClose }) => lastClose, EVERY_SYMBOL),
      intraday: cachedReader(
        path,
        (text, writtenAt, splits) => lastCloseOf(readPriceFile(text, 'intraday', today(), splits), writtenAt),
        EVERY_SYMBOL,
      ),
    },
    quotes: json(JSON_READERS.quotes),
    ipos: json(JSON_READERS.ipos),
    economic: json(JSON_READERS.economic),
    news: json(JSON_READERS.news),
    fundamentals: json(JSON_READERS.fundamentals),
    analysts: json(JSON_READERS.analysts),
    options: json(JSON_READERS.options),
  };
}
