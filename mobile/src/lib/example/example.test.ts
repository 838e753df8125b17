import { addDays, weekdaysBetween } from '@stock-research/market/day';
import fc from 'fast-check';
import { replay } from '../ledger';
import { planChange } from '../ledgerChange/planChange';
import { DEFAULT_SETTINGS } from '../records/settings';
import { finish } from '../slices';
import { ledgerQuestion, suspectQuestions } from '../splits/questions';
import { symbolBook } from '../splits/symbolBook';
import { chooseCast } from './cast';
import { makeExample } from './makeExample';

const TODAY = '2025-03-14';

function history(symbol, { from = '2018-01-01', to = TODAY, price = 100, growth = 0.08, ...more } = {}) {
  const dates = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    if (weekdaysBetween(addDays(day, -1), day) === 1) dates.push(day);
  }
  const close = dates.map(
    (_, at) => price * Math.exp((growth * at) / 260 + 0.1 * Math.sin(at / (40 + symbol.charCodeAt(0)))),
  );
  const dividends = dates.filter((_, at) => at % 65 === 30).map((date) => ({ date, amount: price / 200 }));
  return { symbol, currency: 'USD', dates, close, adjClose: null, splits: [], dividends, ...more };
}

const symbolsOf = (cast) => cast.core.map(({ symbol }) => symbol);

function exampleOf(histories) {
  const given = { today: TODAY, now: `${TODAY}T12:00:00.000Z`, sample: false, settings: DEFAULT_SETTINGS };
  return finish(makeExample(chooseCast(histories, TODAY), { ...given, say: (phrase) => phrase }));
}

/** No question is open, and the watcher finds no split or dividend still to record. */
function expectSettled(records, histories) {
  const { ledger } = replay(records.transactions, records.settings.baseCurrency);
  const factsOf = (symbol) => ({ history: histories.find((one) => one.symbol === symbol) });
  const recheck = records.watchItems.map(({ symbol }) => symbol);
  for (const symbol of recheck) {
    expect(ledgerQuestion(symbolBook(records, symbol), factsOf(symbol))).toBeNull();
    expect(suspectQuestions(factsOf(symbol).history, records.setups[0].params.startDate)).toEqual([]);
  }
  const { change } = planChange({ recheck }, { records, ledger, factsOf, newId: () => 'new' });
  expect([change.put.transactions, change.remove.transactions]).toEqual([[], []]);
  return ledger;
}

describe('the cast', () => {
  test('takes five years that end before today', () => {
    expect(chooseCast([history('A'), history('B')], TODAY)).toMatchObject({
      start: '2020-03-13',
      end: '2025-03-13',
    });
  });

  test('ends where old files end', () => {
    const old = [
      history('A', { from: '2001-01-01', to: '2010-06-30' }),
      history('B', { from: '2001-01-01', to: '2010-06-28' }),
    ];
    expect(chooseCast(old, TODAY)).toMatchObject({ start: '2005-06-30', end: '2010-06-28' });
  });

  test('leaves out another currency, a late listing, a file that stops early and a suspected split', () => {
    const odd = [
      history('E', { currency: 'EUR' }),
      history('L', { from: '2023-01-02' }),
      history('O', { to: '2024-01-02' }),
      history('S', { splits: null, suspectedSplits: [{ date: '2022-05-02', ratio: '2:1' }] }),
    ];
    expect(
      symbolsOf(chooseCast([...odd.slice(0, 2), history('A'), ...odd.slice(2), history('B')], TODAY)),
    ).toEqual(['A', 'B']);
  });

  test('starts after a suspected split where there is nothing else', () => {
    const suspect = history('S', { splits: null, suspectedSplits: [{ date: '2022-05-02', ratio: '2:1' }] });
    expect(chooseCast([history('A'), suspect], TODAY).start).toBe('2023-03-13');
  });

  test.each([
    ['no symbol', []],
    ['one symbol', [history('A')]],
    ['two currencies', [history('A'), history('B', { currency: 'EUR' })]],
    ['under a year', [history('A'), history('B', { from: '2024-06-03' })]],
    ['an empty history', [history('A'), history('B', { from: '2026-01-01' })]],
  ])('is not found in %s', (_, histories) => expect(chooseCast(histories, TODAY)).toBeUndefined());
});

describe('the example', () => {
  const six = [...'ABCDEF'].map((symbol, at) =>
    history(symbol, { price: 40 * (at + 1), growth: 0.12 - at / 50 }),
  );
  six[1].splits = [{ date: '2022-06-06', ratio: '4:1' }];

  test('has years of trades, dividends, a split, a log, a watchlist and a setup', () => {
    const records = exampleOf(six);
    const kinds = (rows) => [...new Set(rows.map(({ type }) => type))].sort();
    expect(kinds(records.transactions)).toEqual(['buy', 'deposit', 'dividend', 'sell', 'split']);
    expect(kinds(records.trackerEntries)).toEqual(['drift', 'observation', 'pause', 'resume', 'trade']);
    expect([records.watchItems.length, records.targets.length, records.setups.length]).toEqual([6, 1, 4]);
    const ledger = expectSettled(records, six);
    expect([...ledger.current.positions.keys()].sort()).toEqual([...'ABCDE']);
    const rebalanced = records.trackerEntries.filter(({ text }) => text === 'afterRebalancing');
    expect(rebalanced.map(({ driftPct }) => Number(driftPct) < 2)).toEqual([true, true, true, true]);
    expect(exampleOf(six)).toEqual(records);
  });

  test('is settled on any source', () => {
    const source = fc.record({
      price: fc.constantFrom(0.05, 3, 180, 48_000),
      growth: fc.constantFrom(-0.4, 0, 0.5),
      from: fc.constantFrom('2018-01-01', '2022-11-15', '2024-01-02'),
      splits: fc.constantFrom(
        null,
        [],
        [{ date: '2024-09-03', ratio: '1:10' }],
        [{ date: '2024-06-03', ratio: '3:2' }],
      ),
      gap: fc.constantFrom('none', '2024-03', '2023-0'),
    });
    const onAny = fc.property(
      fc.array(source, { minLength: 2, maxLength: 7 }),
      fc.constantFrom('USD', 'JPY'),
      (sources, currency) => {
        const histories = sources.map(({ gap, price, ...options }, at) => {
          const whole = history('ABCDEFG'[at], { ...options, price, currency });
          const kept = (_, index) => !whole.dates[index].startsWith(gap);
          return { ...whole, dates: whole.dates.filter(kept), close: whole.close.filter(kept) };
        });
        const { current } = expectSettled(exampleOf(histories), histories);
        expect(current.positions.size).toBeGreaterThan(1);
      },
    );
    fc.assert(onAny, { seed: 22, numRuns: 25, endOnFailure: true });
  });
});
