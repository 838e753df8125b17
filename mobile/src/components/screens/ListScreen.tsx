import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { size, space } from '@/constants/tokens';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { Stack } from '../ui/layout';
import { Frame, useContentStyle, type FrameProps } from './Screen';

const DRAW_AHEAD = 200;
/** With its gap. Where rows are lower, the last few come a frame later. */
const USUAL_ROW_HEIGHT = 92;
const USUAL_HEADER_HEIGHT = 150;
const NO_ITEMS: never[] = [];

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
  // The list draws and measures its rows in several passes. So the first screenful stands above them as plain
  // views, and the rest wait for the first frame.
  const room = useWindowDimensions().height - size.header - (header ? USUAL_HEADER_HEIGHT : 0);
  const screenful = Math.max(1, Math.ceil(room / USUAL_ROW_HEIGHT));
  const painted = useAfterFirstPaint(true);
  const { maxWidth, padding, paddingBottom } = useContentStyle(frame);
  const top = (
    <>
      {header ? <Stack style={styles.header}>{header}</Stack> : null}
      {items.slice(0, screenful).map((item) => (
        <View key={keyOf(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      ))}
      {items.length === 0 && empty}
    </>
  );
  return (
    <Frame {...frame}>
      <View style={[styles.column, { maxWidth }]}>
        <CommittedList
          data={painted ? items.slice(screenful) : NO_ITEMS}
          drawDistance={DRAW_AHEAD}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={top}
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
