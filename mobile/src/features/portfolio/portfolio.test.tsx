import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit, dividend, reset, sell } from '@/lib/ledger/testing/build';
import type { Transaction } from '@/lib/records/transaction';
import { press, renderApp } from '@/navigation/testing/renderApp';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/clock', () => ({
  ...jest.requireActual('@/services/clock'),
  today: () => '2025-01-10',
}));

const [MON, TUE, WED] = ['2025-01-06', '2025-01-07', '2025-01-08'];
const SLOWLY = { timeout: 20_000 };

const trading = () => [
  deposit(MON, 10_000),
  buy(MON, 'ALFA', 10, 100, 5),
  buy(MON, 'BRVO', 30, 50),
  sell(TUE, 'ALFA', 4, 120, 2),
];

function seed(transactions: Transaction[]) {
  resetStore({ put: { transactions } });
  const market = plugInStandIn();
  market.setStock('ALFA', {
    quote: { price: 110, change: 2 },
    history: { close: [100, 120, 105, 108, 110] },
  });
  market.setStock('BRVO', { quote: { price: 49, change: 0 }, history: { close: [50, 50, 50, 49, 49] } });
  return market;
}

const labelled = (label: string | RegExp) => screen.findByLabelText(label, {}, SLOWLY);
const expectText = (text: string | RegExp) => screen.findByText(text, {}, SLOWLY);

test('an empty portfolio asks for starting cash', async () => {
  seed([]);
  await renderApp();
  expect(screen.getByRole('button', { name: 'Deposit starting cash' })).toBeOnTheScreen();
});

test('the totals add up, and a tile shows its arithmetic', async () => {
  seed(trading());
  await renderApp();
  await expectText('$10,103.00');
  await labelled(/^Today, \+\$12\.00/);
  await expectText('+1.03% time-weighted');
  await press(/^Realized P&L, \+\$76\.00/);
  expect(screen.getByText('$480.00 proceeds − $2.00 fees − $402.00 cost')).toBeOnTheScreen();
});

test('without a connection the holdings count at cost, and the total says so', async () => {
  seed(trading()).fault = 'offline';
  await renderApp();
  await expectText('BRVO, ALFA have no price, so the total counts them at cost.');
  expect(screen.getByTestId('hero-value')).toHaveTextContent('$10,076.00');
});

test('after a reset the earlier period stays readable', async () => {
  seed([...trading(), reset(WED)]);
  await renderApp();
  expect(screen.getByRole('button', { name: 'Deposit starting cash' })).toBeOnTheScreen();
  await press(/Period 1/);
  expect(screen.getByLabelText('ALFA, $603.00, 6 shares')).toBeOnTheScreen();
});

test('holdings can be sorted, and closed positions keep their results', async () => {
  seed([...trading(), buy(MON, 'GONE', 2, 10), sell(WED, 'GONE', 2, 15), dividend(WED, 'GONE', 1)]);
  await renderApp('Holdings');
  await expectText('$1,470.00');
  await press('P&L', 'radio');
  expect(screen.getByRole('radio', { name: 'P&L' })).toBeChecked();
  await press('Closed (1)', 'radio');
  expect(screen.getByRole('button', { name: /GONE/ })).toHaveTextContent(/Dividends \$1\.00.*\+\$10\.00/);
});

test('a holding shows its lots, and when each becomes long-term', async () => {
  seed([
    deposit('2024-01-02', 5000),
    buy('2024-01-10', 'ALFA', 10, 100, 5),
    buy('2024-01-11', 'ALFA', 1, 90),
  ]);
  await renderApp('Holding', { symbol: 'ALFA' });
  await expectText('+$95.00 +9.45%');
  expect(screen.getByText(/10 shares at \$100\.50.*Held 366 days · long-term$/)).toBeOnTheScreen();
  expect(screen.getByText(/1 share at \$90\.00.*Held 365 days · long-term in 1 day$/)).toBeOnTheScreen();
});
