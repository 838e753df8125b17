import type { Day } from '@stock-research/market/day';
import { yearOf } from '../calendar';
import type { Ledger, LedgerRow } from '../ledger';
import { Decimal, sum } from '../money';
import type { Settings } from '../records/settings';
import { symbolOf, type TransactionType, valuesOf } from '../records/transactionTypes';
import { estimateByYear, totalOfYears, type TaxRates, type TaxTotals, type TaxYear } from './estimate';
import { taxRowsOf, type TaxRow } from './rows';

export interface TaxSelection {
  /** Both days are included. */
  from: Day;
  to: Day;
  symbol: string | null;
  includeBeforeReset: boolean;
}

export interface TaxStatement extends TaxTotals {
  rows: TaxRow[];
  years: TaxYear[];
  buyFees: Decimal;
  sellFees: Decimal;
  /** The `fee` and `tax` rows, less refunds. Neither changes a gain or the estimate. */
  charges: Decimal;
  taxPaid: Decimal;
  /** Selected sells from before the last reset, whether or not they were included. */
  sellsBeforeReset: number;
}

/** Trades, write-offs, and what was charged apart from them. */
function rowsThatCount(ledger: Ledger): LedgerRow[] {
  return ledger.rows.filter(
    ({ tx, sale }) => sale || tx.type === 'buy' || tx.type === 'fee' || tx.type === 'tax',
  );
}

function totalOf(rows: readonly LedgerRow[], type: TransactionType, field: 'fee' | 'amount'): Decimal {
  return sum(rows.filter(({ tx }) => tx.type === type).map(({ tx }) => new Decimal(valuesOf(tx)[field]!)));
}

export function taxStatement(
  ledger: Ledger,
  { from, to, symbol, includeBeforeReset }: TaxSelection,
  settings: TaxRates & Pick<Settings, 'longTermDays'>,
): TaxStatement {
  const selected = rowsThatCount(ledger).filter(
    ({ tx }) => tx.date >= from && tx.date <= to && (symbol === null || symbolOf(tx) === symbol),
  );
  const isCurrent = (row: LedgerRow): boolean => row.period === ledger.current.index;
  const counted = includeBeforeReset ? selected : selected.filter(isCurrent);
  const rows = taxRowsOf(counted, ledger.currency, settings.longTermDays);
  const years = estimateByYear(rows, settings, ledger.currency);
  return {
    ...totalOfYears(years),
    rows,
    years,
    buyFees: totalOf(counted, 'buy', 'fee'),
    sellFees: totalOf(counted, 'sell', 'fee'),
    charges: totalOf(counted, 'fee', 'amount'),
    taxPaid: totalOf(counted, 'tax', 'amount'),
    sellsBeforeReset: selected.filter((row) => row.sale && !isCurrent(row)).length,
  };
}

interface TaxChoices {
  /** This year and those with a trade, fee or tax, newest first. */
  years: string[];
  /** Also a holding that has had no trade under its new name. */
  symbols: string[];
  /** The year of the latest sell, else this year. */
  firstShown: string;
}

export function taxChoices(ledger: Ledger, today: Day): TaxChoices {
  const rows = rowsThatCount(ledger);
  const years = new Set([yearOf(today), ...rows.map(({ tx }) => yearOf(tx.date))]);
  return {
    years: [...years].sort().reverse(),
    symbols: [
      ...new Set([...rows.flatMap(({ tx }) => symbolOf(tx) ?? []), ...ledger.current.positions.keys()]),
    ].sort(),
    firstShown: yearOf(rows.filter((row) => row.sale).at(-1)?.tx.date ?? today),
  };
}
