import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Analysis } from '@/kits/analysis/analysis';
import { thawBacktest, thawComparison } from '@/lib/backtest/frozen';
import type { BacktestParams, ComparisonParams } from '@/lib/records/backtestParams';
import { inSlices } from '@/services/inSlices';
import { BacktestView } from './BacktestView';
import { comparisonSections } from './comparison/comparisonModel';
import { ComparisonView } from './comparison/ComparisonView';
import { describeBacktestParams, describeComparisonParams } from './describeParams';
import { type Draft, draftOf, inputsOf, paramsOf } from './form/draft';
import { readLeniently } from './form/readDraft';
import { backtestSections } from './printable';
import { t } from './strings';
import { BACKTEST, COMPARISON } from './tools';

export const backtestAnalysis: Analysis<BacktestParams, Draft | null> = {
  kind: 'backtest',
  label: t('title'),
  icon: 'history',
  tool: { title: t('title'), purpose: t('purpose'), route: 'Backtest' },
  draft: BACKTEST.draft,
  freshDraft: null,
  loadDraft: (params) => BACKTEST.draft.set(draftOf(inputsOf(params))),
  describeDraft: (draft, { settings: { baseCurrency } }) =>
    draft?.mixes[0]?.assets.length
      ? describeBacktestParams(paramsOf(readLeniently(draft, baseCurrency)), baseCurrency)
      : [],
  describeParams: (params, { settings }) => describeBacktestParams(params, settings.baseCurrency),
  async readReport(frozen) {
    const result = await inSlices(thawBacktest(frozen));
    if (!result) return null;
    return {
      inputs: describeBacktestParams(result.params, result.currency),
      results: <BacktestView result={result} />,
      sections: () => backtestSections(result),
    };
  },
};

export const comparisonAnalysis: Analysis<ComparisonParams, Draft | null> = {
  kind: 'comparison',
  label: t('comparison'),
  icon: 'columns',
  tool: { title: t('compareMixes'), purpose: t('comparePurpose'), route: 'Comparison' },
  draft: COMPARISON.draft,
  freshDraft: null,
  loadDraft: (params) => COMPARISON.draft.set(draftOf(params)),
  describeDraft: (draft, { settings: { baseCurrency } }) =>
    draft?.mixes.length ? describeComparisonParams(readLeniently(draft, baseCurrency), baseCurrency) : [],
  describeParams: (params, { settings }) => describeComparisonParams(params, settings.baseCurrency),
  async readReport(frozen) {
    const comparison = await inSlices(thawComparison(frozen));
    if (!comparison) return null;
    const opened = (mix: number, sheet: Pick<SheetProps, 'title' | 'onClose'>): ReactElement => (
      <Sheet tall {...sheet}>
        <BacktestView result={comparison.results[mix]!} />
      </Sheet>
    );
    return {
      inputs: describeComparisonParams(comparison.params, comparison.results[0]!.currency),
      results: <ComparisonView comparison={comparison} opened={opened} />,
      sections: () => comparisonSections(comparison),
    };
  },
};
