import type { ReactElement } from 'react';
import { Bar } from '@/components/ui/Bar';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Divider, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Table } from '@/components/ui/Table';
import { Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { effectsTable } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { costFacts, type EffectStep, effectSteps, periodGrid } from './grids';
import { effectsSentence, rebalancingVerdict } from './sentences';
import { t } from './strings';

function Waterfall({ steps }: { steps: readonly EffectStep[] }): ReactElement {
  const palette = usePalette();
  const ends = steps.map((step) => step.to);
  const scale = [Math.min(0, ...ends), Math.max(...ends)] as const;
  return (
    <Stack gap="snug" testID="waterfall">
      {steps.map(({ label, text, tone, from, to }) => (
        <Stack key={label} gap="xs">
          <Facts facts={[{ label, value: text, tone }]} />
          <Bar scale={scale} from={from} to={to} color={palette[tone ?? 'accent']} height={space.snug} />
        </Stack>
      ))}
    </Stack>
  );
}

export function EffectsPart({ result }: { result: BacktestResult }): ReactElement {
  const effects = effectsTable(result);
  const verdict = rebalancingVerdict(result, effects);
  return (
    <>
      <Section title={t('effects')}>
        <Card>
          <Waterfall steps={effectSteps(result, effects)} />
          <Divider />
          <Text variant="small">{effectsSentence(result, effects)}</Text>
        </Card>
      </Section>
      {effects.cost !== 0 && (
        <Section title={t('whatCostsTook')}>
          <Card>
            <Facts facts={costFacts(result, effects)} />
            {effects.forgoneGrowth !== 0 && (
              <Footnote>{t(effects.forgoneGrowth > 0 ? 'forgoneGain' : 'forgoneLoss')}</Footnote>
            )}
          </Card>
        </Section>
      )}
      <Section title={t('periods')}>
        {verdict && <Notice icon="balance-scale" message={verdict} />}
        <Table {...periodGrid(result)} />
        <Footnote>{t('periodsNote')}</Footnote>
      </Section>
    </>
  );
}
