import type { Reportable } from '@/kits/analysis/analysis';
import { sideBySideOf } from '@/kits/performance/comparisons';
import { describeGaps } from '@/kits/performance/GapNotice';
import { figureGrid } from '@/kits/results/grids';
import { periodText } from '@/kits/results/periodText';
import { returnSections } from '@/kits/results/Returns';
import type { ReportSection } from '@/kits/results/sections';
import { percentTick } from '@/kits/results/words';
import { thawSummary } from '@/lib/performance/frozen';
import type { Summary } from '@/lib/performance/summary';
import { contributionGrid } from './HoldingsPart';
import { costsSentence, incomeByHolding, incomeByYear, incomeFacts } from './IncomePart';
import { PerformanceView } from './PerformanceView';
import { t } from './strings';
import {
  comparisonNotes,
  outcomesOf,
  pricesEndNote,
  returnsPropsOf,
  statementFacts,
  valueTracks,
  verdictOf,
} from './words';

function sectionsOf(summary: Summary): ReportSection[] {
  const { days, portfolio, benchmark, contributions, income } = summary;
  const tracks = valueTracks(summary);
  const returns = returnsPropsOf(summary);
  const falls = tracks.length > 0 && portfolio.drawdown && [{ label: t('you'), values: portfolio.drawdown }];
  const sections = [
    { label: periodText(summary), facts: statementFacts(summary) },
    verdictOf(summary),
    ...comparisonNotes(summary),
    describeGaps([...portfolio.gaps, ...(benchmark?.figures.gaps ?? [])]),
    pricesEndNote(summary),
    tracks.length > 0 && { label: t('valueOverTime'), days, tracks },
    falls && { label: t('drawdowns'), days, tracks: falls, formatTick: percentTick },
    figureGrid(sideBySideOf(outcomesOf(summary), summary)),
    contributions.length > 0 && contributionGrid(summary),
    ...(returns ? returnSections(returns) : []),
    ...(income.length > 0
      ? [
          { label: t('income'), facts: incomeFacts(summary) },
          costsSentence(summary),
          incomeByYear(summary),
          incomeByHolding(summary),
        ]
      : []),
  ];
  return sections.filter((section): section is ReportSection => Boolean(section));
}

export const performanceReport: Reportable = {
  kind: 'performance',
  label: t('title'),
  icon: 'line-chart',
  readReport(frozen) {
    const summary = thawSummary(frozen);
    if (!summary) return null;
    return {
      inputs: [
        { label: t('period'), value: periodText(summary) },
        { label: t('benchmark'), value: summary.benchmark?.symbol ?? t('noBenchmark') },
      ],
      results: <PerformanceView summary={summary} />,
      sections: () => sectionsOf(summary),
    };
  },
};
