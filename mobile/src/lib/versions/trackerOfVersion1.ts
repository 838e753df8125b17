import type { Records } from '../records/collections';
import type { TrackerEntry } from '../records/trackerEntry';
import { firstLoggedDay, groupByTarget } from '../tracker/sequence';
import { startingBy } from '../tracker/versions';

function inCurrency(entry: TrackerEntry, currency: string): TrackerEntry {
  if (entry.type === 'trade' || entry.type === 'fee') return { ...entry, currency };
  if (entry.type !== 'drift' || !entry.measurement) return entry;
  return { ...entry, measurement: { ...entry.measurement, currency } };
}

/**
 * Writes down what version 1 showed: one band over a strategy's whole life, a start no later than its first
 * entry or change of weights, and every amount in the base currency.
 */
export function upgradeTracker(records: Records): Records {
  const logs = groupByTarget(records.trackerEntries);
  const targets = records.targets.map((target) => {
    const { tolerancePct, earlierVersions } = target;
    return {
      ...startingBy(target, firstLoggedDay(target, logs.get(target.id) ?? [])),
      earlierVersions: earlierVersions.map((version) => ({
        ...version,
        ...(tolerancePct && { tolerancePct }),
      })),
    };
  });
  const trackerEntries = records.trackerEntries.map((entry) =>
    inCurrency(entry, records.settings.baseCurrency),
  );
  return { ...records, targets, trackerEntries };
}
