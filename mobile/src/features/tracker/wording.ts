import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type { Amount } from '@/lib/format';
import { Decimal } from '@/lib/money';
import type { TargetTerms } from '@/lib/records/target';
import type { LogEvent } from '@/lib/tracker/log';
import type { Amounts } from '@/lib/tracker/logTotals';
import type { TradeTerms } from '@/lib/tracker/source';
import { isInsideBand, type Standing } from '@/lib/tracker/state';
import { format } from '@/services/locale';
import { t } from './strings';

const WEIGHTS_IN_A_ROW = 3;

interface Look {
  icon: Glyph;
  tone: Tone;
}

export const EVENT_LOOK: Record<LogEvent['type'], Look> = {
  observation: { icon: 'pencil', tone: 'quiet' },
  drift: { icon: 'compass', tone: 'accent' },
  trade: { icon: 'exchange', tone: 'accent' },
  fee: { icon: 'money', tone: 'warning' },
  pause: { icon: 'pause', tone: 'warning' },
  resume: { icon: 'play', tone: 'gain' },
  reset: { icon: 'undo', tone: 'loss' },
  weights: { icon: 'bullseye', tone: 'accent' },
};

export const STATE_LOOK: Record<Standing['state'], Look> = {
  active: EVENT_LOOK.resume,
  paused: EVENT_LOOK.pause,
};

export function nameOfEvent(type: LogEvent['type']): string {
  return t(type);
}

/** A measured figure, given in percent: 20 is `20.00%`. */
export function percentText(pct: Amount): string {
  return format.percent(Decimal.div(pct, 100));
}

/** A figure that the user chose, as they typed it: 60 is `60%`. */
export function weightText(pct: Amount): string {
  return `${format.quantity(pct)}%`;
}

export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function tradeLine({ side, qty, price, currency }: TradeTerms): string {
  return t('tradeLine', { side: t(side), qty: format.quantity(qty), price: format.price(price, currency) });
}

export function feeLine({ fee, currency }: TradeTerms): string | undefined {
  return Number(fee) > 0 ? t('feeOf', { fee: format.money(fee, currency) }) : undefined;
}

/** Currencies are never added together. With no amount, it is nothing in `currency`. */
export function amountsText(amounts: Amounts, currency: string): string {
  const parts = Object.entries(amounts).map(([own, amount]) => format.money(amount, own));
  return parts.join(' + ') || format.money(0, currency);
}

export function weightsLine({ items }: TargetTerms): string {
  const shown = items
    .slice(0, WEIGHTS_IN_A_ROW)
    .map((item) => `${item.symbol}\u00a0${weightText(item.weightPct)}`);
  const hidden = items.length - shown.length;
  return joinParts(...shown, hidden > 0 && t('andMore', { count: hidden }));
}

export function bandLine({ tolerancePct }: TargetTerms): string {
  return tolerancePct === undefined ? t('noBand') : t('bandOf', { pct: weightText(tolerancePct) });
}

/** Undefined where the version has no band. */
export function bandVerdict(driftPct: string, terms: TargetTerms): { text: string; tone: Tone } | undefined {
  const inside = isInsideBand(driftPct, terms);
  if (inside === null) return undefined;
  return inside ? { text: t('insideBand'), tone: 'gain' } : { text: t('outsideBand'), tone: 'warning' };
}
