import type { StandIn } from '@stock-research/market/standIn';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { fetchQuotes } from '@/hooks/queries/quotes';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { recentSymbols } from '@/kits/symbols/recentSymbols';
import { itemsOf, MAX_WATCHED_SYMBOLS, starSymbol } from '@/lib/watchlists';
import { press, renderApp, type } from '@/navigation/testing/renderApp';
import { commit, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

let market: StandIn;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const watched = () => itemsOf(getRecords().watchItems, 'tech').map(({ symbol }) => symbol);

function saveTechList(...symbols: string[]) {
  const watchlists = [{ id: 'tech', name: 'Tech', order: 0, createdAt: '2025-01-10T00:00:00Z' }];
  const watchItems = symbols.map((symbol, order) => ({
    id: symbol,
    watchlistId: 'tech',
    symbol,
    order,
    favorite: false,
  }));
  commit({ put: { watchlists, watchItems } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2025-01-10T22:00:00Z') });
  resetStore();
  market = plugInStandIn();
});

describe('the Research tab', () => {
  test('a search leads to a stock, which starts the first watchlist', async () => {
    await renderApp('Research');
    await type('Search stocks', 'bravo');
    await press(/BRVO/);
    await press('Watchlist');
    await type('Name', '  Food ');
    await press('Create');

    expect(getRecords()).toMatchObject({ watchlists: [{ name: 'Food' }], watchItems: [{ symbol: 'BRVO' }] });
    expect(screen.getByRole('button', { name: 'Watching' })).toBeOnTheScreen();
  });

  test('rows show the price and change, or that there is no price', async () => {
    market.setStock('ALFA', { quote: { price: 189.504, changePct: -0.64 } });
    saveTechList('ALFA', 'GONE');
    await renderApp('Research');
    expect(await screen.findByText('No price')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /ALFA/ })).toHaveTextContent(/\$189\.50−0\.64%/);
  });

  test('a row that is older than the rest says so, in search results too', async () => {
    market.setStock('ALFA', { quote: { price: 100, asOf: '2024-12-04T12:00:00Z' } });
    saveTechList('ALFA', 'BRVO');
    await renderApp('Research');
    const expectMarked = async () => {
      expect(await screen.findByText(/^As of 1[01] Jan 2025/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /ALFA/ })).toHaveTextContent(/Older price: [45] Dec 2024/);
      expect(screen.getByRole('button', { name: /BRVO/ })).not.toHaveTextContent(/Older/);
    };
    await expectMarked();
    await type('Search stocks', 'a');
    await pass(400);
    await expectMarked();
  });

  test('offline, a search finds what is watched or has a saved quote', async () => {
    saveTechList('NEWCO');
    await fetchQuotes(['BRVO']);
    market.fault = 'offline';
    await renderApp('Research');
    await type('Search stocks', 'o');
    await pass(400);
    expect(await screen.findByRole('button', { name: /BRVO/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /NEWCO/ })).toBeOnTheScreen();
  });

  test('a 429 keeps the saved price and counts down', async () => {
    saveTechList('BRVO');
    await fetchQuotes(['BRVO']);
    market.fault = 'rateLimited';
    await renderApp('Research');
    await pass(10_100);

    expect(screen.getByText('$50.00')).toBeOnTheScreen();
    expect(screen.getByText(/saved values as of 1[01] Jan 2025/)).toBeOnTheScreen();
    expect(screen.getByText('Retry in 20 s')).toBeOnTheScreen();

    market.fault = null;
    await pass(20_100);
    expect(screen.queryByTestId('market-banner')).toBeNull();
  });

  test('a slow server brings up the banner before the timeout does', async () => {
    saveTechList('BRVO');
    await fetchQuotes(['BRVO']);
    Object.assign(market, { fault: 'timeout', delayMs: 10_000 });
    await renderApp('Research');
    await pass(3100);
    expect(screen.getByTestId('market-banner')).toHaveTextContent(/slow to answer.*as of/);

    await pass(7000);
    expect(screen.getByTestId('market-banner')).toHaveTextContent(/did not answer in time/);
    Object.assign(market, { fault: null, delayMs: 0 });
    await press('Retry');
    await pass(50);
    expect(screen.queryByTestId('market-banner')).toBeNull();
  });
});

describe('the watchlist editor', () => {
  test.each([
    ['', 'Enter a name'],
    ['x'.repeat(41), 'Use at most 40 characters'],
    [' TECH', 'You already have a watchlist with this name'],
    ['favorites', 'Starred symbols already go by this name. Choose another.'],
  ])('refuses the name %j', async (name, message) => {
    saveTechList();
    await renderApp('Watchlists');
    await press('New watchlist');
    await type('Name', name);
    await press('Create');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getRecords().watchlists).toHaveLength(1);
  });

  test('moves and removes without gestures, and undoes a removal', async () => {
    saveTechList('ALFA', 'BRVO');
    await renderApp('Watchlists');
    await press('Move or remove BRVO');
    await press('Move up');
    expect(watched()).toEqual(['BRVO', 'ALFA']);

    await press('Move or remove BRVO');
    await press('Remove');
    expect(watched()).toEqual(['ALFA']);
    await press('Undo');
    expect(watched()).toEqual(['BRVO', 'ALFA']);
  });

  test('Enter adds a symbol only where the text leaves no choice', async () => {
    saveTechList();
    recentSymbols.set(['ALFA']);
    await renderApp('Watchlists');
    await press('Add a symbol');
    for (const [text, expected] of [
      ['A', []],
      ['bravo', ['BRVO']],
    ]) {
      await type('Search by symbol or name', text);
      await pass(400);
      await screen.findByText('BRVO');
      await act(async () => fireEvent(screen.getByLabelText('Search by symbol or name'), 'submitEditing'));
      expect(watched()).toEqual(expected);
    }
  });

  test('a symbol that an undo brings back takes the star that it has now', () => {
    saveTechList('ALFA');
    const { watchlists, watchItems } = getRecords();
    const food = { ...watchlists[0], id: 'food', name: 'Food' };
    commit({
      put: { watchlists: [food], watchItems: [{ ...watchItems[0], id: 'twin', watchlistId: 'food' }] },
    });
    commit((records) => starSymbol(records, 'ALFA', true));
    const removal = commit({ remove: { watchItems: ['twin'] } });
    commit((records) => starSymbol(records, 'ALFA', false));
    removal.undo();
    expect(getRecords().watchItems.map(({ favorite }) => favorite)).toEqual([false, false]);
  });

  test('a full list says so', async () => {
    saveTechList(...Array.from({ length: MAX_WATCHED_SYMBOLS, starSymbol }, (_, index) => `S${index}`));
    await renderApp('Stock', { symbol: 'ALFA' });
    await press('Watchlist');
    await press('Tech', 'checkbox');
    expect(screen.getByText('Not added. A watchlist holds up to 200 symbols.')).toBeOnTheScreen();
    expect(watched()).not.toContain('ALFA');
  });
});

