import type { Day } from '@stock-research/market/day';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { Decimal, grossOf, roundMoney } from '@/lib/money';
import type { Fill } from '@/lib/order/fill';
import type { RowDraft } from '@/lib/records/collections';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { RefusalNotice } from '@/kits/ledgerChange/ChangeReview';
import { joinedFacts } from '@/kits/ledgerChange/joinedFacts';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { refreshStaleQuotes } from '@/kits/valuation/freshQuotes';
import { dropTypedQuantities } from './draft';
import { cashFacts, isUnfunded, planWarnings, type RebalanceRun } from './planTables';
import { t } from './strings';

interface Props {
  run: RebalanceRun;
  fills: ReadonlyMap<string, Fill>;
  onClose: () => void;
}

function transactionsOf(
  { plan, params, currency, targetName }: RebalanceRun,
  fills: Props['fills'],
  date: Day,
): RowDraft[] {
  const note = t('note', { target: targetName ?? '' });
  const trades = plan.trades.map(({ type, symbol, qty }) => ({
    id: newId(),
    date,
    type,
    symbol,
    qty,
    fee: roundMoney(new Decimal(params.fee), currency).toString(),
    note,
    ...fills.get(symbol)!.fields,
  }));
  return isUnfunded(plan)
    ? [{ id: newId(), date, type: 'deposit', amount: plan.fundingGap, note }, ...trades]
    : trades;
}

function tradeFacts({ plan, currency }: RebalanceRun): Fact[] {
  return plan.trades.map(({ type, symbol, qty, price }) => ({
    label: t(`${type}At`, { symbol, qty: format.quantity(qty), price: format.price(price, currency) }),
    value: format.money(grossOf(qty, price, currency), currency),
  }));
}

export function RecordSheet({ run, fills, onClose }: Props): ReactElement {
  const [moved, setMoved] = useState(false);
  const [refreshFailure, setRefreshFailure] = useState<string | null>(null);
  const { trades } = run.plan;
  const date = useToday();
  const change = useMemo(
    () => ({ put: { transactions: transactionsOf(run, fills, date) } }),
    [run, fills, date],
  );
  const { plan, busy, blocked, save } = useReviewedChange(change);

  /** False when the user has something new to look at first. A failure is shown once, and can then be accepted. */
  async function pricesStand(): Promise<boolean> {
    const quotes = trades.flatMap(({ symbol }) => fills.get(symbol)?.quote ?? []);
    const { changed, failed } = await refreshStaleQuotes(quotes);
    setMoved(changed.length > 0);
    setRefreshFailure(failed && describeMarketError(failed));
    return changed.length === 0 && (!failed || refreshFailure !== null);
  }

  async function record(): Promise<void> {
    if (!(await save(t('recorded', { count: trades.length }), pricesStand))) return;
    dropTypedQuantities();
    onClose();
  }

  return (
    <Sheet
      title={t('reviewTitle')}
      onClose={onClose}
      footer={
        <>
          {plan?.preview.ok === false && <RefusalNotice refusal={plan.preview.refusal} plan={plan} />}
          {moved && <Notice kind="warning" message={t('moved')} />}
          {refreshFailure !== null && (
            <Notice kind="warning" message={t('notRefreshed', { reason: refreshFailure })} />
          )}
          <Button
            busy={busy}
            disabled={trades.length === 0 || blocked}
            label={t(refreshFailure === null ? 'confirm' : 'confirmOld')}
            onPress={record}
          />
        </>
      }
    >
      <Text variant="small" tone="quiet">
        {t('reviewNote')}
      </Text>
      <Facts facts={[...(plan ? joinedFacts(plan, run.currency) : []), ...tradeFacts(run)]} />
      <Divider />
      <Facts facts={cashFacts(run, { depositsGap: true })} />
      {planWarnings(run, { depositsGap: true }).map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
    </Sheet>
  );
}
