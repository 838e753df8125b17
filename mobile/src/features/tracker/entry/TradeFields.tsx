import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { typedDecimal } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Facts } from '@/components/ui/Facts';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useGo } from '@/hooks/useGo';
import { grossOf } from '@/lib/money';
import type { EntryOf } from '@/lib/records/trackerEntry';
import { copyTrade } from '@/lib/tracker/source';
import { format } from '@/services/locale';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { t as tracker } from '../strings';
import { useTradeSource } from '../useTradeSource';
import { feeLine, joinParts, tradeLine } from '../wording';
import { EntryDate, EntryText, type FieldsProps } from './commonFields';
import { t } from './strings';
import { TradePicker } from './TradePicker';

export function TradeFields(props: FieldsProps): ReactElement {
  const { control, kind, edited } = props;
  const sources = [
    { value: 'ledgerTrades', label: t('fromLedger') },
    { value: 'trade', label: t('typeIt') },
  ];
  return (
    <>
      {!edited && (
        <ChoiceField hideLabel control={control} name="kind" label={t('source')} options={sources} />
      )}
      {kind === 'trade' && <TypedTrade {...props} />}
      {kind === 'ledgerTrades' && <TradePicker {...props} />}
      {kind === 'copiedTrade' && edited?.type === 'trade' && <CopiedTrade entry={edited} />}
      <EntryText control={control} />
    </>
  );
}

function TypedTrade({ control, currency }: FieldsProps): ReactElement {
  const [qty, price] = useWatch({ control, name: ['qty', 'price'] }).map(typedDecimal);
  const gross = qty && price ? format.money(grossOf(qty, price, currency), currency) : '–';
  const sides = (['buy', 'sell'] as const).map((value) => ({ value, label: tracker(value) }));
  return (
    <>
      <ChoiceField control={control} name="side" label={t('side')} options={sides} />
      <SymbolField control={control} name="symbol" label={t('symbol')} />
      <Inline top gap="snug">
        <TextField grow numeric control={control} name="qty" label={t('qty')} />
        <TextField grow numeric control={control} name="price" label={t('price')} />
      </Inline>
      <TextField
        numeric
        control={control}
        name="fee"
        label={tracker('fee')}
        unit={currency}
        placeholder="0"
      />
      <Facts facts={[{ label: t('gross'), value: gross, note: t('typedTradeHint') }]} />
      <EntryDate control={control} />
    </>
  );
}

function CopiedTrade({ entry }: { entry: EntryOf<'trade'> }): ReactElement {
  const { currency } = entry;
  return (
    <>
      <SourceNotice entry={entry} />
      <Facts
        facts={[
          { label: t('date'), value: format.day(entry.date) },
          { label: t('symbol'), value: entry.symbol },
          { label: tracker('trade'), value: tradeLine(entry) },
          { label: t('gross'), value: format.money(entry.amount, currency) },
          { label: tracker('fee'), value: format.money(entry.fee, currency) },
        ]}
      />
    </>
  );
}

function SourceNotice({ entry }: { entry: EntryOf<'trade'> }): ReactElement {
  const go = useGo();
  const source = useTradeSource(entry);
  if (!source || !('transaction' in source)) {
    return <Notice kind="warning" title={t('deletedTitle')} message={t('sourceDeleted')} />;
  }
  const { status, transaction } = source;
  const actions = [
    { label: t('openSource'), onPress: () => go.navigate('Transaction', { id: transaction.id }) },
  ];
  if (status === 'unchanged') return <Notice message={t('unchanged')} actions={actions} />;
  const now = copyTrade(transaction, entry.currency);
  const trade = joinParts(now.symbol, tradeLine(now), feeLine(now), format.day(now.date));
  return (
    <Notice kind="warning" title={t('changedTitle')} message={t('changed', { trade })} actions={actions} />
  );
}
