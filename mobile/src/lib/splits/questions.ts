import type { Day } from '@stock-research/market/day';
import type { History, ReportedSplit } from '@stock-research/market/schemas';
import { relativeGap } from '@stock-research/market/splitRatio';
import { Shares } from '../ledger/shares';
import type { Records } from '../records/collections';
import type { Trade } from '../records/transaction';
import { type Agreement, agreementOf, DAY_RANGE, isOwnTrade, productOf } from './agreement';
import { judgeSplits, namesHeld } from './judgeSplits';
import { hidesSplitsInDividends, type MarketFacts } from './reported';
import { type SymbolBook, symbolBook } from './symbolBook';

type CheckedTrade = Agreement & { trade: Trade };

type Doubt =
  /** The close jumps as if by a split, whose ratio is only the source's estimate. */
  | { kind: 'suspect'; split: ReportedSplit }
  /** Shares lived through a known split that the ledger lacks. */
  | { kind: 'unrecorded'; split: ReportedSplit }
  /** The witness is off the source's close, and no known split says why. */
  | { kind: 'unexplained'; witness: CheckedTrade }
  /** Known splits say why, but the witness is counted in other shares than the rest. */
  | { kind: 'mixed'; witness: CheckedTrade };

export type SplitQuestion = Doubt & {
  symbol: string;
  /** The ledger's period that it is about, where more than the current one was looked at. */
  period?: number;
  /** The ids of the sales whose gains rest on the answer. */
  sales: readonly string[];
  /** The trades that are off the source's closes. */
  trades: readonly CheckedTrade[];
};

/** The unanswered jumps that a figure from the close of `from` to that of `to` would cross. */
export function suspectQuestions(history: History, from: Day = '', to?: Day): SplitQuestion[] {
  return (history.suspectedSplits ?? [])
    .filter(({ date }) => date > from && (to === undefined || date <= to))
    .map((split) => ({ kind: 'suspect', symbol: history.symbol, split, sales: [], trades: [] }));
}

const FLOAT_NOISE = 1e-9;
export const isSameFactor = (a: number, b: number): boolean => relativeGap(a, b) < FLOAT_NOISE;
const isOff = ({ factor }: Agreement): boolean => !isSameFactor(factor, 1);

function areInOtherShares(a: Agreement, b: Agreement): boolean {
  return relativeGap(a.factor, b.factor) > (a.unexplained || b.unexplained ? DAY_RANGE : FLOAT_NOISE);
}

interface Findings {
  crossed?: ReportedSplit;
  /** The first holding in doubt, from its opening buy on. */
  holding: CheckedTrade[];
  witness?: CheckedTrade;
  /** Its first sell that is in other shares than were bought. */
  misSoldOn?: Day;
}

/**
 * A holding that was bought and sold out in the same shares is right, however far off they are from today's, unless
 * it was held on one of `exDates`, whose amounts are in today's shares.
 */
function examine(
  book: SymbolBook,
  checked: CheckedTrade[],
  suspects: ReportedSplit[],
  exDates: Day[],
): Findings {
  const found: Findings = { holding: [] };
  const shares = new Shares();
  const isHeld = (): boolean => namesHeld(shares, book).length > 0;
  let unpaid: CheckedTrade[] | undefined;
  const pass = (day?: Day): void => {
    while (suspects[0] && (day === undefined || suspects[0].date <= day)) {
      const suspect = suspects.shift();
      if (isHeld()) found.crossed ??= suspect;
    }
    while (day && exDates[0] && exDates[0] <= day) {
      exDates.shift();
      if (isHeld() && found.holding[0]?.unexplained) unpaid ??= found.holding;
    }
  };
  let extremeBuys: [least: CheckedTrade, most: CheckedTrade] | undefined;
  let next = 0;
  for (const row of book.rows) {
    pass(row.date);
    if (isOwnTrade(row)) {
      const entry = checked[next++]!;
      if (row.type === 'buy' && !found.witness && !isHeld()) [found.holding, extremeBuys] = [[], undefined];
      found.holding.push(entry);
      const [least, most] = extremeBuys ?? [entry, entry];
      if (row.type === 'buy') {
        extremeBuys = [
          entry.factor < least.factor ? entry : least,
          entry.factor > most.factor ? entry : most,
        ];
      } else if (!found.witness) {
        const other = [most, least].find((buy) => areInOtherShares(buy, entry));
        if (other) [found.witness, found.misSoldOn] = [isOff(other) ? other : entry, row.date];
      }
    }
    shares.move(row);
  }
  pass();
  if (isHeld()) found.witness ??= found.holding.find((entry) => entry.trade.type === 'buy' && isOff(entry));
  return found.witness || !unpaid ? found : { ...found, holding: unpaid, witness: unpaid[0] };
}

