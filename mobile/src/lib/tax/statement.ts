import type { Day } from '@stock-research/market/day';
import type { Ledger, LedgerRow } from '../ledger';
import { Decimal, sum } from '../money';
import type { Settings } from '../records/settings';
import type { Trade } from '../records/transaction';
import {
  estimateByYear,
  totalOfYears,
  yearOf,
  type TaxRates,
  type TaxTotals,
  type TaxYear,
} from './estimate';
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
  /** Selected sells from before the last reset, whether or not they were included. */
  sellsBeforeReset: number;
}

type TradeRow = LedgerRow & { tx: Trade };

function tradesOf(ledger: Ledger): TradeRow[] {
  return ledger.rows.filter((row): row is TradeRow => row.tx.type === 'buy' || row.tx.type === 'sell');
}

function feesOf(trades: readonly TradeRow[], type: Trade['type']): Decimal {
  return sum(trades.filter(({ tx }) => tx.type === type).map(({ tx }) => new Decimal(tx.fee)));
}

export function taxStatement(
  ledger: Ledger,
  { from, to, symbol, includeBeforeReset }: TaxSelection,
  settings: TaxRates & Pick<Settings, 'longTermDays'>,
): TaxStatement {
  const selected = tradesOf(ledger).filter(
    ({ tx }) => tx.date >= from && tx.date <= to && (symbol === null || tx.symbol === symbol),
  );
  const isCurrent = (row: LedgerRow): boolean => row.period === ledger.current.index;
  const counted = includeBeforeReset ? selected : selected.filter(isCurrent);
  const rows = taxRowsOf(counted, ledger.currency, settings.longTermDays);
  const years = estimateByYear(rows, settings, ledger.currency);
  return {
    ...totalOfYears(years),
    rows,
    years,
    buyFees: feesOf(counted, 'buy'),
    sellFees: feesOf(counted, 'sell'),
    sellsBeforeReset: selected.filter((row) => row.sale && !isCurrent(row)).length,
  };
}

interface TaxChoices {
  /** This year and those with a trade, newest first. */
  years: string[];
  symbols: string[];
  /** The year of the latest sell, else this year. */
  firstShown: string;
}

export function taxChoices(ledger: Ledger, today: Day): TaxChoices {
  const trades = tradesOf(ledger).map((row) => row.tx);
  const years = new Set([yearOf(today), ...trades.map((trade) => yearOf(trade.date))]);
  return {
    years: [...years].sort().reverse(),
    symbols: [...new Set(trades.map((trade) => trade.symbol))].sort(),
    firstShown: yearOf(trades.filter((trade) => trade.type === 'sell').at(-1)?.date ?? today),
  };
}
