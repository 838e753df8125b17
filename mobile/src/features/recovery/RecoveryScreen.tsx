import { useState, type ReactElement } from 'react';
import { StandaloneScreen } from '@/components/screens/StandaloneScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Blank } from '@/components/ui/states';
import { useIgnoreSecondTap } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import type { Records } from '@/lib/records/collections';
import { today } from '@/services/clock';
import { shareTextFile } from '@/services/files';
import { format } from '@/services/locale';
import type { Fault } from '@/services/storage/opening';
import {
  eraseEverything,
  lastGoodRecords,
  rawData,
  replaceWithBackup,
  returnToLastGoodCopy,
} from '@/store/wholeStore';
import { chooseBackup } from '@/kits/backup/chooseBackup';
import { BackupContents } from '@/kits/backup/BackupContents';
import { t } from './strings';

/** A way out that replaces what is stored, and so waits for a confirm. */
interface Remedy {
  title: string;
  warning: string;
  records?: Records;
  apply(): Promise<boolean>;
}

interface Outcome {
  kind: 'success' | 'error';
  message: string;
}

function RemedyReview(props: { remedy: Remedy; onAgree: () => void; onCancel: () => void }): ReactElement {
  const { title, warning, records } = props.remedy;
  useIgnoreSecondTap();
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('question', { action: title })}
      </Text>
      {records && <BackupContents records={records} />}
      <Notice kind="warning" message={warning} />
      <Button variant="danger" label={title} onPress={props.onAgree} />
      <Button variant="plain" label={t('cancel')} onPress={props.onCancel} />
    </Card>
  );
}

async function exportRawData(): Promise<Outcome> {
  const name = `stock-research-raw-${today()}.json`;
  return shareTextFile({ name, mimeType: 'application/json', text: await rawData() }).then(
    () => ({ kind: 'success', message: t('exported') }),
    () => ({ kind: 'error', message: t('exportFailed') }),
  );
}

export function RecoveryScreen({ fault }: { fault: Fault }): ReactElement {
  const [previous] = useState(lastGoodRecords);
  const [remedy, setRemedy] = useState<Remedy | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function offerPrevious(): void {
    setRemedy({
      title: t('previous'),
      warning: t('previousWarning'),
      records: previous,
      apply: returnToLastGoodCopy,
    });
  }
  async function offerBackup(): Promise<void> {
    const { backup, problem } = await chooseBackup();
    setOutcome(problem ? { kind: 'error', message: problem } : null);
    if (!backup) return;
    const warning = t('restoreWarning', { when: format.moment(backup.createdAt) });
    setRemedy({
      title: t('restore'),
      warning,
      records: backup.records,
      apply: () => replaceWithBackup(backup),
    });
  }
  function offerErase(): void {
    setRemedy({ title: t('erase'), warning: t('eraseWarning'), apply: eraseEverything });
  }
  async function apply(chosen: Remedy): Promise<void> {
    setRemedy(null);
    if (!(await chosen.apply())) setOutcome({ kind: 'error', message: t('noRoom') });
  }

  if (remedy) {
    return (
      <StandaloneScreen>
        <RemedyReview remedy={remedy} onAgree={() => apply(remedy)} onCancel={() => setRemedy(null)} />
      </StandaloneScreen>
    );
  }
  const message = t('untouched', { cause: t(`${fault}Message`) });
  return (
    <StandaloneScreen>
      <Blank icon="life-ring" tone="warning" title={t(fault)} message={message} />
      {outcome && <Notice {...outcome} />}
      <Stack gap="sm">
        <ListRow
          icon="download"
          title={t('export')}
          detail={t('exportDetail')}
          onPress={() => exportRawData().then(setOutcome)}
        />
        {previous && (
          <ListRow
            icon="history"
            title={t('previous')}
            detail={t('previousDetail')}
            onPress={offerPrevious}
          />
        )}
        <ListRow icon="upload" title={t('restore')} detail={t('restoreDetail')} onPress={offerBackup} />
        <ListRow
          icon="trash"
          iconTone="loss"
          title={t('erase')}
          detail={t('eraseDetail')}
          onPress={offerErase}
        />
      </Stack>
    </StandaloneScreen>
  );
}
