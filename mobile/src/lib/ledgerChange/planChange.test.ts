import { accepted, buy, deposit, dividend, rename, reset, sell, writeOff } from '../ledger/testing/build';
import { contextOf, flatHistory, FOUR_FOR_ONE, SYMBOL } from '../splits/testing/market';
import { planChange } from './planChange';

const cash = deposit('2024-01-02', 10_000);
const bought = buy('2024-02-01', SYMBOL, 10, 400);

test('new rows are entered last, in the order given, and an edit keeps its place', () => {
  const sold = sell('2024-02-02', SYMBOL, 11, 400);
  const transactions = [buy('2024-02-02', SYMBOL, 1, 400), { ...cash, seq: 99 }, sold];
  const { change, preview } = planChange({ put: { transactions } }, contextOf([cash, bought], {}));
  expect(change.put!.transactions!.map(({ seq }) => seq)).toEqual([bought.seq + 1, cash.seq, bought.seq + 2]);
  expect(accepted(preview).current.positions.size).toBe(0);
});

test('other records and settings pass through, and a first change may choose the currency', () => {
  const dismissals = [{ id: 'no', kind: 'dividend', symbol: SYMBOL, date: '2024-02-01' } as const];
  const draft = { put: { transactions: [cash], dismissals }, settings: { baseCurrency: 'JPY' } };
  const { change, preview } = planChange(draft, contextOf([], {}));
  expect(change).toMatchObject({ put: { dismissals }, settings: { baseCurrency: 'JPY' } });
  expect(accepted(preview).currency).toBe('JPY');
});

test('a recheck alone records what the source reports', () => {
  const context = contextOf([cash, bought], { history: flatHistory(100, [FOUR_FOR_ONE]) });
  expect(planChange({ recheck: [SYMBOL] }, context).change.put!.transactions).toMatchObject([FOUR_FOR_ONE]);
});

describe('putting the money first', () => {
  const DAY = '2024-02-01';
  const plan = (rows, edited, moneyFirst) =>
    planChange({ put: { transactions: [edited] } }, contextOf(rows, {}), { moneyFirst });
  const typesOf = ({ preview }) => accepted(preview).rows.map(({ tx }) => tx.type);

  test('is offered where only the order within a day is in the way, and moves no sell that need not move', () => {
    const rows = [deposit(DAY, 1000), buy(DAY, SYMBOL, 9, 92), sell(DAY, SYMBOL, 1, 92), deposit(DAY, 1000)];
    const raised = { ...rows[1], qty: '13' };
    expect(plan(rows, raised, false)).toMatchObject({ moneyFirst: 'offered', preview: { ok: false } });
    expect(typesOf(plan(rows, raised, true))).toEqual(['deposit', 'deposit', 'buy', 'sell']);
  });

  test('moves a sell where that pays for the buy', () => {
    const rows = [
      deposit('2024-01-02', 100),
      buy('2024-01-02', 'OLD', 1, 90),
      buy(DAY, SYMBOL, 1, 5),
      sell(DAY, 'OLD', 1, 90),
    ];
    expect(typesOf(plan(rows, { ...rows[2], qty: '20' }, true)).slice(2)).toEqual(['sell', 'buy']);
  });

  test('is not offered where the day would still end short', () => {
    const rows = [deposit(DAY, 1000), buy(DAY, SYMBOL, 9, 92), deposit(DAY, 100)];
    expect(plan(rows, { ...rows[1], qty: '13' }, true).moneyFirst).toBeUndefined();
  });
});

test.each([
  ['a dividend of a symbol that was never held', dividend('2024-03-01', 'OTHER', 5), 1],
  ['a dividend from before the first buy', dividend('2024-01-15', SYMBOL, 5), 1],
  ['a dividend after the holding was sold', dividend('2024-03-01', SYMBOL, 5), 0],
  ['a write-off after the holding was sold', writeOff('2024-03-01', SYMBOL), 1],
  ['a write-off while it is held', writeOff('2024-02-02', 'KEPT'), 0],
])('%s is remarked on only if it has no holding', (_, row, count) => {
  const rows = [cash, bought, buy('2024-02-01', 'KEPT', 1, 1), sell('2024-02-20', SYMBOL, 10, 400)];
  expect(planChange({ put: { transactions: [row] } }, contextOf(rows, {})).unheld).toHaveLength(count);
});

test('a split joins the period whose trade is edited, and the same split joins a later period too', () => {
  const facts = { history: flatHistory(100, [FOUR_FOR_ONE]) };
  const rows = [cash, bought, reset('2024-06-03'), deposit('2024-01-02', 400)];
  const edit = planChange({ put: { transactions: [{ ...bought, note: 'Edited' }] } }, contextOf(rows, facts));
  const added = planChange(
    { put: { transactions: [buy('2024-02-01', SYMBOL, 1, 400)] } },
    contextOf([...rows, ...edit.splits], facts),
  );
  expect(accepted(added.preview).periods.map(({ positions }) => `${positions.get(SYMBOL)?.qty}`)).toEqual([
    '40',
    '4',
  ]);
});

test('a split that the source lists under the new symbol joins the shares held under the old one', () => {
  const rows = [buy('2024-02-01', 'OLD', 10, 400), rename('2024-04-01', 'OLD', SYMBOL)];
  const { splits, preview } = planChange(
    { put: { transactions: rows } },
    contextOf([cash], { history: flatHistory(100, [FOUR_FOR_ONE]) }),
  );
  expect([
    splits.map(({ symbol }) => symbol),
    `${accepted(preview).current.positions.get(SYMBOL)?.qty}`,
  ]).toEqual([['OLD'], '40']);
});