describe('a stock', () => {
  test('says what the source lacks', async () => {
    market.fault = 'emptyHistory';
    await renderApp('Stock', { symbol: 'ALFA' });
    expect(await screen.findByText('The market source has no prices for this timeframe.')).toBeOnTheScreen();
    await press('Options', 'radio');
    expect(await screen.findByText('The market source has no options for ALFA.')).toBeOnTheScreen();
  });

  test('offline has one banner, with the time of its quote, and does not call the market open', async () => {
    market.setStock('ALFA', { quote: { price: 100, marketState: 'open', asOf: '2024-12-04T12:00:00Z' } });
    await fetchQuotes(['ALFA']);
    market.fault = 'offline';
    await renderApp('Stock', { symbol: 'ALFA' });
    await pass(10_100);
    expect(screen.getByTestId('market-banner')).toHaveTextContent(/as of [45] Dec 2024/);
    expect(screen.getAllByText(/This did not load/)).toHaveLength(2);
    expect(screen.queryByText('Market open')).toBeNull();
  });

  test('in another currency cannot be traded, and says why', async () => {
    market.setStock('ALFA', { quote: { price: 10, currency: 'EUR' } });
    await renderApp('Stock', { symbol: 'ALFA' });
    expect(await screen.findByRole('button', { name: 'Trade' })).toBeDisabled();
    expect(screen.getByText(/quoted in EUR and your portfolio is in USD/)).toBeOnTheScreen();
  });

  test('opens only http and https news links', async () => {
    const urls = ['javascript:alert(1)', 'tel:123', 'file:///notes.txt', null, 'https://news.example/story'];
    const story = { summary: '', publisher: 'Wire', publishedAt: '2025-01-10T12:00:00Z' };
    market.setStock('ALFA', {
      news: urls.map((url, index) => ({ ...story, id: `${index}`, title: `Story ${index}`, url })),
    });
    await renderApp('Stock', { symbol: 'ALFA' });
    await press(/Story 4/, 'link');

    expect(screen.getAllByRole('link')).toHaveLength(1);
    expect(jest.mocked(openBrowserAsync).mock.calls.map(([url]) => url)).toEqual([
      'https://news.example/story',
    ]);
  });

  test('counts each analyst firm once, with its latest view', async () => {
    const analysts = [
      { firm: 'North', rating: 'sell', priceTarget: 10, date: '2024-01-05' },
      { firm: 'North', rating: 'buy', priceTarget: 120, date: '2025-01-05' },
      { firm: 'South', rating: 'buy', priceTarget: 100, date: '2024-06-05' },
    ];
    market.setStock('ALFA', { analysts });
    await renderApp('Stock', { symbol: 'ALFA' });
    await press('Analysts', 'radio');
    expect(await screen.findByLabelText('Average price target, $110.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sell, 0')).toBeOnTheScreen();
  });

  test('refuses bad periods, and names an indicator that has too little history', async () => {
    market.setStock('ALFA', { history: { close: [1, 2, 3] } });
    await renderApp('Stock', { symbol: 'ALFA' });
    await press('Indicators');
    await press('MACD', 'switch');
    await type('MACD Slow', '5');
    await press('Apply');
    expect(screen.getByText('Must be more than Fast')).toBeOnTheScreen();

    await type('MACD Slow', '30');
    await press('Apply');
    expect(
      screen.getByText('There is not enough history for MACD (12, 30, 9) on this chart.'),
    ).toBeOnTheScreen();
  });
});

test('the calendars go by week, and a row opens its detail', async () => {
  const event = {
    at: null,
    region: 'US',
    importance: 'high',
    previous: '4.2%',
    forecast: null,
    actual: null,
  };
  market.calendar.economic = [
    { ...event, id: 'jobs', date: '2025-01-17', title: 'Jobs report', description: '' },
  ];
  await renderApp('Calendars');
  await press('Economic', 'radio');
  expect(await screen.findByText(/no economic events for this week/)).toBeOnTheScreen();

  await press('Next week');
  await press(/Jobs report/);
  expect(screen.getByLabelText('Previous, 4.2%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actual, Not given')).toBeOnTheScreen();
});

test('Learn has an article on each indicator', async () => {
  await renderApp('Learn');
  for (const name of [/^EMA/, /^Bollinger/, /^MACD/, /^RSI/])
    expect(screen.getByText(name)).toBeOnTheScreen();
  await press(/KDJ/);
  expect(screen.getByText(/J is 3 × K − 2 × D/)).toBeOnTheScreen();
});
