import { daysBetween } from '@stock-research/market/day';
import type { Line } from './line';
import { leftOut, type Reading } from './reading';

const SETTLED_WITHIN_DAYS = 7;
const FILL_LEVELS = ['trade', 'execution'];

/** A dividend that a later row takes back was never income, so neither is recorded. */
function dropReversedDividends(lines: readonly Line[], readings: readonly Reading[]): void {
  const dividends = readings.filter(
    ({ entries }, at) => lines[at]!.meaning === 'dividend' && entries.length === 1,
  );
  const reversals = dividends.filter(({ entries }) => entries[0]!.type === 'fee');
  if (reversals.length === 0) return;
  const alike = new Map<string, Reading[]>();
  for (const dividend of dividends) {
    const key = `${dividend.symbol} ${dividend.cash}`;
    if (!alike.get(key)?.push(dividend)) alike.set(key, [dividend]);
  }
  for (const reversal of reversals) {
    const gap = ({ date }: Reading): number => Math.abs(daysBetween(date, reversal.date));
    const [paid] = (alike.get(`${reversal.symbol} ${-reversal.cash}`) ?? [])
      .filter(({ reason }) => !reason)
      .sort((a, b) => gap(a) - gap(b));
    if (paid) for (const reading of [paid, reversal]) Object.assign(reading, leftOut('takenBack'));
  }
}

/** A file may list its trades twice, in a table of cash and in one of shares. The first counts. */
function dropRepeatedTrades(lines: readonly Line[], readings: readonly Reading[]): void {
  const [first] = lines;
  if (lines.every(({ cells }) => cells.layout === first!.cells.layout)) return;
  const unmatched = new Map<string, number[]>();
  for (const [at, reading] of readings.entries()) {
    const [trade] = reading.entries;
    if (!trade || !('qty' in trade)) continue;
    const key = `${trade.type} ${trade.symbol} ${trade.qty}`;
    const earlier = unmatched.get(key) ?? [];
    const twin = earlier.findIndex(
      (other) =>
        lines[other]!.cells.layout !== lines[at]!.cells.layout &&
        Math.abs(daysBetween(readings[other]!.date, reading.date)) <= SETTLED_WITHIN_DAYS,
    );
    unmatched.set(key, earlier);
    if (twin < 0) {
      earlier.push(at);
    } else {
      earlier.splice(twin, 1);
      Object.assign(reading, leftOut('listedTwice'));
    }
  }
}

/** A table may list each order and then its fills. The orders count. */
function dropFills(lines: readonly Line[], readings: readonly Reading[]): void {
  const levelOf = ({ cells }: Line): string => cells.text('status').toLowerCase();
  const withOrders = new Set(
    lines.filter((line) => levelOf(line) === 'order').map(({ cells }) => cells.layout),
  );
  if (withOrders.size === 0) return;
  for (const [at, line] of lines.entries())
    if (withOrders.has(line.cells.layout) && FILL_LEVELS.includes(levelOf(line)))
      Object.assign(readings[at]!, leftOut('listedTwice'));
}

/** `readings` are those of `lines`, one for one. */
export function dropDoubles(lines: readonly Line[], readings: readonly Reading[]): void {
  dropFills(lines, readings);
  dropReversedDividends(lines, readings);
  dropRepeatedTrades(lines, readings);
}
