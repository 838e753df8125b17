import pLimit from 'p-limit';
import { seal, unseal } from './seal';
import { removalOf, succeeds, type Shelf } from './shelf';

/** Disposable text by name. Nothing rejects. */
export interface CacheStore {
  /** Names that are asked for in one turn are read together, and so are answered in one turn. */
  read(name: string): Promise<string | undefined>;
  /**
   * Makes room by dropping what was written longest ago. Pinned names have room of their own. False unless every
   * text, by name, was kept.
   */
  write(texts: ReadonlyMap<string, string>, isPinned: (name: string) => boolean): Promise<boolean>;
  erase(): Promise<boolean>;
}

interface Entry {
  name: string;
  size: number;
}

const INDEX_KEY = 'index';

const keyOf = (name: string): string => `item.${encodeURIComponent(name)}`;

/** `limits` are in characters. The shelf is opened when first needed. */
export function createCacheStore(
  openShelf: () => Shelf,
  limits: { pinned: number; others: number },
): CacheStore {
  const inTurn = pLimit(1);
  let opened: Shelf | undefined;
  const shelf = (): Shelf => (opened ??= openShelf());
  let batch: { keys: string[]; texts: Promise<(string | undefined)[]> } | undefined;

  async function readBatch(keys: string[]): Promise<(string | undefined)[]> {
    await Promise.resolve();
    batch = undefined;
    return shelf().read(keys);
  }

  async function read(name: string): Promise<string | undefined> {
    const keys = batch?.keys ?? [];
    batch ??= { keys, texts: readBatch(keys).catch(() => []) };
    const index = keys.push(keyOf(name)) - 1;
    return (await batch.texts)[index];
  }

  async function write(
    texts: ReadonlyMap<string, string>,
    isPinned: (name: string) => boolean,
  ): Promise<boolean> {
    const [present, [index]] = await Promise.all([shelf().keys(), shelf().read([INDEX_KEY])]);
    const roomOf = (name: string): keyof typeof limits => (isPinned(name) ? 'pinned' : 'others');
    const added = [...texts]
      .map(([name, text]) => ({ name, size: 2 * keyOf(name).length + text.length }))
      .filter(({ name, size }) => size <= limits[roomOf(name)])
      .reverse();
    const others = unseal<Entry[]>(index)?.filter(({ name }) => !added.some((entry) => entry.name === name));
    const room = { ...limits };
    const kept = [...added, ...(others ?? [])].filter(({ name, size }) => (room[roomOf(name)] -= size) >= 0);
    const written = added.filter((entry) => kept.includes(entry));
    if (written.length === 0) return false;

    const wanted = new Set([INDEX_KEY, ...kept.map((other) => keyOf(other.name))]);
    const evicted = present.filter((key) => !wanted.has(key)).map(removalOf);
    const puts = written.map(({ name }): [string, string] => [keyOf(name), texts.get(name)!]);
    await shelf().write([...evicted, [INDEX_KEY, seal(kept)], ...puts]);
    return written.length === texts.size;
  }

  return {
    read,
    write: (...entry) => inTurn(write, ...entry).catch(() => false),
    erase: () => inTurn(() => succeeds(shelf().erase())),
  };
}
