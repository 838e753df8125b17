import { Decimal } from '../money';
import type { ChangeDraft, Records } from '../records/collections';
import type { Dismissal, Transaction } from '../records/transaction';
import type { FileContents, FileEntry } from './readLedgerFile';

export interface PlannedEntry extends FileEntry {
  /** The ledger already has a transaction like it. */
  isRepeat: boolean;
  /** An earlier row of the file that is the same. Two equal trades in a day do happen, so both go in. */
  twinLine: number | undefined;
}

export interface ImportPlan {
  /** In the file's order. */
  entries: PlannedEntry[];
  change: ChangeDraft;
}

/** Equal for transactions that do the same thing on the same day, whatever their notes. */
function likenessOf(tx: Transaction): string {
  const figures = 'qty' in tx ? [tx.qty, tx.price, tx.fee] : 'amount' in tx ? [tx.amount] : [];
  const exact = figures.map((figure) => new Decimal(figure).toString());
  return [tx.date, tx.type, 'symbol' in tx && tx.symbol, 'ratio' in tx && tx.ratio, ...exact].join();
}

/** Each recorded transaction stands for one row of the file, so a second equal trade is still new. */
function markRepeats(entries: readonly FileEntry[], recorded: readonly Transaction[]): PlannedEntry[] {
  const unmatched = new Map<string, number>();
  for (const likeness of recorded.map(likenessOf))
    unmatched.set(likeness, (unmatched.get(likeness) ?? 0) + 1);

  const firstLines = new Map<string, number>();
  return entries.map((entry) => {
    const likeness = likenessOf(entry.tx);
    const matches = unmatched.get(likeness) ?? 0;
    const twinLine = firstLines.get(likeness);
    if (matches > 0) unmatched.set(likeness, matches - 1);
    if (twinLine === undefined) firstLines.set(likeness, entry.line);
    return { ...entry, isRepeat: matches > 0, twinLine };
  });
}

function newDismissals(given: readonly Dismissal[], recorded: readonly Dismissal[]): Dismissal[] {
  const keyOf = ({ kind, symbol, date, ratio }: Dismissal): string => [kind, symbol, date, ratio].join();
  const known = new Set(recorded.map(keyOf));
  return given.filter((dismissal) => !known.has(keyOf(dismissal)));
}

type LedgerRecords = Pick<Records, 'transactions' | 'dismissals'> & { currency: string };

/** The one change that a file makes. */
export function planImport(contents: FileContents, records: LedgerRecords, keepRepeats: boolean): ImportPlan {
  const entries = markRepeats(contents.entries, records.transactions);
  const transactions = entries.filter(({ isRepeat }) => keepRepeats || !isRepeat).map(({ tx }) => tx);
  return {
    entries: entries.sort((a, b) => a.line - b.line),
    change: {
      put: { transactions, dismissals: newDismissals(contents.dismissals, records.dismissals) },
      ...(contents.currency !== records.currency && { settings: { baseCurrency: contents.currency } }),
    },
  };
}
