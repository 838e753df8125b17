import { minorUnitOf, toUnits, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import { TRANSACTION_TYPES, type TransactionType, TYPE_NAMES } from '../../records/transactionTypes';
import { worth } from '../figures';
import type { PlannedRow } from './plannedRow';

/** What a transaction adds to cash. */
export function cashChangeOf(row: RowDraft, minorUnit: Units): Units {
  const sign = BigInt(TRANSACTION_TYPES[row.type].cashSign);
  if ('qty' in row) return sign * worth(toUnits(row.qty), toUnits(row.price), minorUnit) - toUnits(row.fee);
  return 'amount' in row ? sign * toUnits(row.amount) : 0n;
}

export interface TypeTotal {
  type: TransactionType;
  count: number;
  cash: Units;
}

/** Of all that a file holds, whether or not the ledger has it already. */
export function totalsByType(rows: readonly PlannedRow[], currency: string): TypeTotal[] {
  const minorUnit = minorUnitOf(currency);
  const totals = new Map(TYPE_NAMES.map((type) => [type, { type, count: 0, cash: 0n }]));
  for (const { entries, cash } of rows) {
    for (const entry of entries) {
      const total = totals.get(entry.type)!;
      total.count += 1;
      total.cash += entries.length === 1 ? cash : cashChangeOf(entry, minorUnit);
    }
  }
  return [...totals.values()].filter(({ count }) => count > 0);
}
