import { useMemo } from 'react';
import { useJoinedChange } from '@/kits/ledgerChange/splits/joinSplits';
import { emptyLedger, previewChange, type PreviewResult } from '@/lib/ledger';
import { planImport, type PlannedEntry } from '@/lib/ledgerFile/planImport';
import type { FileContents } from '@/lib/ledgerFile/readLedgerFile';
import type { Change } from '@/lib/records/collections';
import type { Split } from '@/lib/records/transaction';
import { useLedger, useRecords } from '@/store/records';

export interface ImportPreview {
  entries: PlannedEntry[];
  /** With the reported splits joined. */
  change: Change;
  splits: Split[];
  /** The ids of the file's rows that go in. */
  importedIds: ReadonlySet<string>;
  result: PreviewResult;
  /** More splits may still join. */
  loading: boolean;
}

/** Null for a file with bad rows, or in another currency than a ledger that has begun. */
export function useImportPreview(contents: FileContents | null, keepRepeats: boolean): ImportPreview | null {
  const ledger = useLedger();
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const { currency } = ledger;

  const plan = useMemo(() => {
    if (!contents || contents.badRows.length > 0) return null;
    if (contents.currency !== currency && transactions.length > 0) return null;
    return planImport(contents, { transactions, dismissals, currency }, keepRepeats);
  }, [contents, transactions, dismissals, currency, keepRepeats]);
  const joined = useJoinedChange(plan?.change ?? null);

  return useMemo(() => {
    if (!plan || !joined) return null;
    const { change, splits, loading } = joined;
    const put = change.put?.transactions ?? [];
    const importedIds = new Set(put.map((tx) => tx.id));
    for (const { id } of splits) importedIds.delete(id);
    const before = change.settings?.baseCurrency ? emptyLedger(change.settings.baseCurrency) : ledger;
    return {
      entries: plan.entries,
      change,
      splits,
      importedIds,
      loading,
      result: previewChange(before, { put }),
    };
  }, [plan, joined, ledger]);
}
