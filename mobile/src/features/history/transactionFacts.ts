import type { Fact } from '@/components/ui/Facts';
import type { Ledger, LedgerRow } from '@/lib/ledger';
import { Decimal, grossOf } from '@/lib/money';
import { format } from '@/services/locale';
import { describeOrigin } from '@/kits/ledgerChange/describeOrigin';
import { nameOfType } from '@/kits/transactions/describeTransaction';
import { t } from './strings';

/** From the cash before the row to the cash after it. */
export function cashFacts({ tx, cash, cashChange }: LedgerRow, currency: string): Fact[] {
  const step = (label: string, amount: Decimal): Fact => ({
    label,
    value: format.money(amount, currency, { signed: true }),
  });
  const steps = [step(nameOfType(tx.type), cashChange)];
  if ('qty' in tx) {
    const gross = grossOf(tx.qty, tx.price, currency);
    const label = t('gross', { qty: format.quantity(tx.qty), price: format.price(tx.price, currency) });
    steps.splice(
      0,
      1,
      step(label, tx.type === 'buy' ? gross.negated() : gross),
      step(t('fee'), new Decimal(tx.fee).negated()),
    );
  }
  return [
    { label: t('cashBefore'), value: format.money(cash.minus(cashChange), currency) },
    ...steps,
    { label: t('cashAfter'), value: format.money(cash, currency), total: true },
  ];
}

export function detailFacts({ tx, position, period }: LedgerRow, { current, currency }: Ledger): Fact[] {
  const facts: Fact[] = [{ label: t('date'), value: format.day(tx.date, 'weekday') }];
  if ('qty' in tx && tx.origin) facts.push({ label: t('priceOrigin'), value: describeOrigin(tx.origin) });
  if ('qty' in tx && tx.reinvests) facts.push({ label: t('reinvests'), value: format.day(tx.reinvests) });
  if (tx.type === 'dividend' && tx.exDate) facts.push({ label: t('exDate'), value: format.day(tx.exDate) });
  if (tx.type === 'dividend' && tx.shares && tx.perShare) {
    const value = t('gross', { qty: format.quantity(tx.shares), price: format.price(tx.perShare, currency) });
    facts.push({ label: t('earned'), value, note: t('follows') });
  }
  if (position) facts.push({ label: t('heldAfter'), value: format.quantity(position.qty) });
  if (tx.type === 'buy' && period === current.index) {
    const lot = [...current.positions.values()]
      .flatMap(({ lots }) => lots)
      .find(({ openTxId }) => openTxId === tx.id);
    facts.push({ label: t('stillOpen'), value: format.quantity(lot?.qty ?? 0) });
  }
  return facts;
}
