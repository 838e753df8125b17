import type { Day } from '@stock-research/market/day';
import { provenDecimalMark, readNumberText } from '@stock-research/market/numberText';
import { magnitude, ONE, toUnits, type Units } from '../../ledger/units';
import { Decimal, QUANTITY_DECIMALS } from '../../money';
import { worth } from '../figures';
import type { Role } from '../vocabulary/columns';
import { isTrade, type RowAction, type RowActions } from './rowAction';
import type { RowCells } from './rowCells';
import type { Securities, Security } from './securities';

/** As in `Buy 10 @ 12.50` and `Koop 3 Acme Inc.@45,2 USD`. */
const SHARES_AT_PRICE = /^\D*?(-?[.,]?\d+(?:[.,]\d+)*)(?:\/[\d.]+)?(?:\s[^@]*)?@ *\D?(\d+(?:[.,]\d+)*)/;
/** As in `Bought 1,550 Acme Fund`. */
const SHARES_AFTER_VERB = /^[^\d\s]+ (\.?\d+(?:[.,]\d+)*) \D/;
const PENCE = 100n;

/** What a row says, signs as written. A figure that it does not give is undefined. */
export interface Line extends RowAction {
  cells: RowCells;
  date: Day | undefined;
  security: Security;
  account: string;
  qty: Units | undefined;
  price: Units | undefined;
  amount: Units | undefined;
  /** `amount` comes from a column that is before fees and taxes. */
  isGross: boolean;
  fee: Units;
  tax: Units;
  rate: Units | undefined;
  /** The account's cash after the row. */
  balance: Units | undefined;
  priceCurrency: string | undefined;
  /** Of `amount`, or of the price where there is none. */
  currency: string | undefined;
}

function amountOf(cells: RowCells): [amount: Units | undefined, role: Role] {
  const amount = cells.figure('amount');
  if (amount !== undefined) return [amount, 'amount'];
  const moneyIn = cells.figure('moneyIn');
  const moneyOut = cells.figure('moneyOut');
  if (moneyIn === undefined && moneyOut === undefined) return [cells.figure('gross'), 'gross'];
  return [magnitude(moneyIn ?? 0n) - magnitude(moneyOut ?? 0n), moneyOut ? 'moneyOut' : 'moneyIn'];
}

/** A charge in another currency than the row's cannot be added to it, and is inside its amount anyway. */
function chargesOf(cells: RowCells, role: 'fee' | 'tax', currency: string | undefined): Units {
  let total = 0n;
  for (const column of cells.layout.columns[role] ?? []) {
    const charge = cells.figure(role, column) ?? 0n;
    if (charge < 0n && cells.layout.isOwn) cells.refuse(role, 'negative');
    if (!charge || (currency && (cells.currencyOf(role, column) ?? currency) !== currency)) continue;
    // A tax against its column's usual sign is a refund. A fee's sign may only follow the trade's.
    const isRefund = role === 'tax' && charge > 0n === cells.layout.negativeCharges.includes(column);
    total += isRefund ? -magnitude(charge) : magnitude(charge);
  }
  return total;
}

function describedFigures(cells: RowCells): (Units | undefined)[] {
  const texts = [...cells.texts('action'), cells.text('description'), cells.text('note')].map((text) =>
    text.slice(0, 200),
  );
  const found = texts.map((text) => SHARES_AT_PRICE.exec(text) ?? SHARES_AFTER_VERB.exec(text)).find(Boolean);
  const figures = found?.slice(1) ?? [];
  const mark =
    figures.map(provenDecimalMark).find(Boolean) ?? cells.markOf(cells.layout.columns.amount?.[0]) ?? '.';
  return figures.map((figure) => {
    const plain = readNumberText(figure, mark);
    return plain === null ? undefined : toUnits(new Decimal(plain).toFixed(QUANTITY_DECIMALS));
  });
}

const inPounds = (units: Units | undefined, code: string | undefined): Units | undefined =>
  units && code === 'GBX' ? units / PENCE : units;
const wholeCurrency = (code: string | undefined): string | undefined => (code === 'GBX' ? 'GBP' : code);

export function readLine(cells: RowCells, securities: Securities, actions: RowActions): Line {
  const overflows = cells.overflows();
  if (overflows) cells.refuse('date', 'tooManyCells');
  let qty = cells.figure('qty');
  let price = cells.figure('price');
  // A lot's date decides its tax, so no other stands in for it.
  const date = overflows ? undefined : cells.day('date', !(qty && price));
  const action = actions.of(cells, Boolean(qty && price));
  if (qty === undefined && isTrade(action) && !cells.layout.isOwn)
    [qty, price = price] = describedFigures(cells);

  const [amount, source] = amountOf(cells);
  const stated = cells.currency();
  const priceCurrency = cells.currencyOf('price') ?? stated;
  const isUnconverted = (): boolean =>
    !!qty && !!price && magnitude(worth(qty, price, 1n) - magnitude(amount!)) < ONE / 100n;
  const currency =
    amount === undefined
      ? priceCurrency
      : (cells.currencyOf(source) ??
        stated ??
        (priceCurrency && isUnconverted() ? priceCurrency : undefined));
  return {
    cells,
    date,
    label: action.label,
    meaning: action.meaning,
    security: securities.of(cells),
    account: cells.texts('account').join(' · '),
    qty,
    price: inPounds(price, priceCurrency),
    amount: inPounds(amount, currency),
    isGross: source === 'gross',
    fee: inPounds(chargesOf(cells, 'fee', currency), currency)!,
    tax: inPounds(chargesOf(cells, 'tax', currency), currency)!,
    rate: cells.figure('rate'),
    balance: cells.figure('balance'),
    priceCurrency: wholeCurrency(priceCurrency),
    currency: wholeCurrency(currency),
  };
}
