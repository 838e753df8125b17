import { z } from 'zod';
import { typedDecimal } from '@/components/form/rules';
import { getSourceInfo } from '@/hooks/queries/source';
import { typedWeights } from '@/kits/weights/typedWeights';
import { type Histories, lastYearsRange, type Lineup, longestCommonRange } from '@/lib/backtest/prepare';
import type { BacktestProblem, DayRange } from '@/lib/backtest/types';
import { defaultBenchmark } from '@/lib/benchmark';
import { shiftMonths } from '@/lib/calendar';
import {
  type BacktestParams,
  type BacktestPlan,
  CALENDAR_PERIODS,
  type Mix,
  REBALANCE_PERIODS,
  USUAL_BAND_PCT,
} from '@/lib/records/backtestParams';
import { MAX_NAME_LENGTH } from '@/lib/records/fields';
import { today } from '@/services/clock';
import { format } from '@/services/locale';

export const PRESETS = ['1', '3', '5', '10', '20', 'longest'] as const;
export type Preset = (typeof PRESETS)[number];

const USUAL_PRESET = '10';
const flowPeriod = z.enum(['none', ...CALENDAR_PERIODS]);

/** The form as typed. A backtest has one mix, and a comparison several. */
export const draftSchema = z.object({
  mixes: z.array(
    z.object({ name: z.string(), assets: z.array(z.object({ symbol: z.string(), weightPct: z.string() })) }),
  ),
  /** While there is one, the dates follow the assets' histories. */
  preset: z.enum(PRESETS).nullable(),
  startDate: z.string(),
  endDate: z.string(),
  capital: z.string(),
  benchmark: z.string(),
  feePct: z.string(),
  slippageBps: z.string(),
  rebalancePeriod: z.enum(REBALANCE_PERIODS),
  bandPct: z.string(),
  depositPeriod: flowPeriod,
  depositAmount: z.string(),
  withdrawalPeriod: flowPeriod,
  withdrawalKind: z.enum(['amount', 'percent']),
  withdrawalAmount: z.string(),
  withdrawalPct: z.string(),
  yearlyIncreasePct: z.string(),
  riskFreePct: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;
export type TypedMix = Draft['mixes'][number];

/** A draft once it is read: all that a run needs. */
export type Inputs = BacktestPlan & { mixes: Mix[] };

/** A backtest's one mix shows no name. */
export const UNNAMED = '-';

export function inputsOf({ assets, ...plan }: BacktestParams): Inputs {
  return { ...plan, mixes: [{ name: UNNAMED, assets }] };
}

export function paramsOf({ mixes, ...plan }: Inputs): BacktestParams {
  return { ...plan, assets: mixes[0]!.assets };
}

export function draftOf({ mixes, deposit, withdrawal, ...plan }: Inputs): Draft {
  const typed = (text: string | undefined): string => (text ? format.editable(text) : '');
  const [amount, percent] =
    withdrawal && 'percent' in withdrawal ? ['', withdrawal.percent] : [withdrawal?.amount];
  return {
    ...plan,
    mixes: mixes.map(({ name, assets }) => ({ name, assets: typedWeights(assets) })),
    preset: null,
    capital: typed(plan.capital),
    feePct: typed(plan.feePct),
    slippageBps: typed(plan.slippageBps),
    bandPct: typed(plan.bandPct ?? USUAL_BAND_PCT),
    depositPeriod: deposit?.period ?? 'none',
    depositAmount: typed(deposit?.amount),
    withdrawalPeriod: withdrawal?.period ?? 'none',
    withdrawalKind: percent ? 'percent' : 'amount',
    withdrawalAmount: typed(amount),
    withdrawalPct: typed(percent),
    yearlyIncreasePct: typed(plan.yearlyIncreasePct),
    riskFreePct: typed(plan.riskFreePct),
  };
}

/** What stands in the date fields until the histories say where they end. */
export function yearsToToday(years: string): DayRange {
  return { startDate: shiftMonths(today(), -12 * Number(years)), endDate: today() };
}

export function blankDraft(mixes: Mix[]): Draft {
  const source = getSourceInfo();
  const usual = draftOf({
    mixes,
    ...yearsToToday(USUAL_PRESET),
    capital: '10000',
    benchmark: source ? defaultBenchmark(source) : '',
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'quarterly',
    deposit: null,
  });
  return { ...usual, preset: USUAL_PRESET };
}

/** Version 1 kept a draft's assets without a mix around them, and had fewer fields. */
function fromVersion1(stored: unknown): unknown {
  if (!(stored instanceof Object && 'assets' in stored)) return stored;
  return { ...blankDraft([]), ...stored, preset: null, mixes: [{ name: UNNAMED, assets: stored.assets }] };
}

export const storedDraftSchema = z.preprocess(fromVersion1, draftSchema.nullable());

export function sameDraft(one: Draft, other: Draft): boolean {
  return JSON.stringify(draftSchema.parse(one)) === JSON.stringify(draftSchema.parse(other));
}

/** As much of a name as leaves room for a number after it. */
export const stemOf = (name: string): string => name.slice(0, MAX_NAME_LENGTH - ' (2)'.length);

/** The mix joins under a name of its own. As the first, on an untouched form, it brings its range and plan. */
export function withMix(draft: Draft, { name, assets }: TypedMix, plan?: BacktestPlan): Draft {
  const taken = (wanted: string): boolean => draft.mixes.some((mix) => mix.name === wanted);
  let free = name.slice(0, MAX_NAME_LENGTH);
  for (let serial = 2; taken(free); serial++) free = `${stemOf(name)} (${serial})`;
  const blank = { ...blankDraft([]), startDate: draft.startDate, endDate: draft.endDate };
  const base = plan && sameDraft(draft, blank) ? draftOf({ ...plan, mixes: [] }) : draft;
  return draftSchema.parse({ ...base, mixes: [...draft.mixes, { name: free, assets }] });
}

/** A weight that is not typed yet counts, so that the range can be chosen first. One of 0 does not. */
export function heldSymbols(mixes: readonly TypedMix[]): string[] {
  const held = mixes.flatMap(({ assets }) =>
    assets.filter(({ weightPct }) => !typedDecimal(weightPct)?.isZero()),
  );
  return [...new Set(held.map(({ symbol }) => symbol))];
}

export function presetRange(
  preset: Preset,
  lineup: Lineup,
  histories: Histories,
  currency: string,
): DayRange | BacktestProblem {
  return preset === 'longest'
    ? longestCommonRange(lineup, histories, currency)
    : lastYearsRange(Number(preset), lineup, histories, currency);
}
