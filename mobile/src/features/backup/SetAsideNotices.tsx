import type { ReactElement } from 'react';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { format } from '@/services/locale';
import { useStoreState } from '@/store/records';
import { bringBack, letGo, type SetAside } from '@/store/wholeStore';
import { t } from './strings';

export async function returnTo(earlier: SetAside): Promise<void> {
  const returned = await bringBack(earlier);
  showToast({ message: t(returned ? 'broughtBack' : 'undoFailed'), important: !returned });
}

function SetAsideNotice({ earlier }: { earlier: SetAside }): ReactElement {
  const occasion = earlier.byUndo ? 'undo' : 'restore';
  const label = t(`${occasion}Back`);

  async function askToReturn(): Promise<void> {
    if (await confirm({ title: t('question', { action: label }), message: t('backMessage'), yes: label })) {
      await returnTo(earlier);
    }
  }
  async function askToLetGo(): Promise<void> {
    const question = { title: t('letGoTitle'), message: t('letGoMessage'), yes: t('letGoYes'), danger: true };
    if (!(await confirm(question))) return;
    const gone = await letGo(earlier);
    showToast({ message: t(gone ? 'gone' : 'notGone'), important: !gone });
  }

  const { transactions: count } = earlier;
  return (
    <Notice
      icon="history"
      title={t(`${occasion}SetAside`, { when: format.moment(earlier.at) })}
      message={t('stillHere', { count, number: format.quantity(count) })}
      actions={[
        { label, onPress: askToReturn },
        { label: t('letGo'), onPress: askToLetGo },
      ]}
    />
  );
}

/** The records that restores have replaced, newest first. */
export function SetAsideNotices(): ReactElement[] {
  const setAside = useStoreState((state) => state.setAside);
  return setAside.map((earlier) => <SetAsideNotice key={earlier.keys[0]} earlier={earlier} />);
}
