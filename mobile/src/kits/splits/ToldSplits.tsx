import type { ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { useHistory } from '@/hooks/queries/history';
import { useGo } from '@/hooks/useGo';
import { toldSoFar } from '@/lib/splits/tellSplits';
import { format } from '@/services/locale';
import { useStoreState } from '@/store/records';
import { t } from './strings';

/** The investor's answers about a symbol, with the way to change them. It draws nothing where there are none. */
export function ToldSplits({ symbol }: { symbol: string }): ReactElement | null {
  const go = useGo();
  const { records } = useStoreState();
  const isTold = [...records.splitAnswers, ...records.transactions].some(
    (one) => 'ratio' in one && one.symbol === symbol,
  );
  const history = useHistory(isTold ? symbol : undefined).data;
  const facts = (history ? toldSoFar(records, history) : []).map(({ date, ratio }) => ({
    label: format.day(date),
    value: ratio ? t('split', { ratio }) : t('move'),
  }));
  if (facts.length === 0) return null;
  return (
    <Section
      title={t('yours')}
      action={{ label: t('change'), onPress: () => go.navigate('Splits', { symbol }) }}
    >
      <Card>
        <Facts facts={facts} />
      </Card>
    </Section>
  );
}
