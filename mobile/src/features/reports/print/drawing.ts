import { type Cell, type Grid, textOf } from '@/components/ui/Table';
import { LIGHT } from '@/constants/palette';
import type { ReportSection } from '@/kits/results/sections';
import { t } from '../strings';

/** The width that a chart or a picture's column is laid out for. */
export const WIDTH = 700;

/** A figure's width in the widest usual system font, as a share of its size. */
export const CHARACTER_EMS = 0.63;

const STRONGEST_HEAT = 0.45;

export interface Words {
  text: string;
  x: number;
  y: number;
  size: number;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  bold?: boolean;
}

export interface Shape {
  path: string;
  fill?: string;
  opacity?: number;
  stroke?: string;
  dashed?: boolean;
}

/** A part of a report, placed but not yet painted. */
export interface Drawing {
  height: number;
  marks: (Words | Shape)[];
}

/** How to shade each cell of a table; null for one that has no heat. */
export function shadesOf({ lines }: Grid): (cell: Cell) => { color: string; opacity: number } | null {
  const heatOf = (cell: Cell): number => (typeof cell === 'string' ? 0 : (cell.heat ?? 0));
  const strongest = Math.max(...lines.map(({ cells }) => Math.max(...cells.map(heatOf).map(Math.abs))));
  return (cell) => {
    const heat = heatOf(cell);
    return heat
      ? { color: heat < 0 ? LIGHT.loss : LIGHT.gain, opacity: (STRONGEST_HEAT * Math.abs(heat)) / strongest }
      : null;
  };
}

/** In characters, with the gap to the next column. */
export function columnLengths({ columns, lines }: Grid): number[] {
  return columns.map(
    (heading, at) => 2 + Math.max(heading.length, ...lines.map(({ cells }) => textOf(cells[at]).length)),
  );
}

/** What fits across a page in the smallest type. */
const MOST_CHARACTERS = 124;

/** A table too wide for the page continues in further ones, each with the first column, so that no figure is cut or dropped. */
export function fitToPage(section: ReportSection): ReportSection[] {
  if (typeof section === 'string' || !('lines' in section)) return [section];
  const [names = 0, ...lengths] = columnLengths(section);
  const blocks: number[][] = [];
  let used = Infinity;
  lengths.forEach((length, at) => {
    if (used + length > MOST_CHARACTERS) {
      blocks.push([0]);
      used = names;
    }
    blocks.at(-1)!.push(at + 1);
    used += length;
  });
  if (blocks.length <= 1) return [section];
  return blocks.map((block, at) => ({
    label: t('tablePart', { label: section.label, part: at + 1, parts: blocks.length }),
    columns: block.map((column) => section.columns[column]!),
    lines: section.lines.map((line) => ({ ...line, cells: block.map((column) => line.cells[column] ?? '') })),
  }));
}
