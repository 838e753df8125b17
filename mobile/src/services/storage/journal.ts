import { NO_RECORDS } from '@/lib/records/changes';
import type { Change, Records } from '@/lib/records/collections';
import { migrate, schemaVersion, type Migration } from '@/lib/versions/migrate';
import {
  advance,
  copyOf,
  keysOf,
  readCopy,
  unreadCommits,
  withBodies,
  type ChangeTest,
  type Copy,
} from './copy';
import type { KeyValueStore, Marker } from './keyValue';
import {
  bodyKey,
  FIRST_CHECKPOINT_KEY,
  keyAt,
  POINTER_KEY,
  reportsSizeOf,
  sealCheckpoint,
  sealCommit,
} from './layout';
import type { BodyKeys, Pointer } from './layout';
import { findLastGoodCopy, markOf, nextSwitch, openStore, type Opened, type Source } from './opening';
import { seal } from './seal';
import { removeExcept, spaceFor, writeMakingRoom, type Write } from './space';

export interface JournalOptions {
  store: KeyValueStore;
  marker: Marker;
  /** Characters that records, their second copy and reports may take together. */
  capacity: number;
  /** Different in every running app or tab. */
  writer: string;
  dropCache(): void;
  accepts: ChangeTest;
  migrations?: readonly Migration[];
}

const CHECKPOINT_AFTER_COMMITS = 200;

function bodiesOf(reportBodies: Change['reportBodies'] = {}): { keys: BodyKeys; writes: Write[] } {
  const bodies = Object.entries(reportBodies).map(([id, body]) => ({ id, body, key: bodyKey(id, body) }));
  return {
    keys: new Map(bodies.map(({ id, key }) => [id, key])),
    writes: bodies.map(({ key, body }) => [key, body]),
  };
}

/** Keeps records in a key-value store so that every write is all or nothing. It knows no rule about them. */
export class Journal {
  state: Opened = { status: 'unused' };
  private pointerText: string | undefined;
  private readonly source: Source;

  constructor(private readonly options: JournalOptions) {
    this.source = { ...options, version: schemaVersion(options.migrations) };
    this.reopen();
  }

