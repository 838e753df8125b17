import type { KeyValueStore } from './keyValue';
import { bodyKey, isBodyKey, type BodyKeys } from './layout';
import { removalOf, succeeds, writeToShelf, type Shelf, type Turns } from './shelf';

interface Options {
  /** Each holds every body. They are opened when first needed. */
  openShelves(): readonly Shelf[];
  inTurn: Turns;
  /** Where version 1 kept them. */
  recordsArea: KeyValueStore;
  /** The keys that stored records refer to. Undefined while the records cannot be read. */
  needed(): ReadonlySet<string> | undefined;
  /** What to give up, in this order, when a shelf is full. */
  sacrifices: readonly (() => Promise<unknown>)[];
}

/** The bodies of reports, apart from the records. One is stored before the record that refers to it. */
export class ReportBodies {
  private opened: readonly Shelf[] | undefined;

  constructor(private readonly options: Options) {}

  /** Runs `refer` once `bodies`, by report id, are stored. Resolves to undefined when they could not be. */
  store<Result>(
    bodies: Record<string, string>,
    refer: (keys: BodyKeys) => Result,
  ): Promise<Result | undefined> {
    return this.options.inTurn(async () => {
      const keys = new Map<string, string>();
      for (const [id, body] of Object.entries(bodies)) {
        keys.set(id, bodyKey(id, body));
        if (!(await this.shelve(keys.get(id)!, body, [...keys.values()]))) return undefined;
      }
      return refer(keys);
    });
  }

  /** From the first place that has it whole. */
  async read(id: string, key: string): Promise<string | undefined> {
    const whole = (body: string | undefined): boolean => body !== undefined && bodyKey(id, body) === key;
    const unmoved = this.options.recordsArea.getString(key);
    if (whole(unmoved)) return unmoved;
    for (const shelf of this.shelves) {
      const [body] = await shelf.read([key]).catch(() => []);
      if (whole(body)) return body;
    }
    return undefined;
  }

  /** Moves to the shelves whatever version 1 left among the records. One that finds no room there stays. */
  moveIn(): Promise<void> {
    const { recordsArea, needed } = this.options;
    return this.options.inTurn(async () => {
      for (const key of recordsArea.getAllKeys().filter(isBodyKey)) {
        const wanted = needed();
        const body = recordsArea.getString(key);
        if (!wanted || body === undefined) continue;
        if (!wanted.has(key) || (await this.shelve(key, body, [key]))) recordsArea.remove(key);
      }
    });
  }

  /** Removes the bodies that nothing refers to any more. */
  sweep(): Promise<unknown> {
    return this.options.inTurn(() => succeeds(this.removeExcept([])));
  }

  erase(): Promise<boolean> {
    return this.options.inTurn(() => succeeds(Promise.all(this.shelves.map((shelf) => shelf.erase()))));
  }

  private get shelves(): readonly Shelf[] {
    return (this.opened ??= this.options.openShelves());
  }

  private async shelve(key: string, body: string, spared: readonly string[]): Promise<boolean> {
    const sacrifices = this.options.sacrifices.map(
      (sacrifice) => () => sacrifice().then(() => this.removeExcept(spared)),
    );
    for (const shelf of this.shelves) {
      if (!(await writeToShelf(shelf, [[key, body]], sacrifices))) return false;
      const [readBack] = await shelf.read([key]).catch(() => []);
      if (readBack !== body) return false;
    }
    return true;
  }

  private async removeExcept(spared: readonly string[]): Promise<void> {
    for (const shelf of this.shelves) {
      const keys = await shelf.keys();
      const needed = this.options.needed();
      const unneeded = keys.filter((key) => needed && !needed.has(key) && !spared.includes(key));
      if (unneeded.length > 0) await shelf.write(unneeded.map(removalOf));
    }
  }
}
