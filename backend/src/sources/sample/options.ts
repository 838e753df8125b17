import { addDays, daysBetween, type Day } from '@stock-research/market/day';
import type { OptionChain, OptionContract } from '@stock-research/market/schemas';
import { weekdayOf } from '../../prices/calendar';
import { roundTo } from '../../prices/series';
import { quoteAt, type Moment } from './moment';
import { randomFor } from './random';

const EXPIRY_COUNT = 6;
const STRIKES_EACH_SIDE = 7;
const FRIDAY = 4;

function thirdFridaysAfter(day: Day): Day[] {
  const fridays: Day[] = [];
  for (let next = addDays(day, 1); fridays.length < EXPIRY_COUNT; next = addDays(next, 1)) {
    if (weekdayOf(next) === FRIDAY && Math.ceil(Number(next.slice(8)) / 7) === 3) fridays.push(next);
  }
  return fridays;
}

function strikesAround(price: number): number[] {
  const decade = 10 ** Math.floor(Math.log10(price / 25));
  const step = decade * [5, 2.5, 1].find((multiple) => multiple * decade <= price / 25 || multiple === 1)!;
  const lowest = Math.round(price / step) - STRIKES_EACH_SIDE;
  return Array.from({ length: 2 * STRIKES_EACH_SIDE + 1 }, (_, index) => roundTo((lowest + index) * step, 4));
}

/** Black–Scholes at a zero rate, with the logistic approximation of the normal distribution. */
function callValue(price: number, strike: number, deviation: number): number {
  const probability = (x: number): number => 1 / (1 + Math.exp(-1.702 * x));
  const distance = Math.log(price / strike) / deviation + deviation / 2;
  return Math.max(
    0,
    price - strike,
    price * probability(distance) - strike * probability(distance - deviation),
  );
}

export function optionsAt(moment: Moment, wantedExpiry?: Day): OptionChain {
  const { company, session } = moment;
  const expiries = thirdFridaysAfter(session.day);
  const expiry = wantedExpiry ?? expiries[0]!;
  if (!expiries.includes(expiry)) return { expiries, contracts: [] };

  const { price } = quoteAt(moment);
  const random = randomFor(`options ${company.symbol} ${expiry} ${session.day}`);
  const years = daysBetween(session.day, expiry) / 365;
  const contracts = strikesAround(price).flatMap((strike) => {
    const distance = Math.abs(Math.log(strike / price));
    const volatilityPct = Math.hypot(company.volatilityPct, company.beta * 16) * (1 + distance);
    const call = callValue(price, strike, (volatilityPct / 100) * Math.sqrt(years));
    const interest = 4000 * Math.exp(-distance * 12);
    const contract = (type: OptionContract['type'], value: number): OptionContract => ({
      expiry,
      type,
      strike,
      bid: roundTo(value * 0.98, 2),
      ask: roundTo(value * 1.02 + 0.01, 2),
      last: roundTo(value + 0.005, 2),
      volume: Math.round(interest * random.between(0.05, 0.4)),
      openInterest: Math.round(interest * random.between(0.6, 1.6)),
      impliedVolatilityPct: roundTo(volatilityPct, 1),
    });
    return [contract('call', call), contract('put', Math.max(0, call - price + strike))];
  });
  return { expiries, contracts };
}
