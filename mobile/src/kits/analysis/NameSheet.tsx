import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { nameRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { SaveResult } from '@/store/records';
import { describeRefusal } from '@/kits/saving/describeRefusal';
import { announceSave } from '@/kits/saving/saveWithUndo';
import { t } from './strings';

interface Props {
  title: string;
  initialName: string;
  hint?: string;
  /** Whether a name belongs to another setup, and whether saving then replaces that one or is refused. */
  taken?: { by: (name: string) => boolean; replaces: boolean };
  save: (name: string) => SaveResult | Promise<SaveResult>;
  savedMessage: string;
  onClose: () => void;
}

/** Asks for a name and saves under it. It stays open, with the reason, when the save is refused. */
export function NameSheet(props: Props): ReactElement {
  const { title, initialName, hint, taken, save, savedMessage, onClose } = props;
  const [refusal, setRefusal] = useState<string | null>(null);
  const isFree = (name: string): boolean => !taken || taken.replaces || !taken.by(name);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameRule.refine(isFree, t('nameTaken')) })),
    defaultValues: { name: initialName },
  });
  const typed = useWatch({ control, name: 'name' });
  const replaces = taken?.replaces && taken.by(typed);

  const submit = handleSubmit(async ({ name }) => {
    const result = await save(name);
    if (!result.ok) return setRefusal(describeRefusal(result.refusal));
    onClose();
    announceSave(result, savedMessage);
  });

  return (
    <Sheet
      title={title}
      dirty={typed !== initialName}
      onClose={onClose}
      footer={
        <Button label={t(replaces ? 'replace' : 'save')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={replaces ? t('replaceHint') : hint}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {refusal !== null && <Notice kind="error" title={t('notSaved')} message={refusal} />}
    </Sheet>
  );
}
