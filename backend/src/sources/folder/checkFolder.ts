import { MarketError } from '@stock-research/market/marketData';
import type { ReportedSplit } from '@stock-research/market/schemas';
import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import type { DataFolder } from './dataFolder';
import type { FileKind } from './directory';
import { FileError, quoted, unlessUnreadable, unreadable } from './fileError';

const BUSY_MS = 20;
const MAX_RESTS = 50;
const SYMBOLS_NAMED = 10;

export interface Finding {
  /** `notice` is for a file that is served all the same, and `unused` for rows that apply to none. */
  kind: 'fault' | 'notice' | 'unused';
  text: string;
}

const fault = (text: string): Finding => ({ kind: 'fault', text });

/** A mistyped symbol would otherwise lose its split without a word. */
function unusedSplits(folder: DataFolder, names: string[]): Finding[] {
  const { bySymbol } = folder.directory();
  const unused = [...folder.splits(names).keys()].filter((symbol) => !bySymbol.has(symbol));
  const named = unused.slice(0, SYMBOLS_NAMED).map(quoted).join(', ');
  const more = unused.length > SYMBOLS_NAMED ? ` and ${unused.length - SYMBOLS_NAMED} more` : '';
  return named ? [{ kind: 'unused', text: `${names[0]}: no price file is named ${named}${more}.` }] : [];
}

function findingsOf(folder: DataFolder, kind: FileKind, names: string[], symbol?: string): Finding[] {
  try {
    if (kind === 'symbols' || kind === 'splits') {
      const badRows = [...folder[kind](names).values()].filter((row) => row instanceof FileError);
      const faults = badRows.map((row) => fault(unreadable(names[0]!, row).message));
      return kind === 'splits' ? [...faults, ...unusedSplits(folder, names)] : faults;
    }
    if (kind === 'daily' || kind === '1m' || kind === '5m') {
      const { notes } = folder.lastClose[kind === 'daily' ? kind : 'intraday'](
        names,
        givenSplits(folder, symbol!),
      );
      return notes.map((note) => ({ kind: 'notice', text: `${names[0]}: ${note}.` }));
    }
    folder[kind](names);
    return [];
  } catch (error) {
    if (error instanceof MarketError) return [fault(error.message)];
    throw error;
  }
}

/** What is wrong with `splits.csv` is listed once, under its own name. */
function givenSplits(folder: DataFolder, symbol: string): ReportedSplit[] | undefined {
  const names = folder.directory().shared.splits;
  const splits = names && unlessUnreadable(() => folder.splits(names).get(symbol), undefined);
  return splits instanceof FileError ? undefined : splits;
}

async function restUntilQuiet(ms: number): Promise<void> {
  for (let rests = 0; rests < MAX_RESTS; rests++) {
    const before = performance.eventLoopUtilization();
    await setTimeout(ms);
    if (performance.eventLoopUtilization(before).utilization < 0.5) return;
  }
}

/**
 * Reads every file once and yields what is wrong with it or was put right, which also readies every quote. It rests
 * for as long as it works, and longer while the server is busy with requests.
 */
export async function* checkFolder(folder: DataFolder): AsyncGenerator<Finding> {
  const { shared, bySymbol, misnamed } = folder.directory();
  for (const name of misnamed) yield fault(`${name}: the name is not SYMBOL.csv or another that is read.`);

  let busySince = performance.now();
  for (const [symbol, files] of [[undefined, shared] as const, ...bySymbol]) {
    for (const [kind, names] of Object.entries(files))
      yield* findingsOf(folder, kind as FileKind, names, symbol);
    const busyMs = performance.now() - busySince;
    if (busyMs > BUSY_MS) {
      await restUntilQuiet(busyMs);
      busySince = performance.now();
    }
  }
}
