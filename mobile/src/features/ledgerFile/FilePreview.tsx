import { useMemo, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ShareGap } from '@/lib/statement/plan/gaps';
import { isUnreadable, type PlannedRow } from '@/lib/statement/plan/plannedRow';
import type { StatementFile } from '@/lib/statement/readStatement';
import { format } from '@/services/locale';
import { FileQuestions } from './FileQuestions';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { LeftOutCash } from './LeftOutCash';
import { MeaningSheet } from './MeaningSheets';
import { OpeningSheet } from './OpeningSheet';
import { OPENING_SHARE, Reading, ReadingProgress } from './Reading';
import { t } from './strings';
import { type Import, mayHaveSplit, useImport } from './useImport';

type Part = 'summary' | 'rows' | 'leftOut';

/** What stands between the preview and a save. */
function obstacleOf(state: Import): string | undefined {
  const { statement, plan, answers, shareGaps, unreadableCount } = state;
  if (unreadableCount > 0 && !answers.skipUnreadable) return t('firstUnreadable');
  const doubts = statement?.contents?.doubts;
  if (doubts?.length && doubts !== answers.checkedDoubts) return t('firstDoubts');
  const inDoubt = shareGaps.find((gap) => mayHaveSplit(state, gap));
  if (inDoubt) return t('firstSplit', { symbol: inDoubt.symbol });
  if (shareGaps.length > 0) return t('firstOpenings');
  return plan?.cashGaps.length && !answers.addDeposits ? t('firstDeposits') : undefined;
}

function Footer({ state, onImported }: { state: Import; onImported: () => void }): ReactElement {
  const { plan, reviewed, histories, progress } = state;
  const count = (plan?.draft.put?.transactions?.length ?? 0) - (reviewed.plan?.repeats.length ?? 0);
  const obstacle = obstacleOf(state);
  const isWaiting = histories.isLoading || reviewed.loading;

  async function save(): Promise<void> {
    if (progress === null && (await reviewed.save(t('imported', { count })))) onImported();
  }
  return (
    <>
      {progress ? <ReadingProgress fraction={progress} /> : null}
      {obstacle && !isWaiting && (
        <Text variant="caption" tone="quiet" align="center">
          {obstacle}
        </Text>
      )}
      <Button
        label={isWaiting ? t('checkingSplits') : t('import', { count })}
        busy={isWaiting || reviewed.busy || progress !== null}
        disabled={reviewed.blocked || obstacle !== undefined}
        onPress={save}
      />
    </>
  );
}

function describeFile({ file, statement }: Import): string {
  const rows = t('rows', { count: file.tables.reduce((count, table) => count + table.rows.length, 0) });
  if (!statement?.contents) return rows;
  const { span, currency } = statement.contents;
  const days = span && [...new Set(span)].map((day) => format.day(day)).join(' – ');
  return [days, t('fileDetail', { rows, currency })].filter(Boolean).join('\n');
}

interface Props {
  name: string;
  file: StatementFile;
  onChooseAnother: () => void;
  onImported: () => void;
}

export function FilePreview({ name, file, onChooseAnother, onImported }: Props): ReactElement {
  const state = useImport(file);
  const { statement, plan, progress } = state;
  const [part, setPart] = useState<Part>('summary');
  const [gap, setGap] = useState<ShareGap>();
  const [label, setLabel] = useState<string>();
  const [onlyDoubted, setOnlyDoubted] = useState(false);
  const doubts = statement?.contents?.doubts;
  const rows = useMemo(() => {
    const doubted = new Set(onlyDoubted ? doubts?.flatMap(({ lines }) => lines) : []);
    return (doubted.size > 0 ? plan?.rows.filter(({ line }) => doubted.has(line)) : plan?.rows) ?? [];
  }, [plan, doubts, onlyDoubted]);
  function show(next: Part, areDoubted = false): void {
    setPart(next);
    setOnlyDoubted(areDoubted);
  }
  const leftOut = useMemo(
    () =>
      (plan?.rows ?? [])
        .filter(({ reason }) => reason)
        .sort((a, b) => Number(isUnreadable(b)) - Number(isUnreadable(a))),
    [plan],
  );
  // Once the file has put a question, the screen stays in place through each answer.
  const [hasAsked, setHasAsked] = useState(false);
  if (statement && !statement.contents && !hasAsked) setHasAsked(true);
  if (!plan && progress !== null && !hasAsked)
    return <Reading name={name} fraction={OPENING_SHARE + progress * (1 - OPENING_SHARE)} />;

  const contents = statement?.contents;
  const chooseAnother = {
    label: t('chooseAnother'),
    icon: 'folder-open-o',
    onPress: onChooseAnother,
  } as const;
  const hasNews = Boolean(plan?.draft.put?.transactions?.length);
  const parts = [
    { value: 'summary', label: t('summary') },
    { value: 'rows', label: t('allRows') },
    { value: 'leftOut', label: t('leftOutPart', { count: leftOut.length }) },
  ] as const;

  const header = (
    <>
      <ListRow
        icon="file-text-o"
        title={name}
        detail={describeFile(state)}
        detailLines={3}
        trailing={hasNews && <IconButton tone="accent" {...chooseAnother} />}
      />
      {plan && (
        <Segments<Part> label={t('parts')} options={parts} value={part} onChange={(next) => show(next)} />
      )}
      {(part === 'summary' || !plan) && <FileQuestions state={state} />}
      {(part === 'summary' || !plan) && statement && (
        <ImportSummary
          state={state}
          leftOut={leftOut}
          onShowLeftOut={() => show('leftOut')}
          onShowDoubted={() => show('rows', true)}
          onOpening={setGap}
        />
      )}
      {onlyDoubted && <Button variant="plain" label={t('showAll')} onPress={() => show('rows')} />}
      {part === 'leftOut' && plan && <LeftOutCash state={state} leftOut={leftOut} />}
    </>
  );

  return (
    <>
      <ListScreen<PlannedRow>
        narrow
        title={t('title')}
        header={header}
        items={part === 'summary' ? [] : part === 'rows' ? rows : leftOut}
        keyOf={({ id }) => id}
        renderItem={(row) => <ImportRow row={row} state={state} onOpening={setGap} onMeaning={setLabel} />}
        footer={
          hasNews ? (
            <Footer state={state} onImported={onImported} />
          ) : (
            <Button variant="outline" {...chooseAnother} />
          )
        }
      />
      {gap && contents && (
        <OpeningSheet
          gap={gap}
          state={state}
          currency={contents.currency}
          onClose={() => setGap(undefined)}
        />
      )}
      {label !== undefined && (
        <MeaningSheet label={label} state={state} onClose={() => setLabel(undefined)} />
      )}
    </>
  );
}
