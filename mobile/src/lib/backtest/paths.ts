import type { Day } from '@stock-research/market/day';
import type { BacktestPlan, RebalancePeriod } from '../records/backtestParams';
import { type Growth, growthOf } from '../returns/growth';
import { returnsOf } from '../returns/measures';
import { scheduleOf, type Stretch } from './schedule';
import { type Basket, type CostRates, costRatesOf, endingOf, simulate, type Simulation } from './simulate';
import type { BacktestResult, Step } from './types';
import { dailyValues } from './valuation';

export interface Path {
  simulation: Simulation;
  values: Float64Array;
  growth: Growth;
  /** Up to the day on which the money ran out, where returns and risk end. */
  days: readonly Day[];
}

/** What a path is written into. Fresh memory costs more than filling it, so a path that is not kept lends its own. */
type Room = Record<'values' | 'index' | 'drawdown', Float64Array>;

export function roomFor({ length }: readonly Day[]): Room {
  return {
    values: new Float64Array(length),
    index: new Float64Array(length),
    drawdown: new Float64Array(length),
  };
}

const flowsOf = ({ steps }: Simulation): Step[] => steps.filter(({ cashIn, cashOut }) => cashIn !== cashOut);

export function follow(
  basket: Basket,
  stretch: Stretch,
  plan: BacktestPlan,
  rule: RebalancePeriod,
  rates: CostRates,
  { values, index, drawdown } = roomFor(stretch.days),
): Path {
  const simulation = simulate(basket, scheduleOf(stretch, plan, rule), rates);
  const growth = growthOf(
    dailyValues(basket.prices, simulation, values),
    flowsOf(simulation),
    index,
    drawdown,
  );
  const days = simulation.ranOut === null ? stretch.days : stretch.days.slice(0, simulation.ranOut + 1);
  return { simulation, values, growth, days };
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

/** The figures of the same plan under another rule. */
export function rowUnder(
  rule: RebalancePeriod,
  basket: Basket,
  stretch: Stretch,
  plan: BacktestPlan,
  buyAndHold: Path,
  room: Room,
): PeriodRow {
  const rates = costRatesOf(plan);
  if (rule !== 'none' || plan.withdrawal)
    return periodRow(rule, follow(basket, stretch, plan, rule, rates, room));
  // Costs take the same share of every purchase, so this grows as buy-and-hold would if its purchases cost more.
  const simulation = simulate(basket, scheduleOf(stretch, plan, rule), rates);
  const markup = buyAndHold.simulation.finalValue / simulation.finalValue;
  const flows = flowsOf(simulation).map((step) => ({ ...step, cashIn: step.cashIn * markup }));
  const growth = growthOf(buyAndHold.values, flows, room.index, room.drawdown);
  return periodRow(rule, { ...buyAndHold, simulation, growth });
}
