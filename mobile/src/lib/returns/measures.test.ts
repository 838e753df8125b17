import { addDays, weekdaysBetween } from '@stock-research/market/day';
import { growthOf } from './growth';
import { periodsPerYear, riskOf } from './measures';

const every = (step: number, count: number, first = '2023-12-25') =>
  Array.from({ length: count }, (_, at) => addDays(first, at * step));
const isWeekday = (day: string) => weekdaysBetween(addDays(day, -1), day) === 1;

it.each([
  ['weekdays', every(1, 400).filter(isWeekday), 252],
  ['weekdays before 1970', every(1, 400, '1962-01-02').filter(isWeekday), 252],
  ['weekdays and a few Saturdays', every(1, 400).filter((day, at) => isWeekday(day) || at % 28 === 5), 252],
  ['every day', every(1, 400), 365],
  ['Sundays', every(7, 60, '2023-12-31'), 52],
  ['months', every(30, 40), 12],
])('counts the periods in a year of %s', (_, days, periods) => {
  expect(periodsPerYear(days)).toBe(periods);
});

describe('risk', () => {
  const index = [1, 1.1, 0.99, 1.089];

  it('is scaled by the root of the periods in a year', () => {
    const { volatility, sharpe, sortino } = riskOf({ index }, 12);
    expect(volatility).toBeCloseTo(0.4, 12);
    expect(sharpe).toBeCloseTo(1, 12);
    expect(sortino).toBeCloseTo(2, 12);
  });

  it('takes the risk-free rate off every return', () => {
    const { volatility, sharpe, sortino } = riskOf({ index }, 12, 0.12);
    expect(volatility).toBeCloseTo(0.4, 12);
    expect(sharpe).toBeCloseTo(0.7, 12);
    expect(sortino).toBeCloseTo(0.28 / 0.22, 12);
  });

  it('has no ratio where only the rounding of the prices varies', () => {
    const steady = Array.from({ length: 500 }, (_, day) => Math.fround(78.19 * 1.0002 ** day));
    const none = { sharpe: null, sortino: null };
    expect(riskOf({ index: steady }, 252)).toMatchObject(none);
    expect(riskOf({ index: steady }, 252, 0.1)).toMatchObject(none);
  });

  it('ends where all is lost', () => {
    expect(riskOf({ index: [1, 1.1, 0, 0, 0] }, 12)).toEqual(riskOf({ index: [1, 1.1, 0] }, 12));
  });
});

it('lets no deposit dilute the move of its day', () => {
  const flows = [
    { day: 0, cashIn: 100 },
    { day: 1, cashIn: 10_000, carried: 110 },
  ];
  expect(growthOf([100, 10_110], flows).index[1]).toBeCloseTo(1.1, 12);
});
