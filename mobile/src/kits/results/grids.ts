import type { Cell, Figure, Grid, Line } from '@/components/ui/Table';
import { format } from '@/services/locale';
import { t } from './strings';
import { moneyWords, percentChange, percentText, yearText } from './words';

const FIGURES = [
  'finalValue',
  'totalReturn',
  'cagr',
  'moneyWeightedReturn',
  'volatility',
  'sharpe',
  'sortino',
  'maxDrawdown',
] as const;
type FigureName = (typeof FIGURES)[number];

/** How one track did. A figure that is left out has no line; null reads "n/a". */
export interface Outcome {
  label: string;
  figures: Partial<Record<FigureName, number | null>>;
  years: readonly { year: number; partial: boolean; change: number }[];
}

interface FigureLine {
  label: string;
  note: string;
  /** One for each outcome. */
  figures: (Figure & { year?: string })[];
}

export interface FiguresProps {
  outcomes: readonly Outcome[];
  currency: string;
  /** In place of a figure's usual explanation. */
  notes?: Partial<Record<FigureName, string>>;
}

export function figureLines({ outcomes, currency, notes }: FiguresProps): FigureLine[] {
  function show(name: FigureName, value: number | null): Figure {
    if (value === null) return percentChange(null);
    if (name === 'finalValue') return { text: moneyWords({ currency }).plain(value) };
    if (name === 'sharpe' || name === 'sortino') return { text: format.number(value, 2) };
    return name === 'volatility' ? { text: percentText(value) } : percentChange(value);
  }
  const figures = FIGURES.filter((name) => outcomes[0]!.figures[name] !== undefined).map((name) => ({
    label: t(name),
    note: notes?.[name] ?? t(`${name}Note`),
    figures: outcomes.map((outcome) => show(name, outcome.figures[name] ?? null)),
  }));
  const extremes = (['best', 'worst'] as const).map((name) => ({
    label: t(name),
    note: t(`${name}Note`),
    figures: outcomes.map(({ years }) => {
      const year = [...years].sort((a, b) => b.change - a.change).at(name === 'best' ? 0 : -1)!;
      return { ...percentChange(year.change), year: yearText(year) };
    }),
  }));
  return outcomes[0]!.years.length > 0 ? [...figures, ...extremes] : figures;
}

export function figureGrid(props: FiguresProps): Grid {
  return {
    label: t('sideBySide'),
    columns: ['', ...props.outcomes.map(({ label }) => label)],
    lines: figureLines(props).map(({ label, figures }) => ({
      cells: [label, ...figures.map(({ text, year }) => (year ? `${text} (${year})` : text))],
    })),
  };
}

export function totalLine(...cells: Cell[]): Line {
  return { cells: [t('total'), ...cells], total: true };
}

export function yearGrid(outcomes: readonly Outcome[]): Grid {
  const lines = outcomes[0]!.years.map((year, at) => ({
    cells: [yearText(year), ...outcomes.map(({ years }) => percentChange(years[at]?.change ?? null))],
    bar: year.change,
  }));
  return {
    label: t('yearlyReturns'),
    columns: [t('year'), ...outcomes.map(({ label }) => label)],
    lines: [
      ...lines,
      totalLine(...outcomes.map(({ figures }) => percentChange(figures.totalReturn ?? null))),
    ],
  };
}

export interface Share {
  label: string;
  /** Already rounded. */
  amount: number;
  onPress?: () => void;
}

/** Contributions, each with its bar, above their sum. */
export function shareGrid(
  label: string,
  shares: readonly Share[],
  currency: string,
  heading = t('asset'),
): Grid {
  const { change } = moneyWords({ currency });
  const lines = shares.map(({ label, amount, onPress }) => ({
    cells: [label, change(amount)],
    bar: amount,
    onPress,
  }));
  const total = shares.reduce((sum, { amount }) => sum + amount, 0);
  return { label, columns: [heading, t('contribution')], lines: [...lines, totalLine(change(total))] };
}
