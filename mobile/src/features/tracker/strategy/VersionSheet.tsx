import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { nextSeq } from '@/lib/records/fields';
import type { Target } from '@/lib/records/target';
import { putStrategy } from '@/lib/tracker/changes';
import { putVersion, removeVersion, versionsOf } from '@/lib/tracker/versions';
import { format } from '@/services/locale';
import { getRecords } from '@/store/records';
import { agreeToStart } from '../agreeToStart';
import { type VersionDraft, versionSchema, versionValues } from '../strategyForm';
import { t } from '../strings';
import { TermFields } from '../TermFields';

interface Props {
  target: Target;
  /** Of the version to edit. Without it, one is added. */
  index?: number;
  onClose: () => void;
}

export function VersionSheet({ index, onClose, ...props }: Props): ReactElement {
  const today = useToday();
  const [target] = useState(props.target);
  const edited = index === undefined ? undefined : versionsOf(target)[index];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: versionValues(edited ?? target, edited?.since ?? today),
    resolver: zodResolver(versionSchema(edited?.since)),
  });

  function write(changed: Target, message: string): void {
    if (saveWithUndo(putStrategy(changed), message).ok) onClose();
  }

  async function save(draft: VersionDraft): Promise<void> {
    if (!(await agreeToStart(target, draft.since))) return;
    const seq = edited?.seq ?? nextSeq(getRecords().trackerEntries);
    write(putVersion(target, { ...draft, seq }, index), t('versionSaved'));
  }

  const footer = (
    <Inline>
      {index !== undefined && target.earlierVersions.length > 0 && (
        <Button
          variant="outline"
          icon="trash-o"
          label={t('delete')}
          onPress={() => write(removeVersion(target, index), t('versionDeleted'))}
        />
      )}
      <Button grow label={t('save')} onPress={handleSubmit(save)} />
    </Inline>
  );
  return (
    <Sheet
      title={t(index === 0 ? 'firstVersion' : 'newVersion')}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {index === 0 ? (
        <Text variant="small" tone="quiet">
          {t('firstVersionHint', { date: format.day(target.startDate) })}
        </Text>
      ) : (
        <DateField
          control={control}
          name="since"
          label={t('appliesFrom')}
          hint={t('appliesFromHint')}
          latest={today}
        />
      )}
      <TermFields control={control} />
    </Sheet>
  );
}
