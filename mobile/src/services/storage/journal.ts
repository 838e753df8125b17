import { NO_RECORDS } from '@/lib/records/changes';
import type { Records } from '@/lib/records/collections';
import { migrate, schemaVersion, type Migration } from '@/lib/versions/migrate';
import { LOG_BUDGET, sizeOfWayBack, withinBudget, withoutWayBack } from './changeLog';
import { advance, copyOf, keysOf, neededBodies, readCopy, unreadCommits, withCommit } from './copy';
import type { ChangeTest, Copy } from './copy';
import type { KeyValueStore, Marker, StoreReader } from './keyValue';
import { FIRST_CHECKPOINT_KEY, keyAt, keysSetAside, POINTER_KEY, readPointer } from './layout';
import { sealCheckpoint, sealCommit } from './layout';
import type { BodyKeys, Commit, Contents, Pointer, SetAside } from './layout';
import { findLastGoodCopy, markOf, nextSwitch, openStore, type Opened, type Source } from './opening';
import { seal } from './seal';
import { storedSetAside, withSetAside, type Occasion } from './setAside';
import { removeExcept, spaceFor, writeMakingRoom, type Write } from './space';

export interface JournalOptions {
  store: KeyValueStore;
  marker: Marker;
  /** Characters that the records, room for their next checkpoint and those set aside may take together. */
  capacity: number;
  /** Different in every running app or tab. */
  writer: string;
  dropCache(): void;
  accepts: ChangeTest;
  migrations?: readonly Migration[];
  /** Until `release`, a store that is not whole and up to date stays "opening" and is left alone. */
  held?: boolean;
}

type Switch = Pick<Pointer, 'setAside' | 'restored'>;

const CHECKPOINT_AFTER_COMMITS = 200;
const NO_BODIES: BodyKeys = new Map();

/** Keeps records in a key-value store so that every write is all or nothing. It knows no rule about them. */
export class Journal {
  state: Opened = { status: 'opening' };
  private pointerText: string | undefined;
  private hold: 'untilReleased' | 'behind' | undefined;
  private readonly source: Source;

  constructor(private readonly options: JournalOptions) {
    this.source = { ...options, version: schemaVersion(options.migrations) };
    this.hold = options.held ? 'untilReleased' : undefined;
    this.reopen();
  }

  get copy(): Copy | undefined {
    return this.state.status === 'ready' ? this.state.copy : undefined;
  }

  get pointer(): Pointer | undefined {
    return this.state.status === 'ready' ? this.state.pointer : undefined;
  }

  /** Whether `store` would open with every record that this device is known to have saved. */
  wouldOpen(store: StoreReader): boolean {
    return openStore({ ...this.source, store }).status === 'ready';
  }

  /** `upToDate` is false when there was no room to take in a newer second copy, so the store must not be shown. */
  release(upToDate: boolean): void {
    this.hold = upToDate ? undefined : 'behind';
    if (upToDate) this.refresh();
    else this.reopen();
  }

  /** Catches up with other tabs. */
  refresh(): void {
    const { store, accepts } = this.source;
    const { state } = this;
    if (state.status !== 'ready' || store.getString(POINTER_KEY) !== this.pointerText) return this.reopen();
    const unread = unreadCommits(store, state.copy);
    if (unread.length === 0) return;
    const inOrder = unread.every(({ number }, index) => number === state.copy.head + index + 1);
    const copy = inOrder ? advance(store, state.copy, accepts) : undefined;
    if (copy?.complete) this.state = { ...state, copy };
    else this.reopen();
  }

  /** Saves `commit`, which leads to `records`. False when there is no room. */
  append(commit: Commit, records: Records): boolean {
    if (this.state.status === 'unused') this.begin();
    const text = this.sealToFit(commit);
    const grows = Object.values(commit.change.put ?? {}).some((collection) => collection.length > 0);
    if (grows && !this.makeRoom(spaceFor(text.length))) return false;
    if (this.state.status !== 'ready') return false;

    const { pointer, copy } = this.state;
    const key = keyAt('commit', copy.line, copy.head + 1, this.options.writer);
    if (!this.write([[key, text]], copy)) return false;
    this.settle(pointer, {
      ...copy,
      ...withCommit(copy, commit),
      records,
      head: copy.head + 1,
      commits: [...copy.commits, key],
      size: copy.size + text.length,
    });
    return true;
  }

