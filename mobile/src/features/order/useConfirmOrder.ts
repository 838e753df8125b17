import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { loadHistories } from '@/hooks/queries/history';
import { fetchQuotes } from '@/hooks/queries/quotes';
import { useGo } from '@/hooks/useGo';
import { agedFill, type Fill } from '@/lib/order/fill';
import { type OrderChoices, type OrderPlan, type OrderTerms, planOrder } from '@/lib/order/plan';
import { totalsOf } from '@/lib/order/review';
import type { Trade } from '@/lib/records/transaction';
import { today } from '@/services/clock';
import { refuseHaptic } from '@/services/haptics';
import { format } from '@/services/locale';
import { getLedger } from '@/store/records';
import { type Approval, useSaveChange } from '@/kits/ledgerChange/useSaveChange';
import { currentOrderContext } from '@/kits/quotes/fetchFills';
import { useSecondConfirm } from '@/kits/quotes/useSecondConfirm';
import { lastFee, type OrderForm } from './orderForm';
import { t } from './strings';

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
  /** Makes the sheet ready for another order. */
  startNext(): void;
}

export interface Confirmation {
  confirm(): void;
  /** Saves and stays open. An edit has none. */
  addAnother: (() => void) | undefined;
  /** For Enter in a field. A phone's Done key only puts the keypad away. */
  onEnter: (() => void) | undefined;
  busy: boolean;
  /** Just after a warning or a save, so that a double tap does not count as two. */
  isResting: boolean;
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
  const { total } = totalsOf(trade, currency);
  return t(isEdit ? 'saved.edit' : total.isNegative() ? 'saved.atACost' : `saved.${trade.type}`, {
    symbol: trade.symbol,
    qty: format.quantity(trade.qty),
    total: format.money(total.abs(), currency),
  });
}

export function useConfirmOrder({
  form,
  choices,
  shown,
  awaited,
  applyFill,
  startNext,
}: Sheet): Confirmation {
  const go = useGo();
  const { stage, save } = useSaveChange();
  const second = useSecondConfirm();
  const [warnedAt, setWarnedAt] = useState<string>();

  function pause(message: string, price: string): void {
    second.warn(message);
    setWarnedAt(price);
  }

  async function approve(terms: OrderTerms): Promise<Approval | void> {
    const typed = JSON.stringify(form.getValues());
    const isOvertaken = (): boolean => JSON.stringify(form.getValues()) !== typed;
    let { fill } = choices;
    second.warn(undefined);

    if (fill) {
      // Whoever chose the cached quote has been told already.
      const { fills, warning } = await second.refresh([fill], fill.cached);
      fill = fills[0]!;
      if (isOvertaken()) return;
      applyFill(fill);
      if (warning) return pause(warning, fill.fields.price);
    }

    const isBackdated = terms.date < today();
    await awaitMarket(terms.symbol, {
      quote: awaited.quote && !fill,
      history: awaited.history && isBackdated,
    });
    if (isOvertaken()) return;

    const context = currentOrderContext();
    const plan = planOrder(terms, { ...choices, fill: fill && agedFill(fill, context.now) }, context);
    if (!plan.preview.ok || plan.obstacle) return refuseHaptic();
    if (plan.splits.length !== (shown?.splits.length ?? 0)) return pause(t('splitsJoined'), terms.price);
    return { plan, message: savedMessage(plan.trade, choices.editing !== undefined) };
  }

  async function submit(terms: OrderTerms, staysOpen: boolean): Promise<void> {
    const isSaved = await save(async () => {
      const approval = await approve(terms);
      return approval && { ...approval, staysOpen };
    });
    if (!isSaved) return;
    if (!choices.editing) lastFee.set(terms.fee);
    if (!staysOpen) return go.goBack();
    second.rest();
    startNext();
  }

  // The fields and buttons keep their handlers, so that a keystroke does not draw them all again.
  const latest = useRef<(staysOpen: boolean) => void>(undefined);
  useLayoutEffect(() => {
    latest.current = (staysOpen) => {
      if (!second.isTooSoon()) void form.handleSubmit((terms) => submit(terms, staysOpen), refuseHaptic)();
    };
  });
  const confirm = useCallback(() => latest.current!(false), []);
  const addAnother = useCallback(() => latest.current!(true), []);
  return {
    confirm,
    addAnother: choices.editing ? undefined : addAnother,
    onEnter: Platform.OS === 'web' ? confirm : undefined,
    busy: stage !== 'open',
    isResting: second.isResting,
    pause: second.warning && warnedAt ? { message: second.warning, price: warnedAt } : undefined,
  };
}
