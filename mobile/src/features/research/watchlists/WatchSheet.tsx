import { useState, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { inOrder, itemsOf } from '@/lib/watchlists';
import { useRecords } from '@/store/records';
import { unwatchSymbol, watchSymbol } from './actions';
import { NameSheet } from './NameSheet';
import { t } from './strings';

/** Chooses the lists that hold a symbol. With no list yet, it asks for the name of the first. */
export function WatchSheet({ symbol, onClose }: { symbol: string; onClose: () => void }): ReactElement {
  const watchlists = inOrder(useRecords((records) => records.watchlists));
  const watchItems = useRecords((records) => records.watchItems);
  const [creating, setCreating] = useState(watchlists.length === 0);
  if (creating) return <NameSheet firstSymbol={symbol} onClose={onClose} />;

  return (
    <Sheet
      title={t('listsFor', { symbol })}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <Stack gap="xs">
        {watchlists.map((list) => {
          const items = itemsOf(watchItems, list.id);
          const item = items.find((other) => other.symbol === symbol);
          return (
            <Toggle
              key={list.id}
              checkbox
              label={list.name}
              detail={t('symbols', { count: items.length })}
              value={item !== undefined}
              onChange={() => (item ? unwatchSymbol(item) : watchSymbol(list, symbol))}
            />
          );
        })}
      </Stack>
      <Button variant="outline" icon="plus" label={t('new')} onPress={() => setCreating(true)} />
    </Sheet>
  );
}
