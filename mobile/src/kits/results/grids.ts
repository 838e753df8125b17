import type { Day } from '@stock-research/market/day';
import type { Cell, Figure, Grid, Line } from '@/components/ui/Table';
import { format } from '@/services/locale';
import { t } from './strings';
import { moneyWords, percentChange, percentText, yearText } from './words';

const FIGURES = [
  'finalValue',
  'withdrawn',
  'profit',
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
  years: readonly { year: number; partial: boolean; change: number | null }[];
  /** The day on which withdrawals emptied it. */
  ranOutOn?: Day | null;
}

interface FigureLine {
  label: string;
  note: string;
  /** One for each outcome. */
  figures: (Figure & { detail?: string })[];
}

export interface FiguresProps {
  outcomes: readonly Outcome[];
  currency: string;
  /** In place of a figure's usual name and explanation. */
  labels?: Partial<Record<FigureName, string>>;
  notes?: Partial<Record<FigureName, string>>;
}

export function figureLines({ outcomes, currency, labels, notes }: FiguresProps): FigureLine[] {
  function show(name: FigureName, value: number | null): Figure {
    if (value === null) return percentChange(null);
    if (name === 'profit') return moneyWords({ currency }).change(value);
    if (name === 'finalValue' || name === 'withdrawn') return { text: moneyWords({ currency }).plain(value) };
    if (name === 'sharpe' || name === 'sortino') return { text: format.number(value, 2) };
    return name === 'volatility' ? { text: percentText(value) } : percentChange(value);
  }
  const figures = FIGURES.filter((name) => outcomes[0]!.figures[name] !== undefined).map((name) => ({
    label: labels?.[name] ?? t(name),
    note: notes?.[name] ?? t(`${name}Note`),
    figures: outcomes.map(({ figures, ranOutOn }) => ({
      ...show(name, figures[name] ?? null),
      ...(name === 'finalValue' &&
        ranOutOn && { detail: t('ranOut', { month: format.day(ranOutOn, 'monthYear') }) }),
    })),
  }));
  const extremes = (['best', 'worst'] as const).map((name) => ({
    label: t(name),
    note: t(`${name}Note`),
    figures: outcomes.map(({ years }) => {
      const year = years
        .filter(({ change }) => change !== null)
        .sort((a, b) => b.change! - a.change!)
        .at(name === 'best' ? 0 : -1);
      return { ...percentChange(year?.change ?? null), detail: year && yearText(year) };
    }),
  }));
  return outcomes[0]!.years.length > 0 ? [...figures, ...extremes] : figures;
}

export function figureGrid(props: FiguresProps): Grid {
  return {
    label: t('sideBySide'),
    columns: ['', ...props.outcomes.map(({ label }) => label)],
    lines: figureLines(props).map(({ label, figures }) => ({
      cells: [label, ...figures.map(({ text, detail }) => (detail ? `${text} (${detail})` : text))],
    })),
  };
}

export function totalLine(...cells: Cell[]): Line {
  return { cells: [t('total'), ...cells], total: true };
}

const MOST_BESIDE_BARS = 3;

export function yearGrid(outcomes: readonly Outcome[]): Grid {
  // Years after every outcome ran out have nothing to show.
  const lastOf = ({ years, ranOutOn }: Outcome): number =>
    ranOutOn ? years.findLastIndex(({ change }) => change !== null) + 1 : years.length;
  const ended = Math.max(...outcomes.map(lastOf));
  const lines = outcomes[0]!.years.map((year, at) => ({
    cells: [yearText(year), ...outcomes.map(({ years }) => percentChange(years[at]?.change ?? null))],
    bar: outcomes.length > MOST_BESIDE_BARS ? undefined : (year.change ?? 0),
  }));
  return {
    label: t('yearlyReturns'),
    columns: [t('year'), ...outcomes.map(({ label }) => label)],
    lines: [
      ...lines.slice(0, ended),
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
