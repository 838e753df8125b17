import type { Day } from '@stock-research/market/day';
import type { Fill, NoFill } from '@/lib/order/fill';
import { format } from '@/services/locale';
import { originTime } from '@/kits/ledgerChange/describeOrigin';
import { t } from './strings';

/** When a fill is from: `Close of Monday, 4 May 2026 · Market closed · 12 days old`. */
export function describeFillTime({ fields, quote, cached, ageInDays }: Fill): string {
  const state = quote && t(`market.${quote.marketState}`);
  return [
    originTime(fields.origin),
    state && (cached ? t('marketWas', { state }) : state),
    ageInDays && t('age', { count: ageInDays }),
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

export function describeNoFill(reason: Exclude<NoFill, { code: 'otherCurrency' }>, symbol: string): string {
  switch (reason.code) {
    case 'beforeHistory':
      return t(reason.code, { symbol, day: format.day(reason.firstDay) });
    case 'closeTooOld':
      return t(reason.code, { day: format.day(reason.lastDay) });
    default:
      return t(reason.code, { symbol });
  }
}
