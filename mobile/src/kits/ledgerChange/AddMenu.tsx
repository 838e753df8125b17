import type { ReactElement } from 'react';
import { Menu, type MenuItem } from '@/components/ui/Sheet';
import { useGo } from '@/hooks/useGo';
import { actionOfType } from '@/kits/transactions/describeTransaction';
import { TRANSACTION_LOOK } from '@/kits/transactions/looks';
import { ENTRY_TYPES, isTradeType, type TransactionType, TYPE_NAMES } from '@/lib/records/transactionTypes';
import { t } from './strings';

export function AddMenu({ onClose }: { onClose: () => void }): ReactElement {
  const go = useGo();
  const itemFor = (type: TransactionType): MenuItem => ({
    label: actionOfType(type),
    icon: TRANSACTION_LOOK[type].icon,
    onPress: () =>
      isTradeType(type) ? go.navigate('Order', { side: type }) : go.navigate('LedgerEntry', { type }),
  });
  const items: MenuItem[] = [
    ...TYPE_NAMES.filter(isTradeType).map(itemFor),
    { label: t('repeat'), icon: 'repeat', onPress: () => go.navigate('Repeat') },
    ...ENTRY_TYPES.filter((type) => type !== 'reset').map(itemFor),
    { label: t('import'), icon: 'upload', onPress: () => go.navigate('LedgerImport') },
    { ...itemFor('reset'), label: t('resetAction'), detail: t('resetDetail'), danger: true },
  ];
  return <Menu title={t('add')} onClose={onClose} items={items} />;
}
