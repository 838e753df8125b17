import { plainHeading, type Table } from '@stock-research/market/table/table';

/** Headings as people write them, best first, with `|` between them. */
const headings = (...lists: string[]): string[] =>
  lists.join('|').split('|').map(plainHeading).filter(Boolean);

const ADJUSTED_CLOSE = headings(
  'Adj Close|Adjusted Close|Close Adjusted|Close Adj|5. adjusted close',
  'Bereinigter Schlusskurs|Berichtigter Kurs|Clôture ajustée|Cours de clôture ajusté|Cierre ajustado',
  'Chiusura aggiustata|Chiusura rettificata|Fechamento ajustado|Fecho ajustado|Aangepaste slotkoers',
);

export const PRICE_COLUMNS = {
  date: headings(
    'Date|Datetime|Timestamp|Trade Date|As Of|As Of Date|NAV Date|Price Date|Valuation Date',
    'Datum|Stichtag|Fecha|Data|Dato|Päivämäärä|Pvm|Tarih|Дата|Ημερομηνία|Day|Time|Unnamed: 0',
  ),
  time: headings('Time'),
  open: headings(
    'Open|Open Price|1. open|Erster|Eröffnung|Eröffnungskurs|Ouverture|Ouv.|Apertura|Abertura|Opening',
    'Openingskoers|Otwarcie|Öppen|Öppningskurs|Åben|Åpning|Avaus|Otevření|Nyitó|Deschidere|Откр.|Άνοιγμα',
  ),
  high: headings(
    'High|High Price|2. high|Hoch|Tageshoch|Plus Haut|Máximo|Máxima|Massimo|Hoog|Hoogste|Najwyższy|Max.',
    'Högst|Högsta|Høj|Høy|Ylin|Maximum|Макс.|Υψηλό',
  ),
  low: headings(
    'Low|Low Price|3. low|Tief|Tagestief|Plus Bas|Mínimo|Mínima|Laag|Laagste|Najniższy|Min.',
    'Lägst|Lägsta|Lav|Alin|Minimum|Мин.|Χαμηλό',
  ),
  close: [
    ...headings(
      'Close|Close/Last|Close Price|Closing Price|4. close|Last|Last Price',
      'Schlusskurs|Schluss|Zuletzt|Clôture|Cours de clôture|Dernier|Cierre|Chiusura|Fechamento|Fecho|Último',
      'Slotkoers|Slot|Laatste|Zamknięcie|Kurs zamknięcia|Ostatnio|Stängningskurs|Slutkurs|Senaste|Lukkekurs',
      'Sidste|Sluttkurs|Siste|Päätöskurssi|Viimeisin|Závěr|Poslední|Záró|Záróár|Închidere|Kapanış|Закрытие',
      'Κλείσιμο|Price|Kurs|Cours|Precio|Prezzo|Preço|Cotação|Koers|Kurz|Cena|Árfolyam|Цена',
      'NAV|NAV per Share|Net Asset Value|Unit Price|Nettoinventarwert|Anteilswert|Rücknahmepreis',
      'Valeur liquidative|Valor liquidativo|Valore quota|Intrinsieke waarde',
    ),
    ...ADJUSTED_CLOSE,
  ],
  adjClose: ADJUSTED_CLOSE,
  volume: headings(
    'Volume|Vol.|5. volume|6. volume|Stuecke|Stücke|Volumen|Wolumen|Volym|Volum|Objem|Объём|Όγκος',
  ),
  dividend: headings(
    'Dividends|Dividend|Dividend Amount|divCash|Ex-Dividend|Ex-Dividends|7. dividend amount',
    'Dividende|Dividenden|Dividendes|Ausschüttung|Dividendo|Dividendos|Dividendi|Dywidenda|Utdelning',
  ),
  /** Beside this column the prices are as traded. */
  splitFactor: headings('Split Coefficient|splitFactor|Split Ratio|8. split coefficient'),
  /** Beside this column the prices and dividends are already adjusted, unless they jump. */
  stockSplits: headings('Stock Splits'),
  symbol: headings('Symbol|Ticker'),
};

export type PriceColumn = keyof typeof PRICE_COLUMNS;
export type PriceTable = Table<PriceColumn>;

/** What a file's columns say about the meaning of its closes. */
export interface Layout {
  /** It has an adjusted close beside the close. */
  adjClose: boolean;
  dividends: boolean;
  /** Its only close counts dividends, unless a split shows it to be as traded. */
  closeCountsDividends: boolean;
  splitColumn: 'splitFactor' | 'stockSplits' | null;
}

export function layoutOf({ columns, headings: written }: PriceTable): Layout {
  const has = (column: PriceColumn): boolean => columns[column] !== undefined;
  const isOnlyAdjClose = columns.close === columns.adjClose;
  // As yfinance writes by default.
  const isAutoAdjusted =
    !has('adjClose') &&
    has('stockSplits') &&
    plainHeading(written[columns.dividend ?? -1] ?? '') === 'dividends';
  return {
    adjClose: has('adjClose') && !isOnlyAdjClose,
    dividends: has('dividend'),
    closeCountsDividends: isOnlyAdjClose || isAutoAdjusted,
    splitColumn: (['splitFactor', 'stockSplits'] as const).find(has) ?? null,
  };
}
