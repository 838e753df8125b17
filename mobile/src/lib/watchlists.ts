import type { Change, Collections } from './records/collections';
import type { WatchItem, Watchlist } from './records/watchlist';

export const MAX_WATCHLISTS = 100;
export const MAX_WATCHED_SYMBOLS = 200;

type Watched = Pick<Collections, 'watchlists' | 'watchItems'>;
type Ordered = { order: number };

const comparable = (name: string): string => name.trim().normalize().toLowerCase();
const nextOrder = (records: readonly Ordered[]): number =>
  Math.max(-1, ...records.map(({ order }) => order)) + 1;

export function inOrder<Record extends Ordered>(records: readonly Record[]): Record[] {
  return [...records].sort((a, b) => a.order - b.order);
}

export function itemsOf(items: readonly WatchItem[], watchlistId: string): WatchItem[] {
  return inOrder(items.filter((item) => item.watchlistId === watchlistId));
}

export function favoriteSymbols(items: readonly WatchItem[]): string[] {
  return [...new Set(items.filter((item) => item.favorite).map((item) => item.symbol))].sort();
}

export const isSameName = (a: string, b: string): boolean => comparable(a) === comparable(b);

/** `ownId` is the list being renamed. */
export function isNameTaken(name: string, watchlists: readonly Watchlist[], ownId?: string): boolean {
  return watchlists.some((list) => list.id !== ownId && isSameName(list.name, name));
}

export function newWatchlist(watched: Watched, list: Omit<Watchlist, 'order'>): Watchlist {
  return { ...list, order: nextOrder(watched.watchlists) };
}

export function deleteWatchlist(watched: Watched, id: string): Change {
  return { remove: { watchlists: [id], watchItems: itemsOf(watched.watchItems, id).map((item) => item.id) } };
}

/** Goes last in its list. */
export function newWatchItem(
  { watchItems }: Watched,
  item: Omit<WatchItem, 'order' | 'favorite'>,
): WatchItem {
  return {
    ...item,
    order: nextOrder(itemsOf(watchItems, item.watchlistId)),
    favorite: false,
  };
}

/** A star belongs to the symbol, so it changes in every list that has it. */
export function starSymbol({ watchItems }: Watched, symbol: string, favorite: boolean): Change {
  const items = watchItems.filter((item) => item.symbol === symbol);
  return { put: { watchItems: items.map((item) => ({ ...item, favorite })) } };
}

/** An item that joins a list, or comes back by an undo, takes the star that its symbol has in the other lists. */
export function withSharedStars(put: readonly WatchItem[], { watchItems }: Watched): WatchItem[] {
  const ids = new Set(put.map(({ id }) => id));
  const stars = new Map(
    watchItems.filter(({ id }) => !ids.has(id)).map(({ symbol, favorite }) => [symbol, favorite]),
  );
  return put.map((item) => ({ ...item, favorite: stars.get(item.symbol) ?? item.favorite }));
}

/** Moves one of a list's `items` to a new place. Only those whose order changes are written. */
export function moveWatchItem(items: readonly WatchItem[], from: number, to: number): Change {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return {
    put: { watchItems: moved.flatMap((item, order) => (item.order === order ? [] : { ...item, order })) },
  };
}
