import { z } from 'zod';
import type { Cell, Grid, Line } from '@/components/ui/Table';
import { toneOf } from '@/components/ui/theme';
import { describeAsOf, runContextSchema } from '@/kits/analysis/runs';
import type { ReportSection } from '@/kits/results/sections';
import { Decimal, minorUnits, roundMoney } from '@/lib/money';
import { scenarioParamsSchema } from '@/lib/records/analysis';
import { RATIO_DECIMALS, roundToTotal } from '@/lib/rounding';
import { type Cases, scenarioResultSchema } from '@/lib/scenario/scenario';
import { format } from '@/services/locale';
import { t } from './strings';

export const scenarioRunSchema = runContextSchema.extend({
  params: scenarioParamsSchema,
  result: scenarioResultSchema,
  /** Holdings that had no usable price. */
  atCost: z.array(z.string()),
});
export type ScenarioRun = z.infer<typeof scenarioRunSchema>;

const CASES = ['current', 'target', 'noShock'] as const;

export const horizonOf = ({ result }: ScenarioRun): { years: string } => ({
  years: t('years', { count: result.years }),
});

/** Between two values as they are shown, so that the figures on screen add up. */
export function roundedChange(from: number, to: number, currency: string): Decimal {
  return roundMoney(new Decimal(to), currency).minus(roundMoney(new Decimal(from), currency));
}

const shockText = (shockPct: number): string => format.number(shockPct, 0, { signed: true });

/** From here on, cents would push a column off a phone's screen. */
const WHOLE_AMOUNTS_FROM = 100_000;

function casesGrid(
  run: ScenarioRun,
  heading: string,
  wanted: readonly (keyof Cases)[],
  rows: [string, Cases][],
): Omit<Grid, 'label'> {
  const cases = wanted.filter((name) => run.result.outcome[name] !== null);
  const amountsOf = (values: Cases): number[] => cases.map((name) => values[name] ?? 0);
  const large = rows.some(([, values]) => Math.max(...amountsOf(values)) >= WHOLE_AMOUNTS_FROM);
  const decimals = large ? 0 : minorUnits(run.currency);
  return {
    columns: [heading, ...cases.map((name) => t(name))],
    lines: rows.map(([name, values]) => ({
      cells: [name, ...amountsOf(values).map((amount) => format.number(amount, decimals))],
    })),
  };
}

export function horizonGrid(run: ScenarioRun): Grid {
  const rows = run.result.byHorizon.map((row): [string, Cases] => [t('years', { count: row.years }), row]);
  return { label: t('byHorizon', { currency: run.currency }), ...casesGrid(run, t('horizon'), CASES, rows) };
}

/** Its 0% line is the case without a shock. */
export function shockGrid(run: ScenarioRun): Grid {
  const rows = run.result.byShock.map((row): [string, Cases] => [`${shockText(row.shockPct)}%`, row]);
  const label = t('byShock', { ...horizonOf(run), currency: run.currency });
  return { label, ...casesGrid(run, t('shock'), ['current', 'target'], rows) };
}

/** Each asset's contribution, rounded so that together they make the change in value that is shown. */
function roundedContributions({ result, currency }: ScenarioRun, parts: number[], value: number): number[] {
  return roundToTotal(
    parts,
    minorUnits(currency),
    roundedChange(result.valueToday, value, currency).toNumber(),
  );
}

export function contributionGrid(run: ScenarioRun): Grid {
  const { result, currency } = run;
  const cells = (name: string, start: number, change: Decimal | number): Cell[] => [
    name,
    format.money(start, currency),
    { text: format.money(change, currency, { signed: true }), tone: toneOf(change) },
  ];
  const parts = result.assets.map((asset) => asset.contribution);
  const contributions = roundedContributions(run, parts, result.outcome.current);
  const change = roundedChange(result.valueToday, result.outcome.current, currency);
  return {
    label: t('contributions', horizonOf(run)),
    columns: [t('asset'), t('start'), t('contribution')],
    lines: [
      ...result.assets.flatMap(({ symbol, valueToday }, index) =>
        valueToday > 0 ? { cells: cells(symbol, valueToday, contributions[index]!) } : [],
      ),
      { cells: cells(t('cash'), result.cash.value, 0) },
      { cells: cells(t('total'), result.valueToday, change), total: true },
    ],
  };
}

/** Null without a target. */
export function gapGrid(run: ScenarioRun): Grid | null {
  const { assets, cash, outcome } = run.result;
  if (outcome.target === null) return null;
  const rows = [...assets, { ...cash, symbol: t('cash') }];
  const weights = roundToTotal(
    rows.map((row) => row.weight),
    RATIO_DECIMALS,
  );
  const lines = rows.map(({ symbol, weight, targetWeight, gap }, index): Line => {
    const roundedGap = (gap ?? 0) + weights[index]! - weight;
    const figures = [weights[index]!, targetWeight ?? 0].map((share) => format.percent(share));
    return { cells: [symbol, ...figures, format.percent(roundedGap, { signed: true })] };
  });
  return {
    label: t('gaps', horizonOf(run)),
    columns: [t('asset'), t('weight'), t('targetWeight'), t('gap')],
    lines,
  };
}

interface Heat {
  label: string;
  shocks: string[];
  /** The assets that are held, each with its contribution at every shock. */
  rows: { symbol: string; valueToday: number; values: number[] }[];
}

export function heatOf(run: ScenarioRun): Heat {
  const { assets, byShock } = run.result;
  const columns = byShock.map(({ contributions, current }) =>
    roundedContributions(run, contributions, current),
  );
  return {
    label: t('heatmap', horizonOf(run)),
    shocks: byShock.map(({ shockPct }) => shockText(shockPct)),
    rows: assets
      .map((asset, index) => ({ ...asset, values: columns.map((column) => column[index] ?? 0) }))
      .filter((asset) => asset.valueToday > 0),
  };
}

export function scenarioSections(run: ScenarioRun): ReportSection[] {
  const { result, currency, atCost } = run;
  const heat = heatOf(run);
  const outcomes = CASES.flatMap((name) => {
    const value = result.outcome[name];
    return value === null ? [] : { label: t(name), value: format.money(value, currency) };
  });
  const grids = [horizonGrid(run), contributionGrid(run), gapGrid(run), shockGrid(run)];
  const notes = [
    t('gridHint'),
    atCost.length > 0 && t('atCost', { symbols: atCost.join(', ') }),
    describeAsOf(run.asOf),
  ];
  return [
    {
      label: t('outcome', horizonOf(run)),
      facts: [{ label: t('valueToday'), value: format.money(result.valueToday, currency) }, ...outcomes],
    },
    ...grids.filter((grid) => grid !== null),
    {
      label: heat.label,
      columns: [t('asset'), ...heat.shocks],
      lines: heat.rows.map(({ symbol, values }) => ({
        cells: [symbol, ...values.map((heat) => ({ text: format.number(heat, 0, { signed: true }), heat }))],
      })),
    },
    ...notes.flatMap((text) => text || []),
  ];
}
