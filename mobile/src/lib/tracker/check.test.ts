import type { TrackerEntry } from '../records/trackerEntry';
import { checkTracker } from './check';
import { entry, revised, strategy, weights } from './testing/builders';

const check = (...entries: TrackerEntry[]) => checkTracker([strategy(), strategy({ id: 'other' })], entries);

test('a pause, a resume and another pause fit', () => {
  const log = [entry('pause', '2024-02-01'), entry('resume', '2024-03-01'), entry('pause', '2024-04-01')];
  expect(check(...log)).toBeNull();
});

test('a resume needs a pause before it', () => {
  const resume = entry('resume', '2024-01-15');
  expect(check(entry('pause', '2024-02-01'), resume)).toEqual({
    code: 'notPaused',
    entry: resume,
    previous: null,
  });
});

test('a backdated pause names the later pause that it would break', () => {
  const march = entry('pause', '2024-03-01');
  const february = entry('pause', '2024-02-01');
  expect(check(march, february)).toEqual({ code: 'alreadyPaused', entry: march, previous: february });
});

test('within a day, entry order decides', () => {
  expect(check(entry('pause', '2024-02-01'), entry('resume', '2024-02-01'))).toBeNull();
  expect(check(entry('resume', '2024-02-01'), entry('pause', '2024-02-01'))?.code).toBe('notPaused');
});

test('entries with the same entry order give one answer, however they are stored', () => {
  const pause = entry('pause', '2024-02-01', { id: 'a', seq: 1 });
  const resume = entry('resume', '2024-02-01', { id: 'b', seq: 1 });
  expect([check(pause, resume), check(resume, pause)]).toEqual([null, null]);
});

test('a reset ends a pause, so a resume after it is refused and a pause is not', () => {
  const log = [entry('pause', '2024-02-01'), entry('reset', '2024-03-01')];
  expect(check(...log, entry('resume', '2024-04-01'))?.code).toBe('notPaused');
  expect(check(...log, entry('pause', '2024-04-01'))).toBeNull();
});

test('each strategy has its own sequence', () => {
  expect(check(entry('pause', '2024-02-01'), entry('pause', '2024-02-02', { targetId: 'other' }))).toBeNull();
});

test('a ledger trade is logged once in a strategy, but may be in two strategies', () => {
  const logged = (targetId: string) => entry('trade', '2024-02-01', { targetId, transactionId: 'buy' });
  expect(check(logged('core'), logged('core'))?.code).toBe('tradeLoggedTwice');
  expect(check(logged('core'), logged('other'))).toBeNull();
});

test('nothing is dated before the start', () => {
  expect(check(entry('fee', '2023-12-31'))).toMatchObject({ code: 'beforeStart', date: '2023-12-31' });
  const late = { ...revised(strategy(), '2024-02-01', { ALFA: 100 }), startDate: '2024-03-01' };
  expect(checkTracker([late], [])).toMatchObject({ code: 'beforeStart', date: '2024-02-01' });
});

test('an entry needs its strategy', () => {
  expect(check(entry('fee', '2024-02-01', { targetId: 'gone' }))?.code).toBe('noSuchStrategy');
});

test('a target that sums to 90% is refused', () => {
  const short = strategy({ items: weights({ ALFA: 60, BRVO: 30 }) });
  expect(checkTracker([short], [])).toMatchObject({ code: 'weightsSum', missPct: '-10', target: short });
});

test('past the limits it refuses with the limit', () => {
  expect(checkTracker(Array(201).fill(strategy()), [])).toEqual({ code: 'tooManyStrategies', limit: 200 });
  expect(checkTracker([strategy()], Array(100_001).fill(entry('fee', '2024-02-01')))).toEqual({
    code: 'tooManyEntries',
    limit: 100_000,
  });
});
