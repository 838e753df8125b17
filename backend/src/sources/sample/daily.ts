import { addDays, daysBetween, indexOnOrBefore, type Day } from '@stock-research/market/day';
import type { ReportedDividend, ReportedSplit } from '@stock-research/market/schemas';
import {
  adjustForSplits,
  appendBar,
  emptySeries,
  laterSplitFactor,
  roundTo,
  type DailyPrices,
  type PriceSeries,
} from '../../prices/series';
import { FIRST_DAY, type Company } from './companies';
import { randomFor } from './random';
import { isTradingDay } from './session';

const PRICE_ANCHOR_DAY: Day = '2026-01-02';
const DAYS_PER_YEAR = 252;
const MARKET_DAILY_VOLATILITY = 0.15 / Math.sqrt(DAYS_PER_YEAR);
/** The share of a price's distance from its trend that is left a day later. It keeps 30-year prices sane. */
const PERSISTENCE = 0.998;
const DIVIDEND_DAY = /-(03|06|09|12)-15$/;

interface MarketDay {
  day: Day;
  yearsFromAnchor: number;
  /** The whole market's distance from its trend, as a logarithm. */
  mood: number;
  /** Above 1 in rough spells. */
  turbulence: number;
}

export function generateMarket(lastDay: Day): MarketDay[] {
  const random = randomFor('market');
  const days: MarketDay[] = [];
  let mood = 0;
  let unrest = 0;
  for (let day = FIRST_DAY; day <= lastDay; day = addDays(day, 1)) {
    if (!isTradingDay(day)) continue;
    const shock = random.normal();
    const turbulence = Math.exp(unrest);
    mood = mood * PERSISTENCE + shock * turbulence * MARKET_DAILY_VOLATILITY;
    unrest = unrest * 0.985 - shock * 0.04 + random.normal() * 0.04;
    days.push({ day, yearsFromAnchor: daysBetween(PRICE_ANCHOR_DAY, day) / 365.25, mood, turbulence });
  }
  return days;
}

export function toTick(price: number): number {
  return roundTo(price, price < 1 ? 4 : 2);
}

/** Each day depends only on the days before it, so a past price never changes as time goes on. */
function tradedBars(company: Company, market: MarketDay[]): PriceSeries {
  const random = randomFor(company.symbol);
  const ownVolatility = company.volatilityPct / 100 / Math.sqrt(DAYS_PER_YEAR);
  const usualRange = Math.hypot(ownVolatility, company.beta * MARKET_DAILY_VOLATILITY);
  const usualVolume = random.between(2e8, 2e9) / Math.max(company.price, 20);
  const bars = emptySeries();
  let drift = 0;
  let previous: number | undefined;
  for (const { day, yearsFromAnchor, mood, turbulence } of market) {
    if (day < company.listed) continue;
    drift = drift * PERSISTENCE + random.normal() * ownVolatility;
    const trend = (yearsFromAnchor * company.growthPct) / 100;
    const close = company.price * Math.exp(trend + company.beta * mood + drift);
    const range = usualRange * turbulence;
    const open = (previous ?? close) * (1 + random.normal() * range * 0.3);
    const shares = laterSplitFactor(company.splits, day);
    appendBar(bars, {
      t: day,
      o: toTick(open * shares),
      h: toTick(Math.max(open, close) * (1 + random.between(0.05, 0.7) * range) * shares),
      l: toTick(Math.min(open, close) * (1 - random.between(0.05, 0.7) * range) * shares),
      c: toTick(close * shares),
      v: Math.round((usualVolume * turbulence * random.between(0.6, 1.5)) / shares),
    });
    previous = close;
  }
  return bars;
}

function quarterlyDividends(company: Company, traded: PriceSeries): ReportedDividend[] {
  if (company.yieldPct === 0) return [];
  const dividends: ReportedDividend[] = [];
  for (let index = 1; index < traded.times.length; index++) {
    const date = traded.times[index]!;
    const due = `${date.slice(0, 8)}15`;
    const isFirstDayDue = date >= due && traded.times[index - 1]! < due && DIVIDEND_DAY.test(due);
    if (isFirstDayDue) {
      dividends.push({ date, amount: roundTo((traded.open[index]! * company.yieldPct) / 400, 4) });
    }
  }
  return dividends;
}

/** Scales each close down by every later dividend's share of the close before it. */
function withDividends(bars: PriceSeries, dividends: ReportedDividend[], splits: ReportedSplit[]): number[] {
  const paidAt = new Map(
    dividends.map(({ date, amount }) => [
      indexOnOrBefore(bars.times, date),
      amount / laterSplitFactor(splits, date),
    ]),
  );
  const adjusted = [...bars.close];
  let factor = 1;
  for (let index = adjusted.length - 2; index >= 0; index--) {
    factor *= 1 - (paidAt.get(index + 1) ?? 0) / bars.close[index]!;
    adjusted[index] = roundTo(bars.close[index]! * factor, 6);
  }
  return adjusted;
}

export function generateDaily(company: Company, market: MarketDay[]): DailyPrices {
  const traded = tradedBars(company, market);
  const splits = company.splits.filter(({ date }) => date <= (traded.times.at(-1) ?? ''));
  const dividends = quarterlyDividends(company, traded);
  const bars = adjustForSplits(traded, splits);
  return { ...bars, adjClose: withDividends(bars, dividends, splits), splits, dividends };
}
