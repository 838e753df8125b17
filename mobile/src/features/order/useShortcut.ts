import { useCallback, useEffect, useMemo, useState } from 'react';
import { type Ledger, sellableQty, spendableCash } from '@/lib/ledger';
import { Decimal } from '@/lib/money';
import { ledgerWithSplits, type OrderContext, type OrderTerms } from '@/lib/order/plan';
import {
  type ShortcutPercent,
  sizeByAmount,
  type Sizing,
  sizeOrder,
  type UnsizedOrder,
} from '@/lib/order/shortcuts';
import { nextSeq } from '@/lib/records/fields';
import type { Trade } from '@/lib/records/transaction';
import { fractionalShares, type OrderFields, type OrderForm, setNumber } from './orderForm';

export interface Shortcut {
  /** Set until the quantity is typed over. */
  percent: ShortcutPercent | undefined;
  /** Whether the quantity follows a percentage or an amount. */
  isActive: boolean;
  /** With none, the quantity is the user's own again. */
  choose(percent: ShortcutPercent | undefined): void;
  /** The user has typed an amount. */
  followAmount(): void;
  sizing: Sizing | undefined;
  /** The cash to spend, or the shares to sell, on the order's date. */
  available: Decimal | undefined;
  /** The largest quantity that the ledger accepts. */
  most: string | undefined;
}

function availableFor(
  ledger: Ledger,
  id: string,
  { type, symbol, date }: Partial<OrderTerms>,
): Decimal | undefined {
  if (!date) return undefined;
  if (type === 'buy') return spendableCash(ledger, date, id);
  return symbol ? sellableQty(ledger, symbol, date, id) : undefined;
}

/** Keeps the quantity at an amount, or at a share of the cash or the holding, while price, fee, symbol and date change. */
export function useShortcut(
  form: OrderForm,
  { type, symbol, date, price, fee, amount }: Partial<OrderFields>,
  { id, editing, isRefused }: { id: string; editing: Trade | undefined; isRefused: boolean },
  context: OrderContext,
): Shortcut {
  const [follows, setFollows] = useState<ShortcutPercent | 'amount'>();
  const percent = follows === 'amount' ? undefined : follows;
  const fractional = fractionalShares.useValue();
  const ledger = useMemo(
    () => (symbol ? ledgerWithSplits(symbol, context) : context.ledger),
    [symbol, context],
  );
  const available = useMemo(
    () => availableFor(ledger, id, { type, symbol, date }),
    [ledger, id, type, symbol, date],
  );
  const order = useMemo((): UnsizedOrder | undefined => {
    if (!type || !symbol || !date || !fee) return undefined;
    return { id, seq: editing?.seq ?? nextSeq(context.records.transactions), type, symbol, date, price, fee };
  }, [id, editing, context, type, symbol, date, price, fee]);

  const sizing = useMemo(() => {
    if (!order) return undefined;
    if (percent) return sizeOrder(ledger, order, percent, fractional);
    return amount ? sizeByAmount(order, new Decimal(amount), fractional, ledger.currency) : undefined;
  }, [ledger, order, percent, amount, fractional]);
  const most = useMemo(
    () => (order && isRefused ? sizeOrder(ledger, order, 100, fractional) : undefined),
    [ledger, order, isRefused, fractional],
  );

  const qty = sizing?.ok ? sizing.qty : '';
  useEffect(() => {
    if (follows) setNumber(form, 'qty', qty);
  }, [form, follows, qty]);

  const choose = useCallback(
    (chosen: ShortcutPercent | undefined) => {
      setFollows(chosen);
      if (form.getValues('amount')) setNumber(form, 'amount', '');
    },
    [form],
  );
  const followAmount = useCallback(() => setFollows('amount'), []);

  return {
    percent,
    isActive: Boolean(percent ?? amount),
    choose,
    followAmount,
    sizing,
    available,
    most: most?.ok ? most.qty : undefined,
  };
}
