import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { MAX_FILE_BYTES, openLedgerFile, type LedgerFile } from '@/lib/ledgerFile/readLedgerFile';
import { today } from '@/services/clock';
import { pickTextFile } from '@/services/files';
import { newId } from '@/services/ids';
import { exportEmptySheet } from '@/kits/ledgerChange/exportLedger';
import { FilePreview } from './FilePreview';
import { t } from './strings';
import { describeProblem } from './wording';

type Chosen = { id: string; name: string; file: LedgerFile } | { problem: string };

async function chooseFile(): Promise<Chosen | undefined> {
  const picked = await pickTextFile({ maxBytes: MAX_FILE_BYTES, extensions: ['.csv', '.tsv', '.txt'] });
  if (picked.status === 'cancelled') return undefined;
  if (picked.status !== 'picked')
    return { problem: t(picked.status, { megabytes: MAX_FILE_BYTES / 1024 / 1024 }) };
  const opened = openLedgerFile(picked.text, today());
  return opened.ok
    ? { id: newId(), name: picked.name, file: opened.file }
    : { problem: describeProblem(opened.problem) };
}

function ColumnGuide(): ReactElement {
  const facts = [
    { label: t('everyRow'), value: t('everyRowColumns') },
    { label: t('trades'), value: t('tradeColumns') },
    { label: t('cashMoves'), value: t('cashColumns') },
    { label: t('dividend'), value: t('dividendColumns') },
    { label: t('split'), value: t('splitColumns') },
  ];
  return (
    <Section title={t('columns')}>
      <Card>
        <Facts facts={facts} />
        <Text variant="caption" tone="quiet">
          {t('optionalColumns')}
        </Text>
        <Button variant="outline" icon="table" label={t('template')} onPress={exportEmptySheet} />
      </Card>
    </Section>
  );
}

export function LedgerImportScreen(): ReactElement {
  const go = useGo();
  const [chosen, setChosen] = useState<Chosen>();

  async function choose(): Promise<void> {
    const next = await chooseFile();
    if (next) setChosen(next);
  }

  if (chosen && 'file' in chosen) {
    const { id, name, file } = chosen;
    return <FilePreview key={id} name={name} file={file} onChooseAnother={choose} onImported={go.goBack} />;
  }
  return (
    <Screen narrow title={t('title')}>
      {chosen && <Notice kind="error" title={t('cannotRead')} message={chosen.problem} />}
      <Blank
        icon="file-text-o"
        title={t('startTitle')}
        message={t('startMessage')}
        action={{ label: t('choose'), icon: 'folder-open-o', onPress: choose }}
      />
      <ColumnGuide />
    </Screen>
  );
}
