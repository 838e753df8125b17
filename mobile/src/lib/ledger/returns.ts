import { daysBetween } from '@stock-research/market/day';
import { type Flow, type Growth, growthOf } from '../returns/growth';
import { moneyWeightedReturn as rateOfFlows } from '../returns/measures';
import type { ValueHistory } from './valueHistory';

/** A few days' result compounded to a year says nothing, so a younger account shows its plain rate. */
export const MIN_DAYS_TO_ANNUALISE = 30;

function flowsOf({ value, deposits, withdrawals }: ValueHistory): Flow[] {
  return deposits
    .map((cashIn, day) => ({ day, cashIn, cashOut: withdrawals[day]!, carried: value[day - 1] ?? 0 }))
    .filter(({ cashIn, cashOut }) => cashIn > 0 || cashOut > 0);
}

export const ledgerGrowth = (history: ValueHistory): Growth => growthOf(history.value, flowsOf(history));

export const timeWeightedReturn = (history: ValueHistory): number =>
  (ledgerGrowth(history).index.at(-1) ?? 1) - 1;

/** `rate` is for a year if `annual`, else for all of `days`; it is null where no rate fits the cash flows. */
export type MoneyWeightedReturn = { rate: number | null; annual: boolean; days: number };

export function moneyWeightedReturn(history: ValueHistory): MoneyWeightedReturn {
  const { days, value } = history;
  const flows = flowsOf(history).filter(({ cashIn, cashOut }) => cashIn !== cashOut);
  const span = flows[0] ? daysBetween(days[flows[0].day]!, days.at(-1)!) : 0;
  if (span === 0) return { rate: timeWeightedReturn(history), annual: false, days: 0 };
  const annual = span >= MIN_DAYS_TO_ANNUALISE;
  return { rate: rateOfFlows(days, flows, value.at(-1)!, annual ? undefined : span), annual, days: span };
}
