import { ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import { isDeepStrictEqual } from 'node:util';
import { median, rescaled } from '../../prices/numbers';
import { CUT_PRICE_RATIO } from '../folder/cutOff';
import type { Interval, PriceRow } from '../folder/priceRows';
import type { WrittenPrices } from '../folder/writtenPrices';
import { DownloadError } from './feed';

const DAYS_COMPARED = 21;
/** A feed may drop a few bad days of its own. */
const MOST_SHARE_DROPPED = 0.1;
const MOST_DAYS_DROPPED_IN_A_ROW = 10;
const SAME_SCALE = 1e-7;

const unusable = (cause: string): DownloadError => new DownloadError('unusable', cause);
const priced = ({ rows }: WrittenPrices): PriceRow[] => rows.filter(({ bar }) => bar);

/** For a reply that stops without a line end, which a whole one may also do. */
export function refuseCutRow(reply: WrittenPrices, old?: WrittenPrices): void {
  const rows = priced(reply);
  const isNewestFirst = rows[0]!.line > rows.at(-1)!.line;
  const [last, beside] = isNewestFirst ? rows : rows.slice(-2).reverse();
  const before = old?.rows.find(({ time }) => time === last!.time);
  const isCut = (priceOf: (row?: PriceRow) => number | null | undefined): boolean => {
    const [now = 0, was = 0, near = 0] = [last, before, beside].map((row) => priceOf(row) ?? 0);
    return now * CUT_PRICE_RATIO < near || (now !== was && String(was).startsWith(String(now)));
  };
  if (isCut((row) => row?.bar?.c) || isCut((row) => row?.adjClose)) throw unusable('the reply was cut short');
}

/** The `earlier` rows of the file, put on the reply's scale: a split or a dividend since has moved all of its prices. */
function onScaleOf(reply: WrittenPrices, old: WrittenPrices, earlier: PriceRow[]): PriceRow[] {
  // The file's last day may have been written while it was trading.
  const settled = new Map(
    priced(old)
      .slice(0, -1)
      .map((row) => [row.time, row]),
  );
  const shared = priced(reply)
    .filter(({ time }) => settled.has(time))
    .slice(0, DAYS_COMPARED);
  if (shared.length === 0 || !isDeepStrictEqual(old.layout, reply.layout)) {
    throw unusable(
      'the reply starts later than the file, and cannot be joined to it; delete the file to start afresh',
    );
  }

  function scaleOf(priceOf: (row: PriceRow) => number | null): number {
    const ratios = shared.map((row) => (priceOf(row) ?? NaN) / (priceOf(settled.get(row.time)!) ?? NaN));
    const scale = median(ratios.filter(Number.isFinite));
    return relativeGap(scale, 1) > SAME_SCALE ? scale : 1;
  }
  const closeScale = scaleOf(({ bar }) => bar!.c);
  const adjScale = scaleOf(({ adjClose }) => adjClose);
  // Where the close counts dividends, only a split changes the number of shares.
  const newSplits = reply.rows.filter(({ time, splitRatio }) => splitRatio && time > old.rows.at(-1)!.time);
  const splitScale = newSplits.reduce((scale, { splitRatio }) => scale / ratioFactor(splitRatio!), 1);
  const shareScale =
    reply.layout.closeCountsDividends && reply.layout.splitColumn && closeScale !== 1
      ? splitScale
      : closeScale;
  const scaled = (price: number, scale = closeScale): number =>
    scale === 1 ? price : rescaled(price, scale);

  return earlier.map(({ bar, adjClose, dividend, ...row }) => ({
    ...row,
    bar: bar && {
      t: bar.t,
      o: scaled(bar.o),
      h: scaled(bar.h),
      l: scaled(bar.l),
      c: scaled(bar.c),
      v: Math.round(bar.v / shareScale),
    },
    adjClose: adjClose && scaled(adjClose, adjScale),
    dividend: dividend && scaled(dividend, shareScale),
  }));
}

function lacksManyDays(covered: PriceRow[], newRows: PriceRow[]): boolean {
  const times = new Set(newRows.map(({ time }) => time));
  const dropped = covered.flatMap(({ time }, index) => (times.has(time) ? [] : index));
  const run = MOST_DAYS_DROPPED_IN_A_ROW;
  return (
    dropped.length > covered.length * MOST_SHARE_DROPPED ||
    dropped.some((index, at) => dropped[at + run] === index + run)
  );
}

/** What the file is to hold after a reply. Throws rather than let it lose days; intraday bars only have to be newer. */
export function refreshedPrices(old: WrittenPrices, reply: WrittenPrices, interval: Interval): WrittenPrices {
  const [oldRows, newRows] = [priced(old), priced(reply)];
  if (newRows.at(-1)!.time < oldRows.at(-1)!.time) throw unusable('the reply ends before the file does');
  if (interval === 'intraday') return reply;

  // A feed may pad the years that it lacks with empty rows, so the reply starts at its first price.
  const isCovered = ({ time }: PriceRow): boolean => time >= newRows[0]!.time;
  if (lacksManyDays(oldRows.filter(isCovered), newRows))
    throw unusable('the reply lacks many days that the file has');
  if (isCovered(oldRows[0]!)) return reply;
  const earlier = old.rows.filter((row) => !isCovered(row));
  return { ...reply, rows: [...onScaleOf(reply, old, earlier), ...reply.rows.filter(isCovered)] };
}
