import type { Amount } from '@/lib/format';
import type { Pricing } from '@/lib/ledger';
import { WEIGHT_DECIMALS } from '@/lib/ledger/holdingOrder';
import { gainFraction } from '@/lib/ledger/results';
import { Decimal, roundPrice } from '@/lib/money';
import { format } from '@/services/locale';
import { t } from './strings';

const PERCENT_DECIMALS = 2;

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

export function averageText(price: Decimal, currency: string): string {
  return format.price(roundPrice(price, currency), currency);
}

/** "no price" or "check split"; nothing for a holding with a price. */
export function markOf(pricing: Pricing): string | undefined {
  return pricing.status === 'priced' ? undefined : t(pricing.status);
}

export function weightText(weight: number): string {
  return format.percent(weight, { decimals: WEIGHT_DECIMALS });
}
