import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit } from '@/lib/ledger/testing/build';
import type { Transaction } from '@/lib/records/transaction';
import { press, renderApp } from '@/navigation/testing/renderApp';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/clock', () => ({
  ...jest.requireActual('@/services/clock'),
  today: () => '2025-01-10',
}));

const MON = '2025-01-06';

function seed(transactions: Transaction[]) {
  resetStore({ put: { transactions } });
  const market = plugInStandIn();
  market.setStock('ALFA', { quote: { price: 110 }, history: { close: [100, 120, 105, 108, 110] } });
  return market;
}

test('an empty portfolio has nothing to measure', async () => {
  seed([]);
  await renderApp('Performance');
  await screen.findByText('Nothing to measure yet');
});

test('two deposits and no trades give a return of 0%', async () => {
  seed([deposit(MON, 1000), deposit('2025-01-08', 5000)]);
  await renderApp('Performance');
  await screen.findByLabelText(/^Time-weighted, 0\.00%/);
  expect(screen.getByLabelText(/^Money-weighted, 0\.00%/)).toBeOnTheScreen();
});

test('a holding without a history withholds the returns, says why, and leaves the gain and the others', async () => {
  const market = seed([deposit(MON, 2000), buy(MON, 'ALFA', 10, 100), buy(MON, 'BRVO', 10, 50)]);
  market.setStock('BRVO', { quote: { price: 60 }, history: { close: [] } });
  await renderApp('Performance');
  await screen.findByText('There are no prices for BRVO from 6 Jan 2025 to 9 Jan 2025.');
  expect(screen.getByTestId('hero-value')).toHaveTextContent('+$200.00');
  expect(screen.getByLabelText('Time-weighted, n/a, Needs the missing prices')).toBeOnTheScreen();
  await press('Returns', 'radio');
  expect(screen.getByText(/^Returns need a price for every holding/)).toBeOnTheScreen();
});
