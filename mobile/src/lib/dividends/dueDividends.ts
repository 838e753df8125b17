import { linkedNames, renamesIn } from '../ledger/renames';
import { byPeriod, compareReplayOrder } from '../ledger/replayOrder';
import type { Settings } from '../records/settings';
import { symbolOf } from '../records/transactionTypes';
import type { JoinContext } from '../splits/joinSplits';
import type { SplitRecords } from '../splits/symbolBook';
import { payoutsOf } from './payouts';
import { type DividendBook, type DueDividend, reckonDividends } from './reckon';
import { inForce } from './rows';

type Market = Pick<JoinContext, 'ledger' | 'factsOf' | 'earlier'>;

/** In an earlier period the recorded dividends follow an edit, and none is added. */
export function dividendBook(
  symbols: readonly string[] | 'all',
  records: SplitRecords,
  setting: Settings['dividends'],
  { ledger: { currency }, factsOf, earlier }: Market,
): DividendBook {
  const periods = byPeriod(records.transactions);
  const period = periods.at(earlier?.period ?? -1)!;
  const renames = renamesIn(period);
  const names = linkedNames(
    renames,
    symbols === 'all' ? period.flatMap((tx) => symbolOf(tx) ?? []) : symbols,
  );
  const rows = period.filter((tx) => names.has(symbolOf(tx) ?? '')).sort(compareReplayOrder);
  const payouts =
    rows[0] && !earlier
      ? payoutsOf([...names], rows[0].date, {
          records: { ...records, transactions: rows },
          renames,
          currency,
          factsOf,
        })
      : [];
  return { rows, payouts, dismissals: inForce(records.dismissals, periods.length - 1), setting, currency };
}

/** The current period's reported dividends that were earned but are not in the ledger, oldest first. */
export function dueDividends(
  context: Omit<Market, 'earlier'> & { records: SplitRecords },
  symbols: readonly string[] | 'all' = 'all',
): DueDividend[] {
  return reckonDividends(dividendBook(symbols, context.records, 'ask', context)).due;
}
