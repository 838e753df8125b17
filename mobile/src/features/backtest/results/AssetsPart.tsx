import { type ReactElement, useState } from 'react';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import type { BacktestResult } from '@/lib/backtest/types';
import { AssetSheet } from './AssetSheet';
import { ContributionsByYear, ContributionsInWorstFall, ContributionsOverTime } from './ContributionViews';
import { exportAction } from './exportCsv';
import { Footnote } from './Footnote';
import { contributionGrids } from './grids';
import { GridTable } from './GridTable';
import { t } from './strings';
import { useSwitch } from './useSwitch';

const VIEWS = {
  overTime: ContributionsOverTime,
  byYear: ContributionsByYear,
  worstFall: ContributionsInWorstFall,
};

export function AssetsPart({ result }: { result: BacktestResult }): ReactElement {
  const [opened, setOpened] = useState<number | null>(null);
  const { Shown, choice } = useSwitch(VIEWS);
  const { assets, gains, costs } = contributionGrids(result);
  const row = opened === null ? undefined : assets[opened];
  return (
    <>
      <Section title={t('contributions')} action={exportAction(result, 'contributions')}>
        <GridTable
          label={t('contributions')}
          grid={gains}
          bars={assets.map((asset) => asset.contribution)}
          onPressRow={setOpened}
        />
        <Footnote>{t('contributionsNote')}</Footnote>
      </Section>
      <Section title={t('weightsAndCosts')}>
        <GridTable label={t('weightsAndCosts')} grid={costs} />
      </Section>
      <Section title={t('breakdown')}>
        <Chips label={t('breakdown')} {...choice} />
        <Shown result={result} />
      </Section>
      {row && <AssetSheet result={result} row={row} onClose={() => setOpened(null)} />}
    </>
  );
}
