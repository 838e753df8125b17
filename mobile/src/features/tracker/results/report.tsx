import { z } from 'zod';
import { Section } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { type Grid, Table, textOf } from '@/components/ui/Table';
import type { Reportable } from '@/kits/analysis/analysis';
import { describeGaps } from '@/kits/performance/GapNotice';
import { figureGrid } from '@/kits/results/grids';
import { periodText } from '@/kits/results/periodText';
import type { ReportSection } from '@/kits/results/sections';
import { freezeResult, type SavedResult, thawResult } from '@/lib/tracker/frozen';
import { ResultDetail, Verdict } from './ResultView';
import { t } from './strings';
import {
  againstBacktest,
  assetGrid,
  benchmarkSentence,
  driftFacts,
  driftTimelineOf,
  figuresOf,
  footnoteOf,
  resetNote,
  timelineOf,
  verdictOf,
} from './words';

const frozenSchema = z.object({
  strategy: z.string(),
  result: z.unknown(),
  /** The log's totals, as they were shown. */
  log: z.object({
    columns: z.array(z.string()),
    lines: z.array(z.object({ cells: z.array(z.string()), total: z.boolean().optional() })),
  }),
});

export function freezeReview(
  strategy: string,
  result: SavedResult,
  { columns, lines }: Grid,
): z.infer<typeof frozenSchema> {
  const log = {
    columns: [...columns],
    lines: lines.map(({ cells, total }) => ({ cells: cells.map(textOf), total })),
  };
  return { strategy, result: freezeResult(result), log };
}

function sectionsOf(result: SavedResult, log: Grid): ReportSection[] {
  const backtest = againstBacktest(result);
  const sections = [
    verdictOf(result),
    benchmarkSentence(result),
    resetNote(result),
    describeGaps(
      [result.portfolio, result.onTarget, result.inBenchmark].flatMap((figures) => figures?.gaps ?? []),
    ),
    timelineOf(result),
    footnoteOf(result),
    assetGrid(result),
    backtest?.grid,
    backtest?.note,
    figureGrid(figuresOf(result)),
    driftTimelineOf(result),
    { label: t('drift'), facts: Object.values(driftFacts(result.drift)) },
    log,
  ];
  return sections.filter(Boolean) as ReportSection[];
}

export const strategyReport: Reportable = {
  kind: 'strategy',
  label: t('title'),
  icon: 'bullseye',
  readReport(frozen) {
    const review = frozenSchema.safeParse(frozen).data;
    const result = thawResult(review?.result);
    if (!review || !result) return null;
    const log = { ...review.log, label: t('log') };
    return {
      inputs: [
        { label: t('strategy'), value: review.strategy },
        { label: t('covers'), value: periodText(result) },
        { label: t('benchmark'), value: result.benchmark?.symbol ?? t('noBenchmark') },
      ],
      results: (
        <Stack>
          <Verdict result={result} />
          <ResultDetail result={result} />
          <Section title={log.label}>
            <Table {...log} />
          </Section>
        </Stack>
      ),
      sections: () => sectionsOf(result, log),
    };
  },
};
