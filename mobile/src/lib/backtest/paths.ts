import type { Day } from '@stock-research/market/day';
import { type BacktestPlan, REBALANCE_PERIODS, type RebalancePeriod } from '../records/backtestParams';
import { type Growth, growthOf } from '../returns/growth';
import { returnsOf } from '../returns/measures';
import { scheduleOf, type Stretch } from './schedule';
import { type Basket, type CostRates, costRatesOf, endingOf, simulate, type Simulation } from './simulate';
import type { BacktestResult, Track } from './types';
import { dailyValues } from './valuation';

export interface Path {
  simulation: Simulation;
  values: Float64Array;
  growth: Growth;
  /** Up to the day on which the money ran out, where returns and risk end. */
  days: readonly Day[];
}

function pathOf(simulation: Simulation, days: readonly Day[], values: Float64Array, scratch?: Growth): Path {
  const { ranOut, steps } = simulation;
  const flows = steps.filter(({ cashIn, cashOut }) => cashIn !== cashOut);
  const growth = growthOf(values, flows, scratch?.index, scratch?.drawdown);
  return { simulation, values, growth, days: ranOut === null ? days : days.slice(0, ranOut + 1) };
}

export function follow(
  basket: Basket,
  stretch: Stretch,
  plan: BacktestPlan,
  rule: RebalancePeriod,
  rates: CostRates,
): Path {
  const simulation = simulate(basket, scheduleOf(stretch, plan, rule), rates);
  return pathOf(
    simulation,
    stretch.days,
    dailyValues(basket.prices, simulation, new Float64Array(stretch.days.length)),
  );
}

type PeriodRow = BacktestResult['periods'][number];

export function periodRow(period: RebalancePeriod, { simulation, growth, days }: Path): PeriodRow {
  const { maxDrawdown } = growth;
  return {
    period,
    ...endingOf(simulation, days),
    costsPaid: simulation.costsPaid,
    maxDrawdown,
    ...returnsOf(growth, days),
  };
}

/** The same plan under each calendar period, and under its own band. Only figures are kept, so each path overwrites the last. */
export function periodsOf(
  basket: Basket,
  stretch: Stretch,
  plan: BacktestPlan,
  { portfolio, buyAndHold }: Record<Track, Path>,
): PeriodRow[] {
  const values = new Float64Array(stretch.days.length);
  const scratch = {
    index: new Float64Array(values.length),
    drawdown: new Float64Array(values.length),
    maxDrawdown: 0,
  };
  function pathUnder(period: RebalancePeriod): Path {
    const simulation = simulate(basket, scheduleOf(stretch, plan, period), costRatesOf(plan));
    if (period !== 'none' || plan.withdrawal)
      return pathOf(simulation, stretch.days, dailyValues(basket.prices, simulation, values), scratch);
    // Costs take the same share of every purchase, so this grows as buy-and-hold would if its purchases cost more.
    const markup = buyAndHold.simulation.finalValue / simulation.finalValue;
    const steps = simulation.steps.map(({ day, cashIn, cashOut, rebalances }) => ({
      day,
      cashIn: cashIn * markup,
      cashOut,
      rebalances,
    }));
    return pathOf({ ...simulation, steps }, stretch.days, buyAndHold.values, scratch);
  }
  return REBALANCE_PERIODS.flatMap((period) => {
    if (period === plan.rebalancePeriod) return periodRow(period, portfolio);
    return period === 'band' ? [] : periodRow(period, pathUnder(period));
  });
}
