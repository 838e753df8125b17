import { normalizeSymbol, ratioSchema, symbolSchema } from '@stock-research/market/schemas';
import { readTextCell } from '@stock-research/market/csv';
import { readClock } from '@stock-research/market/table/dates';
import { magnitude, ONE, type Units } from '../../ledger/units';
import { MAX_NOTE_LENGTH } from '../../records/fields';
import { roundTo } from '../figures';
import type { Meaning } from '../vocabulary/actions';
import type { Role } from '../vocabulary/columns';
import type { Habits } from './habits';
import type { Line } from './line';
import { heldSymbol, readCash } from './readCash';
import { type Dated, leftOut, type Outcome, type Reading, type RowContext } from './reading';
import { readTrade } from './readTrade';
import type { RowCells } from './rowCells';

/** Also `04:01:00`, which is what a spreadsheet makes of `4:1`. */
const RATIO = /^0?(\d+)(?: ?[:/] ?|[ -]for[ -])0?(\d+)(?::00)?$/i;
const PAYS = /buy|bought|cover|^bt[oc]$/i;
const RATIO_IN_WORDS = /(?:^|[^\d.,])(\d+)[ -](?:for|für|pour)[ -](\d+)(?![.,]?\d)/i;

function ratioOf(cells: RowCells): string | undefined {
  const isInColumn = cells.layout.isOwn || cells.text('ratio');
  const parts = isInColumn
    ? RATIO.exec(cells.text('ratio'))
    : RATIO_IN_WORDS.exec(cells.row.cells.join('\t'));
  const ratio = ratioSchema.safeParse(parts?.slice(1).join(':')).data;
  return ratio ?? (isInColumn ? cells.refuse('ratio', 'notARatio') : undefined);
}

function requiredSymbol({ security, cells }: Line): string {
  return security.symbol || (cells.refuse('symbol', 'notASymbol') ?? '');
}

/** Undefined where the file has no signs to tell by. */
function sideOf({ qty = 0n, amount = 0n, label }: Line, habits: Habits): 'buy' | 'sell' | undefined {
  if (habits.signsShares) return qty < 0n ? 'sell' : 'buy';
  if (habits.signsAmounts && amount) return amount < 0n ? 'buy' : 'sell';
  // A file with no action at all lists lots.
  return label === '' ? 'buy' : undefined;
}

/** The cash of a row that cannot be held. */
function cashBeside({ qty = 0n, amount = 0n, security, meaning, label }: Line, context: RowContext): Units {
  const { habits, minorUnit } = context;
  const cash = roundTo(minorUnit, amount);
  if (meaning === 'derivative' || meaning === 'bond' || security.unholdable)
    return !habits.signsAmounts && PAYS.test(label) ? -cash : cash;
  // An amount that goes the same way as its shares is their value.
  const isValue = qty !== 0n && security.symbol !== '' && (!habits.signsAmounts || qty > 0n === amount > 0n);
  return isValue && !/cash/i.test(label) ? 0n : cash;
}

/** Whether a transfer's quantity counts shares. Some files write cash as one times its amount, or the reverse. */
function isAboutShares(line: Line, context: RowContext): boolean {
  const { qty, price, amount, security } = line;
  if (heldSymbol(line, context)) return !security.isStandIn || security.isin !== '' || !amount;
  return !amount && !!price && price !== ONE && magnitude(qty ?? 0n) !== ONE;
}

function readReinvestment(row: Dated, context: RowContext): Outcome {
  const { line, common } = row;
  const isPaidFromCash = (line.amount ?? 0n) < 0n;
  if (!line.qty && !isPaidFromCash) return readCash('dividend', row, context);
  const purchase = { ...line, amount: line.amount && -magnitude(line.amount) };
  const bought = readTrade('buy', { line: purchase, common }, context);
  if (bought.reason || isPaidFromCash || context.habits.listsDividendFor(line)) return bought;
  const income = { ...line, amount: -bought.cash, fee: 0n, tax: 0n };
  const paid = readCash(
    'dividend',
    { line: income, common: { ...common, id: `${common.id}:paid` } },
    context,
  );
  return { entries: [...paid.entries, ...bought.entries], cash: 0n };
}

