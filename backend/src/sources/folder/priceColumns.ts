import type { Table } from '@stock-research/market/table/table';

const ADJUSTED_CLOSE = ['adjclose', 'adjustedclose', 'closeadjusted', 'closeadj', '5adjustedclose'];

export const PRICE_COLUMNS = {
  date: ['date', 'datetime', 'timestamp', 'tradedate', 'datum', 'fecha', 'data', 'day', 'time', 'unnamed0'],
  time: ['time'],
  open: ['open', 'openprice', '1open', 'erster', 'eroffnung', 'eroffnungskurs', 'ouverture', 'apertura'],
  high: ['high', 'highprice', '2high', 'hoch', 'plushaut', 'maximo'],
  low: ['low', 'lowprice', '3low', 'tief', 'plusbas', 'minimo'],
  close: [
    ...['close', 'closelast', 'closeprice', 'closingprice', '4close', 'last', 'lastprice'],
    ...['schlusskurs', 'schluss', 'zuletzt', 'cloture', 'dernier', 'cierre', 'ultimo', 'price', 'kurs'],
    ...ADJUSTED_CLOSE,
  ],
  adjClose: ADJUSTED_CLOSE,
  volume: ['volume', 'vol', '5volume', '6volume', 'stuecke', 'stucke', 'volumen'],
  dividend: ['dividends', 'dividend', 'dividendamount', 'divcash', 'exdividend', '7dividendamount'],
  /** Beside this column the prices are as traded. */
  splitFactor: ['splitcoefficient', 'splitfactor', 'splitratio', '8splitcoefficient'],
  /** Beside this column the prices and dividends are already adjusted. */
  stockSplits: ['stocksplits'],
  symbol: ['symbol', 'ticker'],
} as const;

export type PriceColumn = keyof typeof PRICE_COLUMNS;
export type PriceTable = Table<PriceColumn>;
