import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { History, Quote, ReportedSplit } from '@stock-research/market/schemas';
import { ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Records } from '../records/collections';
import { isSplit } from '../records/transactionTypes';
import { areNear, byDate, hidesSplitsInDividends, lastDayOf } from './reported';

/** An answer, or a split in the ledger, which answers just as well. */
export interface Statement {
  date: Day;
  /** Null for a real move. */
  ratio: string | null;
  inLedger?: boolean;
}

/** The ledger's come first: where one stands beside an answer, it is the investor's last word. */
export function statementsBySymbol(
  records: Pick<Records, 'transactions' | 'splitAnswers'>,
): Map<string, Statement[]> {
  const bySymbol = new Map<string, Statement[]>();
  for (const stated of [...records.transactions.filter(isSplit), ...records.splitAnswers]) {
    const { symbol, date, ratio } = stated;
    bySymbol.set(symbol, [...(bySymbol.get(symbol) ?? []), { date, ratio, inLedger: 'type' in stated }]);
  }
  return bySymbol;
}

const rises = (ratio: string): boolean => ratioFactor(ratio) > 1;

/** A split may be dated a few days off the jump that it explains. */
export function answerTo<Said extends Pick<Statement, 'date' | 'ratio'>>(
  suspect: ReportedSplit,
  statements: readonly Said[],
  suspects: readonly ReportedSplit[],
  history?: History,
): Said | undefined {
  const isOf = ({ date, ratio }: Said): boolean =>
    date === suspect.date ||
    (ratio !== null &&
      !suspects.some((other) => other.date === date) &&
      suspects.find((other) => rises(other.ratio) === rises(ratio) && areNear(date, other.date, history)) ===
        suspect);
  return statements.find(isOf);
}

/** Below this, a day's ordinary move could pass for the jump of a split. */
const SMALLEST_VISIBLE_SPLIT = relativeGap(6, 5);

function jumpsBy(series: readonly number[], index: number, factor: number): boolean {
  const size = relativeGap(factor, 1);
  return (
    size >= SMALLEST_VISIBLE_SPLIT && relativeGap(series[index - 1]! / series[index]!, factor) < size / 2
  );
}

const dividedBefore = (series: number[], index: number, factor: number): number[] =>
  series.map((value, at) => (at < index ? value / factor : value));

/** Closes that jump on the day are as traded, and get adjusted. Any others count the split already. */
function withSplit(history: History, split: ReportedSplit, isSuspected: boolean): History {
  const { dates, close, adjClose, dividends } = history;
  const factor = ratioFactor(split.ratio);
  const index = indexOnOrBefore(dates, split.date);
  const splits = [...(history.splits ?? []), split].sort(byDate);
  if (isSuspected || (dates[index] === split.date && jumpsBy(close, index, factor))) {
    const adjJumps = adjClose && jumpsBy(adjClose, index, close[index - 1]! / close[index]!);
    return {
      ...history,
      splits,
      close: dividedBefore(close, index, factor),
      adjClose: adjJumps ? dividedBefore(adjClose, index, factor) : adjClose,
    };
  }
  if (!hidesSplitsInDividends(history) || !dividends) return { ...history, splits };
  const asPaid = dividends.map((paid) =>
    paid.date < split.date ? { ...paid, amount: Number((paid.amount * factor).toPrecision(12)) } : paid,
  );
  return { ...history, splits, dividends: asPaid };
}

const sources = new WeakMap<History | Quote, History | Quote>();

/** A history or quote as the source gave it. */
export const sourceOf = <Reply extends History | Quote>(reply: Reply): Reply =>
  (sources.get(reply) as Reply) ?? reply;

/** The history with the investor's splits as reported ones. `suspectedSplits` keeps what is still unanswered. */
export function answerHistory(given: History, statements: readonly Statement[] = []): History {
  const source = sourceOf(given);
  const suspects = source.suspectedSplits ?? [];
  let history = source;
  const used = new Set<Statement>();
  for (const suspect of suspects) {
    const answer = answerTo(suspect, statements, suspects, source);
    if (!answer) continue;
    used.add(answer);
    history = { ...history, suspectedSplits: history.suspectedSplits!.filter((open) => open !== suspect) };
    if (answer.ratio) history = withSplit(history, { date: suspect.date, ratio: answer.ratio }, true);
  }
  for (const statement of statements) {
    const { date, ratio, inLedger } = statement;
    if (!ratio || used.has(statement) || date > (lastDayOf(source) ?? '')) continue;
    // A source that lists its splits is not overruled for every other use by one row of the ledger.
    if (inLedger && source.splits !== null) continue;
    if (history.splits?.some((known) => areNear(known.date, date, source))) continue;
    history = withSplit(history, { date, ratio }, false);
  }
  if (history !== source) sources.set(history, source);
  return history;
}

/** The same for a quote, whose change on the day of a split is from a close in the old shares. */
export function answerQuote(given: Quote, statements: readonly Statement[] = []): Quote {
  const source = sourceOf(given);
  const suspects = source.suspectedSplits ?? [];
  const result = suspects.reduce((quote: Quote, suspect) => {
    const answer = answerTo(suspect, statements, suspects);
    if (!answer) return quote;
    const answered = { ...quote, suspectedSplits: quote.suspectedSplits!.filter((open) => open !== suspect) };
    if (!answer.ratio) return answered;
    answered.splits = [...(quote.splits ?? []), { date: suspect.date, ratio: answer.ratio }];
    if (suspect.date !== quote.exchangeDate) return answered;
    const previous = (quote.price - quote.change) / ratioFactor(answer.ratio);
    const change = Number((quote.price - previous).toFixed(8));
    return { ...answered, change, changePct: (change / previous) * 100 };
  }, source);
  if (result !== source) sources.set(result, source);
  return result;
}
