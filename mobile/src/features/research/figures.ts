import { Decimal } from '@/lib/money';
import { roundFill } from '@/lib/order/fill';
import { format } from '@/services/locale';

/** A market price as "Use quote" would fill it. Sources send more digits than mean anything. */
export function priceText(price: number, currency: string): string {
  return format.price(roundFill(price, currency), currency);
}

/** Decimals for changes and indicators: two, or enough for four significant digits of the price. */
export function decimalsAt(price: number): number {
  return Math.min(8, Math.max(2, 3 - new Decimal(price).e));
}

export function changePctText(changePct: number): string {
  return format.percent(changePct / 100, { signed: true });
}
