import { addDays, daysBetween } from '@stock-research/market/day';
import fc from 'fast-check';
import { lastYearsRange, longestCommonRange } from './prepare';
import { SEEDED } from './testing/arbitrary';
import { bySymbol, historyOf, paramsFor, problemOf, resultOf, weekdays } from './testing/market';

const DAYS = weekdays(200);
const whole = historyOf('WHOLE', DAYS);
const without = (from: number, count: number) => DAYS.filter((_, at) => at < from || at >= from + count);
const range = (first: number, last: number) => ({ startDate: DAYS[first]!, endDate: DAYS[last]! });
const onlyWhole = [{ symbol: 'WHOLE', weightPct: '100' }];

test.each([1, 5])('a gap of %i days in one asset causes no dip', (count) => {
  const result = resultOf([whole, historyOf('HOLED', without(50, count))]);
  expect(new Set(result.values.portfolio)).toEqual(new Set([1000]));
  expect(result.carried).toEqual([{ symbol: 'HOLED', days: count }]);
});

test('a longer gap names the asset and offers the longer side', () => {
  expect(problemOf([whole, historyOf('HOLED', without(50, 6))])).toEqual({
    code: 'gap',
    symbol: 'HOLED',
    from: DAYS[50],
    to: DAYS[55],
    workingRange: range(56, 199),
  });
});

test('a price from long before the range is not carried into it', () => {
  const holed = historyOf('HOLED', without(20, 60), (_, at) => (at < 20 ? 1 : 100));
  expect(resultOf([whole, holed], range(78, 199)).days[0]).toBe(DAYS[80]);
  expect(problemOf([whole, holed], range(60, 199))).toMatchObject({ code: 'gap', symbol: 'HOLED' });
});

test('history that starts late names the asset', () => {
  expect(problemOf([whole, historyOf('LATE', DAYS.slice(6))])).toEqual({
    code: 'startsLate',
    symbol: 'LATE',
    firstDay: DAYS[6],
    workingRange: range(6, 199),
  });
});

test('history that starts within a week moves the first day', () => {
  expect(resultOf([whole, historyOf('LATE', DAYS.slice(5))]).days[0]).toBe(DAYS[5]);
});

test('history that ends early names the asset, also when it is the benchmark', () => {
  const histories = [whole, historyOf('INDEX', DAYS.slice(0, 100))];
  expect(problemOf(histories, { assets: onlyWhole, benchmark: 'INDEX' })).toEqual({
    code: 'endsEarly',
    symbol: 'INDEX',
    lastDay: DAYS[99],
    workingRange: range(0, 99),
  });
});

test("the benchmark's extra days are not trading days", () => {
  const histories = [historyOf('WHOLE', without(50, 2)), historyOf('INDEX', DAYS)];
  expect(resultOf(histories, { assets: onlyWhole, benchmark: 'INDEX' }).days).toEqual(without(50, 2));
});

test('fewer than 30 trading days names the asset and offers 30', () => {
  expect(problemOf([whole], range(100, 128))).toEqual({
    code: 'tooShort',
    symbol: 'WHOLE',
    days: 29,
    workingRange: range(99, 128),
  });
  expect(problemOf([whole], range(100, 129))).toBeNull();
});

test('empty or absent history names the asset', () => {
  const expected = { code: 'noHistory', symbol: 'NONE', workingRange: null };
  expect(problemOf([whole, historyOf('NONE', [])])).toEqual(expected);
  expect(problemOf([whole], { benchmark: 'NONE' })).toEqual(expected);
});

test('another currency names the asset', () => {
  const foreign = { ...historyOf('EURO', DAYS), currency: 'EUR' };
  expect(problemOf([whole, foreign])).toMatchObject({
    code: 'otherCurrency',
    symbol: 'EURO',
    currency: 'EUR',
  });
});

test('the longest common range is the overlap, if there is one', () => {
  const longest = (...histories: (typeof whole)[]) =>
    longestCommonRange(paramsFor(histories), bySymbol(histories), 'USD');
  const early = historyOf('EARLY', DAYS.slice(0, 120));
  expect(longest(early, historyOf('LATE', DAYS.slice(40)))).toEqual(range(40, 119));
  expect(longest(early, historyOf('LATE', DAYS.slice(130)))).toEqual({ code: 'nothingInCommon' });
});

test('an offered range always works', () => {
  const index = (max: number) => fc.integer({ min: 0, max });
  const ragged = fc.tuple(index(60), index(60), index(199), index(25));
  const property = fc.property(
    fc.array(ragged, { minLength: 2, maxLength: 4 }),
    index(199),
    index(199),
    (shapes, a, b) => {
      const histories = shapes.map(([head, tail, holeAt, hole], at) =>
        historyOf(`S${at}`, without(holeAt, hole).slice(head, 200 - tail)),
      );
      const { assets } = paramsFor(histories.slice(1));
      const problem = problemOf(histories, { assets, ...range(Math.min(a, b), Math.max(a, b)) });
      fc.pre(problem !== null && 'workingRange' in problem && problem.workingRange !== null);
      expect(problemOf(histories, { assets, ...problem.workingRange })).toBeNull();
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

test('too short a range names the series that shortens it, asset or benchmark', () => {
  const histories = [whole, historyOf('YOUNG', DAYS.slice(4))];
  const expected = { code: 'tooShort', symbol: 'YOUNG', days: 28 };
  expect(problemOf(histories, range(0, 31))).toMatchObject(expected);
  expect(problemOf(histories, { ...range(0, 31), assets: onlyWhole, benchmark: 'YOUNG' })).toMatchObject(
    expected,
  );
});

test('a preset ends at the last common price, and one year is long enough to annualise', () => {
  const days = weekdays(700);
  for (const count of [696, 697, 698, 699, 700]) {
    const histories = [historyOf('LONG', days), historyOf('SHORT', days.slice(0, count))];
    const found = lastYearsRange(1, paramsFor(histories), bySymbol(histories), 'USD');
    expect(found.endDate).toBe(days[count - 1]);
    expect(daysBetween(found.startDate, found.endDate)).toBeLessThan(369);
    expect(resultOf(histories, found).metrics.portfolio.cagr).toBe(0);
  }
});

const DAILY = weekdays(1300);
const MONTH_ENDS = DAILY.filter((day, at) => day.slice(0, 7) !== DAILY[at + 1]?.slice(0, 7));
const SUNDAYS = DAILY.filter((_, at) => at % 5 === 2).map((friday) => addDays(friday, 2));

test.each([
  ['monthly', MONTH_ENDS, 12],
  ['weekly', SUNDAYS, 52],
])(
  '%s prices run from any date against a daily benchmark, with their own scale of risk',
  (_, dates, periods) => {
    const sparse = historyOf('SPARSE', dates, (_, at) => (at % 2 ? 100 : 101));
    const params = {
      assets: [{ symbol: 'SPARSE', weightPct: '100' }],
      startDate: '2020-03-12',
      endDate: '2024-06-14',
    };
    const { metrics, days } = resultOf([historyOf('INDEX', DAILY), sparse], params);
    expect(days).toEqual(dates.filter((day) => day >= params.startDate && day <= params.endDate));
    expect(metrics.portfolio.volatility / Math.sqrt(periods)).toBeCloseTo(0.01, 3);
  },
);
