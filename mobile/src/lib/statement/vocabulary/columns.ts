import { plainHeading } from '@stock-research/market/table/table';
import { plainWords, spellingsOf, wordPattern } from './words';

/** The headings of each kind of column, best first. Case, accents, spaces and punctuation do not count. */
const HEADINGS = {
  date: `trade date, t/d, transaction date, date of transaction, execution date, executed at, executed, filled time,
    fill date, exec time, execution time, trade time, deal date, activity date, run date, purchase date, date acquired,
    handelstag, handelsdatum, ausführungsdatum, ausführungstag, schlusstag, handelsdag, affärsdag, handelsdato,
    kauppapäivä, transactiedatum, transaktionsdatum, date d'opération, date opération, date de l'opération,
    date d'exécution, fecha operación, fecha de operación, data operazione, data do negócio, data transakcji,
    date, date time, datum, fecha, data, dato, päivämäärä, dátum, timestamp, time stamp, transaction time,
    date and time, datum und uhrzeit, date et heure, data e ora, fecha y hora, buchungstag, buchtag, buchungsdatum, buchung,
    booking date, posting date, post date, posted date, entry date, effective date, process date, bokföringsdag,
    bogføringsdag, bokføringsdag, kirjauspäivä, boekdatum, operazione, pay date, payment date, paid date, created at,
    created, completed date, order date, time, zeit, czas, settle date, settlement date, value date, valutadatum,
    wertstellung, date valeur, fecha valor, data valuta, valuta, report date, day`,
  time: `time, trade time, execution time, uhrzeit, zeit, tijd, heure, hora, ora, czas, tid`,
  action: `buy/sell, b/s, side, kauf/verkauf, koop/verkoop, achat/vente, sens, segno, action, transaction type,
    trans type, txn type, trans code, transaction code, activity type, activity, type, transaction, transactions,
    operation, operation type, event, event type, entry type, record type, type of transaction, trade type, way,
    direction, kind, transaction kind, order side, category, typ, transaktion, transaktionen, transaktionsart,
    transaktionstyp, transaktionstype, transaksjonstype, typ av transaktion, tapahtumatyyppi, geschäftsart, umsatzart,
    buchungsart, vorgang, aktion, art, transactietype, type mutatie, soort, actie, acties, opération,
    type d'opération, nature, tipo, tipo operazione, causale, operazione, tipo de operación, operación,
    tipo de movimiento, tipo de transacción, movimentação, tipo de movimentação, operação, rodzaj, rodzaj operacji,
    typ transakcji, sub type, activity sub type, transaction sub type, order type`,
  symbol: `symbol, ticker, ticker symbol, stock symbol, security symbol, instrument symbol, symbol/cusip,
    symbol/cusip #, symbol/isin, yahoo symbol, instrument code, stock code, security code, asx code, epic, tidm,
    símbolo, simbolo, symbole, symbool, tickersymbol, kürzel, código de negociação, code, instrument, asset,
    base currency name, stock, security, security id, coin`,
  isin: `isin, isin code, code isin, codice isin, código isin, instrument isin, security isin, isin/wkn, wkn/isin,
    identifier, cusip, sedol, wkn, valor`,
  name: `security name, instrument name, investment name, asset name, fund name, stock name, company name,
    holding name, product name, security description, name, security, instrument, investment, product, produkt, produit,
    producto, prodotto, produto, company, fund, holding, stock, wertpapier, wertpapiername, bezeichnung, titel, titre,
    valeur, titolo, naam, fonds, nom, nombre, nome, värdepapper, värdepapper/beskrivning, værdipapirer, verdipapir,
    arvopaperi, market, title`,
  qty: `qty, quantity, filled qty, filled quantity, filled, executed quantity, shares, no. of shares, number of shares,
    share quantity, quantity #, units, number of units, no. of units, unit quantity, quantity transacted, stück,
    stückzahl, anzahl, menge, stück/nominal, nominal, nominale, aantal, quantité, qté, nombre, cantidad, títulos, número,
    participaciones, quantità, quantidade, antal, antall, määrä, liczba, ilość, počet, base amount, volume, volumen`,
  price: `price per share in account currency, purchase price, trade price, t. price, execution price, fill price,
    filled price, avg price, average price, avg fill price, price, unit price, price per share, price/share, share price,
    price per unit, unit cost, cost per share, cost/share, price at transaction, spot price at transaction,
    asset price, quote price, kurs, ausführungskurs, preis, stückpreis, koers, prijs, cours, prix, prix unitaire, precio,
    prezzo, prezzo unitario, preço, preço unitário, cotação, kurssi, cena, pris, quote, nav, rate`,
  amount: `net cash, net amount, net cash amount, net total, total net amount, amount net, net proceeds, net value,
    total amount, total, settlement amount, cash amount, cash flow, booked amount,
    transaction amount, total inclusive of fees and/or spread, amount, total cost, total value, total price, value, net, gesamtbetrag, gesamtpreis, endbetrag,
    ausmachender betrag, nettobetrag, betrag, umsatz, gesamt, wert, totaal, totaalbedrag, waarde netto, wert netto, boekingsbedrag, bedrag, mutatie,
    montant net, montant, mouvements, importe neto, importe total, importe, variación, importo netto, importo, importo euro,
    totale, variazioni, valor líquido, valor total, valor da operação, montante, valor, belopp, beløb, beløp, summa, kwota,
    zmiana, částka, änderung, change, cash`,
  gross: `gross amount, gross, gross value, gross proceeds, proceeds, principal amount, principal, trade value, trade money,
    consideration, subtotal, value, kurswert, bruttobetrag, wert, waarde, montant brut, valeur, controvalore, valore,
    importe bruto, valor, wartość, cost, cost basis`,
  moneyIn: `credit, credits, credit amount, money in, paid in, cash in, inflow, haben, gutschrift, eingang, crédit, abono,
    entrate, bij`,
  moneyOut: `debit, debits, debit amount, money out, paid out, cash out, outflow, soll, belastung, ausgang, débit, cargo,
    uscite, af`,
  fee: `fee, fees, commission, commissions, comm, fees & comm, comm/fee, commissions and fees, commission/fees,
    fees and/or spread, ib commission, brokerage, brokerage fee, transaction fee, transaction fees, transaction costs,
    transaction and/or third party fees, transaction and/or third, trading fee, fee amount, total fees, other fees, misc fees, reg fee, sec fee,
    finra fee, charges, costs, fx fee amount, fx fee, autofx fee, currency conversion fee, gebühr, gebühren, provision,
    kosten, spesen, entgelt, transaktionskosten, transaktionsgebühren, transactiekosten, frais, frais de courtage, courtage,
    comisión, comisiones, gastos, costes de transacción, commissioni, costi di transazione, comissão, taxas,
    corretagem, kurtage, kurtasje, avgift, totala avgifter, totale avgifter, samlede afgifter, kokonaiskulut, prowizja`,
  tax: `tax, taxes, withholding tax, withholding, tax withheld, tax amount, foreign tax, stamp duty, stamp duty reserve tax,
    french transaction tax, transaction tax, gst, steuer, steuern, quellensteuer, belasting, impôts, taxe, impuestos,
    retención, imposte, tasse, ritenuta, imposto, skatt, podatek`,
  currency: `account currency, settlement currency, cash currency, transaction currency, currency, currency code, ccy,
    currency primary, curr, währung, buchungswährung, transaktionsvaluta, devise du compte, devise, divisa, moneda, moeda, valuta, munt, valuutta, waluta, měna,
    trade currency, price currency`,
  balance: `cash balance, running balance, net cash balance, cash balance amount, balance, saldo, solde, kontostand`,
  rate: `exchange rate, fx rate, fx, conversion rate, wechselkurs, devisenkurs, wisselkoers, taux de change, tipo de cambio,
    tasso di cambio, cambio, taxa de câmbio, växelkurs, växlingskurs, valutakurs, vekslingskurs`,
  account: `account, account name, account number, account #, account no, account id, client account id, portfolio,
    portfolio name, konto, depot, rekening, compte, cuenta, conto, conta, salkku, account type`,
  kind: `asset class, asset category, asset type, security type, instrument type, product type, investment type,
    put/call, call or put, wertpapierart`,
  status: `status, state, order status, data discriminator, level of detail, statut, estado, stato`,
  description: `description, transaction description, details, detail, text description, narrative, beschreibung,
    buchungstext, buchungsinformationen, verwendungszweck, text, omschrijving, libellé, descripción, concepto, descrizione, descrição, beskrivning,
    beskrivelse, transaktionstext, transaksjonstekst, opis, popis`,
  note: `note, notes, comment, comments, memo, remarks, notiz, kommentar, opmerking, commentaire, nota, notas, komentarz`,
  ratio: `ratio, split ratio, verhältnis`,
  newSymbol: `new symbol, new ticker`,
  entryOrder: `entry order`,
  period: `period`,
  priceOrigin: `price origin`,
  marketPrice: `market price`,
  marketDate: `market date`,
  exDate: `ex date`,
  dividendShares: `dividend shares`,
  perShare: `per share`,
  reinvests: `reinvests`,
  until: `until`,
};

