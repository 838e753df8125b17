import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { type Fact, Facts } from '@/components/ui/Facts';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Decimal } from '@/lib/money';
import type { OrderPlan } from '@/lib/order/plan';
import { totalsOf } from '@/lib/order/review';
import { format } from '@/services/locale';
import { t } from './strings';
import type { Order } from './useOrder';

function headlineOf({ plan, typed, context }: Order): Fact[] {
  const money = (amount: Decimal | undefined): string =>
    amount ? format.money(amount, context.ledger.currency) : t('unknown');
  const preview = plan?.preview;
  const net = plan && totalsOf(plan.trade, context.ledger.currency).total;
  const total: Fact = net?.isNegative()
    ? { label: t('netCost'), value: money(net.abs()), tone: 'warning', note: t('feeOverGross') }
    : { label: t(`total.${typed.type ?? 'buy'}`), value: money(net) };
  if (preview?.ok === false && preview.refusal.code === 'notEnoughCash') {
    return [total, { label: t('shortBy'), value: money(preview.refusal.shortfall), tone: 'loss' }];
  }
  return [total, { label: t('resultingCash'), value: money(preview?.ok ? preview.cash.after : undefined) }];
}

/** The reason is given in full further up, where the keyboard may hide it. */
function obstacleOf({ preview, obstacle }: OrderPlan): string | undefined {
  if (obstacle) return t(`obstacle.${obstacle}`);
  return preview.ok || preview.refusal.code === 'notEnoughCash' ? undefined : t('cannotSave');
}

/** Stays in view above the keyboard. Its figures keep their room while empty, so they never push a field away. */
export function OrderFooter({ order }: { order: Order }): ReactElement {
  const { plan, typed, confirmation } = order;
  const { confirm, addAnother, busy, isResting, pause } = confirmation;
  const obstacle = plan && obstacleOf(plan);
  return (
    <>
      {pause && Number(pause.price) === Number(typed.price) && (
        <Notice kind="warning" message={pause.message} />
      )}
      <Facts facts={headlineOf(order)} />
      {obstacle && (
        <Text variant="small" tone="loss">
          {obstacle}
        </Text>
      )}
      <Inline style={styles.buttons}>
        {addAnother && (
          <Button
            grow
            variant="outline"
            label={t('addAnother')}
            disabled={busy || isResting}
            onPress={addAnother}
          />
        )}
        <Button grow label={t('confirm')} busy={busy} disabled={isResting} onPress={confirm} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
