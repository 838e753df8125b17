import { type ReactElement, useDeferredValue, useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueChart } from '@/kits/results/charts';
import { SideBySide } from '@/kits/results/SideBySide';
import { spanText } from '@/kits/results/words';
import type { BacktestResult } from '@/lib/backtest/types';
import { DayDetail } from './DayDetail';
import { exportSheet } from './exportCsv';
import { Highlights } from './Highlights';
import { assumptions } from './sentences';
import { t } from './strings';
import { outcomesOf, valueTracks } from './tracks';

export function ValuePart({ result }: { result: BacktestResult }): ReactElement {
  // The day stays chosen when the pointer leaves the chart, so that its detail can be read and scrolled.
  const [chosen, setChosen] = useState<{ day: number; onChart: boolean } | null>(null);
  const settledDay = useDeferredValue(chosen?.day ?? null);
  const marked = chosen && !chosen.onChart ? chosen.day : null;
  return (
    <>
      <Section title={t('valueOverTime')} action={exportSheet(result, 'values')}>
        <ValueChart
          label={t('valueChart', { span: spanText(result) })}
          days={result.days}
          tracks={valueTracks(result)}
          currency={result.currency}
          marked={marked}
          onInspect={(day) => setChosen({ day, onChart: true })}
        />
        <DayDetail result={result} day={settledDay} onChoose={(day) => setChosen({ day, onChart: false })} />
      </Section>
      <Highlights result={result} />
      <SideBySide {...outcomesOf(result)} />
      <Section title={t('assumptions')}>
        <Card>
          {assumptions(result).map((sentence) => (
            <Text key={sentence} variant="small" tone="quiet">
              {sentence}
            </Text>
          ))}
        </Card>
      </Section>
    </>
  );
}
