import { z } from 'zod';
import { numberRule } from '@/components/form/rules';
import { Decimal } from '@/lib/money';
import { MAX_ASSETS, type Weight } from '@/lib/records/target';
import { roundToTotal } from '@/lib/rounding';
import { checkWeights } from '@/lib/weights';
import { format } from '@/services/locale';
import { t } from './strings';

/** A row of the editor: its weight is the text as typed. */
export interface TypedWeight {
  symbol: string;
  weightPct: string;
}

const weightRule = numberRule({ max: 100 });

export function typedWeights(weights: readonly Weight[]): TypedWeight[] {
  return weights.map(({ symbol, weightPct }) => ({ symbol, weightPct: format.editable(weightPct) }));
}

/** In proportion to `size`, to two decimals, adding up to exactly 100. Equal where nothing has a size. */
export function proportionalWeights(assets: readonly { symbol: string; size: number }[]): TypedWeight[] {
  const total = assets.reduce((sum, { size }) => sum + size, 0);
  const shares = assets.map(({ size }) => (total > 0 ? (100 * size) / total : 100 / assets.length));
  const rounded = roundToTotal(shares, 2);
  return assets.map(({ symbol }, index) => ({ symbol, weightPct: format.editable(rounded[index]!) }));
}

function readWeights(rows: readonly TypedWeight[]): Weight[] | string {
  if (rows.length === 0) return t('none');
  if (rows.length > MAX_ASSETS) return t('tooMany', { max: MAX_ASSETS });
  const weights: Weight[] = [];
  for (const { symbol, weightPct } of rows) {
    const read = weightRule.safeParse(weightPct);
    if (!read.success) return t('faulty', { symbol, fault: read.error.issues[0]!.message });
    weights.push({ symbol, weightPct: read.data });
  }
  const problem = checkWeights(weights);
  if (!problem) return weights;
  if (problem.code === 'repeatedSymbol') return t('listed', problem);
  const miss = new Decimal(problem.missPct);
  return t(miss.isNegative() ? 'short' : 'over', {
    total: format.quantity(problem.totalPct),
    miss: format.quantity(miss.abs()),
  });
}

/** Typed rows in, weights that add up to 100% out. Any fault is one message on the whole list. */
export const weightsRule: z.ZodType<Weight[], TypedWeight[]> = z
  .array(z.object({ symbol: z.string(), weightPct: z.string() }))
  .transform((rows, context) => {
    const read = readWeights(rows);
    if (typeof read !== 'string') return read;
    context.addIssue(read);
    return z.NEVER;
  });
