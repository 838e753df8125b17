import { readCopy, type ChangeTest, type Copy } from './copy';
import type { Marker, StoreReader } from './keyValue';
import { FIRST_CHECKPOINT_KEY, POINTER_KEY, positionsOf, readPointer, type Pointer } from './layout';
import { unseal } from './seal';

export type Fault = 'damaged' | 'vanished' | 'newer' | 'notUpgraded';

export type Opened =
  | { status: 'unused' }
  /** The second copy has to be heard first. */
  | { status: 'opening' }
  | { status: 'ready'; pointer: Pointer; copy: Copy }
  | { status: 'faulty'; fault: Fault };

export interface Source {
  store: StoreReader;
  marker: Marker;
  version: number;
  accepts: ChangeTest;
}

export function markOf(pointer: Pointer, copy: Copy): string {
  return `${pointer.switches} ${copy.head}`;
}

/** How far the store had come. A torn marker proves only that there were records. */
function readMark(marker: Marker): { switches: number; head: number } | undefined {
  const text = marker.read();
  if (text === undefined) return undefined;
  const [, switches = 0, head = 0] = /^(\d+) (\d+)$/.exec(text) ?? [];
  return { switches: Number(switches), head: Number(head) };
}

const faulty = (fault: Fault): Opened => ({ status: 'faulty', fault });

/** Only reads. */
export function openStore({ store, marker, version, accepts }: Source): Opened {
  const mark = readMark(marker);
  const pointerText = store.getString(POINTER_KEY);
  if (pointerText === undefined) {
    if (store.getAllKeys().some((key) => key !== FIRST_CHECKPOINT_KEY)) return faulty('damaged');
    return mark ? faulty('vanished') : { status: 'unused' };
  }

  const pointer = unseal<Pointer>(pointerText);
  if (!pointer) return faulty('damaged');
  if (pointer.version > version) return faulty('newer');
  const copy = readCopy(store, pointer.current, accepts);
  if (!copy?.complete) return faulty('damaged');
  const lost = mark ? mark.switches - pointer.switches || mark.head - copy.head : 0;
  return lost > 0 ? faulty('vanished') : { status: 'ready', pointer, copy };
}

/** The latest state that can still be read from a faulty store. */
export function findLastGoodCopy({ store, version, accepts }: Source): Copy | undefined {
  const pointer = readPointer(store);
  const newestFirst = positionsOf('checkpoint', store.getAllKeys()).reverse();
  const named = pointer ? [pointer.current, ...pointer.previous.slice(0, 1)] : [];
  for (const key of new Set([...named, ...newestFirst.map((position) => position.key)])) {
    const copy = readCopy(store, key, accepts);
    if (!copy || copy.version > version || (key === FIRST_CHECKPOINT_KEY && copy.head === 0)) continue;
    if (copy.version < version || accepts(copy.records, {})) return copy;
  }
  return undefined;
}

/** A number above every line and switch that the store or its marker knows, however damaged they are. */
export function nextSwitch({ store, marker }: Source): number {
  const keys = store.getAllKeys();
  const lines = [...positionsOf('checkpoint', keys), ...positionsOf('commit', keys)].map(
    ({ line }) => line || 0,
  );
  const pointer = readPointer(store);
  return Math.max(pointer?.switches ?? 0, readMark(marker)?.switches ?? 0, ...lines) + 1;
}
