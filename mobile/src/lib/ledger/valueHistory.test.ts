import { returnsByYear } from '../returns/calendarReturns';
import { followBenchmark, gainOver, withinRange } from './ranges';
import { ledgerGrowth, moneyWeightedReturn, timeWeightedReturn } from './returns';
import { buy, deposit, ledgerOf, reset, sell, withdraw } from './testing/build';
import { appraise, historyOf, quoteOf } from './testing/market';

const [MON, TUE, WED, THU] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06'];

describe('value over time', () => {
  it('counts a holding at cost before its first close, and carries a close over a gap', () => {
    const ledger = ledgerOf(deposit(MON, 100), buy(MON, 'AAA', 10, 10), deposit(WED, 5));
    const { history } = appraise(
      ledger,
      THU,
      [quoteOf('AAA', THU, 12)],
      [historyOf('AAA', { [TUE]: 11, [THU]: 12 })],
    );
    expect(history).toMatchObject({
      days: [MON, TUE, WED, THU],
      value: [100, 110, 115, 125],
      paidIn: [100, 100, 105, 105],
      atCost: ['AAA'],
    });
  });

  it('shows no cliff for shares sold before a split that the ledger never had', () => {
    const ledger = ledgerOf(deposit(MON, 400), buy(MON, 'AAA', 1, 400), sell(WED, 'AAA', 1, 440));
    const closes = historyOf(
      'AAA',
      { [MON]: 100, [TUE]: 105, [WED]: 110, [THU]: 90 },
      { splits: [{ date: THU, ratio: '4:1' }] },
    );
    expect(appraise(ledger, THU, [], [closes]).history.value).toEqual([400, 420, 440, 440]);
  });

  it('covers the current period only', () => {
    const { history } = appraise(ledgerOf(deposit(MON, 100), reset(TUE), deposit(WED, 30)), THU);
    expect(history).toMatchObject({ days: [WED, THU], value: [30, 30] });
  });

  it('keeps a row that a change of time zone has put in tomorrow', () => {
    expect(appraise(ledgerOf(deposit(TUE, 100)), MON).history).toMatchObject({ days: [TUE], value: [100] });
  });
});

describe('returns', () => {
  it('are 0% for two deposits and no trades', () => {
    const { history } = appraise(ledgerOf(deposit('2023-01-02', 1000.1), deposit('2024-06-03', 500.2)), MON);
    expect(timeWeightedReturn(history)).toBeCloseTo(0, 12);
    expect(moneyWeightedReturn(history).rate).toBeCloseTo(0, 12);
  });

  it('skip the days on which the account was empty', () => {
    const ledger = ledgerOf(
      deposit(MON, 100),
      buy(MON, 'AAA', 1, 100),
      sell(MON, 'AAA', 1, 110),
      withdraw(TUE, 110),
      deposit(THU, 50),
    );
    const { history } = appraise(ledger, THU, [], [historyOf('AAA', { [MON]: 100, [WED]: 100 })]);
    expect(timeWeightedReturn(history)).toBeCloseTo(0.1, 12);
  });

  it('differ when most of the money arrives just before a fall', () => {
    const [start, middle, end] = ['2016-03-01', '2020-03-01', '2024-03-01'];
    const ledger = ledgerOf(
      deposit(start, 100),
      buy(start, 'AAA', 1, 100),
      deposit('2020-03-02', 1000),
      buy('2020-03-02', 'AAA', 5, 200),
    );
    const closes = historyOf('AAA', { [start]: 100, [middle]: 200, [end]: 100 });
    const { history } = appraise(ledger, end, [quoteOf('AAA', end, 100)], [closes]);
    expect(returnsByYear(ledgerGrowth(history), history.days)).toMatchObject([
      { year: 2016, rate: 0 },
      { year: 2020, rate: 1 },
      { year: 2024, rate: -0.5 },
    ]);
    expect(timeWeightedReturn(history)).toBe(0);
    const growth = 1 + moneyWeightedReturn(history).rate!;
    expect(100 * growth ** 8 + 1000 * growth ** (1460 / 365.25)).toBeCloseTo(600, 6);
  });

  it('are not made yearly in the first days', () => {
    const { history } = appraise(ledgerOf(deposit(MON, 100), buy(MON, 'AAA', 1, 100)), TUE, [
      quoteOf('AAA', TUE, 120),
    ]);
    expect(moneyWeightedReturn(history)).toEqual({ rate: expect.closeTo(0.2, 9), annual: false, days: 1 });
  });
});

describe('a range', () => {
  const ledger = ledgerOf(deposit('2024-06-03', 100), buy('2024-06-03', 'AAA', 1, 100), deposit(MON, 50));
  const closes = historyOf('AAA', { '2024-06-03': 100, '2024-12-30': 150, [MON]: 150, [TUE]: 170 });
  const { history } = appraise(ledger, TUE, [quoteOf('AAA', TUE, 170)], [closes]);

  it('counts from the value at its start, and no deposit as a gain', () => {
    const thisYear = withinRange(history, 'YTD');
    expect(thisYear).toMatchObject({ days: ['2024-12-31', MON, TUE], value: [150, 200, 220] });
    expect(gainOver(thisYear)).toBe(20);
    expect(timeWeightedReturn(thisYear)).toBeCloseTo(0.1, 12);
  });

  it('is everything while the portfolio is younger', () => {
    expect(gainOver(withinRange(history, '5Y'))).toBe(70);
  });
});

describe('the benchmark', () => {
  const { history } = appraise(ledgerOf(deposit(MON, 100), deposit(TUE, 100), withdraw(WED, 50)), THU);
  const closes = { [MON]: 10, [TUE]: 10, [WED]: 10 };

  it('gets the same cash flows, dividends included, up to the live quote', () => {
    const fund = historyOf('FUND', closes, { adjClose: [2, 4, 8] });
    const quote = quoteOf('FUND', THU, 15, { change: 5 });
    expect(followBenchmark(history, fund, quote).value).toEqual([100, 300, 550, 825]);
  });

  it('holds cash until it has a price', () => {
    expect(followBenchmark(history, historyOf('FUND', { [WED]: 10, [THU]: 20 })).value).toEqual([
      100, 200, 150, 300,
    ]);
  });
});
