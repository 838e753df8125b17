import { addDays, weekdaysBetween } from '@stock-research/market/day';
import {
  buy,
  cost,
  deposit,
  dividend,
  interest,
  ledgerOf,
  rename,
  reset,
  sell,
  split,
  withdraw,
  writeOff,
} from '../ledger/testing/build';
import { historyOf } from '../ledger/testing/market';
import { incomeIn } from './contributions';
import { dailyValues } from './dailyValues';
import { presetSpan } from './periods';
import { reviewPeriod } from './review';
import { dailyOf, reviewOf } from './testing/account';

const [MON, TUE, WED, THU, FRI] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06', '2025-03-07'];
const week = (symbol: string, ...closes: number[]) =>
  historyOf(symbol, Object.fromEntries(closes.map((close, day) => [addDays(MON, day), close])));
const returnOf = (...args: Parameters<typeof reviewOf>) => reviewOf(...args).portfolio.returns?.totalReturn;

function weekdayCloses(from: string, to: string, close: number) {
  const closes: Record<string, number> = {};
  for (let day = from; day <= to; day = addDays(day, 1))
    if (weekdaysBetween(addDays(day, -1), day)) closes[day] = close;
  return closes;
}

describe('daily values', () => {
  it('carry a close over a day without one', () => {
    const ledger = ledgerOf(deposit(MON, 100), buy(MON, 'AAA', 10, 10), deposit(WED, 5));
    const daily = dailyOf(ledger, THU, [historyOf('AAA', { [MON]: 10, [TUE]: 11, [THU]: 12 })]);
    expect([daily.days, [...daily.value]]).toEqual([
      [MON, TUE, WED, THU],
      [100, 110, 115, 125],
    ]);
  });

  it('show no cliff for shares sold before a split that the ledger never had', () => {
    const ledger = ledgerOf(deposit(MON, 400), buy(MON, 'AAA', 1, 400), sell(WED, 'AAA', 1, 440));
    const closes = { ...week('AAA', 100, 105, 110, 90), splits: [{ date: THU, ratio: '4:1' }] };
    expect([...dailyOf(ledger, THU, [closes]).value]).toEqual([400, 420, 440, 440]);
  });

  it('cover the current period only', () => {
    expect(dailyOf(ledgerOf(deposit(MON, 100), reset(TUE), deposit(WED, 30)), THU).days).toEqual([WED, THU]);
  });

  it('keep a row that a change of time zone has put in tomorrow', () => {
    expect(dailyOf(ledgerOf(deposit(TUE, 100)), MON).days).toEqual([TUE]);
  });
});

describe('the time-weighted return', () => {
  it('is that of the one fund held, however large a deposit on a day that moved', () => {
    const ledger = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'AAA', 1, 100),
      deposit(TUE, 11_000),
      buy(TUE, 'AAA', 100, 110),
    );
    expect(returnOf(dailyOf(ledger, WED, [week('AAA', 100, 110, 121)]))).toBeCloseTo(0.21, 12);
  });

  it('applies a split to the shares carried into the day of a deposit', () => {
    const ledger = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'AAA', 1, 100),
      split(TUE, 'AAA', '2:1'),
      deposit(TUE, 900),
    );
    const closes = { ...week('AAA', 50, 55), splits: [{ date: TUE, ratio: '2:1' }] };
    expect(returnOf(dailyOf(ledger, TUE, [closes]))).toBeCloseTo(0.1, 12);
  });

  it('skips the days on which the account was empty', () => {
    const ledger = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'AAA', 1, 100),
      sell(MON, 'AAA', 1, 110),
      withdraw(TUE, 110),
      deposit(THU, 50),
    );
    expect(returnOf(dailyOf(ledger, THU, [week('AAA', 100, 100, 100)]))).toBeCloseTo(0.1, 12);
  });

  it.each([
    ['on three days', [MON, TUE, WED]],
    ['with the sale and the withdrawal on one day', [MON, TUE, TUE]],
    ['all on one day', [MON, MON, MON]],
  ])('counts a dividend on a sold-out holding from its sale: %s', (_, [bought, sold, left]) => {
    const ledger = ledgerOf(
      deposit(bought!, 1000),
      buy(bought!, 'AAA', 10, 100),
      sell(sold!, 'AAA', 10, 100),
      withdraw(left!, 999.5),
      dividend(FRI, 'AAA', 10),
    );
    const daily = dailyOf(ledger, FRI, [week('AAA', 100, 100, 100, 100, 100)]);
    expect(returnOf(daily)).toBeCloseTo(0.01, 12);
    expect(returnOf(daily, FRI)).toBe(0);
    expect(reviewOf(daily, FRI).statement.gain).toBe(10);
  });

  it('starts afresh in a period after all was lost', () => {
    const ledger = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'AAA', 1, 100),
      writeOff(TUE, 'AAA'),
      deposit(WED, 50),
      interest(THU, 5),
    );
    const daily = dailyOf(ledger, THU, [week('AAA', 100, 1)]);
    expect(returnOf(daily)).toBe(-1);
    expect(returnOf(daily, WED)).toBeCloseTo(0.1, 12);
  });
});

