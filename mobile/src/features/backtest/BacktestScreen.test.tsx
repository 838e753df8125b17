import { act, screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { decodeBacktest, encodeBacktest } from '@/lib/backtest/frozen';
import { historyOf, paramsFor, resultOf, wanderingHistory, weekdays } from '@/lib/backtest/testing/market';
import { pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { resetStore } from '@/store/testing/resetStore';
import { describeDraft, setBacktestDraft, storedDraft } from './draft';
import { backtestSections } from './printable';

const DAYS = weekdays(300, '2020-01-01');
const flat = historyOf('FLAT', DAYS);
const falling = historyOf('FALL', DAYS, (day) => (day < '2020-06' ? 100 : 80));
let market;

beforeEach(() => {
  resetStore();
  market = plugInStandIn();
  for (const history of [flat, falling]) market.setStock(history.symbol, { quote: { price: 100 }, history });
});

async function openWith(histories, overrides?) {
  setBacktestDraft(paramsFor(histories, overrides));
  await renderApp('Backtest');
  await press('Equal weights');
}

test('flat prices and a typed 1% fee end at 990.10', async () => {
  await openWith([flat]);
  await type('Fee per trade', '1');
  await press('Run backtest');
  expect(await screen.findByTestId('hero-value')).toHaveTextContent('$990.10');
  expect(screen.getByLabelText(/^Max drawdown, −0.99%, Lowest on 1 Jan 2020/)).toBeOnTheScreen();
});

test('a loss with deposits reads sensibly in every part', async () => {
  await openWith([flat, falling], {
    deposit: { amount: '100', period: 'yearly' },
    rebalancePeriod: 'quarterly',
  });
  await press('Run backtest');
  expect(await screen.findByText('−$100.00 (−9.09%)')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Money-weighted return, Portfolio −/)).toBeOnTheScreen();

  await press('Assets', 'radio');
  await press('FALL');
  expect(screen.getByLabelText('Contribution, −$100.00')).toBeOnTheScreen();
  await press('Close');
  await press('Effects', 'radio');
  expect(screen.getByText(/would have lost \$100.00.*leaves a loss of \$100.00/)).toBeOnTheScreen();
  await press('Returns', 'radio');
  await press('Drawdowns', 'radio');
  expect(screen.getByText(/Not recovered/)).toBeOnTheScreen();
  await press('Trades', 'radio');
  expect(screen.getByText('1 Jul 2020 · Rebalance')).toBeOnTheScreen();
});

test('one press of Run marks every faulty field, and asks for no history', async () => {
  await openWith([flat], { deposit: { amount: '100', period: 'monthly' } });
  await type('FLAT weight', '90');
  await type('Fee per trade', '11');
  await type('Deposit amount', '');
  await pickDate('End date', '2019-06-01');
  await press('Run backtest');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    expect.stringMatching('10% short'),
    'The end must be after the start.',
    'Enter a number',
    expect.stringMatching('10'),
  ]);
  expect(market.calls.filter(({ route }) => route === 'history')).toEqual([]);
});

test('an empty history names the asset', async () => {
  await openWith([flat]);
  market.fault = 'emptyHistory';
  await press('Run backtest');
  expect(await screen.findByText(/^FLAT has no price history/)).toBeOnTheScreen();
});

test('an opened setup replaces what the form holds, and an edit reaches the draft', async () => {
  await openWith([flat]);
  await act(async () => setBacktestDraft(paramsFor([falling], { capital: '777' })));
  expect(screen.getByLabelText('Starting capital')).toHaveDisplayValue('777');
  await type('Starting capital', 'lots');
  expect(describeDraft(storedDraft.get(), 'USD')).toEqual(
    expect.arrayContaining([
      { label: 'Weight of FALL', value: '10%' },
      { label: 'Starting capital', value: 'Not set' },
    ]),
  );
});

test('a frozen result prints the same tables as the live one', () => {
  const histories = ['A', 'B', 'C'].map((symbol, seed) => wanderingHistory(symbol, DAYS, seed));
  const result = resultOf(histories, { feePct: '0.1', rebalancePeriod: 'monthly' });
  const tables = (shown) => backtestSections(shown).filter((section) => !section['days']);
  expect(tables(result).length).toBeGreaterThan(10);
  expect(tables(decodeBacktest(encodeBacktest(result)))).toEqual(tables(result));
});
