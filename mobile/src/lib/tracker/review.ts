import { addDays, type Day, daysBetween } from '@stock-research/market/day';
import { Decimal, sum, ZERO } from '../money';
import type { Target } from '../records/target';
import { eventsOfType, lastDayOf, pausesOf, type StrategyPeriod } from './log';
import { isInsideBand } from './state';

export interface PeriodReview {
  period: StrategyPeriod;
  daysActive: number;
  daysPaused: number;
  trades: number;
  bought: Decimal;
  sold: Decimal;
  /** Bought plus sold, without fees. */
  traded: Decimal;
  tradeFees: Decimal;
  otherFees: Decimal;
  fees: Decimal;
  readings: number;
  /** The plain mean of the readings; null without any. */
  averageDriftPct: Decimal | null;
  largestDriftPct: Decimal | null;
  /** Null where the strategy has no band. */
  readingsInsideBand: number | null;
}

const total = (amounts: string[]): Decimal => sum(amounts.map((amount) => new Decimal(amount)));

/** Each day counts once, in the period and the state that it ended in. Today counts. */
function countDays(period: StrategyPeriod, today: Day): Pick<PeriodReview, 'daysActive' | 'daysPaused'> {
  const end = period.end ?? addDays(lastDayOf(period, today), 1);
  const daysPaused = pausesOf(period).reduce((days, { from, to }) => days + daysBetween(from, to ?? end), 0);
  return { daysActive: daysBetween(period.start, end) - daysPaused, daysPaused };
}

export function reviewPeriod(period: StrategyPeriod, target: Target, today: Day): PeriodReview {
  const trades = eventsOfType([period], 'trade');
  const bought = total(trades.filter((trade) => trade.side === 'buy').map((trade) => trade.amount));
  const sold = total(trades.filter((trade) => trade.side === 'sell').map((trade) => trade.amount));
  const tradeFees = total(trades.map((trade) => trade.fee));
  const otherFees = total(eventsOfType([period], 'fee').map((fee) => fee.amount));
  const drifts = eventsOfType([period], 'drift').map((reading) => new Decimal(reading.driftPct));
  const hasReadings = drifts.length > 0;
  const hasBand = target.tolerancePct !== undefined;

  return {
    period,
    ...countDays(period, today),
    trades: trades.length,
    bought,
    sold,
    traded: bought.plus(sold),
    tradeFees,
    otherFees,
    fees: tradeFees.plus(otherFees),
    readings: drifts.length,
    averageDriftPct: hasReadings ? sum(drifts).div(drifts.length) : null,
    largestDriftPct: hasReadings ? drifts.reduce((max, drift) => (drift.gt(max) ? drift : max), ZERO) : null,
    readingsInsideBand: hasBand ? drifts.filter((drift) => isInsideBand(drift, target)).length : null,
  };
}
