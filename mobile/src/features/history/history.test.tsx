import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit } from '@/lib/ledger/testing/build';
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
