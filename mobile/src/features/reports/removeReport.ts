import { confirm } from '@/components/ui/confirm';
import type { Report } from '@/lib/records/analysis';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { t } from './strings';

/** Resolves to whether the user agreed and the report is gone. */
export async function removeReport({ id, name }: Report): Promise<boolean> {
  const question = { title: t('deleteTitle', { name }), message: t('deleteMessage'), yes: t('deleteYes') };
  if (!(await confirm({ ...question, danger: true }))) return false;
  return saveWithUndo({ remove: { reports: [id] } }, t('deleted')).ok;
}
