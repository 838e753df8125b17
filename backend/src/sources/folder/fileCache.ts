import { LRUCache } from 'lru-cache';
import { isUtf8 } from 'node:buffer';
import { readFileSync, realpathSync, statSync, type Stats } from 'node:fs';
import { join, sep } from 'node:path';
import { asFileError, FileError, unreadable } from './fileError';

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
    if (seenThisTurn.size === 0) setImmediate(lookAgain);
    seenThisTurn.set(path, { stats, version });
  }
  return seenThisTurn.get(path)!;
}

/** For after a write, which the rest of this turn must see. */
export const lookAgain = (): void => seenThisTurn.clear();

const UTF_8 = new TextDecoder();
const NOT_UTF_8 =
  'it is not UTF-8 text; save it again as "CSV UTF-8" in a spreadsheet, or as UTF-8 in an editor';

function decode(bytes: Uint8Array): string {
  // UTF-16 without its mark would pass, with a zero in every other byte.
  if (bytes.includes(0) || !isUtf8(bytes)) throw new FileError(NOT_UTF_8);
  return UTF_8.decode(bytes);
}

export function readText(folder: string, name: string, stats: Stats): string {
  const path = realpathSync(join(folder, name));
  if (!path.startsWith(join(folder, sep))) throw new FileError('it is a link to a file outside the folder');
  if (!stats.isFile()) throw new FileError('it is not a file');
  if (stats.size > MAX_FILE_BYTES)
    throw new FileError(`it is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB`);
  return decode(readFileSync(path));
}

type Entry<Value> = { version: string; size: number } & ({ value: Value } | { error: FileError });

export interface CacheLimit<Value = unknown> {
  maxSize: number;
  sizeOf(fileBytes: number, value?: Value): number;
}

export const upToFiles = (files: number): CacheLimit => ({ maxSize: files, sizeOf: () => 1 });

/**
 * Reads the one file of `names`, again only when it has changed or the `given` facts that bear on it have.
 * Throws a `MarketError` that names the file.
 */
export type FileReader<Value, Given = never> = (names: readonly string[], given?: Given) => Value;

/** Throws a `FileError`. */
type Load<Value, Given> = (name: string, given?: Given) => Value;

function cachedByVersion<Value, Given>(
  folder: string,
  load: (name: string, stats: Stats, given?: Given) => Value,
  limit: CacheLimit<NoInfer<Value>>,
): Load<Value, Given> {
  const cache = new LRUCache<string, Entry<Value>>({
    maxSize: limit.maxSize,
    sizeCalculation: ({ size }) => size,
  });

  function entryOf(name: string, given?: Given): Entry<Value> {
    const { stats, version: onDisk } = lookAt(`${folder}${sep}${name}`);
    const version = given ? onDisk + JSON.stringify(given) : onDisk;
    let entry = cache.get(name);
    if (entry?.version === version) return entry;
    try {
      const value = load(name, stats, given);
      entry = { version, size: limit.sizeOf(stats.size, value), value };
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      entry = { version, size: limit.sizeOf(0), error };
    }
    cache.set(name, entry);
    return entry;
  }

  return (name, given) => {
    const entry = entryOf(name, given);
    if ('error' in entry) throw entry.error;
    return entry.value;
  };
}

function readerOf<Value, Given>(load: Load<Value, Given>): FileReader<Value, Given> {
  return ([name = '', rival], given) => {
    try {
      if (rival) throw new FileError(`${rival} is there for the same data; keep one of them`);
      return load(name, given);
    } catch (error) {
      throw unreadable(name, asFileError(error));
    }
  };
}

interface CachedReader<Value, Given> extends FileReader<Value, Given> {
  /** Reads a small part of the value, which stays cached after the whole has made room. */
  part<Part>(pick: (value: Value) => Part, limit: CacheLimit): FileReader<Part, Given>;
}

export function cachedReader<Value, Given = never>(
  folder: string,
  parse: (text: string, writtenAt: number, given?: Given) => Value,
  limit: CacheLimit<NoInfer<Value>>,
): CachedReader<Value, Given> {
  const whole = cachedByVersion(
    folder,
    (name, stats, given?: Given) => parse(readText(folder, name, stats), stats.mtimeMs, given),
    limit,
  );
  const part: CachedReader<Value, Given>['part'] = (pick, partLimit) =>
    readerOf(cachedByVersion(folder, (name, _, given?: Given) => pick(whole(name, given)), partLimit));
  return Object.assign(readerOf(whole), { part });
}
