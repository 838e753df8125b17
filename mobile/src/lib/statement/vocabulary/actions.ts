import { plainWords, wordPattern } from './words';

/** Only the app's own export has these. */
export const OWN_MEANINGS: readonly string[] = [
  'reset',
  'declinedSplit',
  'declinedDividend',
  'statementSpan',
];

/** `trade` and `transfer` take their direction from the row's signs. */
export const MEANINGS = [
  ...(['buy', 'sell', 'trade', 'dividend', 'reinvest', 'interest', 'fee', 'tax'] as const),
  ...(['deposit', 'withdraw', 'transfer', 'split', 'rename', 'writeOff'] as const),
  ...(['derivative', 'bond', 'corporateAction', 'exchange', 'other', 'nothing'] as const),
  ...(['reset', 'declinedSplit', 'declinedDividend', 'statementSpan'] as const),
];
export type Meaning = (typeof MEANINGS)[number];

const BUY = `buy, bought, purchase, purchased, purchases, kauf, *kauf, koop, aankoop, achat*, compra, compras, acquisto,
  köp, köpt, køb, købt, kjøp, kjøpt, osto, kupno, zakup, nákup, sparplan*, savings plan, souscription, suscripción,
  sottoscrizione, zeichnung, open position, ^b$, ^bot$`;
const SELL = `sell, sold, sale, sales, *verkauf, verkoop, vente*, venta, vendita, venda, sälj, sålt, salg, solgt, myynti,
  sprzedaż, prodej, rachat, reembolso, vende, position closed, close position, ^s$, ^sld$`;

/** The first rule that fits decides, so the narrow ones come before the broad. */
const RULES: [Meaning, string][] = [
  ['declinedSplit', 'declined split'],
  ['declinedDividend', 'declined dividend'],
  ['statementSpan', '^statement$'],
  ['reset', '^reset$'],
  [
    'nothing',
    `monthly statement, tax certificate, accrual*, opening balance, closing balance, beginning balance, ending balance,
    sweep in, sweep out, cash sweep, sweep transfer, money market sweep, mark to market, closed lot, open positions,
    transaction fees$, ^balance$, ^bal$, anfangssaldo, endsaldo`,
  ],
  [
    'derivative',
    `sell to open, sold to open, buy to close, bought to close, sell short, short sale, sold short, ^short$, ^ss$, ^bc$,
    buy to cover, bought to cover, ^cover$, opening transaction, closing transaction, option,
    options, expired, expiration, assigned, assignment, exercise, exercised, bto, stc, sto, btc$, oexp, oasgn, oexcs, cfd,
    futures, swap`,
  ],
  ['corporateAction', 'in lieu of frac*, cash in lieu, cil'],
  [
    'dividend',
    'tax exempt*, tax free, non taxable, in lieu of dividend*, payment in lieu, net of tax, after tax',
  ],
  [
    'tax',
    `tax, taxes, withholding, withheld, wht, nra, dtax, stamp duty, sdrt, vat, *steuer, *steuern, *steuerung, *steuerer*, kest,
    vorabpauschale, solidaritätszuschlag, *belasting*, impôt*, taxe, prélèvement forfaitaire, prélèvements sociaux, retenue, impuesto*, retención,
    imposta, imposte, ritenuta, rit, bollo, imposto*, irrf, *skatt, *skat, ennakonpidätys, lähdevero, podatek, daň`,
  ],
  [
    'fee',
    `fee, fees, commission*, charge, charges, expense*, afee, dfee, ^gold$, margin interest, debit interest, mint,
    *gebühr*, *kosten, *entgelt*, provision*, spesen, frais, courtage, droits de garde, comisión, comisiones, coste, costes,
    gastos, costi, spese, comissão, comissões, custo, custos, tarifa, tarieven, *avgift*, *gebyr*, kurtage, palkkio, prowizja, opłata,
    poplatek`,
  ],
  [
    'exchange',
    `forex, fx, currency exchange, currency conversion, devisen*, währungswechsel, valuta creditering,
    valuta debitering, *växling, *veksling, de divisa, opération de change, cambio valuta`,
  ],
  ['reinvest', '*reinvest*, rei, drip, drp, wiederanlage, herbeleg*, herinvest*, reinversión'],
  ['split', '*split, splits, spl, spr, splitsing, frazionamento, desdobramento, grupamento, regroupement'],
  [
    'rename',
    'rename, renamed, name change, symbol change, ticker change, change of symbol, namensänderung, namnbyte',
  ],
  ['writeOff', 'write off, written off, worthless, wertlos*'],
  [
    'corporateAction',
    `merger, mergers, mrgs, mrgc, spin off, spun off, soff, reorg*, corporate action*, corp action, conversion, conv,
    tender, stock div*, share dividend, scrip, sdiv, bonus shares, rights, acquisition, liquidation, return of capital,
    delisting, fusion, fusie, fusione, fusión, umtausch, kapitalmaßnahme, abspaltung, bezugsrecht*, byte`,
  ],
  ['withdraw', 'normal distribution, early distribution, premature distribution, ira distribution'],
  ['bond', 'redemption, maturity, matured, tilgung, fälligkeit'],
  [
    'dividend',
    `*dividend*, div, divs, cdiv, mdiv, qdiv, distribution*, cap gain*, capital gain*, scap, lcap, ^property$,
    property income, ausschüttung*, ertrag*, fondsertrag, kapitalertrag, erträge, utdelning, udbytte, utbytte, osinko, dywidend*, provent*,
    rendimento*, juros sobre capital, ^coupons$, divident`,
  ],
  [
    'interest',
    `interest, interests, int, slip, lending, coupon, *zins*, rente, creditrente, debetrente, renter, intérêt*, interés, intereses, interessi, cedola,
    cupón, juros, *ränta, korko, odsetki, úrok*`,
  ],
  ['sell', SELL],
  ['buy', BUY],
  [
    'withdraw',
    `withdraw*, wdl, transfer out, transferred to, wire out, wire sent, outbound, cash out, check paid, funds paid, disbursement,
    payout, removal, card debit, debit card, card payment, bill pay*, auszahlung, entnahme, auslieferung, opname,
    terugstorting, onttrekking, retrait, retirada, retiro, prelievo, levantamento, saque, resgate, uttag, hævning, uttak, nosto,
    wypłata, výběr`,
  ],
  [
    'deposit',
    `deposit*, dep, top up, contribution*, contr, contrib, transfer in, transferred from, wire in, wire received, inbound, cotisation, cash in, check received,
    funds received, funding, einzahlung, einlage, einlieferung, storting, dépôt, versement, ingreso, depósito,
    versamento, conferimento, aporte, insättning, indbetaling, innskudd, talletus, wpłata, vklad`,
  ],
  [
    'trade',
    `trade, trades, trd, order, fill, execution, exch trade, portfolio transaction, handel, transactie, ^trading$`,
  ],
  [
    'transfer',
    `transfer*, trnsfr, tfr, xfer, wire, ach, eft, rtp, itrf, acat*, journal*, jnl*, money link, money movement, payment, sepa, direct debit, prélèvement, rollover, stock plan, vest, vested, vesting, ^release$, direct credit, ^debit$, receipt*, send, sent,
    rec, received, receive, deliver*, *überweisung, übertrag, umbuchung, lastschrift, overboeking, virement,
    traspaso, bonifico, giroconto, *överföring, *overførsel, przelew`,
  ],
  [
    'other',
    `adjustment, adj, other, misc, miscellaneous, correction*, convert, credit, debit, rebate, refund, bonus, promotion*, courtesy, reward*,
    cashback, gift, staking, storno, korrektur, sonstige*, övrigt`,
  ],
];

