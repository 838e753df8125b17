import { addDays } from '@stock-research/market/day';
import { Decimal } from '../money';
import { buy, deposit, ledgerOf, withdraw } from '../ledger/testing/build';
import { historyOf, quoteOf } from '../ledger/testing/market';
import { dailyDrift } from './dailyDrift';
import { withDividends, withLivePrices } from './marketInputs';
import { compareWith } from './review';
import { allIn } from './sameMoney';
import { dailyOf, reviewOf } from './testing/account';

const [MON, TUE, WED, THU] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06'];
const week = (symbol: string, ...closes: number[]) =>
  historyOf(symbol, Object.fromEntries(closes.map((close, day) => [addDays(MON, day), close])));
const version = (since: string, weights: Record<string, number>) => ({
  since,
  items: Object.entries(weights).map(([symbol, pct]) => ({ symbol, weightPct: String(pct) })),
});

describe('the same money in a benchmark', () => {
  const fund = { ...week('FUND', 10, 10, 10, 10), adjClose: [1, 2, 4, 8] };

  it('gets the same cash flows after each day’s move, dividends included', () => {
    const daily = dailyOf(ledgerOf(deposit(MON, 100), deposit(TUE, 100), withdraw(WED, 50)), THU, [fund]);
    const there = compareWith(reviewOf(daily), allIn('FUND'));
    expect([...there.values!]).toEqual([100, 300, 550, 1100]);
    expect(there).toMatchObject({ gain: 950, lead: -950, returns: { totalReturn: 7 } });
    expect(compareWith(reviewOf(daily, WED), allIn('FUND'))).toMatchObject({
      gain: 550,
      returns: { totalReturn: 3 },
    });
  });

  it('keeps its return after a withdrawal of more than it is worth', () => {
    const ledger = ledgerOf(deposit(MON, 100), withdraw(TUE, 100));
    const there = compareWith(reviewOf(dailyOf(ledger, WED, [week('FUND', 10, 5, 20)])), allIn('FUND'));
    expect(there).toMatchObject({ endValue: -200, returns: { totalReturn: 1 } });
  });

  it('is level with a portfolio of nothing else, whose dividend is due but not recorded', () => {
    const paying = { ...week('FUND', 100, 108), adjClose: [100, 110] };
    const ledger = ledgerOf(deposit(MON, 1000), buy(MON, 'FUND', 10, 100));
    const review = reviewOf(dailyOf(ledger, TUE, [paying], [{ symbol: 'FUND', date: TUE, amount: 20 }]));
    expect(review).toMatchObject({
      due: 20,
      portfolio: { gain: 80 },
      likeWithLike: { gain: 100, endValue: 1100 },
    });
    expect(review.likeWithLike.returns!.totalReturn).toBeCloseTo(0.1, 12);
    expect(compareWith(review, allIn('FUND'))).toMatchObject({
      lead: 0,
      shares: [{ symbol: 'FUND', gap: 0 }],
    });
  });

  it('is withheld across a jump that may be a split', () => {
    const jumping = { ...week('FUND', 100, 100, 25, 26), suspectedSplits: [{ date: WED, ratio: '4:1' }] };
    const daily = dailyOf(ledgerOf(deposit(MON, 100)), THU, [jumping]);
    expect(compareWith(reviewOf(daily), allIn('FUND')).lead).toBeNull();
    expect(compareWith(reviewOf(daily, MON, TUE), allIn('FUND')).lead).toBe(0);
  });

  it('is withheld for days before it has a price', () => {
    const daily = dailyOf(ledgerOf(deposit(MON, 100)), THU, [historyOf('FUND', { [WED]: 10, [THU]: 20 })]);
    const gaps = [{ symbol: 'FUND', from: MON, to: TUE }];
    expect(compareWith(reviewOf(daily), allIn('FUND'))).toMatchObject({
      values: null,
      lead: null,
      returns: null,
      gaps,
    });
    expect(compareWith(reviewOf(daily, THU), allIn('FUND')).lead).toBe(-100);
  });
});

describe('a target', () => {
  const ledger = ledgerOf(deposit(MON, 100), buy(MON, 'AAA', 8, 10));
  const daily = dailyOf(ledger, THU, [week('AAA', 10, 12, 12, 6), week('BBB', 10, 10, 11, 11)]);
  const versions = [version(MON, { AAA: 50, BBB: 50 }), version(WED, { BBB: 100 })];

  it('earns each day by the weights of the day before, and splits the gap by asset', () => {
    const there = compareWith(reviewOf(daily), versions);
    expect(there).toMatchObject({ gain: 15.5, lead: -47.5 });
    expect(there.shares).toEqual([
      { symbol: 'BBB', own: 0, there: 5.5, gap: -5.5 },
      { symbol: 'AAA', own: -32, there: 10, gap: -42 },
    ]);
  });

  it('has a drift for each day, by that day’s version', () => {
    expect([...dailyDrift(daily, versions)]).toEqual(
      [0.5, 0.5, 1, 1].map((drift) => expect.closeTo(drift, 12)),
    );
    expect(dailyDrift(daily, [version(MON, { AAA: 100 })])[0]).toBeCloseTo(0.2, 12);
  });

  it('has no drift on a day that lacks a price', () => {
    const late = dailyOf(ledger, WED, [historyOf('AAA', { [WED]: 10 })]);
    expect([...dailyDrift(late, [version(MON, { AAA: 80, BBB: 20 })])]).toEqual([
      NaN,
      expect.closeTo(0.2, 12),
    ]);
  });
});

describe('the latest price', () => {
  it('ends a benchmark only where it follows on from the last close', () => {
    const fund = { ...week('FUND', 10, 10), adjClose: [4, 5] };
    expect(withDividends(fund, quoteOf('FUND', WED, 12, { change: 2 }), WED).close).toEqual([4, 5, 6]);
    expect(withDividends(fund, quoteOf('FUND', THU, 6, { change: 1 }), THU).close).toEqual([4, 5]);
  });

  it('ends a holding, in the shares of its closes', () => {
    const closes = new Map([['AAA', { ...week('AAA', 10, 11), factorOn: () => 0.5 }]]);
    const price = new Decimal(6);
    const pricing = { status: 'priced', price, previousClose: price, day: WED, asOf: '' } as const;
    expect(withLivePrices(closes, new Map([['AAA', pricing]]), WED).get('AAA')!.close).toEqual([10, 11, 12]);
  });
});
