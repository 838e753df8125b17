import { addDays } from '@stock-research/market/day';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlainRows } from './plainRows';
import { readPriceFile } from './priceFile';
import { readAnyRows, readWrittenPrices } from './writtenPrices';

const read = (...lines: string[]) => readPriceFile(lines.join('\n'), 'daily', '2026-01-01');

test('newest first, with currency signs, scaled volumes and null rows', () => {
  const { times, close, volume, splits, dividends } = read(
    'Date,Close/Last,Vol.',
    '01/16/2024,"$1,012.50",1.5M',
    '01/15/2024,null,null',
    '01/12/2024,$998,20K',
  );
  assert.deepEqual(
    { times, close, volume, splits, dividends },
    {
      times: ['2024-01-12', '2024-01-16'],
      close: [998, 1012.5],
      volume: [20_000, 1_500_000],
      splits: null,
      dividends: null,
    },
  );
});

test('beside a split coefficient, closes are as traded and get adjusted', () => {
  const prices = read(
    'date,close,volume,dividend_amount,split_coefficient',
    '2024-01-02,400,10,2,1',
    '2024-01-03,101,50,0,4',
  );
  assert.deepEqual(
    [prices.close, prices.volume],
    [
      [100, 101],
      [40, 50],
    ],
  );
  assert.deepEqual(prices.splits, [{ date: '2024-01-03', ratio: '4:1' }]);
  assert.deepEqual(prices.dividends, [{ date: '2024-01-02', amount: 2 }]);
});

test('beside Stock Splits, closes stay and dividends are put back as paid', () => {
  const prices = read('Date,Close,Dividends,Stock Splits', '2024-01-02,100,0.5,0', '2024-01-03,101,0,4');
  assert.deepEqual(prices.close, [100, 101]);
  assert.deepEqual(prices.dividends, [{ date: '2024-01-02', amount: 2 }]);
});

test('a split on a day without a price still counts', () => {
  const prices = read('date,close,splitFactor', '2024-01-02,10,1', '2024-01-03,,0.1', '2024-01-04,99,1');
  assert.deepEqual(prices.close, [100, 99]);
});

test('a jump in Close ÷ Adj Close is a split', () => {
  const prices = read(
    'Date,Close,Adj Close,splitFactor',
    '2024-01-02,150,90,',
    '2024-01-03,101,90.9,',
    '2024-01-04,100,90,',
  );
  assert.deepEqual(prices.splits, [{ date: '2024-01-03', ratio: '3:2' }]);
  assert.deepEqual(prices.close, [100, 101, 100]);
});

test('a crash, a special dividend and a rounded Adj Close are not splits', () => {
  for (const [before, after] of [
    ['100,90', '50,45'],
    ['100,79', '79,79'],
    ['1,0.02', '1,0.04'],
  ]) {
    const rows = [`2024-01-02,${before}`, `2024-01-03,${after}`, `2024-01-04,${after}`];
    assert.equal(read('Date,Close,Adj Close', ...rows).splits, null);
  }
});

test('the order of the rows settles dates that no single one does', () => {
  assert.equal(read('Date,Close', '11/01/2024,1', '12/01/2024,1', '01/02/2024,1').times[0], '2024-01-11');
});

test('intraday bars keep their offset, or a time from its own column', () => {
  const timesOf = (text: string) => readPriceFile(text, 'intraday', '2026-01-01').times;
  assert.deepEqual(timesOf('Datetime,Close\n2024-01-02 23:30:00-05:00,1'), ['2024-01-02T23:30:00-05:00']);
  assert.deepEqual(timesOf('<DATE>,<TIME>,<CLOSE>\n20240102,093500,1'), ['2024-01-02T09:35:00']);
});

for (const header of [
  'Datum,Laatste',
  'Data,Zamknięcie',
  'Data,Zamkniecie',
  'As Of,NAV',
  'Date,Valeur liquidative',
  'Data,Chiusura',
  'Dato,Sluttkurs',
  'Дата,Цена',
  'Päivämäärä,Päätöskurssi',
]) {
  test(`reads ${header}`, () => assert.deepEqual(read(header, '2024-01-02,12.5').close, [12.5]));
}

