import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Section } from '@/components/ui/Card';
import { Chips, type Option } from '@/components/ui/Chips';
import type { RouteParams, TargetUser } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { useRecords } from '@/store/records';
import { t } from './strings';

interface Props {
  value: string | null;
  onChange: (targetId: string | null) => void;
  /** Offers to go without a target. */
  optional?: boolean;
}

/** Also takes the target that the page is opened with, or that the editor comes back with. */
export function TargetChoice({ value, onChange, optional }: Props): ReactElement {
  const go = useGo();
  const { name: returnTo, params } = useRoute<RouteProp<RouteParams, TargetUser>>();
  const given = params?.targetId;
  const take = useEffectEvent((targetId: string) => {
    onChange(targetId);
    go.setParams({ targetId: undefined });
  });
  useEffect(() => {
    if (given) take(given);
  }, [given]);

  const targets = useRecords((records) => records.targets);
  const saved = [...targets]
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(({ id, name }) => ({ value: id, label: name }));
  const options: Option<string | null>[] = optional
    ? [{ value: null, label: t('noTarget') }, ...saved]
    : saved;
  return (
    <Section
      title={t('target')}
      action={{
        label: t('newTarget'),
        icon: 'plus',
        onPress: () => go.navigate('StrategyEditor', { returnTo }),
      }}
    >
      <Chips label={t('target')} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
