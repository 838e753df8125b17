import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useGo } from '@/hooks/useGo';
import { useDueDividends } from '@/kits/ledgerChange/dueStore';
import { useRecords } from '@/store/records';
import { t } from './strings';

/** Nothing, unless reported dividends wait for an answer. */
export function DividendNotice(): ReactElement | null {
  const go = useGo();
  const count = useDueDividends((due) => due.waiting);
  const isUnasked = useRecords((records) => records.settings.dividends === 'unasked');
  if (count === 0) return null;
  return (
    <Notice
      icon="gift"
      title={t('dividendsWaiting', { count })}
      message={t(isUnasked ? 'dividendsUnasked' : 'dividendsAsk')}
      actions={[
        {
          label: t(isUnasked ? 'chooseDividends' : 'reviewDividends'),
          onPress: () => go.navigate('Dividends'),
        },
      ]}
    />
  );
}
