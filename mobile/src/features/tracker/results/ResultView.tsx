import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { HeroCard } from '@/components/ui/HeroCard';
import { Divider, Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { type Grid, Table, textOf } from '@/components/ui/Table';
import { Footnote, Text } from '@/components/ui/Text';
import { type CauseOf, GapNotice } from '@/kits/performance/GapNotice';
import { PercentChart, ValueChart } from '@/kits/results/charts';
import { exportAction } from '@/kits/results/exportAction';
import { periodText } from '@/kits/results/periodText';
import { SideBySide } from '@/kits/results/SideBySide';
import type { SavedResult } from '@/lib/tracker/frozen';
import type { StrategyResult } from '@/lib/tracker/result';
import { assetSheet, valueSheet } from '@/lib/tracker/sheets';
import { t } from './strings';
import {
  againstBacktest,
  assetGrid,
  benchmarkSentence,
  changeOf,
  driftFacts,
  driftTimelineOf,
  figuresOf,
  footnoteOf,
  resetNote,
  returnOf,
  timelineOf,
  verdictOf,
} from './words';

const LEAST_WIDTH_FOR_FOUR_COLUMNS = 380;

/** On a narrow phone, the last column stands under the one before it. */
function FoldingTable(grid: Grid): ReactElement {
  if (useWindowDimensions().width >= LEAST_WIDTH_FOR_FOUR_COLUMNS) return <Table {...grid} />;
  const lines = grid.lines.map(({ cells, ...line }) => {
    const below = (
      <Text variant="caption" tone="quiet" align="right">
        {textOf(cells.at(-1))}
      </Text>
    );
    return { ...line, cells: [...cells.slice(0, -2), { text: textOf(cells.at(-2)), below }] };
  });
  return (
    <Table
      {...grid}
      columns={[...grid.columns.slice(0, -2), grid.columns.slice(-2).join(' / ')]}
      lines={lines}
    />
  );
}

/** The answer to "did it work?", and what keeps it from being given. */
export function Verdict({ result, causeOf }: { result: StrategyResult; causeOf?: CauseOf }): ReactElement {
  const { portfolio, onTarget, inBenchmark, benchmark } = result;
  const returns = t('returns', { own: returnOf(portfolio).text, there: returnOf(onTarget).text });
  const [againstBenchmark, reset] = [benchmarkSentence(result), resetNote(result)];
  return (
    <>
      <HeroCard
        label={t('againstTarget')}
        value={changeOf(result.lead, result).text}
        breakdown={`${returns}\n${periodText(result)}`}
      >
        <Divider />
        <Stack gap="xs">
          <Text variant="strong" align="center">
            {verdictOf(result)}
          </Text>
          {againstBenchmark && (
            <Text variant="small" tone="quiet" align="center">
              {againstBenchmark}
            </Text>
          )}
        </Stack>
      </HeroCard>
      {reset && <Notice message={reset} />}
      <GapNotice gaps={[...portfolio.gaps, ...onTarget.gaps]} causeOf={causeOf} />
      {benchmark && inBenchmark && (
        <GapNotice
          title={t('noComparison', { symbol: benchmark.symbol })}
          gaps={inBenchmark.gaps}
          causeOf={causeOf}
        />
      )}
    </>
  );
}

export function AgainstBacktest({ result }: { result: StrategyResult }): ReactElement | null {
  const backtest = againstBacktest(result);
  return (
    backtest && (
      <Section title={backtest.grid.label}>
        <FoldingTable {...backtest.grid} />
        <Footnote>{backtest.note}</Footnote>
      </Section>
    )
  );
}

/** The figures behind the verdict, live or from a saved report. */
export function ResultDetail({
  result,
  benchmarkChoice,
}: {
  result: SavedResult;
  benchmarkChoice?: ReactNode;
}): ReactElement {
  const [timeline, assets] = [timelineOf(result), assetGrid(result)];
  const drift = driftTimelineOf(result);
  const fileName = (sheet: string): string => `strategy-${sheet}-${result.from}-${result.to}`;
  return (
    <>
      <Section
        title={t('sameMoney')}
        action={timeline ? exportAction(fileName('daily'), () => valueSheet(result)) : undefined}
      >
        {timeline && <ValueChart {...timeline} currency={result.currency} />}
        <Footnote>{footnoteOf(result)}</Footnote>
        {benchmarkChoice && <Inline>{benchmarkChoice}</Inline>}
      </Section>
      {assets && (
        <Section title={assets.label} action={exportAction(fileName('assets'), () => assetSheet(result))}>
          <FoldingTable {...assets} />
        </Section>
      )}
      <AgainstBacktest result={result} />
      <SideBySide {...figuresOf(result)} />
      <Section title={t('drift')}>
        {drift && <PercentChart {...drift} />}
        <Card>
          <Facts facts={Object.values(driftFacts(result.drift))} />
        </Card>
      </Section>
    </>
  );
}
