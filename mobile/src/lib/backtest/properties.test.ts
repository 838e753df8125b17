import fc from 'fast-check';
import { finish } from '../slices';
import { holdingsOn } from './contributions';
import { everyStartOf, runStart } from './everyStart';
import { inspectDay } from './inspectDay';
import { contributionsOn, flowsAt, profitOf } from './roundedFigures';
import { runBacktest } from './run';
import {
  contributionsByYear,
  contributionTable,
  effectsOf,
  effectsTable,
  worstDrawdownContributions,
} from './tables';
import { anySetup, SEEDED } from './testing/arbitrary';
import { bySymbol, resultOf } from './testing/market';
import { allTrades } from './trades';

type Setup = typeof anySetup extends fc.Arbitrary<infer Value> ? Value : never;

const always = (check: (setup: Setup) => void) => () => fc.assert(fc.property(anySetup, check), SEEDED);
const sum = (parts: number[]) => parts.reduce((a, b) => a + b, 0);
const cents = (amount: number) => Math.round(amount * 100) + 0;
const sumOfCents = (parts: number[]) => sum(parts.map(cents));

test(
  'contributions sum to profit, overall and at the end of each year',
  always(({ histories, params }) => {
    const { assets, years, metrics, paidIn } = resultOf(histories, params);
    expect(sum(assets.map((asset) => asset.contribution))).toBeCloseTo(
      metrics.portfolio.finalValue + metrics.portfolio.withdrawn - paidIn,
      5,
    );
    for (const { atEnd } of years) expect(sum(atEnd.contributions)).toBeCloseTo(atEnd.profit, 5);
  }),
);

test(
  'every table adds up to the same profit, to the cent',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    const profit = cents(profitOf(result));
    const { rows, total } = contributionTable(result);
    const years = contributionsByYear(result);
    const effects = effectsTable(result);

    expect(sumOfCents(rows.map((row) => row.contribution))).toBe(profit);
    expect(cents(total.contribution)).toBe(profit);
    expect(sumOfCents(years.map((year) => year.profit))).toBe(profit);
    expect(sumOfCents([effects.market, effects.rebalancing, -effects.cost])).toBe(profit);
    expect(sumOfCents([effects.fees, effects.slippage, effects.forgoneGrowth])).toBe(cents(effects.cost));
    for (const year of years) expect(sumOfCents(year.contributions)).toBe(cents(year.profit));
    for (const row of rows) {
      expect(sumOfCents(years.map((year) => year.contributions[row.asset]!))).toBe(cents(row.contribution));
      expect(Math.abs(row.purchases - result.assets[row.asset]!.purchases)).toBeLessThan(0.04);
    }
    const worst = worstDrawdownContributions(result);
    if (worst) expect(sumOfCents(worst.contributions)).toBe(cents(worst.profit));
  }),
);

test(
  'an inspected day adds up',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    for (let day = result.days.length - 1; day >= 0; day -= 17) {
      const { values, assets, paidIn, withdrawn } = inspectDay(result, day);
      expect(sumOfCents(assets.map((asset) => asset.value))).toBe(cents(values.portfolio));
      expect(sumOfCents(contributionsOn(result, day))).toBe(cents(values.portfolio + withdrawn - paidIn));
    }
  }),
);

test(
  'market + rebalancing − cost is the profit',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    const { market, rebalancing, cost } = effectsOf(result);
    expect(market + rebalancing - cost).toBeCloseTo(sum(result.assets.map((asset) => asset.contribution)), 5);
  }),
);

test(
  'a rebalance leaves every holding at its weight and no cash',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    const { steps, trades, assets, values } = result;
    steps.forEach(({ day, cashIn, cashOut, rebalances }, step) => {
      expect(sum(trades.map(({ amount, fee }) => amount[step]! + fee[step]!))).toBeCloseTo(
        cashIn - cashOut,
        6,
      );
      if (rebalances)
        expect(holdingsOn(result, day)[0]! / values.portfolio[day]!).toBeCloseTo(assets[0]!.weight, 12);
    });
  }),
);

test(
  'no fees and no slippage give a cost effect of exactly 0',
  always(({ histories, params }) => {
    expect(effectsOf(resultOf(histories, { ...params, feePct: '0', slippageBps: '0' })).cost).toBe(0);
  }),
);

