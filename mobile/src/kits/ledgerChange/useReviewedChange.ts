import { useMemo, useState } from 'react';
import { factsAmong } from '@/hooks/queries/facts';
import { useHistories } from '@/hooks/queries/history';
import { type ChangePlan, planChange } from '@/lib/ledgerChange/planChange';
import type { ChangeDraft } from '@/lib/records/collections';
import { symbolsTouched } from '@/lib/splits/joinSplits';
import { newId } from '@/services/ids';
import { useStoreState } from '@/store/records';
import { useSaveChange } from './useSaveChange';

export interface ReviewedPlan extends ChangePlan {
  /** Takes up the offer in `moneyFirst`. */
  putMoneyFirst?: () => void;
}

export interface ReviewedChange {
  /** For `ChangeReview`. Null while there is no draft yet, and once it is saved. */
  plan: ReviewedPlan | null;
  /** Reported splits and dividends may still join; offline, the cached ones do. */
  loading: boolean;
  busy: boolean;
  blocked: boolean;
  /** Saves exactly what the review shows, at most once, unless `stillStands` says no. Resolves to whether this call did. */
  save(message: string, stillStands?: () => Promise<boolean>): Promise<boolean>;
}

/** Keeps a draft planned against the latest records and prices, and saves it. A split that is already recorded blocks it, unless `skipsRepeats`. */
export function useReviewedChange(given: ChangeDraft | null, { skipsRepeats = false } = {}): ReviewedChange {
  const { records, ledger } = useStoreState();
  const { stage, save } = useSaveChange();
  const [moneyFirst, setMoneyFirst] = useState(false);
  const draft = stage === 'closed' ? null : given;
  const symbols = useMemo(
    () =>
      draft ? [...new Set([...symbolsTouched(records.transactions, draft), ...(draft.recheck ?? [])])] : [],
    [records, draft],
  );
  const { data: histories, isLoading: loading } = useHistories(symbols);
  const plan = useMemo(() => {
    const factsOf = factsAmong(histories);
    const planned = draft && planChange(draft, { records, ledger, factsOf, newId }, { moneyFirst });
    return planned && { ...planned, putMoneyFirst: () => setMoneyFirst(true) };
  }, [draft, records, ledger, histories, moneyFirst]);
  const blocked = plan?.preview.ok === false || (!skipsRepeats && Boolean(plan?.repeats.length));

  return {
    plan,
    loading,
    blocked,
    busy: loading || stage === 'saving',
    save: (message, stillStands = async () => true) =>
      save(async () =>
        plan && !loading && !blocked && (await stillStands()) ? { plan, message } : undefined,
      ),
  };
}
