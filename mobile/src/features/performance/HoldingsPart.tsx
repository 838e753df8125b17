import { type ReactElement, useState } from 'react';
import { Section } from '@/components/ui/Card';
import { type Explanation, ExplanationSheet } from '@/components/ui/Explanation';
import { Notice } from '@/components/ui/Notice';
import { type Grid, Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { totalLine } from '@/kits/results/grids';
import { periodText } from '@/kits/results/periodText';
import { type Term, TERMS } from '@/lib/performance/cashDays';
import type { Contribution } from '@/lib/performance/contributions';
import type { Summary } from '@/lib/performance/summary';
import { t } from './strings';
import { changeFigure, exportSheet, factOf, valueFigure } from './words';

/** Past this many, the smallest share one line until it is tapped. */
const HOLDINGS_LISTED = 30;

interface Presses {
  open(line: Contribution): void;
  showAll?: () => void;
}

function nameOf({ symbol, endValue }: Contribution): string {
  if (symbol === null) return t('cash');
  return endValue === 0 ? t('soldOut', { symbol }) : symbol;
}

function smallest(lines: readonly Contribution[]): Set<Contribution> {
  const known = lines.filter(({ symbol, amount }) => symbol !== null && amount !== null);
  const rest = known.sort((a, b) => Math.abs(b.amount!) - Math.abs(a.amount!)).slice(HOLDINGS_LISTED);
  return new Set(rest.length > 1 ? rest : []);
}

export function contributionGrid(summary: Summary, presses?: Presses): Grid {
  const { contributions, statement } = summary;
  const folded = presses?.showAll ? smallest(contributions) : new Set<Contribution>();
  const lines = contributions
    .filter((line) => !folded.has(line))
    .map((line) => ({
      cells: [nameOf(line), changeFigure(line.amount, summary)],
      bar: line.amount ?? 0,
      onPress: presses && (() => presses.open(line)),
    }));
  const rest = [...folded].reduce((sum, { amount }) => sum + amount!, 0);
  const others = {
    cells: [t('others', { count: folded.size }), changeFigure(rest, summary)],
    bar: rest,
    onPress: presses?.showAll,
  };
  return {
    label: t('contributions'),
    columns: [t('holding'), t('contribution')],
    lines: [...lines, ...(folded.size > 0 ? [others] : []), totalLine(changeFigure(statement.gain, summary))],
  };
}

function explain(line: Contribution, summary: Summary): Explanation {
  const { symbol, startValue, endValue, amount } = line;
  const signed = (part: number | null): { text: string } => ({ text: changeFigure(part, summary).text });
  const values = [
    factOf(t('endValue'), valueFigure(endValue, summary)),
    factOf(t('startValue'), signed(startValue && -startValue)),
  ];
  const terms = (Object.keys(TERMS) as Term[])
    .filter((term) => line[term] !== 0)
    .map((term) => factOf(t(term), signed(TERMS[term] * line[term])));
  const facts = [
    ...(symbol ? values : []),
    ...terms,
    factOf(t('contribution'), changeFigure(amount, summary), { total: true }),
  ];
  const span = periodText(summary);
  const words = symbol ? t('holdingIntro', { symbol, span }) : t('cashIntro', { span });
  return { title: symbol ?? t('cash'), steps: [{ words, facts }] };
}

export function HoldingsPart({ summary }: { summary: Summary }): ReactElement {
  const [opened, open] = useState<Contribution | null>(null);
  const [all, setAll] = useState(false);
  if (summary.contributions.length === 0) return <Notice message={t('noContributions')} />;
  return (
    <Section title={t('contributions')} action={exportSheet(summary, 'contributions')}>
      <Table {...contributionGrid(summary, { open, showAll: all ? undefined : () => setAll(true) })} />
      <Footnote>{t('contributionsNote')}</Footnote>
      {opened && <ExplanationSheet {...explain(opened, summary)} onClose={() => open(null)} />}
    </Section>
  );
}
