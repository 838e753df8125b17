import type { WatchlistRefusal } from '@/lib/watchlists';
import { defineStrings } from '@/services/strings';

const t = defineStrings('watchlistRefusals', {
  watchlistNameTaken: 'There is already a watchlist called “{{name}}”.',
  alreadyWatched: '{{symbol}} is already in this watchlist.',
  tooManyWatchlists: 'You can have up to {{limit}} watchlists.',
  watchlistFull: 'A watchlist holds up to {{limit}} symbols.',
  watchlistGone: 'A symbol belongs to a watchlist that no longer exists.',
});

export function describeWatchlistRefusal(refusal: WatchlistRefusal): string {
  return t(refusal.code, refusal);
}
