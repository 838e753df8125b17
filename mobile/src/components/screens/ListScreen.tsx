import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { space } from '@/constants/tokens';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { Stack } from '../ui/layout';
import { Frame, useContentStyle, type FrameProps } from './Screen';

const DRAW_AHEAD = 200;
const FIRST_SCREENFUL = 30;
/** The list measures after each batch, so its default of two rows takes several passes to fill a screen. */
const FIRST_BATCH = { initialDrawBatchSize: 5 };

interface Props<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Items of one kind reuse each other's views. */
  kindOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty?: ReactElement;
}

/**
 * FlashList rearranges itself while it renders, and crashes if React then throws that render away, as it may a
 * deferred one. So it gets its rows once they are committed, which is still before they are painted.
 */
function CommittedList<Item>({ data, renderItem, ...rest }: FlashListProps<Item>): ReactElement {
  const [rows] = useState(() => createStore(() => ({ data, renderItem })));
  useLayoutEffect(() => {
    const shown = rows.getState();
    if (shown.data !== data || shown.renderItem !== renderItem) rows.setState({ data, renderItem });
  }, [rows, data, renderItem]);
  return <FlashList {...rest} {...useStore(rows)} />;
}

/** A page for a list of any length: only the rows in view are drawn. */
export function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, kindOf, renderItem, header, empty, ...frame } = props;
  // The list works out a place for every item on each measuring pass, so the rest wait for the first frame.
  const painted = useAfterFirstPaint(true);
  const { maxWidth, padding, paddingBottom } = useContentStyle(frame);
  return (
    <Frame {...frame}>
      <View style={[styles.column, { maxWidth }]}>
        <CommittedList
          data={painted ? items : items.slice(0, FIRST_SCREENFUL)}
          drawDistance={DRAW_AHEAD}
          overrideProps={FIRST_BATCH}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
          ListEmptyComponent={empty}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding, paddingBottom }}
        />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { paddingBottom: space.snug },
  item: { paddingBottom: space.sm },
});
