import type { MarketError } from '@stock-research/market/marketData';
import { useConnection } from '@/hooks/queries/connection';
import { t } from './strings';

/** A failed call in plain words. Give the symbol where the call was about one. */
export function describeMarketError(error: MarketError, symbol?: string): string {
  if (error.code === 'unknownSymbol' && symbol) return t('unknownNamedSymbol', { symbol });
  if (error.code === 'unreachable' && !useConnection.getState().address) return t('noAddress');
  return t(error.code, { cause: error.message });
}
