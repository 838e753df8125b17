import type { StandIn } from '@stock-research/market/standIn';
import { act, renderHook } from '@testing-library/react-native';
import { buy, deposit } from '@/lib/ledger/testing/build';
import { commit } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { saveReply } from './offlineCopy';
import { cacheStore, quotesArea } from '@/services/storage';
import { cachedHistory, loadHistories, useHistories, useHistory } from './history';
import { cachedQuote, fetchQuotes, useQuotes } from './quotes';
import { useSymbolSearch } from './search';
import { getSourceInfo } from './source';
import { plugInStandIn, restartOn } from './testing/plugInStandIn';

const DAY = 86_400_000;
let market: StandIn;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const settle = () => pass(50);
const callsTo = (route: string) =>
  market.calls.filter((call) => call.route === route).map((call) => call.query);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2025-01-10T22:00:00Z') });
  market = plugInStandIn();
});

afterEach(settle);

describe('quotes', () => {
  test('a list is one request, and a malformed or unknown symbol costs only itself', async () => {
    const { result } = renderHook(() => useQuotes(['BRVO', 'ALFA', 'ALFA', 'NONE', 'not a symbol']));
    expect(result.current.isLoading).toBe(true);
    await settle();

    expect(callsTo('quote')).toEqual([{ symbols: ['ALFA', 'BRVO', 'NONE'] }]);
    expect([...result.current.data.keys()]).toEqual(['ALFA', 'BRVO']);
    expect(result.current.isLoading).toBe(false);
  });

  test('250 symbols go in three calls', async () => {
    await fetchQuotes(Array.from({ length: 250 }, (_, index) => `S${index}`));
    expect(callsTo('quote')).toHaveLength(3);
  });

  test('a quote fetched for one screen shows at once on another', async () => {
    await fetchQuotes(['ALFA', 'BRVO']);
    const { result } = renderHook(() => useQuotes(['BRVO']));
    expect(result.current.data.get('BRVO')?.price).toBe(50);
    await settle();
  });

  test('polling changes the data only when a quote changes', async () => {
    const { result } = renderHook(() => useQuotes(['ALFA']));
    await settle();
    const first = result.current.data;
    await pass(30_050);
    expect(callsTo('quote')).toHaveLength(2);
    expect(result.current.data).toBe(first);

    market.setStock('ALFA', { quote: { price: 101 } });
    await pass(30_050);
    expect(result.current.data.get('ALFA')?.price).toBe(101);
  });

  test('a slow reply does not replace a newer one', async () => {
    market.delayMs = 5000;
    void fetchQuotes(['ALFA']);
    await pass(4000);
    market.delayMs = 0;
    market.setStock('ALFA', { quote: { price: 101 } });
    void fetchQuotes(['ALFA']);
    await pass(2000);
    expect(cachedQuote('ALFA')?.quote.price).toBe(101);
  });
});

describe('failure', () => {
  test('a timeout is reported once, and Retry asks again', async () => {
    market.fault = 'timeout';
    const { result } = renderHook(() => useHistory('ALFA'));
    await settle();
    expect([result.current.error?.code, callsTo('history').length]).toEqual(['timeout', 1]);

    market.fault = null;
    act(() => result.current.retry());
    await settle();
    expect([result.current.error, result.current.data?.close.at(-1)]).toEqual([null, 100]);
  });

  test('after a 429 nothing is sent for 30 seconds, then the screen recovers by itself', async () => {
    market.fault = 'rateLimited';
    const { result } = renderHook(() => useHistory('ALFA'));
    await settle();
    market.fault = null;
    market.calls.length = 0;

    await pass(29_000);
    await expect(fetchQuotes(['BRVO'])).rejects.toMatchObject({ code: 'rateLimited' });
    act(() => result.current.retry());
    await settle();
    expect(market.calls).toEqual([]);

    await pass(1000);
    expect(result.current.data?.symbol).toBe('ALFA');
  });

  test('a quote of 50 outlives a 429 and a restart offline three days later', async () => {
    await fetchQuotes(['BRVO']);
    market.fault = 'rateLimited';
    await expect(fetchQuotes(['BRVO'])).rejects.toBeDefined();
    await settle();

    jest.setSystemTime(Date.now() + 3 * DAY);
    market.fault = 'offline';
    restartOn(market);
    const { result } = renderHook(() => useQuotes(['BRVO']));
    expect(result.current.data.get('BRVO')?.price).toBe(50);
    await settle();
    expect(result.current).toMatchObject({
      error: { code: 'unreachable' },
      asOf: Date.parse('2025-01-10T21:00:00Z'),
    });
  });

  test('a saved history is there offline, with the time it was fetched', async () => {
    const fetchedAt = Date.now();
    await loadHistories(['ALFA']);
    await settle();
    market.fault = 'offline';
    restartOn(market);

    const { histories, ...failure } = await loadHistories(['ALFA', 'BRVO']);
    expect(histories.get('ALFA').close).toHaveLength(300);
    expect(failure).toMatchObject({ missing: ['BRVO'], error: { code: 'unreachable' } });
    const { result } = renderHook(() => useHistories(['ALFA', 'BRVO']));
    await settle();
    expect([[...result.current.data.keys()], result.current.asOf]).toEqual([['ALFA'], fetchedAt]);
  });

  test('fifty histories behind a dead server fail in one timeout', async () => {
    Object.assign(market, { fault: 'timeout', delayMs: 10_000 });
    const { result } = renderHook(() => useHistories(Array.from({ length: 50 }, (_, index) => `S${index}`)));
    await pass(10_100);
    expect([result.current.errors.size, callsTo('history').length]).toEqual([50, 4]);
  });
});

