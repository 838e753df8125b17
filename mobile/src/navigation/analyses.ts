import { backtestAnalysis, comparisonAnalysis } from '@/features/backtest/analysis';
import { performanceReport } from '@/features/performance/report';
import { rebalanceAnalysis } from '@/features/rebalance/analysis';
import { scenarioAnalysis } from '@/features/scenario/analysis';
import { strategyReport } from '@/features/tracker/results/report';
import type { Analyses, Reportables } from '@/kits/analysis/analysis';

export const ANALYSES: Analyses = {
  rebalance: rebalanceAnalysis,
  backtest: backtestAnalysis,
  comparison: comparisonAnalysis,
  scenario: scenarioAnalysis,
};

export const REPORTABLES: Reportables = {
  ...ANALYSES,
  performance: performanceReport,
  strategy: strategyReport,
};
