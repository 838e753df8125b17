import type { Fact } from '@/components/ui/Facts';
import type { ChangePlan } from '@/lib/ledgerChange/planChange';
import { Decimal, sum } from '@/lib/money';
import type { Transaction } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { t } from './strings';

const DIVIDENDS_LISTED = 3;

/** A few dividends one by one with their arithmetic, or many as one line. */
function dividendFacts(
  kind: keyof ChangePlan['dividends'],
  rows: readonly Transaction[],
  currency: string,
): Fact[] {
  const dividends = rows.filter((tx) => tx.type === 'dividend');
  const buys = rows.length - dividends.length;
  const label = t(`dividends.${kind}`);
  const facts = dividends.map(({ symbol = '', date, amount, shares = 0, perShare = 0 }) => ({
    label,
    value: t('joinedDividend', { symbol, amount: format.money(amount, currency) }),
    note: t('joinedDividendNote', {
      date: format.day(date),
      shares: format.quantity(shares),
      perShare: format.price(perShare, currency),
    }),
  }));
  const reinvestments = buys > 0 ? [{ label, value: t('joinedBuys', { count: buys }) }] : [];
  if (facts.length <= DIVIDENDS_LISTED) return [...facts, ...reinvestments];
  const amount = format.money(sum(dividends.map((tx) => new Decimal(tx.amount))), currency);
  const note = t('joinedDividendsNote', {
    from: format.day(dividends[0]!.date),
    to: format.day(dividends.at(-1)!.date),
  });
  return [
    { label, value: t('joinedDividends', { number: format.quantity(facts.length), amount }), note },
    ...reinvestments,
  ];
}

/** All that a change does besides what was asked for: reported splits and dividends, and a day's new order. */
export function joinedFacts({ splits, dividends, moneyFirst }: ChangePlan, currency: string): Fact[] {
  return [
    ...splits.map(({ symbol, ratio, date }) => ({
      label: t('joinedSplit'),
      value: t('joinedSplitValue', { symbol, ratio, date: format.day(date) }),
    })),
    ...(['added', 'changed', 'removed'] as const).flatMap((kind) =>
      dividendFacts(kind, dividends[kind], currency),
    ),
    ...(moneyFirst === 'taken' ? [{ label: t('dayOrder'), value: t('moneyGoesFirst') }] : []),
  ];
}