  get checkpointDue(): boolean {
    return (this.copy?.commits.length ?? 0) >= CHECKPOINT_AFTER_COMMITS;
  }

  /**
   * Folds the commits into a new checkpoint. They stay, with the old checkpoint, as the copy before.
   * A `lean` one makes room by giving up the undo of every logged change.
   */
  checkpoint({ lean = false } = {}): boolean {
    if (this.state.status !== 'ready' || (this.state.copy.commits.length === 0 && !lean)) return false;
    const { pointer, copy } = this.state;
    const present = new Set(this.options.store.getAllKeys());
    const folded = [...copy.folded, ...copy.commits].filter((key) => present.has(key));
    const contents = { ...copy, folded, log: lean ? copy.log.map(withoutWayBack) : copy.log };
    const { next, write } = this.checkpointOf(contents, copy.line, copy.head);
    return this.switchTo(next, [write], copy, pointer, pointer.switches);
  }

  /** Starts a new line with other records, and sets the present ones aside. */
  restore(records: Records, bodyKeys: BodyKeys, occasion: Occasion): boolean {
    if (this.state.status === 'unused') this.begin();
    const { pointer, copy } = this;
    const setAside = pointer && copy ? withSetAside(pointer, copy, occasion) : storedSetAside(this.source);
    return this.startLine(records, bodyKeys, copy ?? this.lastGoodCopy(), { setAside, restored: true });
  }

  /** Returns to records that were set aside. The present ones take their place, unless nothing would be lost. */
  bringBack({ keys: [checkpointKey] }: SetAside, occasion: Occasion): boolean {
    const { pointer, copy } = this;
    const all = pointer && copy ? withSetAside(pointer, copy, { ...occasion, byUndo: true }) : [];
    const setAside = all.filter(({ keys }) => keys[0] !== checkpointKey);
    const earlier = readCopy(this.source.store, checkpointKey!, this.source.accepts);
    if (setAside.length === all.length || !earlier?.complete) return false;
    if (earlier.version < this.source.version) return this.adopt(earlier, copy, setAside);
    return this.switchTo(earlier, [], copy, { setAside });
  }

  letGo({ keys: [checkpointKey] }: SetAside): boolean {
    const { pointer, copy } = this;
    if (!pointer || !copy) return false;
    const setAside = pointer.setAside?.filter(({ keys }) => keys[0] !== checkpointKey);
    if (!this.switchTo(copy, [], copy, { ...pointer, setAside })) return false;
    this.options.store.scrub();
    return true;
  }

  lastGoodCopy(): Copy | undefined {
    return findLastGoodCopy(this.source);
  }

  /** Makes a copy of any version the current one. */
  adopt(copy: Copy, before: Copy | undefined = copy, setAside = storedSetAside(this.source)): boolean {
    const records = migrate(copy.records, copy.version, this.options.migrations);
    const others = setAside.filter(({ keys }) => keys[0] !== copy.checkpointKey);
    return this.startLine(records, copy.bodyKeys, before, { setAside: others });
  }

  erase(): boolean {
    if (!this.startLine(NO_RECORDS, NO_BODIES, this.copy, {})) return false;
    removeExcept(this.options.store, keysOf(this.copy!));
    this.options.store.scrub();
    return true;
  }

  private get freeSpace(): number {
    const setAside = this.pointer?.setAside?.reduce((sum, { size }) => sum + size, 0) ?? 0;
    return this.options.capacity - setAside - spaceFor(this.copy?.size ?? 0);
  }

  private reopen(): void {
    const wasOpen = this.state.status === 'ready' || this.state.status === 'faulty';
    this.pointerText = this.source.store.getString(POINTER_KEY);
    this.state = openStore(this.source);
    const { copy } = this;
    const outdated = copy !== undefined && copy.version < this.source.version;
    if (this.hold === 'untilReleased') {
      if (!copy || outdated) this.state = { status: 'opening' };
    } else if (this.hold === 'behind' || (outdated && !this.upgrade(copy))) {
      this.state = { status: 'faulty', fault: 'notUpgraded' };
    } else if (wasOpen && this.state.status === 'unused') {
      this.state = { status: 'faulty', fault: 'vanished' };
    }
  }