export type Role = keyof typeof HEADINGS;
export const ROLES = Object.keys(HEADINGS) as Role[];
/** Those that say how large a transaction is. */
export const SIZE_ROLES: readonly Role[] = ['qty', 'amount', 'gross', 'moneyIn', 'moneyOut'];

/** `rank` is the heading's place among those of its role, and lower is better. */
export interface Candidate {
  role: Role;
  rank: number;
}

const CANDIDATES = new Map<string, Candidate[]>();
for (const role of ROLES) {
  for (const [rank, name] of spellingsOf(HEADINGS[role]).map(plainHeading).entries()) {
    const known = CANDIDATES.get(name) ?? [];
    if (!known.some((other) => other.role === role)) CANDIDATES.set(name, [...known, { role, rank }]);
  }
}

/** For a heading that is not listed: the first of these that it has a word of decides. */
const KEYWORDS = (
  [
    [
      null,
      `balance, saldo, solde, current, market value, realized, realised, unrealized, gain*, profit*, pnl, p l, result*,
      accrued, orig*, underlying, eligible, limit, stop, pair, local*, lokale, id, percent*, expir*, strike, cumulative,
      running, remaining, dividend, ex, record, close, average cost`,
    ],
    ['date', 'date, *datum, fecha, data, dato, timestamp, datetime, time'],
    ['rate', 'exchange rate, fx rate, currency rate, *wechselkurs, taux'],
    [
      null,
      'asset currency, instrumentvaluta, instrument currency, fee currency, commission currency, devise du prix',
    ],
    ['currency', 'currency, ccy, *währung, *valuta, devise, divisa, moneda, moeda, waluta'],
    ['isin', 'isin, cusip'],
    ['symbol', 'symbol*, ticker*'],
    [
      'price',
      'price, per share, per unit, amount share, *preis, *kurs, *koers, prix, cours, precio, prezzo, preço, cena',
    ],
    [
      'fee',
      'fee, fees, commission*, brokerage, *gebühr*, *kosten, frais, comisión, comisiones, commissioni, courtage, costes, costi, *avgift*',
    ],
    ['tax', 'tax, taxes, *steuer, *steuern, *belasting'],
    [
      'qty',
      'quantity, qty, shares, units, *anzahl, stück*, aantal, quantité, cantidad, quantità, quantidade, antal',
    ],
    ['gross', 'gross, brut*, principal'],
    [
      'amount',
      'amount, total, value, net, *betrag, *bedrag, montant, importe, importo, *belopp, *beløb, *beløp, valor',
    ],
    ['description', 'description, details, *text, *beschreibung, narrative'],
    ['name', 'name, security, investment, instrument, fund, product, wertpapier*'],
  ] as [Role | null, string][]
).map(([role, list]) => ({ role, pattern: wordPattern(list) }));

