import { deposit } from '../ledger/testing/build';
import { planChange } from '../ledgerChange/planChange';
import { applied, contextOf, flatHistory, FOUR_FOR_ONE, sharesHeld, SYMBOL } from '../splits/testing/market';
import { repeatRows } from './repeatRows';
import { datesOf, startOfYears } from './schedule';
import { MONTHLY } from './testing/monthly';

const flat = flatHistory(100, []);

function without(history, from, to) {
  const dates = history.dates.filter((day) => day < from || day > to);
  return { ...history, dates, close: dates.map(() => 100) };
}

function run(terms, until, histories = { [SYMBOL]: flat }, today = '2024-12-31') {
  const context = { ...contextOf([], {}), factsOf: (symbol) => ({ history: histories[symbol] }) };
  return repeatRows({ ...MONTHLY, ...terms }, until, { ...context, today, sample: false });
}

const lines = ({ rows }) =>
  rows.map((row) => `${row.date} ${row.amount ?? `${row.qty} ${row.symbol} at ${row.price}`}`);
const mix = (...weights) => weights.map((weightPct, index) => ({ symbol: 'ABC'[index], weightPct }));

test('the 31st comes back after a shorter month, also when the repeat is taken further', () => {
  const terms = { anchor: '2024-01-31', next: '2024-02-29', period: 'monthly' } as const;
  expect(datesOf(terms, '2024-04-29')).toEqual({ due: ['2024-02-29', '2024-03-31'], after: '2024-04-30' });
});

test.each([
  ['weekly', 257],
  ['monthly', 60],
  ['quarterly', 20],
  ['yearly', 5],
] as const)('five years hold the right number of %s dates', (period, count) => {
  const anchor = startOfYears(5, '2026-05-04');
  expect(datesOf({ anchor, next: anchor, period }, '2026-05-04').due).toHaveLength(count);
});

test('a weekend moves to the Monday, and the deposit goes first', () => {
  expect(lines(run({ anchor: '2024-06-01', next: '2024-06-01', fee: '5' }, '2024-06-01'))).toEqual([
    '2024-06-03 500',
    '2024-06-03 4.95 ALFA at 100.00',
  ]);
});

test('an amount is spread to the cent, on a day that all assets trade', () => {
  const histories = { A: flat, B: without(flat, '2024-02-01', '2024-02-01'), C: flat };
  expect(lines(run({ items: mix('33.33', '33.33', '33.33'), size: '100' }, '2024-02-01', histories))).toEqual(
    [
      '2024-02-02 100',
      '2024-02-02 0.3333 A at 100.00',
      '2024-02-02 0.3334 B at 100.00',
      '2024-02-02 0.3333 C at 100.00',
    ],
  );
});

test('whole shares leave out what buys none, and count it', () => {
  const result = run({ items: mix('90', '10'), fractional: false }, '2024-02-01', { A: flat, B: flat });
  expect(lines(result)).toEqual(['2024-02-01 500', '2024-02-01 4 A at 100.00']);
  expect(result).toMatchObject({ underOneShare: 1 });
});

test('a quantity deposits what it costs, and a sell deposits nothing', () => {
  const two = { sizedBy: 'qty', size: '2', fee: '1' };
  expect(lines(run(two, '2024-02-01'))).toEqual(['2024-02-01 201', '2024-02-01 2 ALFA at 100.00']);
  expect(lines(run({ ...two, type: 'sell' }, '2024-02-01'))).toEqual(['2024-02-01 2 ALFA at 100.00']);
});

test("dates after the last close wait, and so does today's", () => {
  expect(run({}, '2024-08-15')).toMatchObject({ next: '2024-07-01', waiting: 2 });
  expect(run({}, '2024-03-01', undefined, '2024-03-01')).toMatchObject({ next: '2024-03-01', waiting: 1 });
});

test.each([
  [
    { anchor: '2023-11-01', next: '2023-11-01' },
    flat,
    { reason: { code: 'beforeHistory', firstDay: '2024-01-02' } },
  ],
  [{}, without(flat, '2024-03-01', '2024-03-08'), { code: 'gap', day: '2024-03-01' }],
  [{}, { ...flat, currency: 'EUR' }, { reason: { code: 'otherCurrency' } }],
  [{}, undefined, { reason: { code: 'noHistory' } }],
  [{ fee: '500' }, flat, { code: 'underFee' }],
  [{ anchor: '1900-01-01', next: '1900-01-01', period: 'weekly' }, flat, { code: 'tooManyRows' }],
])('a repeat that cannot be made says why: %#', (terms, history, problem) => {
  expect(run(terms, '2024-06-01', { [SYMBOL]: history })).toMatchObject({ ok: false, problem });
});

test('buys before a split are as traded, and the planner joins it and the dividends', () => {
  const history = { ...flatHistory(100, [FOUR_FOR_ONE]), dividends: [{ date: '2024-05-15', amount: 1 }] };
  const context = contextOf([deposit('2024-01-02', 1)], { history });
  const result = run({ size: '400' }, '2024-04-01', { [SYMBOL]: history });
  expect(lines(result).filter((line) => line.includes(' at '))).toEqual([
    '2024-02-01 1 ALFA at 400.00',
    '2024-03-01 1 ALFA at 400.00',
    '2024-04-01 4 ALFA at 100.00',
  ]);
  const after = applied(context, planChange({ put: { transactions: result.rows } }, context).change);
  expect([sharesHeld(after), after.ledger.current.cash.toString()]).toEqual(['12', '13']);
});