const REFUSALS: [cause: RegExp, line: number | undefined, text: string][] = [
  [/could be 2024-02-01 or 2024-01-02/, 2, 'Date,Close\n01/02/2024,1\n01/03/2024,2'],
  [/decimals or thousands/, 2, 'Date;Close\n2024-01-02;1.234'],
  [
    /"2,5" under "Close" is not a number written like "1.5" on line 2/,
    3,
    'Date;Close\n2024-01-02;1.5\n2024-01-03;2,5',
  ],
  [/is not a date/, 3, 'Date,Close\n2024-01-02,1\n2024-02-30,1'],
  [/also on line 2/, 3, 'Date,Close\n2024-01-02,1\n2024-01-02,2'],
  [/second symbol/, 3, 'Date,Ticker,Close\n2024-01-02,A,1\n2024-01-03,B,2'],
  [/more cells/, 2, 'Date,Close\n2024-01-02,1,5'],
  [/cut off/, 2, 'Date,High,Low,Close,Volume\n2024-01-02,131,129,13'],
  [/below zero/, 2, 'Date,Close\n2024-01-02,-1'],
  [/close column/, undefined, 'Date,Open\n2024-01-02,1'],
  [/no row has a price/, undefined, 'Date,Close'],
];

for (const [message, line, text] of REFUSALS) {
  test(`refuses with ${message}`, () => assert.throws(() => read(text), { message, line }));
}

test('a file saved again in any usual way gives the same bars', () => {
  const saving = fc.record({
    cents: fc.array(fc.integer({ min: 1, max: 999_999_999 }), { minLength: 14, maxLength: 30 }),
    separator: fc.constantFrom(',', ';', '\t'),
    locale: fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR'),
    month: fc.constantFrom('2-digit', 'short', 'long'),
    newline: fc.constantFrom('\n', '\r\n', '\n\n'),
    title: fc.constantFrom('', 'Daily prices, 2024\n'),
    newestFirst: fc.boolean(),
  });
  fc.assert(
    fc.property(saving, ({ cents, separator, locale, month, newline, title, newestFirst }) => {
      const days = cents.map((_, index) => addDays('2024-02-25', index));
      const rows = cents.map((price, index) => [
        new Date(days[index]!).toLocaleDateString(locale, {
          day: '2-digit',
          month,
          year: 'numeric',
          timeZone: 'UTC',
        }),
        (price / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
      ]);
      const lines = [['DATE', 'close'], ...(newestFirst ? rows.reverse() : rows)].map((cells) =>
        cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
      );
      const written = readWrittenPrices(title + lines.join(newline), 'daily', '2026-01-01');
      assert.deepEqual(
        written.rows.map(({ time, bar }) => [time, bar.c]),
        cents.map((price, index) => [days[index], price / 100]),
      );
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('the quick reader gives the rows of the full one, or leaves the file to it', () => {
  const figure = fc.oneof(
    { weight: 30, arbitrary: fc.double({ min: 0.001, max: 1e6, noNaN: true }).map(String) },
    { weight: 9, arbitrary: fc.constantFrom('0', '0.0', '1', '2', '1.234', '007', '', 'null') },
    fc.constantFrom('-1', '1e3', ' 5', '"1,5"', 'x', '1,1'),
  );
  const file = fc.record({
    title: fc.constantFrom('', 'Prices\n', '\n# Note\n'),
    others: fc.shuffledSubarray([
      'Open',
      'High',
      'Low',
      'Adj Close',
      'Volume',
      'Dividends',
      'Stock Splits',
      'X',
    ]),
    rows: fc.array(fc.array(figure, { minLength: 9, maxLength: 9 }), { minLength: 1, maxLength: 6 }),
    clock: fc.constantFrom('', ' 00:00:00-05:00', 'T23:00:00Z'),
    newline: fc.constantFrom('\n', '\r\n'),
    ending: fc.constantFrom('', '\n', '\nTotal,5'),
  });
  let quick = 0;
  fc.assert(
    fc.property(file, ({ title, others, rows, clock, newline, ending }) => {
      const lines = rows.map((cells, index) => [
        addDays('2024-02-27', index) + clock,
        ...cells.slice(0, others.length + 1),
      ]);
      const text = title + [['Date', 'Close', ...others], ...lines].join(newline) + ending;
      const plain = readPlainRows(text);
      if (!plain) return;
      quick += 1;
      assert.deepEqual(plain.rows, readAnyRows(text, 'daily', '2026-01-01').rows);
    }),
    { seed: 1, numRuns: 300 },
  );
  assert.ok(quick > 80, `only ${quick} files were plain`);
});
