import type { Ledger } from '../../ledger';
import { accepted } from '../../ledger/testing/build';
import { planChange } from '../../ledgerChange/planChange';
import { contextOf } from '../../splits/testing/market';
import { planImport } from '../planImport';
import type { Answers } from '../questions';
import { openLedgerFile, readLedgerFile } from '../readLedgerFile';

export const TODAY = '2090-06-01';
let lastId = 0;

export function open(text: string) {
  const opened = openLedgerFile(text, TODAY);
  if (!opened.ok) throw new Error(JSON.stringify(opened.problem));
  return opened.file;
}

export function contentsOf(text: string, answers: Answers = {}) {
  return readLedgerFile(open(text), answers, { currency: 'USD', newId: () => `file-${++lastId}` });
}

export function planOf(text: string, ledger: Ledger, keepRepeats = false) {
  const records = {
    transactions: ledger.rows.map(({ tx }) => tx),
    dismissals: [],
    currency: ledger.currency,
  };
  return planImport(contentsOf(text)!, records, keepRepeats);
}

/** The ledger that a file gives on an empty device. */
export function importText(text: string, answers: Answers = {}): Ledger {
  const contents = contentsOf(text, answers)!;
  if (contents.badRows[0]) throw new Error(JSON.stringify(contents.badRows[0]));
  const { change } = planImport(contents, { transactions: [], dismissals: [], currency: 'USD' }, false);
  return accepted(planChange(change, contextOf([], {})).preview);
}
