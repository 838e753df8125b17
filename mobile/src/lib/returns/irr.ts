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
const HALVINGS = 64;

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

  function signAt(logGrowth: number): number {
    // Discounting towards the end at which every factor is at most 1 keeps long spans from overflowing.
    const origin = logGrowth >= 0 ? firstDay : lastDay;
    let worth = 0;
    for (const { day, amount } of moves)
      worth += amount * Math.exp((logGrowth * (origin - day)) / DAYS_PER_YEAR);
    return Math.sign(worth);
  }

  const signAtZero = signAt(0);
  if (signAtZero === 0) return 0;

  function rootBetween(near: number, far: number): number {
    for (let halving = 0; halving < HALVINGS; halving += 1) {
      const middle = (near + far) / 2;
      if (signAt(middle) === signAtZero) near = middle;
      else far = middle;
    }
    return Math.expm1((near + far) / 2);
  }

  for (let near = 0, far = FIRST_STEP; near < LOG_GROWTH_LIMIT; near = far, far *= STEP_GROWTH) {
    if (signAt(far) !== signAtZero) return rootBetween(near, far);
    if (signAt(-far) !== signAtZero) return rootBetween(-near, -far);
  }
  return null;
}
