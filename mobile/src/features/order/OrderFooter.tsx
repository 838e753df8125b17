import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { type Fact, Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { OrderPlan } from '@/lib/order/plan';
import { totalsOf } from '@/lib/order/review';
import { format } from '@/services/locale';
import { t } from './strings';
import type { Order } from './useOrder';

function headlineOf({ trade, preview }: OrderPlan, currency: string): Fact[] {
  const total = {
    label: t(`total.${trade.type}`),
    value: format.money(totalsOf(trade, currency).total, currency),
  };
  if (preview.ok)
    return [total, { label: t('resultingCash'), value: format.money(preview.cash.after, currency) }];
  if (preview.refusal.code !== 'notEnoughCash') return [total];
  return [
    total,
    { label: t('shortBy'), value: format.money(preview.refusal.shortfall, currency), tone: 'loss' },
  ];
}

/** The reason is given in full further up, where the keyboard may hide it. */
function obstacleOf({ preview, needsAnswer, foreignCurrency }: OrderPlan): string | undefined {
  if (needsAnswer) return t('answerFirst');
  const isUnexplained = !preview.ok && preview.refusal.code !== 'notEnoughCash';
  return foreignCurrency || isUnexplained ? t('cannotSave') : undefined;
}

/** Stays in view above the keyboard. */
export function OrderFooter({
  order: { plan, typed, context, confirmation },
}: {
  order: Order;
}): ReactElement {
  const { confirm, busy, pause } = confirmation;
  const obstacle = plan && obstacleOf(plan);
  return (
    <>
      {pause && Number(pause.price) === Number(typed.price) && (
        <Notice kind="warning" message={pause.message} />
      )}
      {plan && <Facts facts={headlineOf(plan, context.ledger.currency)} />}
      {obstacle && (
        <Text variant="small" tone="loss">
          {obstacle}
        </Text>
      )}
      <Button label={t('confirm')} busy={busy} onPress={confirm} />
    </>
  );
}
