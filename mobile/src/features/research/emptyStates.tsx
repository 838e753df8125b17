import type { ReactElement } from 'react';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import { useSourceInfo } from '@/hooks/queries/source';
import { useGo } from '@/hooks/useGo';
import { t } from './strings';
import { NoWatchlists } from './watchlists/emptyStates';

/** Ends every symbol of the sample market, whose names a newcomer cannot guess. */
const SAMPLE_SUFFIX = 'ZZ';

interface Props {
  onSearch: (text: string) => void;
}

export function Welcome({ onSearch }: Props): ReactElement {
  const go = useGo();
  const sample = useSourceInfo()?.sample;
  return (
    <Stack gap="sm">
      <NoWatchlists message={t('welcome')} />
      {sample && (
        <ListRow
          icon="search"
          title={t('browseSample')}
          detail={t('browseSampleDetail')}
          onPress={() => onSearch(SAMPLE_SUFFIX)}
        />
      )}
      <ListRow
        icon="calendar"
        title={t('calendars')}
        detail={t('calendarsDetail')}
        onPress={() => go.navigate('Calendars')}
      />
      <ListRow
        icon="graduation-cap"
        title={t('learn')}
        detail={t('learnDetail')}
        onPress={() => go.navigate('Learn')}
      />
    </Stack>
  );
}

export function NoMatches({ text, onSearch }: Props & { text: string }): ReactElement {
  const sample = useSourceInfo()?.sample;
  return (
    <Blank
      icon="search"
      title={t('noMatches', { text })}
      message={sample ? t('noSampleMatches') : t('noMatchesHelp')}
      action={sample ? { label: t('browseSample'), onPress: () => onSearch(SAMPLE_SUFFIX) } : undefined}
    />
  );
}
