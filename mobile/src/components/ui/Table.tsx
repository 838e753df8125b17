import type { ReactElement, ReactNode } from 'react';
import {
  PixelRatio,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type { Tone } from '@/constants/palette';
import { size, space, typeScale } from '@/constants/tokens';
import { Bar } from './Bar';
import { Card } from './Card';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Figure {
  text: string;
  tone?: Tone;
}

/** `heat` shades a printed cell as a heatmap would. */
export type Cell = string | (Figure & { below?: ReactNode; heat?: number });

export interface Line {
  cells: readonly Cell[];
  /** Bold, on the field colour. */
  total?: boolean;
  /** Drawn as a diverging bar under the first figure. */
  bar?: number;
  /** Makes the first cell a link. */
  onPress?: () => void;
}

/** One table, for the screen and for print. */
export interface Grid {
  label: string;
  /** The first column is words, on the left; the others are figures, on the right. */
  columns: readonly string[];
  lines: readonly Line[];
}

const CHARACTER_WIDTH = typeScale.small.fontSize * 0.6;
const LONGEST_UNBROKEN = 18;
const SMALLEST_TEXT = typeScale.axis.fontSize / typeScale.small.fontSize;
/** The page's margins, the card's border and a line's padding. */
const BESIDE_COLUMNS = 2 * (space.md + 1 + space.sm);

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'string' ? cell : (cell?.text ?? '');
/** A symbol's capitals are wider than figures. */
const lengthOf = (word: string): number => word.length * (/^[A-Z.-]+$/.test(word) ? 1.3 : 1);
const longestWord = (text: string): number => Math.max(...text.split(' ').map(lengthOf));

/** Figures never wrap; headings and words may. */
function textWidths({ columns, lines }: Grid): number[] {
  return columns.map((heading, index) => {
    const lengths = lines.map((line) => {
      const text = textOf(line.cells[index]);
      return /\d/.test(text) && text.length <= LONGEST_UNBROKEN ? text.length : longestWord(text);
    });
    const characters = Math.min(LONGEST_UNBROKEN, Math.max(longestWord(heading), ...lengths));
    return characters * CHARACTER_WIDTH * PixelRatio.getFontScale();
  });
}

/** A table that is a little too wide has smaller text. A wider one scrolls sideways. */
function textScale(widths: readonly number[], windowWidth: number): number {
  const room = windowWidth - BESIDE_COLUMNS - widths.length * space.sm;
  const fitting = room / widths.reduce((total, width) => total + width, 0);
  return fitting < SMALLEST_TEXT ? 1 : Math.min(1, fitting);
}

export function Table(props: Grid): ReactElement {
  const { label, columns, lines } = props;
  const { border, field, gain, loss } = usePalette();
  const widths = textWidths(props);
  const shrink = textScale(widths, useWindowDimensions().width);
  const smaller = (fontSize: number): TextStyle | undefined =>
    shrink < 1 ? { fontSize: fontSize * shrink } : undefined;
  const bars = lines.map((line) => line.bar ?? 0);
  const scale = [Math.min(0, ...bars), Math.max(0, ...bars)] as const;
  const column = (index: number): ViewStyle => ({
    width: widths[index]! * shrink + space.sm,
    flexGrow: index === 0 ? 2 : 1,
  });
  return (
    <Card flush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroll}>
        <View role="table" aria-label={label} style={styles.scroll}>
          <View role="row" style={styles.line}>
            {columns.map((heading, index) => (
              <View key={index} role="columnheader" style={[styles.cell, column(index)]}>
                <Text
                  variant="caption"
                  tone="quiet"
                  align={index === 0 ? 'left' : 'right'}
                  style={smaller(typeScale.caption.fontSize)}
                >
                  {heading}
                </Text>
              </View>
            ))}
          </View>
          {lines.map((line, lineIndex) => (
            <View
              key={lineIndex}
              role="row"
              style={[
                styles.line,
                styles.ruled,
                { borderColor: border },
                line.total && { backgroundColor: field },
              ]}
            >
              {line.cells.map((cell, index) => (
                <View key={index} role="cell" style={[styles.cell, column(index)]}>
                  <CellContent
                    cell={cell}
                    line={line}
                    first={index === 0}
                    style={smaller(typeScale.small.fontSize)}
                  />
                  {index === 1 && line.bar !== undefined && (
                    <View style={styles.bar}>
                      <Bar scale={scale} to={line.bar} color={line.bar < 0 ? loss : gain} height={space.xs} />
                    </View>
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

function CellContent(props: { cell: Cell; line: Line; first: boolean; style?: TextStyle }): ReactElement {
  const { cell, line, first, style } = props;
  const { text, tone, below } = typeof cell === 'string' ? { text: cell } : cell;
  const onPress = first ? line.onPress : undefined;
  const words = (
    <Text
      variant={first || line.total ? 'smallStrong' : 'small'}
      tone={onPress ? 'accent' : tone}
      align={first ? 'left' : 'right'}
      style={style}
    >
      {text}
    </Text>
  );
  return (
    <>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.link}>
          {words}
        </Touchable>
      ) : (
        words
      )}
      {below}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  line: { flexDirection: 'row', paddingHorizontal: space.sm },
  ruled: { borderTopWidth: 1 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm + 2,
    gap: space.xs,
  },
  bar: { paddingTop: space.xs },
  link: { minHeight: size.touch, justifyContent: 'center', marginVertical: -(space.sm + 2) },
});
