import type { Day } from '@stock-research/market/day';
import type { FiguresProps, Outcome } from '@/kits/results/grids';
import { moneyWords } from '@/kits/results/words';
import { symbolList } from '@/kits/symbols/symbolList';
import type { Figures } from '@/lib/performance/figures';
import { isAYearOrMore } from '@/lib/performance/returnFigures';
import { format } from '@/services/locale';
import { t } from './strings';

const ENDS_NAMED = 3;

interface Period {
  currency: string;
  days: readonly Day[];
  to: Day;
}

/** For the result views. */
export function outcomeOf(label: string, { endValue, gain, moneyWeighted, returns }: Figures): Outcome {
  const {
    totalReturn = null,
    cagr = null,
    volatility = null,
    maxDrawdown = null,
    years = [],
  } = returns ?? {};
  return {
    label,
    figures: {
      finalValue: endValue,
      profit: gain,
      totalReturn,
      cagr: cagr ?? undefined,
      moneyWeightedReturn: moneyWeighted,
      volatility,
      maxDrawdown,
    },
    years: years.map(({ year, partial, rate }) => ({ year, partial, change: rate })),
  };
}

/** What `SideBySide` and `figureGrid` take, in the words of a portfolio. One year has no best and worst. */
export function sideBySideOf(outcomes: readonly Outcome[], period: Period): FiguresProps {
  return {
    outcomes: outcomes.map((outcome) => (outcome.years.length > 1 ? outcome : { ...outcome, years: [] })),
    currency: period.currency,
    labels: {
      finalValue: t('endValue'),
      profit: t('gain'),
      totalReturn: t('timeWeighted'),
      cagr: t('aYear'),
    },
    notes: {
      finalValue: t('endValueNote'),
      profit: t('gainNote'),
      totalReturn: t('timeWeightedNote'),
      moneyWeightedReturn: isAYearOrMore(period) ? undefined : t('moneyWeightedNote'),
    },
  };
}

export function leadSentence(lead: number, name: string, currency: string): string {
  const amount = moneyWords({ currency }).plain(Math.abs(lead));
  return t(lead > 0 ? 'ahead' : lead < 0 ? 'behind' : 'level', { amount, name });
}

/** Names the prices that stop before the period does, the earliest first. Null where none does. */
export function endedPricesNote(all: readonly Figures[]): string | null {
  const ended = all.flatMap((figures) => figures.ended);
  const sentences = [...new Set(ended.map(({ lastClose }) => lastClose))]
    .sort()
    .slice(0, ENDS_NAMED)
    .map((day) => {
      const symbols = new Set(ended.filter(({ lastClose }) => lastClose === day).map(({ symbol }) => symbol));
      return t('pricesEnd', { symbols: symbolList([...symbols]), date: format.day(day) });
    });
  return ended.length === 0 ? null : [...sentences, t('lastCloseStands')].join(' ');
}

interface LikeWithLike {
  due: number;
  /** The symbols on either side for which the source has no dividends. */
  priceOnly: readonly string[];
  /** Those of the benchmark or the target. */
  compared: readonly string[];
  currency: string;
}

/** What has to stand beside a comparison for it to be fair. */
export function likeWithLikeNotes({ due, priceOnly, compared, currency }: LikeWithLike): string[] {
  const theirs = priceOnly.filter((symbol) => compared.includes(symbol));
  const own = priceOnly.filter((symbol) => !compared.includes(symbol));
  return [
    ...(due === 0 ? [] : [t('due', { amount: moneyWords({ currency }).plain(due) })]),
    ...(own.length === 0 ? [] : [t('priceOnly', { symbols: symbolList(own) })]),
    ...(theirs.length === 0 ? [] : [t('comparedPriceOnly', { symbols: symbolList(theirs) })]),
  ];
}
