import type { Day } from '@stock-research/market/day';
import { Decimal } from '../money';
import { MONTHS_IN, shiftMonths } from '../calendar';
import type { Target, TargetTerms } from '../records/target';
import type { EntryOf } from '../records/trackerEntry';
import type { StrategyPeriod } from './log';

export interface Standing {
  state: 'active' | 'paused';
  /** The day of the last pause, resume or reset, or else the strategy's start. */
  since: Day;
  period: number;
  latestDrift: EntryOf<'drift'> | null;
  lastEntryDate: Day | null;
  /** The day of the last drift reading or observation, or else the strategy's start. */
  reviewedOn: Day;
  entryCount: number;
}

/** Where a strategy stands after its last entry. */
export function standingOf(periods: readonly StrategyPeriod[]): Standing {
  const standing: Standing = {
    state: 'active',
    since: periods[0]!.start,
    period: periods.length,
    latestDrift: null,
    lastEntryDate: null,
    reviewedOn: periods[0]!.start,
    entryCount: 0,
  };
  for (const period of periods) {
    for (const event of period.events) {
      if (event.type === 'weights') continue;
      standing.entryCount += 1;
      standing.lastEntryDate = event.date;
      if (event.type === 'drift') standing.latestDrift = event;
      if (event.type === 'drift' || event.type === 'observation') standing.reviewedOn = event.date;
      if (event.type === 'pause' || event.type === 'resume' || event.type === 'reset') {
        standing.state = event.type === 'pause' ? 'paused' : 'active';
        standing.since = event.date;
      }
    }
  }
  return standing;
}

/** Null without a rhythm, and while paused. */
export function nextReviewOn({ reviewEvery }: Target, { state, reviewedOn }: Standing): Day | null {
  return reviewEvery && state === 'active' ? shiftMonths(reviewedOn, MONTHS_IN[reviewEvery]) : null;
}

/** The band includes its edge. Null where the version has no band. */
export function isInsideBand(driftPct: Decimal | string, { tolerancePct }: TargetTerms): boolean | null {
  return tolerancePct === undefined ? null : new Decimal(driftPct).lte(tolerancePct);
}
