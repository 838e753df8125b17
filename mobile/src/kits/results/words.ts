import type { Day } from '@stock-research/market/day';
import type { Figure } from '@/components/ui/Table';
import { toneOf } from '@/components/ui/theme';
import { RATIO_DECIMALS, roundTo, toMinorUnit } from '@/lib/rounding';
import { format } from '@/services/locale';
import { periodText } from './periodText';
import { t } from './strings';

export interface MoneyWords {
  plain(amount: number): string;
  /** With its sign, in the colour of a gain or a loss. */
  change(amount: number): Figure;
}

export function moneyWords({ currency }: { currency: string }): MoneyWords {
  const round = toMinorUnit({ currency });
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

export function percentTick(fraction: number): string {
  return `${format.compact(fraction * 100)}%`;
}

export function spanText({ days }: { days: readonly Day[] }): string {
  return periodText({ from: days[0]!, to: days.at(-1)! });
}

export function yearText({ year, partial }: { year: number; partial: boolean }): string {
  return partial ? t('partYear', { year }) : String(year);
}

/** January is 0. */
export function monthName(month: number, year?: number): string {
  return format.day(`${year ?? 2000}-${String(month + 1).padStart(2, '0')}-01`, year ? 'monthYear' : 'month');
}
