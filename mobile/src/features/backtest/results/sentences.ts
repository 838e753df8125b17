import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentText } from '@/kits/results/words';
import type { EffectsTable } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { USUAL_BAND_PCT } from '@/lib/records/backtestParams';
import { roundTo } from '@/lib/rounding';
import { format } from '@/services/locale';
import { t } from './strings';

const rebalanced = ({ steps }: BacktestResult): boolean => steps.some((step) => step.rebalances);

export function effectsSentence(
  result: BacktestResult,
  { market, rebalancing, cost, profit }: EffectsTable,
): string {
  const size = (amount: number): { amount: string } => ({
    amount: moneyWords(result).plain(Math.abs(amount)),
  });
  const noEffect = rebalanced(result) ? 'rebalancingNeutral' : 'notRebalanced';
  const someEffect = rebalancing > 0 ? 'rebalancingAdded' : 'rebalancingTook';
  return [
    t(market < 0 ? 'marketLost' : 'marketGained', size(market)),
    t(rebalancing === 0 ? noEffect : someEffect, size(rebalancing)),
    t(cost === 0 ? 'noCosts' : 'costsTook', size(cost)),
    t(profit < 0 ? 'leavesLoss' : 'leavesProfit', size(profit)),
  ].join(' ');
}

/** Whether rebalancing was worth its cost; null where there was none. */
export function rebalancingVerdict(
  result: BacktestResult,
  { netOfRebalancing }: EffectsTable,
): string | null {
  const never = result.periods.find(({ period }) => period === 'none');
  if (!never || !rebalanced(result)) return null;
  const amount = moneyWords(result).plain(Math.abs(netOfRebalancing));
  const falls = {
    own: percentText(-result.metrics.portfolio.maxDrawdown),
    other: percentText(-never.maxDrawdown),
  };
  return `${t(netOfRebalancing < 0 ? 'verdictBehind' : 'verdictAhead', { amount })} ${t('verdictRisk', falls)}`;
}

export function priceOnlySentence({ priceOnly }: Pick<BacktestResult, 'priceOnly'>): string | null {
  return priceOnly.length > 0 ? t('priceOnly', { symbols: priceOnly.join(', ') }) : null;
}

/** Whether the money lasted; null without withdrawals. */
export function lastingSentence(result: BacktestResult): string | null {
  const { withdrawn, ranOutOn } = result.metrics.portfolio;
  const paid = { withdrawn: moneyWords(result).plain(withdrawn) };
  if (!result.params.withdrawal) return null;
  return ranOutOn ? t('ranOutOn', { ...paid, day: format.day(ranOutOn) }) : t('lasted', paid);
}

const bandOf = ({ params }: BacktestResult): { band: string } => ({
  band: format.quantity(params.bandPct ?? USUAL_BAND_PCT),
});

export function assumptions(result: BacktestResult): string[] {
  const { capital, rebalancePeriod, deposit, withdrawal, yearlyIncreasePct, feePct, slippageBps } =
    result.params;
  const money = (amount: string): string => format.money(amount, result.currency);
  const carried = result.carried.map(({ symbol, days }) => t('carriedDays', { symbol, count: days }));
  return [
    t('assumePrices', { days: format.quantity(result.days.length) }),
    priceOnlySentence(result),
    carried.length > 0 ? t('assumeCarried', { list: carried.join(', ') }) : null,
    t('assumeStart', { capital: money(capital) }),
    rebalancePeriod === 'none'
      ? t('assumeNoRebalance')
      : rebalancePeriod === 'band'
        ? t('assumeBand', bandOf(result))
        : t('assumeRebalance', { period: t(rebalancePeriod) }),
    deposit && t('assumeDeposit', { amount: money(deposit.amount), period: t(deposit.period) }),
    withdrawal &&
      ('amount' in withdrawal
        ? t('assumeWithdrawal', { amount: money(withdrawal.amount), period: t(withdrawal.period) })
        : t('assumePercent', { percent: format.quantity(withdrawal.percent), period: t(withdrawal.period) })),
    yearlyIncreasePct && t('assumeIncrease', { percent: format.quantity(yearlyIncreasePct) }),
    t('assumeCosts', { fee: format.quantity(feePct), slippage: format.quantity(slippageBps) }),
    t('assumeReferences'),
    t('assumeRest', { percent: format.quantity(result.params.riskFreePct ?? 0) }),
  ].flatMap((sentence) => sentence || []);
}

export function worstDrawdownSentence({ drawdowns: [worst] }: BacktestResult): string {
  if (!worst) return resultText('noDrawdown');
  return t('worstFallSpan', {
    depth: percentText(-worst.depth),
    from: format.day(worst.peak),
    to: format.day(worst.trough),
  });
}

const MOST_NAMED = 3;

export function mixLine({ assets }: BacktestResult): string {
  const named = assets.length > MOST_NAMED + 1 ? assets.slice(0, MOST_NAMED) : assets;
  const parts = named.map(({ symbol, weight }) => `${symbol} ${format.quantity(roundTo(weight * 100, 2))}%`);
  if (named.length < assets.length) parts.push(t('moreAssets', { count: assets.length - named.length }));
  return parts.join(' · ');
}

function rebalancingWords(result: BacktestResult): string[] {
  const period = result.params.rebalancePeriod;
  if (period === 'none') return [];
  return [period === 'band' ? t('rebalancedOnBand', bandOf(result)) : t('rebalanced', { period: t(period) })];
}

/** What compared mixes have in common. */
export function planParts(result: BacktestResult): string[] {
  return [`${t('paidIn')} ${moneyWords(result).plain(result.paidIn)}`, ...rebalancingWords(result)];
}

/** The allocation in one line, so that a result says what it is of. */
export function setupLine(result: BacktestResult): string {
  return [mixLine(result), ...(rebalanced(result) ? rebalancingWords(result) : [])].join(' · ');
}
