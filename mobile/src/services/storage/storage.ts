import pLimit from 'p-limit';
import type { ChangeWithBodies, Records } from '@/lib/records/collections';
import { keysOf } from './copy';
import type { JournalOptions } from './journal';
import { itemsOf, type KeyValueStore } from './keyValue';
import { keysSetAside, sizeOfBodies, type SetAside } from './layout';
import { RecordStore, type SaveResult, type StoreState } from './recordStore';
import { ReportBodies } from './reportBodies';
import { SecondCopy } from './secondCopy';
import type { Occasion } from './setAside';
import type { Shelf, Turns } from './shelf';

/** In characters, of up to three bytes each, so that the backup of the fullest store can be restored. */
const REPORTS_CAPACITY = 50_000_000;

/** Every place that one set of records is kept in. */
export interface Device extends Pick<JournalOptions, 'marker' | 'capacity' | 'writer' | 'migrations'> {
  area: KeyValueStore;
  secondShelf: Shelf;
  openReportShelves(): readonly Shelf[];
  /** Shared by a browser's tabs, so that none sweeps away a body that another is about to refer to. */
  reportTurns?: Turns;
  dropQuotes(): void;
  dropReplies(): Promise<unknown>;
  now(): string;
}

export interface StorageState extends StoreState {
  /** The latest change is saved, but is not in the second copy. */
  uncopied: boolean;
}

/** One set of records with its second copy and its reports' bodies. It shares nothing with another. */
export class RecordStorage {
  readonly records: RecordStore;
  /** Resolves once the second copy has been heard. Records that are whole can be shown and changed before. */
  readonly opened: Promise<void>;
  private readonly secondCopy: SecondCopy;
  private readonly bodies: ReportBodies;
  private uncopied = false;

  /** `onChange` hears of what changes the state without being asked to. */
  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {
    const onCopied = (copied: boolean): void => {
      if (this.uncopied !== copied) return;
      this.uncopied = !copied;
      onChange();
    };
    this.secondCopy = new SecondCopy({ ...device, shelf: device.secondShelf, onCopied });
    this.records = new RecordStore({
      ...device,
      store: this.secondCopy.store,
      dropCache: device.dropQuotes,
      held: true,
    });
    this.bodies = new ReportBodies({
      openShelves: device.openReportShelves,
      inTurn: device.reportTurns ?? pLimit(1),
      recordsArea: device.area,
      needed: () => this.neededKeys(),
      sacrifices: [device.dropReplies, async () => this.forgetDeletedReports()],
    });
    this.opened = this.mend();
  }

  read(): StorageState {
    return { ...this.records.read(), uncopied: this.uncopied };
  }

  /** Opens from the newer whole copy. */
  async mend(): Promise<void> {
    await this.secondCopy.join(this.records.journal);
    this.onChange();
    void this.bodies.moveIn();
  }

  /** Resolves to whether the second copy has all that was saved before the call. */
  flush(): Promise<boolean> {
    return this.secondCopy.flush();
  }

  async commitWithBodies({ reportBodies, ...change }: ChangeWithBodies): Promise<SaveResult> {
    const { records, bodyKeys } = this.records.journal.copy ?? {};
    const held = sizeOfBodies(records?.reports.flatMap(({ id }) => bodyKeys?.get(id) ?? []) ?? []);
    const fits =
      Object.values(reportBodies).reduce((size, body) => size + body.length, held) <= REPORTS_CAPACITY;
    const result =
      fits && (await this.bodies.store(reportBodies, (keys) => this.records.commit(change, keys)));
    return result || { ok: false, refusal: { code: 'noRoom' } };
  }

  /** Undefined when the body is missing or damaged. */
  async readBody(id: string): Promise<string | undefined> {
    const key = this.records.journal.copy?.bodyKeys.get(id);
    return key && this.bodies.read(id, key);
  }

  checkpoint(): Promise<boolean> {
    return this.switching((journal) => journal.checkpointDue && journal.checkpoint());
  }

  /** This and the three below resolve to false when there was no room, and have then changed nothing. */
  async restore(
    records: Records,
    reportBodies: Record<string, string>,
    occasion: Occasion,
  ): Promise<boolean> {
    await this.opened;
    const { journal } = this.records;
    const restored = await this.bodies.store(reportBodies, (keys) => {
      journal.refresh();
      return journal.restore(records, keys, occasion);
    });
    return this.switching(() => restored ?? false);
  }

  bringBack(earlier: SetAside, occasion: Occasion): Promise<boolean> {
    return this.switching((journal) => journal.bringBack(earlier, occasion));
  }

  letGo(earlier: SetAside): Promise<boolean> {
    return this.switching((journal) => journal.letGo(earlier));
  }

  recover(): Promise<boolean> {
    return this.switching(() => this.records.recover());
  }

  /** Resolves to whether every copy is gone. */
  async erase(): Promise<boolean> {
    if (!(await this.switching((journal) => journal.erase()))) return false;
    const [copyErased, bodiesErased] = await Promise.all([this.secondCopy.scrub(), this.bodies.erase()]);
    return copyErased && (bodiesErased || this.uncopied);
  }

  /** Every stored key and value as it is, damage included. */
  async rawItems(): Promise<Record<string, string | undefined>> {
    const items: [string, string | undefined][] = [...itemsOf(this.device.area)];
    const own = new Map(items);
    for (const shelf of [this.device.secondShelf, ...this.device.openReportShelves().slice(-1)]) {
      const keys = await shelf.keys().catch(() => []);
      const values = await shelf.read(keys).catch(() => []);
      for (const [index, key] of keys.entries()) {
        if (own.get(key) !== values[index])
          items.push([own.has(key) ? `${key} (second copy)` : key, values[index]]);
      }
    }
    return Object.fromEntries(items);
  }

  /** A body goes only once both copies have stopped referring to it. */
  private async switching(action: (journal: RecordStore['journal']) => boolean): Promise<boolean> {
    await this.opened;
    this.records.journal.refresh();
    const done = action(this.records.journal);
    this.onChange();
    if (await this.flush()) await this.bodies.sweep();
    return done;
  }

  private neededKeys(): Set<string> | undefined {
    const { journal } = this.records;
    journal.refresh();
    return journal.copy && new Set([...keysOf(journal.copy), ...keysSetAside(journal.pointer)]);
  }

  private forgetDeletedReports(): void {
    const { journal } = this.records;
    if (journal.copy?.log.some(({ wayBack }) => wayBack?.reportIds.length))
      journal.checkpoint({ lean: true });
  }
}
