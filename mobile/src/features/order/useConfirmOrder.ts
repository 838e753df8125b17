import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { loadHistories } from '@/hooks/queries/history';
import { fetchQuotes } from '@/hooks/queries/quotes';
import { useGo } from '@/hooks/useGo';
import { type Fill, isOverAMinuteAgo } from '@/lib/order/fill';
import { type OrderChoices, type OrderPlan, type OrderTerms, planOrder } from '@/lib/order/plan';
import { totalsOf } from '@/lib/order/review';
import type { Trade } from '@/lib/records/transaction';
import { refuseHaptic } from '@/services/haptics';
import { format } from '@/services/locale';
import { getLedger } from '@/store/records';
import { type Approval, useSaveChange } from '@/kits/ledgerChange/useSaveChange';
import { needsRefresh } from '@/kits/valuation/freshQuotes';
import { currentOrderContext } from './orderContext';
import { lastFee, type OrderForm } from './orderForm';
import { t } from './strings';
import { fetchFill } from './useQuoteFill';

/** A typed price must work against a source that hangs. Splits that come later are recorded when they do. */
const MARKET_PATIENCE_MS = 3000;

interface Sheet {
  form: OrderForm;
  choices: OrderChoices;
  /** The plan on screen. */
  shown: OrderPlan | undefined;
  /** The first answers about this symbol are still on their way. */
  awaited: { quote: boolean; history: boolean };
  applyFill(fill: Fill): void;
}

export interface Confirmation {
  confirm(): Promise<void>;
  /** For Enter in a field. A phone's Done key only puts the keypad away. */
  onEnter: (() => void) | undefined;
  busy: boolean;
  /** Why the last Confirm stopped short of saving, for the price that it left in the field. */
  pause: { message: string; price: string } | undefined;
}

function awaitMarket(symbol: string, awaited: Sheet['awaited']): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MARKET_PATIENCE_MS);
    const answers = [awaited.quote && fetchQuotes([symbol]), awaited.history && loadHistories([symbol])];
    void Promise.allSettled(answers).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function savedMessage(trade: Trade, isEdit: boolean): string {
  const { currency } = getLedger();
  return t(isEdit ? 'saved.edit' : `saved.${trade.type}`, {
    symbol: trade.symbol,
    qty: format.quantity(trade.qty),
    total: format.money(totalsOf(trade, currency).total, currency),
  });
}

/** The fill to save, and what the user must see first if it is not the one that was on screen. */
async function refreshed(
  fill: Fill,
  { symbol, date }: OrderTerms,
): Promise<{ fill: Fill; message?: string }> {
  const outcome = await fetchFill(symbol, date);
  if (outcome.status !== 'filled') {
    const { origin } = fill.fields;
    const fields = {
      ...fill.fields,
      origin: origin.kind === 'sample' ? origin : { ...origin, kind: 'cached' as const },
    };
    // Whoever chose the cached quote has been told already.
    const message = fill.cached ? undefined : t('notRefreshed', { time: format.moment(fill.quote!.asOf) });
    return { fill: { ...fill, fields, cached: true }, message };
  }
  const [from, to] = [fill, outcome.fill].map(({ fields }) =>
    format.price(fields.price, getLedger().currency),
  );
  return { fill: outcome.fill, message: from === to ? undefined : t('priceMoved', { from: from!, to: to! }) };
}

export function useConfirmOrder({ form, choices, shown, awaited, applyFill }: Sheet): Confirmation {
  const go = useGo();
  const { stage, save } = useSaveChange();
  const [pause, setPause] = useState<Confirmation['pause']>();
  const refreshedAt = useRef(0);

  async function approve(terms: OrderTerms): Promise<Approval | void> {
    const typed = JSON.stringify(form.getValues());
    const isOvertaken = (): boolean => JSON.stringify(form.getValues()) !== typed;
    let { fill } = choices;

    // A delayed feed is always over a minute old, so one refresh stands for a minute.
    if (fill?.quote && needsRefresh(fill.quote) && isOverAMinuteAgo(refreshedAt.current, Date.now())) {
      const fresh = await refreshed(fill, terms);
      if (isOvertaken()) return;
      refreshedAt.current = Date.now();
      fill = fresh.fill;
      if (fresh.message) {
        applyFill(fill);
        return setPause({ message: fresh.message, price: fill.fields.price });
      }
    }

    const isBackdated = terms.date < currentOrderContext().today;
    await awaitMarket(terms.symbol, {
      quote: awaited.quote && !fill,
      history: awaited.history && isBackdated,
    });
    if (isOvertaken()) return;

    const plan = planOrder(terms, { ...choices, fill }, currentOrderContext());
    if (!plan.preview.ok || plan.obstacle) return refuseHaptic();
    if (plan.splits.length !== shown?.splits.length) {
      return setPause({ message: t('splitsJoined'), price: terms.price });
    }
    return { plan, message: savedMessage(plan.trade, choices.editing !== undefined) };
  }

  async function submit(terms: OrderTerms): Promise<void> {
    const isSaved = await save(() => {
      setPause(undefined);
      return approve(terms);
    });
    if (!isSaved) return;
    if (!choices.editing) lastFee.set(terms.fee);
    go.goBack();
  }

  const confirm = (): Promise<void> => form.handleSubmit(submit, refuseHaptic)();
  return { confirm, onEnter: Platform.OS === 'web' ? confirm : undefined, busy: stage !== 'open', pause };
}
