import { useEffect, useMemo, useState } from 'react';
import { type Ledger, sellableQty, spendableCash } from '@/lib/ledger';
import type { Decimal } from '@/lib/money';
import { ledgerWithSplits, type OrderContext, type OrderTerms } from '@/lib/order/plan';
import { type ShortcutPercent, type Sizing, sizeOrder, type UnsizedOrder } from '@/lib/order/shortcuts';
import { nextSeq } from '@/lib/records/fields';
import type { Trade } from '@/lib/records/transaction';
import { fractionalShares, type OrderForm, setNumber } from './orderForm';

export interface Shortcut {
  /** Set until the quantity is typed over. */
  percent: ShortcutPercent | undefined;
  choose(percent: ShortcutPercent | undefined): void;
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

/** Keeps the quantity at a share of the cash or the holding while price, fee, symbol and date change. */
export function useShortcut(
  form: OrderForm,
  { type, symbol, date, price, fee }: Partial<OrderTerms>,
  { id, editing, isRefused }: { id: string; editing: Trade | undefined; isRefused: boolean },
  context: OrderContext,
): Shortcut {
  const [percent, choose] = useState<ShortcutPercent>();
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

  const sizing = useMemo(
    () => order && percent && sizeOrder(ledger, order, percent, fractional),
    [ledger, order, percent, fractional],
  );
  const most = useMemo(
    () => (order && isRefused ? sizeOrder(ledger, order, 100, fractional) : undefined),
    [ledger, order, isRefused, fractional],
  );

  const qty = sizing?.ok ? sizing.qty : '';
  useEffect(() => {
    if (percent) setNumber(form, 'qty', qty);
  }, [form, percent, qty]);

  return { percent, choose, sizing, available, most: most?.ok ? most.qty : undefined };
}
