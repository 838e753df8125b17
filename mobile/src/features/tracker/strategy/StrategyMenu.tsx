import type { ReactElement } from 'react';
import { confirm } from '@/components/ui/confirm';
import { Menu } from '@/components/ui/Sheet';
import { useGo } from '@/hooks/useGo';
import { shareCsv } from '@/kits/saving/shareCsv';
import { copyStrategy, putStrategy, removeStrategy } from '@/lib/tracker/changes';
import { logToCsv } from '@/lib/tracker/csv';
import { spanOf } from '@/lib/tracker/log';
import { strategyResult } from '@/lib/tracker/result';
import { standingOf } from '@/lib/tracker/state';
import { nowIso, today } from '@/services/clock';
import { newId } from '@/services/ids';
import { getRecords } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { t } from '../strings';
import type { ViewProps } from './view';

export function StrategyMenu({
  target,
  periods,
  days: { inputs },
  onClose,
}: ViewProps & { onClose: () => void }): ReactElement {
  const go = useGo();

  function duplicate(): void {
    const fresh = { id: newId(), createdAt: nowIso(), startDate: today() };
    const copy = copyStrategy(target, getRecords().targets, fresh);
    if (saveWithUndo(putStrategy(copy), t('duplicated', { name: copy.name })).ok) {
      go.push('Strategy', { id: copy.id });
    }
  }

  function exportLog(): void {
    void shareCsv(`${target.name} log ${today()}`, () =>
      logToCsv(target, periods, inputs && ((some) => strategyResult(inputs, spanOf(some, today())))),
    );
  }

  async function remove(): Promise<void> {
    const { entryCount } = standingOf(periods);
    const agreed = await confirm({
      title: t('deleteTitle', { name: target.name }),
      message: entryCount === 0 ? t('deleteEmpty') : t('deleteWith', { count: entryCount }),
      yes: t('delete'),
      danger: true,
    });
    if (!agreed) return;
    const result = saveWithUndo(
      (records) => removeStrategy(target.id, records.trackerEntries),
      t('strategyDeleted'),
    );
    if (result.ok) go.popTo('Tabs', { screen: 'Tracker' });
  }

  return (
    <Menu
      title={target.name}
      onClose={onClose}
      items={[
        { icon: 'copy', label: t('duplicate'), detail: t('duplicateDetail'), onPress: duplicate },
        {
          icon: 'share-square-o',
          label: t('export'),
          detail: t(inputs ? 'exportDetail' : 'exportLoading'),
          onPress: exportLog,
        },
        { icon: 'trash-o', label: t('deleteStrategy'), danger: true, onPress: remove },
      ]}
    />
  );
}
