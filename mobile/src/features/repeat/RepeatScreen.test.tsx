import { act, screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit, rename } from '@/lib/ledger/testing/build';
import { MONTHLY } from '@/lib/repeat/testing/monthly';
import { pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { commit, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

const STOPPED = { ...MONTHLY, id: 'plan', anchor: '2024-06-03', next: '2024-12-03' };

beforeEach(() => {
  resetStore({ put: { repeats: [STOPPED] } });
  plugInStandIn().setStock('ALFA', { history: { close: Array.from({ length: 300 }, () => 100) } });
});

test('it says what is missing, and without deposits names the first buy that lacks cash', async () => {
  await renderApp('Repeat', { symbol: 'ALFA' });
  await press('Record');
  await screen.findByText('Enter an amount or a quantity');
  await type('Quantity', '2');
  await screen.findByLabelText('12 deposits, $2,400.00');
  await press('Deposit the money each time', 'switch');
  await screen.findByText(/^Not enough cash.*1 Feb 2024/);
  expect(screen.getByRole('button', { name: 'Record 12 buys' })).toBeDisabled();
});

test('a continued repeat follows its record, so that an undo skips no date', async () => {
  await renderApp('Repeat', { id: 'plan' });
  await screen.findByRole('button', { name: 'Record 2 buys' });
  act(() => void commit({ put: { repeats: [{ ...STOPPED, next: '2024-11-03' }] } }));
  await press('Record 3 buys');
  await screen.findByText('Recorded 3 buys');
  expect(getRecords().repeats).toMatchObject([{ anchor: '2024-06-03', next: '2025-02-03' }]);
});

test('filling in earlier dates leaves the repeat where it stood', async () => {
  await renderApp('Repeat', { id: 'plan' });
  await press('Change the terms');
  await pickDate('From', '2024-03-01');
  await pickDate('To', '2024-05-01');
  await screen.findByRole('button', { name: 'Record 3 buys' });
  await press('Record 3 buys');
  await screen.findByText('Recorded 3 buys');
  expect(getRecords().repeats).toMatchObject([{ anchor: '2024-06-03', next: '2024-12-03' }]);
});

test('a repeat goes on under the new name of a renamed holding', async () => {
  const transactions = [
    deposit('2024-11-04', 100),
    buy('2024-11-04', 'OLD', 1, 100),
    rename('2024-11-20', 'OLD', 'ALFA'),
  ];
  commit({
    put: { transactions, repeats: [{ ...STOPPED, items: [{ symbol: 'OLD', weightPct: '100' }] }] },
  });
  await renderApp('Repeat', { id: 'plan' });
  await screen.findByRole('button', { name: 'Record 2 buys', busy: false });
  await press('Record 2 buys');
  await screen.findByText('Recorded 2 buys');
  expect(getRecords().transactions.at(-1)).toMatchObject({ type: 'buy', symbol: 'ALFA' });
});