  /** Version 1 kept the records from before a restore only while nothing else needed their room. */
  private upgrade(copy: Copy): boolean {
    return this.adopt(copy) || (copy.version === 1 && this.adopt(copy, copy, []));
  }

  /** Every tab would write exactly this, so it does not matter which is first. */
  private begin(): void {
    const { version } = this.source;
    const pointer: Pointer = { version, switches: 0, current: FIRST_CHECKPOINT_KEY, previous: [] };
    const checkpoint = sealCheckpoint({
      version,
      records: NO_RECORDS,
      bodyKeys: NO_BODIES,
      log: [],
      folded: [],
    });
    const writes: Write[] = [
      [FIRST_CHECKPOINT_KEY, checkpoint],
      [POINTER_KEY, seal(pointer)],
    ];
    if (this.write(writes, undefined)) this.reopen();
  }

  /** A change is never refused for the size of its way back, which then lasts only while the app is open. */
  private sealToFit(commit: Commit): string {
    const { logged } = commit;
    const fits = !logged || sizeOfWayBack(logged) <= Math.min(LOG_BUDGET, this.freeSpace / 4);
    return sealCommit(fits ? commit : { ...commit, logged: withoutWayBack(logged) });
  }

  /** Deleted records take room until the next checkpoint, and their ways back after it. */
  private makeRoom(size: number): boolean {
    if (size > this.options.capacity) return false;
    if (size <= this.freeSpace || (this.checkpoint() && size <= this.freeSpace)) return true;
    const waysBack = withinBudget(this.copy?.log ?? []).reduce(
      (sum, logged) => sum + sizeOfWayBack(logged),
      0,
    );
    return (
      size <= this.freeSpace + spaceFor(waysBack) && this.checkpoint({ lean: true }) && size <= this.freeSpace
    );
  }

  private checkpointOf(contents: Contents, line: number, head: number): { next: Copy; write: Write } {
    const key = keyAt('checkpoint', line, head, this.options.writer);
    const needed = { ...contents, bodyKeys: neededBodies(contents) };
    const text = sealCheckpoint(needed);
    return { next: copyOf(key, text.length, needed), write: [key, text] };
  }

  private startLine(records: Records, bodyKeys: BodyKeys, before: Copy | undefined, fields: Switch): boolean {
    const contents = { version: this.source.version, records, bodyKeys, log: [], folded: [] };
    const { next, write } = this.checkpointOf(contents, nextSwitch(this.source), 0);
    return spaceFor(next.size) <= this.options.capacity && this.switchTo(next, [write], before, fields);
  }

  private switchTo(
    next: Copy,
    writes: Write[],
    before: Copy | undefined,
    { setAside, restored }: Switch,
    switches = nextSwitch(this.source),
  ): boolean {
    const previous = before ? keysOf(before) : [];
    const pointer: Pointer = {
      version: next.version,
      switches,
      current: next.checkpointKey,
      previous,
      setAside,
      restored,
    };
    const text = seal(pointer);
    const needed = [...keysOf(next), ...keysSetAside(pointer)];
    if (!this.write([...writes, [POINTER_KEY, text]], before, needed)) return false;
    this.pointerText = text;
    if (this.hold === 'behind') this.hold = undefined;
    this.settle(pointer, next);
    removeExcept(this.options.store, [...needed, ...previous]);
    return true;
  }

  /** When room runs out the cache goes first, then the copy before. `kept`, `needed` and what is set aside stay. */
  private write(writes: Write[], kept: Copy | undefined, needed: string[] = []): boolean {
    const { store, dropCache } = this.options;
    const dropOldCopies = (): void =>
      removeExcept(store, [...(kept ? keysOf(kept) : []), ...needed, ...keysSetAside(readPointer(store))]);
    return writeMakingRoom(store, writes, [dropCache, dropOldCopies]);
  }

  private settle(pointer: Pointer, copy: Copy): void {
    this.state = { status: 'ready', pointer, copy };
    try {
      this.source.marker.write(markOf(pointer, copy));
    } catch {
      // The records are saved. A marker that lags only notices less.
    }
  }
}
