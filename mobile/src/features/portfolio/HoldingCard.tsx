import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import type { Holding } from '@/lib/ledger';
import type { Decimal } from '@/lib/money';
import type { Glyph } from '@/components/ui/Icon';
import { format } from '@/services/locale';
import { t } from './strings';
import { averageText, gainOverRate, markOf, sharesText, weightText } from './wording';

interface Props {
  holding: Holding;
  weight: number;
  currency: string;
  /** Holds back "no price" while the first quote is on its way. */
  awaitingPrice: boolean;
}

export function trendIcon(gain: Decimal): Glyph {
  if (gain.isZero()) return 'minus';
  return gain.isPositive() ? 'caret-up' : 'caret-down';
}

export function HoldingCard({ holding, weight, currency, awaitingPrice }: Props): ReactElement {
  const go = useGo();
  const { symbol, qty, cost, value, unrealizedPnL, averageCost, pricing } = holding;
  const mark = markOf(pricing);
  return (
    <ListRow
      symbol
      title={symbol}
      icon={trendIcon(unrealizedPnL)}
      iconTone={toneOf(unrealizedPnL)}
      badge={mark && !awaitingPrice ? <Badge label={mark} tone="warning" /> : undefined}
      detail={t('holdingDetail', {
        shares: sharesText(qty),
        weight: weightText(weight),
        average: averageText(averageCost, currency),
      })}
      detailLines={6}
      value={format.money(value, currency)}
      subvalue={mark ? t('atCost') : gainOverRate(unrealizedPnL, cost, currency)}
      subvalueTone={mark ? 'quiet' : toneOf(unrealizedPnL)}
      onPress={() => go.navigate('Holding', { symbol })}
    />
  );
}
