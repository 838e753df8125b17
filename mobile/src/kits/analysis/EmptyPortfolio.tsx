import type { ReactElement } from 'react';
import type { Glyph } from '@/components/ui/Icon';
import { Blank } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { t } from './strings';

export function EmptyPortfolio({ icon, message }: { icon: Glyph; message: string }): ReactElement {
  const go = useGo();
  return (
    <Blank
      icon={icon}
      title={t('emptyTitle')}
      message={message}
      action={{ label: t('deposit'), onPress: () => go.navigate('LedgerEntry', { type: 'deposit' }) }}
    />
  );
}
