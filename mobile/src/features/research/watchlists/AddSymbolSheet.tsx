import type { ReactElement } from 'react';
import type { Watchlist } from '@/lib/records/watchlist';
import { SymbolPicker } from '@/kits/symbols/SymbolPicker';
import { watchSymbol } from './actions';
import { t } from './strings';

export function AddSymbolSheet({
  watchlist,
  onClose,
}: {
  watchlist: Watchlist;
  onClose: () => void;
}): ReactElement {
  return (
    <SymbolPicker
      title={t('addTo', { name: watchlist.name })}
      onPick={(symbol) => watchSymbol(watchlist, symbol)}
      onClose={onClose}
    />
  );
}
