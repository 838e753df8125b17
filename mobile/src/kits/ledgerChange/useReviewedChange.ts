import { useMemo, useState } from 'react';
import { factsAmong } from '@/hooks/queries/facts';
import { useHistories } from '@/hooks/queries/history';
import { useSliced } from '@/hooks/useSliced';
import { type ChangePlan, planInStages } from '@/lib/ledgerChange/planChange';
import type { ChangeDraft } from '@/lib/records/collections';
import { finish } from '@/lib/slices';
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

interface Options {
  /** A split that is already recorded is left out. Otherwise it blocks the change. */
  skipsRepeats?: boolean;
  /** It may have many thousands of rows, so it is planned between frames, and only once the prices are in. */
  isLarge?: boolean;
}

/** Keeps a draft planned against the latest records and prices, and saves it. */
export function useReviewedChange(
  given: ChangeDraft | null,
  { skipsRepeats = false, isLarge = false }: Options = {},
): ReviewedChange {
  const { records, ledger } = useStoreState();
  const { stage, save } = useSaveChange();
  const [moneyFirst, setMoneyFirst] = useState(false);
  const draft = stage === 'closed' ? null : given;
  const symbols = useMemo(
    () =>
      draft ? [...new Set([...symbolsTouched(records.transactions, draft), ...(draft.recheck ?? [])])] : [],
    [records, draft],
  );
  const { data: histories, isLoading } = useHistories(symbols);
  const start = useMemo(() => {
    const context = { records, ledger, factsOf: factsAmong(histories), newId };
    return draft && (() => planInStages(draft, context, { moneyFirst }));
  }, [draft, records, ledger, histories, moneyFirst]);
  const atOnce = useMemo(() => (start && !isLarge ? finish(start()) : undefined), [start, isLarge]);
  const { value: later, isWorking } = useSliced(isLarge && !isLoading ? start : null);
  const planned = atOnce ?? later;
  const plan = useMemo(
    () => (planned ? { ...planned, putMoneyFirst: () => setMoneyFirst(true) } : null),
    [planned],
  );
  // The plan before stays on show while the next is made, but cannot be saved.
  const loading = isLoading || (isWorking && !plan);
  const isCurrent = !isLoading && !isWorking;
  const blocked = plan?.preview.ok === false || (!skipsRepeats && Boolean(plan?.repeats.length));

  return {
    plan,
    loading,
    blocked,
    busy: !isCurrent || stage === 'saving',
    save: (message, stillStands = async () => true) =>
      save(async () =>
        plan && isCurrent && !blocked && (await stillStands()) ? { plan, message } : undefined,
      ),
  };
}
