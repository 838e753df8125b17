import { MarketError } from '@stock-research/market/marketData';
import { LRUCache } from 'lru-cache';
import { readFileSync, realpathSync, statSync, type Stats } from 'node:fs';
import { join, sep } from 'node:path';
import { FileError } from './fileError';

export const MAX_FILE_BYTES = 16 * 1024 * 1024;
/** File times are coarse, so a second write this soon after the first could leave them as they were. */
const SETTLING_MS = 25;

const seenThisTurn = new Map<string, { stats: Stats; version: string }>();

/**
 * `version` is equal for as long as the file or folder is unchanged. Requests that arrive together share one
 * look at the disk, which would otherwise be half the cost of a quote.
 */
export function lookAt(path: string): { stats: Stats; version: string } {
  if (!seenThisTurn.has(path)) {
    const stats = statSync(path);
    const { ino, size, mtimeMs, ctimeMs } = stats;
    const isSettled = Math.abs(Date.now() - ctimeMs) > SETTLING_MS;
    const version = `${ino} ${size} ${mtimeMs} ${ctimeMs} ${isSettled ? '' : performance.now()}`;
    if (seenThisTurn.size === 0) setImmediate(() => seenThisTurn.clear());
    seenThisTurn.set(path, { stats, version });
  }
  return seenThisTurn.get(path)!;
}

export function unreadable(name: string, { message, line }: FileError): MarketError {
  return new MarketError('unreadableFile', `${name}${line ? `, line ${line}` : ''}: ${message}.`);
}

/** Says what the system refused without the path, which is not for clients to know. */
export function asFileError(error: unknown): FileError {
  if (error instanceof FileError) return error;
  const { code } = error as NodeJS.ErrnoException;
  if (!code) throw error;
  return new FileError(`it cannot be opened (${code})`);
}

function readText(folder: string, name: string, stats: Stats): string {
  const path = realpathSync(join(folder, name));
  if (!path.startsWith(join(folder, sep))) throw new FileError('it is a link to a file outside the folder');
  if (!stats.isFile()) throw new FileError('it is not a file');
  if (stats.size > MAX_FILE_BYTES)
    throw new FileError(`it is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB`);
  return new TextDecoder().decode(readFileSync(path));
}

type Entry<Value> = { version: string; size: number } & ({ value: Value } | { error: FileError });

export interface CacheLimit {
  maxSize: number;
  sizeOf(fileBytes: number): number;
}

/** Reads the one file of `names`, again only when it has changed. Throws a `MarketError` that names the file. */
export type FileReader<Value> = (names: readonly string[]) => Value;

export function cachedReader<Value>(
  folder: string,
  parse: (text: string) => Value,
  limit: CacheLimit,
): FileReader<Value> {
  const cache = new LRUCache<string, Entry<Value>>({
    maxSize: limit.maxSize,
    sizeCalculation: ({ size }) => size,
  });

  function entryOf(name: string): Entry<Value> {
    const { stats, version } = lookAt(`${folder}${sep}${name}`);
    let entry = cache.get(name);
    if (entry?.version === version) return entry;
    try {
      entry = { version, size: limit.sizeOf(stats.size), value: parse(readText(folder, name, stats)) };
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      entry = { version, size: limit.sizeOf(0), error };
    }
    cache.set(name, entry);
    return entry;
  }

  return ([name = '', rival]) => {
    try {
      if (rival) throw new FileError(`${rival} is there for the same data; keep one of them`);
      const entry = entryOf(name);
      if ('error' in entry) throw entry.error;
      return entry.value;
    } catch (error) {
      throw unreadable(name, asFileError(error));
    }
  };
}
