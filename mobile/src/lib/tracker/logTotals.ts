import { addDays, type Day, daysBetween } from '@stock-research/market/day';
import { Decimal, sum, ZERO } from '../money';
import type { Target } from '../records/target';
import { eventsOfType, lastDayOf, pausesOf, type StrategyPeriod } from './log';
import { isInsideBand } from './state';
import { versionAt } from './versions';

/** A sum for each currency that occurs. Nothing is converted. */
export type Amounts = Record<string, Decimal>;

export interface LogTotals {
  period: StrategyPeriod;
  daysActive: number;
  daysPaused: number;
  trades: number;
  bought: Amounts;
  sold: Amounts;
  /** Bought plus sold, without fees. */
  traded: Amounts;
  tradeFees: Amounts;
  otherFees: Amounts;
  fees: Amounts;
  readings: number;
  /** The plain mean of the readings; null without any. */
  averageDriftPct: Decimal | null;
  largestDriftPct: Decimal | null;
  /** The readings taken under a band, and those of them inside it. */
  readingsWithBand: number;
  readingsInsideBand: number;
}

function total(items: readonly { amount: string; currency: string }[]): Amounts {
  const sums: Amounts = {};
  for (const { amount, currency } of items) sums[currency] = (sums[currency] ?? ZERO).plus(amount);
  return sums;
}

/** Each day counts once, in the period and the state that it ended in. Today counts. */
function countDays(period: StrategyPeriod, today: Day): Pick<LogTotals, 'daysActive' | 'daysPaused'> {
  const end = period.end ?? addDays(lastDayOf(period, today), 1);
  const daysPaused = pausesOf(period).reduce((days, { from, to }) => days + daysBetween(from, to ?? end), 0);
  return { daysActive: daysBetween(period.start, end) - daysPaused, daysPaused };
}

export function logTotals(period: StrategyPeriod, target: Target, today: Day): LogTotals {
  const trades = eventsOfType([period], 'trade');
  const tradeFees = trades.map(({ fee, currency }) => ({ amount: fee, currency }));
  const otherFees = eventsOfType([period], 'fee');
  const readings = eventsOfType([period], 'drift');
  const drifts = readings.map((reading) => new Decimal(reading.driftPct));
  const verdicts = readings.map((reading) => isInsideBand(reading.driftPct, versionAt(target, reading)));
  const hasReadings = drifts.length > 0;

  return {
    period,
    ...countDays(period, today),
    trades: trades.length,
    bought: total(trades.filter((trade) => trade.side === 'buy')),
    sold: total(trades.filter((trade) => trade.side === 'sell')),
    traded: total(trades),
    tradeFees: total(tradeFees),
    otherFees: total(otherFees),
    fees: total([...tradeFees, ...otherFees]),
    readings: drifts.length,
    averageDriftPct: hasReadings ? sum(drifts).div(drifts.length) : null,
    largestDriftPct: hasReadings ? drifts.reduce((max, drift) => (drift.gt(max) ? drift : max), ZERO) : null,
    readingsWithBand: verdicts.filter((inside) => inside !== null).length,
    readingsInsideBand: verdicts.filter(Boolean).length,
  };
}
