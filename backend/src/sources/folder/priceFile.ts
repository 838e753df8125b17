import type { Day } from '@stock-research/market/day';
import type { ReportedSplit } from '@stock-research/market/schemas';
import { nearestSplitRatio, relativeGap } from '@stock-research/market/splitRatio';
import { cellsOf, datedRowsOnly, readTable } from '@stock-research/market/table/table';
import {
  adjustForSplits,
  appendBar,
  emptySeries,
  laterSplitFactor,
  roundTo,
  type DailyPrices,
} from '../../prices/series';
import { FileError, tableError } from './fileError';
import { PRICE_COLUMNS, type PriceTable } from './priceColumns';
import { readPriceRows, type Interval, type PriceRow } from './priceRows';

/** Leaves room for an ordinary dividend on the day of the split. */
const SPLIT_TOLERANCE = 0.02;
/** A special dividend or a spin-off can take a quarter off a price, so a small ratio must fit almost exactly. */
const SMALL_SPLIT_TOLERANCE = 0.002;
const SMALL_SPLIT_GAP = Math.log(1.4);
const MAX_SPLITS = 200;

/** Days on which Close ÷ Adj Close jumps by a simple ratio, and it is the close that jumped. */
function splitsShownByAdjClose(rows: PriceRow[]): ReportedSplit[] {
  const priced = rows.filter(({ bar, adjClose }) => bar && adjClose);
  return priced.slice(1).flatMap((row, index) => {
    const previous = priced[index]!;
    const closeDrop = previous.bar!.c / row.bar!.c;
    const jump = closeDrop / (previous.adjClose! / row.adjClose!);
    if (relativeGap(jump, 1) < SPLIT_TOLERANCE || relativeGap(closeDrop, jump) > relativeGap(closeDrop, 1)) {
      return [];
    }
    const tolerance = relativeGap(jump, 1) < SMALL_SPLIT_GAP ? SMALL_SPLIT_TOLERANCE : SPLIT_TOLERANCE;
    const ratio = nearestSplitRatio(jump, tolerance);
    return ratio ? [{ date: row.time.slice(0, 10), ratio }] : [];
  });
}

function findSplits(
  table: PriceTable,
  rows: PriceRow[],
): { splits: DailyPrices['splits']; asTraded: boolean } {
  const { columns } = table;
  const [firstSplitCell] = cellsOf(table, ['splitFactor', 'stockSplits']);
  const shown = firstSplitCell ? [] : splitsShownByAdjClose(rows);
  if (shown.length > 0) return { splits: shown, asTraded: true };
  if (columns.splitFactor !== undefined || columns.stockSplits !== undefined) {
    const splits = rows.flatMap(({ time, splitRatio: ratio }) =>
      ratio ? [{ date: time.slice(0, 10), ratio }] : [],
    );
    return { splits, asTraded: columns.splitFactor !== undefined };
  }
  // With no jump, the file may have had no split or be adjusted already. It cannot tell which.
  return { splits: null, asTraded: false };
}

/** A price file as people download it. Throws a `FileError` rather than guess. */
export function readPriceFile(text: string, interval: Interval, today: Day): DailyPrices {
  const result = readTable(text, PRICE_COLUMNS, ['date', 'close']);
  if (!result.ok) throw tableError(result.problem);
  const table = datedRowsOnly(result.table);
  const rows = readPriceRows(table, interval, today);
  const priced = rows.filter(({ bar }) => bar);
  if (priced.length === 0) throw new FileError('no row has a price');

  const series = emptySeries();
  for (const { bar } of priced) appendBar(series, bar!);
  const { splits, asTraded } = findSplits(table, rows);
  if (splits && splits.length > MAX_SPLITS) throw new FileError(`it shows more than ${MAX_SPLITS} splits`);
  const asPaid = ({ time, dividend }: PriceRow): number =>
    asTraded || !splits ? dividend! : roundTo(dividend! * laterSplitFactor(splits, time), 8);
  const dividends = rows
    .filter(({ dividend }) => dividend)
    .map((row) => ({ date: row.time.slice(0, 10), amount: asPaid(row) }));

  return {
    ...(asTraded && splits ? adjustForSplits(series, splits) : series),
    adjClose: priced.every(({ adjClose }) => adjClose) ? priced.map(({ adjClose }) => adjClose!) : null,
    splits,
    dividends: table.columns.dividend === undefined ? null : dividends,
  };
}
