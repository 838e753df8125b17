import { addDays, earliest, latest } from '@stock-research/market/day';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { HeroCard } from '@/components/ui/HeroCard';
import { Divider, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Footnote, Text } from '@/components/ui/Text';
import { type CauseOf, GapNotice } from '@/kits/performance/GapNotice';
import { periodText } from '@/kits/results/periodText';
import { Returns } from '@/kits/results/Returns';
import { useSwitch } from '@/kits/results/useSwitch';
import { percentChange } from '@/kits/results/words';
import type { PriceGap, Span } from '@/lib/performance/prices';
import type { Summary } from '@/lib/performance/summary';
import { format } from '@/services/locale';
import { HoldingsPart } from './HoldingsPart';
import { IncomePart } from './IncomePart';
import { OverviewPart } from './OverviewPart';
import { t } from './strings';
import {
  changeFigure,
  comparisonNotes,
  exportSheet,
  pricesEndNote,
  returnsPropsOf,
  verdictOf,
} from './words';

function ReturnsPart({ summary }: { summary: Summary }): ReactElement {
  const returns = returnsPropsOf(summary);
  if (!returns) return <Notice message={t('noReturns')} />;
  return (
    <Section title={t('returns')} action={exportSheet(summary, 'returns')}>
      <Returns {...returns} />
    </Section>
  );
}

const PARTS = {
  overviewTab: OverviewPart,
  holdingsTab: HoldingsPart,
  returnsTab: ReturnsPart,
  incomeTab: IncomePart,
};

interface Props {
  summary: Summary;
  /** A saved report has none of these three. */
  causeOf?: CauseOf;
  showSpan?: (span: Span) => void;
  benchmarkChoice?: ReactNode;
}

/** One period, live or from a saved report. */
export function PerformanceView({ summary, causeOf, showSpan, benchmarkChoice }: Props): ReactElement {
  const { Shown, choice } = useSwitch(PARTS, t);
  const { portfolio, benchmark } = summary;
  const rate = portfolio.returns && percentChange(portfolio.returns.totalReturn);
  const verdict = verdictOf(summary);
  const notes = comparisonNotes(summary);
  const pricesEnd = pricesEndNote(summary);

  /** Offers the part of the period after the gaps, or else the part before them. */
  function aroundGaps(gaps: readonly PriceGap[]): Action[] {
    if (!showSpan || gaps.length === 0) return [];
    // A period also needs the close of the day before its first.
    const from = addDays(latest(...gaps.map((gap) => gap.to)), 2);
    const to = addDays(earliest(...gaps.map((gap) => gap.from)), -1);
    if (from <= summary.to)
      return [
        {
          label: t('showFrom', { date: format.day(from) }),
          onPress: () => showSpan({ from, to: summary.to }),
        },
      ];
    if (to < summary.from) return [];
    return [
      {
        label: t('showUntil', { date: format.day(to) }),
        onPress: () => showSpan({ from: summary.from, to }),
      },
    ];
  }

  return (
    <Stack>
      <HeroCard
        label={t('gain')}
        value={changeFigure(portfolio.gain, summary).text}
        change={
          rate
            ? { text: t('timeWeightedShort', { percent: rate.text }), tone: rate.tone ?? 'text' }
            : undefined
        }
        breakdown={periodText(summary)}
      >
        {(verdict || benchmarkChoice) && (
          <>
            <Divider />
            <Stack gap="xs" style={styles.verdict}>
              {verdict && (
                <Text variant="strong" align="center">
                  {verdict}
                </Text>
              )}
              {notes.length > 0 && (
                <Text variant="caption" tone="quiet" align="center">
                  {notes.join(' ')}
                </Text>
              )}
              {benchmarkChoice}
            </Stack>
          </>
        )}
      </HeroCard>
      <GapNotice gaps={portfolio.gaps} causeOf={causeOf} actions={aroundGaps(portfolio.gaps)} />
      {benchmark && (
        <GapNotice
          title={t('noComparison', { symbol: benchmark.symbol })}
          gaps={benchmark.figures.gaps}
          causeOf={causeOf}
          actions={aroundGaps(benchmark.figures.gaps)}
        />
      )}
      {pricesEnd && <Footnote>{pricesEnd}</Footnote>}
      <Segments label={t('sections')} {...choice} />
      <Shown summary={summary} />
    </Stack>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: 'center' } });
