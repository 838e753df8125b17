import { busyLedger } from '../../../lib/ledger/testing/busyLedger';
import type { ChangeWithBodies } from '../../../lib/records/collections';
import type { Transaction } from '../../../lib/records/transaction';

/** A busy ledger as the app would store it: full-length ids, and a quote's origin on every trade. */
export function fullSizeLedger(count: number): Transaction[] {
  return busyLedger(count).map((tx) => {
    const id = tx.id.padStart(36, '0');
    if (tx.type !== 'buy' && tx.type !== 'sell') return { ...tx, id };
    return { ...tx, id, origin: { kind: 'live', asOf: `${tx.date}T15:30:00.000Z` }, marketPrice: tx.price };
  });
}

export function saveReport(id: string, size: number): ChangeWithBodies {
  return {
    put: {
      reports: [{ id, setupId: null, kind: 'backtest', name: id, createdAt: '2024-01-02T15:00:00.000Z' }],
    },
    reportBodies: { [id]: id.padEnd(size, '.') },
  };
}
