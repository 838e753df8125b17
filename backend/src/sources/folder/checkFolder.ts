import { MarketError } from '@stock-research/market/marketData';
import { setTimeout } from 'node:timers/promises';
import type { DataFolder } from './dataFolder';
import type { FileKind } from './directory';
import { unreadable } from './fileCache';
import { FileError } from './fileError';

const BUSY_MS = 20;

function faultsOf(folder: DataFolder, kind: FileKind, names: string[]): string[] {
  try {
    if (kind === 'symbols') {
      const badRows = [...folder.symbols(names).values()].filter((row) => row instanceof FileError);
      return badRows.map((row) => unreadable(names[0]!, row).message);
    }
    if (kind === 'daily') folder.lastClose.daily(names);
    else if (kind === '1m' || kind === '5m') folder.lastClose.intraday(names);
    else folder[kind](names);
    return [];
  } catch (error) {
    if (error instanceof MarketError) return [error.message];
    throw error;
  }
}

/**
 * Reads every file once and yields what is wrong with each bad one, which also readies every quote. It rests
 * for as long as it works, so that the server answers meanwhile.
 */
export async function* checkFolder(folder: DataFolder): AsyncGenerator<string> {
  const { shared, bySymbol, misnamed } = folder.directory();
  for (const name of misnamed) yield `${name}: the name is not SYMBOL.csv or another that is read.`;

  let busySince = performance.now();
  for (const files of [shared, ...bySymbol.values()]) {
    for (const [kind, names] of Object.entries(files)) yield* faultsOf(folder, kind as FileKind, names);
    const busyMs = performance.now() - busySince;
    if (busyMs > BUSY_MS) {
      await setTimeout(busyMs);
      busySince = performance.now();
    }
  }
}
