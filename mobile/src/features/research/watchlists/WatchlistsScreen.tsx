import { useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import type { Watchlist } from '@/lib/records/watchlist';
import { inOrder, itemsOf } from '@/lib/watchlists';
import { useRecords } from '@/store/records';
import { askToDeleteWatchlist } from './actions';
import { activeWatchlistId } from './activeWatchlist';
import { AddSymbolSheet } from './AddSymbolSheet';
import { NoSymbols, NoWatchlists } from './emptyStates';
import { EditorList } from './EditorList';
import { NameSheet } from './NameSheet';
import { t } from './strings';

interface OpenSheet {
  kind: 'rename' | 'add';
  watchlist: Watchlist;
}

export function WatchlistsScreen({ route }: ScreenProps<'Watchlists'>): ReactElement {
  // A sheet keeps the list that it was opened for, which another tab may delete meanwhile.
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Editor id={route.params?.id} openSheet={setSheet} />
      {sheet?.kind === 'rename' && <NameSheet renaming={sheet.watchlist} onClose={close} />}
      {sheet?.kind === 'add' && <AddSymbolSheet watchlist={sheet.watchlist} onClose={close} />}
    </>
  );
}

function Editor(props: { id: string | undefined; openSheet: (sheet: OpenSheet) => void }): ReactElement {
  const go = useGo();
  const page = useAnimatedRef<ScrollView>();
  const watchlists = inOrder(useRecords((records) => records.watchlists));
  const watchItems = useRecords((records) => records.watchItems);
  const [creating, setCreating] = useState(false);
  const watchlist = watchlists.find(({ id }) => id === props.id) ?? watchlists[0];
  if (!watchlist) {
    return (
      <Screen title={t('title')}>
        <NoWatchlists />
      </Screen>
    );
  }

  const items = itemsOf(watchItems, watchlist.id);
  const add = (): void => props.openSheet({ kind: 'add', watchlist });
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
          {
            icon: 'pencil',
            label: t('rename'),
            onPress: () => props.openSheet({ kind: 'rename', watchlist }),
          },
          { icon: 'trash', label: t('delete'), onPress: () => void askToDeleteWatchlist(watchlist) },
        ]}
        add={items.length > 0 ? { label: t('addSymbol'), onPress: add } : undefined}
      >
        <Section
          title={t('yours')}
          action={{ label: t('new'), icon: 'plus', onPress: () => setCreating(true) }}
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
      {creating && <NameSheet onCreated={choose} onClose={() => setCreating(false)} />}
    </GestureHandlerRootView>
  );
}
