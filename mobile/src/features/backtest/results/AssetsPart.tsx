import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { useSwitch } from '@/kits/results/useSwitch';
import type { ContributionRow } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { AssetSheet } from './AssetSheet';
import {
  ContributionsByYear,
  ContributionsInWorstFall,
  ContributionsOverTime,
  Correlation,
} from './ContributionViews';
import { exportSheet } from './exportCsv';
import { contributionGrids } from './grids';
import { t } from './strings';

const VIEWS = {
  overTime: ContributionsOverTime,
  byYear: ContributionsByYear,
  worstFall: ContributionsInWorstFall,
};

/** More assets make a heatmap that is slow to draw, so it waits to be asked for. */
const MOST_CORRELATED_AT_ONCE = 12;

export function AssetsPart({ result }: { result: BacktestResult }): ReactElement {
  const [row, open] = useState<ContributionRow | null>(null);
  const [unfolded, setUnfolded] = useState(false);
  const { Shown, choice } = useSwitch(VIEWS, t);
  const { gains, costs } = contributionGrids(result, open);
  return (
    <>
      <Section title={t('contributions')} action={exportSheet(result, 'contributions')}>
        <Table {...gains} />
        <Footnote>{t('contributionsNote')}</Footnote>
      </Section>
      <Section title={t('weightsAndCosts')}>
        <Table {...costs} />
      </Section>
      <Section title={t('breakdown')}>
        <Chips label={t('breakdown')} {...choice} />
        <Shown result={result} />
      </Section>
      {result.correlation && (
        <Section
          title={t('correlation')}
          action={{ ...exportSheet(result, 'correlation'), label: t('exportTable') }}
        >
          {unfolded || result.assets.length <= MOST_CORRELATED_AT_ONCE ? (
            <Correlation result={result} />
          ) : (
            <Button
              variant="outline"
              icon="th"
              label={t('showCorrelation')}
              onPress={() => setUnfolded(true)}
            />
          )}
        </Section>
      )}
      {row && <AssetSheet result={result} row={row} onClose={() => open(null)} />}
    </>
  );
}
