import { linkedNames, renamesIn } from '../ledger/renames';
import type { ChangeDraft } from '../records/collections';
import { nextSeq } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { symbolOf, valuesOf } from '../records/transactionTypes';
import { replacedIds, symbolsTouched } from '../splits/joinSplits';

export interface Scope {
  /** Those whose splits and dividends may join the change. */
  symbols: string[];
  /** Their rows, the rows that are replaced, every reset, rename and split, and the last one entered. */
  transactions: Transaction[];
}

const ALWAYS: readonly Transaction['type'][] = ['reset', 'rename', 'split'];
const lastScopes = new WeakMap<readonly Transaction[], Scope & { key: string }>();

function findScope(all: readonly Transaction[], draft: ChangeDraft): Scope {
  const symbols = [...new Set([...symbolsTouched(all, draft), ...(draft.recheck ?? [])])];
  const names = linkedNames(renamesIn(all), symbols);
  const ids = replacedIds(draft);
  const lastSeq = nextSeq(all.filter((tx) => !ids.has(tx.id))) - 1;
  const matters = (tx: Transaction): boolean =>
    names.has(symbolOf(tx) ?? '') || ids.has(tx.id) || ALWAYS.includes(tx.type) || tx.seq === lastSeq;
  return { symbols, transactions: all.filter(matters) };
}

/** The part of the records that planning a draft has to read. It stays the same while only the draft's figures are typed. */
export function scopeOf(all: readonly Transaction[], draft: ChangeDraft): Scope {
  const rows = (draft.put?.transactions ?? []) as readonly Transaction[];
  const subjects = rows.map((tx) => [tx.id, tx.type, symbolOf(tx), valuesOf(tx).newSymbol]);
  const key = JSON.stringify([subjects, draft.remove?.transactions, draft.recheck]);
  if (lastScopes.get(all)?.key !== key) lastScopes.set(all, { key, ...findScope(all, draft) });
  return lastScopes.get(all)!;
}
