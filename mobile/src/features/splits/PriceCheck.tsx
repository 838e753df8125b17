import type { Day } from '@stock-research/market/day';
import { relativeGap } from '@stock-research/market/splitRatio';
import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { priceText } from '@/kits/splits/describeQuestion';
import { DAY_RANGE } from '@/lib/splits/agreement';
import { format } from '@/services/locale';
import { t } from './strings';

/** The price that raised the question. */
export interface Witness {
  date: Day;
  price: number;
}

/** Shows whether the splits typed so far account for the price. */
export function PriceCheck(props: { witness: Witness; close: number; currency: string }): ReactElement {
  const { witness, close, currency } = props;
  const fits = relativeGap(witness.price, close) <= DAY_RANGE;
  const facts = [
    { label: t('paid', { date: format.day(witness.date) }), value: priceText(witness.price, currency) },
    { label: t('close'), value: priceText(close, currency) },
  ];
  return (
    <Stack gap="xs" role="status" aria-label={t('check')} aria-live="polite">
      <Facts facts={facts} />
      <Text variant="small" tone={fits ? 'gain' : 'warning'}>
        {t(fits ? 'fits' : 'differs')}
      </Text>
    </Stack>
  );
}