  get copy(): Copy | undefined {
    return this.state.status === 'ready' ? this.state.copy : undefined;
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

  /** Saves `change`, which leads to `records`. False when there is no room. */
  append(change: Change, records: Records): boolean {
    if (this.state.status === 'unused') this.begin();
    const bodies = bodiesOf(change.reportBodies);
    const text = sealCommit(change, bodies.keys);
    const grows = Object.values(change.put ?? {}).some((collection) => collection.length > 0);
    if (grows && !this.makeRoom(spaceFor(text.length, reportsSizeOf(bodies.keys)))) return false;
    if (this.state.status !== 'ready') return false;

    const { pointer, copy } = this.state;
    const key = keyAt('commit', copy.line, copy.head + 1, this.options.writer);
    if (!this.write([...bodies.writes, [key, text]], copy)) return false;
    this.settle(pointer, {
      ...copy,
      records,
      head: copy.head + 1,
      bodyKeys: withBodies(copy.bodyKeys, bodies.keys, change),
      commits: [...copy.commits, key],
      size: copy.size + text.length,
    });
    return true;
  }

  get checkpointDue(): boolean {
    return (this.copy?.commits.length ?? 0) >= CHECKPOINT_AFTER_COMMITS;
  }

  /** Folds the commits into a new checkpoint. They stay, with the old checkpoint, as the copy before. */
  checkpoint(): boolean {
    if (this.state.status !== 'ready' || this.state.copy.commits.length === 0) return false;
    const { pointer, copy } = this.state;
    const present = new Set(this.source.store.getAllKeys());
    const folded = [...copy.folded, ...copy.commits].filter((key) => present.has(key));
    const key = keyAt('checkpoint', copy.line, copy.head, this.options.writer);
    const text = sealCheckpoint(copy.records, copy.bodyKeys, copy.version, folded);
    const next = copyOf(key, text.length, { ...copy, folded });
    return this.switchTo(next, [[key, text]], copy, { switches: pointer.switches });
  }

  /** Starts a new line with other records. The copy before stays, so that a restore can be undone. */
  restore(records: Records, reportBodies: Change['reportBodies'], restoredAt: string): boolean {
    const { keys, writes } = bodiesOf(reportBodies);
    if (this.state.status === 'unused') this.begin();
    return this.startLine(records, keys, writes, this.copy ?? this.lastGoodCopy(), this.copy && restoredAt);
  }

  /** When the restore that can still be undone was made. */
  get restoredAt(): string | undefined {
    if (this.state.status !== 'ready') return undefined;
    const { restoredAt, previous } = this.state.pointer;
    return restoredAt && this.source.store.getAllKeys().includes(previous[0]!) ? restoredAt : undefined;
  }

  undoRestore(): boolean {
    if (this.state.status !== 'ready' || !this.restoredAt) return false;
    const earlier = readCopy(this.source.store, this.state.pointer.previous[0]!, this.source.accepts);
    if (!earlier?.complete) return false;
    return this.switchTo(earlier, [], this.state.copy, { switches: nextSwitch(this.source) });
  }

  lastGoodCopy(): Copy | undefined {
    return findLastGoodCopy(this.source);
  }

  /** Makes a copy of any version the current one. */
  adopt(copy: Copy): boolean {
    const records = migrate(copy.records, copy.version, this.options.migrations);
    return this.startLine(records, copy.bodyKeys, [], copy);
  }

  erase(): boolean {
    if (!this.startLine(NO_RECORDS, new Map(), [], this.copy)) return false;
    removeExcept(this.source.store, keysOf(this.copy!));
    this.source.store.trim();
    return true;
  }

  /** Undefined when the body is missing or damaged. */
  readBody(id: string): string | undefined {
    const key = this.copy?.bodyKeys.get(id);
    const body = key && this.source.store.getString(key);
    return body !== undefined && bodyKey(id, body) === key ? body : undefined;
  }

  /** Characters that neither the records, their second copy nor the reports claim. */
  get freeSpace(): number {
    const { copy } = this;
    return this.options.capacity - (copy ? spaceFor(copy.size, reportsSizeOf(copy.bodyKeys)) : 0);
  }

  private reopen(): void {
    this.pointerText = this.source.store.getString(POINTER_KEY);
    const opened = openStore(this.source);
    const lostWhileOpen = opened.status === 'unused' && this.state.status !== 'unused';
    this.state = lostWhileOpen ? { status: 'faulty', fault: 'vanished' } : opened;
    const { copy } = this;
    if (copy && copy.version < this.source.version && !this.adopt(copy)) {
      this.state = { status: 'faulty', fault: 'notUpgraded' };
    }
  }

  /** Every tab would write exactly this, so it does not matter which is first. */
  private begin(): void {
    const { version } = this.source;
    const pointer: Pointer = { version, switches: 0, current: FIRST_CHECKPOINT_KEY, previous: [] };
    const checkpoint = sealCheckpoint(NO_RECORDS, new Map(), version, []);
    const writes: Write[] = [
      [FIRST_CHECKPOINT_KEY, checkpoint],
      [POINTER_KEY, seal(pointer)],
    ];
    if (this.write(writes, undefined)) this.reopen();
  }

  /** Deleted records take room until the next checkpoint. */
  private makeRoom(size: number): boolean {
    if (size > this.options.capacity) return false;
    return size <= this.freeSpace || (this.checkpoint() && size <= this.freeSpace);
  }

  private startLine(
    records: Records,
    bodyKeys: BodyKeys,
    bodies: Write[],
    before?: Copy,
    restoredAt?: string,
  ): boolean {
    const { version } = this.source;
    const switches = nextSwitch(this.source);
    const key = keyAt('checkpoint', switches, 0, this.options.writer);
    const text = sealCheckpoint(records, bodyKeys, version, []);
    if (spaceFor(text.length, reportsSizeOf(bodyKeys)) > this.options.capacity) return false;
    const next = copyOf(key, text.length, { version, records, bodyKeys, folded: [] });
    return this.switchTo(next, [...bodies, [key, text]], before, { switches, restoredAt });
  }

  private switchTo(
    next: Copy,
    writes: Write[],
    before: Copy | undefined,
    fields: Pick<Pointer, 'switches' | 'restoredAt'>,
  ): boolean {
    const previous = before ? keysOf(before) : [];
    const pointer: Pointer = { ...fields, version: next.version, current: next.checkpointKey, previous };
    const text = seal(pointer);
    if (!this.write([...writes, [POINTER_KEY, text]], before, keysOf(next))) return false;
    this.pointerText = text;
    this.settle(pointer, next);
    removeExcept(this.source.store, [...keysOf(next), ...previous]);
    return true;
  }

  /** When room runs out the cache goes first, then the copy before. `kept` and `needed` always stay. */
  private write(writes: Write[], kept: Copy | undefined, needed: string[] = []): boolean {
    const { store, dropCache } = this.options;
    const dropOldCopies = (): void => removeExcept(store, [...(kept ? keysOf(kept) : []), ...needed]);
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
