import type { Day } from '@stock-research/market/day';
import { z } from 'zod';
import { dayRule, numberRule, typedDecimal } from '@/components/form/rules';
import type { Fact } from '@/components/ui/Facts';
import { getSourceInfo } from '@/hooks/queries/source';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { typedWeights, weightsRule } from '@/kits/weights/typedWeights';
import { defaultBenchmark } from '@/lib/benchmark';
import { shiftMonths } from '@/lib/calendar';
import { minorUnits } from '@/lib/money';
import {
  BACKTEST_LIMITS,
  type BacktestParams,
  DEPOSIT_PERIODS,
  REBALANCE_PERIODS,
} from '@/lib/records/backtestParams';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { describeBacktestParams } from './describeParams';
import { t } from './strings';

const DEFAULT_YEARS = 10;

/** The form as typed. */
const draftSchema = z.object({
  assets: z.array(z.object({ symbol: z.string(), weightPct: z.string() })),
  startDate: z.string(),
  endDate: z.string(),
  capital: z.string(),
  benchmark: z.string(),
  feePct: z.string(),
  slippageBps: z.string(),
  rebalancePeriod: z.enum(REBALANCE_PERIODS),
  depositPeriod: z.enum(['none', ...DEPOSIT_PERIODS]),
  depositAmount: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export const storedDraft = definePreference<Draft | null>('backtestDraft', draftSchema.nullable(), null);

export function lastYears(years: number, endDate: Day): Pick<Draft, 'startDate' | 'endDate'> {
  return { startDate: shiftMonths(endDate, -12 * years), endDate };
}

export function blankDraft(): Draft {
  const source = getSourceInfo();
  return {
    assets: [],
    ...lastYears(DEFAULT_YEARS, today()),
    capital: '10000',
    benchmark: source ? defaultBenchmark(source) : '',
    feePct: format.editable('0.1'),
    slippageBps: '5',
    rebalancePeriod: 'quarterly',
    depositPeriod: 'none',
    depositAmount: '',
  };
}

/** The typed form in, a run's parameters out. */
export function draftRule(currency: string): z.ZodType<BacktestParams, Draft> {
  const cashRule = numberRule({ ...BACKTEST_LIMITS.cash, decimals: minorUnits(currency) });
  // Checked alongside the single fields, so that one press of Run shows every fault.
  const always = { when: () => true };
  return draftSchema
    .extend({
      assets: weightsRule,
      startDate: dayRule(),
      endDate: dayRule(),
      capital: cashRule,
      benchmark: symbolRule,
      feePct: numberRule({ ...BACKTEST_LIMITS.feePct, ifEmpty: '0' }),
      slippageBps: numberRule({ ...BACKTEST_LIMITS.slippageBps, ifEmpty: '0' }),
    })
    .superRefine(({ startDate, endDate, depositPeriod, depositAmount }, context) => {
      if (endDate <= startDate)
        context.addIssue({ code: 'custom', path: ['endDate'], message: t('endsBeforeStart') });
      const fault = depositPeriod !== 'none' && cashRule.safeParse(depositAmount).error?.issues[0];
      if (fault) context.addIssue({ code: 'custom', path: ['depositAmount'], message: fault.message });
    }, always)
    .transform(({ depositPeriod: period, depositAmount, ...params }) => ({
      ...params,
      deposit: period === 'none' ? null : { amount: cashRule.parse(depositAmount), period },
    }));
}

export function setBacktestDraft({ assets, deposit, ...params }: BacktestParams): void {
  storedDraft.set({
    ...params,
    assets: typedWeights(assets),
    capital: format.editable(params.capital),
    feePct: format.editable(params.feePct),
    slippageBps: format.editable(params.slippageBps),
    depositPeriod: deposit?.period ?? 'none',
    depositAmount: deposit ? format.editable(deposit.amount) : '',
  });
}

/** The draft as far as it can be read, with a field that holds no number left empty. Nothing until it has an asset. */
export function describeDraft(stored: Draft | null, currency: string): Fact[] {
  if (!stored?.assets.length) return [];
  const { depositPeriod: period, depositAmount, ...draft } = stored;
  const plain = (text: string): string => typedDecimal(text)?.toString() ?? '';
  const params = {
    ...draft,
    assets: draft.assets.map(({ symbol, weightPct }) => ({ symbol, weightPct: plain(weightPct) })),
    capital: plain(draft.capital),
    feePct: plain(draft.feePct || '0'),
    slippageBps: plain(draft.slippageBps || '0'),
    deposit: period === 'none' ? null : { amount: plain(depositAmount), period },
  };
  return describeBacktestParams(params, currency);
}
