import { useRef, useState } from 'react';
import { previewChange, type PreviewResult } from '@/lib/ledger';
import type { Change } from '@/lib/records/collections';
import type { Split } from '@/lib/records/transaction';
import { useLedger } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { useJoinedChange } from './splits/joinSplits';
import { confirmEarlierPeriod } from './ChangeReview';

export interface ReviewedChange {
  /** For `ChangeReview`. Null while there is no change yet, and once it is saved. */
  review: { preview: PreviewResult; splits: readonly Split[]; repeats: readonly Split[] } | null;
  /** Reported splits may still join. */
  loading: boolean;
  blocked: boolean;
  /** Saves exactly what the review shows, at most once. Resolves to whether this call did. */
  save(message: string): Promise<boolean>;
}

export function useReviewedChange(change: Change | null): ReviewedChange {
  const ledger = useLedger();
  const [saved, setSaved] = useState(false);
  const underway = useRef(false);
  const joined = useJoinedChange(saved ? null : change);
  const preview =
    joined &&
    previewChange(ledger, {
      put: joined.change.put?.transactions,
      remove: joined.change.remove?.transactions,
    });
  const blocked = preview?.ok === false || Boolean(joined?.repeats.length);

  async function save(message: string): Promise<boolean> {
    if (underway.current || !joined || joined.loading || !preview?.ok || blocked) return false;
    underway.current = true;
    const done = (await confirmEarlierPeriod(preview)) && saveWithUndo(joined.change, message).ok;
    underway.current = done;
    setSaved(done);
    return done;
  }

  return {
    review: joined && preview && { preview, splits: joined.splits, repeats: joined.repeats },
    loading: joined?.loading ?? false,
    blocked,
    save,
  };
}