describe('over years', () => {
  const [start, middle, end] = ['2016-03-01', '2020-03-01', '2024-03-01'];
  const ledger = ledgerOf(
    deposit(start, 100),
    buy(start, 'AAA', 1, 100),
    deposit('2020-03-02', 1000),
    buy('2020-03-02', 'AAA', 5, 200),
  );
  const daily = dailyOf(ledger, end, [historyOf('AAA', { [start]: 100, [middle]: 200, [end]: 100 })]);

  it('the two returns differ when most of the money arrives just before a fall', () => {
    const { returns, moneyWeighted } = reviewOf(daily).portfolio;
    expect(returns).toMatchObject({ totalReturn: 0, maxDrawdown: -0.5 });
    expect(returns!.years.map(({ year, rate }) => [year, rate])).toEqual([
      [2016, 0],
      [2020, 1],
      [2024, -0.5],
    ]);
    const growth = 1 + moneyWeighted!;
    expect(100 * growth ** 8 + 1000 * growth ** (1460 / 365.25)).toBeCloseTo(600, 6);
  });

  it('a period runs from the close before its first day, and under a year nothing is annualised', () => {
    const { statement, window, portfolio } = reviewPeriod(daily, presetSpan('YTD', end))!;
    expect(window.days).toEqual(['2023-12-31', end]);
    expect(statement).toEqual({ startValue: 1200, deposits: 0, withdrawals: 0, gain: -600, endValue: 600 });
    expect(portfolio).toMatchObject({ moneyWeighted: expect.closeTo(-0.5, 9), returns: { cagr: null } });
    expect(portfolio.returns!.years).toMatchObject([{ year: 2024, partial: true }]);
  });

  it('a period outside the account has no review', () => {
    expect(reviewPeriod(daily, { from: '2010-01-01', to: '2010-12-31' })).toBeNull();
  });
});

describe('contributions', () => {
  const ledger = ledgerOf(
    deposit(MON, 1000),
    buy(MON, 'AAA', 5, 100, 2),
    buy(MON, 'BBB', 10, 10),
    sell(WED, 'AAA', 2, 120, 1),
    dividend(WED, 'AAA', 8),
    cost('tax', WED, 1.2, 'AAA'),
    sell(WED, 'BBB', 10, 9),
    interest(THU, 3),
    cost('fee', THU, 5),
  );
  const daily = dailyOf(ledger, THU, [week('AAA', 100, 110, 120, 125), week('BBB', 10, 10, 9, 8)]);

  it('cover what is held, what was sold and cash, each with its arithmetic', () => {
    const { contributions, statement } = reviewOf(daily, WED);
    expect(contributions).toMatchObject([
      {
        symbol: 'AAA',
        startValue: 550,
        endValue: 375,
        sales: 240,
        fees: 1,
        dividends: 8,
        tax: 1.2,
        amount: 70.8,
      },
      { symbol: 'BBB', startValue: 100, endValue: 0, sales: 90, amount: -10 },
      { symbol: null, interest: 3, fees: 5, amount: -2 },
    ]);
    expect(statement.gain).toBe(58.8);
  });

  it('have their income and costs by year', () => {
    expect(incomeIn(daily, reviewOf(daily).window)).toEqual([
      { year: 2025, symbol: 'AAA', dividends: 8, interest: 0, fees: 3, tax: 1.2 },
      { year: 2025, symbol: null, dividends: 0, interest: 3, fees: 5, tax: 0 },
    ]);
  });

  it('follow a rename as one holding, priced under its new name', () => {
    const renamed = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'OLD', 1, 100),
      dividend(TUE, 'OLD', 1),
      rename(WED, 'OLD', 'NEW'),
      deposit(WED, 500),
    );
    const { contributions, portfolio } = reviewOf(dailyOf(renamed, WED, [week('NEW', 100, 110, 120)]));
    expect(contributions).toMatchObject([{ symbol: 'NEW', purchases: 100, endValue: 120, amount: 21 }]);
    expect(portfolio.returns!.totalReturn).toBeCloseTo(0.21, 12);
  });
});

