import { MarketError } from '@stock-research/market/marketData';
import type { StandIn } from '@stock-research/market/standIn';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { buy, deposit } from '@/lib/ledger/testing/build';
import { resetStore } from '@/store/testing/resetStore';
import { loadHistories, useHistories, useHistory, useLedgerHistories } from './history';
import { fetchQuotes, useQuotes } from './quotes';
import { plugInStandIn, restartOn } from './testing/plugInStandIn';

const DATES = ['2020-01-02', '2023-12-29', '2024-06-03', '2024-06-04'];
let market: StandIn;
let batches: jest.SpyInstance;

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const many = (count: number) => Array.from({ length: count }, (_, index) => `S${index}`);
const daysSent = async () => (await batches.mock.results.at(-1).value).histories[0].dates;
const holdSince = (date: string) =>
  resetStore({ put: { transactions: [deposit(date, 100), buy(date, 'ALFA', 1, 3)] } });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2025-01-10T22:00:00Z') });
  resetStore();
  market = plugInStandIn();
  market.setStock('ALFA', { history: { dates: DATES, close: [1, 2, 3, 4] } });
  batches = jest.spyOn(market, 'histories');
});

afterEach(() => pass());

test('150 histories take two calls, and a malformed or unknown symbol costs only itself', async () => {
  const { result } = renderHook(() => useHistories(['ALFA', 'not a symbol', ...many(149)]));
  await pass();
  expect([batches.mock.calls.length, [...result.current.data.keys()], result.current.errors.size]).toEqual([
    2,
    ['ALFA'],
    150,
  ]);
});

test('what a reply leaves for later is asked for again', async () => {
  const whole = batches.getMockImplementation() ?? market.histories;
  batches.mockImplementationOnce((query) => whole({ ...query, symbols: ['ALFA'] }));
  expect([...(await loadHistories(['ALFA', 'BRVO'])).histories.keys()]).toEqual(['ALFA', 'BRVO']);
  expect(batches.mock.lastCall[0].symbols).toEqual(['BRVO']);
});

test('after a timeout fewer are asked for at a time', async () => {
  batches.mockRejectedValueOnce(new MarketError('timeout', ''));
  await loadHistories(many(100));
  await loadHistories(many(100));
  expect(batches.mock.calls[1][0].symbols).toHaveLength(25);
});

test('after a restart only new days are fetched, unless the old ones were adjusted again', async () => {
  const dates = [...DATES, '2024-06-05'];
  await loadHistories(['ALFA']);
  for (const [close, sent] of [
    [[1, 2, 3, 4.5, 5], 2],
    [[0.5, 1, 1.5, 2.25, 2.5], 5],
  ]) {
    await pass();
    market.setStock('ALFA', { history: { dates, close } });
    restartOn(market);
    expect((await loadHistories(['ALFA'])).histories.get('ALFA')).toMatchObject({ dates, close });
    expect(await daysSent()).toHaveLength(sent);
  }
});

describe('for the ledger', () => {
  beforeEach(() => holdSince('2024-06-03'));

  test('only its years are fetched, until a backdated trade needs more', async () => {
    const { result } = renderHook(() => useLedgerHistories(['ALFA']));
    await pass();
    expect(result.current.data.get('ALFA').close).toEqual([2, 3, 4]);

    market.delayMs = 1000;
    act(() => holdSince('2020-01-02'));
    await pass();
    expect([result.current.data.size, result.current.isLoading]).toEqual([0, true]);
    await pass(1000);
    expect(result.current.data.get('ALFA').close).toEqual([1, 2, 3, 4]);
  });

  test('a backtest gets every day, even if it joins that call', async () => {
    market.delayMs = 1000;
    renderHook(() => useLedgerHistories(['ALFA']));
    await pass();
    const loading = loadHistories(['ALFA']);
    await pass(3000);
    expect((await loading).histories.get('ALFA').dates).toEqual(DATES);
  });

  test('a backtest gets every day after the clock was set back', async () => {
    await loadHistories(['ALFA'], undefined, '2024-01-01');
    jest.setSystemTime(Date.now() - 60_000);
    expect((await loadHistories(['ALFA'])).histories.get('ALFA').dates).toEqual(DATES);
  });

  test('offline its years serve an order, but not a backtest', async () => {
    renderHook(() => useLedgerHistories(['ALFA']));
    await pass();
    market.fault = 'offline';
    expect((await act(() => loadHistories(['ALFA']))).missing).toEqual(['ALFA']);
    const { result } = renderHook(() => useHistory('ALFA'));
    await pass();
    expect([result.current.data.close, result.current.error.code]).toEqual([[2, 3, 4], 'unreachable']);
  });
});

describe('while the server downloads', () => {
  test('the screen says so, and the history arrives with no tap', async () => {
    market.fault = 'downloading';
    const { result } = renderHook(() => useHistory('ALFA'));
    render(<MarketNotice />);
    await pass();
    await pass(25_000);
    expect(screen.getByText('Downloading prices…')).toBeTruthy();
    expect([result.current.isLoading, result.current.error]).toEqual([true, null]);

    market.fault = null;
    await pass(1100);
    expect([result.current.data.close, screen.queryByText('Downloading prices…')]).toEqual([
      [1, 2, 3, 4],
      null,
    ]);
  });

  test('the app gives up after five minutes', async () => {
    market.fault = 'downloading';
    const loading = loadHistories(['ALFA']);
    await pass(302_000);
    expect((await loading).error.code).toBe('downloading');
  });

  test('quotes that are ready show at once, and the rest follow', async () => {
    market.source = { ...market.source, downloads: true };
    const { quote } = market;
    let isReady = false;
    market.quote = async (query) => {
      const quotes = (await quote(query)).filter(({ symbol }) => isReady || symbol === 'ALFA');
      if (quotes.length === 0 && !isReady) throw new MarketError('downloading', '');
      return quotes;
    };
    const { result } = renderHook(() => useQuotes(['ALFA', 'BRVO', 'NONE']));
    await pass(5000);
    expect([[...result.current.data.keys()], result.current.isLoading]).toEqual([['ALFA'], true]);

    isReady = true;
    await pass(1100);
    expect([[...result.current.data.keys()], result.current.isLoading]).toEqual([['ALFA', 'BRVO'], false]);
    market.calls.length = 0;
    await act(() => fetchQuotes(['ALFA', 'NONE']));
    expect(market.calls.filter(({ route }) => route === 'quote')).toHaveLength(1);
  });
});
