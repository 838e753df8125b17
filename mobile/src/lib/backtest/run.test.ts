import { inspectDay } from './inspectDay';
import { contributionTable, effectsTable, worstDrawdownContributions } from './tables';
import { historyOf, problemOf, resultOf, weekdays } from './testing/market';
import { allTrades } from './trades';

const QUARTER = weekdays(64);
const flat = (symbol: string, days = QUARTER) => historyOf(symbol, days);
const doublesInFebruary = historyOf('UP', QUARTER, (day) => (day < '2020-02' ? 100 : 200));

test('flat prices and a 1% fee leave 990.10, a drawdown of 0.99%', () => {
  const result = resultOf([flat('A')], { feePct: '1' });
  expect(effectsTable(result)).toMatchObject({ finalValue: 990.1, cost: 9.9, fees: 9.9, forgoneGrowth: 0 });
  expect(inspectDay(result, 0).drawdown.portfolio).toBe(-0.0099);
  expect(result.drawdowns).toEqual([
    { depth: expect.closeTo(-0.0099, 5), peak: '2020-01-01', trough: '2020-01-01', recovery: null },
  ]);
  expect(worstDrawdownContributions(result)).toEqual({ profit: -9.9, contributions: [-9.9] });
});

test('the fee is charged on the price after slippage', () => {
  const [trade] = allTrades(resultOf([flat('A')], { capital: '1030.2', feePct: '1', slippageBps: '200' }));
  expect(trade).toMatchObject({
    side: 'buy',
    quantity: 10,
    fill: 102,
    amount: 1020,
    fee: 10.2,
    slippage: 20,
  });
});

test('a rebalance sells the winner on the first trading day of the month', () => {
  const result = resultOf([flat('A'), doublesInFebruary], { rebalancePeriod: 'monthly' });
  const day = inspectDay(result, result.days.indexOf('2020-02-03'));
  expect(day.trades.map(({ symbol, side, amount }) => [symbol, side, amount])).toEqual([
    ['UP', 'sell', 250],
    ['A', 'buy', 250],
  ]);
  expect(day.assets.map(({ weight }) => weight)).toEqual([0.5, 0.5]);
  expect(result.turnover).toBeCloseTo(250 / 1500, 12);
  expect(contributionTable(result).rows).toMatchObject([
    { symbol: 'UP', contribution: 500, shareOfPaidIn: 0.5, ownReturn: 1, sales: 250 },
    { symbol: 'A', contribution: 0 },
  ]);
});

test('a deposit between rebalances buys by the original weights, and is not a gain', () => {
  const result = resultOf([flat('A'), doublesInFebruary], { deposit: { amount: '100', period: 'monthly' } });
  const deposited = allTrades(result).filter((trade) => trade.reason === 'deposit');
  expect(deposited.map((trade) => trade.amount)).toEqual([50, 50, 50, 50]);
  expect(effectsTable(result)).toMatchObject({ paidIn: 1200, profit: 500 });
  expect(result.metrics.portfolio.totalReturn).toBeCloseTo(0.5, 12);
});

test('under a year nothing is annualised, and the year is marked as partial', () => {
  const result = resultOf([doublesInFebruary]);
  expect(result.metrics.portfolio).toMatchObject({ cagr: null, moneyWeightedReturn: null, sortino: null });
  expect(result.years[0]).toMatchObject({ year: 2020, partial: true });
  expect(result.years[0]!.months.slice(0, 4)).toEqual([0, 1, 0, null]);
});

test('flat prices have no drawdown and no Sharpe ratio, whatever is deposited and rebalanced', () => {
  const days = weekdays(600);
  const result = resultOf(
    [flat('A', days), historyOf('B', days, () => 33.3), historyOf('C', days, () => 0.7)],
    {
      rebalancePeriod: 'monthly',
      deposit: { amount: '33.33', period: 'monthly' },
    },
  );
  expect(result.drawdowns).toEqual([]);
  expect(result.metrics.portfolio).toMatchObject({ sharpe: null, maxDrawdown: 0 });
});

test('drawdowns are listed deepest first, with their recovery', () => {
  const prices = [100, 90, 100, 120, 60, 90];
  const { drawdowns } = resultOf([historyOf('A', QUARTER, (_, index) => prices[index] ?? 90)]);
  expect(drawdowns).toEqual([
    { depth: expect.closeTo(-0.5), peak: QUARTER[3], trough: QUARTER[4], recovery: null },
    { depth: expect.closeTo(-0.1), peak: QUARTER[0], trough: QUARTER[1], recovery: QUARTER[2] },
  ]);
});

test('adjusted closes are used, and an asset without them is named', () => {
  const paying = { ...flat('PAYS'), adjClose: doublesInFebruary.close };
  const result = resultOf([paying, { ...flat('BARE'), adjClose: null }]);
  expect(result.metrics.portfolio.finalValue).toBe(1500);
  expect(result.priceOnly).toEqual(['BARE']);
});

test('an asset with no weight is left out, history and all', () => {
  const assets = [
    { symbol: 'A', weightPct: '100' },
    { symbol: 'UNKNOWN', weightPct: '0' },
  ];
  expect(resultOf([flat('A')], { assets }).assets).toHaveLength(1);
});

test('what is past a limit is refused', () => {
  const many = Array.from({ length: 51 }, (_, at) => flat(`S${at}`));
  expect(problemOf(many)).toEqual({ code: 'tooManyAssets' });
  expect(problemOf([flat('A')], { startDate: '1900-01-01' })).toEqual({ code: 'tooLong' });
  const rocket = historyOf('A', QUARTER, (_, index) => 2 ** index);
  expect(problemOf([rocket])).toEqual({ code: 'tooLarge' });
});

test('a deposit whose costs exceed the portfolio is refused', () => {
  const deposit = { amount: '5000', period: 'monthly' } as const;
  expect(problemOf([flat('A')], { capital: '1', feePct: '0.1', deposit })).toEqual({
    code: 'depositCostsTooHigh',
  });
});
