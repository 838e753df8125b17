import type { MarketError } from '@stock-research/market/marketData';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { useConnection } from '@/hooks/queries/connection';
import { getSourceInfo } from '@/hooks/queries/source';
import { getStatedSplits, type Statements, useStatedSplits } from '@/hooks/queries/splitAnswers';
import { type Comparison, type ComparisonOutcome, runComparison } from '@/lib/backtest/comparison';
import type { Histories, PreparedRun } from '@/lib/backtest/prepare';
import { runBacktest } from '@/lib/backtest/run';
import { backtestParamsSchema, type Mix, mixedPlanSchema } from '@/lib/records/backtestParams';
import type { Sliced } from '@/lib/slices';
import { useInExample } from '@/services/example';
import { definePreference, type Preference } from '@/store/preferences';
import { type Draft, type Inputs, inputsOf, paramsOf, storedDraftSchema, UNNAMED } from './form/draft';

export interface Run {
  /** A backtest is a comparison of one. */
  result: Comparison;
  prepared: PreparedRun[];
  sample: boolean;
  /** Why saved history stood in, if it did. */
  error: MarketError | null;
  sourceEpoch: number;
  /** What had been said of splits, in the ledger too, which changes the prices. */
  statements: Statements;
}

/** What sets Backtest and Compare mixes apart. They share the form, the runner and the frame of the results. */
export interface Tool {
  page: 'Backtest' | 'Comparison';
  leastMixes: number;
  firstMixes: Mix[];
  draft: Preference<Draft | null>;
  /** A result is too large to keep unasked, so after a restart it is run again from these. */
  lastInputs: Preference<Inputs | null>;
  run(inputs: Inputs, histories: Histories, currency: string): Sliced<ComparisonOutcome>;
}

function* runAlone(inputs: Inputs, histories: Histories, currency: string): Sliced<ComparisonOutcome> {
  const outcome = yield* runBacktest(paramsOf(inputs), histories, currency);
  if (!outcome.ok) return outcome;
  return {
    ok: true,
    result: { params: inputs, limits: [], results: [outcome.result] },
    prepared: [outcome.prepared],
  };
}

export const BACKTEST: Tool = {
  page: 'Backtest',
  leastMixes: 1,
  firstMixes: [{ name: UNNAMED, assets: [] }],
  draft: definePreference('backtestDraft', storedDraftSchema, null),
  lastInputs: definePreference(
    'backtestLastRun',
    z.union([backtestParamsSchema.transform(inputsOf), mixedPlanSchema]).nullable(),
    null,
  ),
  run: runAlone,
};

export const COMPARISON: Tool = {
  page: 'Comparison',
  leastMixes: 2,
  firstMixes: [],
  draft: definePreference('comparisonDraft', storedDraftSchema, null),
  lastInputs: definePreference('comparisonLastRun', mixedPlanSchema.nullable(), null),
  run: runComparison,
};

const useRuns = create<Partial<Record<Tool['page'], Run>>>(() => ({}));
useInExample.subscribe(() => useRuns.setState({}, true));

export function keepRun(tool: Tool, run: Pick<Run, 'result' | 'prepared' | 'error'>): void {
  const sample = getSourceInfo()?.sample ?? false;
  const { sourceEpoch } = useConnection.getState();
  useRuns.setState({ [tool.page]: { ...run, sample, sourceEpoch, statements: getStatedSplits() } });
  tool.lastInputs.set(run.result.params);
}

export function useLastInputs({ lastInputs }: Tool): Inputs | null {
  return useSyncExternalStore(lastInputs.subscribe, lastInputs.get);
}

/** Null after a restart, and once the market source or an answer about a split has changed. */
export function useLastRun({ page }: Tool): Run | null {
  const run = useRuns((runs) => runs[page]);
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const statements = useStatedSplits();
  return run?.sourceEpoch === sourceEpoch && run.statements === statements ? run : null;
}
