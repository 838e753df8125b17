import type { Repeat } from '@/lib/records/repeat';
import { format } from '@/services/locale';
import { defineStrings } from '@/services/strings';

const t = defineStrings('repeatWords', {
  buy: 'Buy {{size}} {{period}}',
  sell: 'Sell {{size}} {{period}}',
  shares_one: '{{qty}} share',
  shares_other: '{{qty}} shares',
  weekly: 'a week',
  monthly: 'a month',
  quarterly: 'a quarter',
  yearly: 'a year',
  next: 'Next on {{day}}',
  due: 'Continue from {{day}}',
});

/** As in "Buy $500.00 a month", over "SPY 60% · AGG 40%". With `today`, it says where the repeat stands. */
export function describeRepeat(
  repeat: Repeat,
  currency: string,
  today?: string,
): { title: string; detail: string } {
  const { type, items, sizedBy, size, period, next } = repeat;
  const each =
    sizedBy === 'qty'
      ? t('shares', { count: Number(size) === 1 ? 1 : 2, qty: format.quantity(size) })
      : format.money(size, currency);
  const assets = items.map(({ symbol, weightPct }) =>
    items.length > 1 ? `${symbol}\u00a0${format.quantity(weightPct)}%` : symbol,
  );
  const standing = today ? [t(next < today ? 'due' : 'next', { day: format.day(next) })] : [];
  return { title: t(type, { size: each, period: t(period) }), detail: [...standing, ...assets].join(' · ') };
}
