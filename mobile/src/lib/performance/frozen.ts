import { type Day, dayFromNumber, dayNumber } from '@stock-research/market/day';
import { currencySchema, daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { minorUnits } from '../money';
import { packColumn, unpackColumn } from '../packing';
import { RATIO_DECIMALS } from '../rounding';
import { contributionSchema, incomeSchema } from './contributions';
import { type Figures, figuresSchema } from './figures';
import type { Summary } from './summary';

const MAX_POINTS = 200_000;
const DAYS = { decimals: 0, level: true };
const RATIOS = { decimals: RATIO_DECIMALS, level: true };
const moneyIn = (currency: string): typeof DAYS => ({ decimals: minorUnits(currency), level: true });

export const packedDaysSchema = z.object({ count: z.int().min(1).max(MAX_POINTS), text: z.string() });
type PackedDays = z.infer<typeof packedDaysSchema>;

export function packDays(days: readonly Day[]): PackedDays {
  return { count: days.length, text: packColumn(days.map(dayNumber), DAYS) };
}

export function unpackDays({ count, text }: PackedDays): Day[] {
  return Array.from(unpackColumn(text, count, DAYS), dayFromNumber);
}

export const packedFiguresSchema = figuresSchema.extend({
  values: z.string().nullable(),
  drawdown: z.string().nullable(),
});
type PackedFigures = z.infer<typeof packedFiguresSchema>;

export function packFigures({ values, drawdown, ...rest }: Figures, currency: string): PackedFigures {
  return {
    ...rest,
    values: values && packColumn(values, moneyIn(currency)),
    drawdown: drawdown && packColumn(drawdown, RATIOS),
  };
}

/** Throws on damaged text. */
export function unpackFigures(
  { values, drawdown, ...rest }: PackedFigures,
  count: number,
  currency: string,
): Figures {
  return {
    ...rest,
    values: values === null ? null : unpackColumn(values, count, moneyIn(currency)),
    drawdown: drawdown === null ? null : unpackColumn(drawdown, count, RATIOS),
  };
}

const known = z.number().nullable();
const frozenSchema = z.object({
  currency: currencySchema,
  from: daySchema,
  to: daySchema,
  days: packedDaysSchema,
  hasOpening: z.boolean(),
  paidIn: z.string(),
  statement: z.object({
    startValue: known,
    deposits: z.number(),
    withdrawals: z.number(),
    gain: known,
    endValue: known,
  }),
  portfolio: packedFiguresSchema,
  contributions: z.array(contributionSchema),
  income: z.array(incomeSchema),
  benchmark: z
    .object({
      symbol: symbolSchema,
      priceOnly: z.array(symbolSchema),
      figures: packedFiguresSchema,
      likeWithLike: packedFiguresSchema,
      due: z.number(),
      lead: known,
    })
    .nullable(),
});

/** One JSON value that keeps every figure as it is shown. */
export function freezeSummary(summary: Summary): z.infer<typeof frozenSchema> {
  const { currency, benchmark } = summary;
  const pack = (figures: Figures): PackedFigures => packFigures(figures, currency);
  return {
    ...summary,
    days: packDays(summary.days),
    paidIn: packColumn(summary.paidIn, moneyIn(currency)),
    portfolio: pack(summary.portfolio),
    benchmark: benchmark && {
      ...benchmark,
      figures: pack(benchmark.figures),
      likeWithLike: pack(benchmark.likeWithLike),
    },
  };
}

/** Null where it is damaged. */
export function thawSummary(frozen: unknown): Summary | null {
  try {
    const summary = frozenSchema.parse(frozen);
    const { currency, days, benchmark } = summary;
    const unpack = (figures: PackedFigures): Figures => unpackFigures(figures, days.count, currency);
    return {
      ...summary,
      days: unpackDays(days),
      paidIn: unpackColumn(summary.paidIn, days.count, moneyIn(currency)),
      portfolio: unpack(summary.portfolio),
      benchmark: benchmark && {
        ...benchmark,
        figures: unpack(benchmark.figures),
        likeWithLike: unpack(benchmark.likeWithLike),
      },
    };
  } catch {
    return null;
  }
}
