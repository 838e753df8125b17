import { t } from './strings';

const SYMBOLS_NAMED = 5;

/** The first few by name, and how many more there are. */
export function symbolList(symbols: readonly string[]): string {
  const named = symbols.slice(0, SYMBOLS_NAMED).join(', ');
  const more = symbols.length - SYMBOLS_NAMED;
  return more > 0 ? t('andMore', { symbols: named, more }) : named;
}
