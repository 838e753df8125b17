import { createStandIn } from '@stock-research/market/standIn';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { cachedHistory, loadHistories } from '@/hooks/queries/history';
import { cachedQuote, fetchQuotes, loadQuotes } from '@/hooks/queries/quotes';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { deposit } from '@/lib/ledger/testing/build';
import { pass, press, renderApp, type } from '@/navigation/testing/renderApp';
import { marketAt } from '@/services/marketAddress';
import { cacheStore, device, quotesArea } from '@/services/storage';
import { backendAddress } from '@/store/preferences';
import { getLedger, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/marketAddress', () => ({ defaultBackendAddress: '', marketAt: jest.fn() }));

let market;
beforeEach(() => {
  resetStore();
  market = plugInStandIn();
});

async function deleteAllData() {
  await press('More', 'tab');
  await press(/Delete all data/);
  await press('Delete everything');
  await screen.findByText('All data deleted');
}

describe('Delete all data', () => {
  test('empties the search field, whose matches would be saved again', async () => {
    await renderApp('Research');
    await type('Search stocks', 'bravo');
    await screen.findByText('$50.00');
    await deleteAllData();
    await press('Research', 'tab');
    await pass(31_000);
    expect(screen.getByLabelText('Search stocks')).toHaveDisplayValue('');
    expect(cachedQuote('BRVO')).toBeUndefined();
  });

  test('leaves nothing of a reply that arrives after it', async () => {
    await renderApp();
    market.delayMs = 5000;
    void loadQuotes(['ALFA']);
    void loadHistories(['ALFA']);
    await pass(100);
    await deleteAllData();
    await pass(20_000);
    const saved = quotesArea.getAllKeys().map((key) => quotesArea.getString(key));
    expect(saved.join()).not.toContain('ALFA');
    expect([cachedQuote('ALFA'), cachedHistory('ALFA')]).toEqual([undefined, undefined]);
    expect(await cacheStore.read('history ALFA')).toBeFalsy();
  });

  test('does the rest, and says so, when one copy cannot be removed', async () => {
    resetStore({ put: { transactions: [deposit('2024-01-02', 100)] } });
    await fetchQuotes(['ALFA']);
    await renderApp('More');
    jest.spyOn(device.secondShelf, 'erase').mockRejectedValueOnce(new Error('Refused'));
    await press(/Delete all data/);
    await press('Delete everything');
    await screen.findByText(/Not everything could be deleted/);
    expect([getRecords().transactions, cachedQuote('ALFA')]).toEqual([[], undefined]);
  });

  test('removes what Android’s HTTP cache holds', async () => {
    new Directory(Paths.cache, 'http-cache').create();
    const entry = new File(Paths.cache, 'http-cache', 'entry.0');
    entry.write('https://market.example/v1/quote?symbols=ALFA');
    await renderApp();
    await deleteAllData();
    expect(entry.exists).toBe(false);
  });
});

describe('a new server address', () => {
  let other;
  beforeEach(async () => {
    other = createStandIn();
    jest.mocked(marketAt).mockReturnValue(other);
    await fetchQuotes(['BRVO']);
    await renderApp('More');
    await press(/Market server/);
    await type('Address', 'other.example');
  });
  const kept = () => [backendAddress.get(), cachedQuote('BRVO')?.quote.price];

  test('that does not answer is not saved, and the prices stay', async () => {
    other.fault = 'offline';
    await press('Save');
    expect(screen.getByText(/Tried https:\/\/other.example\. .*cannot be reached/)).toBeOnTheScreen();
    expect(kept()).toEqual(['https://market.example', 50]);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('other.example');
  });

  test('takes over only once it has answered', async () => {
    other.delayMs = 3000;
    await press('Save');
    await pass(2000);
    expect(kept()).toEqual(['https://market.example', 50]);
    await screen.findByText('Market server saved', {}, { timeout: 2000 });
    expect(kept()).toEqual(['https://other.example', undefined]);
  });

  test.each([
    ['typed over', () => type('Address', 'third.example')],
    ['discarded', () => press('Close').then(() => press('Discard'))],
  ])('is not saved if %s before it answers', async (_name, callOff) => {
    other.delayMs = 3000;
    await press('Save');
    await callOff();
    await pass(5000);
    expect(kept()).toEqual(['https://market.example', 50]);
  });
});

describe('the base currency', () => {
  test('refuses UDS and offers USD', async () => {
    await renderApp('More');
    await press(/Base currency/);
    await type('Currency code', 'uds');
    await press('Save');
    expect(screen.getByText(/not a currency code/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual(['USD']);

    await type('Currency code', 'se');
    await press('SEK', 'radio');
    await press('Save');
    expect(getRecords().settings.baseCurrency).toBe('SEK');
  });

  test('can be put right where a ledger was started in UDS, and is then fixed', async () => {
    resetStore({ settings: { baseCurrency: 'UDS' }, put: { transactions: [deposit('2024-01-02', 100)] } });
    await renderApp('More');
    await press(/UDS is not a currency/);
    await press('USD', 'radio');
    await press('Save');
    expect([getLedger().currency, getLedger().current.cash.toString()]).toEqual(['USD', '100']);
    expect(screen.getByText('USD. Fixed since the first transaction.')).toBeOnTheScreen();
  });
});
