import { type ReactElement, useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { type Fact, Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { type Grid, Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { totalLine } from '@/kits/results/grids';
import { moneyWords, percentText } from '@/kits/results/words';
import { TERMS } from '@/lib/performance/cashDays';
import { INCOME_COLUMNS, incomeBy, type IncomeTotals, totalIncome } from '@/lib/performance/income';
import type { Summary } from '@/lib/performance/summary';
import { t } from './strings';
import { exportSheet, factOf } from './words';

export function incomeFacts(summary: Summary): Fact[] {
  const { change } = moneyWords(summary);
  const totals = totalIncome(summary.income);
  const parts = INCOME_COLUMNS.map((column) => TERMS[column] * totals[column]);
  return [
    ...INCOME_COLUMNS.map((column, at) => ({ label: t(column), value: change(parts[at]!).text })),
    factOf(t('net'), change(parts.reduce((a, b) => a + b)), { total: true }),
  ];
}

/** Only where there were both costs and a gain to take them from. */
export function costsSentence(summary: Summary): string | null {
  const { plain } = moneyWords(summary);
  const { fees, tax } = totalIncome(summary.income);
  const { gain } = summary.statement;
  const costs = fees + tax;
  if (gain === null || gain <= 0 || costs <= 0) return null;
  return t('costsTook', {
    costs: plain(costs),
    percent: percentText(costs / (gain + costs)),
    before: plain(gain + costs),
  });
}

/** A column that is empty throughout is left out, so that the rest fit a phone. */
function incomeGrid(label: string, heading: string, rows: [string, IncomeTotals][], summary: Summary): Grid {
  const { plain } = moneyWords(summary);
  const columns = INCOME_COLUMNS.filter((column) => rows.some(([, totals]) => totals[column] !== 0));
  const cells = (totals: IncomeTotals): string[] =>
    columns.map((column) => (totals[column] === 0 ? '' : plain(totals[column])));
  return {
    label,
    columns: [heading, ...columns.map((column) => t(column))],
    lines: [
      ...rows.map(([name, totals]) => ({ cells: [name, ...cells(totals)] })),
      totalLine(...cells(totalIncome(rows.map(([, totals]) => totals)))),
    ],
  };
}

export function incomeByYear(summary: Summary): Grid {
  const rows = incomeBy('year', summary.income).map(([year, totals]): [string, IncomeTotals] => [
    String(year),
    totals,
  ]);
  return incomeGrid(t('byYear'), t('year'), rows, summary);
}

export function incomeByHolding(summary: Summary, year: number | 'all' = 'all'): Grid {
  const rows = incomeBy(
    'symbol',
    summary.income.filter((line) => year === 'all' || line.year === year),
  )
    .sort(([, a], [, b]) => b.dividends - a.dividends)
    .map(([symbol, totals]): [string, IncomeTotals] => [symbol ?? t('cash'), totals]);
  return incomeGrid(t('byHolding'), t('holding'), rows, summary);
}

export function IncomePart({ summary }: { summary: Summary }): ReactElement {
  const [chosen, choose] = useState<number | 'all'>('all');
  if (summary.income.length === 0) return <Notice message={t('noIncome')} />;
  const years = [...new Set(summary.income.map(({ year }) => year))].reverse();
  const year = years.find((one) => one === chosen) ?? 'all';
  const options = [
    { value: 'all' as const, label: t('allYears') },
    ...years.map((value) => ({ value, label: String(value) })),
  ];
  const costs = costsSentence(summary);
  return (
    <>
      <Section title={t('income')} action={exportSheet(summary, 'income')}>
        <Card>
          <Facts facts={incomeFacts(summary)} />
        </Card>
        {costs && <Footnote>{costs}</Footnote>}
      </Section>
      {years.length > 1 && (
        <Section title={t('byYear')}>
          <Table {...incomeByYear(summary)} />
        </Section>
      )}
      <Section title={t('byHolding')}>
        {years.length > 1 && (
          <Chips<number | 'all'>
            oneLine
            label={t('byYear')}
            options={options}
            value={year}
            onChange={choose}
          />
        )}
        <Table {...incomeByHolding(summary, year)} />
      </Section>
    </>
  );
}
