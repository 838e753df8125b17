import type { Analysis } from '@/kits/analysis/analysis';
import { decodeBacktest } from '@/lib/backtest/frozen';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { BacktestView } from './BacktestView';
import { describeBacktestParams } from './describeParams';
import { describeDraft, type Draft, setBacktestDraft, storedDraft } from './draft';
import { backtestSections } from './printable';
import { t } from './strings';

export const backtestAnalysis: Analysis<BacktestParams, Draft | null> = {
  kind: 'backtest',
  label: t('title'),
  icon: 'history',
  tool: { title: t('title'), purpose: t('purpose'), route: 'Backtest' },
  draft: storedDraft,
  freshDraft: null,
  loadDraft: setBacktestDraft,
  describeDraft: (draft, { settings }) => describeDraft(draft, settings.baseCurrency),
  describeParams: (params, { settings }) => describeBacktestParams(params, settings.baseCurrency),
  readReport(frozen) {
    const result = typeof frozen === 'string' ? decodeBacktest(frozen) : null;
    if (!result) return null;
    return {
      inputs: describeBacktestParams(result.params, result.currency),
      results: <BacktestView result={result} />,
      sections: () => backtestSections(result),
    };
  },
};
