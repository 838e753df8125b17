import type { ReactElement } from 'react';
import { Blank } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { t } from './strings';

export function MissingTransaction(): ReactElement {
  const go = useGo();
  const action = { label: t('openHistory'), onPress: () => go.popTo('History') };
  return <Blank icon="question" title={t('goneTitle')} message={t('goneMessage')} action={action} />;
}
