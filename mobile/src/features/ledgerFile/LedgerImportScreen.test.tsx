import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { press, renderApp } from '@/navigation/testing/renderApp';
import { pickTextFile } from '@/services/files';
import { getLedger } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/files', () => ({ ...jest.requireActual('@/services/files'), pickTextFile: jest.fn() }));

let market: ReturnType<typeof plugInStandIn>;
beforeEach(() => {
  resetStore();
  market = plugInStandIn();
});

async function choose(picked: Awaited<ReturnType<typeof pickTextFile>>) {
  jest.mocked(pickTextFile).mockResolvedValue(picked);
  await renderApp('LedgerImport');
  await press('Choose a file');
}

test('a file can be imported offline, and says that splits were not checked', async () => {
  market.fault = 'offline';
  const text = 'date,type,symbol,qty,price,amount\n2024-01-02,deposit,,,,1000\n2024-01-02,buy,ALFA,2,100,';
  await choose({ status: 'picked', name: 'trades.csv', text });
  await screen.findByText(/Reported splits could not be checked/, {}, { timeout: 5000 });
  expect(getLedger().rows).toHaveLength(0);
  await press('Import 2 transactions');
  expect(getLedger().current.cash.toString()).toBe('800');
});

test('a file that is too large is refused with the limit', async () => {
  await choose({ status: 'tooLarge', name: 'film.mp4' });
  expect(screen.getByText('The file is larger than 40 MB.')).toBeTruthy();
});
