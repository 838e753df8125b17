import { type Day, indexOnOrBefore, weekdaysBetween } from '@stock-research/market/day';
import type { History, Quote, ReportedSplit } from '@stock-research/market/schemas';
import { isSameRatio } from '@stock-research/market/splitRatio';
import type { SymbolBook } from './symbolBook';

/** What the source has said about one symbol. `history` runs up to the source's last day. */
export interface MarketFacts {
  quote?: Quote;
  history?: History;
}

const SAME_SPLIT_TRADING_DAYS = 10;

export function lastDayOf(history: History | undefined): Day | undefined {
  return history?.dates.at(-1);
}

function tradingDaysApart(a: Day, b: Day, history: History | undefined): number {
  const days = history?.dates ?? [];
  const covered = [a, b].every((day) => days.length > 0 && day >= days[0]! && day <= days.at(-1)!);
  const weekdays = Math.abs(weekdaysBetween(a, b));
  if (!covered) return weekdays;
  // Holidays make it fewer than the weekdays; a hole in the file must not.
  return Math.max(Math.abs(indexOnOrBefore(days, a) - indexOnOrBefore(days, b)), weekdays - 3);
}

function areNear(a: Day, b: Day, history: History | undefined): boolean {
  return tradingDaysApart(a, b, history) <= SAME_SPLIT_TRADING_DAYS;
}

export function isSameSplit(a: ReportedSplit, b: ReportedSplit, history?: History): boolean {
  return isSameRatio(a.ratio, b.ratio) && areNear(a.date, b.date, history);
}

/** Oldest first. A split that is only announced, with no price after it yet, is left out. */
export function reportedSplits({ quote, history }: MarketFacts): ReportedSplit[] {
  const pricedUpTo = [lastDayOf(history) ?? '', quote?.exchangeDate ?? ''].sort()[1]!;
  const known: ReportedSplit[] = [];
  for (const split of [...(history?.splits ?? []), ...(quote?.splits ?? [])]) {
    const isNews = !known.some((other) => isSameSplit(split, other, history));
    if (isNews && split.date <= pricedUpTo && !isSameRatio(split.ratio, '1:1')) known.push(split);
  }
  return known.sort((a, b) => (a.date < b.date ? -1 : 1));
}

export interface UnrecordedSplit extends ReportedSplit {
  /** The user edited or deleted it, or has recorded another ratio in its place. */
  overruled: boolean;
}

/** Reported splits that the ledger lacks, oldest first, whether or not any shares lived through them. */
export function unrecordedSplits(book: SymbolBook, facts: MarketFacts): UnrecordedSplit[] {
  const reported = reportedSplits(facts);
  const isAmong = (split: ReportedSplit, others: readonly ReportedSplit[]): boolean =>
    others.some((other) => isSameSplit(split, other, facts.history));
  const dismissed = book.dismissals.flatMap(({ date, ratio }) => (ratio ? [{ date, ratio }] : []));
  const usersOwn = book.splits.filter((split) => !isAmong(split, reported));
  return reported
    .filter((split) => !isAmong(split, book.splits))
    .map((split) => ({
      ...split,
      overruled:
        isAmong(split, dismissed) || usersOwn.some((own) => areNear(own.date, split.date, facts.history)),
    }));
}
