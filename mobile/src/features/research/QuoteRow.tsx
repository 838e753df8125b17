import type { Quote } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/theme';
import { size } from '@/constants/tokens';
import { MINUTE } from '@/hooks/queries/client';
import { useGo } from '@/hooks/useGo';
import { format } from '@/services/locale';
import { changePctText, priceText } from './figures';
import { t } from './strings';

export interface Listed {
  symbol: string;
  name?: string;
  favorite?: boolean;
}

interface Props extends Listed {
  quote: Quote | undefined;
  loading: boolean;
  /** The time of the list's newest quote, in epoch milliseconds. */
  newest: number | undefined;
}

/** Longer than feeds commonly delay a price by. */
const LAG_WORTH_SAYING_MS = 30 * MINUTE;

export function QuoteRow({ symbol, name, favorite, quote, loading, newest }: Props): ReactElement {
  const go = useGo();
  const tone = toneOf(quote?.changePct.toFixed(2) ?? 0);
  const company = quote?.name ?? name;
  const isOlder = quote && newest !== undefined && newest - Date.parse(quote.asOf) > LAG_WORTH_SAYING_MS;
  const details = [
    company !== symbol && company,
    isOlder && t('olderPrice', { time: format.moment(quote.asOf) }),
  ];
  const missing = loading ? t('waitingPrice') : t('noPrice');
  const star = (
    <View accessible role="img" aria-label={t('favorite')}>
      <Icon name="star" tone="warning" size={size.iconSmall} />
    </View>
  );
  return (
    <ListRow
      symbol
      title={symbol}
      detail={details.filter(Boolean).join('\n')}
      detailLines={isOlder ? 4 : 1}
      icon={tone === 'gain' ? 'arrow-up' : tone === 'loss' ? 'arrow-down' : 'minus'}
      iconTone={tone === 'text' ? 'quiet' : tone}
      badge={favorite && star}
      value={quote ? priceText(quote.price, quote.currency) : missing}
      valueTone={quote ? 'text' : 'quiet'}
      subvalue={quote && changePctText(quote.changePct)}
      subvalueTone={tone}
      onPress={() => go.navigate('Stock', { symbol })}
    />
  );
}