const MAX_HEADING_LENGTH = 60;
const ASIDE = /\(.*\)|\[.*\]|\b(in|en|em|i|w) [A-Z]{3}$|\b[A-Z]{3}$/g;
/** A heading known only by one word comes after the listed ones, but a date before those of payment and settlement. */
export const GUESSED = 1000;
const GUESSED_DATE = CANDIDATES.get('paydate')![0]!.rank - 0.5;

function guessed(heading: string): Candidate[] {
  const words = plainWords(heading);
  const role = KEYWORDS.find(({ pattern }) => pattern.test(words))?.role;
  if (!role || words.split(' ').length > (role === 'fee' ? 8 : 5)) return [];
  return [{ role, rank: role === 'date' && !/settl|val|r.?glement/.test(words) ? GUESSED_DATE : GUESSED }];
}

/** What a heading may stand for. A unit or currency beside it, as in `Amount (EUR)`, makes no difference. */
export function candidatesFor(heading: string): Candidate[] {
  if (heading.length > MAX_HEADING_LENGTH || /%|\bbps\b/i.test(heading)) return [];
  const exact = CANDIDATES.get(plainHeading(heading));
  if (exact) return exact;
  const bare = CANDIDATES.get(plainHeading(heading.trim().replace(ASIDE, '')));
  // `Currency (Total)` is the currency of one column, not of the row.
  const known = bare?.filter(({ role }) => role !== 'currency');
  return known?.map(({ role, rank }) => ({ role, rank: rank + 0.5 })) ?? guessed(heading);
}
