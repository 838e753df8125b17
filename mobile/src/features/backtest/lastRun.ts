import type { MarketError } from '@stock-research/market/marketData';
import { create } from 'zustand';
import { useConnection } from '@/hooks/queries/connection';
import { getSourceInfo } from '@/hooks/queries/source';
import type { BacktestResult } from '@/lib/backtest/types';
import { backtestParamsSchema } from '@/lib/records/backtestParams';
import { definePreference } from '@/store/preferences';

/** A result is too large to keep unasked, so after a restart it is run again from these. */
export const lastParams = definePreference('backtestLastRun', backtestParamsSchema.nullable(), null);

export interface Run {
  result: BacktestResult;
  sample: boolean;
  /** Why saved history stood in, if it did. */
  error: MarketError | null;
  sourceEpoch: number;
}

const useLatest = create<Run | null>(() => null);

export function keepRun(result: BacktestResult, error: MarketError | null): void {
  const sample = getSourceInfo()?.sample ?? false;
  useLatest.setState({ result, error, sample, sourceEpoch: useConnection.getState().sourceEpoch }, true);
  lastParams.set(result.params);
}

/** Null after a restart, and once the market source has changed or the data was erased. */
export function useLastRun(): Run | null {
  const run = useLatest();
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  return run?.sourceEpoch === sourceEpoch ? run : null;
}
