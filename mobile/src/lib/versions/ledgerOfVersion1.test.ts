import { buy, deposit, dividend, ledgerOf, plain, reset, sell, split } from '../ledger/testing/build';
import { withDefaults } from '../records/changes';
import { migrate } from './migrate';

const [JAN, FEB, MAR, APR] = ['2025-01-02', '2025-02-03', '2025-03-03', '2025-04-01'];

const upgraded = (...transactions) => migrate(withDefaults({ transactions }), 1);
const opened = (...transactions) => ledgerOf(...upgraded(...transactions).transactions);
const dusty = () => [
  deposit(JAN, 400),
  ...[1, 2, 3].map(() => buy(JAN, 'AAA', 10, 10)),
  split(FEB, 'AAA', '1:3'),
];

test('a ledger that sold 9.99999999 shares as all it had opens with none left, and the same cash', () => {
  const { current } = opened(...dusty(), sell(MAR, 'AAA', '9.99999999', 33));
  expect(plain(current)).toMatchObject({ cash: '430', realizedPnL: '30' });
  expect(current.positions.size).toBe(0);
});

test('only the sell that emptied the holding changes', () => {
  const rows = [
    ...dusty(),
    sell(MAR, 'AAA', 4, 33),
    buy(MAR, 'AAA', 1, 33),
    sell(APR, 'AAA', '6.99999999', 33),
  ];
  expect(upgraded(...rows).transactions).toEqual([...rows.slice(0, -1), { ...rows.at(-1), qty: '7' }]);
});

test('rows stay in the period that their dates put them in, whenever they were entered', () => {
  const rows = [deposit(JAN, 100), deposit(APR, 7), reset(MAR), deposit(FEB, 20), deposit(MAR, 1)];
  expect(opened(...rows).periods.map(({ cash }) => `${cash}`)).toEqual(['120', '8']);
});

test('a split on the day of a reset stays before it', () => {
  const { periods } = opened(deposit(JAN, 10), buy(JAN, 'AAA', 1, 10), reset(MAR), split(MAR, 'AAA', '2:1'));
  expect(`${periods[0]!.positions.get('AAA')!.qty}`).toBe('2');
});

test('an accepted dividend keeps its amount and learns its ex-date, and the owner is asked about the rest', () => {
  const accepted = { ...dividend(APR, 'AAA', 5), id: `dividend:AAA:${MAR}` };
  expect(upgraded(accepted)).toMatchObject({
    transactions: [{ ...accepted, exDate: MAR }],
    settings: { dividends: 'unasked' },
  });
  expect(upgraded().settings.dividends).toBe('cash');
});
