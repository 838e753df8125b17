import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { RouteParams } from '@/constants/routes';
import {
  checkTypedPrice,
  foreignCurrencyOf,
  type OrderChoices,
  type OrderContext,
  type OrderPlan,
  planOrder,
  type SharesAnswer,
  type TypedPriceCheck,
} from '@/lib/order/plan';
import type { Trade } from '@/lib/records/transaction';
import { newId } from '@/services/ids';
import { useLedger } from '@/store/records';
import { useOrderContext } from './orderContext';
import { firstFields, type OrderFields, type OrderForm, orderRules, readSoFar, setNumber } from './orderForm';
import { type Confirmation, useConfirmOrder } from './useConfirmOrder';
import { type QuoteFill, useQuoteFill } from './useQuoteFill';
import { type Shortcut, useShortcut } from './useShortcut';

/** The state of one order sheet, which its parts share. */
export interface Order {
  form: OrderForm;
  /** Each field that can be read so far. */
  typed: Partial<OrderFields>;
  choices: OrderChoices;
  context: OrderContext;
  /** Set once every field can be read. */
  plan: OrderPlan | undefined;
  priceCheck: TypedPriceCheck | undefined;
  foreignCurrency: string | undefined;
  splitsUnchecked: boolean;
  quoteFill: QuoteFill;
  shortcut: Shortcut;
  confirmation: Confirmation;
  answer(answer: SharesAnswer): void;
  setMovesDeposit(moves: boolean): void;
  putMoneyFirst(): void;
  /** Sets the quantity as if it had been typed. */
  setQuantity(qty: string): void;
}

function isComplete(typed: Partial<OrderFields>): typed is OrderFields {
  return Object.values(typed).every((value) => value !== undefined);
}

export function useOrder(params: RouteParams['Order'], editing: Trade | undefined): Order {
  const { currency } = useLedger();
  const rules = useMemo(() => orderRules(currency, editing), [currency, editing]);
  const [defaultValues] = useState(() => firstFields(params, editing));
  const form: OrderForm = useForm({ resolver: zodResolver(rules), defaultValues });
  const fields = useWatch({ control: form.control }) as OrderFields;
  const typed = useMemo(() => readSoFar(rules, fields), [rules, fields]);
  const { symbol, date, price } = typed;

  const { context, quoteLoading, historyLoading, historyFailed } = useOrderContext(symbol);
  const setPrice = useCallback((filled: string) => setNumber(form, 'price', filled), [form]);
  const quoteFill = useQuoteFill(setPrice, context.now);
  const [id, setId] = useState(() => editing?.id ?? newId());
  const [movesDeposit, setMovesDeposit] = useState(false);
  const [moneyFirst, setMoneyFirst] = useState(false);
  // An answer holds only for the price that it was given about.
  const subject = [symbol, date, price].join(' ');
  const [answered, setAnswered] = useState<{ subject: string; answer: SharesAnswer }>();
  const answer = answered?.subject === subject ? answered.answer : undefined;

  const { fill } = quoteFill;
  // A past close is another price once a split has been told.
  const knownSplits = JSON.stringify(context.factsOf(symbol ?? '').history?.splits);
  const fillAgain = useEffectEvent(() => {
    if (fill && !fill.quote && symbol && date) void quoteFill.request(symbol, date);
  });
  useEffect(() => fillAgain(), [knownSplits]);
  const choices = useMemo(
    () => ({ id, editing, fill, answer, movesDeposit, moneyFirst }),
    [id, editing, fill, answer, movesDeposit, moneyFirst],
  );
  // On a long ledger the plan takes a moment, which the keystroke must not wait for. Confirm plans afresh.
  const asked = useDeferredValue(useMemo(() => ({ typed, choices }), [typed, choices]));
  const plan = useMemo(
    () => (isComplete(asked.typed) ? planOrder(asked.typed, asked.choices, context) : undefined),
    [asked, context],
  );
  const priceCheck = useMemo(
    () => (symbol && date && price ? checkTypedPrice({ symbol, date, price }, choices, context) : undefined),
    [symbol, date, price, choices, context],
  );
  const shortcut = useShortcut(form, typed, { id, editing, isRefused: plan?.preview.ok === false }, context);
  const confirmation = useConfirmOrder({
    form,
    choices,
    shown: plan,
    awaited: { quote: quoteLoading, history: historyLoading },
    applyFill: quoteFill.apply,
    startNext() {
      setId(newId());
      setMovesDeposit(false);
      setMoneyFirst(false);
      shortcut.choose(undefined);
      quoteFill.release();
      form.reset({ ...form.getValues(), qty: '', amount: '', price: '', note: '' });
    },
  });

  return {
    form,
    typed,
    choices,
    context,
    plan,
    priceCheck,
    foreignCurrency: symbol && foreignCurrencyOf(symbol, editing, context),
    splitsUnchecked: historyFailed && date !== undefined && date < context.today,
    quoteFill,
    shortcut,
    confirmation,
    answer: (given) => setAnswered({ subject, answer: given }),
    setMovesDeposit,
    putMoneyFirst: () => setMoneyFirst(true),
    setQuantity(qty) {
      shortcut.choose(undefined);
      setNumber(form, 'qty', qty);
    },
  };
}
