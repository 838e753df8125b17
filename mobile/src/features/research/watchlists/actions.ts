import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import type { WatchItem, Watchlist } from '@/lib/records/watchlist';
import { deleteWatchlist, itemsOf, MAX_WATCHED_SYMBOLS, newWatchItem, newWatchlist } from '@/lib/watchlists';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import { getRecords } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { activeWatchlistId } from './activeWatchlist';
import { t } from './strings';

/** Makes the new list the active one. Returns its id, or null if it was not saved. */
export function createWatchlist(name: string, firstSymbol?: string): string | null {
  const records = getRecords();
  const list = newWatchlist(records, { id: newId(), name, createdAt: nowIso() });
  const watchItems = firstSymbol
    ? [newWatchItem(records, { id: newId(), watchlistId: list.id, symbol: firstSymbol })]
    : [];
  const message = firstSymbol ? t('added', { symbol: firstSymbol, name }) : t('created', { name });
  if (!saveWithUndo({ put: { watchlists: [list], watchItems } }, message).ok) return null;
  activeWatchlistId.set(list.id);
  return list.id;
}

export function renameWatchlist(list: Watchlist, name: string): boolean {
  return saveWithUndo({ put: { watchlists: [{ ...list, name }] } }, t('renamed', { name })).ok;
}

export async function askToDeleteWatchlist({ id, name }: Watchlist): Promise<void> {
  const count = itemsOf(getRecords().watchItems, id).length;
  const agreed = await confirm({
    title: t('deleteTitle', { name }),
    message: count > 0 ? t('deleteMessage', { count }) : t('deleteEmpty'),
    yes: t('deleteVerb'),
    danger: true,
  });
  if (agreed) saveWithUndo((records) => deleteWatchlist(records, id), t('deleted', { name }));
}

export function watchSymbol({ id, name }: Watchlist, symbol: string): void {
  const records = getRecords();
  const items = itemsOf(records.watchItems, id);
  if (items.some((item) => item.symbol === symbol)) {
    showToast({ message: t('alreadyIn', { symbol, name }) });
  } else if (items.length >= MAX_WATCHED_SYMBOLS) {
    showToast({ message: t('full', { limit: MAX_WATCHED_SYMBOLS }), important: true });
  } else {
    const item = newWatchItem(records, { id: newId(), watchlistId: id, symbol });
    saveWithUndo({ put: { watchItems: [item] } }, t('added', { symbol, name }));
  }
}

export function unwatchSymbol({ id, symbol }: WatchItem): boolean {
  return saveWithUndo({ remove: { watchItems: [id] } }, t('removed', { symbol })).ok;
}
