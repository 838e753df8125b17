import { useMemo } from 'react';
import { type ReviewedChange, useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import type { ChangePlan } from '@/lib/ledgerChange/planChange';
import { planImport, type PlannedEntry } from '@/lib/ledgerFile/planImport';
import type { FileContents } from '@/lib/ledgerFile/readLedgerFile';
import { useStoreState } from '@/store/records';

export interface ImportPreview extends ReviewedChange {
  plan: ChangePlan;
  entries: PlannedEntry[];
  /** The ids of the file's rows that go in. */
  importedIds: ReadonlySet<string>;
}

/** Null for a file with bad rows, or in another currency than a ledger that has begun. */
export function useImportPreview(contents: FileContents | null, keepRepeats: boolean): ImportPreview | null {
  const { records, ledger } = useStoreState();
  const { currency } = ledger;
  const imported = useMemo(() => {
    if (!contents || contents.badRows.length > 0) return null;
    if (contents.currency !== currency && records.transactions.length > 0) return null;
    return planImport(contents, { ...records, currency }, keepRepeats);
  }, [contents, records, currency, keepRepeats]);
  const { plan, ...reviewed } = useReviewedChange(imported?.change ?? null, { skipsRepeats: true });
  const importedIds = useMemo(() => {
    const ids = new Set(imported?.change.put?.transactions?.map((tx) => tx.id));
    for (const { id } of plan?.repeats ?? []) ids.delete(id);
    return ids;
  }, [imported, plan]);
  return imported && plan && { ...reviewed, plan, entries: imported.entries, importedIds };
}
