import { useState, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DEVICE_CAN_LOCK } from '@/services/deviceLock';
import { appLock, switchAppLock } from '@/store/lock';
import { t } from './strings';

export function LockSwitch(): ReactElement {
  const on = appLock.useValue();
  const [problem, setProblem] = useState<string | null>(null);
  if (!DEVICE_CAN_LOCK) {
    return (
      <ListRow icon="lock" iconTone="quiet" title={t('appLock')} detail={t('notInBrowser')} detailLines={0} />
    );
  }

  async function change(wanted: boolean): Promise<void> {
    const outcome = await switchAppLock(wanted, t(wanted ? 'turnOnPrompt' : 'turnOffPrompt'));
    setProblem(outcome === 'passed' ? null : t(outcome));
  }
  return (
    <Card>
      <Toggle
        label={t('appLock')}
        detail={t('appLockDetail')}
        value={on}
        onChange={(wanted) => void change(wanted)}
      />
      {problem && <Notice kind="warning" message={problem} />}
    </Card>
  );
}
