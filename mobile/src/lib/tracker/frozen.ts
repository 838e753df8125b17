import { z } from 'zod';
import { packColumn, unpackColumn } from '../packing';
import type { Figures } from '../performance/figures';
import {
  packDays,
  packedDaysSchema,
  packedFiguresSchema,
  packFigures,
  unpackDays,
  unpackFigures,
} from '../performance/frozen';
import { PERCENT_DECIMALS } from './drift';
import type { DriftLine } from './driftDays';
import { plainResultSchema, type StrategyResult } from './result';

const PERCENTS = { decimals: PERCENT_DECIMALS, level: true };
/** A packed column holds no NaN, and neither a drift nor a band is ever negative. */
const UNKNOWN = -1;

function packPercents(column: ArrayLike<number>): string {
  return packColumn(
    Array.from(column, (pct) => (Number.isNaN(pct) ? UNKNOWN : pct)),
    PERCENTS,
  );
}

function unpackPercents(text: string, count: number): Float64Array {
  return unpackColumn(text, count, PERCENTS).map((pct) => (pct === UNKNOWN ? NaN : pct));
}

/** A result with its drift on each of its days, where any has one. */
export interface SavedResult extends StrategyResult {
  driftLine?: DriftLine;
}

const frozenSchema = plainResultSchema.extend({
  days: packedDaysSchema,
  portfolio: packedFiguresSchema,
  onTarget: packedFiguresSchema,
  inBenchmark: packedFiguresSchema.nullable(),
  driftLine: z.object({ driftPct: z.string(), bandPct: z.string() }).optional(),
});

export function freezeResult(result: SavedResult): z.infer<typeof frozenSchema> {
  const { currency, days, portfolio, onTarget, inBenchmark, driftLine } = result;
  return {
    ...result,
    days: packDays(days),
    portfolio: packFigures(portfolio, currency),
    onTarget: packFigures(onTarget, currency),
    inBenchmark: inBenchmark && packFigures(inBenchmark, currency),
    driftLine: driftLine && {
      driftPct: packPercents(driftLine.driftPct),
      bandPct: packPercents(driftLine.bandPct),
    },
  };
}

/** Null where it is damaged. */
export function thawResult(frozen: unknown): SavedResult | null {
  try {
    const result = frozenSchema.parse(frozen);
    const { days, driftLine } = result;
    const unpack = (figures: typeof result.portfolio): Figures =>
      unpackFigures(figures, days.count, result.currency);
    return {
      ...result,
      days: unpackDays(days),
      portfolio: unpack(result.portfolio),
      onTarget: unpack(result.onTarget),
      inBenchmark: result.inBenchmark && unpack(result.inBenchmark),
      driftLine: driftLine && {
        driftPct: unpackPercents(driftLine.driftPct, days.count),
        bandPct: unpackPercents(driftLine.bandPct, days.count),
      },
    };
  } catch {
    return null;
  }
}
