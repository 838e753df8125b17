import { magnitude, ONE, type Units, unitsText } from '../../ledger/units';
import { minorUnits } from '../../money';
import type { RowDraft } from '../../records/collections';
import { roundTo, worth } from '../figures';
import { amountGaps } from './habits';
import type { Line } from './line';
import { addTradeDetails } from './ownFields';
import { termsFor } from './pricing';
import { type Dated, leftOut, type Outcome, type RowContext } from './reading';

const CONTRACT_SIZE = 100n;
const HALF_A_CENT = ONE / 200n;

/** Whether a row's charges come on top of its amount. */
function isBeforeCharges(line: Line, { habits, minorUnit }: RowContext): boolean {
  if (line.isGross || !line.qty || !line.price) return line.isGross;
  const { gross, net } = amountGaps(line);
  if (gross > minorUnit || net <= gross) return habits.amountsAreGross && net > minorUnit;
  // A price rounded to cents can hide a small fee.
  return (
    habits.amountsAreGross ||
    line.cells.layout.isOwn ||
    line.fee > worth(line.qty, HALF_A_CENT, 1n) + minorUnit
  );
}

/** What a trade takes from or adds to the account, without a sign. */
function cashOf(type: 'buy' | 'sell', line: Line, charges: Units, context: RowContext): Units {
  const { qty = 0n, price = 0n, amount } = line;
  const { minorUnit } = context;
  if (amount && !isBeforeCharges(line, context)) {
    const owed = type === 'sell' && charges > 0n && price > 0n ? charges - worth(qty, price, minorUnit) : 0n;
    const feeExceedsSale = owed > 0n && magnitude(amount) <= charges;
    return roundTo(minorUnit, feeExceedsSale ? -magnitude(amount) : magnitude(amount));
  }
  const exactCharges = type === 'buy' ? line.fee + line.tax : -line.fee - line.tax;
  if (amount) return roundTo(minorUnit, magnitude(amount) + exactCharges);
  return worth(qty, price, minorUnit) + (type === 'buy' ? charges : -charges);
}

function checkTrade(type: 'buy' | 'sell', line: Line, { minorUnit, currency }: RowContext): void {
  const { cells, security, qty, price, amount, fee } = line;
  if (!security.symbol) cells.refuse('symbol', 'notASymbol');
  if (!qty) cells.refuse('qty', 'notPositive');
  if (!amount && price === undefined) cells.refuse('price', 'notPositive');
  if (!cells.layout.isOwn) return;
  if (!amount && !price) cells.refuse('price', 'notPositive');
  if (price && price < 0n) cells.refuse('price', 'negative');
  if (qty && qty < 0n && type === 'buy') cells.refuse('qty', 'negative');
  if (fee % minorUnit !== 0n) cells.refuse('fee', 'tooPrecise', minorUnits(currency));
  if (!amount || !price || cells.faults.length > 0) return;
  // These columns have one currency, so only a rounded price explains a gap.
  const { gross, net } = amountGaps(line);
  const allowed = worth(qty!, HALF_A_CENT, 1n) + 2n * minorUnit;
  const feeExceedsSale = type === 'sell' && fee > worth(qty!, price, 1n);
  if (gross > allowed && net > allowed && !feeExceedsSale) cells.refuse('amount', 'amountDisagrees');
}

export function readTrade(type: 'buy' | 'sell', { line, common }: Dated, context: RowContext): Outcome {
  const { minorUnit, habits } = context;
  const { security, amount } = line;
  const qty = magnitude(line.qty ?? 0n);
  const price = magnitude(line.price ?? 0n);
  const fee = roundTo(minorUnit, line.fee + line.tax);
  const size = cashOf(type, line, fee, context);
  const cash = type === 'buy' ? -size : size;
  if (security.unholdable) return leftOut(security.unholdable, cash);
  checkTrade(type, line, context);
  if (line.cells.faults.length > 0) return leftOut('badCells');
  const shares = type === 'buy' ? qty : -qty;
  if (amount === 0n && habits.signsBuys && !line.cells.layout.isOwn)
    return leftOut('sharesMoved', 0n, shares);
  if (amount && habits.signsBuys && !line.cells.layout.isOwn && amount > 0n !== cash > 0n && size > 0n)
    return leftOut('reversal', -cash);

  const contracts = worth(qty * CONTRACT_SIZE, price, minorUnit);
  const isByContract = price > 0n && !line.rate && magnitude(magnitude(size - contracts) - fee) <= minorUnit;
  if (amount && isByContract && contracts > 100n * minorUnit) return leftOut('derivative', cash);

  const terms = termsFor(type, qty, size, { price, fee: fee > 0n ? fee : 0n }, minorUnit);
  if (!terms) return leftOut('sharesMoved', cash, shares);
  const trade: RowDraft = {
    id: common.id,
    date: common.date,
    type,
    symbol: security.symbol,
    qty: unitsText(qty),
    price: unitsText(terms.price),
    fee: unitsText(terms.fee),
  };
  if (common.note) trade.note = common.note;
  if (line.cells.layout.isOwn) addTradeDetails(trade, line.cells);
  return { entries: [trade], cash };
}
