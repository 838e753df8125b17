import type { Day } from '@stock-research/market/day';
import type { Change, ChangeDraft } from '../records/collections';
import { nameEndingIn, nextSeq } from '../records/fields';
import type { Target } from '../records/target';
import type { EntryDraft, EntryOf, TrackerEntry } from '../records/trackerEntry';
import { entriesOf } from './sequence';

export function putStrategy(target: Target): Change {
  return { put: { targets: [target] } };
}

export function removeStrategy(targetId: string, entries: readonly TrackerEntry[]): Change {
  const trackerEntries = entriesOf(targetId, entries).map((entry) => entry.id);
  return { remove: { targets: [targetId], trackerEntries } };
}

/** Gives drafts their place at the end of the entry order. */
export function placeEntries(
  drafts: readonly EntryDraft[],
  targetId: string,
  entries: readonly TrackerEntry[],
  newId: () => string,
): TrackerEntry[] {
  const firstSeq = nextSeq(entries);
  return drafts.map((draft, index) => ({ ...draft, id: newId(), seq: firstSeq + index, targetId }));
}

export function putEntries(trackerEntries: readonly TrackerEntry[]): Change {
  return { put: { trackerEntries } };
}

export function removeEntries(entries: readonly TrackerEntry[]): Change {
  return { remove: { trackerEntries: entries.map((entry) => entry.id) } };
}

/** The tracker's only write to the ledger. It is one change, so both resets are saved or neither is. */
export function putResetWithPortfolio(
  entry: EntryOf<'reset'>,
  portfolioReset: { id: string; date: Day },
): ChangeDraft {
  return {
    put: {
      trackerEntries: [{ ...entry, transactionId: portfolioReset.id }],
      transactions: [{ ...portfolioReset, type: 'reset' }],
    },
  };
}

export function isNameTaken(name: string, targets: readonly Target[]): boolean {
  return targets.some((target) => target.name.toLowerCase() === name.toLowerCase());
}

/** A copy of the weights and the band under the next free number, with no history. */
export function copyStrategy(
  original: Target,
  targets: readonly Target[],
  fresh: Pick<Target, 'id' | 'createdAt' | 'startDate'>,
): Target {
  const stem = original.name.replace(/ \(\d+\)$/, '');
  // The backtest was of the first weights.
  const backtest = original.earlierVersions.length === 0 ? original.backtest : undefined;
  for (let number = 2; ; number++) {
    const name = nameEndingIn(stem, ` (${number})`);
    if (!isNameTaken(name, targets)) return { ...original, ...fresh, name, backtest, earlierVersions: [] };
  }
}
