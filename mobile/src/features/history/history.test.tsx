import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit, reset, sell } from '@/lib/ledger/testing/build';
import { pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { getLedger, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

const paidIn = deposit('2025-01-02', 1000);

beforeEach(() => {
  plugInStandIn();
  resetStore({ put: { transactions: [paidIn, buy('2025-01-10', 'ALFA', 5, 100)] } });
});

test('a withdrawal backdated with the date picker takes its place in the history', async () => {
  await renderApp('LedgerEntry', { type: 'withdraw' });
  await type('Amount', '12,5');
  await pickDate('Date', '2025-01-06');
  await press('Confirm');
  expect(getLedger().rows.map(({ tx, cash }) => `${tx.date} ${cash}`)).toEqual([
    '2025-01-02 1000',
    '2025-01-06 987.5',
    '2025-01-10 487.5',
  ]);
});

test('the deposit that paid for a buy cannot be deleted', async () => {
  await renderApp('History');
  await press(/Cash \$1,000\.00/);
  await press('Delete');
  expect(
    await screen.findByText(/the buy of 5 ALFA on 10 Jan 2025 would be \$500\.00 short/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  expect(getRecords().transactions).toContainEqual(paidIn);
});

test('a refund of tax is a negative amount, needs no symbol, and opens again as a refund', async () => {
  await renderApp('LedgerEntry', { type: 'tax', symbol: 'ALFA' });
  await press('Refunded', 'radio');
  await press('Leave the symbol out');
  await type('Amount', '1,5');
  await press('Confirm');
  const { tx } = getLedger().rows.at(-1)!;
  expect([tx.amount, tx.symbol, `${getLedger().current.cash}`]).toEqual(['-1.5', undefined, '501.5']);
  await renderApp('LedgerEntry', { type: 'tax', editId: tx.id });
  expect(screen.getByRole('radio', { name: 'Refunded' })).toBeChecked();
});

test('a dividend of a symbol that was never held is remarked on, and can still be saved', async () => {
  await renderApp('LedgerEntry', { type: 'dividend', symbol: 'BRVO', date: '2025-01-10', amount: '5' });
  await screen.findByText('You had not held BRVO by 10 Jan 2025. Check the symbol and the date.');
  await press('Confirm');
  expect(`${getLedger().current.dividends}`).toBe('5');
});

test('starting cash dated before a reset goes into the new period', async () => {
  resetStore({ put: { transactions: [paidIn, reset('2025-06-02')] } });
  await renderApp('LedgerEntry', { type: 'deposit', date: '2025-01-02', amount: '70' });
  await press('Confirm');
  expect(getLedger().periods.map(({ cash }) => `${cash}`)).toEqual(['1000', '70']);
});

test('lowering a deposit offers to put the same day’s later money first', async () => {
  const rows = [deposit('2025-01-02', 1000), buy('2025-01-02', 'ALFA', 9, 100), deposit('2025-01-02', 1000)];
  resetStore({ put: { transactions: rows } });
  await renderApp('LedgerEntry', { type: 'deposit', editId: rows[0]!.id });
  await type('Amount', '10');
  await press('Put the money first');
  await press('Confirm');
  expect(getLedger().rows.map(({ cash }) => `${cash}`)).toEqual(['10', '1010', '110']);
});

describe('10 bought at 400 and 5 sold at 100, on closes that are all 100', () => {
  beforeEach(() => {
    const trades = [buy('2025-01-03', 'ALFA', 10, 400), sell('2025-01-09', 'ALFA', 5, 100)];
    resetStore({ put: { transactions: [deposit('2025-01-02', 4000), ...trades] } });
    const close = Array(7).fill(100);
    plugInStandIn().setStock('ALFA', { quote: { price: 100 }, history: { close, splits: null } });
  });

  test('the review of another change shows no realized total', async () => {
    await renderApp('LedgerEntry', { type: 'deposit', amount: '70' });
    expect(await screen.findByLabelText(/^Realized P&L, Not known/)).toBeOnTheScreen();
  });

  test('the review of the split shows what it settles', async () => {
    await renderApp('LedgerEntry', { type: 'split', symbol: 'ALFA', date: '2025-01-07', ratio: '4:1' });
    expect(await screen.findByLabelText('Realized P&L, Not known → $0.00')).toBeOnTheScreen();
  });
});
