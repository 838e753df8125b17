import { ratioParts } from '@stock-research/market/splitRatio';
import { useState, type ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGo } from '@/hooks/useGo';
import { canStayInTodaysShares } from '@/lib/order/typedPrice';
import { restated } from '@/lib/splits/settle';
import { symbolBook } from '@/lib/splits/symbolBook';
import { format } from '@/services/locale';
import { setNumber } from './orderForm';
import { t } from './strings';
import type { Order } from './useOrder';

/** Points out a typed price that is far from the market's, and asks about one that looks like a split. */
export function PriceDoubtNotice({ order }: { order: Order }): ReactElement | null {
  const go = useGo();
  const { form, typed, choices, context, priceCheck } = order;
  const { symbol, date, qty, price } = typed;
  const { currency } = context.ledger;
  const [conversion, setConversion] = useState<{ toPrice: string; message: string }>();

  if (!priceCheck || !symbol || !date || !price) return null;
  const { doubt, market } = priceCheck;
  if (!doubt) return conversion?.toPrice === price ? <Notice message={conversion.message} /> : null;
  if (choices.answer === 'todaysShares') return <Notice message={t('staysInTodaysShares')} />;

  if (choices.answer === 'later') return <Notice kind="warning" message={t('splitLater')} />;

  const marketPrice = format.price(market.fields.price, currency);
  const keepPrice = (): void => order.answer('asTyped');
  if (doubt.kind === 'unknownSplit' && !choices.answer) {
    const actions = [
      { label: t('enterSplits'), onPress: () => go.navigate('Splits', { symbol, date, price }) },
      { label: t('keepForNow'), onPress: () => order.answer('later') },
      { label: t('noSplit'), onPress: keepPrice },
    ];
    const message = t('unknownSplit', { price: marketPrice });
    return <Notice kind="warning" title={t('splitSince', { symbol })} message={message} actions={actions} />;
  }

  // Converting changes the quantity too, so the question waits until there is one.
  if (!('ratio' in doubt) || choices.answer || !qty) {
    const difference = Number(price) / Number(market.fields.price) - 1;
    const percent = format.percent(Math.abs(difference), { decimals: 0 });
    return <Notice kind="warning" message={t(difference > 0 ? 'farAbove' : 'farBelow', { percent })} />;
  }

  const convert = (ratio: string): void => {
    const converted = restated({ qty, price }, ratio);
    const message = t('converted', {
      qty: format.quantity(qty),
      price: format.price(price, currency),
      ratio,
    });
    if (!order.shortcut.isActive) setNumber(form, 'qty', converted.qty);
    setNumber(form, 'price', converted.price);
    setConversion({ toPrice: converted.price, message });
  };
  const countInTodaysShares = (): void => {
    const book = symbolBook(context.records, symbol);
    if (canStayInTodaysShares(book, context.factsOf(symbol), { id: choices.id, date }))
      order.answer('todaysShares');
    else convert(ratioParts(doubt.ratio).reverse().join(':'));
  };
  const actions: Action[] = [
    doubt.kind === 'asTraded'
      ? { label: t('convert'), onPress: () => convert(doubt.ratio) }
      : { label: t('isInTodaysShares'), onPress: countInTodaysShares },
    { label: t('keepPrice'), onPress: keepPrice },
  ];
  const message = t(`doubt.${doubt.kind}`, { price: marketPrice, ratio: doubt.ratio });
  return <Notice kind="warning" title={t('sharesQuestion')} message={message} actions={actions} />;
}
