import { isDay } from '@stock-research/market/day';
import type { Fact } from '@/components/ui/Facts';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { format } from '@/services/locale';
import { t } from './strings';

/** One fact for each input. An empty one, as in a half-filled draft, reads "Not set". */
export function describeBacktestParams(params: BacktestParams, currency: string): Fact[] {
  const fact = (label: string, text: string, show: (text: string) => string): Fact => ({
    label,
    value: text === '' ? t('notSet') : show(text),
  });
  const day = (text: string): string => (isDay(text) ? format.day(text) : t('notSet'));
  const money = (amount: string): string => format.money(amount, currency);
  const percent = (amount: string): string => `${format.quantity(amount)}%`;
  const { deposit } = params;
  return [
    ...params.assets.map(({ symbol, weightPct }) => fact(t('weightOf', { symbol }), weightPct, percent)),
    fact(t('startDate'), params.startDate, day),
    fact(t('endDate'), params.endDate, day),
    fact(t('capital'), params.capital, money),
    deposit
      ? fact(t('regularDeposit'), deposit.amount, (amount) =>
          t('depositOf', { amount: money(amount), period: t(deposit.period) }),
        )
      : { label: t('regularDeposit'), value: t('none') },
    { label: t('rebalancePeriod'), value: t(params.rebalancePeriod) },
    fact(t('fee'), params.feePct, percent),
    fact(t('slippage'), params.slippageBps, (bps) => t('bpsOf', { bps: format.quantity(bps) })),
    fact(t('benchmark'), params.benchmark, String),
  ];
}
