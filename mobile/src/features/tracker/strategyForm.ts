import type { Day } from '@stock-research/market/day';
import { normalizeSymbol } from '@stock-research/market/schemas';
import { z } from 'zod';
import { dayRule, nameRule, numberRule } from '@/components/form/rules';
import {
  type BacktestFigures,
  backtestFiguresSchema,
  MAX_ASSETS,
  RHYTHMS,
  type Target,
  type TargetTerms,
  type Weight,
  weightSchema,
} from '@/lib/records/target';
import { isNameTaken } from '@/lib/tracker/changes';
import { PERCENT_DECIMALS } from '@/lib/tracker/drift';
import { entriesOf, firstLoggedDay } from '@/lib/tracker/sequence';
import { putVersion, sameTerms, startingBy, type TargetVersion, versionsOf } from '@/lib/tracker/versions';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { nextSeq } from '@/lib/records/fields';
import { getRecords } from '@/store/records';
import { type TypedWeight, typedWeights, weightsRule } from '@/kits/weights/typedWeights';
import { t } from './strings';

export const RHYTHM_CHOICES = ['never', ...RHYTHMS] as const;

export interface VersionValues {
  items: TypedWeight[];
  tolerancePct: string;
  since: Day;
}

export interface StrategyValues extends VersionValues {
  name: string;
  startDate: Day;
  rhythm: (typeof RHYTHM_CHOICES)[number];
}

export type VersionDraft = Omit<TargetVersion, 'seq'>;
export type StrategyDraft = Omit<StrategyValues, keyof VersionValues> & VersionDraft;

const termRules = {
  items: weightsRule,
  tolerancePct: numberRule({ positive: true, max: 100, decimals: PERCENT_DECIMALS, ifEmpty: '' }).transform(
    (pct) => pct || undefined,
  ),
};

/** Reads a link's `SPY:60,AGG:40`, leaving out what is not a symbol with a weight. */
function linkedWeights(text: string): Weight[] {
  const bySymbol = new Map<string, Weight>();
  for (const part of text.split(',', MAX_ASSETS)) {
    const [symbol = '', weightPct] = part.split(':');
    const { data } = weightSchema.safeParse({ symbol: normalizeSymbol(symbol), weightPct });
    if (data) bySymbol.set(data.symbol, data);
  }
  return [...bySymbol.values()];
}

export function linkedBacktest(json: string | undefined): BacktestFigures | undefined {
  try {
    return backtestFiguresSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

export function versionValues({ items, tolerancePct }: TargetTerms, since: Day): VersionValues {
  return {
    items: typedWeights(items),
    tolerancePct: tolerancePct === undefined ? '' : format.editable(tolerancePct),
    since,
  };
}

export function versionSchema(kept: Day | undefined): z.ZodType<VersionDraft, VersionValues> {
  return z.object({ ...termRules, since: dayRule(kept) });
}

/** Whether what is typed would make a new version, as half-typed text would. */
export function changesTerms(target: Target, typed: Omit<VersionValues, 'since'>): boolean {
  const terms = z.object(termRules).safeParse(typed).data;
  return !terms || !sameTerms(target, terms);
}

/** What a link offers a new strategy. */
export interface LinkedStrategy {
  name?: string;
  weights?: string;
}

export function strategyValues(
  target: Target | undefined,
  linked: LinkedStrategy,
  today: Day,
): StrategyValues {
  return {
    ...versionValues(target ?? { items: linkedWeights(linked.weights ?? '') }, today),
    name: target?.name ?? linked.name ?? '',
    startDate: target?.startDate ?? today,
    rhythm: target?.reviewEvery ?? 'never',
  };
}

export function strategySchema(target: Target | undefined): z.ZodType<StrategyDraft, StrategyValues> {
  const isFree = (name: string): boolean => name === target?.name || !isNameTaken(name, othersThan(target));
  const firstLogged = (): Day | undefined =>
    target && firstLoggedDay(target, entriesOf(target.id, getRecords().trackerEntries));
  return z.object({
    ...termRules,
    since: dayRule(),
    name: nameRule.refine(isFree, t('nameTaken')),
    startDate: dayRule(target?.startDate).refine((day) => day <= (firstLogged() ?? day), {
      error: () => t('afterFirstEntry', { date: format.day(firstLogged()!) }),
    }),
    rhythm: z.enum(RHYTHM_CHOICES),
  });
}

function othersThan(target: Target | undefined): Target[] {
  return getRecords().targets.filter(({ id }) => id !== target?.id);
}

/** Other weights or another band are a new version. One from before the start moves that, so ask first. */
export function strategyFrom(draft: StrategyDraft, edited: Target | undefined): Target {
  const { name, items, tolerancePct, startDate, since, rhythm } = draft;
  const fields = { name, startDate, reviewEvery: rhythm === 'never' ? undefined : rhythm };
  if (!edited)
    return { ...fields, id: newId(), createdAt: nowIso(), items, tolerancePct, earlierVersions: [] };
  if (sameTerms(edited, draft)) return { ...edited, ...fields, items };
  const { trackerEntries } = getRecords();
  const target = startingBy({ ...edited, ...fields }, since);
  // A version of that very day, under which nothing was logged, would be left with no days: it is corrected instead.
  const sameDay = versionsOf(target).findLastIndex((version) => version.since === since);
  const corrects = sameDay >= 0 && !entriesOf(target.id, trackerEntries).some(({ date }) => date === since);
  const version = {
    items,
    tolerancePct,
    since,
    seq: corrects ? versionsOf(target)[sameDay]!.seq : nextSeq(trackerEntries),
  };
  return putVersion(target, version, corrects ? sameDay : undefined);
}
