import type { Day } from '@stock-research/market/day';
import { Decimal } from '../money';
import type { Target, TargetTerms, Weight } from '../records/target';
import type { LogPosition } from './sequence';

/** Weights and a band, in force from `since`. Within that day it comes before the entries from `seq` on. */
export interface TargetVersion extends TargetTerms {
  since: Day;
  seq: number;
}

function versionOf(target: Target, index: number): TargetVersion {
  const { items, tolerancePct } = target.earlierVersions[index] ?? target;
  const before = target.earlierVersions[index - 1];
  return { items, tolerancePct, since: before?.replacedOn ?? target.startDate, seq: before?.beforeSeq ?? 0 };
}

/** Oldest first. The first is dated at the strategy's start. */
export function versionsOf(target: Target): TargetVersion[] {
  return [...target.earlierVersions, target].map((_, index) => versionOf(target, index));
}

function withVersions(target: Target, versions: readonly TargetVersion[]): Target {
  const earlierVersions = versions.slice(1).map(({ since, seq }, index) => {
    const { items, tolerancePct } = versions[index]!;
    return { items, tolerancePct, replacedOn: since, beforeSeq: seq };
  });
  const { items, tolerancePct } = versions.at(-1)!;
  return { ...target, items, tolerancePct, earlierVersions };
}

/** The target with its start moved back to `date`, if that is earlier. */
export function startingBy(target: Target, date: Day | undefined): Target {
  return date !== undefined && date < target.startDate ? { ...target, startDate: date } : target;
}

/** Adds a version, or replaces the one at `index`. It takes its place by date, and one from before the start moves that. */
export function putVersion(target: Target, version: TargetVersion, index?: number): Target {
  const versions = versionsOf(target);
  versions[index ?? versions.length] = version;
  versions.sort((a, b) => a.since.localeCompare(b.since) || a.seq - b.seq);
  return withVersions(startingBy(target, version.since), versions);
}

/** The version before it takes over its days; those of the first go to the second. The start stays. */
export function removeVersion(target: Target, index: number): Target {
  return withVersions(
    target,
    versionsOf(target).filter((_, at) => at !== index),
  );
}

/** The version in force at a place in the log, or without `seq` at the end of the day. */
export function versionAt(
  target: Target,
  { date, seq = Infinity }: { date: Day; seq?: number },
): TargetVersion {
  const next = target.earlierVersions.findIndex(
    ({ replacedOn, beforeSeq }) => date < replacedOn || (date === replacedOn && seq < beforeSeq),
  );
  return versionOf(target, next < 0 ? target.earlierVersions.length : next);
}

/** A version's weights under the names that its symbols have since been given. */
export function underNames(
  { items, since }: Pick<TargetVersion, 'items' | 'since'>,
  nameOf: (symbol: string, day: Day) => string,
): Weight[] {
  const weights = new Map<string, string>();
  for (const { symbol, weightPct } of items) {
    const name = nameOf(symbol, since);
    const merged = weights.get(name);
    weights.set(name, merged === undefined ? weightPct : Decimal.add(merged, weightPct).toString());
  }
  return [...weights].map(([symbol, weightPct]) => ({ symbol, weightPct }));
}

/** A side is null where the asset was not in that version. */
export interface WeightEdit {
  symbol: string;
  fromPct: string | null;
  toPct: string | null;
}

function pairWeights(before: readonly Weight[], after: readonly Weight[]): WeightEdit[] {
  const from = new Map(before.map((item) => [item.symbol, item.weightPct]));
  const to = new Map(after.map((item) => [item.symbol, item.weightPct]));
  const symbols = [...new Set([...to.keys(), ...from.keys()])];
  return symbols.map((symbol) => ({
    symbol,
    fromPct: from.get(symbol) ?? null,
    toPct: to.get(symbol) ?? null,
  }));
}

/** Only the assets that came, went or changed. */
export function diffWeights(before: readonly Weight[], after: readonly Weight[]): WeightEdit[] {
  return pairWeights(before, after).filter(
    ({ fromPct, toPct }) => fromPct === null || toPct === null || !new Decimal(fromPct).eq(toPct),
  );
}

export function sameTerms(a: TargetTerms, b: TargetTerms): boolean {
  return (
    Number(a.tolerancePct ?? 0) === Number(b.tolerancePct ?? 0) && diffWeights(a.items, b.items).length === 0
  );
}

/** A change of the weights or the band, placed among the entries. */
export interface Revision extends LogPosition {
  type: 'weights';
  id: string;
  /** Of `after`, among the versions. */
  index: number;
  before: TargetTerms;
  after: TargetTerms;
}

export function revisionsOf(target: Target): Revision[] {
  const versions = versionsOf(target);
  return versions.slice(1).map((after, at) => ({
    type: 'weights',
    id: `weights-${String(at).padStart(4, '0')}`,
    index: at + 1,
    date: after.since,
    seq: after.seq - 0.5,
    before: versions[at]!,
    after,
  }));
}
