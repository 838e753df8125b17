import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import { minorUnits } from '../money';
import { yearsSpanned } from '../returns/measures';
import { RATIO_DECIMALS, roundTo, roundToTotal, toMinorUnit } from '../rounding';
import { assetValuesOn, contributionsOn, profitOf } from './roundedFigures';
import type { AssetOutcome, BacktestResult, Ending, Standing, Track, YearOutcome } from './types';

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
  const funded = result.years.filter(({ returns }) => returns.portfolio !== null);
  const running = [...funded.slice(0, -1).map((year) => rounded(year.atEnd, money)), atEnd];
  return funded.map((year, at) => ({
    ...year,
    ...changeBetween(running[at - 1], running[at]!, money),
  }));
}

/** From the peak to the trough, cash flows left out. */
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

/** The three are differences of profits, which `profitAt` may round. */
export function effectsOf(
  { metrics, costFreeFinal, costFreeWithdrawn, paidIn }: BacktestResult,
  profitAt = ({ finalValue, withdrawn }: Omit<Ending, 'ranOutOn'>): number => finalValue + withdrawn - paidIn,
): Effects {
  const market = profitAt(metrics.buyAndHold);
  const costFree = profitAt({ finalValue: costFreeFinal, withdrawn: costFreeWithdrawn });
  return { market, rebalancing: costFree - market, cost: costFree - profitAt(metrics.portfolio) };
}

export interface EffectsTable extends Effects {
  paidIn: number;
  withdrawn: number;
  finalValue: number;
  profit: number;
  fees: number;
  slippage: number;
  /** The rest of the cost effect: what the fees and slippage would have gained, or lost, had they stayed invested. */
  forgoneGrowth: number;
  /** The profit less what it would be with the same costs and no rebalancing. */
  netOfRebalancing: number;
}

export function effectsTable(result: BacktestResult): EffectsTable {
  const round = toMinorUnit(result);
  const { market, rebalancing, cost } = effectsOf(result, (ending) => profitOf(result, ending));
  const { fees, slippage } = contributionTable(result).total;
  const { finalValue, withdrawn } = result.metrics.portfolio;
  return {
    market,
    rebalancing: round(rebalancing),
    cost: round(cost),
    paidIn: round(result.paidIn),
    withdrawn: round(withdrawn),
    finalValue: round(finalValue),
    profit: profitOf(result),
    fees,
    slippage,
    forgoneGrowth: round(cost - fees - slippage),
    netOfRebalancing: leadOver(
      result,
      result.periods.find(({ period }) => period === 'none'),
    ),
  };
}

/** How much more profit the portfolio made than another run of the same plan. */
export function leadOver(result: BacktestResult, other: Ending | undefined): number {
  return roundTo(profitOf(result) - profitOf(result, other), minorUnits(result.currency));
}

/** The trading days up to the one on which the money ran out, or all of them. */
export function fundedDays({ days, metrics }: BacktestResult, track: Track = 'portfolio'): Day[] {
  const { ranOutOn } = metrics[track];
  return ranOutOn ? days.slice(0, indexOnOrBefore(days, ranOutOn) + 1) : days;
}

/** The portfolio's drawdown, which ends where the money ran out. */
export function fundedDrawdown(result: BacktestResult): Float64Array {
  return result.drawdown.portfolio.slice().fill(NaN, fundedDays(result).length);
}

/** A year's worth where the run is at least that long, else the whole run's. */
export function turnoverOf(result: BacktestResult): { share: number; yearly: boolean } {
  const years = yearsSpanned(fundedDays(result));
  return { share: result.turnover / Math.max(1, years), yearly: years >= 1 };
}
