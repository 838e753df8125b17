import { readTextCell } from '@stock-research/market/csv';
import { normalizeSymbol, symbolSchema } from '@stock-research/market/schemas';
import { ISIN } from '../layout/cells';
import { meaningOf } from '../vocabulary/actions';
import { currencyNamed } from '../vocabulary/currencies';
import { plainWords, wordPattern } from '../vocabulary/words';
import type { RowCells } from './rowCells';

const MAX_SYMBOL_LENGTH = 20;
const MAX_TEXT_LENGTH = 200;
const CUSIP = /^\d{3}[A-Z0-9]{5}\d$/;
const SYMBOL_AND_ISIN = /^([A-Z][A-Z0-9. ]{0,11}?) ?\(([A-Z]{2}[A-Z0-9]{9}\d|[A-Z0-9]{9})\)/;
const ISIN_WITHIN = /(?:[ /]+ISIN:? )?\b([A-Z]{2}[A-Z0-9]{9}\d)\b/;
const PLAIN_TICKER = /^[A-Z]{1,5}(\.[A-Z]+)?$/;
const TICKER_IN_BRACKETS = /\(([A-Z][A-Z0-9.]{1,7})\)$/;
/** As in `Bought 10 Acme Fund` and `Acme Fund 10 @ 12.50`. */
const NAME_IN_TRADE = /^(?:[^\d\s]+ [-+]?\.?\d[\d.,]* ([A-Za-z][^@]*)|([A-Za-z][^@]* \S+) [\d.,]+ @)/;
const OPTION_SYMBOL = /\d{6}[CP]\d|\d \$?[\d.]+ (C|P|CALL|PUT)$|\d\d[A-Z]{3}\d\d [\d.]+ [CP]/;
const OPTION_NAME =
  /\d (call|put) (\$?\d|@)|^(call|put) +\(?[A-Z]+.*\d|\d\.\d+ (call|put)\b|\$\d+ (call|put)\b/i;
/** As in `5% 05/01/50`, `0 5/8 06/07/25`, `DUE 06/02/18` and `Treasury bill 2024`. */
const COUPON_AND_MATURITY =
  /(\d ?%|\b\d\d? [1357]\/[248] |\b(due|mtd)\b).*\d\d[/.-]\d\d|\b(treas(ury)? (bill|note|bond)|t-bill).*\d/i;

type Unholdable = 'derivative' | 'bond' | 'exchange';

const UNHOLDABLE_KINDS: [Unholdable, RegExp][] = [
  [
    'derivative',
    wordPattern('opt, optn, option*, fop, fut, future*, cfd*, war, warrant*, call, put, ^c$, ^p$'),
  ],
  ['bond', wordPattern('^bond$, ^bonds$, ^bill$, treasury bills, fixed income, anleihe*, obligat*, ^cd$')],
  ['exchange', wordPattern('forex, fx')],
];

export interface Security {
  /** As the ledger would hold it: the ticker, or else a stand-in. Empty where the row names none. */
  symbol: string;
  /** The symbol before the user gave another. */
  inFile: string;
  isin: string;
  name: string;
  /** The symbol is an ISIN, a CUSIP or a name, for which no source has prices. */
  isStandIn: boolean;
  /** Why the ledger could not hold it. */
  unholdable?: Unholdable;
}

export const isSecurityNumber = (symbol: string): boolean => ISIN.test(symbol) || CUSIP.test(symbol);

/** `NASDAQ:AAPL` and `AAPL:xnas` are `AAPL`, and `BRK B` is `BRK.B`. Empty if it is no symbol. */
function tickerOf(text: string, isOwn: boolean): string {
  if (text === '') return '';
  const written = readTextCell(text);
  const ticker = isOwn
    ? written
    : written
        .replace(/:x?[a-z]+$|^[A-Z]+:(?=[A-Z0-9])|[*.]+$|\/[A-Z]{3}$| \(.*\)$/g, '')
        .replace(/^([A-Z]+)[ /]([A-Z]{1,2})$/, '$1.$2');
  return symbolSchema.safeParse(normalizeSymbol(ticker)).data ?? '';
}

function identify(
  [written = '', isinText = '', named = '', description = '', kind = '']: string[],
  { isOwn, hasShares }: { isOwn: boolean; hasShares: boolean },
): Security {
  const [, describedSymbol = '', describedIsin = ''] = SYMBOL_AND_ISIN.exec(description) ?? [];
  const [, tradedName = ''] = NAME_IN_TRADE.exec(description)?.filter(Boolean) ?? [];
  const wordy = [named, written, isinText.replace(ISIN_WITHIN, '')].find((text) =>
    text === named ? named : /^[A-Za-z].* /.test(text),
  );
  const isOnlyName = hasShares && !written && !isinText && !describedSymbol && !meaningOf(description);
  const name = wordy || tradedName || (isOnlyName ? description : '');
  const mentioned = isOwn
    ? ''
    : (TICKER_IN_BRACKETS.exec(name)?.[1] ?? PLAIN_TICKER.exec(tradedName.trim())?.[0] ?? '');
  const ticker = tickerOf(written || describedSymbol, isOwn) || (currencyNamed(mentioned) ? '' : mentioned);
  const isin = ISIN_WITHIN.exec(`${isinText} ${name}`)?.[1] ?? (tickerOf(isinText, isOwn) || describedIsin);
  const fromName = plainWords(name.toLowerCase())
    .slice(0, MAX_SYMBOL_LENGTH)
    .trim()
    .replaceAll(' ', '-')
    .toUpperCase();
  const symbol = isOwn ? ticker : ticker || isin || fromName;
  const isStandIn = symbol !== '' && !isOwn && (!ticker || isSecurityNumber(ticker));

  const words = `${name} ${description}`.trim();
  const kinds = kind ? kind.split('\n').map(plainWords) : [];
  const stated = UNHOLDABLE_KINDS.find(([, pattern]) => kinds.some((text) => pattern.test(text)))?.[0];
  // A fund of bonds has a ticker, and a bond has none.
  const unholdable =
    (stated === 'bond' && PLAIN_TICKER.test(ticker) ? undefined : stated) ??
    (OPTION_SYMBOL.test(written) || OPTION_NAME.test(words) ? 'derivative' : undefined) ??
    ((isStandIn || !symbol) && COUPON_AND_MATURITY.test(words) ? 'bond' : undefined);
  return { symbol, inFile: symbol, isin, name, isStandIn, unholdable: isOwn ? undefined : unholdable };
}

/** The securities of one file. Rows that name one in the same way share it. */
export class Securities {
  private readonly known = new Map<string, Security>();

  of(cells: RowCells): Security {
    const symbol = cells.text('symbol');
    const isin = cells.text('isin');
    const name = cells.text('name');
    const description = cells.text('description');
    const kind = cells.texts('kind').join('\n');
    const hasShares = /[1-9]/.test(cells.text('qty'));
    const key = `${hasShares}${symbol}\t${isin}\t${name}\t${description}\t${kind}`;
    let security = this.known.get(key);
    if (!security) {
      const texts = [symbol, isin, name, description, kind].map((text) => text.slice(0, MAX_TEXT_LENGTH));
      this.known.set(key, (security = identify(texts, { isOwn: cells.layout.isOwn, hasShares })));
    }
    return security;
  }

  /** Gives each stand-in the ticker that another row has for it, or else the one that the user typed. */
  settle(typed: Record<string, string>): void {
    const all = [...this.known.values()];
    const tickers = new Map<string, string>();
    for (const { symbol, isin, name, isStandIn } of all)
      for (const alias of [isin, name]) if (alias && symbol && !isStandIn) tickers.set(alias, symbol);
    for (const security of all.filter(({ isStandIn }) => isStandIn)) {
      const ticker = tickers.get(security.isin || security.name);
      if (ticker) Object.assign(security, { symbol: ticker, isStandIn: false });
    }
    for (const security of all) {
      security.inFile = security.symbol;
      if (Object.hasOwn(typed, security.symbol)) security.symbol = typed[security.symbol]!;
    }
  }
}
