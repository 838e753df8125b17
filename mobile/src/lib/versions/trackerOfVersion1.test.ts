import { withDefaults } from '../records/changes';
import { trackerEntrySchema } from '../records/trackerEntry';
import { checkTracker } from '../tracker/check';
import { entry, strategy, weights } from '../tracker/testing/builders';
import { versionsOf } from '../tracker/versions';
import { migrate } from './migrate';

const replaced = (replacedOn) => [{ items: weights({ ALFA: 100 }), replacedOn, beforeSeq: 0 }];
const upgrade = (targets, trackerEntries = []) =>
  migrate(withDefaults({ targets, trackerEntries, settings: { baseCurrency: 'EUR' } }), 1);

test('the one band of version 1 holds for every version', () => {
  const { targets } = upgrade([strategy({ tolerancePct: '5', earlierVersions: replaced('2024-03-01') })]);
  expect(versionsOf(targets[0]).map((version) => version.tolerancePct)).toEqual(['5', '5']);
});

test('a start that an earlier entry or change had moved is stored where it was shown', () => {
  const { targets, trackerEntries } = upgrade(
    [
      strategy(),
      strategy({ id: 'changed', earlierVersions: replaced('2023-06-01') }),
      strategy({ id: 'kept' }),
    ],
    [entry('observation', '2023-12-01')],
  );
  expect(targets.map((target) => target.startDate)).toEqual(['2023-12-01', '2023-06-01', '2024-01-01']);
  expect(checkTracker(targets, trackerEntries)).toBeNull();
});

test('amounts are in the base currency of the day of the upgrade', () => {
  const log = [
    entry('fee', '2024-02-01', { currency: undefined }),
    entry('trade', '2024-02-01', { currency: undefined }),
    entry('drift', '2024-02-01', { measurement: { assets: [], cash: '1', cashPct: '100' } }),
  ];
  expect(upgrade([strategy()], log).trackerEntries.map((one) => trackerEntrySchema.parse(one))).toMatchObject(
    [{ currency: 'EUR' }, { currency: 'EUR' }, { measurement: { currency: 'EUR' } }],
  );
});