describe('the offline copy', () => {
  beforeEach(async () => {
    await Promise.all([fetchQuotes(['ALFA']), loadHistories(['ALFA'])]);
    await settle();
  });

  test('is not shown for another address', () => {
    restartOn(market, 'https://other.example');
    expect([cachedQuote('ALFA'), cachedHistory('ALFA'), getSourceInfo()]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('goes when the same address starts serving other data', async () => {
    market.source = { source: 'sample', sample: true, dataset: 'another' };
    await fetchQuotes(['BRVO']);
    expect([cachedQuote('ALFA'), cachedHistory('ALFA')]).toEqual([undefined, undefined]);
    expect([cachedQuote('BRVO')?.quote.price, getSourceInfo()?.sample]).toEqual([50, true]);
  });

  test('is dropped when damaged', () => {
    quotesArea.set('item.quotes', '{"cut off');
    restartOn(market);
    expect(cachedQuote('ALFA')).toBeUndefined();
  });

  test('takes a new quote without writing any history again', async () => {
    await cacheStore.erase();
    await fetchQuotes(['BRVO']);
    await settle();
    expect(quotesArea.getString('item.quotes')).toContain('BRVO');
    expect(quotesArea.getString('item.quotes')).not.toContain('dates');
    expect(await cacheStore.read('history ALFA')).toBeUndefined();
  });

  test('keeps the last good price of a symbol that a reply lacks, with its time', async () => {
    const before = cachedQuote('ALFA');
    await pass(60_000);
    jest.spyOn(market, 'quote').mockResolvedValue([]);
    expect((await fetchQuotes(['ALFA'])).size).toBe(0);
    await settle();
    restartOn(market);
    expect(cachedQuote('ALFA')).toEqual(before);
  });

  test('keeps the quote and the history of whatever is held, however much else is looked at', async () => {
    resetStore({ put: { transactions: [deposit('2024-01-02', 100), buy('2024-01-02', 'ALFA', 1, 100)] } });
    market = plugInStandIn();
    await Promise.all([fetchQuotes(['ALFA']), loadHistories(['ALFA', 'BRVO'])]);
    await settle();
    await fetchQuotes(Array.from({ length: 1000 }, (_, index) => `S${index}`));
    saveReply('large', 'x'.repeat(15_999_000));
    await settle();

    market.fault = 'offline';
    restartOn(market);
    expect([cachedQuote('ALFA')?.quote.price, (await loadHistories(['ALFA', 'BRVO'])).missing]).toEqual([
      100,
      ['BRVO'],
    ]);
    resetStore();
  });

  test('keeps the thousand newest quotes', async () => {
    await fetchQuotes(Array.from({ length: 1000 }, (_, index) => `S${index}`));
    await settle();
    restartOn(market);
    expect(cachedQuote('ALFA')).toBeUndefined();
  });
});

test('search waits 300 ms after the last letter, and one letter is enough', async () => {
  const { result, rerender } = renderHook((text: string) => useSymbolSearch(text), { initialProps: '' });
  rerender('x');
  await pass(299);
  rerender(' b ');
  await pass(299);
  expect([callsTo('search'), result.current.isLoading]).toEqual([[], true]);

  await pass(1);
  await settle();
  expect(callsTo('search')).toEqual([{ q: 'b' }]);
  expect(result.current.data?.map((match) => match.symbol)).toEqual(['BRVO']);
});

test('an answer about a split reaches every way to a history, with no new request', async () => {
  resetStore();
  const split = { date: '2025-01-09', ratio: '4:1' };
  market.setStock('ALFA', {
    history: { close: [400, 400, 100, 100], splits: null, suspectedSplits: [split] },
  });
  const { result } = renderHook(() => [useHistory('ALFA').data, useHistories(['ALFA']).data.get('ALFA')]);
  await settle();
  expect(result.current[0]!.suspectedSplits).toEqual([split]);
  const requests = callsTo('history').length;

  act(() => void commit({ put: { splitAnswers: [{ id: 'told', symbol: 'ALFA', ...split }] } }));
  const { histories } = await loadHistories(['ALFA']);
  for (const history of [...result.current, cachedHistory('ALFA'), histories.get('ALFA')]) {
    expect(history).toMatchObject({ close: [100, 100, 100, 100], splits: [split], suspectedSplits: [] });
  }
  expect(callsTo('history')).toHaveLength(requests);

  const answered = result.current[0];
  act(() => void commit({ put: { transactions: [deposit('2025-01-02', 1)] } }));
  expect(result.current[0]).toBe(answered);
});