test(
  'one asset, or no rebalancing, gives a rebalancing effect of exactly 0',
  always(({ histories, params }) => {
    expect(effectsOf(resultOf(histories, { ...params, rebalancePeriod: 'none' })).rebalancing).toBe(0);
    expect(effectsOf(resultOf(histories, { ...params, assets: params.assets.slice(0, 1) })).rebalancing).toBe(
      0,
    );
  }),
);

test(
  'the order of assets changes nothing',
  always(({ histories, params }) => {
    const reversed = resultOf(histories, { ...params, assets: [...params.assets].reverse() });
    expect({ ...reversed, params }).toEqual(resultOf(histories, params));
  }),
);

test(
  'each row of the periods table is what a run with that period gives',
  always(({ histories, params }) => {
    for (const row of resultOf(histories, params).periods) {
      const { metrics, assets } = resultOf(histories, { ...params, rebalancePeriod: row.period });
      expect(row.finalValue).toBe(metrics.portfolio.finalValue);
      expect(row.maxDrawdown).toBeCloseTo(metrics.portfolio.maxDrawdown, 10);
      expect(row.totalReturn).toBeCloseTo(metrics.portfolio.totalReturn, 10);
      expect(row.costsPaid).toBeCloseTo(sum(assets.map(({ fees, slippage }) => fees + slippage)), 5);
    }
  }),
);

test(
  'the listed trades add up to each asset’s purchases, sales, fees and slippage, to the cent',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    const trades = allTrades(result);
    for (const row of contributionTable(result).rows) {
      const own = trades.filter(({ symbol }) => symbol === row.symbol);
      const amounts = (side) => own.filter((trade) => trade.side === side).map((trade) => trade.amount);
      const listed = [
        amounts('buy'),
        amounts('sell'),
        own.map(({ fee }) => fee),
        own.map(({ slippage }) => slippage),
      ];
      expect(listed.map(sumOfCents)).toEqual([row.purchases, row.sales, row.fees, row.slippage].map(cents));
      expect(listed.flat().filter((amount) => amount < 0)).toEqual([]);
    }
  }),
);

test(
  'the days’ deposits and withdrawals add up to their totals, to the cent',
  always(({ histories, params }) => {
    const result = resultOf(histories, params);
    const flows = result.steps.map((_, step) => flowsAt(result, step));
    const { paidIn, withdrawn } = effectsTable(result);
    expect(sumOfCents(flows.map(({ cashIn }) => cashIn))).toBe(cents(paidIn));
    expect(sumOfCents(flows.map(({ cashOut }) => cashOut))).toBe(cents(withdrawn));
  }),
);

test(
  'no close is left outside the band',
  always(({ histories, params }) => {
    const result = resultOf(histories, {
      ...params,
      rebalancePeriod: 'band',
      deposit: null,
      withdrawal: undefined,
    });
    result.values.portfolio.forEach((value, day) => {
      const apart = holdingsOn(result, day).map((held, asset) =>
        Math.abs(held / value - result.assets[asset]!.weight),
      );
      if (sum(apart) / 2 > Number(params.bandPct) / 100) throw new Error(`Outside on day ${day}`);
    });
  }),
);

test(
  'a start ends as a backtest of its own range does',
  always(({ histories, params }) => {
    const { prepared } = finish(runBacktest(params, bySymbol(histories), 'USD'));
    const { starts } = finish(everyStartOf(params, prepared, 1));
    for (const { startDate, endDate, profit, benchmarkProfit, ...ending } of starts.filter(
      (_, at) => at % 7 === 0,
    )) {
      const alone = resultOf(histories, { ...params, startDate, endDate });
      expect(alone.metrics.portfolio).toMatchObject(ending);
      expect(finish(runStart(params, prepared, { startDate, endDate })).result.metrics).toEqual(
        alone.metrics,
      );
      expect(Math.abs(profitOf(alone, alone.metrics.benchmark) - benchmarkProfit)).toBeLessThan(0.02);
      expect(Math.abs(profitOf(alone) - profit)).toBeLessThan(0.02);
    }
  }),
);
