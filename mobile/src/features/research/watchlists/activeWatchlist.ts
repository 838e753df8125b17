import { z } from 'zod';
import type { Watchlist } from '@/lib/records/watchlist';
import { favoriteSymbols, inOrder, itemsOf } from '@/lib/watchlists';
import { definePreference } from '@/store/preferences';
import { useRecords } from '@/store/records';

/** Stands in for a list's id when the starred symbols of all lists are shown. No record's id is empty. */
export const FAVORITES = '';

export const activeWatchlistId = definePreference('activeWatchlist', z.string().nullable(), null);

interface ActiveWatchlist {
  watchlists: Watchlist[];
  hasFavorites: boolean;
  /** Undefined while the favorites are shown, or when there is no list. */
  watchlist: Watchlist | undefined;
  rows: readonly { symbol: string; favorite: boolean }[];
}

/** What the Research tab shows: the list chosen last, or the first. */
export function useActiveWatchlist(): ActiveWatchlist {
  const watchlists = inOrder(useRecords((records) => records.watchlists));
  const items = useRecords((records) => records.watchItems);
  const chosenId = activeWatchlistId.useValue();
  const favorites = favoriteSymbols(items);
  const hasFavorites = favorites.length > 0;

  if (chosenId === FAVORITES && hasFavorites) {
    const rows = favorites.map((symbol) => ({ symbol, favorite: true }));
    return { watchlists, hasFavorites, watchlist: undefined, rows };
  }
  const watchlist = watchlists.find(({ id }) => id === chosenId) ?? watchlists[0];
  return { watchlists, hasFavorites, watchlist, rows: watchlist ? itemsOf(items, watchlist.id) : [] };
}
