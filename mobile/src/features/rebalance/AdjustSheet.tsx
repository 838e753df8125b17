import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { numberRule, typedDecimal } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Decimal, grossOf } from '@/lib/money';
import type { PlanRow } from '@/lib/rebalance/types';
import type { Adjustment, RebalanceParams } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { adjustSymbol } from './draft';
import { t } from './strings';

interface Typed {
  action: Adjustment['action'];
  qty: string;
}

interface Props {
  row: PlanRow;
  price: string;
  currency: string;
  constraint: RebalanceParams['constraint'];
  onClose: () => void;
}

function adjustmentRule({ row, price, currency }: Props): z.ZodType<Adjustment, Typed> {
  const { symbol, heldQty } = row;
  const qty = numberRule({ positive: true }).refine(
    (shares) => !grossOf(shares, price, currency).isZero(),
    t('tooSmall'),
  );
  const heldOrFewer = qty.refine(
    (shares) => Decimal.sub(heldQty, shares).gte(0),
    t('overHeld', { qty: format.quantity(heldQty) }),
  );
  return z
    .discriminatedUnion('action', [
      z.object({ action: z.literal('buy'), qty }),
      z.object({ action: z.literal('sell'), qty: heldOrFewer }),
      z.object({ action: z.literal('exclude'), qty: z.string() }),
    ])
    .transform((typed) =>
      typed.action === 'exclude' ? { symbol, action: typed.action } : { symbol, ...typed },
    );
}

function typedOf(row: PlanRow): Typed {
  const qty = new Decimal(row.qty);
  return {
    action: row.status === 'excluded' ? 'exclude' : qty.lt(0) ? 'sell' : 'buy',
    qty: qty.isZero() ? '' : format.editable(qty.abs()),
  };
}

export function AdjustSheet(props: Props): ReactElement {
  const { row, price, currency, constraint, onClose } = props;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(adjustmentRule(props)),
    defaultValues: typedOf(row),
  });
  const [action, qtyText] = useWatch({ control, name: ['action', 'qty'] });
  const { dirtyFields } = useFormState({ control });
  const qty = typedDecimal(qtyText);
  const canSell = constraint === 'none' && Number(row.heldQty) > 0;
  const actions = (['buy', 'sell', 'exclude'] as const).filter((option) => option !== 'sell' || canSell);

  function finish(adjustment: Adjustment | null): void {
    adjustSymbol(row.symbol, adjustment);
    onClose();
  }

  return (
    <Sheet
      title={t('editTitle', { symbol: row.symbol })}
      dirty={dirtyFields.qty}
      onClose={onClose}
      footer={
        <Inline>
          {row.status !== 'proposed' && (
            <Button grow variant="outline" label={t('useProposal')} onPress={() => finish(null)} />
          )}
          <Button grow label={t('apply')} onPress={handleSubmit(finish)} />
        </Inline>
      }
    >
      <Facts
        facts={[
          { label: t('price'), value: format.price(price, currency) },
          { label: t('held'), value: format.quantity(row.heldQty) },
        ]}
      />
      <ChoiceField
        control={control}
        name="action"
        label={t('action')}
        options={actions.map((value) => ({ value, label: t(value) }))}
      />
      {action === 'exclude' ? (
        <Text variant="small" tone="quiet">
          {t(constraint === 'cashOnly' ? 'excludeCashOnlyHint' : 'excludeHint')}
        </Text>
      ) : (
        <TextField
          control={control}
          name="qty"
          numeric
          label={t('quantity')}
          hint={
            qty ? t('worth', { amount: format.money(grossOf(qty, price, currency), currency) }) : undefined
          }
        />
      )}
    </Sheet>
  );
}
