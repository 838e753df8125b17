import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { IconButton } from '@/components/ui/Button';
import { Chips, type Option } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { Menu, type MenuItem } from '@/components/ui/Sheet';
import { Blank } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { type AnalysisKind, type Setup } from '@/lib/records/analysis';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import { commit, useRecords } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { openSetup } from './drafts';
import { type Analyses, describeSaved } from '@/kits/analysis/analysis';
import { nameOfCopy, setupNamed } from '@/kits/analysis/setupNames';
import { NameSheet } from '@/kits/analysis/NameSheet';
import { t } from './strings';

export function SetupsScreen({
  route,
  analyses,
}: ScreenProps<'Setups'> & { analyses: Analyses }): ReactElement {
  const go = useGo();
  const setups = useRecords((records) => records.setups);
  const [kind, setKind] = useState(
    Object.values(analyses).find(({ kind }) => kind === route.params?.kind)?.kind ?? null,
  );
  const [chosen, setChosen] = useState<Setup | null>(null);
  const [renamed, setRenamed] = useState<Setup | null>(null);
  const listed = setups
    .filter((setup) => kind === null || setup.kind === kind)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const filters: Option<AnalysisKind | null>[] = [
    { value: null, label: t('all') },
    ...Object.values(analyses).map(({ kind: value, label }) => ({ value, label })),
  ];
  const toStart = analyses[kind ?? 'backtest'];

  function duplicate(setup: Setup): void {
    const copy = { ...setup, id: newId(), name: nameOfCopy(setups, setup, t('copy')), updatedAt: nowIso() };
    saveWithUndo({ put: { setups: [copy] } }, t('duplicated', { name: copy.name }));
  }

  const menuFor = (setup: Setup): MenuItem[] => [
    {
      icon: 'folder-open-o',
      label: t('open'),
      onPress: () => void openSetup(analyses[setup.kind], setup, go),
    },
    { icon: 'columns', label: t('compare'), onPress: () => go.navigate('CompareSetup', { id: setup.id }) },
    { icon: 'clone', label: t('duplicate'), onPress: () => duplicate(setup) },
    { icon: 'pencil', label: t('rename'), onPress: () => setRenamed(setup) },
    {
      icon: 'trash-o',
      label: t('delete'),
      danger: true,
      onPress: () => saveWithUndo({ remove: { setups: [setup.id] } }, t('deleted')),
    },
  ];

  return (
    <>
      <ListScreen
        narrow
        title={t('title')}
        header={
          setups.length > 0 && (
            <Chips label={t('kindFilter')} options={filters} value={kind} onChange={setKind} />
          )
        }
        items={listed}
        keyOf={(setup) => setup.id}
        renderItem={(setup) => (
          <ListRow
            icon={analyses[setup.kind].icon}
            title={setup.name}
            detail={describeSaved(analyses[setup.kind], setup.updatedAt)}
            onPress={() => void openSetup(analyses[setup.kind], setup, go)}
            trailing={
              <IconButton
                icon="ellipsis-v"
                tone="quiet"
                label={t('moreFor', { name: setup.name })}
                onPress={() => setChosen(setup)}
              />
            }
          />
        )}
        empty={
          <Blank
            icon="bookmark-o"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('start', { kind: toStart.label.toLowerCase() }),
              onPress: () => go.navigate(toStart.tool.route, undefined, { pop: true }),
            }}
          />
        }
      />
      {chosen && <Menu title={chosen.name} items={menuFor(chosen)} onClose={() => setChosen(null)} />}
      {renamed && (
        <NameSheet
          title={t('rename')}
          initialName={renamed.name}
          taken={{
            by: (name) => (setupNamed(setups, renamed.kind, name) ?? renamed).id !== renamed.id,
            replaces: false,
          }}
          save={(name) => commit({ put: { setups: [{ ...renamed, name, updatedAt: nowIso() }] } })}
          savedMessage={t('renamed')}
          onClose={() => setRenamed(null)}
        />
      )}
    </>
  );
}
