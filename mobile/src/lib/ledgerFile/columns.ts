/** In the order that an export has them. The first name of each is its heading there, bar punctuation. */
export const LEDGER_COLUMNS = {
  date: ['date', 'tradedate', 'transactiondate'],
  type: ['type', 'transactiontype', 'action', 'side'],
  symbol: ['symbol', 'ticker'],
  qty: ['qty', 'quantity', 'shares'],
  price: ['price', 'unitprice', 'pricepershare'],
  fee: ['fee', 'fees', 'commission'],
  amount: ['amount'],
  ratio: ['ratio', 'splitratio'],
  currency: ['currency'],
  note: ['note', 'notes', 'comment', 'memo'],
  entry_order: ['entryorder'],
  price_origin: ['priceorigin'],
  market_price: ['marketprice'],
  market_date: ['marketdate'],
  new_symbol: ['newsymbol'],
  ex_date: ['exdate'],
  dividend_shares: ['dividendshares'],
  per_share: ['pershare'],
  reinvests: ['reinvests'],
  until: ['until'],
  period: ['period'],
} as const;

export type LedgerColumn = keyof typeof LEDGER_COLUMNS;

/** The type of a row that is no transaction: it keeps a reported split that the user removed from coming back. */
export const DECLINED_SPLIT = 'declined split';
