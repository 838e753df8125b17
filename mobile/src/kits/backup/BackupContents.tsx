import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import type { Records } from '@/lib/records/collections';
import { format } from '@/services/locale';
import { t } from './strings';

const COUNTED = [
  'transactions',
  'watchlists',
  'watchItems',
  'targets',
  'trackerEntries',
  'setups',
  'reports',
] as const;

/** How many records of each kind there are, beside how many they would replace. */
export function BackupContents({
  records,
  replacing,
}: {
  records: Records;
  replacing?: Records;
}): ReactElement {
  const compared = (describe: (records: Records) => string): string => {
    const [value, now] = [describe(records), describe(replacing ?? records)];
    return value === now ? value : t('besideNow', { value, now });
  };
  const counts = COUNTED.map((name) => ({
    label: t(name),
    value: compared((some) => format.quantity(some[name].length)),
  }));
  const currency = { label: t('currency'), value: compared((some) => some.settings.baseCurrency) };
  return <Facts facts={[...counts, currency]} />;
}
