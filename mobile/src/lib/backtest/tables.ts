import { minorUnits } from '../money';
import { RATIO_DECIMALS, roundTo, roundToTotal } from '../rounding';
import { yearsSpanned } from '../returns/measures';
import { assetValuesOn, contributionsOn, profitOf } from './roundedFigures';
import type { AssetOutcome, BacktestResult, Standing, Track, YearOutcome } from './types';

// Each table is rounded so that its parts add up to its total, and every total is the same profit.

export interface ContributionRow extends AssetOutcome {
  /** An index into the result's `assets`. */
  asset: number;
  endValue: number;
  /** Of the money paid in. Unlike a share of profit, it reads sensibly with losses and with a total near zero. */
  shareOfPaidIn: number;
}

type ContributionTotal = Omit<ContributionRow, 'asset' | 'symbol' | 'ownReturn'>;

/** The largest gain first. */
export function contributionTable(result: BacktestResult): {
  rows: ContributionRow[];
  total: ContributionTotal;
} {
  const { assets, paidIn } = result;
  const money = minorUnits(result.currency);
  const column = (key: Exclude<keyof AssetOutcome, 'symbol'>, decimals: number): number[] =>
    roundToTotal(
      assets.map((asset) => asset[key]),
      decimals,
    );
  const sum = (parts: number[], decimals: number): number =>
    roundTo(
      parts.reduce((a, b) => a + b, 0),
      decimals,
    );

  const lastDay = result.days.length - 1;
  const contribution = contributionsOn(result, lastDay);
  const endValue = assetValuesOn(result, lastDay);
  const share = roundToTotal(
    contribution.map((amount) => amount / paidIn),
    RATIO_DECIMALS,
    profitOf(result) / paidIn,
  );
  const [weight, averageWeight] = [column('weight', RATIO_DECIMALS), column('averageWeight', RATIO_DECIMALS)];
  const [fees, sales] = [column('fees', money), column('sales', money)];
  // Fees and slippage together are the costs paid, as the table of periods shows them.
  const costsPaid = sum(
    assets.map((asset) => asset.fees + asset.slippage),
    money,
  );
  const slippage = roundToTotal(
    assets.map((asset) => asset.slippage),
    money,
    costsPaid - sum(fees, money),
  );
  // Purchases take up the rounding, so that end value + sales − purchases − fees is the contribution as shown.
  const purchases = assets.map((_, at) =>
    roundTo(endValue[at]! + sales[at]! - fees[at]! - contribution[at]!, money),
  );

  const figures = (pick: (parts: number[], decimals: number) => number): ContributionTotal => ({
    contribution: pick(contribution, money),
    endValue: pick(endValue, money),
    purchases: pick(purchases, money),
    sales: pick(sales, money),
    fees: pick(fees, money),
    slippage: pick(slippage, money),
    shareOfPaidIn: pick(share, RATIO_DECIMALS),
    weight: pick(weight, RATIO_DECIMALS),
    averageWeight: pick(averageWeight, RATIO_DECIMALS),
  });
  const rows = assets.map(({ symbol, ownReturn }, asset) => ({
    asset,
    symbol,
    ownReturn,
    ...figures((parts) => parts[asset]!),
  }));
  return { rows: rows.sort((a, b) => b.contribution - a.contribution), total: figures(sum) };
}

function rounded({ profit, contributions }: Standing, decimals: number): Standing {
  return { profit: roundTo(profit, decimals), contributions: roundToTotal(contributions, decimals, profit) };
}

function changeBetween(from: Standing | undefined, to: Standing, decimals: number): Standing {
  return {
    profit: roundTo(to.profit - (from?.profit ?? 0), decimals),
    contributions: to.contributions.map((amount, at) =>
      roundTo(amount - (from?.contributions[at] ?? 0), decimals),
    ),
  };
}

/** Differences of rounded running totals, so the table adds up both across a year and down an asset. */
export function contributionsByYear(result: BacktestResult): (YearOutcome & Standing)[] {
  const money = minorUnits(result.currency);
  const atEnd = { profit: profitOf(result), contributions: contributionsOn(result, result.days.length - 1) };
  const running = [...result.years.slice(0, -1).map((year) => rounded(year.atEnd, money)), atEnd];
  return result.years.map((year, at) => ({
    ...year,
    ...changeBetween(running[at - 1], running[at]!, money),
  }));
}

/** From the peak to the trough, deposits left out. */
export function worstDrawdownContributions({ worstDrawdown, currency }: BacktestResult): Standing | null {
  if (!worstDrawdown) return null;
  const money = minorUnits(currency);
  return changeBetween(rounded(worstDrawdown.atPeak, money), rounded(worstDrawdown.atTrough, money), money);
}

export interface Effects {
  market: number;
  rebalancing: number;
  /** Positive where costs lowered the result. */
  cost: number;
}

export function effectsOf(
  { metrics, costFreeFinal, paidIn }: BacktestResult,
  round = (amount: number): number => amount,
): Effects {
  return {
    market: round(round(metrics.buyAndHold.finalValue) - round(paidIn)),
    rebalancing: round(round(costFreeFinal) - round(metrics.buyAndHold.finalValue)),
    cost: round(round(costFreeFinal) - round(metrics.portfolio.finalValue)),
  };
}

export interface EffectsTable extends Effects {
  paidIn: number;
  finalValue: number;
  profit: number;
  fees: number;
  slippage: number;
  /** The rest of the cost effect: what the fees and slippage would have gained, or lost, had they stayed invested. */
  forgoneGrowth: number;
  /** The final value less what it would be with the same costs and no rebalancing. */
  netOfRebalancing: number;
}

export function effectsTable(result: BacktestResult): EffectsTable {
  const round = (amount: number): number => roundTo(amount, minorUnits(result.currency));
  const effects = effectsOf(result, round);
  const { fees, slippage } = contributionTable(result).total;
  const finalValue = round(result.metrics.portfolio.finalValue);
  const unrebalanced = result.periods.find(({ period }) => period === 'none')?.finalValue ?? finalValue;
  return {
    ...effects,
    paidIn: round(result.paidIn),
    finalValue,
    profit: profitOf(result),
    fees,
    slippage,
    forgoneGrowth: round(effects.cost - fees - slippage),
    netOfRebalancing: round(finalValue - round(unrebalanced)),
  };
}

/** How far the portfolio ends above another track, as the two are shown. */
export function leadOver({ metrics, currency }: BacktestResult, track: Track): number {
  const round = (amount: number): number => roundTo(amount, minorUnits(currency));
  return round(round(metrics.portfolio.finalValue) - round(metrics[track].finalValue));
}

/** A year's worth where the run is at least that long, else the whole run's. */
export function turnoverOf({ turnover, days }: BacktestResult): { share: number; yearly: boolean } {
  const years = yearsSpanned(days);
  return { share: turnover / Math.max(1, years), yearly: years >= 1 };
}
