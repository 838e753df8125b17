import { useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { inOrder, itemsOf } from '@/lib/watchlists';
import { useRecords } from '@/store/records';
import { askToDeleteWatchlist } from './actions';
import { activeWatchlistId } from './activeWatchlist';
import { AddSymbolSheet } from './AddSymbolSheet';
import { NoSymbols, NoWatchlists } from './emptyStates';
import { EditorList } from './EditorList';
import { NameSheet } from './NameSheet';
import { t } from './strings';

export function WatchlistsScreen({ route }: ScreenProps<'Watchlists'>): ReactElement {
  const go = useGo();
  const page = useAnimatedRef<ScrollView>();
  const watchlists = inOrder(useRecords((records) => records.watchlists));
  const watchItems = useRecords((records) => records.watchItems);
  const [sheet, setSheet] = useState<'create' | 'rename' | 'add' | null>(null);
  const watchlist = watchlists.find(({ id }) => id === route.params?.id) ?? watchlists[0];
  if (!watchlist) {
    return (
      <Screen title={t('title')}>
        <NoWatchlists />
      </Screen>
    );
  }

  const items = itemsOf(watchItems, watchlist.id);
  const close = (): void => setSheet(null);
  const add = (): void => setSheet('add');
  function choose(id: string): void {
    go.setParams({ id });
    activeWatchlistId.set(id);
  }

  return (
    <GestureHandlerRootView>
      <Screen
        title={t('title')}
        narrow
        scrollRef={page}
        actions={[
          { icon: 'pencil', label: t('rename'), onPress: () => setSheet('rename') },
          { icon: 'trash', label: t('delete'), onPress: () => void askToDeleteWatchlist(watchlist) },
        ]}
        add={items.length > 0 ? { label: t('addSymbol'), onPress: add } : undefined}
      >
        <Section
          title={t('yours')}
          action={{ label: t('new'), icon: 'plus', onPress: () => setSheet('create') }}
        >
          <Chips
            label={t('title')}
            options={watchlists.map(({ id, name }) => ({ value: id, label: name }))}
            value={watchlist.id}
            onChange={choose}
          />
        </Section>
        {items.length > 0 ? (
          <EditorList key={watchlist.id} items={items} page={page} />
        ) : (
          <NoSymbols onAdd={add} />
        )}
      </Screen>
      {sheet === 'create' && <NameSheet onCreated={choose} onClose={close} />}
      {sheet === 'rename' && <NameSheet renaming={watchlist} onClose={close} />}
      {sheet === 'add' && <AddSymbolSheet watchlist={watchlist} onClose={close} />}
    </GestureHandlerRootView>
  );
}
