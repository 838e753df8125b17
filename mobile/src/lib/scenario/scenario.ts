import { z } from 'zod';
import { HORIZONS, type ScenarioParams } from '../records/analysis';
import type { Weight } from '../records/target';

const SHOCK_GRID_PCT = [-50, -40, -30, -20, -10, 0, 10, 20] as const;

export interface ScenarioPortfolio {
  cash: number;
  holdings: readonly { symbol: string; value: number }[];
}

/** The portfolio's value as it is held, as the target would hold it, and as held but without a shock. */
const casesSchema = z.object({ current: z.number(), target: z.number().nullable(), noShock: z.number() });
export type Cases = z.infer<typeof casesSchema>;

/** Fractions of the portfolio after the scenario. Without a target there is no gap. */
const shareSchema = z.object({
  weight: z.number(),
  targetWeight: z.number().nullable(),
  gap: z.number().nullable(),
});

export const scenarioResultSchema = z.object({
  years: z.number(),
  valueToday: z.number(),
  outcome: casesSchema,
  byHorizon: z.array(casesSchema.extend({ years: z.number() })),
  /** `contributions` follows the order of `assets`. */
  byShock: z.array(casesSchema.extend({ shockPct: z.number(), contributions: z.array(z.number()) })),
  assets: z.array(
    shareSchema.extend({ symbol: z.string(), valueToday: z.number(), contribution: z.number() }),
  ),
  cash: shareSchema.extend({ value: z.number() }),
});
export type ScenarioResult = z.infer<typeof scenarioResultSchema>;

interface Asset {
  symbol: string;
  value: number;
  targetWeight: number;
  shockPct: number;
  growthPct: number;
}

function factor({ shockPct, growthPct }: Asset, years: number, shockInstead = shockPct): number {
  return (1 + shockInstead / 100) * (1 + growthPct / 100) ** years;
}

function total(assets: readonly Asset[], valueOf: (asset: Asset) => number): number {
  return assets.reduce((sum, asset) => sum + valueOf(asset), 0);
}

/** What a scenario has an assumption for: the holdings and the target's assets. */
export function scenarioSymbols(...lists: (readonly { symbol: string }[])[]): string[] {
  return [...new Set(lists.flat().map(({ symbol }) => symbol))].sort();
}

function listAssets(
  { holdings }: ScenarioPortfolio,
  target: readonly Weight[],
  assumptions: ScenarioParams['assumptions'],
): Asset[] {
  const values = new Map(holdings.map(({ symbol, value }) => [symbol, value]));
  const weights = new Map(target.map(({ symbol, weightPct }) => [symbol, Number(weightPct) / 100]));
  const assumed = new Map(assumptions.map((assumption) => [assumption.symbol, assumption]));
  return scenarioSymbols(holdings, target).map((symbol) => ({
    symbol,
    value: values.get(symbol) ?? 0,
    targetWeight: weights.get(symbol) ?? 0,
    shockPct: assumed.get(symbol)?.shockPct ?? 0,
    growthPct: assumed.get(symbol)?.growthPct ?? 0,
  }));
}

/** The shock strikes once, growth compounds each year after it, and cash stays flat. */
export function runScenario(
  portfolio: ScenarioPortfolio,
  target: readonly Weight[] | null,
  { years, assumptions }: Pick<ScenarioParams, 'years' | 'assumptions'>,
): ScenarioResult {
  const { cash } = portfolio;
  const assets = listAssets(portfolio, target ?? [], assumptions);
  const valueToday = cash + total(assets, (asset) => asset.value);
  // Weights may miss 100% by a hundredth, which must not show as a gain or a loss.
  const valuePerWeight = valueToday / total(assets, (asset) => asset.targetWeight);

  function casesAt(horizon: number, shockPct?: number): Cases {
    const grown = (asset: Asset): number => factor(asset, horizon, shockPct);
    return {
      current: cash + total(assets, (asset) => asset.value * grown(asset)),
      target: target && valuePerWeight * total(assets, (asset) => asset.targetWeight * grown(asset)),
      noShock: cash + total(assets, (asset) => asset.value * factor(asset, horizon, 0)),
    };
  }

  const outcome = casesAt(years);

  function shareOf(value: number, targetWeight: number): z.infer<typeof shareSchema> {
    const weight = outcome.current > 0 ? value / outcome.current : 0;
    return { weight, targetWeight: target && targetWeight, gap: target && weight - targetWeight };
  }

  return {
    years,
    valueToday,
    outcome,
    byHorizon: HORIZONS.map((horizon) => ({ years: horizon, ...casesAt(horizon) })),
    byShock: SHOCK_GRID_PCT.map((shockPct) => ({
      shockPct,
      ...casesAt(years, shockPct),
      contributions: assets.map((asset) => asset.value * factor(asset, years, shockPct) - asset.value),
    })),
    assets: assets.map((asset) => {
      const value = asset.value * factor(asset, years);
      return {
        symbol: asset.symbol,
        valueToday: asset.value,
        contribution: value - asset.value,
        ...shareOf(value, asset.targetWeight),
      };
    }),
    cash: { value: cash, ...shareOf(cash, 0) },
  };
}
