import type { MarketError } from '@stock-research/market/marketData';
import { useEffect, useRef, useState } from 'react';
import { loadHistories } from '@/hooks/queries/history';
import { lineupOf } from '@/lib/backtest/comparison';
import { type Lineup, symbolsNeeded } from '@/lib/backtest/prepare';
import type { BacktestProblem } from '@/lib/backtest/types';
import { inSlices } from '@/services/inSlices';
import { getRecords } from '@/store/records';
import { type Inputs, type Preset, presetRange } from './form/draft';
import { keepRun, type Tool } from './tools';

export type RunState =
  | { status: 'idle' }
  | { status: 'loading'; done: number; total: number }
  | { status: 'missing'; symbols: string[]; error: MarketError }
  | { status: 'refused'; problem: BacktestProblem; lineup: Lineup };

export interface Runner {
  state: RunState;
  /** A preset takes the place of the inputs' dates. Resolves to the inputs that were run, if there is a new result. */
  run(inputs: Inputs, preset?: Preset | null): Promise<Inputs | null>;
  /** Cancels the run, or puts a refusal away. */
  stop(): void;
}

const IDLE: RunState = { status: 'idle' };

export function useRunner(tool: Tool): Runner {
  const [state, setState] = useState<RunState>(IDLE);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  function stop(): void {
    job.current?.abort();
    setState(IDLE);
  }

  async function run(wanted: Inputs, preset?: Preset | null): Promise<Inputs | null> {
    job.current?.abort();
    job.current = new AbortController();
    const { signal } = job.current;
    function show(next: RunState): null {
      if (!signal.aborted) setState(next);
      return null;
    }
    const lineup = lineupOf(wanted);
    const symbols = symbolsNeeded(lineup);
    const showProgress = (done: number): null => show({ status: 'loading', done, total: symbols.length });

    showProgress(0);
    const { histories, missing, error } = await loadHistories(symbols, showProgress);
    if (error && missing.length > 0) return show({ status: 'missing', symbols: missing, error });

    const currency = getRecords().settings.baseCurrency;
    const range = preset ? presetRange(preset, lineup, histories, currency) : wanted;
    if ('code' in range) return show({ status: 'refused', problem: range, lineup });
    const inputs = { ...wanted, startDate: range.startDate, endDate: range.endDate };
    const outcome = await inSlices(tool.run(inputs, histories, currency), { signal });
    if (!outcome) return null;
    if (!outcome.ok) return show({ status: 'refused', problem: outcome.problem, lineup });
    keepRun(tool, { ...outcome, error });
    show(IDLE);
    return inputs;
  }

  return { state, run, stop };
}
