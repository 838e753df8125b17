import { strategy, weights } from './testing/builders';
import { diffWeights, reviseWeights, revisionsOf, weightsOn } from './versions';

const first = strategy();
const second = reviseWeights(first, weights({ ALFA: 70, BRVO: 30 }), { date: '2024-06-01', seq: 5 });
const third = reviseWeights(second, weights({ ALFA: 70, CHRL: 30 }), { date: '2024-09-01', seq: 9 });

test('each day has the version of the target that held at its end', () => {
  const days = ['2023-01-01', '2024-05-31', '2024-06-01', '2024-08-31', '2024-09-01'];
  expect(days.map((day) => weightsOn(third, day))).toEqual(
    [first, first, second, second, third].map((t) => t.items),
  );
});

test('reordering, or writing 60 as 60.0, is no new version', () => {
  const same = reviseWeights(first, weights({ BRVO: 40, ALFA: '60.0' }), { date: '2024-06-01', seq: 5 });
  expect(same.earlierVersions).toEqual([]);
});

test('new weights cannot apply from before the last change', () => {
  const fourth = reviseWeights(third, first.items, { date: '2024-02-01', seq: 12 });
  expect(fourth.earlierVersions.at(-1).replacedOn).toBe('2024-09-01');
});

test('a revision lists only what changed, came or went', () => {
  const { before, after } = revisionsOf(third)[1];
  expect(diffWeights(before, after)).toEqual([
    { symbol: 'CHRL', fromPct: null, toPct: '30' },
    { symbol: 'BRVO', fromPct: '30', toPct: null },
  ]);
});
