import { isDay } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { dayRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { MeasuredAsset, Measurement } from '@/lib/records/trackerEntry';
import { format } from '@/services/locale';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { pairsOf, WeightBars } from '../WeightBars';
import { EntryDate, EntryText, type FieldsProps } from './commonFields';
import { MissingPrices } from './MissingPrices';
import { t } from './strings';
import { useMeasuring } from './useMeasuring';

export function DriftFields({ control, target, edited }: FieldsProps): ReactElement {
  const today = useToday();
  const date = useWatch({ control, name: 'date' });
  const { field: drift } = useController({ control, name: 'driftPct' });
  const { field: measured } = useController({ control, name: 'measurement' });
  const { busy, last, measure, complete, abandon } = useMeasuring(target, (driftPct, measurement) => {
    measured.onChange(measurement);
    drift.onChange(format.editable(driftPct));
  });

  function dropMeasurement(): void {
    abandon();
    measured.onChange(null);
  }

  // A figure that was measured belongs to its day; one that was typed may simply have had the wrong date.
  function onNewDate(): void {
    if (measured.value) drift.onChange('');
    dropMeasurement();
  }

  const measurable = dayRule(edited?.date).safeParse(date).success;
  const failure = last?.day.failure;
  return (
    <>
      <EntryDate control={control} onChange={onNewDate} />
      <Button
        variant="outline"
        icon="compass"
        label={measurable && date < today ? t('measureOn', { date: format.day(date) }) : t('measureNow')}
        busy={busy}
        disabled={!measurable}
        onPress={() => measure(date)}
      />
      {failure && (
        <Notice kind="warning" message={t('savedPrices', { reason: describeMarketError(failure) })} />
      )}
      {last?.result.status === 'emptyPortfolio' && <Notice message={t('emptyPortfolio')} />}
      {last?.result.status === 'missingPrices' && (
        <MissingPrices
          symbols={last.result.symbols}
          day={last.day}
          onTyped={complete}
          onAnswered={() => measure(date)}
        />
      )}
      <TextField
        numeric
        control={control}
        name="driftPct"
        label={t('driftPct')}
        unit="%"
        hint={t(measured.value ? 'measuredHint' : 'driftHint')}
        onChangeText={dropMeasurement}
      />
      {measured.value && <MeasuredWeights measurement={measured.value} />}
      <EntryText control={control} />
    </>
  );
}

function priceTime(asOf: string | undefined): string {
  if (asOf === undefined) return t('typedPrice');
  return isDay(asOf) ? t('closeOf', { date: format.day(asOf) }) : format.moment(asOf);
}

function MeasuredWeights({ measurement }: { measurement: Measurement }): ReactElement {
  const { currency } = measurement;
  function noteOf({ holding }: MeasuredAsset): string {
    if (!holding) return t('notHeld');
    const { qty, price, asOf } = holding;
    return t('pricedAt', {
      qty: format.quantity(qty),
      price: format.price(price, currency),
      time: priceTime(asOf),
    });
  }
  const cashNote = format.money(measurement.cash, currency);
  return (
    <Card>
      <WeightBars
        pairs={pairsOf(measurement, noteOf).map((pair) => ({ ...pair, note: pair.note ?? cashNote }))}
      />
      {measurement.sample && (
        <Text variant="caption" tone="warning">
          {t('measuredOnSample')}
        </Text>
      )}
    </Card>
  );
}
