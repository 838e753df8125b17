import { isDay } from '@stock-research/market/day';
import type { Fact } from '@/components/ui/Facts';
import type { BacktestParams, BacktestPlan, ComparisonParams } from '@/lib/records/backtestParams';
import type { Weight } from '@/lib/records/target';
import { format } from '@/services/locale';
import { t } from './strings';

/** An empty input, as in a half-filled draft, reads "Not set". */
const fact = (label: string, text: string, show: (text: string) => string): Fact => ({
  label,
  value: text === '' ? t('notSet') : show(text),
});
const percent = (amount: string): string => `${format.quantity(amount)}%`;

function describePlan(plan: BacktestPlan, currency: string): Fact[] {
  const day = (text: string): string => (isDay(text) ? format.day(text) : t('notSet'));
  const money = (amount: string): string => format.money(amount, currency);
  const ifSet = (label: string, text: string | undefined): Fact[] =>
    text === undefined ? [] : [fact(label, text, percent)];
  function flow(label: string, size: NonNullable<BacktestPlan['withdrawal']>): Fact {
    const period = t(size.period);
    return 'amount' in size
      ? fact(label, size.amount, (amount) => t('depositOf', { amount: money(amount), period }))
      : fact(label, size.percent, (share) => t('percentOf', { percent: percent(share), period }));
  }
  return [
    fact(t('startDate'), plan.startDate, day),
    fact(t('endDate'), plan.endDate, day),
    fact(t('capital'), plan.capital, money),
    plan.deposit ? flow(t('regularDeposit'), plan.deposit) : { label: t('regularDeposit'), value: t('none') },
    ...(plan.withdrawal ? [flow(t('regularWithdrawal'), plan.withdrawal)] : []),
    ...ifSet(t('yearlyIncrease'), plan.yearlyIncreasePct),
    { label: t('rebalancePeriod'), value: t(plan.rebalancePeriod) },
    ...ifSet(t('bandSize'), plan.bandPct),
    fact(t('fee'), plan.feePct, percent),
    fact(t('slippage'), plan.slippageBps, (bps) => t('bpsOf', { bps: format.quantity(bps) })),
    fact(t('benchmark'), plan.benchmark, String),
    ...ifSet(t('riskFree'), plan.riskFreePct),
  ];
}

export function describeBacktestParams(params: BacktestParams, currency: string): Fact[] {
  return [
    ...params.assets.map(({ symbol, weightPct }) => fact(t('weightOf', { symbol }), weightPct, percent)),
    ...describePlan(params, currency),
  ];
}

export function weightsLine(assets: readonly Weight[]): string {
  return assets.map(({ symbol, weightPct }) => `${symbol} ${weightPct && percent(weightPct)}`).join(' · ');
}

export function describeComparisonParams(params: ComparisonParams, currency: string): Fact[] {
  return [
    ...params.mixes.map(({ name, assets }) => fact(t('mixNamed', { name }), weightsLine(assets), String)),
    ...describePlan(params, currency),
  ];
}
