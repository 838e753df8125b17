import type { ReactElement } from 'react';
import { Chip, Chips } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SHORTCUT_PERCENTS } from '@/lib/order/shortcuts';
import { format } from '@/services/locale';
import { describeLedgerRefusal } from '@/kits/saving/describeRefusal';
import { fractionalShares } from './orderForm';
import { t } from './strings';
import type { Order } from './useOrder';

const OPTIONS = SHORTCUT_PERCENTS.map((value) => ({
  value,
  label: format.percent(value / 100, { decimals: 0 }),
}));

function whyNoQuantity({ shortcut: { isActive, sizing }, context }: Order): string | undefined {
  if (!isActive || sizing?.ok) return undefined;
  if (!sizing) return t('needsTerms');
  return sizing.code === 'refused'
    ? describeLedgerRefusal(sizing.refusal, context.ledger.currency)
    : t(sizing.code);
}

export function Shortcuts({ order }: { order: Order }): ReactElement {
  const { typed, shortcut, context } = order;
  const { available } = shortcut;
  const side = typed.type ?? 'buy';
  const fractional = fractionalShares.useValue();
  const why = whyNoQuantity(order);
  const amount =
    available &&
    (side === 'buy' ? format.money(available, context.ledger.currency) : format.quantity(available));
  return (
    <Stack gap="xs">
      <Inline spread wrap>
        <Text variant="smallStrong">{t(`shortcuts.${side}`)}</Text>
        {amount && (
          <Text variant="small" tone="quiet">
            {t(`available.${side}`, { amount })}
          </Text>
        )}
      </Inline>
      <Inline spread wrap gap="xs">
        <Chips
          label={t(`shortcuts.${side}`)}
          options={OPTIONS}
          value={shortcut.percent}
          onChange={shortcut.choose}
        />
        <Chip
          role="checkbox"
          label={t('fractions')}
          chosen={fractional}
          onPress={() => fractionalShares.set(!fractional)}
        />
      </Inline>
      {why && (
        <Text variant="caption" tone="warning" role="status" aria-live="polite">
          {why}
        </Text>
      )}
    </Stack>
  );
}
