import { useEffect, useRef, useState } from 'react';
import { confirm } from '@/components/ui/confirm';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import type { ChangePlan } from '@/lib/ledgerChange/planChange';
import { t } from './strings';

export interface Approval {
  plan: ChangePlan;
  /** For the toast that offers Undo. */
  message: string;
  /** The screen stays, and may save another change. */
  staysOpen?: boolean;
}

export interface ChangeSaver {
  stage: 'open' | 'saving' | 'closed';
  /** Saves what `approve` gives, if anything. A second tap, or leaving meanwhile, saves nothing. Resolves to whether this call saved. */
  save(approve: () => Approval | void | Promise<Approval | void>): Promise<boolean>;
}

async function isAgreed({ preview }: ChangePlan): Promise<boolean> {
  if (!preview.ok || !preview.earlierPeriod) return true;
  return confirm({ title: t('earlierTitle'), message: t('earlierMessage'), yes: t('earlierYes') });
}

export function useSaveChange(): ChangeSaver {
  const [stage, setStage] = useState<ChangeSaver['stage']>('open');
  // State would come too late for the second tap of a double tap.
  const isTaken = useRef(false);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  function moveTo(next: ChangeSaver['stage']): void {
    isTaken.current = next !== 'open';
    setStage(next);
  }

  const save: ChangeSaver['save'] = async (approve) => {
    if (isTaken.current) return false;
    moveTo('saving');
    const approval = await approve();
    const goesAhead = approval && isMounted.current && (await isAgreed(approval.plan)) && isMounted.current;
    const isSaved = goesAhead ? saveWithUndo(approval.plan.change, approval.message).ok : false;
    moveTo(isSaved && !approval?.staysOpen ? 'closed' : 'open');
    return isSaved;
  };
  return { stage, save };
}
