import { type Decimal, grossOf, QUANTITY_DECIMALS } from '../money';
import type { Weight } from '../records/target';
import type { MeasuredAsset, Measurement } from '../records/trackerEntry';
import { compareWeights, PERCENT_DECIMALS, roundedPercents, type WeightComparison } from './drift';

export interface Price {
  price: Decimal;
  /** Absent for a typed price. */
  asOf?: string;
}

export interface PortfolioOnDay {
  /** Of the ledger; the current one unless set. */
  period?: number;
  cash: Decimal;
  holdings: readonly { symbol: string; qty: Decimal }[];
  currency: string;
}

export type MeasureResult =
  | { status: 'measured'; driftPct: string; measurement: Measurement }
  | { status: 'missingPrices'; symbols: string[] }
  | { status: 'emptyPortfolio' };

export type ShownWeights = Pick<Measurement, 'assets' | 'cashPct'>;

export function showWeights(comparison: WeightComparison): ShownWeights {
  const shown = roundedPercents(comparison).map(String);
  const assets = comparison.assets.map(({ symbol, targetPct }, index) => ({
    symbol,
    targetPct: targetPct.toString(),
    currentPct: shown[index]!,
  }));
  return { assets, cashPct: shown.at(-1)! };
}

/** A holding without a price is named and nothing is measured: any stand-in value would move every weight. */
export function measureDrift(
  portfolio: PortfolioOnDay,
  prices: ReadonlyMap<string, Price>,
  target: readonly Weight[],
  onSamplePrices = false,
): MeasureResult {
  const symbols = portfolio.holdings.map(({ symbol }) => symbol).filter((symbol) => !prices.has(symbol));
  if (symbols.length > 0) return { status: 'missingPrices', symbols };

  const held = new Map<string, NonNullable<MeasuredAsset['holding']>>();
  const values = portfolio.holdings.map(({ symbol, qty }) => {
    const { price, asOf } = prices.get(symbol)!;
    const kept = price.toDecimalPlaces(QUANTITY_DECIMALS);
    held.set(symbol, { qty: qty.toString(), price: kept.toString(), ...(asOf && { asOf }) });
    return { symbol, value: grossOf(qty, kept, portfolio.currency) };
  });
  const comparison = compareWeights(values, portfolio.cash, target);
  if (!comparison) return { status: 'emptyPortfolio' };

  const shown = showWeights(comparison);
  const assets = shown.assets.map((asset) => ({
    ...asset,
    ...(held.has(asset.symbol) && { holding: held.get(asset.symbol) }),
  }));
  return {
    status: 'measured',
    driftPct: comparison.driftPct.toDecimalPlaces(PERCENT_DECIMALS).toString(),
    measurement: {
      assets,
      currency: portfolio.currency,
      cash: portfolio.cash.toString(),
      cashPct: shown.cashPct,
      ...(onSamplePrices && { sample: true }),
    },
  };
}

/** The time of the oldest market price in a measurement, which is how fresh the whole of it is. */
export function oldestPriceTime(measurement: Measurement): string | undefined {
  const times = measurement.assets.flatMap((asset) => asset.holding?.asOf ?? []);
  return times.sort((a, b) => new Date(a).getTime() - new Date(b).getTime())[0];
}

/** The `count` assets that are furthest from their target, in their own order. */
export function furthestFromTarget({ assets }: ShownWeights, count: number): MeasuredAsset[] {
  const gap = (asset: MeasuredAsset): number => Math.abs(Number(asset.currentPct) - Number(asset.targetPct));
  const furthest = new Set([...assets].sort((a, b) => gap(b) - gap(a)).slice(0, count));
  return assets.filter((asset) => furthest.has(asset));
}
