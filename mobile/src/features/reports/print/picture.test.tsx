import { printDocument } from './document';
import { WIDTH } from './drawing';
import { layOutPicture } from './picture';

const HEADING = { title: 'Wide', subtitle: '', mark: null };
const amount = (row: number, column: number) => `+$${row + 1},${100 + column}.00`;

function table(rows: number, columns: number) {
  const across = Array.from({ length: columns }, (_, column) => column);
  return {
    label: 'Years',
    columns: ['Year', ...across.map((column) => `S${column}`)],
    lines: Array.from({ length: rows }, (_, row) => ({
      cells: [`Y${row}`, ...across.map((column) => amount(row, column))],
    })),
  };
}

test.each([
  [3, 2],
  [33, 20],
  [100, 50],
])(
  '%i years of %i assets keep every figure whole, on paper and in a picture that a phone can hold',
  (rows, columns) => {
    const grid = table(rows, columns);
    const figures = grid.lines.flatMap(({ cells }) => cells.slice(1)).sort();
    expect(
      printDocument(HEADING, [grid])
        .match(/\+\$[\d,.]+/g)!
        .sort(),
    ).toEqual(figures);

    const { parts, width, height, scale } = layOutPicture(HEADING, [grid]);
    const drawn = parts.flatMap(({ marks }) => marks).filter((mark) => mark.text?.startsWith('+'));
    expect(drawn.map(({ text }) => text).sort()).toEqual(figures);
    expect(Math.max(...drawn.map(({ x }) => x))).toBeLessThan(WIDTH);
    expect(Math.min(...drawn.map(({ size }) => size * scale))).toBeGreaterThan(8);
    expect(Math.max(width, height) * scale).toBeLessThanOrEqual(8192);
    expect(width * height * scale ** 2).toBeLessThan(16_777_216);
  },
);
