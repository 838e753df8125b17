import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/tokens';
import { format } from '@/services/locale';
import { FieldPair } from '@/components/form/FieldPair';
import { FillNotice } from './FillNotice';
import { PriceDoubtNotice } from './PriceDoubtNotice';
import { PriceSource } from './PriceSource';
import { t } from './strings';
import type { Order } from './useOrder';

export function PriceField({ order }: { order: Order }): ReactElement {
  const { form, typed, context, quoteFill, confirmation } = order;
  const { symbol, date } = typed;
  const { request } = quoteFill;
  const fills = date && date < context.today ? t('fillsClose', { day: format.day(date) }) : t('fillsQuote');

  function fillPrice(): void {
    if (symbol && date) void request(symbol, date);
    else void form.trigger(['symbol', 'date']);
  }

  return (
    <Stack gap="sm">
      <Field label={t('price')}>
        <FieldPair>
          <TextField
            control={form.control}
            name="price"
            label={t('price')}
            hideLabel
            unit={context.ledger.currency}
            numeric
            onChangeText={quoteFill.release}
            onSubmitEditing={confirmation.onEnter}
          />
          <QuoteButton fills={fills} busy={quoteFill.attempt.status === 'loading'} onPress={fillPrice} />
        </FieldPair>
      </Field>
      <PriceSource order={order} />
      <FillNotice order={order} onRetry={fillPrice} />
      <PriceDoubtNotice order={order} />
    </Stack>
  );
}

function QuoteButton({
  fills,
  busy,
  onPress,
}: {
  fills: string;
  busy: boolean;
  onPress: () => void;
}): ReactElement {
  const { accent } = usePalette();
  return (
    <Touchable
      aria-label={`${t('useQuote')} ${fills}`}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, { borderColor: accent }]}
    >
      {busy ? <ActivityIndicator color={accent} aria-hidden /> : <Icon name="bolt" tone="accent" />}
      <Stack style={styles.words}>
        <Text variant="strong" tone="accent">
          {t('useQuote')}
        </Text>
        <Text variant="caption" tone="quiet">
          {fills}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { gap: 0, flexShrink: 1 },
});
