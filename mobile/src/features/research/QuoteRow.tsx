import type { Quote } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/theme';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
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
}

export function QuoteRow({ symbol, name, favorite, quote, loading }: Props): ReactElement {
  const go = useGo();
  const tone = toneOf(quote?.changePct.toFixed(2) ?? 0);
  const company = quote?.name ?? name;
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
      detail={company === symbol ? undefined : company}
      detailLines={1}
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
