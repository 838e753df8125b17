import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Table } from '@/components/ui/Table';
import { pairWeights, type Revision } from '@/lib/tracker/versions';
import { format } from '@/services/locale';
import { weightText } from '../wording';
import { t } from './strings';

export function RevisionSheet({
  revision,
  onClose,
}: {
  revision: Revision;
  onClose: () => void;
}): ReactElement {
  const cell = (pct: string | null): string => (pct === null ? t('none') : weightText(pct));
  const lines = pairWeights(revision.before, revision.after).map(({ symbol, fromPct, toPct }) => ({
    cells: [symbol, cell(fromPct), cell(toPct)],
  }));
  return (
    <Sheet title={t('revisionTitle', { date: format.day(revision.date) })} onClose={onClose}>
      <Table label={t('weightsChanged')} columns={[t('asset'), t('before'), t('after')]} lines={lines} />
    </Sheet>
  );
}
