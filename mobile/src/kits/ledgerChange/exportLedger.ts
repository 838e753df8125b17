import { shareCsv } from '@/kits/saving/shareCsv';
import { emptyLedger } from '@/lib/ledger';
import { writeLedgerFile } from '@/lib/ledgerFile/writeLedgerFile';
import { today } from '@/services/clock';
import { getLedger, getRecords } from '@/store/records';

/** Shares every transaction, earlier periods included. */
export function exportLedger(): Promise<void> {
  return shareCsv(`transactions-${today()}`, () => writeLedgerFile(getLedger(), getRecords().dismissals));
}

export function exportEmptySheet(): Promise<void> {
  return shareCsv('transactions', () => writeLedgerFile(emptyLedger(getLedger().currency), []));
}
