import { readTable } from '@stock-research/market/table/table';
import fc from 'fast-check';
import { replay, type Ledger } from '../ledger';
import {
  accepted,
  buy,
  cost,
  deposit,
  dividend,
  interest,
  ledgerOf,
  rename,
  reset,
  sell,
  split,
  withdraw,
  writeOff,
} from '../ledger/testing/build';
import { busyLedger } from '../ledger/testing/busyLedger';
import { writeLedgerFile } from '../ledgerFile/writeLedgerFile';
import { Decimal } from '../money';
import { transactionSchema } from '../records/transaction';
import { importText, planOf, read } from './testing/importText';

const FIGURES = ['qty', 'price', 'fee', 'amount', 'marketPrice', 'shares', 'perShare'];

/** Everything but ids, which are new on each device. */
function essenceOf({ rows, currency }: Ledger) {
  const plain = rows.map(({ tx, cash }) => {
    const { id, seq, ...fields } = transactionSchema.parse(tx);
    const exact = Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, FIGURES.includes(key) ? new Decimal(value).toString() : value]);
    return { ...Object.fromEntries(exact), cash: cash.toString() };
  });
  return { currency, rows: plain };
}

const everyKind = () =>
  ledgerOf(
    { ...deposit('2024-01-02', '999999999.99'), note: '=1+1' },
    {
      ...buy('2024-01-02', '0700', '1.234', '400.125', '4.5'),
      origin: { kind: 'lastClose', asOf: '2023-12-29T16:00:00-05:00' },
      marketPrice: '400.1',
      marketDay: '2023-12-29',
    },
    { ...buy('2024-02-03', 'BRK.B', '0.00000001', '1000000'), origin: { kind: 'typed' }, note: ' 007 ' },
    { ...sell('2024-03-04', '0700', 4, 101), note: 'two\r\nlines; "quoted", é' },
    split('2024-03-04', '0700', '4:1'),
    dividend('2024-04-05', '0700', '0.07'),
    { ...dividend('2024-04-06', 'BRK.B', '2.5'), exDate: '2024-04-06', shares: '10', perShare: '0.250' },
    { ...buy('2024-04-06', 'BRK.B', '0.5', 5), reinvests: '2024-04-06' },
    { ...dividend('2024-04-07', 'A', 3), symbol: undefined },
    interest('2024-04-08', '1.25'),
    cost('fee', '2024-04-08', 4),
    cost('tax', '2024-04-08', '-0.5', 'USD'),
    rename('2024-04-09', 'BRK.B', '007'),
    writeOff('2024-04-10', '007'),
    withdraw('2024-04-15', 100),
    reset('2024-05-16'),
    deposit('2023-01-13', 5),
  );

test('every kind of transaction comes back as it was', () => {
  const ledger = everyKind();
  expect(essenceOf(importText(writeLedgerFile(ledger, [])))).toEqual(essenceOf(ledger));
});

test('a spreadsheet finds no formula, time or number where there is text', () => {
  const text = writeLedgerFile(everyKind(), []);
  expect(text).toContain(",'=1+1,");
  expect(text).toContain(",split,'0700,,,,,4 for 1,USD,");
});

test('three decimals in the only figure raise no question, and the currency comes along', () => {
  const ledger = accepted(replay([deposit('2024-01-02', '1.234')], 'KWD'));
  const text = writeLedgerFile(ledger, []);
  expect(read(text).questions).toEqual({});
  expect(essenceOf(importText(text))).toEqual(essenceOf(ledger));
});

test('splits and dividends that the user kept out stay out', () => {
  const keptOut = [
    { kind: 'split', symbol: 'A', date: '2024-02-01', ratio: '1:10' },
    { kind: 'dividend', symbol: 'A', date: '2024-03-01' },
    { kind: 'statement', date: '2024-01-02', until: '2024-06-30' },
  ] as const;
  const dismissals = keptOut.map((dismissal) => ({ id: dismissal.kind, ...dismissal }));
  const text = writeLedgerFile(ledgerOf(deposit('2024-01-02', 1)), dismissals);
  expect(planOf(text).change.put!.dismissals).toMatchObject(keptOut);
});

test('any note comes back unchanged', () => {
  const notes = fc.oneof(
    fc.string({ unit: fc.constantFrom(...`'"=+-@,;#| \t\r\n1.aé`), minLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  );
  fc.assert(
    fc.property(notes, (note) => {
      const text = writeLedgerFile(ledgerOf({ ...deposit('2024-01-02', 1), note }), []);
      expect(importText(text).rows[0].tx.note).toBe(note);
    }),
    { seed: 3, numRuns: 500 },
  );
});

const DATE_SPELLINGS = {
  dmy: (day: string) => day.split('-').reverse().join('.'),
  mdy: (day: string) => new Date(day).toLocaleDateString('en-US', { timeZone: 'UTC' }),
  ymd: (day: string) => new Date(day).toLocaleDateString('en-GB', { timeZone: 'UTC', dateStyle: 'medium' }),
};

test('a file sorted and saved again by a spreadsheet gives the same ledger', () => {
  const saving = fc.record({
    ledger: fc.oneof(
      fc.constant(everyKind()),
      fc.integer({ min: 1, max: 60 }).map((count) => ledgerOf(...busyLedger(count))),
    ),
    separator: fc.constantFrom(',', ';', '\t'),
    decimalMark: fc.constantFrom('.', ','),
    dateOrder: fc.constantFrom('dmy', 'mdy', 'ymd'),
    newline: fc.constantFrom('\n', '\r\n', '\r\n\r\n'),
    title: fc.constantFrom('', 'My trades; 2024\n'),
    sortColumn: fc.nat(3),
  });
  fc.assert(
    fc.property(saving, ({ ledger, separator, decimalMark, dateOrder, newline, title, sortColumn }) => {
      const { headings, rows } = readTable(writeLedgerFile(ledger, []), { date: ['date'] }, ['date']).table;
      const respell = (cell: string) => {
        if (/^\d{4}-\d\d-\d\d$/.test(cell)) return DATE_SPELLINGS[dateOrder](cell);
        return /^-?\d+\.\d+$/.test(cell) ? String(Number(cell)).replace('.', decimalMark) : cell;
      };
      const sorted = rows
        .map(({ cells }) => cells)
        .sort((a, b) => b[sortColumn].localeCompare(a[sortColumn]));
      const lines = [headings, ...sorted].map((cells) =>
        cells.map((cell) => `"${respell(cell).replaceAll('"', '""')}"`).join(separator),
      );
      const imported = importText(title + lines.join(newline), { dateOrder, decimalMark });
      expect(essenceOf(imported)).toEqual(essenceOf(ledger));
    }),
    { seed: 3, numRuns: 100 },
  );
});
