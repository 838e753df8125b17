import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit, reset, sell } from '@/lib/ledger/testing/build';
import { pickDate, press, renderApp } from '@/navigation/testing/renderApp';
import { shareTextFile } from '@/services/files';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/files');

const transactions = [
  deposit('2022-01-03', 100),
  buy('2022-01-03', 'OLD', 1, 100),
  sell('2022-06-01', 'OLD', 1, 200),
  reset('2023-01-03'),
  deposit('2023-01-03', 10_000),
  buy('2023-01-03', 'LONG', 10, 100),
  buy('2024-06-03', 'SHORT', 10, 100),
  sell('2024-07-01', 'LONG', 10, 200),
  sell('2024-08-01', 'SHORT', 10, 70),
  buy('2025-01-02', 'BRVO', 10, 52),
];

beforeEach(async () => {
  resetStore({ put: { transactions } });
  plugInStandIn();
  await renderApp('Tax');
  await screen.findByTestId('hero-value');
});

const estimate = () => screen.getByTestId('hero-value');

test('opens on the year of the last sell and shares its rows as CSV', async () => {
  expect(estimate()).toHaveTextContent('$105.00');
  expect(screen.getByText(/not tax advice/)).toBeTruthy();
  await press('Export CSV');
  expect(shareTextFile).toHaveBeenCalledWith({
    name: 'tax-2024.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('2024-08-01,SHORT,10,700.00,1000.00,0.00,-300.00,short'),
  });
});

test('says so when the file cannot be shared', async () => {
  jest.mocked(shareTextFile).mockRejectedValueOnce(new Error('No space'));
  await press('Export CSV');
  expect(screen.getByText(/could not be shared/)).toBeTruthy();
});

test('filters by asset', async () => {
  await press('All assets');
  await press('LONG', 'radio');
  expect(estimate()).toHaveTextContent('$150.00');
});

test('a range says how many sells a reset leaves out, and can add them', async () => {
  await press('Date range', 'radio');
  await pickDate('From', '2022-01-01');
  expect(screen.getByText('1 earlier sell is left out')).toBeTruthy();
  await press('Include trades from before the reset', 'switch');
  expect(estimate()).toHaveTextContent('$129.00');
});

test('a date range starts from the year that was chosen', async () => {
  await press('2022', 'radio');
  await press('Date range', 'radio');
  expect(screen.getByText('1 Jan 2022')).toBeTruthy();
  expect(screen.getByText('31 Dec 2022')).toBeTruthy();
});

test('lists the lots that are worth less than they cost, and exports those', async () => {
  await press('Unrealized losses', 'radio');
  expect(await screen.findByLabelText('Total at the latest prices, −$20.00')).toBeTruthy();
  expect(screen.getByText(/A sell takes this lot first/)).toBeTruthy();
  await press('Export CSV');
  expect(jest.mocked(shareTextFile).mock.lastCall[0]).toMatchObject({
    name: expect.stringMatching(/^unrealized-losses-/),
    text: expect.stringContaining('2025-01-02,BRVO,10,500.00,520.00,-20.00'),
  });
});
