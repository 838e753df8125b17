import type { Fact } from '@/components/ui/Facts';
import { type Cell, type Grid, type Line, textOf } from '@/components/ui/Table';
import { LIGHT, tint } from '@/constants/palette';
import type { ReportSection, Timeline } from '@/kits/results/sections';
import { drawChart } from './chart';
import { fitToPage, shadesOf, WIDTH } from './drawing';
import { markup, type Markup } from './markup';

const MOST_FACTS_IN_ONE_COLUMN = 6;

const STYLE = markup`
  @page { margin: 14mm; }
  body { margin: 0; color: ${LIGHT.text}; font: 12px/1.45 system-ui, sans-serif; font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { padding-bottom: 10px; border-bottom: 3px solid ${LIGHT.accent}; }
  h1 { margin: 0; font-size: 22px; }
  h2 { margin: 20px 0 6px; color: ${LIGHT.quiet}; font-size: 11px; letter-spacing: 0.8px; text-transform: uppercase; }
  p { margin: 8px 0 0; color: ${LIGHT.quiet}; }
  mark { margin-left: 8px; padding: 2px 8px; border: 1px solid; border-radius: 12px; background: none;
    color: ${LIGHT.warning}; font-weight: 600; }
  section, tr, dl div { break-inside: avoid; }
  dl { margin: 0; }
  .long { display: grid; grid-template-columns: 1fr 1fr; column-gap: 32px; }
  dl div { display: flex; justify-content: space-between; gap: 12px; }
  dt, thead th { color: ${LIGHT.quiet}; font-weight: 400; }
  dd { margin: 0; font-weight: 600; text-align: right; }
  table { width: 100%; border-collapse: collapse; font-size: 11px; }
  th, td, dl div { padding: 5px 6px; border-bottom: 1px solid ${LIGHT.border}; }
  th, td { overflow-wrap: normal; text-align: right; }
  th:first-child { text-align: left; }
  .total { background: ${LIGHT.field}; font-weight: 700; }
  .dense { font-size: 8px; }
  .dense th, .dense td { padding: 5px 3px; }`;

/** More characters than this in one line of a table would run off the page at the usual size. */
const ROOMY_LINE_LENGTH = 84;

function tableMarkup(grid: Grid): Markup {
  const { columns, lines } = grid;
  const shadeOf = shadesOf(grid);
  function background(cell: Cell): string {
    const shade = shadeOf(cell);
    return shade ? tint(shade.color, shade.opacity) : 'none';
  }
  const row = ({ cells: [name, ...figures], total }: Line): Markup =>
    markup`<tr class="${total ? 'total' : ''}"><th>${textOf(name)}</th>${figures.map(
      (cell) => markup`<td style="background: ${background(cell)}">${textOf(cell)}</td>`,
    )}</tr>`;
  const dense = lines.some(({ cells }) => cells.map(textOf).join('  ').length > ROOMY_LINE_LENGTH);

  return markup`
    <table class="${dense ? 'dense' : ''}">
      <thead><tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr></thead>
      <tbody>${lines.map(row)}</tbody>
    </table>`;
}

function chartMarkup(timeline: Timeline): Markup {
  const { height, marks } = drawChart(timeline);
  const painted = marks.map((mark) =>
    'text' in mark
      ? markup`<text x="${mark.x}" y="${mark.y}" font-size="${mark.size}" fill="${mark.color}" text-anchor="${mark.anchor ?? 'start'}">${mark.text}</text>`
      : markup`<path d="${mark.path}" fill="${mark.fill ?? 'none'}" opacity="${mark.opacity ?? 1}" stroke="${mark.stroke ?? 'none'}"
          stroke-dasharray="${mark.dashed ? '4 4' : 'none'}" stroke-linejoin="round"/>`,
  );
  return markup`<svg viewBox="0 0 ${WIDTH} ${height}">${painted}</svg>`;
}

function factsMarkup(facts: readonly Fact[]): Markup {
  const pairs = facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return markup`<dl class="${facts.length > MOST_FACTS_IN_ONE_COLUMN ? 'long' : ''}">${pairs}</dl>`;
}

function sectionMarkup(section: ReportSection): Markup {
  if (typeof section === 'string') return markup`<p>${section}</p>`;
  const content =
    'facts' in section
      ? factsMarkup(section.facts)
      : 'days' in section
        ? chartMarkup(section)
        : tableMarkup(section);
  return markup`<section><h2>${section.label}</h2>${content}</section>`;
}

export interface ReportHeading {
  title: string;
  subtitle: string;
  /** A warning beside the subtitle, such as that the prices are samples. */
  mark: string | null;
}

/** A whole page for a printer, always in the light colours. It loads nothing and runs no script. */
export function printDocument(
  { title, subtitle, mark }: ReportHeading,
  sections: readonly ReportSection[],
): string {
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${STYLE}</style>
      </head>
      <body>
        <header><h1>${title}</h1><p>${subtitle}${mark === null ? '' : markup`<mark>${mark}</mark>`}</p></header>
        ${sections.flatMap(fitToPage).map(sectionMarkup)}
      </body>
    </html>`.markup;
}
