import type { MarketError } from '@stock-research/market/marketData';
import { onlineManager } from '@tanstack/react-query';
import { useConnection } from '@/hooks/queries/connection';
import { getSourceInfo } from '@/hooks/queries/source';
import { t } from './strings';

/** A failed call in plain words. Give the symbol where the call was about one. */
export function describeMarketError(error: MarketError, symbol?: string): string {
  if (error.code === 'unknownSymbol' && symbol)
    return t(getSourceInfo()?.downloads ? 'notInFeed' : 'unknownNamedSymbol', { symbol });
  if (error.code === 'unreachable' && !useConnection.getState().address) return t('noAddress');
  if (error.code === 'unreachable' && !onlineManager.isOnline()) return t('offline');
  return t(error.code, { cause: error.message });
}
