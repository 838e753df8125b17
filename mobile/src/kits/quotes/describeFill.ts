import type { Day } from '@stock-research/market/day';
import type { Quote } from '@stock-research/market/schemas';
import type { Fill, NoFill } from '@/lib/order/fill';
import { standingOf } from '@/lib/order/quoteAge';
import { format } from '@/services/locale';
import { originLabel, originTime } from '@/kits/ledgerChange/describeOrigin';
import { t } from './strings';

const HOUR = 60;
const DAY = 24 * HOUR;

function describeAge(minutes: number): string {
  if (minutes < 2 * HOUR) return t('minutesOld', { count: minutes });
  if (minutes < 2 * DAY) return t('hoursOld', { count: Math.floor(minutes / HOUR) });
  return t('daysOld', { count: Math.floor(minutes / DAY) });
}

/** The market's state, which a price that is too old cannot vouch for. */
export function describeMarketState(quote: Quote, now: number): string {
  const { kind, minutesOld } = standingOf(quote, now);
  const state = t(`market.${quote.marketState}`);
  if (minutesOld === undefined) return state;
  if (kind === 'stale') return t('priceIs', { age: describeAge(minutesOld) });
  return t('openButDelayed', { state, delay: t('delayedBy', { minutes: minutesOld }) });
}

export function fillLabel({ fields: { origin }, standing }: Fill): string {
  return origin.kind === 'delayed' ? t('delayedBy', { minutes: standing!.minutesOld! }) : originLabel(origin);
}

/** When a fill is from: `Close of Monday, 4 May 2026 · Market closed · 12 days old`. */
export function describeFillTime({ fields, quote, cached, standing, ageInDays }: Fill): string {
  const state = quote && standing?.kind !== 'stale' && t(`market.${quote.marketState}`);
  const minutesOld = fields.origin.kind !== 'delayed' && standing?.minutesOld;
  return [
    originTime(fields.origin),
    state && (cached ? t('marketWas', { state }) : state),
    ageInDays ? t('daysOld', { count: ageInDays }) : minutesOld && describeAge(minutesOld),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** How a fill differs from the source's plain figure for the order's date. */
export function describeFillChanges(fill: Fill, date: Day): string {
  const { day, quote, splitRatio, inTodaysShares, mayLackSplits } = fill;
  return [
    quote?.marketState === 'closed' && t('quotedAtClose', { time: format.moment(quote.asOf) }),
    !quote && day !== date && t('noCloseThatDay', { day: format.day(date, 'weekday') }),
    splitRatio && t(quote ? 'divided' : mayLackSplits ? 'asTradedIfTold' : 'asTraded', { ratio: splitRatio }),
    inTodaysShares && t('inTodaysShares'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeNoFill(reason: NoFill, symbol: string, base: string): string {
  switch (reason.code) {
    case 'beforeHistory':
      return t(reason.code, { symbol, day: format.day(reason.firstDay) });
    case 'closeTooOld':
      return t(reason.code, { day: format.day(reason.lastDay) });
    default:
      return t(reason.code, { ...reason, symbol, base });
  }
}
