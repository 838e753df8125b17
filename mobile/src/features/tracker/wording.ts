import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type { Amount } from '@/lib/format';
import { Decimal } from '@/lib/money';
import type { Target } from '@/lib/records/target';
import type { LogEvent } from '@/lib/tracker/log';
import type { TradeTerms } from '@/lib/tracker/source';
import { isInsideBand, type Standing } from '@/lib/tracker/state';
import { format } from '@/services/locale';
import { t } from './strings';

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

/** For a plural string: the count that chooses the form, and the same count as it is shown. */
export function counted(count: number): { count: number; shown: string } {
  return { count, shown: format.quantity(count) };
}

export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function tradeLine({ side, qty, price }: TradeTerms, currency: string): string {
  return t('tradeLine', { side: t(side), qty: format.quantity(qty), price: format.price(price, currency) });
}

export function feeLine({ fee }: TradeTerms, currency: string): string | undefined {
  return Number(fee) > 0 ? t('feeOf', { fee: format.money(fee, currency) }) : undefined;
}

/** Undefined where the strategy has no band. */
export function bandVerdict(driftPct: string, target: Target): { text: string; tone: Tone } | undefined {
  const inside = isInsideBand(driftPct, target);
  if (inside === null) return undefined;
  return inside ? { text: t('insideBand'), tone: 'gain' } : { text: t('outsideBand'), tone: 'warning' };
}
