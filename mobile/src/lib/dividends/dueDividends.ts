import { linkedNames, renamesIn } from '../ledger/renames';
import { byPeriod, compareReplayOrder } from '../ledger/replayOrder';
import type { Ledger } from '../ledger/types';
import type { Settings } from '../records/settings';
import { symbolOf } from '../records/transactionTypes';
import type { JoinContext } from '../splits/joinSplits';
import type { SplitRecords } from '../splits/symbolBook';
import { payoutsOf } from './payouts';
import { type DividendBook, type DueDividend, reckonDividends } from './reckon';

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
  const dismissals = records.dismissals.filter(({ period: since = Infinity }) => since >= periods.length - 1);
  return { rows, payouts, dismissals, setting, currency };
}

/** The current period's reported dividends that were earned but are not in the ledger, oldest first. */
export function dueDividends(context: Omit<Market, 'earlier'> & { records: SplitRecords }): DueDividend[] {
  return reckonDividends(dividendBook('all', context.records, 'ask', context)).due;
}

/** Each history is a download. Past this many, the closed positions bought earliest are not looked at again. */
const MAX_CLOSED = 200;

/** The symbols that may have earned a dividend in the current period: those held, then those that were. */
export function earningSymbols({ rows, current }: Ledger): string[] {
  const closed = new Set<string>();
  for (const { tx, position } of rows.slice(current.firstRow)) {
    const symbol = position?.symbol ?? (tx.type === 'dividend' && tx.perShare && tx.symbol);
    if (symbol && !current.positions.has(symbol)) closed.add(symbol);
  }
  return [...current.positions.keys(), ...[...closed].slice(-MAX_CLOSED)];
}
