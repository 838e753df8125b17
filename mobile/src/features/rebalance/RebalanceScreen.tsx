import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Blank, Skeleton } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { format } from '@/services/locale';
import { useLedger, useRecords } from '@/store/records';
import { EmptyPortfolio } from '@/kits/analysis/EmptyPortfolio';
import { savedSetupsAction } from '@/kits/analysis/runs';
import { TargetChoice } from '@/kits/analysis/TargetChoice';
import { targetOf } from '@/kits/analysis/targets';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useLoadCount } from '@/kits/analysis/openSetups';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { rebalanceAnalysis } from './analysis';
import { AdjustSheet } from './AdjustSheet';
import { changeRebalance, rebalanceDraft } from './draft';
import { isUnfunded, type RebalanceRun } from './planTables';
import { PlanOutcome, PlanView } from './PlanView';
import { RebalanceOptions } from './RebalanceOptions';
import { RecordSheet } from './RecordSheet';
import { t } from './strings';
import { useRebalanceRun } from './useRebalanceRun';

export function RebalanceScreen(): ReactElement {
  return <Rebalancer key={useLoadCount()} />;
}

function recordLabel({ plan, currency }: RebalanceRun): string {
  if (isUnfunded(plan)) return t('depositAndRecord', { gap: format.money(plan.fundingGap, currency) });
  return plan.trades.length === 0 ? t('nothingToRecord') : t('record', { count: plan.trades.length });
}

function Rebalancer(): ReactElement {
  const go = useGo();
  const params = rebalanceDraft.useValue();
  const targets = useRecords((records) => records.targets);
  const target = targetOf(targets, params.targetId);
  const { run, fills, isEmpty, isLoading, results } = useRebalanceRun(params, target);
  const { questions } = useSplitQuestions({ held: [...useLedger().current.positions.keys()] });
  const [valid, setValid] = useState(true);
  const [editedSymbol, setEditedSymbol] = useState<string | null>(null);
  const [reviewing, setReviewing] = useState(false);
  const frame = { title: t('title'), narrow: true, actions: [savedSetupsAction(go, 'rebalance')] };

  if (isEmpty || targets.length === 0) {
    const create = {
      label: t('createTarget'),
      onPress: () => go.navigate('StrategyEditor', { returnTo: 'Rebalance' }),
    };
    return (
      <Screen {...frame}>
        {isEmpty ? (
          <EmptyPortfolio icon="balance-scale" message={t('emptyMessage')} />
        ) : (
          <Blank
            icon="balance-scale"
            title={t('noTargetsTitle')}
            message={t('noTargetsMessage')}
            action={create}
          />
        )}
      </Screen>
    );
  }

  function pickTarget(targetId: string | null): void {
    if (targetId !== params.targetId) changeRebalance({ targetId, adjustments: [] });
  }

  const editedRow = run?.plan.rows.find((row) => row.symbol === editedSymbol);
  const clear = { label: t('clearChanges'), onPress: () => changeRebalance({ adjustments: [] }) };
  const footer = run && (
    <>
      <PlanOutcome run={run} />
      <Button
        label={recordLabel(run)}
        disabled={!valid || run.plan.trades.length === 0}
        onPress={() => setReviewing(true)}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <MarketNotice results={results} />
      <SplitQuestions questions={questions} />
      <TargetChoice value={params.targetId} onChange={pickTarget} />
      <RebalanceOptions params={params} onTyped={setValid} />
      {!target && <Notice message={t(params.targetId === null ? 'pickTarget' : 'targetGone')} />}
      {target && isLoading && <Skeleton />}
      {run && (
        <>
          <PlanView
            run={run}
            editing={{ onEdit: setEditedSymbol, clear: params.adjustments.length > 0 ? clear : undefined }}
          />
          <SetupActions analysis={rebalanceAnalysis} params={valid ? params : null} freeze={() => run} />
        </>
      )}
      {run && editedRow?.price && (
        <AdjustSheet
          row={editedRow}
          price={editedRow.price}
          currency={run.currency}
          constraint={params.constraint}
          onClose={() => setEditedSymbol(null)}
        />
      )}
      {run && reviewing && <RecordSheet run={run} fills={fills} onClose={() => setReviewing(false)} />}
    </Screen>
  );
}
