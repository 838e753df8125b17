import { z } from 'zod';
import { dayRule, nameRule, numberRule, typedDecimal } from '@/components/form/rules';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { weightsRule } from '@/kits/weights/typedWeights';
import { minorUnits } from '@/lib/currencies';
import { BACKTEST_LIMITS, type BacktestPlan } from '@/lib/records/backtestParams';
import { t } from '../strings';
import { type Draft, draftSchema, type Inputs, type TypedMix } from './draft';

type NumberField = keyof ReturnType<typeof numberRules>;

function numberRules(
  currency: string,
): Record<
  'capital' | 'depositAmount' | 'withdrawalAmount' | Exclude<keyof typeof BACKTEST_LIMITS, 'cash'>,
  z.ZodType<string, string>
> {
  const { cash, feePct, slippageBps, bandPct, withdrawalPct, yearlyIncreasePct, riskFreePct } =
    BACKTEST_LIMITS;
  const money = numberRule({ ...cash, decimals: minorUnits(currency) });
  const orZero = { ifEmpty: '0' };
  return {
    capital: money,
    depositAmount: money,
    withdrawalAmount: money,
    withdrawalPct: numberRule(withdrawalPct),
    bandPct: numberRule(bandPct),
    feePct: numberRule({ ...feePct, ...orZero }),
    slippageBps: numberRule({ ...slippageBps, ...orZero }),
    yearlyIncreasePct: numberRule({ ...yearlyIncreasePct, ...orZero }),
    riskFreePct: numberRule({ ...riskFreePct, ...orZero }),
  };
}

/** Reads only the fields that are in use, and leaves out what has its usual value. */
function planOf(draft: Draft, read: (field: NumberField) => string): BacktestPlan {
  const { startDate, endDate, benchmark, rebalancePeriod, depositPeriod, withdrawalPeriod: period } = draft;
  const size = (): { amount: string } | { percent: string } =>
    draft.withdrawalKind === 'amount'
      ? { amount: read('withdrawalAmount') }
      : { percent: read('withdrawalPct') };
  const withdrawal = period === 'none' ? null : { ...size(), period };
  const deposit =
    depositPeriod === 'none' || withdrawal ? null : { amount: read('depositAmount'), period: depositPeriod };
  const yearlyIncreasePct = hasFixedFlow(draft) ? read('yearlyIncreasePct') : '0';
  const riskFreePct = read('riskFreePct');
  return {
    startDate,
    endDate,
    capital: read('capital'),
    benchmark,
    feePct: read('feePct'),
    slippageBps: read('slippageBps'),
    rebalancePeriod,
    deposit,
    ...(rebalancePeriod === 'band' && { bandPct: read('bandPct') }),
    ...(withdrawal && { withdrawal }),
    ...(yearlyIncreasePct !== '0' && { yearlyIncreasePct }),
    ...(riskFreePct !== '0' && { riskFreePct }),
  };
}

export function hasFixedFlow(
  draft: Pick<Draft, 'depositPeriod' | 'withdrawalPeriod' | 'withdrawalKind'>,
): boolean {
  return draft.withdrawalPeriod === 'none'
    ? draft.depositPeriod !== 'none'
    : draft.withdrawalKind === 'amount';
}

/** The typed form in, a run's inputs out. Every fault is found in one pass. */
export function draftRule(currency: string, leastMixes: number): z.ZodType<Inputs, Draft> {
  const rules = numberRules(currency);
  return draftSchema.transform((draft, context) => {
    const refuse = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', path, message });
    function read<Value>(rule: z.ZodType<Value>, typed: unknown, ...path: (string | number)[]): Value {
      const { data, error } = rule.safeParse(typed);
      if (error) refuse(error.issues[0]!.message, ...path);
      return data!;
    }
    const nameOf = (mix: TypedMix): string => mix.name.trim().toLowerCase();

    const mixes = draft.mixes.map((mix, at) => {
      const name = read(nameRule, mix.name, 'mixes', at, 'name');
      if (draft.mixes.slice(0, at).some((other) => nameOf(other) === nameOf(mix)))
        refuse(t('mixNameTaken'), 'mixes', at, 'name');
      return { name, assets: read(weightsRule, mix.assets, 'mixes', at, 'assets') };
    });
    if (mixes.length < leastMixes) refuse(t('tooFewMixes'), 'mixes');
    const startDate = read(dayRule(), draft.startDate, 'startDate');
    if (read(dayRule(), draft.endDate, 'endDate') <= startDate) refuse(t('endsBeforeStart'), 'endDate');
    read(symbolRule, draft.benchmark, 'benchmark');
    return { ...planOf(draft, (field) => read(rules[field], draft[field], field)), mixes };
  });
}

/** The draft as far as it can be read, with a field that holds no number left empty. */
export function readLeniently(draft: Draft, currency: string): Inputs {
  const rules = numberRules(currency);
  const plain = (text: string): string => typedDecimal(text)?.toString() ?? '';
  return {
    ...planOf(draft, (field) => rules[field].safeParse(draft[field]).data ?? plain(draft[field])),
    mixes: draft.mixes.map(({ name, assets }) => ({
      name,
      assets: assets.map(({ symbol, weightPct }) => ({ symbol, weightPct: plain(weightPct) })),
    })),
  };
}
