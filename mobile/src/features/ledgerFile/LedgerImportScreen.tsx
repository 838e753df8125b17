import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { useSliced } from '@/hooks/useSliced';
import { exportEmptySheet } from '@/kits/ledgerChange/exportLedger';
import { MAX_FILE_BYTES, openStatement } from '@/lib/statement/readStatement';
import type { PickedFile } from '@/services/fileTypes';
import { pickTextFile } from '@/services/files';
import { newId } from '@/services/ids';
import { FilePreview } from './FilePreview';
import { OPENING_SHARE, Reading } from './Reading';
import { t } from './strings';
import { describeProblem } from './wording';

export function LedgerImportScreen(): ReactElement {
  const go = useGo();
  const [picked, setPicked] = useState<Exclude<PickedFile, { status: 'cancelled' }>>();
  const opening = useSliced(
    useMemo(() => (picked?.status === 'picked' ? () => openStatement(picked.text, newId()) : null), [picked]),
  );

  async function choose(): Promise<void> {
    const next = await pickTextFile({ maxBytes: MAX_FILE_BYTES, extensions: ['.csv', '.tsv', '.txt'] });
    if (next.status !== 'cancelled') setPicked(next);
  }

  const opened = opening.value;
  if (picked?.status === 'picked') {
    const { name } = picked;
    if (opening.isWorking) return <Reading name={name} fraction={opening.fraction * OPENING_SHARE} />;
    if (opened && !('code' in opened))
      return (
        <FilePreview
          key={opened.id}
          name={name}
          file={opened}
          onChooseAnother={choose}
          onImported={go.goBack}
        />
      );
  }
  const problem =
    picked && picked.status !== 'picked'
      ? t(picked.status, { megabytes: MAX_FILE_BYTES / 1024 / 1024 })
      : opened && 'code' in opened && describeProblem(opened);

  return (
    <Screen narrow title={t('title')}>
      {problem && <Notice kind="error" title={t('cannotRead')} message={problem} />}
      <Blank
        icon="file-text-o"
        title={t('startTitle')}
        message={t('startMessage')}
        action={{ label: t('choose'), icon: 'folder-open-o', onPress: choose }}
      />
      <Section title={t('ownSheet')}>
        <Card>
          <Text variant="small" tone="quiet">
            {t('ownSheetColumns')}
          </Text>
          <Button variant="outline" icon="table" label={t('template')} onPress={exportEmptySheet} />
        </Card>
      </Section>
    </Screen>
  );
}
