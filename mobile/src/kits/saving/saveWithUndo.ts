import { showToast } from '@/components/ui/toast';
import { confirmHaptic, refuseHaptic } from '@/services/haptics';
import { commit, useStoreState, type Refusal, type SaveResult } from '@/store/records';
import { describeRefusal } from './describeRefusal';
import { t } from './strings';

type Proposal = Parameters<typeof commit>[0];

useStoreState.subscribe((state, before) => {
  if (state.clashes > before.clashes) showToast({ message: t('clash'), important: true });
  if (state.uncopied && !before.uncopied) showToast({ message: t('uncopied'), important: true });
});

function announceRefusal(refusal: Refusal, frame: 'notSaved' | 'notUndone'): void {
  refuseHaptic();
  showToast({ message: t(frame, { reason: describeRefusal(refusal) }), important: true });
}

/** Tells the user how a save went: `message` with Undo, or "Not saved" and why. */
export function announceSave(result: SaveResult, message: string): void {
  if (!result.ok) return announceRefusal(result.refusal, 'notSaved');
  const onPress = (): void => {
    const undone = result.undo();
    if (undone.ok) showToast({ message: t('undone') });
    else announceRefusal(undone.refusal, 'notUndone');
  };
  confirmHaptic();
  showToast({ message, action: { label: t('undo'), onPress } });
}

export function saveWithUndo(change: Proposal, message: string): SaveResult {
  const result = commit(change);
  announceSave(result, message);
  return result;
}

/** For a change that shows by itself, such as a star. It speaks only when it fails. */
export function saveQuietly(change: Proposal): SaveResult {
  const result = commit(change);
  if (!result.ok) announceRefusal(result.refusal, 'notSaved');
  return result;
}
