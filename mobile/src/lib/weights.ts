import { Decimal, sum } from './money';
import type { Weight } from './records/target';

const WHOLE_PCT = 100;
const SUM_TOLERANCE_PCT = '0.01';

export interface WeightTotal {
  totalPct: Decimal;
  /** Total − 100: negative when short, positive when over. */
  missPct: Decimal;
  /** Within 0.01 of 100, so that 33.33 × 3 passes. */
  complete: boolean;
}

export function totalWeights(weightPcts: readonly (Decimal | string)[]): WeightTotal {
  const totalPct = sum(weightPcts.map((weightPct) => new Decimal(weightPct)));
  const missPct = totalPct.minus(WHOLE_PCT);
  return { totalPct, missPct, complete: missPct.abs().lte(SUM_TOLERANCE_PCT) };
}

export type WeightsProblem =
  { code: 'weightsSum'; totalPct: string; missPct: string } | { code: 'repeatedSymbol'; symbol: string };

export function checkWeights(items: readonly Weight[]): WeightsProblem | null {
  const seen = new Set<string>();
  for (const { symbol } of items) {
    if (seen.has(symbol)) return { code: 'repeatedSymbol', symbol };
    seen.add(symbol);
  }
  const { totalPct, missPct, complete } = totalWeights(items.map((item) => item.weightPct));
  return complete ? null : { code: 'weightsSum', totalPct: totalPct.toString(), missPct: missPct.toString() };
}
