import { MarketError } from '@stock-research/market/marketData';

export function unknownSymbol(symbol: string): MarketError {
  return new MarketError('unknownSymbol', `There is no data for ${symbol}.`);
}
