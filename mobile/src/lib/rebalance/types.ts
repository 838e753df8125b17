import { z } from 'zod';
import type { Decimal } from '../money';

export interface RebalancePortfolio {
  currency: string;
  cash: Decimal;
  /** A holding without a price is valued at cost. */
  holdings: readonly { symbol: string; qty: Decimal; value: Decimal }[];
  /** The price of each symbol that can be traded. */
  prices: ReadonlyMap<string, Decimal>;
  /** Those that lack a price only because of an open split question. */
  inDoubt?: readonly string[];
}

const figureSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

const planRowSchema = z.object({
  symbol: z.string(),
  status: z.enum(['proposed', 'edited', 'excluded', 'noPrice', 'checkSplit']),
  heldQty: figureSchema,
  price: figureSchema.nullable(),
  currentPct: figureSchema,
  targetPct: figureSchema,
  driftPct: figureSchema,
  /** The money to move and the shares that it trades. Both are negative for a sell. */
  amount: figureSchema,
  qty: figureSchema,
});
export type PlanRow = z.infer<typeof planRowSchema>;

/** Plain data, so that a report can freeze it. Projected cash = cash + sells − buys − fees. */
export const planSchema = z.object({
  rows: z.array(planRowSchema),
  /** In the order in which to record them. */
  trades: z.array(
    z.object({ type: z.enum(['buy', 'sell']), symbol: z.string(), qty: figureSchema, price: figureSchema }),
  ),
  cash: figureSchema,
  cashPct: figureSchema,
  sells: figureSchema,
  buys: figureSchema,
  fees: figureSchema,
  projectedCash: figureSchema,
  fundingGap: figureSchema,
  driftPct: figureSchema,
  remainingDriftPct: figureSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** The gains that a plan's sells realize, and how they change the year's estimate, which a loss can lower. */
export const saleTaxSchema = z.object({ short: figureSchema, long: figureSchema, estimate: figureSchema });
export type SaleTax = z.infer<typeof saleTaxSchema>;
