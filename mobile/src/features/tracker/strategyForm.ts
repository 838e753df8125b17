import type { Day } from '@stock-research/market/day';
import { normalizeSymbol } from '@stock-research/market/schemas';
import { z } from 'zod';
import { dayRule, nameRule, numberRule } from '@/components/form/rules';
import { MAX_ASSETS, type Target, type Weight, weightSchema } from '@/lib/records/target';
import { isNameTaken } from '@/lib/tracker/changes';
import { PERCENT_DECIMALS } from '@/lib/tracker/measure';
import { lastRevisedOn, reviseWeights } from '@/lib/tracker/versions';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { nextSeq } from '@/lib/records/fields';
import { getRecords } from '@/store/records';
import { type TypedWeight, typedWeights, weightsRule } from '@/kits/weights/typedWeights';
import { t } from './strings';

export interface StrategyValues {
  name: string;
  items: TypedWeight[];
  tolerancePct: string;
  startDate: Day;
  appliesFrom: Day;
}

export type StrategyDraft = Omit<StrategyValues, 'items'> & { items: Weight[] };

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

export function strategyValues(target: Target | undefined, linked: string, today: Day): StrategyValues {
  const lastRevised = (target && lastRevisedOn(target)) ?? today;
  return {
    name: target?.name ?? '',
    items: typedWeights(target?.items ?? linkedWeights(linked)),
    tolerancePct: target?.tolerancePct === undefined ? '' : format.editable(target.tolerancePct),
    startDate: target?.startDate ?? today,
    appliesFrom: lastRevised > today ? lastRevised : today,
  };
}

export function strategySchema(target: Target | undefined): z.ZodType<StrategyDraft, StrategyValues> {
  const lastRevised = target && lastRevisedOn(target);
  const isFree = (name: string): boolean => name === target?.name || !isNameTaken(name, othersThan(target));
  return z.object({
    name: nameRule.refine(isFree, t('nameTaken')),
    items: weightsRule,
    tolerancePct: numberRule({ positive: true, max: 100, decimals: PERCENT_DECIMALS, ifEmpty: '' }),
    startDate: dayRule(target?.startDate),
    appliesFrom: dayRule(lastRevised).refine((day) => day >= (lastRevised ?? day), {
      error: () => t('beforeLastRevision', { date: format.day(lastRevised!) }),
    }),
  });
}

function othersThan(target: Target | undefined): Target[] {
  return getRecords().targets.filter(({ id }) => id !== target?.id);
}

export function strategyFrom(draft: StrategyDraft, edited: Target | undefined): Target {
  const { name, items, startDate, appliesFrom } = draft;
  const weighted = edited
    ? reviseWeights(edited, items, { date: appliesFrom, seq: nextSeq(getRecords().trackerEntries) })
    : { id: newId(), createdAt: nowIso(), items, earlierVersions: [] };
  return { ...weighted, name, startDate, tolerancePct: draft.tolerancePct || undefined };
}
