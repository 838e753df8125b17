import type { Tone } from '@/constants/palette';
import { toneOf } from '@/components/ui/theme';
import { RATIO_DECIMALS, roundTo } from '@/lib/backtest/roundedFigures';
import type { BacktestResult, Track, YearOutcome } from '@/lib/backtest/types';
import { minorUnits } from '@/lib/money';
import { format } from '@/services/locale';
import { t } from './strings';

export interface Figure {
  text: string;
  tone?: Tone;
}

export interface MoneyWords {
  plain(amount: number): string;
  /** With its sign, in the colour of a gain or a loss. */
  change(amount: number): Figure;
}

export function moneyWords({ currency }: BacktestResult): MoneyWords {
  const round = (amount: number): number => roundTo(amount, minorUnits(currency));
  return {
    plain: (amount) => format.money(round(amount), currency),
    change: (amount) => ({
      text: format.money(round(amount), currency, { signed: true }),
      tone: toneOf(round(amount)),
    }),
  };
}

export function percentText(fraction: number): string {
  return format.percent(roundTo(fraction, RATIO_DECIMALS));
}

export function percentChange(fraction: number | null): Figure {
  if (fraction === null) return { text: t('notApplicable'), tone: 'quiet' };
  const rounded = roundTo(fraction, RATIO_DECIMALS);
  return { text: format.percent(rounded, { signed: true }), tone: toneOf(rounded) };
}

export function spanText({ days }: BacktestResult): string {
  return t('span', { from: format.day(days[0]!), to: format.day(days[days.length - 1]!) });
}

export function yearText({ year, partial }: YearOutcome): string {
  return partial ? t('partYear', { year }) : String(year);
}

export function trackName({ params }: BacktestResult, track: Track): string {
  return track === 'benchmark' ? t('benchmarkNamed', { symbol: params.benchmark }) : t(track);
}

const MONTHS = Array.from({ length: 12 }, (_, month) => String(month + 1).padStart(2, '0'));

export function monthName(month: number, year?: number): string {
  return format.day(`${year ?? 2000}-${MONTHS[month]}-01`, year ? 'monthYear' : 'month');
}

export function monthNames(): string[] {
  return MONTHS.map((_, month) => monthName(month));
}

export function groupName(result: BacktestResult, assets: readonly number[]): string {
  return assets.length === 1 ? result.assets[assets[0]!]!.symbol : t('others', { count: assets.length });
}

export function percentTick(fraction: number): string {
  return `${format.compact(fraction * 100)}%`;
}
