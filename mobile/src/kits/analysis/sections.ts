import type { Day } from '@stock-research/market/day';

/** One input or figure, already in words. Labels are unique within a list. */
export interface Fact {
  label: string;
  value: string;
}

interface FactsSection {
  kind: 'facts';
  title: string;
  facts: Fact[];
}

/** The first column is a name; the others are figures, aligned right. */
export interface GridSection {
  kind: 'table';
  title: string;
  columns: string[];
  rows: string[][];
  total?: string[];
  /** Colours the figures as a heatmap: one signed number for each cell after the name. */
  heat?: number[][];
}

export interface LinesSection {
  kind: 'lines';
  title: string;
  days: readonly Day[];
  series: { label: string; values: ArrayLike<number> }[];
  formatTick(value: number): string;
}

interface NoteSection {
  kind: 'note';
  text: string;
}

/** A part of a printed report. All text is plain: the printer escapes it. */
export type ReportSection = FactsSection | GridSection | LinesSection | NoteSection;
