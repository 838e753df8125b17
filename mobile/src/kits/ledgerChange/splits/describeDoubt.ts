import { roundFill } from '@/lib/order/fill';
import { keptPriceOf } from '@/lib/splits/agreement';
import type { SplitDoubt } from '@/lib/splits/checkSplit';
import { format } from '@/services/locale';
import { t } from './strings';

export function describeDoubt(
  { symbol, ratio, reported, trades, remedy }: SplitDoubt,
  currency: string,
): string {
  if (remedy.kind === 'remove') {
    return t('unfounded', { symbol, ratio: remedy.split.ratio, date: format.day(remedy.split.date) });
  }
  if (reported) return t('reported', { symbol, ratio, date: format.day(reported.date) });

  const witness = trades.find(({ close }) => close !== undefined);
  if (!witness?.close) return t('differsUnpriced', { symbol, ratio });
  const price = (amount: number): string => format.price(roundFill(amount, currency), currency);
  return t('differs', {
    symbol,
    ratio,
    date: format.day(witness.trade.marketDay ?? witness.trade.date),
    kept: price(keptPriceOf(witness.trade)),
    close: price(witness.close),
  });
}
