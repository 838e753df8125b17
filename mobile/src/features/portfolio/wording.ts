import type { Day } from '@stock-research/market/day';
import type { Amount } from '@/lib/format';
import type { Pricing } from '@/lib/ledger';
import { WEIGHT_DECIMALS } from '@/lib/ledger/holdingOrder';
import { gainFraction } from '@/lib/ledger/results';
import { Decimal, minorUnits } from '@/lib/money';
import { format } from '@/services/locale';
import { t } from './strings';

const SYMBOLS_NAMED = 5;
const PERCENT_DECIMALS = 2;
const FINE_DIGITS = 4;

export function gainText(gain: Amount, currency: string): string {
  return format.money(gain, currency, { signed: true });
}

export function rateText(rate: number | null): string {
  return rate === null ? t('none') : format.percent(rate, { signed: true, decimals: PERCENT_DECIMALS });
}

/** `+$12.00 (+1.20%)`, without the percentage where there is nothing to measure it on. */
export function gainWithRate(gain: Decimal, base: Decimal, currency: string): string {
  const rate = gainFraction(gain, base);
  return rate === null ? gainText(gain, currency) : `${gainText(gain, currency)} (${rateText(rate)})`;
}

/** The same on two lines, which leaves a narrow row room for its words. */
export function gainOverRate(gain: Decimal, base: Decimal, currency: string): string {
  return `${gainText(gain, currency)}\n${rateText(gainFraction(gain, base))}`;
}

export function sharesText(qty: Decimal): string {
  return t('shares', { count: qty.equals(1) ? 1 : 2, qty: format.quantity(qty) });
}

/** A worked-out price: to the minor unit, or to four significant digits where that is finer. */
export function averageText(price: Decimal, currency: string): string {
  const decimals = Math.max(minorUnits(currency), FINE_DIGITS - 1 - price.e);
  return format.price(price.toDecimalPlaces(decimals, Decimal.ROUND_HALF_UP), currency);
}

export function symbolList(symbols: readonly string[]): string {
  const named = symbols.slice(0, SYMBOLS_NAMED).join(', ');
  const more = symbols.length - SYMBOLS_NAMED;
  return more > 0 ? t('andMore', { symbols: named, more }) : named;
}

export function spanText(from: Day, to: Day): string {
  return from === to ? format.day(from) : t('span', { from: format.day(from), to: format.day(to) });
}

/** "no price" or "check split"; nothing for a holding with a price. */
export function markOf(pricing: Pricing): string | undefined {
  return pricing.status === 'priced' ? undefined : t(pricing.status);
}

export function weightText(weight: number): string {
  return format.percent(weight, { decimals: WEIGHT_DECIMALS });
}
