import pLimit from 'p-limit';
import { itemsOf, trySet, type KeyValueStore } from './keyValue';
import { seal, unseal } from './seal';
import { succeeds, type Shelf } from './shelf';

export const REVISION_KEY = '.revision';

interface Snapshot {
  revision: number;
  items: [key: string, value: string][];
}

export interface AreaCopy {
  /** Resolves to whether the copy was the newer, and has replaced what the area held. */
  restored: Promise<boolean>;
  /** Call it after every write to the area. */
  update(): Promise<unknown>;
}

/** Keeps a second copy of a small area under one key of `shelf`. */
export function copyArea(area: KeyValueStore, shelf: Shelf, key: string): AreaCopy {
  const inTurn = pLimit(1);
  const storedRevision = (): number => Number(area.getString(REVISION_KEY)) || 0;
  const opened = storedRevision();
  let revision = opened;

  async function restore(): Promise<boolean> {
    const [text] = await shelf.read([key]).catch(() => []);
    const snapshot = unseal<Snapshot>(text);
    if (!snapshot && area.getAllKeys().length > 0) void update();
    if (!snapshot || snapshot.revision <= opened) return false;
    area.clearAll();
    for (const [name, value] of snapshot.items) trySet(area, name, value);
    revision = snapshot.revision;
    return true;
  }

  async function copy(): Promise<unknown> {
    if (inTurn.pendingCount > 0) return;
    return succeeds(shelf.write([[key, seal({ revision, items: [...itemsOf(area)] } satisfies Snapshot)]]));
  }

  function update(): Promise<unknown> {
    // The clock keeps it rising where another tab has cleared the area.
    revision = Math.max(revision + 1, storedRevision() + 1, Date.now());
    trySet(area, REVISION_KEY, String(revision));
    return inTurn(copy);
  }

  return { restored: inTurn(restore), update };
}
