import { seedRecords } from './seed';

/** Saves one watchlist before the first load. */
export function seedWatchlist(page, name: string, symbols: string[]) {
  const list = { id: 'list', name, order: 0, createdAt: '2025-01-10T00:00:00Z' };
  const watchItems = symbols.map((symbol, order) => ({
    id: symbol,
    watchlistId: list.id,
    symbol,
    order,
    favorite: false,
  }));
  return seedRecords(page, { put: { watchlists: [list], watchItems } });
}