describe('a missing price', () => {
  const market = historyOf('AAA', weekdayCloses('2024-01-02', FRI, 100));
  const bought = () => [
    deposit('2024-01-02', 300),
    buy('2024-01-02', 'AAA', 1, 100),
    buy('2024-01-02', 'BBB', 1, 100),
  ];

  it('withholds all that needs it, and keeps the other holdings', () => {
    const { statement, portfolio, contributions } = reviewOf(
      dailyOf(ledgerOf(...bought()), FRI, [market]),
      MON,
    );
    expect(statement).toMatchObject({ startValue: null, gain: null, endValue: null });
    expect(portfolio).toMatchObject({
      returns: null,
      moneyWeighted: null,
      gaps: [{ symbol: 'BBB', from: '2025-03-02', to: FRI }],
    });
    expect(contributions.map(({ symbol, amount }) => [symbol, amount])).toEqual([
      ['AAA', 0],
      ['BBB', null],
    ]);
  });

  it('leaves the gain where it is needed at neither end, and later periods whole', () => {
    const daily = dailyOf(ledgerOf(...bought(), sell('2024-06-03', 'BBB', 1, 150)), FRI, [market]);
    expect(reviewOf(daily).portfolio).toMatchObject({
      gain: 50,
      returns: null,
      moneyWeighted: expect.any(Number),
    });
    expect(reviewOf(daily, '2024-06-04').portfolio).toMatchObject({
      gain: 0,
      returns: { totalReturn: 0 },
      gaps: [],
    });
  });

  it('is a hole in a history too, so that the gain of a year is not shown as that of a day', () => {
    const stale = historyOf('BBB', { ...weekdayCloses('2020-01-02', '2024-02-01', 100), [FRI]: 300 });
    const daily = dailyOf(ledgerOf(...bought()), FRI, [market, stale]);
    expect(reviewOf(daily, MON).statement).toMatchObject({ startValue: null, gain: null, endValue: 500 });
    expect(reviewOf(daily).portfolio).toMatchObject({ gain: 200, gaps: [{ from: '2024-02-02', to: THU }] });
  });

  it('is not the end of all prices, which is only told', () => {
    const daily = dailyOf(ledgerOf(...bought().slice(0, 2)), '2025-12-01', [market]);
    expect(reviewOf(daily)).toMatchObject({
      portfolio: { gain: 0, gaps: [], ended: [{ symbol: 'AAA', lastClose: FRI }] },
    });
  });

  it('is not a file saved some weeks before the others, but is one that stopped months before', () => {
    const until = (day: string) =>
      reviewOf(
        dailyOf(ledgerOf(...bought()), FRI, [
          market,
          historyOf('BBB', weekdayCloses('2024-01-02', day, 100)),
        ]),
      ).portfolio;
    expect(until('2025-02-07')).toMatchObject({
      gain: 0,
      ended: [{ symbol: 'BBB', lastClose: '2025-02-07' }],
    });
    expect(until('2024-12-06')).toMatchObject({
      gain: null,
      ended: [],
      gaps: [{ from: '2024-12-07', to: FRI }],
    });
  });

  it('is every day of a holding whose shares are in doubt, sold or not', () => {
    const ledger = ledgerOf(...bought(), sell('2024-06-03', 'BBB', 1, 50));
    const daily = dailyValues(
      ledger,
      { closes: new Map([['AAA', { ...market, factorOn: () => 1 }]]), doubted: ['BBB'] },
      FRI,
    )!;
    expect(reviewOf(daily, MON).statement).toMatchObject({ startValue: null, endValue: null });
  });
});
