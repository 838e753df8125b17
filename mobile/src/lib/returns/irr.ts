export const DAYS_PER_YEAR = 365.25;

/** Money paid in is negative; money taken out, and the final value, are positive. `day` counts days from any origin. */
export interface CashFlow {
  day: number;
  amount: number;
}

/** The search is over ln(1 + rate), which spans a near-total loss to a billionfold gain in a year. */
const LOG_GROWTH_LIMIT = 21;
const FIRST_STEP = 1 / 64;
const STEP_GROWTH = 1.5;
const MOST_STEPS = 200;
const PRECISION = 1e-13;

/**
 * The yearly rate at which the flows are worth nothing in all, as a fraction; null where there is none.
 * Where several rates fit, it is the one nearest to zero.
 */
export function annualIrr(flows: readonly CashFlow[]): number | null {
  const moves = flows.filter((flow) => flow.amount !== 0);
  if (!moves.some((flow) => flow.amount < 0)) return null;
  if (!moves.some((flow) => flow.amount > 0)) return -1;
  const firstDay = moves.reduce((day, flow) => Math.min(day, flow.day), Infinity);
  const lastDay = moves.reduce((day, flow) => Math.max(day, flow.day), -Infinity);
  if (firstDay === lastDay) return null;

  function worthAt(logGrowth: number): number {
    // Discounting towards the end at which every factor is at most 1 keeps long spans from overflowing.
    const origin = logGrowth >= 0 ? firstDay : lastDay;
    let worth = 0;
    for (const { day, amount } of moves)
      worth += amount * Math.exp((logGrowth * (origin - day)) / DAYS_PER_YEAR);
    return worth;
  }

  const signAtZero = Math.sign(worthAt(0));
  if (signAtZero === 0) return 0;
  for (let near = 0, far = FIRST_STEP; near < LOG_GROWTH_LIMIT; near = far, far *= STEP_GROWTH) {
    const side = [1, -1].find((side) => Math.sign(worthAt(side * far)) !== signAtZero);
    if (side) return Math.expm1(rootBetween(worthAt, side * near, side * far));
  }
  return null;
}

/** The Illinois method: the secant of two ends of opposite sign, an end that stays having its value halved. */
function rootBetween(valueAt: (point: number) => number, kept: number, latest: number): number {
  let atKept = valueAt(kept);
  let atLatest = valueAt(latest);
  for (let step = 0; step < MOST_STEPS && atLatest !== 0 && Math.abs(latest - kept) > PRECISION; step++) {
    const next = latest - (atLatest * (latest - kept)) / (atLatest - atKept);
    const atNext = valueAt(next);
    if (Math.sign(atNext) === Math.sign(atLatest)) atKept /= 2;
    else [kept, atKept] = [latest, atLatest];
    [latest, atLatest] = [next, atNext];
  }
  return latest;
}
