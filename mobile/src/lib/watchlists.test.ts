import {
  isNameTaken,
  deleteWatchlist,
  moveWatchItem,
  newWatchItem,
  starSymbol,
  withSharedStars,
} from './watchlists';

const list = (name: string) => ({ id: name, name, order: 0, createdAt: '2025-01-10T00:00:00Z' });
const item = (watchlistId: string, symbol: string, order = 0, favorite = false) => ({
  id: `${watchlistId} ${symbol}`,
  watchlistId,
  symbol,
  order,
  favorite,
});
const watched = {
  watchlists: [list('Tech'), list('Food')],
  watchItems: [item('Tech', 'ALFA', 0), item('Tech', 'BRVO', 4), item('Food', 'BRVO', 0)],
};

test('a name is taken whatever its case, but not by its own list', () => {
  expect(isNameTaken(' tech ', watched.watchlists)).toBe(true);
  expect(isNameTaken('TECH', watched.watchlists, 'Tech')).toBe(false);
});

test('deleting a list takes its items and no others', () => {
  expect(deleteWatchlist(watched, 'Tech').remove).toEqual({
    watchlists: ['Tech'],
    watchItems: ['Tech ALFA', 'Tech BRVO'],
  });
});

test('a star follows the symbol into every list', () => {
  const starred = starSymbol(watched, 'BRVO', true).put!.watchItems!;
  expect(starred).toEqual([item('Tech', 'BRVO', 4, true), item('Food', 'BRVO', 0, true)]);
  const [added] = withSharedStars([item('More', 'BRVO')], { ...watched, watchItems: starred });
  expect(added.favorite).toBe(true);
});

test('a new symbol goes last, also after removals', () => {
  expect(newWatchItem(watched, { id: 'new', watchlistId: 'Tech', symbol: 'CHRL' }).order).toBe(5);
});

test('a move writes only the items that it shifts', () => {
  const items = ['A', 'B', 'C', 'D'].map((symbol, order) => item('Tech', symbol, order));
  expect(moveWatchItem(items, 0, 2).put!.watchItems).toEqual([
    item('Tech', 'B', 0),
    item('Tech', 'C', 1),
    item('Tech', 'A', 2),
  ]);
});
