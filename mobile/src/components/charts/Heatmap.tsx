import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, space } from '@/constants/tokens';
import { t } from '../strings';
import { Card } from '../ui/Card';
import { Inline } from '../ui/layout';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';

interface Props {
  summary: string;
  rows: readonly string[];
  columns: readonly string[];
  /** By row, then column. Gains and losses take their colours; NaN stays empty. */
  values: readonly ArrayLike<number>[];
  /** The text of a cell, shown where there is room for it. */
  formatCell: (value: number) => string;
  /** A cell in a sentence: spoken, and shown when the cell is chosen. */
  describeCell: (row: number, column: number) => string;
  /** In place of the colours of a loss and a gain. */
  inks?: readonly [string, string];
  /** Columns that would be narrower scroll sideways. */
  leastCellWidth?: number;
}

const ROW_HEIGHT = 32;
const CHARACTER_WIDTH = 6.2;

export function Heatmap(props: Props): ReactElement {
  const { summary, rows, columns, values, formatCell, describeCell, leastCellWidth = 0 } = props;
  const palette = usePalette();
  const [below, above] = props.inks ?? [palette.loss, palette.gain];
  const [room, setRoom] = useState(0);
  const width = Math.max(room, leastCellWidth * columns.length);
  const [chosen, setChosen] = useState<{ row: number; column: number } | null>(null);
  const cells = rows
    .flatMap((_, row) => columns.map((__, column) => ({ row, column, value: values[row]![column]! })))
    .filter(({ value }) => !Number.isNaN(value))
    .map((cell) => ({ ...cell, text: formatCell(cell.value) }));
  const strongest = Math.max(...cells.map(({ value }) => Math.abs(value))) || 1;
  const cellWidth = width / columns.length;
  const textFits = cells.every(({ text }) => text.length * CHARACTER_WIDTH <= cellWidth - 2);
  const shown = cells.find(({ row, column }) => row === chosen?.row && column === chosen.column);
  const place = (row: number, column: number): { left: number; top: number } => ({
    left: column * cellWidth,
    top: row * ROW_HEIGHT,
  });

  return (
    <Card role="group" aria-label={summary} style={styles.card}>
      <Inline top gap="xs">
        <View style={styles.rowLabels}>
          {rows.map((label, row) => (
            <Text key={row} variant="caption" tone="quiet" numberOfLines={1} style={styles.rowLabel}>
              {label}
            </Text>
          ))}
        </View>
        <ScrollView
          horizontal
          scrollEnabled={width > room}
          style={styles.fill}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        >
          <View style={{ width }}>
            <View style={styles.columnLabels}>
              {columns.map((label, column) => (
                <Text
                  key={column}
                  variant="axis"
                  tone="quiet"
                  align="center"
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {label}
                </Text>
              ))}
            </View>
            <View>
              <Svg width={width} height={rows.length * ROW_HEIGHT} aria-hidden>
                {cells.map(({ row, column, value }) => (
                  <Rect
                    key={`${row} ${column}`}
                    x={column * cellWidth + 1}
                    y={row * ROW_HEIGHT + 1}
                    width={Math.max(0, cellWidth - 2)}
                    height={ROW_HEIGHT - 2}
                    rx={space.xs}
                    fill={value < 0 ? below : value > 0 ? above : palette.quiet}
                    opacity={0.06 + 0.44 * Math.sqrt(Math.abs(value) / strongest)}
                  />
                ))}
              </Svg>
              {cells.map(({ row, column, text }) => (
                <Pressable
                  key={`${row} ${column}`}
                  role="button"
                  aria-label={describeCell(row, column)}
                  onPress={() => setChosen({ row, column })}
                  style={[styles.cell, place(row, column), { width: cellWidth }]}
                >
                  {textFits && <Text variant="axis">{text}</Text>}
                </Pressable>
              ))}
              {shown && (
                <View
                  style={[
                    styles.cell,
                    styles.ring,
                    place(shown.row, shown.column),
                    { width: cellWidth, borderColor: palette.text },
                  ]}
                />
              )}
              {shown && (
                <View
                  style={[
                    styles.readingSlot,
                    {
                      width: room,
                      left: Math.max(0, Math.min(width - room, (shown.column + 0.5) * cellWidth - room / 2)),
                    },
                    shown.row < rows.length / 2
                      ? { top: (shown.row + 1) * ROW_HEIGHT }
                      : { bottom: (rows.length - shown.row) * ROW_HEIGHT },
                  ]}
                >
                  <Card
                    testID="chart-reading"
                    style={[styles.reading, { boxShadow: `0 4px 16px ${palette.shadow}` }]}
                  >
                    <Text variant="small">{describeCell(shown.row, shown.column)}</Text>
                  </Card>
                </View>
              )}
            </View>
          </View>
        </ScrollView>
      </Inline>
      <Text variant="caption" tone="quiet" align="center">
        {t('heatmapHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: space.snug },
  fill: { flex: 1 },
  rowLabels: { paddingTop: space.lg, maxWidth: '25%' },
  rowLabel: { height: ROW_HEIGHT, lineHeight: ROW_HEIGHT },
  columnLabels: { height: space.lg, flexDirection: 'row', alignItems: 'center' },
  cell: { position: 'absolute', height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 2, borderRadius: space.xs, pointerEvents: 'none' },
  readingSlot: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  reading: { padding: space.sm, maxWidth: '100%' },
});
