import { dayNumber } from '@stock-research/market/day';
import { annualIrr, DAYS_PER_YEAR } from '../irr';
import type { ValueHistory } from './valueHistory';

type Flows = Pick<ValueHistory, 'value' | 'deposits' | 'withdrawals'>;

/** Less than any minor unit: what float arithmetic leaves of an emptied account. */
const NOTHING = 1e-5;

/** A few days' result compounded to a year says nothing, so a younger account shows its plain rate. */
export const MIN_DAYS_TO_ANNUALISE = 30;

/** For each day, what 1 had grown to, chaining (value + withdrawals) ÷ (previous value + deposits). */
function chainedGrowth({ value, deposits, withdrawals }: Flows): number[] {
  let growth = 1;
  return value.map((dayValue, index) => {
    const atWork = (value[index - 1] ?? 0) + deposits[index]!;
    if (atWork > NOTHING) growth *= (dayValue + withdrawals[index]!) / atWork;
    return growth;
  });
}

export function timeWeightedReturn(flows: Flows): number {
  return (chainedGrowth(flows).at(-1) ?? 1) - 1;
}

export interface YearReturn {
  year: string;
  rate: number;
}

/** The time-weighted return of each calendar year. Chained, they give the whole. */
export function returnsByYear(history: ValueHistory): YearReturn[] {
  const growth = chainedGrowth(history);
  const years: YearReturn[] = [];
  let opening = 1;
  history.days.forEach((day, index) => {
    const year = day.slice(0, 4);
    if (history.days[index + 1]?.startsWith(year)) return;
    years.push({ year, rate: opening === 0 ? 0 : growth[index]! / opening - 1 });
    opening = growth[index]!;
  });
  return years;
}

export interface MoneyWeightedReturn {
  /** Null where no rate fits the cash flows. */
  rate: number | null;
  /** Whether `rate` is for a year, or for all of `days`. */
  annual: boolean;
  days: number;
}

export function moneyWeightedReturn(history: ValueHistory): MoneyWeightedReturn {
  const { days, value, deposits, withdrawals } = history;
  const flows = days.flatMap((day, index) => {
    const amount = withdrawals[index]! - deposits[index]!;
    return amount === 0 ? [] : [{ day: dayNumber(day), amount }];
  });
  const lastDay = dayNumber(days.at(-1) ?? '');
  const span = flows[0] ? lastDay - flows[0].day : 0;
  if (span === 0) return { rate: timeWeightedReturn(history), annual: false, days: 0 };

  flows.push({ day: lastDay, amount: value.at(-1)! });
  const annual = span >= MIN_DAYS_TO_ANNUALISE;
  // Stretched to last a year, the flows' yearly rate is their rate over the whole span.
  const stretch = annual ? 1 : DAYS_PER_YEAR / span;
  return { rate: annualIrr(flows.map((flow) => ({ ...flow, day: flow.day * stretch }))), annual, days: span };
}
