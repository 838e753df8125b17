import type { Day } from '@stock-research/market/day';
import { Decimal } from '../money';
import type { Target, Weight } from '../records/target';
import type { LogPosition } from './sequence';

/** The version of the target that held at the end of `date`. */
export function weightsOn(target: Target, date: Day): Weight[] {
  return (target.earlierVersions.find((version) => date < version.replacedOn) ?? target).items;
}

/** A side is null where the asset was not in that version. */
export interface WeightEdit {
  symbol: string;
  fromPct: string | null;
  toPct: string | null;
}

export function pairWeights(before: readonly Weight[], after: readonly Weight[]): WeightEdit[] {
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

/** Versions stay in order, so new weights cannot apply from before this day. */
export function lastRevisedOn(target: Target): Day | undefined {
  return target.earlierVersions.at(-1)?.replacedOn;
}

/** The target with new weights from `at` on. The ones they replace are kept, unless nothing differs. */
export function reviseWeights(target: Target, items: Weight[], at: LogPosition): Target {
  if (diffWeights(target.items, items).length === 0) return { ...target, items };
  const earliest = lastRevisedOn(target) ?? at.date;
  const replacedOn = at.date < earliest ? earliest : at.date;
  const replaced = { items: target.items, replacedOn, beforeSeq: at.seq };
  return { ...target, items, earlierVersions: [...target.earlierVersions, replaced] };
}

/** A change of weights, placed among the entries. */
export interface Revision extends LogPosition {
  type: 'weights';
  id: string;
  before: Weight[];
  after: Weight[];
}

export function revisionsOf(target: Target): Revision[] {
  return target.earlierVersions.map((version, index) => ({
    type: 'weights',
    id: `weights-${index}`,
    date: version.replacedOn,
    seq: version.beforeSeq - 0.5,
    before: version.items,
    after: (target.earlierVersions[index + 1] ?? target).items,
  }));
}
