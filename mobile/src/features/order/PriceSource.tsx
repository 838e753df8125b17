import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import { typeScale } from '@/constants/tokens';
import { keepsPrice } from '@/lib/order/plan';
import type { PriceOrigin } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { describeFillChanges, describeFillTime } from './describeFill';
import { originLabel, originTime } from '@/kits/ledgerChange/describeOrigin';
import { t } from './strings';
import type { Order } from './useOrder';

const TONES: Record<PriceOrigin['kind'], Tone> = {
  live: 'gain',
  lastClose: 'accent',
  historical: 'accent',
  cached: 'warning',
  sample: 'warning',
  typed: 'quiet',
};

interface Source {
  origin?: PriceOrigin;
  line?: string;
  detail?: string;
}

function sourceOf({ typed, choices, quoteFill, priceCheck, context }: Order): Source {
  const { symbol, date, price } = typed;
  const { fill, attempt } = quoteFill;
  if (attempt.status === 'loading') return { line: t('fetching') };
  if (attempt.status === 'cleared') return { line: t('cleared') };
  if (fill && date) {
    return {
      origin: fill.fields.origin,
      line: describeFillTime(fill),
      detail: describeFillChanges(fill, date),
    };
  }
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
  const { origin, line, detail } = sourceOf(order);
  return (
    <Stack gap="xs" testID="price-source" role="status" aria-live="polite" style={styles.room}>
      <Inline top>
        {origin && <Badge label={originLabel(origin)} tone={TONES[origin.kind]} />}
        {line ? (
          <Text variant="small" style={styles.line}>
            {line}
          </Text>
        ) : null}
      </Inline>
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
  line: { flex: 1, paddingTop: 1 },
});
