import type { ReactElement } from 'react';
import { decodeBacktest } from '@/lib/backtest/frozen';
import type { AnalysisKind, Report } from '@/lib/records/analysis';
import { readReportBody } from '@/store/records';
import { BacktestView } from '../backtest/BacktestView';
import { describeBacktestParams } from '../backtest/describeParams';
import { backtestSections } from '../backtest/printable';
import { describeRebalance } from '../rebalance/draft';
import { planSections, rebalanceRunSchema } from '../rebalance/planTables';
import { PlanView } from '../rebalance/PlanView';
import { describeScenario } from '../scenario/draft';
import { scenarioRunSchema, scenarioSections } from '../scenario/scenarioTables';
import { ScenarioView } from '../scenario/ScenarioView';
import { readBody } from './body';
import type { Fact, ReportSection } from './sections';

interface Contents {
  inputs: Fact[];
  /** The view that showed the results when they were new. */
  results: ReactElement;
  sections: () => ReportSection[];
}

export interface OpenedReport extends Contents {
  sample: boolean;
}

const READERS: Record<AnalysisKind, (frozen: unknown) => Contents | null> = {
  backtest(frozen) {
    const result = typeof frozen === 'string' ? decodeBacktest(frozen) : null;
    if (!result) return null;
    return {
      inputs: describeBacktestParams(result.params, result.currency),
      results: <BacktestView result={result} />,
      sections: () => backtestSections(result),
    };
  },
  rebalance(frozen) {
    const run = rebalanceRunSchema.safeParse(frozen).data;
    if (!run) return null;
    return {
      inputs: describeRebalance(run.params, run.targetName, run.currency),
      results: <PlanView run={run} />,
      sections: () => planSections(run),
    };
  },
  scenario(frozen) {
    const run = scenarioRunSchema.safeParse(frozen).data;
    if (!run) return null;
    return {
      inputs: describeScenario(run.params, run.targetName),
      results: <ScenarioView run={run} />,
      sections: () => scenarioSections(run),
    };
  },
};

/** Reads what was frozen and nothing else. Null when the body is missing or damaged. */
export function openReport({ id, kind }: Pick<Report, 'id' | 'kind'>): OpenedReport | null {
  const body = readBody(readReportBody(id) ?? '');
  const contents = body && READERS[kind](body.frozen);
  return contents && { ...contents, sample: body.sample };
}
