import type { TrackerEntry } from '../records/trackerEntry';
import { periodsOf } from './log';
import { logTotals } from './logTotals';
import { nextReviewOn, standingOf } from './state';
import { entry, revised, strategy } from './testing/builders';

function review(entries: TrackerEntry[], today = '2024-12-31', target = strategy()) {
  const reviews = periodsOf(target, entries).map((period) => logTotals(period, target, today));
  return JSON.parse(JSON.stringify(reviews));
}

test('a new strategy is active since its start, and its first day counts', () => {
  expect(standingOf(periodsOf(strategy(), []))).toMatchObject({
    state: 'active',
    since: '2024-01-01',
    period: 1,
  });
  expect(review([], '2024-01-01')).toMatchObject([{ daysActive: 1, daysPaused: 0, averageDriftPct: null }]);
});

test('a review is due one rhythm after the last reading or observation, and never while paused', () => {
  const target = strategy({ reviewEvery: 'quarterly' });
  const dueAfter = (...log) => nextReviewOn(target, standingOf(periodsOf(target, log)));
  expect(dueAfter(entry('fee', '2024-02-01'))).toBe('2024-04-01');
  expect(dueAfter(entry('drift', '2024-02-01'), entry('observation', '2024-03-31'))).toBe('2024-06-30');
  expect(dueAfter(entry('pause', '2024-02-01'))).toBeNull();
});

test('a new band leaves earlier readings as they were', () => {
  const log = [
    entry('drift', '2024-02-01', { driftPct: '12.7' }),
    entry('drift', '2024-03-01', { driftPct: '4' }),
  ];
  const widened = revised(
    strategy({ tolerancePct: '5' }),
    '2024-06-01',
    { ALFA: 60, BRVO: 40 },
    { tolerancePct: '15' },
  );
  expect(review(log, '2024-12-31', widened)).toMatchObject([{ readingsWithBand: 2, readingsInsideBand: 1 }]);
});

test('amounts in two currencies are not added together', () => {
  const log = [
    entry('fee', '2024-02-01', { amount: '10.5' }),
    entry('fee', '2024-03-01', { currency: 'JPY' }),
  ];
  expect(review(log)[0].fees).toEqual({ USD: '10.5', JPY: '10' });
});

test('a pause from 1 to 11 March is ten days of a leap year', () => {
  const log = [entry('pause', '2024-03-01'), entry('resume', '2024-03-11')];
  expect(review(log)).toMatchObject([{ daysActive: 356, daysPaused: 10 }]);
});

test('a reset ends the pause and the period, and an open pause runs through today', () => {
  const log = [entry('pause', '2024-01-21'), entry('reset', '2024-02-01'), entry('pause', '2024-02-05')];
  expect(review(log, '2024-02-06')).toMatchObject([
    { daysActive: 20, daysPaused: 11 },
    { daysActive: 4, daysPaused: 2 },
  ]);
});

test('an entry dated after today gives no negative days', () => {
  expect(review([entry('reset', '2024-01-03')], '2024-01-01')).toMatchObject([
    { daysActive: 2 },
    { daysActive: 1 },
  ]);
});

test('on the day of a reset, entry order decides the period', () => {
  const log = [
    entry('fee', '2024-06-01', { amount: '1' }),
    entry('reset', '2024-06-01'),
    entry('fee', '2024-06-01'),
  ];
  expect(review(log)).toMatchObject([{ fees: { USD: '1' } }, { fees: { USD: '10' } }]);
});

test('a fee counts once: with its trade or on its own, and never in the amount traded', () => {
  const log = [
    entry('trade', '2024-02-01', { amount: '1000', fee: '0.1' }),
    entry('trade', '2024-02-02', { side: 'sell', amount: '480', fee: '0.2' }),
    entry('fee', '2024-02-03', { amount: '12' }),
  ];
  expect(review(log)).toMatchObject([
    {
      trades: 2,
      bought: { USD: '1000' },
      sold: { USD: '480' },
      traded: { USD: '1480' },
      tradeFees: { USD: '0.3' },
      otherFees: { USD: '12' },
      fees: { USD: '12.3' },
    },
  ]);
});

test('a reading on the edge of the band is inside it', () => {
  const log = ['2', '5', '11'].map((driftPct) => entry('drift', '2024-02-01', { driftPct }));
  expect(review(log, '2024-12-31', strategy({ tolerancePct: '5' }))).toMatchObject([
    { readings: 3, averageDriftPct: '6', largestDriftPct: '11', readingsInsideBand: 2 },
  ]);
  expect(review(log)).toMatchObject([{ readingsWithBand: 0 }]);
});

test('the latest drift is the last by date, not the last entered', () => {
  const may = entry('drift', '2024-05-01');
  const log = [may, entry('drift', '2024-02-01'), entry('drift', '2024-08-01', { targetId: 'other' })];
  expect(standingOf(periodsOf(strategy(), log))).toMatchObject({
    latestDrift: may,
    lastEntryDate: '2024-05-01',
    entryCount: 2,
  });
});
