import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit, split } from '@/lib/ledger/testing/build';
import { entry, revised, strategy, weights } from '@/lib/tracker/testing/builders';
import { pass, pickDate, press, renderApp, type } from '@/navigation/testing/renderApp';
import { getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

const SEVENTY_TWENTY = [
  deposit('2025-01-10', 10_000),
  buy('2025-01-10', 'ALFA', 70, 100),
  buy('2025-01-10', 'BRVO', 40, 50),
];

function seed(put = {}) {
  resetStore({ put: { targets: [strategy()], transactions: SEVENTY_TWENTY, ...put } });
  return plugInStandIn();
}

const openForm = (params) => renderApp('TrackerEntry', { targetId: 'core', ...params });
const driftField = () => screen.getByLabelText('Drift').props.value;

test('weights of 90% are not saved, and 33.33 three times is', async () => {
  seed({ targets: [] });
  await renderApp('StrategyEditor', { weights: 'ALFA:30,BRVO:30,CHRL:30,not a symbol:5' });
  await type('Name', 'Thirds');
  await press('Save');
  expect(await screen.findByText(/90%, which is 10% short/)).toBeTruthy();
  expect(getRecords().targets).toEqual([]);

  for (const symbol of ['ALFA', 'BRVO', 'CHRL']) await type(`${symbol} weight`, '33.33');
  await press('Save');
  expect(getRecords().targets).toMatchObject([{ name: 'Thirds', items: { length: 3 } }]);
});

test('leaving the editor asks before it drops what was typed', async () => {
  seed();
  await renderApp('StrategyEditor', { id: 'core' });
  await type('Name', 'Renamed');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name').props.value).toBe('Renamed');
});

test('Measure now saves 20% with the weights, prices and their time', async () => {
  seed();
  await openForm({ type: 'drift' });
  await press('Measure now');
  await screen.findByDisplayValue('20');
  await press('Save');
  const [{ driftPct, measurement }] = getRecords().trackerEntries;
  expect([driftPct, measurement.cashPct]).toEqual(['20', '10']);
  expect(measurement.assets[0].holding).toEqual({ qty: '70', price: '100', asOf: '2025-01-10T21:00:00Z' });
});

test('a past day is measured in that day’s shares, against that day’s target', async () => {
  const market = seed({
    targets: [revised(strategy(), '2025-01-08', { ALFA: 100 })],
    transactions: [
      deposit('2025-01-06', 1000),
      buy('2025-01-06', 'ALFA', 3, 200),
      split('2025-01-09', 'ALFA', '2:1'),
    ],
  });
  market.setStock('ALFA', {
    history: { close: Array(9).fill(100), splits: [{ date: '2025-01-09', ratio: '2:1' }] },
  });
  await openForm({ type: 'drift' });
  await pickDate('Date', '2025-01-07');
  await press('Measure on 7 Jan 2025');
  expect(await screen.findByText('3 at $200.00 · close of 7 Jan 2025')).toBeTruthy();
  expect(screen.getByText('60.00% vs 60% (0.00)')).toBeTruthy();
});

test('a missing price is named, and can be typed', async () => {
  seed({ transactions: [deposit('2025-01-10', 1000), buy('2025-01-10', 'CHRL', 1, 500)] });
  await openForm({ type: 'drift' });
  await press('Measure now');
  expect(await screen.findByText('No price for CHRL')).toBeTruthy();
  expect(driftField()).toBe('');
  await type('CHRL price', '500');
  await press('Measure with these prices');
  expect(driftField()).toBe('100');
});

test('a reading that waits for a split asks about it, and is measured once it is answered', async () => {
  const market = seed({ transactions: [deposit('2025-01-06', 1000), buy('2025-01-06', 'ALFA', 3, 200)] });
  const suspectedSplits = [{ date: '2025-01-09', ratio: '2:1' }];
  const close = [...Array(7).fill(200), 100, 100];
  market.setStock('ALFA', { history: { close, splits: null, suspectedSplits } });
  await openForm({ type: 'drift' });
  await press('Measure now');
  await screen.findByRole('button', { name: /real move/i });
  await press(/real move/i);
  expect(await screen.findByDisplayValue('57.14')).toBeTruthy();
});

test('closing the entry sheet asks before it drops what was typed', async () => {
  seed();
  await openForm({ type: 'pause' });
  await press(/already resumed/, 'checkbox');
  await type(/^Reason/, 'Holiday');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Holiday')).toBeTruthy();
});

test('a late measurement does not overwrite a typed drift', async () => {
  seed().delayMs = 200;
  await openForm({ type: 'drift' });
  await press('Measure now');
  await type('Drift', '7');
  await pass(1000);
  expect(driftField()).toBe('7');
});

test('a paused strategy is offered a resume, and a pause only with its end', async () => {
  seed({ trackerEntries: [entry('pause', '2024-06-01')] });
  await openForm({});
  expect(await screen.findByText('Resume')).toBeTruthy();
  expect(screen.queryByText('Pause')).toBeNull();
  await press(/Earlier pause/);
  await pickDate('Date', '2024-02-01');
  await pickDate('Resumed on', '2024-03-01');
  await press('Save');
  expect(getRecords().trackerEntries.map(({ type }) => type)).toEqual(['pause', 'pause', 'resume']);
});

test('an entry from before the start moves it only once that is agreed, and one undo takes back both', async () => {
  seed();
  await openForm({ type: 'fee' });
  await type('Amount', '5');
  await pickDate('Date', '2023-11-01');
  await press('Save');
  await press('Cancel');
  expect(getRecords().trackerEntries).toEqual([]);
  await press('Save');
  await press('Move the start');
  expect(getRecords()).toMatchObject({
    targets: [{ startDate: '2023-11-01' }],
    trackerEntries: { length: 1 },
  });
  await press('Undo');
  expect(getRecords()).toMatchObject({ targets: [{ startDate: '2024-01-01' }], trackerEntries: [] });
});

test('a change of weights is redated, and then deleted', async () => {
  seed({ targets: [revised(strategy(), '2024-12-01', { ALFA: 70, BRVO: 30 })] });
  await renderApp('Strategy', { id: 'core' });
  await press('Drift', 'radio');
  await press(/From 1 Dec 2024/);
  await pickDate('The change applies from', '2024-10-01');
  await press('Save');
  expect(getRecords().targets[0].earlierVersions).toMatchObject([{ replacedOn: '2024-10-01' }]);
  await press(/From 1 Oct 2024/);
  await press('Delete');
  expect(getRecords().targets).toEqual([strategy()]);
});

test('a new band is a version from today', async () => {
  seed({ targets: [strategy({ tolerancePct: '5' })] });
  await renderApp('StrategyEditor', { id: 'core' });
  await type('Tolerance band (optional)', '15');
  await press('Save');
  expect(getRecords().targets).toMatchObject([
    { tolerancePct: '15', earlierVersions: [{ tolerancePct: '5' }] },
  ]);
});

test('a new band from before the start moves that once agreed, and corrects the first version', async () => {
  seed({ targets: [strategy({ tolerancePct: '5' })] });
  await renderApp('StrategyEditor', { id: 'core' });
  await type('Tolerance band (optional)', '15');
  await pickDate('The change applies from', '2023-06-01');
  await press('Save');
  await press('Move the start');
  expect(getRecords().targets).toEqual([strategy({ tolerancePct: '15', startDate: '2023-06-01' })]);
});

test('a target follows a renamed holding', async () => {
  const renamed = {
    id: 'rename',
    seq: 1e6,
    date: '2025-01-10',
    type: 'rename',
    symbol: 'OLD',
    newSymbol: 'ALFA',
  };
  seed({
    targets: [strategy({ items: weights({ OLD: 100 }) })],
    transactions: [deposit('2025-01-09', 1000), buy('2025-01-09', 'OLD', 9, 100), renamed],
  });
  await renderApp('Strategy', { id: 'core' });
  expect(await screen.findByLabelText('Drift now, 10.00%')).toBeTruthy();
  expect(await screen.findByLabelText('Drift at the end, 10.00%')).toBeTruthy();
});

test('the trades since the start are logged in one go', async () => {
  seed();
  await openForm({ type: 'trade' });
  await press('Choose all 2 since the start');
  await press('Log 2 trades');
  expect(getRecords().trackerEntries.map(({ symbol }) => symbol)).toEqual(['ALFA', 'BRVO']);
});

test('the list names a missing price in place of a drift', async () => {
  seed({ transactions: [deposit('2025-01-10', 1000), buy('2025-01-10', 'CHRL', 1, 500)] });
  await renderApp('Tabs', { screen: 'Tracker' });
  expect(await screen.findByText('No price for CHRL')).toBeTruthy();
});

test('a strategy started from a backtest keeps its figures, and shows them', async () => {
  seed({ targets: [] });
  const backtest = {
    from: '2014-01-02',
    to: '2023-12-29',
    cagr: 0.0712,
    volatility: 0.11,
    maxDrawdown: -0.2,
  };
  await renderApp('StrategyEditor', { weights: 'ALFA:60,BRVO:40', backtest: JSON.stringify(backtest) });
  await type('Name', 'Tested');
  await press('Save');
  expect(getRecords().targets).toMatchObject([{ backtest }]);
  expect(await screen.findByText('+7.12%')).toBeTruthy();
});

test('the start cannot be set after the first entry', async () => {
  seed({ trackerEntries: [entry('fee', '2024-02-01')] });
  await renderApp('StrategyEditor', { id: 'core' });
  await pickDate('Start date', '2024-03-01');
  await press('Save');
  expect(await screen.findByText(/The log begins on 1 Feb 2024/)).toBeTruthy();
});

test('an entry keeps its currency when the base currency changes, through an edit too', async () => {
  const fee = entry('fee', '2024-02-01', { amount: '10.5' });
  resetStore({ put: { targets: [strategy()], trackerEntries: [fee] }, settings: { baseCurrency: 'JPY' } });
  plugInStandIn();
  await renderApp('Strategy', { id: 'core' });
  await press('Timeline', 'radio');
  await press(/\$10\.50/);
  await type('Amount', '11.25');
  await press('Save');
  expect(getRecords().trackerEntries).toMatchObject([{ amount: '11.25', currency: 'USD' }]);
});

test('a logged trade stays as recorded when its source has gone', async () => {
  const logged = entry('trade', '2024-02-01', { transactionId: 'gone' });
  seed({ trackerEntries: [logged] });
  await openForm({ editId: logged.id });
  expect(await screen.findByText('Its source was deleted')).toBeTruthy();
  await type('Note (optional)', 'Kept');
  await press('Save');
  expect(getRecords().trackerEntries).toEqual([{ ...logged, text: 'Kept' }]);
});
