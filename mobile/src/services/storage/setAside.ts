import { COLLECTION_NAMES } from '@/lib/records/changes';
import { keysOf, readCopy, type Copy } from './copy';
import { readPointer, type Pointer, type SetAside } from './layout';
import type { Source } from './opening';

export type Occasion = Pick<SetAside, 'at' | 'preferences' | 'byUndo'>;

function noteOf(copy: Copy, occasion: Occasion): SetAside {
  return { ...occasion, keys: keysOf(copy), size: copy.size, transactions: copy.records.transactions.length };
}

/** What the stored pointer sets aside, whatever the state of the rest. */
export function storedSetAside({ store, accepts }: Source): SetAside[] {
  const { setAside = [], restoredAt, previous = [] } = readPointer(store) ?? {};
  const fromVersion1 = restoredAt && readCopy(store, previous[0]!, accepts);
  return fromVersion1 ? [noteOf(fromVersion1, { at: restoredAt }), ...setAside] : setAside;
}

/**
 * What is set aside once `copy` is replaced. It joins the rest unless it is empty, or is a restored file that
 * was never changed and has the user's own records behind it.
 */
export function withSetAside(pointer: Pointer, copy: Copy, occasion: Occasion): SetAside[] {
  const { setAside = [], restored } = pointer;
  const empty = COLLECTION_NAMES.every((name) => copy.records[name].length === 0);
  const untouchedFile = restored && copy.head === 0 && setAside.length > 0;
  return empty || untouchedFile ? setAside : [noteOf(copy, occasion), ...setAside];
}
