import { showToast } from '@/components/ui/toast';
import { emptyLedger } from '@/lib/ledger';
import { writeLedgerFile } from '@/lib/ledgerFile/writeLedgerFile';
import { today } from '@/services/clock';
import { shareTextFile } from '@/services/files';
import { getLedger, getRecords } from '@/store/records';
import { t } from './strings';

async function shareCsv(name: string, text: string): Promise<void> {
  try {
    await shareTextFile({ name, mimeType: 'text/csv', text });
  } catch {
    showToast({ message: t('exportFailed'), important: true });
  }
}

/** Shares every transaction, earlier periods included. */
export function exportLedger(): Promise<void> {
  return shareCsv(`transactions-${today()}.csv`, writeLedgerFile(getLedger(), getRecords().dismissals));
}

export function exportEmptySheet(): Promise<void> {
  return shareCsv('transactions.csv', writeLedgerFile(emptyLedger(getLedger().currency), []));
}
