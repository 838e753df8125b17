import { isDay } from '@stock-research/market/day';
import type { PriceOrigin } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { t } from './strings';

export function originLabel(origin: PriceOrigin | undefined): string {
  return t(`origin.${origin?.kind ?? 'typed'}`);
}

/** `Close of Monday, 4 May 2026`, or the time of a quote. */
export function originTime({ asOf }: PriceOrigin): string | undefined {
  if (asOf === undefined) return undefined;
  if (isDay(asOf)) return t('closeOf', { day: format.day(asOf, 'weekday') });
  return Number.isNaN(Date.parse(asOf)) ? undefined : t('quotedAt', { time: format.moment(asOf) });
}

/** Where a trade's price came from, and from when. */
export function describeOrigin(origin: PriceOrigin | undefined): string {
  return [originLabel(origin), origin && originTime(origin)].filter(Boolean).join(' · ');
}
