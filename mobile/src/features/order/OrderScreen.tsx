import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { typedDecimal } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import type { Trade } from '@/lib/records/transaction';
import { isTrade } from '@/lib/records/transactionTypes';
import { getRecords } from '@/store/records';
import { MissingTransaction } from '@/kits/ledgerChange/MissingTransaction';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { describeNoFill } from '@/kits/quotes/describeFill';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { FieldPair } from '@/components/form/FieldPair';
import { OrderFooter } from './OrderFooter';
import { type OrderForm, setNumber } from './orderForm';
import { OrderRefusal } from './OrderRefusal';
import { OrderReview } from './OrderReview';
import { PriceField } from './PriceField';
import { Shortcuts } from './Shortcuts';
import { t } from './strings';
import { useOrder } from './useOrder';

const SIDES = (['buy', 'sell'] as const).map((value) => ({ value, label: t(value) }));

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>): ReactElement {
  return <OrderRoute key={JSON.stringify(params)} params={params} />;
}

function OrderRoute({ params }: { params: RouteParams['Order'] }): ReactElement {
  const [editing] = useState(() =>
    getRecords()
      .transactions.filter(isTrade)
      .find(({ id }) => id === params?.editId),
  );
  if (params?.editId === undefined || editing) return <OrderSheet params={params} editing={editing} />;
  return (
    <SheetScreen title={t('editTitle')}>
      <MissingTransaction />
    </SheetScreen>
  );
}

function OrderSheet({
  params,
  editing,
}: {
  params: RouteParams['Order'];
  editing: Trade | undefined;
}): ReactElement {
  const order = useOrder(params, editing);
  const { form, typed, context, foreignCurrency, quoteFill, shortcut, confirmation } = order;
  const { control } = form;
  const { percent, choose, followAmount } = shortcut;
  const { invalidate } = quoteFill;
  const { symbol, date } = typed;
  const { currency } = context.ledger;
  const symbols = symbol ? [symbol] : [];
  const { questions } = useSplitQuestions({
    held: symbols,
    priced: symbols,
    from: date ?? context.today,
  });
  // The form changes `dirtyFields` in place, so the React Compiler must see each field being read.
  const { dirtyFields: dirty, isDirty } = useFormState({ control });
  const hasTypedText = Boolean(dirty.qty || dirty.amount || dirty.price || dirty.fee || dirty.note);

  function changeSide(side: Trade['type']): void {
    if (side === form.getValues('type')) return;
    // Half of the cash is not half of the holding.
    if (percent) {
      choose(undefined);
      setNumber(form, 'qty', '');
    }
    form.setValue('type', side, { shouldDirty: true });
  }

  return (
    <SheetScreen
      tall
      title={t(editing ? 'editTitle' : 'title')}
      dirty={editing ? isDirty : hasTypedText}
      footer={<OrderFooter order={order} />}
    >
      <MarketNotice />
      <Segments label={t('side')} options={SIDES} value={typed.type} onChange={changeSide} />
      <FieldPair>
        <SymbolField
          control={control}
          name="symbol"
          label={t('symbol')}
          onPick={(picked) => picked !== symbol && invalidate()}
        />
        <DateField
          control={control}
          name="date"
          label={t('date')}
          latest={context.today}
          onChange={(picked) => picked !== date && invalidate()}
        />
      </FieldPair>
      {foreignCurrency && (
        <Notice
          kind="error"
          message={describeNoFill(
            { code: 'otherCurrency', currency: foreignCurrency },
            typed.symbol!,
            currency,
          )}
        />
      )}
      <SplitQuestions questions={questions} />
      <PriceField order={order} />
      <FieldPair>
        <TextField
          control={control}
          name="qty"
          label={t('quantity')}
          unit={t('shares')}
          numeric
          onChangeText={() => choose(undefined)}
          onSubmitEditing={confirmation.onEnter}
        />
        <TextField
          control={control}
          name="amount"
          label={t('amount')}
          unit={currency}
          placeholder={t(`amount.${typed.type ?? 'buy'}`)}
          numeric
          onChangeText={followAmount}
          onSubmitEditing={confirmation.onEnter}
        />
      </FieldPair>
      <Shortcuts order={order} />
      <FieldPair>
        <TextField
          control={control}
          name="fee"
          label={t('fee')}
          unit={currency}
          placeholder="0"
          numeric
          onSubmitEditing={confirmation.onEnter}
        />
        <TextField control={control} name="note" label={t('note')} placeholder={t('optional')} />
      </FieldPair>
      <OrderRefusal order={order} />
      <OrderReview order={order} />
      {!editing && <RepeatButton form={form} today={context.today} />}
    </SheetScreen>
  );
}

function RepeatButton({ form, today }: { form: OrderForm; today: string }): ReactElement {
  const go = useGo();
  function repeat(): void {
    const { type: side, symbol, date, ...figures } = form.getValues();
    const [amount, qty, fee] = [figures.amount, figures.qty, figures.fee].map((text) =>
      typedDecimal(text)?.toString(),
    );
    go.navigate('Repeat', { side, symbol, amount, qty, fee, from: date < today ? date : undefined });
  }
  return <Button variant="plain" icon="repeat" label={t('repeat')} onPress={repeat} />;
}
