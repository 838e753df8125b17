import { type Day, indexOnOrBefore, latest, weekdaysBetween } from '@stock-research/market/day';
import type { History, Quote, ReportedSplit } from '@stock-research/market/schemas';
import { isSameRatio, nearestSplitRatio } from '@stock-research/market/splitRatio';
import type { SymbolBook } from './symbolBook';

/** What the source has said about one symbol. `history` runs up to the source's last day. */
export interface MarketFacts {
  quote?: Quote;
  history?: History;
}

const SAME_SPLIT_TRADING_DAYS = 10;
/** Weekdays, allowing for a holiday. */
const NEXT_TRADING_DAY_WITHIN = 2;
const QUOTE_JUMP_TOLERANCE = 0.15;

export const byDate = (a: { date: Day }, b: { date: Day }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;

export function lastDayOf(history: History | undefined): Day | undefined {
  return history?.dates.at(-1);
}

/** Whether a split that the closes count, and the source does not know of, has shrunk its dividends too. */
export const hidesSplitsInDividends = (history: History): boolean =>
  Boolean(history.dividendsDerived || history.dividendsAdjusted);

/** The day whose shares a history's closes are in. During a split's first day it lists the split, but no close yet. */
export function sharesDayOf(history: History | undefined): Day {
  const lastDay = lastDayOf(history);
  if (lastDay === undefined) return '';
  const isUnderWay = ({ date }: ReportedSplit): boolean =>
    date > lastDay && weekdaysBetween(lastDay, date) <= NEXT_TRADING_DAY_WITHIN;
  return history?.splits?.find(isUnderWay)?.date ?? lastDay;
}

function tradingDaysApart(a: Day, b: Day, history: History | undefined): number {
  const days = history?.dates ?? [];
  const covered = [a, b].every((day) => days.length > 0 && day >= days[0]! && day <= days.at(-1)!);
  const weekdays = Math.abs(weekdaysBetween(a, b));
  if (!covered) return weekdays;
  // Holidays make it fewer than the weekdays; a hole in the file must not.
  return Math.max(Math.abs(indexOnOrBefore(days, a) - indexOnOrBefore(days, b)), weekdays - 3);
}

export function areNear(a: Day, b: Day, history: History | undefined): boolean {
  return tradingDaysApart(a, b, history) <= SAME_SPLIT_TRADING_DAYS;
}

export function isSameSplit(a: ReportedSplit, b: ReportedSplit, history?: History): boolean {
  return isSameRatio(a.ratio, b.ratio) && areNear(a.date, b.date, history);
}

/** Oldest first. A split that is only announced is left out. */
export function reportedSplits({ quote, history }: MarketFacts): ReportedSplit[] {
  const pricedUpTo = latest(sharesDayOf(history), quote?.exchangeDate ?? '');
  const known: ReportedSplit[] = [];
  for (const split of [...(history?.splits ?? []), ...(quote?.splits ?? [])]) {
    const isNews = !known.some((other) => isSameSplit(split, other, history));
    if (isNews && split.date <= pricedUpTo && !isSameRatio(split.ratio, '1:1')) known.push(split);
  }
  return known.sort(byDate);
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

/** The quote tells of a split that the history, fetched earlier, shows no sign of. */
export function isHistoryBehind({ quote, history }: MarketFacts): boolean {
  const lastClose = history?.close.at(-1);
  if (!quote || !history || lastClose === undefined) return false;
  const isKnown = (split: ReportedSplit): boolean =>
    history.splits?.some((other) => isSameSplit(split, other, history)) ?? false;
  const jump = nearestSplitRatio(lastClose / quote.price, QUOTE_JUMP_TOLERANCE);
  return jump !== null || !(quote.splits ?? []).every(isKnown);
}
