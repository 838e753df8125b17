import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { useGo } from '@/hooks/useGo';
import { activeWatchlistId, FAVORITES, useActiveWatchlist } from './activeWatchlist';
import { t } from './strings';

export function WatchlistChips(): ReactElement | null {
  const go = useGo();
  const { watchlists, hasFavorites, watchlist } = useActiveWatchlist();
  if (watchlists.length === 0) return null;

  const lists = watchlists.map(({ id, name }) => ({ value: id, label: name }));
  const edit = (): void => go.navigate('Watchlists', watchlist && { id: watchlist.id });
  return (
    <Section title={t('title')} action={{ label: t('edit'), icon: 'pencil', onPress: edit }}>
      <Chips
        label={t('title')}
        options={
          hasFavorites
            ? [...lists, { value: FAVORITES, label: t('favorites'), icon: 'star' as const }]
            : lists
        }
        value={watchlist?.id ?? FAVORITES}
        onChange={activeWatchlistId.set}
      />
    </Section>
  );
}
