import type { Day } from '@stock-research/market/day';
import type { Target } from '../records/target';
import type { EntryOf, TrackerEntry } from '../records/trackerEntry';
import { checkWeights, type WeightsProblem } from '../weights';
import { findSequenceBreak, firstLoggedDay, groupByTarget, type SequenceBreak } from './sequence';

const MAX_STRATEGIES = 200;
const MAX_ENTRIES = 100_000;
const MAX_VERSIONS = 1000;

export type TrackerRefusal =
  | (WeightsProblem & { target: Target })
  | SequenceBreak
  | { code: 'beforeStart' | 'versionsOutOfOrder'; target: Target; date: Day }
  | { code: 'tradeLoggedTwice'; entry: EntryOf<'trade'> }
  | { code: 'noSuchStrategy'; entry: TrackerEntry }
  | { code: 'tooManyStrategies' | 'tooManyEntries' | 'tooManyVersions'; limit: number };

/** The first rule that these records break, or null. It takes all of both collections, as they would be saved. */
export function checkTracker(
  targets: readonly Target[],
  entries: readonly TrackerEntry[],
): TrackerRefusal | null {
  if (targets.length > MAX_STRATEGIES) return { code: 'tooManyStrategies', limit: MAX_STRATEGIES };
  if (entries.length > MAX_ENTRIES) return { code: 'tooManyEntries', limit: MAX_ENTRIES };

  const logs = groupByTarget(entries);
  for (const target of targets) {
    if (target.earlierVersions.length > MAX_VERSIONS) return { code: 'tooManyVersions', limit: MAX_VERSIONS };
    const refusal = checkVersions(target) ?? checkStart(target, logs.get(target.id) ?? []);
    if (refusal) return refusal;
  }

  const targetIds = new Set(targets.map((target) => target.id));
  for (const [targetId, own] of logs) {
    if (!targetIds.has(targetId)) return { code: 'noSuchStrategy', entry: own[0]! };
    const refusal = findSequenceBreak(own) ?? findRepeatedTrade(own);
    if (refusal) return refusal;
  }
  return null;
}

function checkVersions(target: Target): TrackerRefusal | null {
  const { earlierVersions } = target;
  for (const { items } of [...earlierVersions, target]) {
    const problem = checkWeights(items);
    if (problem) return { ...problem, target };
  }
  const early = earlierVersions.find(
    ({ replacedOn }, at) => replacedOn < (earlierVersions[at - 1]?.replacedOn ?? ''),
  );
  return early ? { code: 'versionsOutOfOrder', target, date: early.replacedOn } : null;
}

function checkStart(target: Target, entries: readonly TrackerEntry[]): TrackerRefusal | null {
  const date = firstLoggedDay(target, entries);
  return date !== undefined && date < target.startDate ? { code: 'beforeStart', target, date } : null;
}

/** A ledger trade logged twice would count its amount and its fee twice. */
function findRepeatedTrade(entries: readonly TrackerEntry[]): TrackerRefusal | null {
  const logged = new Set<string>();
  for (const entry of entries) {
    if (entry.type !== 'trade' || entry.transactionId === undefined) continue;
    if (logged.has(entry.transactionId)) return { code: 'tradeLoggedTwice', entry };
    logged.add(entry.transactionId);
  }
  return null;
}
