import { plainHeading } from '@stock-research/market/table/table';
import { Decimal, grossOf, minorUnits } from '../money';
import type { Dismissal, PriceOrigin, Trade, Transaction } from '../records/transaction';
import { fieldsOf, TRANSACTION_TYPES, TYPE_NAMES } from '../records/transactionTypes';
import { DECLINED_SPLIT } from './columns';
import type { RowReader } from './rowReader';

const MAX_ORIGIN_TIME_LENGTH = 40;

const TYPES = new Map<string, Transaction['type'] | typeof DECLINED_SPLIT>([
  ...TYPE_NAMES.map((type) => [plainHeading(type), type] as const),
  ['bought', 'buy'],
  ['purchase', 'buy'],
  ['sold', 'sell'],
  ['sale', 'sell'],
  ['withdrawal', 'withdraw'],
  [plainHeading(DECLINED_SPLIT), DECLINED_SPLIT],
]);

const ORIGIN_KINDS: Record<Lowercase<PriceOrigin['kind']>, PriceOrigin['kind']> = {
  live: 'live',
  lastclose: 'lastClose',
  cached: 'cached',
  historical: 'historical',
  sample: 'sample',
  typed: 'typed',
};

type Common = Pick<Transaction, 'id' | 'seq' | 'date' | 'note'>;

function readOrigin(cells: RowReader): PriceOrigin | undefined {
  if (!cells.text('price_origin')) return undefined;
  const [word = '', asOf] = cells.text('price_origin').split(/\s+/);
  const kind = Object.entries(ORIGIN_KINDS).find(([name]) => name === word.toLowerCase())?.[1];
  if (kind && !asOf) return { kind };
  const isTime = asOf && asOf.length <= MAX_ORIGIN_TIME_LENGTH && !Number.isNaN(Date.parse(asOf));
  if (kind && isTime) return { kind, asOf };
  cells.refuse('price_origin', 'unknownOrigin');
  return undefined;
}

/** A trade's amount is worked out, never read. One that the file gives must agree, with or without the fee. */
function checkAmount(cells: RowReader, { type, qty, price, fee }: Trade): void {
  const { currency } = cells.spelling;
  const amount = cells.number('amount', { optional: true, outgoing: true });
  if (amount === '0' || cells.faults.length > 0) return;
  const gross = grossOf(qty, price, currency);
  const net = type === 'buy' ? gross.plus(fee) : gross.minus(fee).abs();
  const minorUnit = Decimal.pow(10, -minorUnits(currency));
  const agrees = [gross, net].some((total) => total.minus(amount).abs().lessThanOrEqualTo(minorUnit));
  if (!agrees) cells.refuse('amount', 'amountDisagrees');
}

function readTrade(cells: RowReader, type: Trade['type'], common: Common): Trade {
  const trade: Trade = {
    ...common,
    type,
    symbol: cells.symbol(),
    qty: cells.number('qty', { outgoing: type === 'sell' }),
    price: cells.number('price'),
    fee: cells.number('fee', { money: true, optional: true }),
  };
  checkAmount(cells, trade);
  const origin = readOrigin(cells);
  if (origin) trade.origin = origin;
  if (cells.text('market_price')) trade.marketPrice = cells.number('market_price');
  if (cells.text('market_date')) trade.marketDay = cells.day('market_date');
  return trade;
}

/** What a row records. It is whole only if `cells.faults` is empty afterwards. */
export function readEntry(cells: RowReader, id: string): Transaction | Dismissal | undefined {
  const date = cells.day('date');
  const note = cells.note();
  const common: Common = { id, seq: 0, date, ...(note && { note }) };
  const currency = cells.text('currency').toUpperCase();
  if (currency && currency !== cells.spelling.currency) cells.refuse('currency', 'otherCurrency');

  const type = TYPES.get(plainHeading(cells.text('type')));
  if (!type) return void cells.refuse('type', 'unknownType');
  if (type === 'buy' || type === 'sell') return readTrade(cells, type, common);
  if (Number(cells.number('fee', { optional: true })) > 0) cells.refuse('fee', 'feeWithoutTrade');

  if (type === DECLINED_SPLIT)
    return { id, kind: 'split', date, symbol: cells.symbol(), ratio: cells.ratio() };

  const outgoing = TRANSACTION_TYPES[type].cashSign < 0;
  const values = fieldsOf(type).map((field) => [
    field,
    field === 'newSymbol'
      ? cells.refuse('type', 'unknownType')
      : field === 'symbol' || field === 'ratio'
        ? cells[field]()
        : cells.number(field, { money: true, outgoing }),
  ]);
  return { ...common, type, ...Object.fromEntries(values) };
}
