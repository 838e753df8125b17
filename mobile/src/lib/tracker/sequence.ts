import type { Day } from '@stock-research/market/day';
import type { Target } from '../records/target';
import type { EntryOf, TrackerEntry } from '../records/trackerEntry';

type StateEntry = EntryOf<'pause' | 'resume' | 'reset'>;

/** A place in a log. */
export interface LogPosition {
  date: Day;
  seq: number;
}

/** By date, then entry order. Two tabs can take the same entry order, so the id settles that for good. */
export function byLogOrder(a: LogPosition & { id: string }, b: LogPosition & { id: string }): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.seq - b.seq || (a.id < b.id ? -1 : 1);
}

function isStateEntry(entry: TrackerEntry): entry is StateEntry {
  return entry.type === 'pause' || entry.type === 'resume' || entry.type === 'reset';
}

export interface SequenceBreak {
  code: 'alreadyPaused' | 'notPaused';
  /** The first pause or resume that does not fit. */
  entry: StateEntry;
  /** The pause, resume or reset before it; null where there is none. */
  previous: StateEntry | null;
}

/** Takes one strategy's entries, in any order. */
export function findSequenceBreak(entries: readonly TrackerEntry[]): SequenceBreak | null {
  let previous = null as StateEntry | null;
  for (const entry of entries.filter(isStateEntry).sort(byLogOrder)) {
    const paused = previous?.type === 'pause';
    if (entry.type === 'pause' && paused) return { code: 'alreadyPaused', entry, previous };
    if (entry.type === 'resume' && !paused) return { code: 'notPaused', entry, previous };
    previous = entry;
  }
  return null;
}

export function entriesOf(targetId: string, entries: readonly TrackerEntry[]): TrackerEntry[] {
  return entries.filter((entry) => entry.targetId === targetId);
}

/** The day of a strategy's first entry or change of its target. Takes its own entries. */
export function firstLoggedDay(target: Target, entries: readonly { date: Day }[]): Day | undefined {
  return entries.reduce(
    (first, { date }) => (first === undefined || date < first ? date : first),
    target.earlierVersions[0]?.replacedOn,
  );
}

/** Each strategy's entries, in the order given. */
export function groupByTarget(entries: readonly TrackerEntry[]): Map<string, TrackerEntry[]> {
  const groups = new Map<string, TrackerEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.targetId);
    if (group) group.push(entry);
    else groups.set(entry.targetId, [entry]);
  }
  return groups;
}

/** The resume that ends a pause, or the pause that a resume ends. Takes one strategy's entries. */
export function partnerOf(entry: TrackerEntry, entries: readonly TrackerEntry[]): StateEntry | undefined {
  const sequence = entries.filter(isStateEntry).sort(byLogOrder);
  const index = sequence.findIndex(({ id }) => id === entry.id);
  if (entry.type === 'resume') return sequence[index - 1];
  const next = sequence[index + 1];
  return entry.type === 'pause' && next?.type === 'resume' ? next : undefined;
}
