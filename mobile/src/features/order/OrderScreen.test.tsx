import type { StandIn } from '@stock-research/market/standIn';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit } from '@/lib/ledger/testing/build';
import type { Transaction } from '@/lib/records/transaction';
import { pass, pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { getLedger, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

const USE_QUOTE = /^Use quote/;
const FOUR_FOR_ONE = { date: '2024-12-02', ratio: '4:1' };
const flat = Array.from({ length: 300 }, () => 100);

let market: StandIn;

function start(...transactions: Transaction[]) {
  resetStore({ put: { transactions: [deposit('2024-01-02', 5000), ...transactions] } });
  market = plugInStandIn();
}

const valueOf = (label: string) => screen.getByLabelText(label).props.value;
const expectPrice = (price: string) => waitFor(() => expect(valueOf('Price')).toBe(price));
const trades = () => getRecords().transactions.filter((tx) => tx.type === 'buy');
const sharesHeld = () => getLedger().current.positions.get('ALFA')?.qty.toString();

async function open(symbol = 'ALFA') {
  await renderApp('Order', { symbol });
  await screen.findByRole('button', { name: USE_QUOTE });
}

beforeEach(() => start());

test('a fill says where it is from, and a double tap saves it once with its origin', async () => {
  await open();
  await press(USE_QUOTE);
  await screen.findByText(/^Close of Friday, 10 January 2025 · Market closed/);
  await type('Fee', '5');
  await press('100%', 'radio');
  expect(valueOf('Quantity')).toBe('49');
  const confirm = screen.getByRole('button', { name: 'Confirm' });
  await act(async () => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  await screen.findByText('Bought 49 ALFA for $4,905.00');
  expect(trades()).toMatchObject([
    { marketPrice: '100.00', origin: { kind: 'lastClose', asOf: '2025-01-10' } },
  ]);
});

test.each([
  ['timeout', /did not answer in time/],
  ['offline', /cannot be reached/],
] as const)('on %s the cached quote is offered, and Retry fills a fresh one', async (fault, words) => {
  await open();
  market.fault = fault;
  await press(USE_QUOTE);
  expect(await screen.findAllByText(words)).not.toHaveLength(0);
  expect(valueOf('Price')).toBe('');
  screen.getByRole('button', { name: 'Use cached $100.00' });
  market.fault = null;
  await press('Retry');
  await expectPrice('100.00');
});

test('after a 429 it counts down, sends nothing, and can use the cached quote', async () => {
  await open();
  market.fault = 'rateLimited';
  await press(USE_QUOTE);
  await screen.findByText(/Retry in \d+ s/);
  const sent = market.calls.length;
  await press(USE_QUOTE);
  await press('Use cached $100.00');
  screen.getByText('Cached');
  expect(market.calls).toHaveLength(sent);
});

test('a slow reply does not land on a price typed meanwhile', async () => {
  await open();
  let reply = () => {};
  const { quote } = market;
  market.quote = (query) => new Promise((resolve) => (reply = () => resolve(quote(query))));
  await press(USE_QUOTE);
  screen.getByText('Fetching the price…');
  await type('Price', '99');
  await act(async () => reply());
  expect(valueOf('Price')).toBe('99');
});

test('a symbol without a quote says so, and trades at a typed price', async () => {
  await open('NONE');
  await press(USE_QUOTE);
  await screen.findByText(/There is no quote for NONE/);
  await type('Price', '10');
  await type('Quantity', '2,5');
  await press('Confirm');
  await screen.findByText('Bought 2.5 NONE for $25.00');
});

test('an empty history fills nothing for an earlier date', async () => {
  market.fault = 'emptyHistory';
  await open();
  await pickDate('Date', '2024-06-03');
  await press(USE_QUOTE);
  await screen.findByText(/There are no past closes for ALFA/);
});

test('another currency cannot be traded', async () => {
  market.setStock('EURO', { quote: { price: 20, currency: 'EUR' } });
  await open('EURO');
  await screen.findByText(/EURO is quoted in EUR/);
  await type('Price', '20');
  await type('Quantity', '1');
  await press('Confirm');
  expect(trades()).toEqual([]);
});

test('an old quote in an open market is refreshed at Confirm, and its change shown first', async () => {
  market.setStock('ALFA', { quote: { price: 100, marketState: 'open' } });
  await open();
  await press(USE_QUOTE);
  await type('Quantity', '1');
  market.setStock('ALFA', { quote: { price: 101, marketState: 'open' } });
  await press('Confirm');
  await screen.findByText(/moved from \$100\.00 to \$101\.00/);
  await press('Confirm');
  expect(trades()).toEqual([]);
  await pass(1000);
  await press('Confirm');
  await screen.findByText('Bought 1 ALFA for $101.00');
});

test('an amount fills the quantity, fee included, and follows until the quantity is typed over', async () => {
  await open();
  await type('Amount', '500');
  screen.getByText('The quantity follows once there is a price.');
  await press(USE_QUOTE);
  expect(valueOf('Quantity')).toBe('5');
  await type('Fee', '5');
  expect(valueOf('Quantity')).toBe('4');
  await press('Fractions', 'checkbox');
  expect(valueOf('Quantity')).toBe('4.95');
  await press('Fractions', 'checkbox');
  await press('Sell', 'radio');
  expect(valueOf('Quantity')).toBe('5');
  await type('Quantity', '2');
  expect([valueOf('Quantity'), valueOf('Amount')]).toEqual(['2', '']);
});

test('"Save and add another" keeps the date and fee, and saves the next order as a new row', async () => {
  await open();
  await pickDate('Date', '2025-01-06');
  await type('Fee', '2');
  for (const qty of ['1', '3']) {
    await type('Price', '100');
    await type('Quantity', qty);
    await press('Save and add another');
    await screen.findByText(new RegExp(`^Bought ${qty} ALFA`));
    expect(['Price', 'Quantity', 'Fee'].map(valueOf)).toEqual(['', '', '2']);
    await pass(1000);
  }
  expect(trades()).toMatchObject(['1', '3'].map((qty) => ({ qty, date: '2025-01-06', fee: '2' })));
});

test('a sell whose fee exceeds its gross says so before it is saved', async () => {
  start(buy('2025-01-06', 'ALFA', 1, 100));
  await renderApp('Order', { symbol: 'ALFA', side: 'sell' });
  await type('Price', '100');
  await type('Quantity', '1');
  await type('Fee', '161');
  screen.getByLabelText('Net cost, $61.00, The fee is more than this sell brings in.');
  await press('Confirm');
  await screen.findByText('Sold 1 ALFA. After the fee it cost you $61.00');
});

test('too little cash names the most that fits, and saves nothing', async () => {
  await open();
  await type('Price', '100');
  await type('Quantity', '51');
  await press('Confirm');
  screen.getByText(/^Not enough cash.*\$100\.00 short.*The most that fits is 50\./);
  expect(trades()).toEqual([]);
});

test('a backdated fill is as traded, and brings its split', async () => {
  market.setStock('ALFA', { history: { close: flat, splits: [FOUR_FOR_ONE] } });
  await open();
  await pickDate('Date', '2024-06-03');
  await press(USE_QUOTE);
  await expectPrice('400.00');
  await type('Quantity', '10');
  await press('Confirm');
  await waitFor(() => expect(sharesHeld()).toBe('40'));
});

test('a silently re-adjusted history offers the fix', async () => {
  start({ ...buy('2024-06-03', 'ALFA', 10, 400), marketPrice: '400' });
  market.setStock('ALFA', { history: { close: flat, splits: null } });
  await open();
  await press('Enter the splits');
  await pickDate('Split date', '2024-06-10');
  await press('4:1', 'radio');
  await press('Save');
  await waitFor(() => expect(sharesHeld()).toBe('40'));
});
