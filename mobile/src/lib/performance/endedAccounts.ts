import { addDays, type Day } from '@stock-research/market/day';
import type { Ledger } from '../ledger/types';

export interface EndedAccount {
  /** As it stood just before the reset. */
  ledger: Ledger;
  /** The eve of the reset. */
  lastDay: Day;
}

/** The ledger's periods that a reset ended on or after `since`, oldest first. */
export function endedAccounts({ currency, rows, periods }: Ledger, since: Day): EndedAccount[] {
  return periods.slice(0, -1).flatMap((current) => {
    const resetOn = rows[current.endRow]!.tx.date;
    if (resetOn < since) return [];
    const ledger = {
      currency,
      current,
      rows: rows.slice(0, current.endRow),
      periods: periods.slice(0, current.index + 1),
    };
    return { ledger, lastDay: addDays(resetOn, -1) };
  });
}
