import type { ReactElement } from 'react';
import { Menu } from '@/components/ui/Sheet';
import type { RouteParams } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { t } from './strings';

export function AddMenu({ onClose }: { onClose: () => void }): ReactElement {
  const go = useGo();
  const enter = (type: RouteParams['LedgerEntry']['type']) => (): void =>
    go.navigate('LedgerEntry', { type });
  return (
    <Menu
      title={t('add')}
      onClose={onClose}
      items={[
        { label: t('buy'), icon: 'arrow-down', onPress: () => go.navigate('Order', { side: 'buy' }) },
        { label: t('sell'), icon: 'arrow-up', onPress: () => go.navigate('Order', { side: 'sell' }) },
        { label: t('deposit'), icon: 'plus', onPress: enter('deposit') },
        { label: t('withdraw'), icon: 'minus', onPress: enter('withdraw') },
        { label: t('dividend'), icon: 'gift', onPress: enter('dividend') },
        { label: t('split'), icon: 'code-fork', onPress: enter('split') },
        { label: t('import'), icon: 'upload', onPress: () => go.navigate('LedgerImport') },
        {
          label: t('resetAction'),
          detail: t('resetDetail'),
          icon: 'undo',
          danger: true,
          onPress: enter('reset'),
        },
      ]}
    />
  );
}
