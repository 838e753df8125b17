import { useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Menu } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useQuotes } from '@/hooks/queries/quotes';
import type { WatchItem } from '@/lib/records/watchlist';
import { moveWatchItem } from '@/lib/watchlists';
import { saveQuietly } from '@/kits/saving/saveWithUndo';
import { unwatchSymbol } from './actions';
import { EditorRow } from './EditorRow';
import { t } from './strings';

const LIFTED_SCALE = 1.02;

interface Props {
  items: WatchItem[];
  /** Scrolled when a row is dragged to its edge. */
  page: AnimatedRef<ScrollView>;
}

export function EditorList({ items, page }: Props): ReactElement {
  const quotes = useQuotes(items.map(({ symbol }) => symbol)).data;
  const [menuId, setMenuId] = useState<string | null>(null);
  // The grid keeps the order of a drop by itself, so it is rebuilt when that order could not be saved.
  const [refusals, setRefusals] = useState(0);
  const place = items.findIndex(({ id }) => id === menuId);
  const chosen = items[place];

  function move(from: number, to: number): void {
    if (from !== to && !saveQuietly(moveWatchItem(items, from, to)).ok) setRefusals(refusals + 1);
  }

  return (
    <>
      <Text variant="caption" tone="quiet">
        {t('gestures')}
      </Text>
      <Sortable.Grid
        key={refusals}
        data={items}
        renderItem={({ item }) => (
          <EditorRow item={item} name={quotes.get(item.symbol)?.name} onOptions={() => setMenuId(item.id)} />
        )}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        scrollableRef={page}
        rowGap={space.sm}
        customHandle
        dragActivationDelay={0}
        activeItemScale={LIFTED_SCALE}
        overDrag="vertical"
      />
      {chosen && (
        <Menu
          title={chosen.symbol}
          onClose={() => setMenuId(null)}
          items={[
            {
              icon: 'angle-double-up',
              label: t('moveToTop'),
              disabled: place < 2,
              onPress: () => move(place, 0),
            },
            {
              icon: 'arrow-up',
              label: t('moveUp'),
              disabled: place === 0,
              onPress: () => move(place, place - 1),
            },
            {
              icon: 'arrow-down',
              label: t('moveDown'),
              disabled: place === items.length - 1,
              onPress: () => move(place, place + 1),
            },
            { icon: 'trash', label: t('remove'), danger: true, onPress: () => unwatchSymbol(chosen) },
          ]}
        />
      )}
    </>
  );
}
