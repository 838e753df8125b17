import pLimit from 'p-limit';
import type { Journal } from './journal';
import { itemsOf, readerOf, type KeyValueStore, type StoreReader } from './keyValue';
import { isCommitKey, isJournalKey, POINTER_KEY, readPointer, type Pointer } from './layout';
import { isLater, mergeCopies, type Items } from './mergeCopies';
import { unseal } from './seal';
import { succeeds, writeToShelf, type Shelf } from './shelf';
import { writeMakingRoom, type Write } from './space';

interface Options {
  area: KeyValueStore;
  shelf: Shelf;
  dropQuotes(): void;
  dropReplies(): Promise<unknown>;
  /** Called after every attempt to write to the shelf. */
  onCopied(copied: boolean): void;
}

const journalItems = (area: StoreReader): Map<string, string> =>
  new Map([...itemsOf(area)].filter(([key]) => isJournalKey(key)));

/** The writes that give `target` all of `items`. The pointer comes last, after the keys that it names. */
function writesToGive(target: Items, items: Items): Write[] {
  const writes = [...items].filter(([key, value]) => target.get(key) !== value);
  return writes.sort(([a], [b]) => Number(a === POINTER_KEY) - Number(b === POINTER_KEY));
}

/**
 * Repeats every write of the journal on a shelf outside MMKV, starting in the same turn. MMKV can come back empty,
 * and a browser can take minutes to put localStorage on the disk.
 */
export class SecondCopy {
  /** The area, with its writes repeated. */
  readonly store: KeyValueStore;
  private readonly unwritten = new Map<string, string | undefined>();
  private readonly inTurn = pLimit(1);
  /** Nothing is written to a shelf that has not been read: it may hold the only copy. */
  private joined = false;
  private flushWaiting = false;
  private journal: Journal | undefined;

  constructor(private readonly options: Options) {
    const { area } = options;
    this.store = {
      ...area,
      set: (key, value) => {
        area.set(key, value);
        this.repeat(key, value);
      },
      remove: (key) => {
        area.remove(key);
        this.repeat(key, undefined);
      },
    };
  }

  /** Brings each copy up to the other, then lets the journal open. It never rejects. */
  join(journal: Journal): Promise<void> {
    this.journal = journal;
    return this.inTurn(() => this.merge(journal));
  }

  /** Resolves to whether the shelf has everything that was written before the call. */
  flush(): Promise<boolean> {
    this.flushWaiting = true;
    return this.inTurn(async () => {
      this.flushWaiting = false;
      if (this.unwritten.size === 0) return true;
      if (!this.joined && this.journal) await this.merge(this.journal);
      const copied = this.joined && (await this.writeOut());
      this.options.onCopied(copied);
      return copied;
    });
  }

  /** Starts the shelf afresh, so that its files hold nothing that was removed. False if they still may. */
  async scrub(): Promise<boolean> {
    await this.flush();
    const scrubbed = await this.inTurn(() => succeeds(this.options.shelf.erase()));
    this.give(journalItems(this.options.area));
    await this.flush();
    return scrubbed || !this.joined;
  }

  private repeat(key: string, value: string | undefined): void {
    if (!isJournalKey(key)) return;
    this.unwritten.delete(key);
    this.unwritten.set(key, value);
    if (!this.flushWaiting) void this.flush();
  }

  private give(items: Items, shelved: Items = new Map()): void {
    for (const [key, value] of writesToGive(shelved, items)) this.repeat(key, value);
  }

  private async writeOut(): Promise<boolean> {
    // In the journal's own order, but nothing is removed until the last pointer has stopped naming it.
    const writes = [...this.unwritten].sort(
      ([, a], [, b]) => Number(a === undefined) - Number(b === undefined),
    );
    if (!(await writeToShelf(this.options.shelf, writes, [this.options.dropReplies]))) return false;
    for (const [key, value] of writes) if (this.unwritten.get(key) === value) this.unwritten.delete(key);
    return true;
  }

  private async merge(journal: Journal): Promise<void> {
    const upToDate = await this.compare(journal).catch(() => undefined);
    this.joined ||= upToDate !== undefined;
    journal.release(upToDate ?? true);
  }

  /** Usually the shelf has nothing new, and its list of keys shows that. Resolves to false when the area has no room. */
  private async compare(journal: Journal): Promise<boolean> {
    const { area, shelf } = this.options;
    const [allKeys, [pointerText]] = await Promise.all([shelf.keys(), shelf.read([POINTER_KEY])]);
    const keys = allKeys.filter(isJournalKey);
    const own = new Set(area.getAllKeys().filter(isJournalKey));
    const later = isLater(unseal<Pointer>(pointerText), readPointer(area));
    if (keys.length > 0 && (later || !journal.copy || keys.some((key) => !own.has(key)))) {
      const values = await shelf.read(keys);
      const found = keys.flatMap((key, index) =>
        values[index] === undefined ? [] : [[key, values[index]] as const],
      );
      return this.takeIn(new Map(found), journal);
    }
    for (const key of keys) if (key !== POINTER_KEY || pointerText === area.getString(key)) own.delete(key);
    this.give(new Map([...own].map((key) => [key, area.getString(key)!])));
    return true;
  }

  /** Where even the two together are not whole, neither loses a key: the recovery screen needs them all. */
  private takeIn(shelved: Items, journal: Journal): boolean {
    const { area, dropQuotes } = this.options;
    const own = journalItems(area);
    const merged = mergeCopies(own, shelved);
    // No checkpoint on the shelf can hold a commit that has not reached it, whatever its number.
    for (const [key, value] of this.unwritten) if (value && isCommitKey(key)) merged.set(key, value);
    const whole = journal.wouldOpen(readerOf(merged));
    if (whole) {
      for (const key of own.keys()) if (!merged.has(key)) area.remove(key);
      this.unwritten.clear();
      this.give(merged, shelved);
      for (const key of shelved.keys()) if (!merged.has(key)) this.repeat(key, undefined);
    }
    return writeMakingRoom(area, writesToGive(own, merged), [dropQuotes]);
  }
}
