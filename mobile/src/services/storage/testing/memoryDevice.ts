import pLimit from 'p-limit';
import { markerIn, readerOf } from '../keyValue';
import type { Shelf, ShelfWrite } from '../shelf';
import { BROWSER_CAPACITY } from '../space';
import { RecordStorage, type Device } from '../storage';
import { MemoryDisk, nextWriter, NOW } from './memoryStore';

/** A folder of files: a stop can come between any two writes. */
export class MemoryShelf implements Shelf {
  quota = Infinity;
  broken = false;
  /** What a stop after each write would leave. */
  readonly history: Map<string, string>[] = [];

  constructor(readonly items = new Map<string, string>()) {}

  async keys(): Promise<string[]> {
    return this.reader().getAllKeys();
  }

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    return keys.map(this.reader().getString);
  }

  async write(writes: readonly ShelfWrite[]): Promise<void> {
    for (const [key, value] of writes) {
      const used = [...this.items.values()].reduce((size, text) => size + text.length, 0);
      if (this.broken || (value !== undefined && used + value.length > this.quota))
        throw new Error('Refused');
      if (value === undefined) this.items.delete(key);
      else this.items.set(key, value);
      this.history.push(new Map(this.items));
    }
  }

  async erase(): Promise<void> {
    await this.write((await this.keys()).map((key) => [key, undefined]));
  }

  private reader() {
    if (this.broken) throw new Error('Refused');
    return readerOf(this.items);
  }
}

export class MemoryDevice {
  private readonly reportTurns = pLimit(1);

  constructor(
    readonly disk = new MemoryDisk(),
    readonly second = new MemoryShelf(),
    readonly reports = new MemoryShelf(),
  ) {}

  /** Starts the app's storage, as a launch or a new tab does. */
  start(options: Partial<Device> = {}): RecordStorage {
    const device: Device = {
      area: this.disk.area('records'),
      marker: markerIn(this.disk.area('marker')),
      secondShelf: this.second,
      openReportShelves: () => [this.reports],
      reportTurns: this.reportTurns,
      capacity: BROWSER_CAPACITY,
      writer: nextWriter(),
      dropQuotes: this.disk.area('cache').clearAll,
      dropReplies: async () => undefined,
      now: () => NOW,
      ...options,
    };
    return new RecordStorage(device, () => undefined);
  }

  /** The same, once it has heard the second copy. */
  async open(options?: Partial<Device>): Promise<RecordStorage> {
    const storage = this.start(options);
    await storage.opened;
    return storage;
  }
}

export async function contentsOf(storage: RecordStorage) {
  const { records, fault } = storage.read();
  const bodies = await Promise.all(records.reports.map(async ({ id }) => [id, await storage.readBody(id)]));
  return { fault, records, reportBodies: Object.fromEntries(bodies) };
}
