import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { typeScale } from '@/constants/tokens';
import { keepsPrice } from '@/lib/order/plan';
import type { PriceOrigin } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { originTime } from '@/kits/ledgerChange/describeOrigin';
import { describeFillChanges } from '@/kits/quotes/describeFill';
import { FillLabel, PriceLabel } from '@/kits/quotes/PriceLabel';
import { t } from './strings';
import type { Order } from './useOrder';

interface Source {
  origin?: PriceOrigin;
  line?: string;
}

function sourceOf({ typed, choices, quoteFill, priceCheck, context }: Order): Source {
  const { symbol, date, price } = typed;
  const { attempt } = quoteFill;
  if (attempt.status === 'loading') return { line: t('fetching') };
  if (attempt.status === 'cleared') return { line: t('cleared') };
  if (!price) return {};

  const kept =
    symbol && date && keepsPrice({ symbol, date, price }, choices.editing) && choices.editing?.origin;
  if (kept) return { origin: kept, line: originTime(kept) };
  const market = priceCheck?.market.fields;
  const line =
    market &&
    t('typedAgainst', {
      price: format.price(market.price, context.ledger.currency),
      time: originTime(market.origin) ?? '',
    });
  return { origin: { kind: 'typed' }, line };
}

/** Where the price in the field came from, and from when. */
export function PriceSource({ order }: { order: Order }): ReactElement {
  const { typed, quoteFill } = order;
  const fill = quoteFill.attempt.status === 'loading' ? undefined : quoteFill.fill;
  const detail = fill && typed.date && describeFillChanges(fill, typed.date);
  return (
    <Stack gap="xs" testID="price-source" role="status" aria-live="polite" style={styles.room}>
      {fill ? <FillLabel fill={fill} /> : <PriceLabel {...sourceOf(order)} />}
      {detail ? (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Kept free, so that a late reply does not push the field being typed in under the keyboard.
  room: { minHeight: typeScale.small.lineHeight * 2 + 1 },
});
