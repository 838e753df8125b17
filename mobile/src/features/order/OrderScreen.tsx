import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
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
import { OrderRefusal } from './OrderRefusal';
import { OrderReview } from './OrderReview';
import { PriceField } from './PriceField';
import { Shortcuts } from './Shortcuts';
import { t } from './strings';
import { useOrder } from './useOrder';

const TYPED_FIELDS = ['qty', 'amount', 'price', 'fee', 'note'] as const;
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
  const go = useGo();
  const order = useOrder(params, editing);
  const { form, typed, context, foreignCurrency, quoteFill, shortcut, confirmation } = order;
  const { control } = form;
  const { currency } = context.ledger;
  const symbols = typed.symbol ? [typed.symbol] : [];
  const { questions } = useSplitQuestions({
    held: symbols,
    priced: symbols,
    from: typed.date ?? context.today,
  });
  const { dirtyFields } = useFormState({ control });
  const hasTypedText = TYPED_FIELDS.some((name) => dirtyFields[name]);

  function changeSide(side: Trade['type']): void {
    if (side === typed.type) return;
    // Half of the cash is not half of the holding.
    if (shortcut.percent) order.setQuantity('');
    form.setValue('type', side, { shouldDirty: true });
  }

  function repeat(): void {
    const { type: side, symbol, date = context.today, amount, qty, fee } = typed;
    const from = date < context.today ? date : undefined;
    go.navigate('Repeat', { side, symbol, fee, from, ...(amount ? { amount } : { qty }) });
  }

  return (
    <SheetScreen
      tall
      title={t(editing ? 'editTitle' : 'title')}
      dirty={editing ? Object.keys(dirtyFields).length > 0 : hasTypedText}
      footer={<OrderFooter order={order} />}
    >
      <MarketNotice />
      <Segments label={t('side')} options={SIDES} value={typed.type} onChange={changeSide} />
      <FieldPair>
        <SymbolField
          control={control}
          name="symbol"
          label={t('symbol')}
          onPick={(symbol) => symbol !== typed.symbol && quoteFill.invalidate()}
        />
        <DateField
          control={control}
          name="date"
          label={t('date')}
          latest={context.today}
          onChange={(date) => date !== typed.date && quoteFill.invalidate()}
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
          onChangeText={() => shortcut.choose(undefined)}
          onSubmitEditing={confirmation.onEnter}
        />
        <TextField
          control={control}
          name="amount"
          label={t('amount')}
          unit={currency}
          placeholder={t(`amount.${typed.type ?? 'buy'}`)}
          numeric
          onChangeText={shortcut.followAmount}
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
      {!editing && <Button variant="plain" icon="repeat" label={t('repeat')} onPress={repeat} />}
    </SheetScreen>
  );
}
