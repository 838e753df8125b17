import { useMemo, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { PlannedEntry } from '@/lib/ledgerFile/planImport';
import type { Answers } from '@/lib/ledgerFile/questions';
import { readLedgerFile, type BadRow, type LedgerFile } from '@/lib/ledgerFile/readLedgerFile';
import { newId } from '@/services/ids';
import { useLedger } from '@/store/records';
import { FileNotices } from './FileNotices';
import { ImportEffect } from './ImportEffect';
import { FaultyRow, PlannedRow } from './ImportRows';
import { SpellingQuestions } from './SpellingQuestions';
import { t } from './strings';
import { useImportPreview } from './useImportPreview';
import { counted } from './wording';

interface Props {
  name: string;
  file: LedgerFile;
  onChooseAnother: () => void;
  onImported: () => void;
}

export function FilePreview({ name, file, onChooseAnother, onImported }: Props): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});
  const [keepRepeats, setKeepRepeats] = useState(false);
  const ownCurrency = useLedger().currency;
  const currency = file.currency ?? ownCurrency;
  const contents = useMemo(
    () => readLedgerFile(file, answers, { currency, newId }),
    [file, answers, currency],
  );
  const preview = useImportPreview(contents, keepRepeats);
  const canImport = preview && (preview.loading || (!preview.blocked && preview.importedIds.size > 0));
  const count = counted(preview?.importedIds.size ?? 0);
  const chooseAnother = {
    label: t('chooseAnother'),
    icon: 'folder-open-o',
    onPress: onChooseAnother,
  } as const;

  const header = (
    <>
      <ListRow
        icon="file-text-o"
        title={name}
        detail={t('fileDetail', { rows: t('rows', counted(file.table.rows.length)), currency })}
        trailing={canImport && <IconButton tone="accent" {...chooseAnother} />}
      />
      <SpellingQuestions questions={file.questions} answers={answers} onAnswer={setAnswers} />
      {contents && <FileNotices file={file} contents={contents} />}
      {preview && (
        <>
          <ImportEffect {...{ preview, currency, keepRepeats }} onKeepRepeats={setKeepRepeats} />
          <Text variant="label" tone="quiet" role="heading" aria-level={2}>
            {t('fileRows')}
          </Text>
        </>
      )}
    </>
  );

  return (
    <ListScreen<PlannedEntry | BadRow>
      narrow
      title={t('title')}
      header={header}
      items={preview?.entries ?? contents?.badRows ?? []}
      keyOf={({ line }) => String(line)}
      renderItem={(item) =>
        'faults' in item ? (
          <FaultyRow row={item} contents={contents!} />
        ) : (
          <PlannedRow entry={item} preview={preview!} currency={currency} />
        )
      }
      footer={
        canImport ? (
          <Button
            label={preview.loading ? t('checkingSplits') : t('import', count)}
            busy={preview.busy}
            onPress={async () => (await preview.save(t('imported', count))) && onImported()}
          />
        ) : (
          <Button variant="outline" {...chooseAnother} />
        )
      }
    />
  );
}
