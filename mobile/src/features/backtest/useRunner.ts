import type { MarketError } from '@stock-research/market/marketData';
import { useEffect, useRef, useState } from 'react';
import { type LoadedHistories, loadHistories } from '@/hooks/queries/history';
import { type Lineup, longestCommonRange, symbolsNeeded } from '@/lib/backtest/prepare';
import { runBacktest } from '@/lib/backtest/run';
import type { BacktestProblem, DayRange } from '@/lib/backtest/types';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { getRecords } from '@/store/records';
import { keepRun } from './lastRun';

type Purpose = 'run' | 'range';

export type RunState =
  | { status: 'idle' }
  | { status: 'loading'; done: number; total: number }
  | { status: 'missing'; symbols: string[]; error: MarketError; purpose: Purpose }
  | { status: 'refused'; problem: BacktestProblem };

export interface Runner {
  state: RunState;
  /** Resolves to whether there is a new result. */
  run(params: BacktestParams): Promise<boolean>;
  findLongestRange(lineup: Lineup): Promise<DayRange | null>;
  /** Cancels the loading, or puts a refusal away. */
  stop(): void;
}

const IDLE: RunState = { status: 'idle' };

const baseCurrency = (): string => getRecords().settings.baseCurrency;

export function useRunner(): Runner {
  const [state, setState] = useState<RunState>(IDLE);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  function stop(): void {
    job.current?.abort();
    setState(IDLE);
  }

  async function load(lineup: Lineup, purpose: Purpose): Promise<LoadedHistories | null> {
    job.current?.abort();
    job.current = new AbortController();
    const { signal } = job.current;
    const symbols = symbolsNeeded(lineup);
    function showProgress(done: number): void {
      if (!signal.aborted) setState({ status: 'loading', done, total: symbols.length });
    }
    showProgress(0);
    const loaded = await loadHistories(symbols, showProgress);
    if (signal.aborted) return null;
    const { missing, error } = loaded;
    setState(error && missing.length > 0 ? { status: 'missing', symbols: missing, error, purpose } : IDLE);
    return missing.length > 0 ? null : loaded;
  }

  async function run(params: BacktestParams): Promise<boolean> {
    const loaded = await load(params, 'run');
    if (!loaded) return false;
    const outcome = runBacktest(params, loaded.histories, baseCurrency());
    if (outcome.ok) keepRun(outcome.result, loaded.error);
    else setState({ status: 'refused', problem: outcome.problem });
    return outcome.ok;
  }

  async function findLongestRange(lineup: Lineup): Promise<DayRange | null> {
    const loaded = await load(lineup, 'range');
    if (!loaded) return null;
    const found = longestCommonRange(lineup, loaded.histories, baseCurrency());
    if (!('code' in found)) return found;
    setState({ status: 'refused', problem: found });
    return null;
  }

  return { state, run, findLongestRange, stop };
}