function doubtAbout(witness: CheckedTrade, holding: CheckedTrade[]): Doubt {
  const unexplained = witness.unexplained ? witness : holding.find((entry) => entry.unexplained);
  if (unexplained) return { kind: 'unexplained', witness: unexplained };
  const [split] = witness.predates;
  const lacksOnlySplits = split && isSameFactor(witness.factor, productOf(witness.predates));
  const suitsAll = holding.every(
    ({ trade, predates }) => !split || trade.date >= split.date || predates.includes(split),
  );
  return lacksOnlySplits && suitsAll ? { kind: 'unrecorded', split } : { kind: 'mixed', witness };
}

function findQuestion(book: SymbolBook, facts: MarketFacts): SplitQuestion | null {
  const agreement = agreementOf(book, facts);
  const checked = book.rows.filter(isOwnTrade).map((trade) => ({ trade, ...agreement(trade) }));
  const suspects = [...((facts.history ?? facts.quote)?.suspectedSplits ?? [])];
  const [missing] = judgeSplits(book, facts).toRecord;
  if (!missing && suspects.length === 0 && !checked.some(isOff)) return null;

  const { history } = facts;
  const exDates =
    (history && hidesSplitsInDividends(history) && history.dividends?.map(({ date }) => date)) || [];
  const { crossed, holding, witness, misSoldOn } = examine(book, checked, suspects, exDates);
  const doubt: Doubt | undefined =
    (crossed && { kind: 'suspect', split: crossed }) ??
    (missing && { kind: 'unrecorded', split: missing }) ??
    (witness && doubtAbout(witness, holding));
  const [from] = [crossed?.date, missing?.date, misSoldOn].sort();
  const sales = book.rows
    .filter((row) => row.type === 'sell' && from && row.date >= from)
    .map(({ id }) => id);
  return doubt ? { ...doubt, symbol: book.symbol, sales, trades: holding.filter(isOff) } : null;
}

const lastChecks = new WeakMap<object, { inputs: unknown[]; question: SplitQuestion | null }>();

/**
 * Why a symbol's shares, held or sold, cannot be trusted against the source's prices, or null if they can.
 * Checking reads every trade, so it is not repeated for a new price or a change to another symbol.
 */
export function ledgerQuestion(book: SymbolBook, facts: MarketFacts): SplitQuestion | null {
  const { history, quote } = facts;
  const quoted = quote?.splits?.length ? JSON.stringify([quote.splits, quote.exchangeDate]) : '';
  const inputs = [quoted, ...book.dismissals, ...book.rows];
  const source = history ?? quote;
  const last = source && lastChecks.get(source);
  if (last?.inputs.length === inputs.length && last.inputs.every((input, index) => input === inputs[index])) {
    return last.question;
  }
  const question = findQuestion(book, facts);
  if (source) lastChecks.set(source, { inputs, question });
  return question;
}

/** Of the symbols that are quoted in the base currency, in each of `periods`. Undefined is the current one. */
export function ledgerQuestions(
  symbols: readonly string[],
  records: Records,
  factsOf: (symbol: string) => MarketFacts,
  periods: readonly (number | undefined)[] = [undefined],
): SplitQuestion[] {
  return symbols.flatMap((symbol) => {
    const facts = factsOf(symbol);
    if ((facts.history ?? facts.quote)?.currency !== records.settings.baseCurrency) return [];
    return periods.flatMap((period) => {
      const question = ledgerQuestion(symbolBook(records, symbol, period), facts);
      return question ? [{ ...question, period }] : [];
    });
  });
}
