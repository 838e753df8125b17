import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/ui/Button';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/tokens';
import type { WatchItem } from '@/lib/records/watchlist';
import { starSymbol } from '@/lib/watchlists';
import { saveQuietly } from '@/kits/saving/saveWithUndo';
import { unwatchSymbol } from './actions';
import { t } from './strings';

const SWIPE_TO_REMOVE = 2 * size.touch;

function RemoveBackdrop(): ReactElement {
  const { dangerFill, onAccent } = usePalette();
  return (
    <Inline aria-hidden style={[styles.backdrop, { backgroundColor: dangerFill }]}>
      <Icon name="trash" color={onAccent} size={size.iconLarge} />
    </Inline>
  );
}

interface Props {
  item: WatchItem;
  name: string | undefined;
  /** Opens the menu that does by tap what dragging and swiping do. */
  onOptions: () => void;
}

export function EditorRow({ item, name, onOptions }: Props): ReactElement {
  const { symbol, favorite } = item;
  const swipeable = useRef<SwipeableMethods>(null);

  function remove(): void {
    if (!unwatchSymbol(item)) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={() => <RemoveBackdrop />}
      rightThreshold={SWIPE_TO_REMOVE}
      overshootRight={false}
      onSwipeableWillOpen={remove}
    >
      <View testID={`watch-item-${symbol}`} style={[useCardStyle(), styles.row]}>
        <Sortable.Handle>
          <View testID={`drag-${symbol}`} style={styles.target}>
            <Icon name="bars" />
          </View>
        </Sortable.Handle>
        <Stack grow style={styles.words}>
          <Text variant="symbol">{symbol}</Text>
          {name && name !== symbol ? (
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {name}
            </Text>
          ) : null}
        </Stack>
        <Touchable
          role="checkbox"
          aria-label={t('favorite', { symbol })}
          aria-checked={favorite}
          onPress={() => saveQuietly((records) => starSymbol(records, symbol, !favorite))}
          style={styles.target}
        >
          <Icon
            name={favorite ? 'star' : 'star-o'}
            tone={favorite ? 'warning' : 'quiet'}
            size={size.iconLarge}
          />
        </Touchable>
        <IconButton icon="ellipsis-v" tone="quiet" label={t('options', { symbol })} onPress={onOptions} />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.tabBar, paddingHorizontal: space.xs },
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  words: { gap: 0, paddingVertical: space.sm },
  backdrop: {
    flex: 1,
    margin: 1,
    justifyContent: 'flex-end',
    paddingRight: space.lg,
    borderRadius: radius.card,
  },
});
