import type { Day } from '@stock-research/market/day';
import { useMemo, useState, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Divider, Stack } from '@/components/ui/layout';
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
import { FillLabel } from '@/kits/quotes/PriceLabel';
import { useSecondConfirm } from '@/kits/quotes/useSecondConfirm';
import { dropTypedQuantities } from './draft';
import { cashFacts, isUnfunded, planWarnings, type RebalanceRun, taxFacts } from './planTables';
import { t } from './strings';
import { describeLog, useRebalanceLog } from './useRebalanceLog';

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

function Trades({ run: { plan, currency }, fills }: Omit<Props, 'onClose'>): ReactElement[] {
  return plan.trades.map(({ type, symbol, qty, price }) => {
    const label = t(`${type}At`, { symbol, qty: format.quantity(qty), price: format.price(price, currency) });
    return (
      <Stack key={symbol} gap="xs">
        <Facts facts={[{ label, value: format.money(grossOf(qty, price, currency), currency) }]} />
        <FillLabel fill={fills.get(symbol)!} />
      </Stack>
    );
  });
}

export function RecordSheet({ run, fills: polled, onClose }: Props): ReactElement {
  const second = useSecondConfirm();
  const [unrefreshed, setUnrefreshed] = useState<Fill[]>([]);
  const fills = useMemo(() => {
    const known = (fill: Fill): Fill => unrefreshed.find(({ quote }) => quote === fill.quote) ?? fill;
    return new Map([...polled].map(([symbol, fill]) => [symbol, known(fill)]));
  }, [polled, unrefreshed]);
  const { trades } = run.plan;
  const date = useToday();
  const [logs, setLogs] = useState(true);
  const transactions = useMemo(() => transactionsOf(run, fills, date), [run, fills, date]);
  const entries = useRebalanceLog(run, fills, transactions, date);
  const change = useMemo(
    () => ({ put: { transactions, trackerEntries: logs ? entries : [] } }),
    [transactions, entries, logs],
  );
  const { plan, busy, blocked, save } = useReviewedChange(change);
  const joined = plan ? joinedFacts(plan, run.currency) : [];

  async function pricesStand(): Promise<boolean> {
    const fresh = await second.refresh(trades.map(({ symbol }) => fills.get(symbol)!));
    setUnrefreshed(fresh.fills.filter((fill) => fill.cached));
    second.warn(fresh.warning);
    return !fresh.warning;
  }

  async function record(): Promise<void> {
    if (second.isTooSoon() || !(await save(t('recorded', { count: trades.length }), pricesStand))) return;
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
          {second.warning && <Notice kind="warning" message={second.warning} />}
          <Button
            busy={busy}
            disabled={trades.length === 0 || blocked || second.isResting}
            label={t('confirm')}
            onPress={record}
          />
        </>
      }
    >
      <Text variant="small" tone="quiet">
        {t('reviewNote')}
      </Text>
      {joined.length > 0 && <Facts facts={joined} />}
      <Trades run={run} fills={fills} />
      <Toggle
        checkbox
        label={t('logIn', { target: run.targetName ?? '' })}
        detail={describeLog(entries)}
        value={logs}
        onChange={setLogs}
      />
      <Divider />
      <Facts facts={cashFacts(run, { depositsGap: true })} />
      {run.tax && (
        <>
          <Divider />
          <Facts facts={taxFacts(run).slice(-2)} />
        </>
      )}
      {planWarnings(run, { depositsGap: true }).map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
    </Sheet>
  );
}
