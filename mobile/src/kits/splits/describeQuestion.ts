import { roundFill } from '@/lib/order/fill';
import { keptPriceOf } from '@/lib/splits/agreement';
import type { SplitQuestion } from '@/lib/splits/questions';
import { format } from '@/services/locale';
import { t } from './strings';

export const priceText = (price: number, currency: string): string =>
  format.price(roundFill(price, currency), currency);

export function describeQuestion(question: SplitQuestion, currency: string): string {
  if ('split' in question)
    return t(question.kind, { ratio: question.split.ratio, date: format.day(question.split.date) });
  const { trade, close, factor } = question.witness;
  const price = keptPriceOf(trade);
  return t(question.kind, {
    date: format.day(trade.date),
    price: priceText(price, currency),
    close: priceText(close ?? price / factor, currency),
  });
}
