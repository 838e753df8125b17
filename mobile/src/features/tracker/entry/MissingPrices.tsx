import { type ReactElement, useState } from 'react';
import { numberRule } from '@/components/form/rules';
import { TextBox } from '@/components/form/TextBox';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Decimal } from '@/lib/money';
import type { Price } from '@/lib/tracker/measure';
import type { PricedDay } from './priceDay';
import { t } from './strings';

const priceRule = numberRule({ positive: true });

interface Props {
  symbols: readonly string[];
  day: PricedDay;
  onTyped: (prices: ReadonlyMap<string, Price>) => void;
}

function whyMissing(symbol: string, { pricings, failure }: PricedDay): string | undefined {
  const pricing = pricings.get(symbol);
  if (pricing?.status === 'checkSplit') return t('checkSplit');
  if (pricing?.status === 'noPrice' && pricing.currency)
    return t('otherCurrency', { currency: pricing.currency });
  return failure ? undefined : t('noPrice');
}

export function MissingPrices({ symbols, day, onTyped }: Props): ReactElement {
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [tried, setTried] = useState(false);
  const rows = symbols.map((symbol) => ({ symbol, read: priceRule.safeParse(texts[symbol] ?? '') }));

  function submit(): void {
    setTried(true);
    const prices = new Map<string, Price>();
    for (const { symbol, read } of rows) {
      if (!read.success) return;
      prices.set(symbol, { price: new Decimal(read.data) });
    }
    onTyped(prices);
  }

  return (
    <>
      <Notice
        kind="warning"
        title={t('missingTitle', { symbols: symbols.join(', ') })}
        message={t('missingMessage')}
      />
      {rows.map(({ symbol, read }) => (
        <TextBox
          key={symbol}
          numeric
          label={t('priceOf', { symbol })}
          unit={day.portfolio.currency}
          hint={whyMissing(symbol, day)}
          error={tried ? read.error?.issues[0]?.message : undefined}
          value={texts[symbol] ?? ''}
          onChangeText={(text) => setTexts({ ...texts, [symbol]: text })}
        />
      ))}
      <Button variant="outline" label={t('useTypedPrices')} onPress={submit} />
    </>
  );
}
