import type { Quote } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import { useNow } from '@/hooks/useNow';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { describeMarketState } from '@/kits/quotes/describeFill';
import { changePctText, decimalsAt, priceText } from '../figures';
import { WatchSheet } from '../watchlists/WatchSheet';
import { t } from './strings';

function dayRange({ dayLow, dayHigh, currency }: Quote): string {
  if (dayLow === null || dayHigh === null) return t('notGiven');
  return t('range', { low: priceText(dayLow, currency), high: priceText(dayHigh, currency) });
}

/** `saved`: the source did not answer, so the market's state at the quote's time says nothing of now. */
export function QuoteHeader({ quote, saved }: { quote: Quote; saved: boolean }): ReactElement {
  const { symbol, price, currency, volume } = quote;
  const go = useGo();
  const now = useNow();
  const base = useRecords((records) => records.settings.baseCurrency);
  const watched = useRecords((records) => records.watchItems.some((item) => item.symbol === symbol));
  const [choosingLists, setChoosingLists] = useState(false);
  const decimals = decimalsAt(price);
  const amount = format.number(quote.change, decimals, { signed: true });

  return (
    <>
      <HeroCard
        asOf={t('asOf', { time: format.moment(quote.asOf) })}
        label={quote.name}
        value={priceText(price, currency)}
        change={{
          text: t('change', { amount, percent: changePctText(quote.changePct) }),
          tone: toneOf(quote.change.toFixed(decimals)),
        }}
        breakdown={saved ? t('savedQuote') : describeMarketState(quote, now)}
        actions={[
          {
            label: watched ? t('watched') : t('watch'),
            icon: watched ? 'check' : 'plus',
            onPress: () => setChoosingLists(true),
          },
          {
            label: t('trade'),
            icon: 'exchange',
            disabled: currency !== base,
            onPress: () => go.navigate('Order', { symbol }),
          },
        ]}
      >
        <Facts
          facts={[
            { label: t('dayRange'), value: dayRange(quote) },
            { label: t('volume'), value: volume === null ? t('notGiven') : format.number(volume, 0) },
          ]}
        />
      </HeroCard>
      {currency !== base && <Notice message={t('otherCurrency', { symbol, currency, base })} />}
      {choosingLists && <WatchSheet symbol={symbol} onClose={() => setChoosingLists(false)} />}
    </>
  );
}
