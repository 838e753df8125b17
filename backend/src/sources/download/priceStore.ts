import { addDays } from '@stock-research/market/day';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { DataFolder } from '../folder/dataFolder';
import { meaningOfName } from '../folder/directory';
import { cachedReader, lookAgain, lookAt, MAX_FILE_BYTES, readText, upToFiles } from '../folder/fileCache';
import { FileError, unlessUnreadable } from '../folder/fileError';
import { interpretPrices } from '../folder/priceFile';
import type { Interval } from '../folder/priceRows';
import { readWrittenPrices, type WrittenPrices } from '../folder/writtenPrices';
import { isDownloaded, writeDownloaded } from './downloadedFile';
import { DownloadError } from './feed';
import { refreshedPrices, refuseCutRow } from './refreshedPrices';

const MINUTE = 60_000;
const FILES = {
  daily: { kind: 'daily', ending: '.csv', freshForMs: 240 * MINUTE },
  intraday: { kind: '5m', ending: '.5m.csv', freshForMs: 5 * MINUTE },
} as const;

/** The files of one interval that downloads keep filled. */
export interface PriceStore {
  /** Null where the file is fresh, or is not ours to write. */
  need(symbol: string): 'missing' | 'due' | null;
  /** The symbol is new, and the folder has as many as it may. */
  lacksRoomFor(symbol: string): boolean;
  /** Throws a `DownloadError`, and leaves the file as it was, unless the reply reads as its prices. */
  save(symbol: string, reply: string): void;
}

const lettersOf = (symbol: string): string => symbol.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** A feed may add its own suffix, as in `AAPL.US`, or drop ours. */
function isSameSymbol(asked: string, named: string): boolean {
  const withoutSuffix = (symbol: string): string => lettersOf(symbol.replace(/[.:=][^.:=]*$/, ''));
  const spellings = (symbol: string): string[] => [
    lettersOf(symbol),
    withoutSuffix(symbol),
    lettersOf(symbol.split(':').at(-1)!),
  ];
  return spellings(asked).some((spelling) => spellings(named).includes(spelling));
}

export function openPriceStore(folder: DataFolder, interval: Interval, maxSymbols: number): PriceStore {
  const { kind, ending, freshForMs } = FILES[interval];
  const isOurs = cachedReader(
    folder.path,
    (text, _, name?: string) => isDownloaded(name!, text),
    upToFiles(100_000),
  );
  const namesOf = (symbol: string): string[] | undefined => folder.directory().bySymbol.get(symbol)?.[kind];
  const read = (text: string): WrittenPrices => readWrittenPrices(text, interval, folder.today());

  function need(symbol: string): ReturnType<PriceStore['need']> {
    const name = symbol + ending;
    const names = namesOf(symbol);
    // SYMBOLS.csv and A.5M.csv would be read as something else.
    if (!names) return meaningOfName(name)?.symbol === symbol ? 'missing' : null;
    if (names[0] !== name || !unlessUnreadable(() => isOurs(names, name), false)) return null;
    return Math.abs(folder.now() - lookAt(join(folder.path, name)).stats.mtimeMs) > freshForMs ? 'due' : null;
  }

  function newText(symbol: string, replyText: string, old?: WrittenPrices): string {
    const reply = read(replyText);
    if (reply.symbol && !isSameSymbol(symbol, reply.symbol))
      throw new DownloadError('unusable', 'the reply is about another symbol');
    if (reply.rows.at(-1)!.time > addDays(folder.today(), 2))
      throw new DownloadError('unusable', 'the reply has days that are still to come');
    if (!/[\r\n]$/.test(replyText)) refuseCutRow(reply, old);
    const prices = old ? refreshedPrices(old, reply, interval) : reply;
    interpretPrices(prices, interval);
    const text = writeDownloaded(symbol + ending, prices);
    if (text.length > MAX_FILE_BYTES) throw new DownloadError('unusable', 'the file would grow too large');
    return text;
  }

  function save(symbol: string, reply: string): void {
    const name = symbol + ending;
    const path = join(folder.path, name);
    try {
      // The operator may have put a file there meanwhile.
      lookAgain();
      const state = need(symbol);
      if (!state) return;
      const old = state === 'due' ? read(readText(folder.path, name, lookAt(path).stats)) : undefined;
      writeFileAtomic.sync(path, newText(symbol, reply, old));
      lookAgain();
    } catch (error) {
      if (error instanceof FileError) throw new DownloadError('noPrices', 'the reply is not a price file');
      const { code } = error as NodeJS.ErrnoException;
      if (!code) throw error;
      throw new DownloadError('failed', `the data folder cannot be written to (${code})`);
    }
  }

  function lacksRoomFor(symbol: string): boolean {
    const { bySymbol } = folder.directory();
    return bySymbol.size >= maxSymbols && !bySymbol.has(symbol);
  }

  return { need, lacksRoomFor, save };
}
