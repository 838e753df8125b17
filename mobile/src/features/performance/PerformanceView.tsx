import { addDays, type Day } from '@stock-research/market/day';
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
import { Returns } from '@/kits/results/Returns';
import { useSwitch } from '@/kits/results/useSwitch';
import { percentChange } from '@/kits/results/words';
import type { PriceGap } from '@/lib/performance/prices';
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
  spanText,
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
  showFrom?: (day: Day) => void;
  benchmarkChoice?: ReactNode;
}

/** One period, live or from a saved report. */
export function PerformanceView({ summary, causeOf, showFrom, benchmarkChoice }: Props): ReactElement {
  const { Shown, choice } = useSwitch(PARTS, t);
  const { portfolio, benchmark } = summary;
  const rate = portfolio.returns && percentChange(portfolio.returns.totalReturn);
  const verdict = verdictOf(summary);
  const notes = comparisonNotes(summary);
  const pricesEnd = pricesEndNote(summary);

  function pastGaps(gaps: readonly PriceGap[]): Action[] {
    // The period also needs the close of the day before its first.
    const day = gaps
      .map(({ to }) => addDays(to, 2))
      .sort()
      .at(-1);
    if (!showFrom || !day || day > summary.to) return [];
    return [{ label: t('showFrom', { date: format.day(day) }), onPress: () => showFrom(day) }];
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
        breakdown={spanText(summary)}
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
      <GapNotice gaps={portfolio.gaps} causeOf={causeOf} actions={pastGaps(portfolio.gaps)} />
      {benchmark && (
        <GapNotice
          title={t('noComparison', { symbol: benchmark.symbol })}
          gaps={benchmark.figures.gaps}
          causeOf={causeOf}
          actions={pastGaps(benchmark.figures.gaps)}
        />
      )}
      {pricesEnd && <Footnote>{pricesEnd}</Footnote>}
      <Segments label={t('sections')} {...choice} />
      <Shown summary={summary} />
    </Stack>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: 'center' } });
