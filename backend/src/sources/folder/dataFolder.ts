import type { Day } from '@stock-research/market/day';
import { realpathSync } from 'node:fs';
import type { DailyPrices } from '../../prices/series';
import { listDirectory, type Directory } from './directory';
import { asFileError, cachedReader, unreadable, lookAt, type CacheLimit, type FileReader } from './fileCache';
import { JSON_READERS } from './jsonFiles';
import { lastCloseOf, type LastClose } from './lastClose';
import { readPriceFile } from './priceFile';
import type { Interval } from './priceRows';
import { readSymbolsFile, type Listings } from './symbolsFile';

const MEGABYTE = 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

/** What is read from a file takes about as much memory as its text. */
const upToMegabytes = (megabytes: number): CacheLimit => ({
  maxSize: megabytes * MEGABYTE,
  sizeOf: (fileBytes) => fileBytes + ENTRY_OVERHEAD_BYTES,
});
const upToFiles = (files: number): CacheLimit => ({ maxSize: files, sizeOf: () => 1 });

type JsonReaders = {
  [Kind in keyof typeof JSON_READERS]: FileReader<ReturnType<(typeof JSON_READERS)[Kind]>>;
};

/** The operator's files. Each is read when first needed, and again when it changes. */
export interface DataFolder extends JsonReaders {
  path: string;
  today(): Day;
  directory(): Directory;
  symbols: FileReader<Listings>;
  prices: Record<Interval, FileReader<DailyPrices>>;
  lastClose: Record<Interval, FileReader<LastClose>>;
}

export function openDataFolder(folder: string, now: () => number = Date.now): DataFolder {
  const path = realpathSync(folder);
  const today = (): Day => new Date(now()).toISOString().slice(0, 10);
  const prices = (interval: Interval, megabytes: number): FileReader<DailyPrices> =>
    cachedReader(path, (text) => readPriceFile(text, interval, today()), upToMegabytes(megabytes));
  const lastClose = (interval: Interval): FileReader<LastClose> =>
    cachedReader(path, (text) => lastCloseOf(readPriceFile(text, interval, today())), upToFiles(100_000));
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
    today,
    directory,
    symbols: cachedReader(path, readSymbolsFile, upToFiles(1)),
    prices: { daily: prices('daily', 24), intraday: prices('intraday', 17) },
    lastClose: { daily: lastClose('daily'), intraday: lastClose('intraday') },
    quotes: json(JSON_READERS.quotes),
    ipos: json(JSON_READERS.ipos),
    economic: json(JSON_READERS.economic),
    news: json(JSON_READERS.news),
    fundamentals: json(JSON_READERS.fundamentals),
    analysts: json(JSON_READERS.analysts),
    options: json(JSON_READERS.options),
  };
}
