import type { ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { sideBySideOf } from '@/kits/performance/comparisons';
import { ValueChart } from '@/kits/results/charts';
import { periodText } from '@/kits/results/periodText';
import { SideBySide } from '@/kits/results/SideBySide';
import type { Summary } from '@/lib/performance/summary';
import { ReturnTiles } from './ReturnTiles';
import { t } from './strings';
import { exportSheet, outcomesOf, statementFacts, valueTracks } from './words';

export function OverviewPart({ summary }: { summary: Summary }): ReactElement {
  const { days, currency } = summary;
  const tracks = valueTracks(summary);
  const outcomes = outcomesOf(summary);
  return (
    <>
      {tracks.length > 0 && (
        <Section title={t('valueOverTime')} action={exportSheet(summary, 'daily')}>
          <ValueChart
            label={t('valueChart', { span: periodText(summary) })}
            days={days}
            tracks={tracks}
            currency={currency}
          />
        </Section>
      )}
      <Section title={t('statement')} action={exportSheet(summary, 'figures')}>
        <Card>
          <Facts facts={statementFacts(summary)} />
        </Card>
        <ReturnTiles summary={summary} />
      </Section>
      {outcomes.length > 1 && <SideBySide {...sideBySideOf(outcomes, summary)} />}
    </>
  );
}
