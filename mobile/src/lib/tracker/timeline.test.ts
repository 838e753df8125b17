import { periodsOf } from './log';
import { entry, revised, strategy } from './testing/builders';
import { buildTimeline, NO_FILTER, type TimelineFilter } from './timeline';

const log = [
  entry('observation', '2024-01-10', { text: 'Rates (10y) look high' }),
  entry('trade', '2024-02-03', { side: 'sell', symbol: 'BRVO' }),
  entry('reset', '2024-02-15'),
  entry('drift', '2024-02-20'),
  entry('fee', '2024-02-20'),
];
const target = revised(strategy(), '2024-02-20', { ALFA: 60, CHRL: 40 }, { seq: log[4].seq });

function outline(filter: Partial<TimelineFilter>): string {
  const { rows } = buildTimeline(periodsOf(target, log), { ...NO_FILTER, ...filter });
  const words = rows.map((row) => {
    if (row.kind === 'period') return `P${row.period.number}`;
    return row.kind === 'month' ? row.day.slice(0, 7) : row.event.type;
  });
  return words.join(' ');
}

test('newest first, by period and month, with a change of weights where it happened', () => {
  expect(outline({})).toBe('P2 2024-02 fee weights drift reset P1 2024-02 trade 2024-01 observation');
});

test('a month that spans two periods has two distinct keys', () => {
  const { rows, shown } = buildTimeline(periodsOf(target, log), NO_FILTER);
  expect([new Set(rows.map((row) => row.key)).size, shown]).toEqual([rows.length, 6]);
});

test('a filter leaves no heading without a row', () => {
  expect(outline({ types: ['trade', 'observation'], from: '2024-02-01' })).toBe('P1 2024-02 trade');
});

test('both ends of a date range are included', () => {
  expect(outline({ from: '2024-02-03', to: '2024-02-15' })).toBe('P2 2024-02 reset P1 2024-02 trade');
});

test('search takes every word literally, in any order and case', () => {
  expect(outline({ search: ' HIGH (10y ' })).toBe('P1 2024-01 observation');
  expect(outline({ search: 'brvo' })).toBe('P2 2024-02 weights P1 2024-02 trade');
  expect(outline({ search: '.*' })).toBe('');
});
