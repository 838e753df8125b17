import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc, type Glyph } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { size } from '@/constants/tokens';
import { writeBackup, type Backup } from '@/services/backup';
import { today } from '@/services/clock';
import { useInExample } from '@/services/example';
import { shareTextFile } from '@/services/files';
import { confirmHaptic } from '@/services/haptics';
import { format } from '@/services/locale';
import { leaveExample } from '@/store/example';
import { useStoreState, useRecords } from '@/store/records';
import { collectBackup, lastBackupAt, replaceWithBackup } from '@/store/wholeStore';
import { chooseBackup, type BackupChoice } from '@/kits/backup/chooseBackup';
import { BackupContents } from '@/kits/backup/BackupContents';
import { useLastBackupText } from '@/kits/backup/useLastBackupText';
import { returnTo, SetAsideNotices } from './SetAsideNotices';
import { t } from './strings';

function ActionCard(props: {
  icon: Glyph;
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Stack gap="sm" style={styles.centred}>
        <IconDisc name={props.icon} size={size.fab} />
        <Text variant="title" role="heading" aria-level={2}>
          {props.title}
        </Text>
        <Text tone="quiet" align="center">
          {props.message}
        </Text>
      </Stack>
      {props.children}
    </Card>
  );
}

/** Resolves to what the user must know about the file, if anything. */
async function shareBackup(): Promise<string | null> {
  const { backup, damagedReports } = await collectBackup();
  const name = `stock-research-backup-${today()}.json`;
  await shareTextFile({ name, mimeType: 'application/json', text: writeBackup(backup) });
  lastBackupAt.set(backup.createdAt);
  showToast({ message: t('backedUp') });
  return damagedReports > 0 ? t('damagedLeftOut', { count: damagedReports }) : null;
}

function BackUpCard(): ReactElement {
  const [warning, setWarning] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const uncopied = useStoreState((state) => state.uncopied);
  async function backUp(): Promise<void> {
    setBusy(true);
    setWarning(await shareBackup().catch(() => t('backupFailed')));
    setBusy(false);
  }
  return (
    <ActionCard icon="download" title={t('backUpTitle')} message={t('backUpMessage')}>
      <Button icon="download" label={t('backUp')} busy={busy} onPress={backUp} />
      <Text variant="caption" tone="quiet" align="center">
        {useLastBackupText()}
      </Text>
      {uncopied && <Notice kind="warning" message={t('uncopied')} />}
      {warning && <Notice kind="warning" message={warning} />}
    </ActionCard>
  );
}

function RestoreReview(props: {
  backup: Backup;
  onAgree: () => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const { backup, onAgree, onClose } = props;
  const current = useRecords((records) => records);
  const [busy, setBusy] = useState(false);
  function agree(): void {
    setBusy(true);
    void onAgree();
  }
  const footer = <Button variant="danger" label={t('replace')} busy={busy} onPress={agree} />;
  return (
    <Sheet title={t('reviewTitle')} onClose={onClose} footer={footer}>
      <Text tone="quiet">{t('made', { when: format.moment(backup.createdAt) })}</Text>
      <BackupContents records={backup.records} replacing={current} />
      <Notice kind="warning" message={t('replaceWarning')} />
    </Sheet>
  );
}

function RestoreCard(): ReactElement {
  const [{ backup, problem }, setChoice] = useState<BackupChoice>({});

  async function restore(chosen: Backup): Promise<void> {
    if (!(await replaceWithBackup(chosen))) return setChoice({ problem: t('noRoom') });
    setChoice({});
    confirmHaptic();
    const [earlier] = useStoreState.getState().setAside;
    showToast({
      message: t('restored'),
      action: earlier && { label: t('undo'), onPress: () => returnTo(earlier) },
    });
  }
  return (
    <ActionCard icon="upload" title={t('restoreTitle')} message={t('restoreMessage')}>
      {problem && <Notice kind="error" title={t('notRestored')} message={problem} />}
      <Button
        variant="outline"
        icon="folder-open-o"
        label={t('choose')}
        onPress={() => chooseBackup().then(setChoice)}
      />
      <SetAsideNotices />
      {backup && (
        <RestoreReview backup={backup} onAgree={() => restore(backup)} onClose={() => setChoice({})} />
      )}
    </ActionCard>
  );
}

export function BackupScreen(): ReactElement {
  if (useInExample()) {
    const action = { label: t('toOwnRecords'), onPress: leaveExample };
    return (
      <Screen title={t('title')} narrow>
        <Blank icon="eye" title={t('exampleTitle')} message={t('exampleMessage')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} narrow>
      <BackUpCard />
      <RestoreCard />
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
