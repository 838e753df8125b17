import { magnitude, ONE, type Units, unitsText } from '../../ledger/units';
import { minorUnits } from '../../money';
import type { RowDraft } from '../../records/collections';
import { roundTo, worth } from '../figures';
import { meaningOf } from '../vocabulary/actions';
import { SIZE_ROLES } from '../vocabulary/columns';
import type { Line } from './line';
import { addDividendDetails } from './ownFields';
import { type Dated, leftOut, type Outcome, type RowContext } from './reading';

export type CashMeaning = 'dividend' | 'interest' | 'fee' | 'tax' | 'deposit' | 'withdraw' | 'transfer';

/** Some files put the currency, or the word cash, where a symbol would be. */
export function heldSymbol(
  { security: { symbol }, cells, currency }: Line,
  context: RowContext,
): string | undefined {
  const isCash =
    !cells.layout.isOwn && (/^CASH(-[A-Z]{3})?$/.test(symbol) || symbol === (currency ?? context.currency));
  return symbol && !isCash ? symbol : undefined;
}

/** Above zero where money comes in. */
function cashOf(meaning: CashMeaning, line: Line, { habits, minorUnit, currency }: RowContext): Units {
  const { qty, price, amount, fee, tax, cells } = line;
  const isCost = meaning === 'fee' || meaning === 'tax';
  const isCashCounted = qty && line.security.symbol === (line.currency ?? currency);
  const stated = amount || (price ? worth(qty || ONE, price, 1n) : isCashCounted ? qty : 0n);
  if (!stated) return -roundTo(minorUnit, fee + tax);

  // In the app's own columns a cost with a minus is a refund, unless the sheet gives all that leaves a minus.
  const isSigned = amount && (cells.layout.isOwn ? isCost && habits.signsOutflows : habits.signsCosts);
  const isRefund = isCost && stated < 0n && cells.layout.isOwn && !isSigned;
  const leaves = (isCost || meaning === 'withdraw') && !isSigned && !isRefund;
  const signed = isRefund ? -stated : leaves ? -magnitude(stated) : stated;
  const isBeforeCharges = !isCost && (!amount || line.isGross || habits.amountsAreGross);
  return roundTo(minorUnit, isBeforeCharges ? signed - fee - tax : signed);
}

function checkOwnRow(meaning: CashMeaning, { cells, amount, fee }: Line, context: RowContext): void {
  const mayHaveMinus = meaning === 'withdraw' || meaning === 'fee' || meaning === 'tax';
  if (fee > 0n && (amount || meaning !== 'fee')) cells.refuse('fee', 'feeWithoutTrade');
  if (cells.text('symbol') && meaning === 'dividend' && !/^'?[\w^][\w.^=-]{0,19}$/.test(cells.text('symbol')))
    cells.refuse('symbol', 'notASymbol');
  if (amount === undefined) return;
  if (amount === 0n) cells.refuse('amount', 'notPositive');
  if (amount < 0n && !mayHaveMinus && meaning !== 'transfer') cells.refuse('amount', 'negative');
  if (amount % context.minorUnit !== 0n) cells.refuse('amount', 'tooPrecise', minorUnits(context.currency));
}

/** Income that is taken back is a cost, and a deposit that is taken back a withdrawal. */
function typeOf(meaning: CashMeaning, cash: Units, { cells }: Line): Exclude<CashMeaning, 'transfer'> {
  if (meaning === 'fee' || meaning === 'tax') return meaning;
  if (meaning !== 'dividend' && meaning !== 'interest') return cash > 0n ? 'deposit' : 'withdraw';
  if (cash > 0n) return meaning;
  return meaningOf(cells.text('description'))?.meaning === 'tax' ? 'tax' : 'fee';
}

export function readCash(meaning: CashMeaning, { line, common }: Dated, context: RowContext): Outcome {
  const { cells, security } = line;
  if (cells.layout.isOwn) checkOwnRow(meaning, line, context);
  const cash = cashOf(meaning, line, context);
  if (cash === 0n) {
    if (cells.layout.isOwn) cells.refuse('amount', 'notPositive');
    // A remark on a transfer may have no amount. If it did move cash, the running balance shows it.
    else if (line.amount === undefined && (meaning !== 'transfer' || line.balance === undefined))
      cells.refuse(
        SIZE_ROLES.find((role) => role !== 'qty' && cells.layout.columns[role]) ?? 'amount',
        'notANumber',
      );
    return leftOut('noCash');
  }

  const type = typeOf(meaning, cash, line);
  const amount = unitsText(type === 'fee' || type === 'tax' ? -cash : magnitude(cash));
  const isNamedHolding = !security.isStandIn || security.isin || meaning === 'dividend';
  const symbol = isNamedHolding && !security.unholdable ? heldSymbol(line, context) : undefined;
  const entry = { id: common.id, date: common.date, type, amount } as Extract<RowDraft, { amount: string }>;
  if (common.note) entry.note = common.note;
  if (symbol && (entry.type === 'dividend' || entry.type === 'fee' || entry.type === 'tax'))
    entry.symbol = symbol;
  if (entry.type === 'dividend' && cells.layout.isOwn) addDividendDetails(entry, cells);
  return { entries: [entry], cash };
}
