import { roundTo } from '../rounding';
import { finish } from '../slices';
import { onSharedDays, runComparison } from './comparison';
import { everyStartOf, mostStartYears, summariseStarts } from './everyStart';
import { freezeComparison, thawComparison } from './frozen';
import { runBacktest } from './run';
import { comparisonSheet, correlationSheet, dailySheet, startSheet } from './sheets';
import { effectsTable } from './tables';
import { bySymbol, historyOf, paramsFor, resultOf, wanderingHistory, weekdays } from './testing/market';
import { allTrades } from './trades';
import type { BacktestResult } from './types';

const DAYS = weekdays(800);
const flat = historyOf('FLAT', DAYS);
const doubles = historyOf('UP', DAYS, (day) => (day < '2020-01-15' ? 100 : 200));
const monthly = (amount: string) => ({ amount, period: 'monthly' }) as const;
const paidOut = ({ steps }: BacktestResult) => steps.slice(1).map(({ cashOut }) => roundTo(cashOut, 2));

test('a withdrawal is what arrives after costs, sold in proportion to value, and is no loss', () => {
  const result = resultOf([flat, doubles], {
    capital: '1010',
    feePct: '1',
    withdrawal: monthly('148.5'),
    endDate: '2020-02-28',
  });
  expect(allTrades(result).slice(2)).toMatchObject([
    { symbol: 'FLAT', side: 'sell', reason: 'withdrawal', amount: 50, fee: 0.5 },
    { symbol: 'UP', side: 'sell', reason: 'withdrawal', amount: 100, fee: 1 },
  ]);
  expect(effectsTable(result)).toMatchObject({ withdrawn: 148.5, finalValue: 1350, profit: 488.5 });
  expect(result.turnover).toBe(0);
});

test('a yearly percentage is spread over the periods, of each day’s value', () => {
  const result = resultOf([flat], { withdrawal: { percent: '40', period: 'quarterly' } });
  expect(paidOut(result).slice(0, 3)).toEqual([100, 90, 81]);
});

test('the increase comes with each anniversary of the first day, not with January', () => {
  const result = resultOf([flat], {
    startDate: '2020-03-16',
    withdrawal: monthly('10'),
    yearlyIncreasePct: '10',
  });
  expect(paidOut(result).slice(11, 13)).toEqual([10, 11]);
  expect(result.days[result.steps[13]!.day]).toBe('2021-04-01');
});

test('when the money runs out the rest is paid, and returns end that day', () => {
  const result = resultOf([flat, doubles], { withdrawal: monthly('600'), rebalancePeriod: 'monthly' });
  expect(paidOut(result)).toEqual([600, 600, 300]);
  expect(result.metrics.portfolio).toMatchObject({
    ranOutOn: '2020-04-01',
    finalValue: 0,
    cagr: null,
    maxDrawdown: 0,
  });
  expect(result.metrics.portfolio.totalReturn).toBeCloseTo(0.5, 12);
  expect(result.metrics.benchmark).toMatchObject({ ranOutOn: '2020-03-02', withdrawn: 1000 });
  expect(result.steps.at(-1)!.rebalances).toBe(false);
  expect(result.years[0]!.months.slice(3, 5)).toEqual([0, null]);
  expect(result.years[1]!.returns.portfolio).toBeNull();
  expect(dailySheet(result).at(-1)!.join()).toBe(`${DAYS.at(-1)},0.00,0.00,0.00,0.00,0.00,0.0000,0.00,0.00`);
});

test('a band rebalances on the day that drift passes it, and not at or below it', () => {
  const rebalancedOn = (bandPct: string) => {
    const { steps, days } = resultOf([flat, doubles], { rebalancePeriod: 'band', bandPct });
    return steps.slice(1).map(({ day }) => days[day]);
  };
  expect(rebalancedOn('16.6')).toEqual(['2020-01-15']);
  expect(rebalancedOn('16.7')).toEqual([]);
});

test('correlation is 1 with a copy, and unknown for a price that never moves', () => {
  const wandering = wanderingHistory('A', DAYS, 1);
  const result = resultOf([wandering, { ...wandering, symbol: 'B' }, flat]);
  expect(correlationSheet(result).map(String)).toEqual([
    'symbol,A,B,FLAT',
    'A,1.0000,1.0000,',
    'B,1.0000,1.0000,',
    'FLAT,,,',
  ]);
});

test('starts begin with the first new month, and end in the same month years later', () => {
  const params = paramsFor([flat], { withdrawal: monthly('50') });
  const { result, prepared } = finish(runBacktest(params, bySymbol([flat]), 'USD'));
  const everyStart = finish(everyStartOf(params, prepared, mostStartYears(DAYS)));
  expect(summariseStarts(everyStart, 'USD')).toMatchObject({ ranOut: 12, beatBenchmark: 0, median: 0 });
  expect(startSheet({ ...result, everyStart })[1]!.join()).toBe(
    '2020-02-03,2022-02-01,0.00,1000.00,0.00,0.00,2021-10-01',
  );
});

describe('a comparison', () => {
  const late = historyOf('LATE', DAYS.slice(300));
  const mix = (symbol: string) => ({ name: `All ${symbol}`, assets: [{ symbol, weightPct: '100' }] });
  function compare(histories, overrides = {}) {
    const { assets, ...plan } = paramsFor(histories, overrides);
    return finish(
      runComparison(
        { ...plan, mixes: histories.map(({ symbol }) => mix(symbol)) },
        bySymbol(histories),
        'USD',
      ),
    );
  }

  test('runs each mix as a backtest alone would, and survives freezing', () => {
    const { result } = compare([flat, doubles]);
    expect(result.limits).toEqual([]);
    expect(result.results[1].metrics).toEqual(
      resultOf([flat, doubles], { assets: mix('UP').assets }).metrics,
    );
    const thawed = finish(thawComparison(JSON.parse(JSON.stringify(finish(freezeComparison(result))))))!;
    expect(comparisonSheet(thawed)).toEqual(comparisonSheet(result));
    expect(comparisonSheet(thawed).at(-1)!.slice(1, 4)).toEqual(['1000.00', '2000.00', '1000.00']);
  });

  test.each([DAYS[0], DAYS[300]])(
    'from %s takes the common range, and names what shortens it',
    (startDate) => {
      const { result } = compare([flat, late], { startDate });
      expect(result.results.map(({ days }) => days[0])).toEqual([DAYS[300], DAYS[300]]);
      expect(result.limits).toEqual([{ symbols: ['LATE'], edge: 'start', day: DAYS[300] }]);
    },
  );

  test('charts mixes that trade on different days together', () => {
    const holed = historyOf(
      'HOLED',
      DAYS.filter((_, at) => at !== 50),
      (_, at) => 100 + at,
    );
    const { days, values } = onSharedDays(compare([flat, holed]).result);
    expect(days).toEqual(DAYS);
    expect([...values[1]!.slice(49, 52)]).toEqual([1490, 1490, 1500]);
  });
});
