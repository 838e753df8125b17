import { type Day, indexOnOrAfter } from '@stock-research/market/day';
import type { Weight } from '../records/target';
import { type Growth, growthOf } from '../returns/growth';
import { type Course, gainOf } from './course';
import type { DailyValues } from './dailyValues';
import type { Window } from './periods';
import { clipSpans, endedBefore, type PriceGap } from './prices';

/** Weights in force from the close of `since`. Oldest first; the first also covers the days before it. */
export interface Version {
  since: Day;
  items: readonly Weight[];
}

export interface SameMoney extends Course {
  /** What each asset earned there. They sum to the gain. Null where the gain is. */
  contributions: ReadonlyMap<string, number> | null;
}

export function allIn(symbol: string): Version[] {
  return [{ since: '9999-12-31', items: [{ symbol, weightPct: '100' }] }];
}

/** A growth that is given by its levels, the first of them measured against 1. */
export function growthOfLevels(levels: Float64Array): Growth {
  return growthOf(levels, [{ day: 0, cashIn: 1 }]);
}

interface Leg {
  symbol: string;
  weight: number;
  prices: Float64Array;
  lastClose: Day | undefined;
  /** The points whose moves it earns. */
  first: number;
  last: number;
}

/** The first trading day on which a version is in force. The weights are set at its close, and earn the next move. */
function firstCloseOf({ days, tradingDays }: DailyValues, since: Day): number {
  const first = indexOnOrAfter(days, since);
  return first === 0 ? 0 : (tradingDays.find((day) => day >= first) ?? days.length);
}

function legsOf(
  daily: DailyValues,
  window: Window,
  versions: readonly Version[],
): { legs: Leg[]; gaps: PriceGap[] } {
  const { days, offset } = window;
  const starts = versions.map(({ since }, index) => (index === 0 ? 0 : firstCloseOf(daily, since) - offset));
  const legs: Leg[] = [];
  const gaps: PriceGap[] = [];
  versions.forEach(({ since, items }, index) => {
    const opens = Math.max(0, starts[index]!);
    const last = Math.min(starts[index + 1] ?? Infinity, days.length - 1);
    if (opens >= last) return;
    const span = { from: days[opens]!, to: days[last]! };
    const whole = items.reduce((total, { weightPct }) => total + Number(weightPct), 0);
    for (const { symbol: named, weightPct } of items.filter((item) => Number(item.weightPct) > 0)) {
      const symbol = daily.nameOf(named, since);
      const own = daily.compared.get(symbol) ?? daily.compared.get(named);
      gaps.push(...clipSpans(own?.gaps ?? [span], span).map((gap) => ({ ...gap, symbol })));
      if (own)
        legs.push({
          symbol,
          weight: Number(weightPct) / whole,
          prices: own.prices.subarray(offset),
          lastClose: own.lastClose,
          first: opens + 1,
          last,
        });
    }
  });
  return { legs, gaps };
}

/**
 * The portfolio's start value, deposits and withdrawals, kept at the given weights every day for no cost.
 * A withdrawal of more than it is worth leaves it below zero, where it goes on following the weights.
 */
export function sameMoney(
  daily: DailyValues,
  window: Window,
  portfolio: Course,
  versions: readonly Version[],
): SameMoney {
  const { length } = window.days;
  const { legs, gaps } = legsOf(daily, window, versions);
  const values = new Float64Array(length);
  const unknown = {
    values,
    startValue: portfolio.startValue,
    endValue: null,
    gain: null,
    contributions: null,
    gaps,
    ended: [],
  };
  if (gaps.length > 0) return { ...unknown, values: values.fill(NaN), growth: null };

  const levels = new Float64Array(length);
  for (const { weight, prices, first, last } of legs) {
    for (let point = first; point <= last; point++)
      levels[point]! += weight * (prices[point]! / prices[point - 1]! - 1);
  }
  for (const { day, cashIn, cashOut } of window.flows) values[day] = cashIn - cashOut;
  values[0]! += portfolio.startValue ?? NaN;
  levels[0] = 1;
  for (let point = 1; point < length; point++) {
    const factor = 1 + levels[point]!;
    values[point]! += values[point - 1]! * factor;
    levels[point] = levels[point - 1]! * factor;
  }
  const growth = growthOfLevels(levels);
  if (portfolio.startValue === null) return { ...unknown, growth };

  const contributions = new Map<string, number>();
  for (const { symbol, weight, prices, first, last } of legs) {
    let earned = 0;
    for (let point = first; point <= last; point++)
      earned += values[point - 1]! * (prices[point]! / prices[point - 1]! - 1);
    contributions.set(symbol, (contributions.get(symbol) ?? 0) + weight * earned);
  }
  const endValue = values[length - 1]!;
  const ended = legs
    .filter(({ last }) => last === length - 1)
    .flatMap(({ symbol, lastClose }) => endedBefore(window.to, symbol, lastClose));
  return {
    ...unknown,
    endValue,
    gain: gainOf(window, portfolio.startValue, endValue),
    growth,
    contributions,
    ended,
  };
}
