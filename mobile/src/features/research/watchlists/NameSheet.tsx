import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { nameRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Watchlist } from '@/lib/records/watchlist';
import { isNameTaken, isSameName, MAX_WATCHLISTS } from '@/lib/watchlists';
import { useRecords } from '@/store/records';
import { createWatchlist, renameWatchlist } from './actions';
import { t } from './strings';

interface Props {
  /** The list to rename. Without it, a list is created. */
  renaming?: Watchlist;
  /** Goes into the new list. */
  firstSymbol?: string;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function NameSheet({ renaming, firstSymbol, onCreated, onClose }: Props): ReactElement {
  const watchlists = useRecords((records) => records.watchlists);
  const schema = z.object({
    name: nameRule
      .refine((name) => !isNameTaken(name, watchlists, renaming?.id), t('nameTaken'))
      .refine((name) => !isSameName(name, t('favorites')), t('nameReserved'))
      .refine(
        () => Boolean(renaming) || watchlists.length < MAX_WATCHLISTS,
        t('tooMany', { limit: MAX_WATCHLISTS }),
      ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: renaming?.name ?? '' },
  });

  const save = handleSubmit(({ name }) => {
    if (renaming) {
      if (name === renaming.name || renameWatchlist(renaming, name)) onClose();
      return;
    }
    const id = createWatchlist(name, firstSymbol);
    if (id === null) return;
    onClose();
    onCreated?.(id);
  });

  return (
    <Sheet
      title={renaming ? t('rename') : t('new')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={renaming ? t('renameVerb') : t('createVerb')} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
