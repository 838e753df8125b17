import { type Day, dayNumber } from '@stock-research/market/day';
import type { Payout } from './payouts';

/** A dividend that was typed or imported carries its pay date, some weeks after the ex-date, or a date a little early. */
export const PAID_WITHIN = { early: 3, late: 60 };
/** A refreshed file, or another source, may put the same ex-date a few days off. */
export const SAME_EX_DATE = { early: 3, late: 3 };

export type Dated = Pick<Payout, 'symbol' | 'date'>;

/** The payouts that `claims` stand for, one each, the nearest pairs first. Only those of one `nameOf` can match. */
export function matchPayouts(
  claims: readonly Dated[],
  payouts: readonly Payout[],
  { early, late }: typeof PAID_WITHIN,
  nameOf: (symbol: string, date: Day) => string,
): Set<Payout> {
  const matched = new Set<Payout>();
  if (claims.length === 0) return matched;
  const byName = new Map<string, { payout: Payout; day: number }[]>();
  for (const payout of payouts) {
    const name = nameOf(payout.symbol, payout.date);
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name)!.push({ payout, day: dayNumber(payout.date) });
  }

  const pairs = claims.flatMap((claim) => {
    const claimed = dayNumber(claim.date);
    return (byName.get(nameOf(claim.symbol, claim.date)) ?? [])
      .filter(({ day }) => claimed - day <= late && day - claimed <= early)
      .map(({ payout, day }) => ({ claim, payout, day, apart: Math.abs(claimed - day) }));
  });
  const settled = new Set<Dated>();
  for (const { claim, payout } of pairs.sort((a, b) => a.apart - b.apart || a.day - b.day)) {
    if (settled.has(claim) || matched.has(payout)) continue;
    settled.add(claim);
    matched.add(payout);
  }
  return matched;
}
