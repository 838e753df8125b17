import { act, screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { press, renderApp, type } from '@/navigation/testing/renderApp';
import { getLedger, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { ALL_IN_ALFA } from '@/kits/analysis/testing/portfolio';
import { adjustSymbol, rebalanceDraft } from './draft';

let market: ReturnType<typeof plugInStandIn>;

beforeEach(() => {
  resetStore(ALL_IN_ALFA);
  market = plugInStandIn();
});

async function openOnHalves() {
  await renderApp('Rebalance');
  await press('Halves', 'radio');
  await screen.findByText('Sell 5');
}

const recorded = () =>
  getLedger()
    .rows.slice(2)
    .map(({ tx }) => ('qty' in tx ? `${tx.type} ${tx.qty} ${tx.symbol} at ${Number(tx.price)}` : tx.type));

/** An open market whose quote is over a minute old. */
const staleQuote = (price: number) => ({
  quote: { price, marketState: 'open' as const, asOf: new Date(Date.now() - 120_000).toISOString() },
});

async function confirm() {
  await screen.findByRole('button', { name: 'Confirm', disabled: false }, { timeout: 2000 });
  await press('Confirm');
}

test('records the trades after a confirm, sells first, and one undo takes them all back', async () => {
  await openOnHalves();
  await press('Record 2 trades');
  expect(recorded()).toEqual([]);
  await confirm();
  expect(recorded()).toEqual(['sell 5 ALFA at 100', 'buy 10 BRVO at 50']);
  await press('Undo');
  expect(getRecords().transactions).toHaveLength(2);
});

test('the trades are logged between two readings, under the same undo, unless that is declined', async () => {
  await openOnHalves();
  expect(screen.getByLabelText(/^Estimated tax, /)).toBeTruthy();
  await press('Record 2 trades');
  expect(screen.getByText(/before and after: 50.00% → 0.00%/)).toBeTruthy();
  await confirm();
  const [sold, bought] = getRecords().transactions.slice(2);
  expect(getRecords().trackerEntries).toMatchObject([
    { type: 'drift', driftPct: '50' },
    { side: 'sell', transactionId: sold.id },
    { side: 'buy', transactionId: bought.id },
    { type: 'drift', driftPct: '0', measurement: { cash: '0' } },
  ]);
  await press('Undo');
  expect(getRecords().trackerEntries).toEqual([]);

  await press('Record 2 trades');
  await press('Log them in Halves', 'checkbox');
  await confirm();
  expect([recorded().length, getRecords().trackerEntries]).toEqual([2, []]);
});

test('no selling shows the gap and records its very trades with a deposit of it, under one undo', async () => {
  await openOnHalves();
  await press('No selling', 'radio');
  expect(screen.getByLabelText('Funding gap, $500.00')).toBeTruthy();
  expect(screen.queryByText('Sell 5')).toBeNull();
  await press('Deposit $500.00 and record');
  expect(screen.getByLabelText('Deposit, +$500.00')).toBeTruthy();
  await confirm();
  expect(recorded()).toEqual(['deposit', 'buy 10 BRVO at 50']);
  expect(getLedger().current.cash.toString()).toBe('0');
  await press('Undo');
  expect(recorded()).toEqual([]);
});

test('cash only says what it cannot afford, and what an exclusion does to the others', async () => {
  await openOnHalves();
  await press('Cash only', 'radio');
  expect(screen.getByText('After scaling, the cash buys no whole share of BRVO.')).toBeTruthy();
  await press('BRVO');
  await press('Exclude', 'radio');
  expect(screen.getByText(/the other buys share the cash/)).toBeTruthy();
});

test('a new target is chosen on return, without the exclusions of the last', async () => {
  await openOnHalves();
  act(() => adjustSymbol('BRVO', { symbol: 'BRVO', action: 'exclude' }));
  await press('New target');
  await type('Name', 'All Bravo');
  await press('Add asset');
  await type('Search by symbol or name', 'BRVO');
  await press(/Bravo/);
  await type('BRVO weight', '100');
  await press('Save');
  expect(await screen.findByText('Buy 20')).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'All Bravo' })).toBeChecked();
});

test('an edited quantity is checked, traded once, and then forgotten', async () => {
  await openOnHalves();
  await press('ALFA');
  await type('Quantity', '11');
  await press('Apply');
  expect(screen.getByText('You hold 10')).toBeTruthy();
  await type('Quantity', '6,5');
  await press('Apply');
  await press('Record 2 trades');
  await confirm();
  expect(recorded()).toEqual(['sell 6.5 ALFA at 100', 'buy 10 BRVO at 50']);
  expect(rebalanceDraft.get().adjustments).toEqual([]);
});

test('a fee that cannot be read blocks recording', async () => {
  await openOnHalves();
  await type('Fee per trade', 'abc');
  expect(screen.getByRole('button', { name: 'Record 2 trades' })).toBeDisabled();
});

test('a price that moved is shown before anything is recorded', async () => {
  market.setStock('BRVO', staleQuote(50));
  await openOnHalves();
  await press('Record 2 trades');
  market.setStock('BRVO', staleQuote(55));
  await confirm();
  await screen.findByText('Buy 9 BRVO at $55.00');
  await press('Confirm');
  expect(recorded()).toEqual([]);
  await confirm();
  expect(recorded()).toEqual(['sell 5 ALFA at 100', 'buy 9 BRVO at 55']);
});

test('old prices that cannot be refreshed need a second confirm', async () => {
  market.setStock('BRVO', staleQuote(50));
  await openOnHalves();
  await press('Record 2 trades');
  await screen.findByRole('button', { name: 'Confirm', disabled: false });
  market.fault = 'offline';
  await confirm();
  expect(recorded()).toEqual([]);
  screen.getByText(/could not be refreshed/);
  await confirm();
  expect(getRecords().transactions.slice(2)).toMatchObject([
    { origin: { kind: 'cached' } },
    { origin: { kind: 'cached' } },
  ]);
});

test('each trade says what its price is and how old', async () => {
  market.setStock('BRVO', staleQuote(50));
  await openOnHalves();
  await press('Record 2 trades');
  screen.getByText(/^Close of Friday, 10 January 2025 · Market closed · \d+ days old$/);
  screen.getByText(/^Delayed [12] min$/);
});

test('an asset quoted in another currency is excluded, and says so', async () => {
  market.setStock('BRVO', { quote: { price: 50, currency: 'EUR' } });
  await openOnHalves();
  expect(screen.getByText('No price')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Record 1 trade' })).toBeEnabled();
});
