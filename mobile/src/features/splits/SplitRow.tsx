import { indexOnOrBefore } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { ratioParts } from '@stock-research/market/splitRatio';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { priceText } from '@/kits/splits/describeQuestion';
import { likelyRatios } from '@/lib/splits/tellSplits';
import { format } from '@/services/locale';
import { ratioOf, type SplitFields, type SplitsForm } from './splitsForm';
import { t } from './strings';

interface Props {
  form: SplitsForm;
  index: number;
  row: SplitFields;
  /** As the source gave it. */
  source: History;
  /** How far the investor's price is from the close, given the other rows. */
  gap: number | undefined;
  onRemove: () => void;
}

const VERDICTS = [
  { value: 'split', label: t('aSplit') },
  { value: 'move', label: t('aMove') },
];

export function SplitRow({ form, index, row, source, gap, onRemove }: Props): ReactElement {
  const { control } = form;
  const today = useToday();
  const at = indexOnOrBefore(source.dates, row.jump);
  const [before, after] = [source.close[at - 1], source.close[at]];
  const toExplain = row.jump ? before && after && before / after : gap;
  const ratios = (toExplain ? likelyRatios(toExplain) : []).map((value) => ({ value, label: value }));

  function choose(ratio: string): void {
    const [newShares, oldShares] = ratioParts(ratio);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue(`rows.${index}.newShares`, String(newShares), options);
    form.setValue(`rows.${index}.oldShares`, String(oldShares), options);
  }

  return (
    <Card>
      {row.jump ? (
        <>
          {before && after ? (
            <Text>
              {t('jump', {
                date: format.day(row.jump),
                before: priceText(before, source.currency),
                after: priceText(after, source.currency),
              })}
            </Text>
          ) : null}
          <ChoiceField
            control={control}
            name={`rows.${index}.verdict`}
            label={t('whatHappened', { date: format.day(row.jump) })}
            hideLabel
            options={VERDICTS}
          />
        </>
      ) : (
        <Inline>
          <DateField
            grow
            control={control}
            name={`rows.${index}.date`}
            label={t('date')}
            hint={t('dateHint')}
            latest={today}
          />
          <IconButton icon="trash-o" tone="quiet" label={t('remove')} onPress={onRemove} />
        </Inline>
      )}
      {row.verdict === 'split' && (
        <Inline top gap="snug">
          <TextField grow numeric control={control} name={`rows.${index}.newShares`} label={t('newShares')} />
          <TextField grow numeric control={control} name={`rows.${index}.oldShares`} label={t('oldShares')} />
        </Inline>
      )}
      {row.verdict === 'split' && ratios.length > 0 && (
        <Field label={t('likely')}>
          <Chips label={t('likely')} options={ratios} value={ratioOf(row)} onChange={choose} />
        </Field>
      )}
    </Card>
  );
}