const PATTERNS = RULES.map(([meaning, list]) => ({ meaning, pattern: wordPattern(list) }));
const CHARGES = PATTERNS.filter(({ meaning }) => meaning === 'tax' || meaning === 'fee');
const SIDES = PATTERNS.filter(({ meaning }) => meaning === 'sell' || meaning === 'buy');
const CASH_MOVES = PATTERNS.filter(({ meaning }) => meaning === 'withdraw' || meaning === 'deposit');
const DEPOSITS = PATTERNS.filter(({ meaning }) => meaning === 'deposit');
const OPENING_WORDS = /^(?:you |market |limit )?(\S+)( \S+)?/;

/** What the words of an action say, and which of them say it. */
export function meaningOf(action: string): { meaning: Meaning; word: string } | undefined {
  const words = plainWords(action);
  const fitting = (text: string, rules = PATTERNS): ReturnType<typeof meaningOf> => {
    const rule = rules.find(({ pattern }) => pattern.test(text));
    return rule && { meaning: rule.meaning, word: rule.pattern.exec(text)![0] };
  };
  const found = fitting(words);
  if (found?.meaning === 'derivative' || found?.meaning === 'nothing') return found;
  // "Deposits & Withdrawals" names both ways, and leaves it to the sign.
  if (found?.meaning === 'withdraw' && fitting(words, DEPOSITS)) return { ...found, meaning: 'transfer' };
  // What follows "Bought" is a name, which may hold any word: "Bought High Dividend Tax-Managed Fund".
  const [, first = '', second = ''] = OPENING_WORDS.exec(words) ?? [];
  const side = first.length > 1 && !fitting(first + second, CHARGES) ? fitting(first, SIDES) : undefined;
  const isTrade = found?.meaning === 'buy' || found?.meaning === 'sell';
  return side ?? (isTrade ? fitting(first, CASH_MOVES) : undefined) ?? found;
}
