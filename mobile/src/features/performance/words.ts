import type { Action } from '@/components/ui/Button';
import type { Fact } from '@/components/ui/Facts';
import type { Figure } from '@/components/ui/Table';
import { endedPricesNote, leadSentence, likeWithLikeNotes, outcomeOf } from '@/kits/performance/comparisons';
import { exportAction } from '@/kits/results/exportAction';
import type { Outcome } from '@/kits/results/grids';
import type { ReturnsProps } from '@/kits/results/Returns';
import type { Track } from '@/kits/results/sections';
import { moneyWords } from '@/kits/results/words';
import { pricedValues } from '@/lib/performance/figures';
import { SHEETS } from '@/lib/performance/sheets';
import type { Summary } from '@/lib/performance/summary';
import { format } from '@/services/locale';
import { t } from './strings';

const unknown = (): Figure => ({ text: t('unknown'), tone: 'quiet' });

export function valueFigure(amount: number | null, summary: Summary): Figure {
  return amount === null ? unknown() : { text: moneyWords(summary).plain(amount) };
}

export function changeFigure(amount: number | null, summary: Summary): Figure {
  return amount === null ? unknown() : moneyWords(summary).change(amount);
}

export function factOf(label: string, { text, tone }: Figure, more: Pick<Fact, 'note' | 'total'> = {}): Fact {
  return { label, value: text, tone, ...more };
}

export function exportSheet(summary: Summary, sheet: keyof typeof SHEETS): Action {
  return exportAction(`performance-${sheet}-${summary.from}-${summary.to}`, () => SHEETS[sheet](summary));
}

export function statementFacts(summary: Summary): Fact[] {
  const { startValue, deposits, withdrawals, gain, endValue } = summary.statement;
  const { plain } = moneyWords(summary);
  const opening = summary.hasOpening ? t('atClose', { date: format.day(summary.days[0]!) }) : undefined;
  const transfers =
    withdrawals === 0
      ? undefined
      : t('transfers', { deposits: plain(deposits), withdrawals: plain(withdrawals) });
  return [
    factOf(t('startValue'), valueFigure(startValue, summary), { note: opening }),
    factOf(t('paidIn'), { text: changeFigure(deposits - withdrawals, summary).text }, { note: transfers }),
    factOf(t('gain'), changeFigure(gain, summary)),
    factOf(t('endValue'), valueFigure(endValue, summary), { total: true }),
  ];
}

/** The one sentence that answers the question. */
export function verdictOf({ benchmark, currency }: Summary): string | undefined {
  return benchmark && benchmark.lead !== null
    ? leadSentence(benchmark.lead, benchmark.symbol, currency)
    : undefined;
}

export function comparisonNotes({ benchmark, currency }: Summary): string[] {
  if (!benchmark?.figures.returns) return [];
  const { symbol, figures } = benchmark;
  const overdrawn = figures.values?.some((value) => value < -0.005) ? [t('overdrawn', { symbol })] : [];
  return [...likeWithLikeNotes({ ...benchmark, compared: [symbol], currency }), ...overdrawn];
}

export function pricesEndNote({ portfolio, benchmark }: Summary): string | null {
  return endedPricesNote(benchmark ? [portfolio, benchmark.figures] : [portfolio]);
}

/** The portfolio alone, or like with like beside its benchmark. */
export function outcomesOf({ portfolio, benchmark }: Summary): Outcome[] {
  if (!benchmark?.figures.returns) return [outcomeOf(t('you'), portfolio)];
  return [
    outcomeOf(t(benchmark.due === 0 ? 'you' : 'youWithDue'), benchmark.likeWithLike),
    outcomeOf(benchmark.symbol, benchmark.figures),
  ];
}

/** Years, months and falls are those of the portfolio as recorded; null where they are withheld. */
export function returnsPropsOf(summary: Summary): ReturnsProps | null {
  const { portfolio, benchmark, days } = summary;
  if (!portfolio.returns) return null;
  const compared = outcomesOf(summary);
  const outcomes =
    compared.length > 1 && benchmark?.due !== 0 ? [outcomeOf(t('you'), portfolio), ...compared] : compared;
  return { ...portfolio.returns, outcomes, days };
}

/** Empty where there is no line to draw. */
export function valueTracks({ days, portfolio, benchmark, paidIn, statement, hasOpening }: Summary): Track[] {
  const values = pricedValues(portfolio, days);
  if (!values) return [];
  const there = benchmark?.figures.values;
  return [
    { label: t('value'), values, drawdown: portfolio.drawdown ?? undefined },
    ...(there ? [{ label: benchmark.symbol, values: there }] : []),
    ...(statement.startValue === null
      ? []
      : [{ label: t(hasOpening ? 'startAndPaidIn' : 'paidIn'), values: paidIn, quiet: true }]),
  ];
}
