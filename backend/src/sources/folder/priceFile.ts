import { weekdaysBetween, type Day } from '@stock-research/market/day';
import type { ReportedDividend, ReportedSplit } from '@stock-research/market/schemas';
import {
  deriveDividends,
  factorsOfAdjCloses,
  factorsOfCloses,
  paidByRow,
  type Paid,
} from '../../prices/repair/dividends';
import { splitsShownByAdjClose, splitsStillToCount } from '../../prices/repair/shownSplits';
import { findSuspectedSplits } from '../../prices/repair/suspectedSplits';
import {
  adjustForSplits,
  dividedBy,
  laterSplitFactor,
  roundTo,
  type DailyPrices,
  type PriceSeries,
} from '../../prices/series';
import { FileError } from './fileError';
import { inOneUnit, type WrittenColumns } from './oneUnit';
import type { Layout } from './priceColumns';
import type { Interval } from './priceRows';
import { readWrittenPrices, type WrittenPrices } from './writtenPrices';

const MAX_SPLITS = 200;
const SAME_SPLIT_WEEKDAYS = 10;

export interface FilePrices extends DailyPrices {
  /** What was put right, for the operator to know. */
  notes: string[];
}

interface Splits {
  /** Null where neither the file nor the operator can tell. */
  all: ReportedSplit[] | null;
  /** Those that the written closes do not count. */
  uncounted: ReportedSplit[];
  /** The file itself would show any split before its last row. */
  isComplete: boolean;
}

function findSplits(written: WrittenColumns, layout: Layout, given?: readonly ReportedSplit[]): Splits {
  const { times, close } = written.series;
  const shown =
    written.splits.length === 0 && layout.adjClose
      ? splitsShownByAdjClose(times, close, written.adjClose, paidByRow(times, written.dividends))
      : [];
  const own = [...written.splits, ...shown];
  const isOwn = ({ date }: ReportedSplit): boolean =>
    own.some((split) => Math.abs(weekdaysBetween(split.date, date)) <= SAME_SPLIT_WEEKDAYS);
  const added = (given ?? []).filter((split) => split.date <= times.at(-1)! && !isOwn(split));
  const all = [...own, ...added].sort((a, b) => a.date.localeCompare(b.date));
  if (all.length > MAX_SPLITS) throw new FileError(`it shows more than ${MAX_SPLITS} splits`);

  const isAsTraded = layout.splitColumn === 'splitFactor' || shown.length > 0;
  const jumping = splitsStillToCount(times, close, all);
  const isComplete = layout.splitColumn !== null || shown.length > 0;
  return {
    // With no jump, the file may have had no split or be adjusted already. It cannot tell which.
    all: isComplete || given ? all : null,
    uncounted: all.filter((split) => jumping.includes(split) || (isAsTraded && own.includes(split))),
    isComplete,
  };
}

/** Served only if every day has one. It too can be as traded. */
function writtenAdjClose({ series, adjClose }: WrittenColumns, { uncounted }: Splits): number[] | null {
  if (!adjClose.every((price) => price !== null)) return null;
  const jumping = splitsStillToCount(series.times, adjClose, uncounted);
  return adjClose.map((price, row) => price / laterSplitFactor(jumping, series.times[row]!));
}

/** Makes whichever of the close and the adjusted close the file lacks, from its dividends. */
function withBothCloses(
  series: PriceSeries,
  paid: Paid,
  closeCountsDividends: boolean,
): PriceSeries & { adjClose: number[] } {
  const { times, close } = series;
  if (closeCountsDividends) return { ...dividedBy(series, factorsOfAdjCloses(close, paid)), adjClose: close };
  for (const [row, amount] of paid) {
    if (row < close.length && amount >= close[row - 1]!)
      throw new FileError(
        `the dividend of ${times[row]} is not below the close before it; give both in one unit`,
      );
  }
  const factors = factorsOfCloses(close, paid);
  return { ...series, adjClose: close.map((price, row) => price * factors[row]!) };
}

function findSuspects(series: PriceSeries, paid: Paid, layout: Layout, splits: Splits): ReportedSplit[] {
  if (layout.splitColumn) return [];
  const suspects = findSuspectedSplits(series, paid);
  if (suspects.length > MAX_SPLITS)
    throw new FileError(`its close jumps as if by a split on over ${MAX_SPLITS} days`);
  return splits.isComplete ? suspects.filter(({ date }) => date === series.times.at(-1)) : suspects;
}

/** What a file's figures mean. `given` are the splits that the operator lists for its symbol. */
export function interpretPrices(
  prices: WrittenPrices,
  interval: Interval,
  given?: readonly ReportedSplit[],
): FilePrices {
  const { layout } = prices;
  const written = inOneUnit(prices.rows, given);
  const { notes } = written;
  const splits = findSplits(written, layout, given);
  const series = adjustForSplits(written.series, splits.uncounted);
  if (interval === 'intraday')
    return { ...series, adjClose: null, splits: splits.all, dividends: null, notes };

  const { times } = series;
  const listed = written.dividends.map(({ date, amount }) => ({
    date,
    amount: amount / laterSplitFactor(splits.uncounted, date),
  }));
  const paid = paidByRow(times, listed);
  const suspectedSplits = findSuspects(series, paid, layout, splits);
  const adjClose = writtenAdjClose(written, splits);
  const asPaid = ({ date, amount }: ReportedDividend): ReportedDividend => ({
    date,
    amount: roundTo(amount * laterSplitFactor(splits.all ?? [], date), 8),
  });
  const common = { ...series, adjClose, splits: splits.all, suspectedSplits, notes };

  if (layout.dividends) {
    const countsDividends = layout.closeCountsDividends && splits.uncounted.length === 0;
    const closes = layout.adjClose && adjClose ? {} : withBothCloses(series, paid, countsDividends);
    return { ...common, ...closes, dividends: listed.map(asPaid), dividendsAdjusted: !splits.isComplete };
  }
  if (!layout.adjClose || !adjClose) return { ...common, dividends: null };

  // The step on a suspected day is the split, if it is one.
  const derived = [...deriveDividends(series.close, adjClose, written.series.close)]
    .map(([row, amount]) => asPaid({ date: times[row]!, amount }))
    .filter(({ date }) => !suspectedSplits.some((split) => split.date === date));
  return { ...common, dividends: derived, dividendsDerived: true };
}

/** A price file as people download it. Throws a `FileError` rather than guess. */
export function readPriceFile(
  text: string,
  interval: Interval,
  today: Day,
  givenSplits?: readonly ReportedSplit[],
): FilePrices {
  return interpretPrices(readWrittenPrices(text, interval, today), interval, givenSplits);
}