function outcomeOf(meaning: Meaning, row: Dated, context: RowContext): Outcome {
  const { line, common } = row;
  const { cells, qty, amount = 0n } = line;
  const { habits } = context;
  const { id, date } = common;
  const only = (entry: Outcome['entries'][number]): Outcome => ({ entries: [entry], cash: 0n });
  const dismissing = (dismissal: Outcome['dismissal']): Outcome => ({ entries: [], cash: 0n, dismissal });

  switch (meaning) {
    case 'buy':
    case 'sell':
      return readTrade(meaning, row, context);
    case 'trade': {
      const side = sideOf(line, habits);
      return side ? readTrade(side, row, context) : leftOut('unknownAction');
    }
    case 'reinvest':
      return readReinvestment(row, context);
    case 'dividend': {
      if (!cells.layout.isOwn && habits.isPaidInShares(line)) return readReinvestment(row, context);
      const buysShares = qty && qty > 0n && amount < 0n && !habits.dividendsCountShares;
      return buysShares ? readTrade('buy', row, context) : readCash(meaning, row, context);
    }
    case 'interest':
    case 'fee':
    case 'tax':
      return readCash(meaning, row, context);
    case 'deposit':
    case 'withdraw':
    case 'transfer':
      if (qty && isAboutShares(line, context))
        return leftOut('sharesMoved', 0n, meaning === 'withdraw' ? -magnitude(qty) : qty);
      if (meaning === 'transfer' && amount && !habits.signsAmounts) return leftOut('unknownAction');
      return readCash(meaning, row, context);
    case 'split': {
      const ratio = ratioOf(cells);
      if (!ratio) return leftOut('split', cashBeside(line, context), qty);
      return only({ ...common, type: 'split', symbol: requiredSymbol(line), ratio });
    }
    case 'rename': {
      if (!cells.layout.isOwn && !cells.text('newSymbol')) return leftOut('rename', 0n, qty);
      const newSymbol = symbolSchema.safeParse(normalizeSymbol(readTextCell(cells.text('newSymbol')))).data;
      if (!newSymbol || newSymbol === line.security.symbol) cells.refuse('newSymbol', 'notASymbol');
      return only({ ...common, type: 'rename', symbol: requiredSymbol(line), newSymbol: newSymbol! });
    }
    case 'writeOff':
      return only({ ...common, type: 'writeOff', symbol: requiredSymbol(line) });
    case 'reset':
      return only({ ...common, type: 'reset' });
    case 'declinedSplit':
      return dismissing({ id, date, kind: 'split', symbol: requiredSymbol(line), ratio: ratioOf(cells) });
    case 'declinedDividend':
      return dismissing({ id, date, kind: 'dividend', symbol: requiredSymbol(line) });
    case 'statementSpan':
      if (!cells.text('until')) return leftOut('nothing');
      return dismissing({ id, date, kind: 'statement', until: cells.day('until')! });
    case 'nothing':
      return leftOut(meaning);
    default:
      return leftOut(meaning, cashBeside(line, context), qty);
  }
}

/** A trade or dividend is told by its symbol. Other rows keep the statement's words for what they are. */
function noteOf({ cells, meaning, security }: Line): string {
  const note = cells.note();
  if (cells.layout.isOwn)
    return note.length > MAX_NOTE_LENGTH
      ? (cells.refuse('note', 'noteTooLong', MAX_NOTE_LENGTH) ?? '')
      : note;
  const speaksForItself =
    security.symbol && ['buy', 'sell', 'trade', 'dividend', 'reinvest'].includes(meaning ?? '');
  const words = note.trim() || speaksForItself ? '' : descriptionOf(cells);
  return (words.includes(' ') ? words : note.trim()).slice(0, MAX_NOTE_LENGTH);
}

function descriptionOf(cells: RowCells): string {
  const action = cells.text('action');
  const description = cells.text('description') || cells.text('name');
  return (action.length > description.length ? action : description).replace(/\s+/g, ' ');
}

function wholeNumber(cells: RowCells, role: Role): number | undefined {
  const text = cells.text(role);
  const digits = text && text.replace(/[.,]0{1,2}$|\D/g, '');
  return digits ? Number(digits) : undefined;
}

export function readRow(line: Line, id: string, context: RowContext): Reading {
  const { cells, date = '', meaning, currency = context.currency } = line;
  const note = noteOf(line);
  const row = { line, common: note ? { id, date, note } : { id, date } };
  const isForeign = currency !== context.currency;
  if (isForeign && cells.layout.isOwn)
    cells.refuse(
      cells.text('currency').toUpperCase() === currency ? 'currency' : line.amount ? 'amount' : 'price',
      'otherCurrency',
    );

  const isEmpty = !line.label && !line.qty && !line.amount && !cells.layout.isOwn;
  let outcome = isEmpty
    ? leftOut('noCash')
    : meaning
      ? outcomeOf(meaning, row, context)
      : leftOut('unknownAction', cashBeside(line, context));
  if (cells.faults.length > 0 && outcome.reason !== 'nothing') outcome = leftOut('badCells');
  else if (isForeign && (outcome.cash !== 0n || outcome.entries.length > 1))
    outcome = leftOut('otherCurrency', outcome.cash);
  const moment = cells.text('time') || cells.text('date');
  return {
    id,
    line: cells.row.line,
    date,
    clock: (moment.includes(':') && readClock(moment)) || '',
    entryOrder: wholeNumber(cells, 'entryOrder'),
    period: wholeNumber(cells, 'period'),
    label: line.label,
    symbol: line.security.symbol,
    description: outcome.reason || !outcome.cash ? descriptionOf(cells) : '',
    currency,
    faults: cells.faults,
    entries: outcome.entries,
    cash: outcome.cash,
    dismissal: outcome.dismissal,
    reason: outcome.reason,
    shares: outcome.shares,
  };
}
