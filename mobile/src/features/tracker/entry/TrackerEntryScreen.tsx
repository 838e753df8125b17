import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { useLastKnown } from '@/hooks/useLastKnown';
import type { Target } from '@/lib/records/target';
import type { EntryType } from '@/lib/records/trackerEntry';
import { periodsOf } from '@/lib/tracker/log';
import { standingOf } from '@/lib/tracker/state';
import { useRecords } from '@/store/records';
import { t as tracker } from '../strings';
import { useTarget } from '../useTarget';
import { EVENT_LOOK, nameOfEvent } from '../wording';
import { EntrySheet } from './EntrySheet';
import { t } from './strings';

const TYPES: readonly EntryType[] = ['observation', 'drift', 'trade', 'fee', 'pause', 'resume', 'reset'];

export function TrackerEntryScreen({ route: { params } }: ScreenProps<'TrackerEntry'>): ReactElement {
  const { targetId, type, editId } = params;
  const target = useLastKnown(targetId, useTarget(targetId));
  const stored = useRecords(({ trackerEntries }) =>
    trackerEntries.find((entry) => entry.id === editId && entry.targetId === targetId),
  );
  const edited = useLastKnown(editId, stored);
  if (!target || (editId !== undefined && !edited)) {
    return (
      <SheetScreen title={tracker('title')}>
        <Blank
          icon="question"
          title={target ? t('goneTitle') : tracker('goneTitle')}
          message={tracker('goneMessage')}
        />
      </SheetScreen>
    );
  }
  if (edited) return <EntrySheet key={edited.id} target={target} type={edited.type} edited={edited} />;
  if (type && TYPES.includes(type)) return <EntrySheet key={type} target={target} type={type} />;
  return <TypeChooser target={target} />;
}

function TypeChooser({ target }: { target: Target }): ReactElement {
  const go = useGo();
  const entries = useRecords((records) => records.trackerEntries);
  const paused = standingOf(periodsOf(target, entries)).state === 'paused';
  return (
    <SheetScreen title={t('chooseTitle')}>
      <View style={styles.list}>
        {TYPES.filter((type) => paused || type !== 'resume').map((type) => (
          <ListRow
            key={type}
            bare
            icon={EVENT_LOOK[type].icon}
            iconTone={EVENT_LOOK[type].tone}
            title={paused && type === 'pause' ? t('pastPause') : nameOfEvent(type)}
            detail={t(paused && type === 'pause' ? 'pastPauseDetail' : `${type}Detail`)}
            onPress={() => go.setParams({ type })}
          />
        ))}
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.snug } });
