import { type Day, daysBetween, earliest, indexOnOrBefore, latest } from '@stock-research/market/day';
import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import type { ComparisonParams, Mix } from '../records/backtestParams';
import { type Sliced, within } from '../slices';
import { EDGE_DAYS } from './limits';
import { type Histories, type Lineup, type PreparedRun, seriesFor } from './prepare';
import { type PriceSeries, tradingDays } from './prices';
import { runBacktest } from './run';
import { fundedDrawdown } from './tables';
import type { BacktestProblem, BacktestResult } from './types';
import { commonSpan, workingRange } from './workingRange';

/** The symbols whose histories set one end of the common range. */
export const rangeLimitSchema = z.object({
  symbols: z.array(symbolSchema).min(1),
  edge: z.enum(['start', 'end']),
  day: daySchema,
});
type RangeLimit = z.infer<typeof rangeLimitSchema>;

export interface Comparison {
  params: ComparisonParams;
  limits: RangeLimit[];
  /** One for each mix. */
  results: BacktestResult[];
}

export type ComparisonOutcome =
  { ok: true; result: Comparison; prepared: PreparedRun[] } | { ok: false; problem: BacktestProblem };

/** All that the mixes hold, as one lineup. */
export function lineupOf({ mixes, benchmark }: { mixes: readonly Mix[]; benchmark: string }): Lineup {
  return { assets: mixes.flatMap((mix) => mix.assets), benchmark };
}

/** An end is limited where more was wanted, or where it sits on the edge of a mix's history that others outlast. */
function limitsOf(all: readonly PriceSeries[], wanted: ComparisonParams): RangeLimit[] {
  function limit(edge: RangeLimit['edge'], wantedDay: Day): RangeLimit[] {
    const ends = all
      .map(({ symbol, dates }) => {
        const day = dates.at(edge === 'start' ? 0 : -1)!;
        return { symbol, day, lost: daysBetween(wantedDay, day) * (edge === 'start' ? 1 : -1) };
      })
      .sort((a, b) => b.lost - a.lost);
    const { day, lost } = ends[0]!;
    const symbols = [...new Set(ends.filter((end) => lost - end.lost <= EDGE_DAYS).map((end) => end.symbol))];
    return lost > EDGE_DAYS || (lost >= 0 && !symbols.includes(wanted.benchmark))
      ? [{ symbols, edge, day }]
      : [];
  }
  return [...limit('start', wanted.startDate), ...limit('end', wanted.endDate)];
}

/** Each mix's whole backtest, over as much of the range as they all have prices for. */
export function* runComparison(
  params: ComparisonParams,
  histories: Histories,
  currency: string,
): Sliced<ComparisonOutcome> {
  const series = seriesFor(lineupOf(params), histories, currency);
  if ('code' in series) return { ok: false, problem: series };
  const all = [...series.assets, series.benchmark];
  const common = commonSpan(all);
  const startDate = latest(common.startDate, params.startDate);
  const endDate = earliest(common.endDate, params.endDate);
  const { mixes, ...wanted } = params;
  // With nothing left of the range, the refusal should be about the one that was asked for.
  const plan = startDate < endDate ? { ...wanted, startDate, endDate } : wanted;

  const results: BacktestResult[] = [];
  const prepared: PreparedRun[] = [];
  for (const { assets } of mixes) {
    const [from, to] = [results.length / mixes.length, (results.length + 1) / mixes.length];
    const outcome = yield* within(from, to, runBacktest({ ...plan, assets }, histories, currency));
    if (!outcome.ok) {
      const offer = 'workingRange' in outcome.problem && {
        workingRange: workingRange(series.assets, series.benchmark, params),
      };
      return { ok: false, problem: { ...outcome.problem, ...offer } };
    }
    prepared.push(outcome.prepared);
    results.push(outcome.result);
  }
  return { ok: true, result: { params, limits: limitsOf(all, params), results }, prepared };
}

interface SharedDays {
  days: Day[];
  values: Float64Array[];
  drawdowns: Float64Array[];
  benchmark: Float64Array;
}

/** The mixes' series on every day on which any of them traded; NaN before a mix's first. */
export function onSharedDays({ results, params }: Comparison): SharedDays {
  const days = tradingDays(
    results.map(({ days }) => ({ dates: days })),
    params,
  );
  function spread(own: readonly Day[], values: Float64Array): Float64Array {
    if (own.length === days.length) return values;
    return Float64Array.from(days, (day) => values[indexOnOrBefore(own, day)] ?? NaN);
  }
  return {
    days,
    values: results.map((result) => spread(result.days, result.values.portfolio)),
    drawdowns: results.map((result) => spread(result.days, fundedDrawdown(result))),
    benchmark: spread(results[0]!.days, results[0]!.values.benchmark),
  };
}
