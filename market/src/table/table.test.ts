import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellOf, datedRowsOnly, readTable } from './table';

const NAMES = { date: ['date', 'datum'], close: ['close', 'price'] };
const read = (text: string) => readTable(text, NAMES, ['date', 'close']);

function rowsOf(text: string) {
  const result = read(text);
  assert.ok(result.ok, JSON.stringify(result));
  const table = datedRowsOnly(result.table);
  return table.rows.map((row) => [
    row.line,
    cellOf(table, row, 'date').text,
    cellOf(table, row, 'close').text,
  ]);
}

const LAYOUTS = {
  semicolons: ['Date;Close\n1;2,5', [[2, '1', '2,5']]],
  'tabs, another order and case': ['CLOSE\tdatum\n2\t1', [[2, '1', '2']]],
  'a byte-order mark and quotes': ['\uFEFF"Date","Close"\n"1","2"', [[2, '1', '2']]],
  'a title with a stray quote': ['My "prices; 2024\n\nDate,Close\n1,2', [[4, '1', '2']]],
  'a separator hint': ['sep=;\r\nDate;Close\r\n1;2\r\n', [[3, '1', '2']]],
  'blank and empty rows': ['Date,Close\n\n,\n1,2\n \n', [[4, '1', '2']]],
  'old Mac line ends': ['Date,Close\r1,2\r', [[2, '1', '2']]],
  'mixed line ends': [
    'Date,Close\r\n1,"2"\r\n3,4\n',
    [
      [2, '1', '2'],
      [3, '3', '4'],
    ],
  ],
  'a header repeated by joining two files': ['Date,Close\nDate,Close\n1,2', [[3, '1', '2']]],
  'a stacked header': ['Price,Close\nTicker,A\nDate,\n1,2', [[4, '1', '2']]],
  'a row of units': ['Date,Close\n,USD\n1,2', [[3, '1', '2']]],
  'totals and a footnote': ['Date,Close\n1,2\nTotal,2\nSource: a vendor', [[2, '1', '2']]],
} as const;

for (const [layout, [text, rows]] of Object.entries(LAYOUTS)) {
  test(`reads ${layout}`, () => assert.deepEqual(rowsOf(text), rows));
}

const PROBLEMS = [
  [`Date,Close${'\n'.repeat(600_000)}`, { code: 'tooManyRows', limit: 500_000 }],
  [' \n', { code: 'empty' }],
  ['Date,Open\n1,2', { code: 'missingColumns', columns: ['close'], found: ['Date', 'Open'] }],
  ['Date,Close,close\n1,2,3', { code: 'repeatedColumn', line: 1, heading: 'Close' }],
  ['Date,Close\n1,2\n3,"4\n5,6', { code: 'brokenQuotes', line: 3 }],
] as const;

for (const [text, problem] of PROBLEMS) {
  test(`names the problem ${problem.code}`, () => assert.deepEqual(read(text), { ok: false, problem }));
}

test('marks a row that an unquoted decimal comma has widened', () => {
  const result = read('Date,Close,Note\n1,2,\n3,4,5,');
  assert.ok(result.ok);
  assert.deepEqual(
    result.table.rows.map((row) => row.overflows),
    [false, true],
  );
});

test('a long table keeps every row and its number, also where cells span lines', () => {
  const rows = Array.from({ length: 12_000 }, (_, index) => `${index},"a\r\nb"`);
  const found = rowsOf(['Date,Close', ...rows].join('\r\n'));
  assert.deepEqual(
    found,
    rows.map((_, index) => [index + 2, String(index), 'a\r\nb']),
  );
});
