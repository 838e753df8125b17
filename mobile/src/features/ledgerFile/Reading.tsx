import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { Progress } from '@/components/ui/Progress';
import { Skeleton } from '@/components/ui/states';
import { format } from '@/services/locale';
import { t } from './strings';

/** Finding the table takes about this share of the time to a preview. */
export const OPENING_SHARE = 0.2;
/** A screen reader hears the label each time it changes. */
const SPOKEN_STEPS = 10;

export function ReadingProgress({ fraction }: { fraction: number }): ReactElement {
  const percent = format.percent(Math.floor(fraction * SPOKEN_STEPS) / SPOKEN_STEPS, { decimals: 0 });
  return <Progress label={t('reading', { percent })} fraction={fraction} />;
}

export function Reading({ name, fraction }: { name: string; fraction: number }): ReactElement {
  return (
    <Screen narrow title={t('title')}>
      <ListRow icon="file-text-o" title={name} />
      <ReadingProgress fraction={fraction} />
      <Skeleton />
    </Screen>
  );
}
