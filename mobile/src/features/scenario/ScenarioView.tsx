import type { ReactElement } from 'react';
import { Heatmap } from '@/components/charts/Heatmap';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { type Grid, Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { toneOf, usePalette } from '@/components/ui/theme';
import { describeAsOf } from '@/kits/analysis/runs';
import { format } from '@/services/locale';
import {
  contributionGrid,
  gapGrid,
  heatOf,
  horizonGrid,
  horizonOf,
  roundedChange,
  type ScenarioRun,
  shockGrid,
} from './scenarioTables';
import { t } from './strings';

export function ScenarioView({ run }: { run: ScenarioRun }): ReactElement {
  const gaps = gapGrid(run);
  return (
    <>
      <Outcome run={run} />
      {run.atCost.length > 0 && (
        <Notice kind="warning" message={t('atCost', { symbols: run.atCost.join(', ') })} />
      )}
      <TitledGrid grid={horizonGrid(run)} />
      <TitledGrid grid={contributionGrid(run)} />
      {gaps && <TitledGrid grid={gaps} />}
      <TitledGrid grid={shockGrid(run)} hint={t('gridHint')} />
      <ContributionHeatmap run={run} />
    </>
  );
}

function Outcome({ run }: { run: ScenarioRun }): ReactElement {
  const [blue, , pink] = usePalette().series;
  const { currency } = run;
  const { valueToday, outcome } = run.result;
  const change = roundedChange(valueToday, outcome.current, currency);
  const beside = (value: number): { value: string; detail: string } => ({
    value: format.money(value, currency),
    detail: t('versusCurrent', {
      amount: format.money(roundedChange(outcome.current, value, currency), currency, { signed: true }),
    }),
  });
  return (
    <>
      <HeroCard
        asOf={describeAsOf(run.asOf)}
        label={t('valueIn', horizonOf(run))}
        value={format.money(outcome.current, currency)}
        change={{
          text: t('change', {
            amount: format.money(change, currency, { signed: true }),
            percent: format.percent(change.div(valueToday), { signed: true }),
          }),
          tone: toneOf(change),
        }}
        breakdown={t('fromToday', { value: format.money(valueToday, currency) })}
      />
      <TileGrid>
        {outcome.target !== null && (
          <FigureTile label={t('target')} icon="bullseye" color={pink} {...beside(outcome.target)} />
        )}
        <FigureTile label={t('noShock')} icon="sun-o" color={blue} {...beside(outcome.noShock)} />
      </TileGrid>
    </>
  );
}

function TitledGrid({ grid, hint }: { grid: Grid; hint?: string }): ReactElement {
  return (
    <Section title={grid.label}>
      <Table {...grid} />
      {hint ? <Footnote>{hint}</Footnote> : null}
    </Section>
  );
}

function ContributionHeatmap({ run }: { run: ScenarioRun }): ReactElement | null {
  const { label, shocks, rows } = heatOf(run);
  if (rows.length === 0) return null;

  function describeCell(row: number, column: number): string {
    const { symbol, valueToday, values } = rows[row]!;
    return t('heatCell', {
      symbol,
      shock: shocks[column]!,
      contribution: format.money(values[column]!, run.currency, { signed: true }),
      start: format.money(valueToday, run.currency),
      end: format.money(valueToday + values[column]!, run.currency),
    });
  }

  return (
    <Section title={label}>
      <Heatmap
        summary={label}
        rows={rows.map((row) => row.symbol)}
        columns={shocks}
        values={rows.map((row) => row.values)}
        formatCell={(value) => format.compact(Number(Math.round(value).toPrecision(2)))}
        describeCell={describeCell}
      />
    </Section>
  );
}
