import { accepted, buy, deposit, sell } from '../ledger/testing/build';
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
