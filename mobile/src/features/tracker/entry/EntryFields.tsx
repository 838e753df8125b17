import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { EntryDate, EntryText, type FieldsProps } from './commonFields';
import { DriftFields } from './DriftFields';
import { t } from './strings';
import { TradeFields } from './TradeFields';

export function EntryFields(props: FieldsProps): ReactElement {
  const { control, kind, currency } = props;
  switch (kind) {
    case 'observation':
      return (
        <>
          <EntryText control={control} label={t('text')} />
          <EntryDate control={control} />
        </>
      );
    case 'fee':
      return (
        <>
          <TextField
            numeric
            control={control}
            name="amount"
            label={t('amount')}
            unit={currency}
            hint={t('feeHint')}
          />
          <EntryDate control={control} />
          <EntryText control={control} />
        </>
      );
    case 'drift':
      return <DriftFields {...props} />;
    case 'trade':
    case 'ledgerTrades':
    case 'copiedTrade':
      return <TradeFields {...props} />;
    case 'pause':
    case 'pastPause':
    case 'resume':
      return <PauseFields {...props} />;
    case 'reset':
      return <ResetFields {...props} />;
  }
}

function PauseFields({ control, kind, edited }: FieldsProps): ReactElement {
  const today = useToday();
  const { field } = useController({ control, name: 'kind' });
  return (
    <>
      <EntryText control={control} label={t('reason')} />
      <EntryDate control={control} />
      {kind !== 'resume' && !edited && (
        <Toggle
          checkbox
          label={t('alreadyResumed')}
          detail={t('alreadyResumedDetail')}
          value={kind === 'pastPause'}
          onChange={(resumed) => field.onChange(resumed ? 'pastPause' : 'pause')}
        />
      )}
      {kind === 'pastPause' && (
        <DateField control={control} name="resumedOn" label={t('resumedOn')} latest={today} />
      )}
    </>
  );
}

function ResetFields({ control, edited }: FieldsProps): ReactElement {
  const { field } = useController({ control, name: 'alsoPortfolio' });
  return (
    <>
      <Text tone="quiet">{t('resetHint')}</Text>
      <EntryText control={control} label={t('reason')} />
      <EntryDate control={control} />
      {!edited && (
        <Toggle
          checkbox
          label={t('alsoPortfolio')}
          detail={t('alsoPortfolioDetail')}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      {edited?.type === 'reset' && edited.transactionId !== undefined && (
        <Notice message={t('resetWithPortfolio')} />
      )}
    </>
  );
}
