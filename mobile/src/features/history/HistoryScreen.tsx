import { useDeferredValue, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Menu } from '@/components/ui/Sheet';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { exportLedger } from '@/kits/ledgerChange/exportLedger';
import { AddMenu } from '@/kits/ledgerChange/AddMenu';
import { filterRows, NO_FILTER } from './filterRows';
import { HistoryFilters } from './HistoryFilters';
import { t } from './strings';
import { TransactionRow } from '@/kits/transactions/TransactionRow';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const go = useGo();
  const ledger = useLedger();
  const [filter, setFilter] = useState({ ...NO_FILTER, symbol: route.params?.symbol ?? '' });
  const [menu, setMenu] = useState<'add' | 'files' | null>(null);
  const closeMenu = (): void => setMenu(null);
  const rows = filterRows(ledger.rows, useDeferredValue(filter));
  const total = ledger.rows.length;
  const counts = { count: rows.length, shown: format.quantity(rows.length), total: format.quantity(total) };

  const header = total > 0 && (
    <>
      <HistoryFilters rows={ledger.rows} filter={filter} onChange={setFilter} />
      <Text variant="caption" tone="quiet" aria-live="polite">
        {t(rows.length === total ? 'count' : 'countOf', counts)}
      </Text>
    </>
  );
  const clear = { label: t('clearFilters'), onPress: () => setFilter(NO_FILTER) };
  const start = { label: t('startingCash'), onPress: () => go.navigate('LedgerEntry', { type: 'deposit' }) };
  const empty =
    total > 0 ? (
      <Blank icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} action={clear} />
    ) : (
      <Blank icon="list-ul" title={t('emptyTitle')} message={t('emptyMessage')} action={start} />
    );

  return (
    <>
      <ListScreen
        narrow
        title={t('title')}
        actions={[{ icon: 'file-text-o', label: t('files'), onPress: () => setMenu('files') }]}
        add={{ label: t('add'), onPress: () => setMenu('add') }}
        header={header}
        empty={empty}
        items={rows}
        keyOf={({ tx }) => tx.id}
        renderItem={(row) => (
          <TransactionRow
            row={row}
            ledger={ledger}
            onPress={() => go.navigate('Transaction', { id: row.tx.id })}
          />
        )}
      />
      {menu === 'add' && <AddMenu onClose={closeMenu} />}
      {menu === 'files' && (
        <Menu
          title={t('files')}
          onClose={closeMenu}
          items={[
            {
              icon: 'share-square-o',
              label: t('export'),
              detail: t('exportDetail'),
              disabled: total === 0,
              onPress: exportLedger,
            },
            {
              icon: 'upload',
              label: t('import'),
              detail: t('importDetail'),
              onPress: () => go.navigate('LedgerImport'),
            },
          ]}
        />
      )}
    </>
  );
}
