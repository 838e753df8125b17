import { symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { definePreference } from '@/store/preferences';

const MOST_REMEMBERED = 6;

export const recentSymbols = definePreference('recentSymbols', z.array(symbolSchema), []);

export function rememberSymbol(symbol: string): void {
  recentSymbols.set([...new Set([symbol, ...recentSymbols.get()])].slice(0, MOST_REMEMBERED));
}
