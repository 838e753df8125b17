import { yearOf } from '../calendar';
import { Decimal, roundMoney, sum, ZERO } from '../money';
import type { Settings } from '../records/settings';
import type { TaxRow } from './rows';

export type TaxRates = Pick<Settings, 'taxRateShortPct' | 'taxRateLongPct'>;

export interface TaxTotals {
  short: Decimal;
  long: Decimal;
  estimate: Decimal;
}

export interface TaxYear extends TaxTotals {
  year: string;
}

/** What is left of one term's net gain after the other term's net loss. */
function taxable(gain: Decimal, otherGain: Decimal): Decimal {
  return Decimal.max(gain.plus(Decimal.min(otherGain, 0)), 0);
}

/** Each year stands alone: a net loss lowers no other year's estimate. `rows` are in date order. */
export function estimateByYear(
  rows: readonly Pick<TaxRow, 'date' | 'gain' | 'term'>[],
  rates: TaxRates,
  currency: string,
): TaxYear[] {
  const nets = new Map<string, { short: Decimal; long: Decimal }>();
  for (const { date, gain, term } of rows) {
    const year = yearOf(date);
    const net = nets.get(year) ?? { short: ZERO, long: ZERO };
    nets.set(year, { ...net, [term]: net[term].plus(gain) });
  }
  return [...nets].map(([year, { short, long }]) => {
    const onShort = taxable(short, long).times(rates.taxRateShortPct);
    const onLong = taxable(long, short).times(rates.taxRateLongPct);
    return { year, short, long, estimate: roundMoney(onShort.plus(onLong).div(100), currency) };
  });
}

export function totalOfYears(years: readonly TaxYear[]): TaxTotals {
  const total = (field: keyof TaxTotals): Decimal => sum(years.map((year) => year[field]));
  return { short: total('short'), long: total('long'), estimate: total('estimate') };
}
