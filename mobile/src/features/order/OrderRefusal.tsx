import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { format } from '@/services/locale';
import { RefusalNotice } from '@/kits/ledgerChange/ChangeReview';
import { t } from './strings';
import type { Order } from './useOrder';

/** Why the ledger refuses the order, with the ways out: a smaller quantity, or an earlier first deposit. */
export function OrderRefusal({ order }: { order: Order }): ReactElement | null {
  const { plan, shortcut, context } = order;
  if (!plan || plan.obstacle === 'otherCurrency') return null;
  const { trade, preview, depositMove } = plan;

  if (preview.ok) {
    if (!depositMove) return null;
    const message = t('depositMoves', {
      amount: format.money(depositMove.from.amount, context.ledger.currency),
      from: format.day(depositMove.from.date),
      to: format.day(depositMove.to.date),
    });
    return (
      <Notice
        message={message}
        actions={[{ label: t('leaveDeposit'), onPress: () => order.setMovesDeposit(false) }]}
      />
    );
  }

  const sentences: string[] = [];
  const actions: Action[] = [];
  const { most } = shortcut;
  if (most && Number(most) < Number(trade.qty)) {
    const qty = format.quantity(most);
    sentences.push(t(`most.${trade.type}`, { qty }));
    actions.push({ label: t('useMost', { qty }), onPress: () => order.setQuantity(most) });
  } else if (
    !depositMove &&
    !plan.moneyFirst &&
    preview.refusal.code === 'notEnoughCash' &&
    trade.type === 'buy' &&
    !most
  ) {
    sentences.push(t('noneFits'));
  }
  if (depositMove) {
    sentences.push(t('depositIsLater', { day: format.day(depositMove.from.date) }));
    const label = t('moveDeposit', { day: format.day(depositMove.to.date) });
    actions.push({ label, onPress: () => order.setMovesDeposit(true) });
  }
  return (
    <RefusalNotice
      refusal={preview.refusal}
      ownId={trade.id}
      more={sentences.join(' ')}
      actions={actions}
      plan={{ moneyFirst: plan.moneyFirst, putMoneyFirst: order.putMoneyFirst }}
    />
  );
}
