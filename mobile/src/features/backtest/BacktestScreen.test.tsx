import { act, screen, waitFor } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { freezeBacktest, thawBacktest } from '@/lib/backtest/frozen';
import { historyOf, paramsFor, resultOf, wanderingHistory, weekdays } from '@/lib/backtest/testing/market';
import { finish } from '@/lib/slices';
import { pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { backtestAnalysis } from './analysis';
import { backtestSections } from './printable';

const DAYS = weekdays(300, '2020-01-01');
const flat = historyOf('FLAT', DAYS);
const falling = historyOf('FALL', DAYS, (day) => (day < '2020-06' ? 100 : 80));
let market;

const setBacktestDraft = backtestAnalysis.loadDraft;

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

test('one press of Run marks every faulty field, asks for no history, and a mark goes with its cause', async () => {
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

  await pickDate('Start date', '2019-01-01');
  await press('Equal weights');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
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
  expect(backtestAnalysis.describeDraft(backtestAnalysis.draft.get(), getRecords())).toEqual(
    expect.arrayContaining([
      { label: 'Weight of FALL', value: '10%' },
      { label: 'Starting capital', value: 'Not set' },
    ]),
  );
});

test('a frozen result prints the same tables as the live one', () => {
  const histories = ['A', 'B', 'C'].map((symbol, seed) => wanderingHistory(symbol, DAYS, seed));
  const result = resultOf(histories, {
    feePct: '0.1',
    rebalancePeriod: 'band',
    withdrawal: { amount: '90', period: 'monthly' },
  });
  const tables = (shown) => backtestSections(shown).filter((section) => !section['days']);
  expect(tables(result).length).toBeGreaterThan(10);
  expect(tables(finish(thawBacktest(finish(freezeBacktest(result)))))).toEqual(tables(result));
});

test('a short benchmark is called the benchmark', async () => {
  market.setStock('YOUNG', { quote: { price: 100 }, history: historyOf('YOUNG', DAYS.slice(4)) });
  await openWith([flat], { benchmark: 'YOUNG', endDate: DAYS[31] });
  await press('Run backtest');
  expect(await screen.findByText(/^The benchmark YOUNG has 28 trading days/)).toBeOnTheScreen();
});

test('a preset ends with the prices, and an asset at 0% does not shorten the longest range', async () => {
  market.setStock('YOUNG', { quote: { price: 100 }, history: historyOf('YOUNG', DAYS.slice(200)) });
  const assets = [
    { symbol: 'FLAT', weightPct: '100' },
    { symbol: 'YOUNG', weightPct: '0' },
  ];
  setBacktestDraft(paramsFor([flat], { assets, startDate: DAYS[250] }));
  await renderApp('Backtest');
  await press('Longest common');
  await waitFor(() =>
    expect(backtestAnalysis.draft.get()).toMatchObject({ startDate: DAYS[0], endDate: DAYS[299] }),
  );
  await press('1Y');
  await press('Run backtest');
  expect(await screen.findByText(/21 Feb 2020 to 23 Feb 2021/)).toBeOnTheScreen();
});

test('results belong to a setup only while they have its inputs', async () => {
  await openWith([flat]);
  await press('Save setup');
  await type('Name', 'All flat');
  await press('Save');
  await type('Starting capital', '500');
  await press('Run backtest');
  await screen.findByTestId('hero-value');
  await press('Save setup');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  await press('Close');
  await press('Save report');
  await press('Save');
  await waitFor(() =>
    expect(getRecords().reports).toMatchObject([
      { setupId: null, name: expect.stringMatching(/^Backtest /) },
    ]),
  );
});

test('the starts show their progress, can be cancelled, and each opens in full', async () => {
  await openWith([falling]);
  await press('Run backtest');
  await screen.findByTestId('hero-value');
  let now = 0;
  const slow = jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
  await press('Starts', 'radio');
  await press('Cancel');
  slow.mockRestore();
  await press('Try every start');
  await press(/^Worst start, \$800.00, 3 Feb 2020/);
  expect(await screen.findByText('Started on 3 Feb 2020')).toBeOnTheScreen();
});

test('a suspected split in the range is asked about before any figure is shown', async () => {
  const suspectedSplits = [{ date: '2020-06-01', ratio: '2:1' }];
  market.setStock('FALL', { quote: { price: 80 }, history: { ...falling, suspectedSplits } });
  await openWith([falling]);
  await press('Run backtest');
  await screen.findByRole('button', { name: /real move/i });
  expect(screen.queryByTestId('hero-value')).toBeNull();
  await press(/real move/i);
  expect(await screen.findByTestId('hero-value')).toHaveTextContent('$800.00');
});
