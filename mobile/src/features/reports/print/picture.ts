import type { Fact } from '@/components/ui/Facts';
import { type Cell, type Grid, textOf } from '@/components/ui/Table';
import { LIGHT } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import type { ReportSection } from '@/kits/results/sections';
import { drawChart } from './chart';
import type { ReportHeading } from './document';
import {
  CHARACTER_EMS,
  columnLengths,
  type Drawing,
  fitToPage,
  shadesOf,
  type Shape,
  WIDTH,
  type Words,
} from './drawing';

const MARGIN = 32;
const TEXT_SIZE = 12;
const TITLE_SIZE = 22;
const LINE = 18;
const ROW = 22;
const HEADING = 44;
/** A longer report flows into more columns. */
const TALLEST_COLUMN = 4500;

/** An iPhone refuses a larger canvas, and a longer side exceeds many phones' textures. */
const MOST_PIXELS = 16_000_000;
const LONGEST_SIDE = 8192;
const SHARPEST_SCALE = 2;

const ink = (text: string, x: number, y: number, more?: Partial<Words>): Words => ({
  text,
  x,
  y,
  size: TEXT_SIZE,
  color: LIGHT.text,
  ...more,
});
const rule = (y: number): Shape => ({ path: `M0,${y}H${WIDTH}`, stroke: LIGHT.border });
const box = (x: number, y: number, width: number, height: number): string =>
  `M${x},${y}h${width}v${height}h${-width}z`;

function wrap(text: string, characters: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/\s+/)) {
    if (lines.length > 0 && lines.at(-1)!.length + word.length < characters)
      lines[lines.length - 1] += ` ${word}`;
    else lines.push(word);
  }
  return lines;
}

const CHARACTERS = Math.floor(WIDTH / (TEXT_SIZE * CHARACTER_EMS));

function drawNote(text: string): Drawing {
  const marks = wrap(text, CHARACTERS).map((line, at) =>
    ink(line, 0, (at + 1) * LINE, { color: LIGHT.quiet }),
  );
  return { height: marks.length * LINE + space.xs, marks };
}

function drawFacts(facts: readonly Fact[]): Drawing {
  const marks: Drawing['marks'] = [];
  let y = 0;
  for (const { label, value } of facts) {
    const lines = wrap(value, CHARACTERS - label.length - 4);
    marks.push(ink(label, 0, y + LINE - 2, { color: LIGHT.quiet }));
    marks.push(
      ...lines.map((line, at) => ink(line, WIDTH, y + (at + 1) * LINE - 2, { anchor: 'end', bold: true })),
    );
    y += ROW + (lines.length - 1) * LINE;
    marks.push(rule(y));
  }
  return { height: y, marks };
}

function drawTable(grid: Grid): Drawing {
  const lengths = columnLengths(grid);
  const characterWidth = WIDTH / lengths.reduce((a, b) => a + b);
  const fontSize = Math.min(TEXT_SIZE, characterWidth / CHARACTER_EMS);
  let edge = 0;
  const rights = lengths.map((length) => (edge += length * characterWidth));
  const shadeOf = shadesOf(grid);
  function drawRow(cells: readonly Cell[], y: number, style: Partial<Words>): Drawing['marks'] {
    return cells.flatMap((cell, at): Drawing['marks'] => {
      const shade = shadeOf(cell);
      const width = lengths[at]! * characterWidth;
      const color = typeof cell !== 'string' && cell.tone ? { color: LIGHT[cell.tone] } : {};
      const place = at === 0 ? { x: space.xs } : ({ x: rights[at]! - space.xs, anchor: 'end' } as const);
      return [
        ...(shade
          ? [{ path: box(rights[at]! - width, y, width, ROW), fill: shade.color, opacity: shade.opacity }]
          : []),
        ink(textOf(cell), 0, y + ROW - 7, { size: fontSize, ...style, ...color, ...place }),
      ];
    });
  }
  const marks = [{ cells: grid.columns, total: false }, ...grid.lines].flatMap(({ cells, total }, row) => [
    ...(total ? [{ path: box(0, row * ROW, WIDTH, ROW), fill: LIGHT.field }] : []),
    ...drawRow(cells, row * ROW, row === 0 ? { color: LIGHT.quiet } : { bold: total }),
    rule((row + 1) * ROW),
  ]);
  return { height: (grid.lines.length + 1) * ROW, marks };
}

function drawHeading({ title, subtitle, mark }: ReportHeading): Drawing {
  const floor = TITLE_SIZE + 2 * LINE;
  return {
    height: floor + space.xs,
    marks: [
      ink(title, 0, TITLE_SIZE, { size: TITLE_SIZE, bold: true }),
      ink(subtitle, 0, TITLE_SIZE + ROW, { color: LIGHT.quiet }),
      ink(mark ?? '', WIDTH, TITLE_SIZE + ROW, { color: LIGHT.warning, bold: true, anchor: 'end' }),
      { path: box(0, floor, WIDTH, size.stripe), fill: LIGHT.accent },
    ],
  };
}

/** A section's title, where it has one, and its content. */
function drawSection(section: ReportSection): Drawing[] {
  if (typeof section === 'string') return [drawNote(section)];
  const title = ink(section.label.toUpperCase(), 0, HEADING - space.sm, { color: LIGHT.quiet, bold: true });
  const content =
    'facts' in section
      ? drawFacts(section.facts)
      : 'days' in section
        ? drawChart(section)
        : drawTable(section);
  return [{ height: HEADING, marks: [title] }, content];
}

export interface Picture {
  width: number;
  height: number;
  /** Pixels to a unit of the layout. */
  scale: number;
  parts: (Drawing & { x: number; y: number })[];
}

/** The whole report on one sheet, within what a phone can capture. */
export function layOutPicture(heading: ReportHeading, sections: readonly ReportSection[]): Picture {
  const blocks = sections.flatMap(fitToPage).map(drawSection);
  const heightOf = (drawings: Drawing[]): number => drawings.reduce((sum, { height }) => sum + height, 0);
  const total = heightOf(blocks.flat());
  const columnHeight = total / Math.ceil(total / TALLEST_COLUMN);
  const header = { ...drawHeading(heading), x: MARGIN, y: MARGIN };
  const top = MARGIN + header.height;

  const parts = [header];
  let [column, y, done] = [0, top, 0];
  for (const block of blocks) {
    // A note stays with the section above it.
    if (block.length > 1 && done + heightOf(block) / 2 > (column + 1) * columnHeight)
      [column, y] = [column + 1, top];
    for (const drawing of block) {
      parts.push({ ...drawing, x: MARGIN + column * (WIDTH + MARGIN), y });
      y += drawing.height;
    }
    done += heightOf(block);
  }
  const width = MARGIN + (column + 1) * (WIDTH + MARGIN);
  const height = Math.max(...parts.map((part) => part.y + part.height)) + MARGIN;
  const scale = Math.min(
    SHARPEST_SCALE,
    LONGEST_SIDE / Math.max(width, height),
    Math.sqrt(MOST_PIXELS / (width * height)),
  );
  return { width, height, scale, parts };
}
