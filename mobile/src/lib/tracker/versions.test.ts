import { revised, strategy, weights } from './testing/builders';
import {
  diffWeights,
  putVersion,
  removeVersion,
  revisionsOf,
  sameTerms,
  versionAt,
  versionsOf,
} from './versions';

const first = strategy();
const second = revised(first, '2024-06-01', { ALFA: 70, BRVO: 30 }, { seq: 5 });
const third = revised(second, '2024-09-01', { ALFA: 80, CHRL: 20 }, { seq: 9, tolerancePct: '3' });
const outline = (target) => versionsOf(target).map(({ since, items }) => `${since} ${items[0].weightPct}`);

test('each day has the version of the target that held at its end', () => {
  const days = ['2023-01-01', '2024-05-31', '2024-06-01', '2024-08-31', '2024-09-01'];
  expect(days.map((date) => versionAt(third, { date }).items)).toEqual(
    [first, first, second, second, third].map((t) => t.items),
  );
});

test('an entry made before a change on the same day stays under the earlier band', () => {
  expect([8, 9].map((seq) => versionAt(third, { date: '2024-09-01', seq }).tolerancePct)).toEqual([
    undefined,
    '3',
  ]);
});

test('reordering, or writing 60 as 60.0, is no new version, and another band is one', () => {
  expect(sameTerms(first, { items: weights({ BRVO: 40, ALFA: '60.0' }) })).toBe(true);
  expect(sameTerms(first, { ...first, tolerancePct: '5' })).toBe(false);
});

test('an earlier change goes between the others, and leaves the current target', () => {
  const fourth = revised(third, '2024-02-01', { ALFA: 100 });
  expect(outline(fourth)).toEqual(['2024-01-01 60', '2024-02-01 100', '2024-06-01 70', '2024-09-01 80']);
  expect(fourth).toMatchObject({ items: third.items, tolerancePct: '3' });
});

test('a redated version takes its band along, and from before the start it becomes the first', () => {
  const redated = (since) => putVersion(third, { ...versionsOf(third)[2], since }, 2);
  expect(outline(redated('2024-03-01'))).toEqual(['2024-01-01 60', '2024-03-01 80', '2024-06-01 70']);
  expect(versionsOf(redated('2024-03-01')).map((one) => one.tolerancePct)).toEqual([
    undefined,
    '3',
    undefined,
  ]);
  expect(outline(redated('2023-10-01'))).toEqual(['2023-10-01 80', '2024-01-01 60', '2024-06-01 70']);
});

test('a deleted version leaves its days to its neighbour, and the start where it was', () => {
  expect(removeVersion(third, 2)).toEqual(second);
  expect(outline(removeVersion(third, 0))).toEqual(['2024-01-01 70', '2024-09-01 80']);
});

test('a revision lists only what changed, came or went', () => {
  const { before, after } = revisionsOf(revised(second, '2024-09-01', { ALFA: 70, CHRL: 30 }))[1];
  expect(diffWeights(before.items, after.items)).toEqual([
    { symbol: 'CHRL', fromPct: null, toPct: '30' },
    { symbol: 'BRVO', fromPct: '30', toPct: null },
  ]);
});
