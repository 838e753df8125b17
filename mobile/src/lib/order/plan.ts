import type { Day } from '@stock-research/market/day';
import type { Ledger } from '../ledger';
import { type ChangePlan, planChange } from '../ledgerChange/planChange';
import type { RowDraft } from '../records/collections';
import type { Trade } from '../records/transaction';
import { isSplitLike } from '../splits/agreement';
import { type JoinContext, recordableSplits } from '../splits/joinSplits';
import { ledgerQuestion, suspectQuestions } from '../splits/questions';
import { priceAfterSplit } from '../splits/settle';
import { symbolBook } from '../splits/symbolBook';
import { closeFill, type Fill, type FillResult, quoteFill } from './fill';
import { type DepositMove, depositToMove } from './review';
import { doubtPrice, type PriceDoubt } from './typedPrice';

export type OrderTerms = Pick<Trade, 'type' | 'symbol' | 'date' | 'qty' | 'price' | 'fee'> & { note: string };

export interface OrderContext extends JoinContext {
  today: Day;
  now: number;
  sample: boolean;
}

/** What the user has said about a price that is off by a split-like ratio. `later` leaves the question open on the holding. */
export type SharesAnswer = 'asTyped' | 'todaysShares' | 'later';

/** All that the sheet knows besides its fields. */
export interface OrderChoices {
  id: string;
  editing?: Trade;
  /** Set while the price field holds a fill. */
  fill?: Fill;
  answer?: SharesAnswer;
  movesDeposit: boolean;
  moneyFirst?: boolean;
}

/** What keeps an order that replay may accept from being saved. */
type Obstacle =
  | 'otherCurrency'
  /** A backdated price may be in other shares, or from before a suspected split, and the user has not said. */
  | 'needsAnswer'
  /** Selling a holding marked "check split" would realize the split as a gain or a loss. */
  | 'checkSplit';

export interface OrderPlan extends ChangePlan {
  trade: Trade;
  obstacle?: Obstacle;
  /** Part of the change where the user chose it, else on offer. */
  depositMove?: DepositMove;
}

/** What "Use quote" would fill from the market data at hand, or undefined with none. */
export function marketFill(
  symbol: string,
  date: Day,
  context: OrderContext,
  cached = false,
): FillResult | undefined {
  const { quote, history } = context.factsOf(symbol);
  const book = symbolBook(context.records, symbol);
  const terms = { currency: context.ledger.currency, date, sample: context.sample, cached };
  if (date >= context.today) return quote && quoteFill(quote, book, { ...terms, history, now: context.now });
  return history && closeFill(history, book, { ...terms, quote });
}

/** The currency that bars a trade in this symbol. A trade that is already recorded can still be edited. */
export function foreignCurrencyOf(
  symbol: string,
  editing: Trade | undefined,
  { factsOf, ledger }: OrderContext,
): string | undefined {
  if (editing?.symbol === symbol) return undefined;
  const { quote, history } = factsOf(symbol);
  const currency = quote?.currency ?? history?.currency;
  return currency === ledger.currency ? undefined : currency;
}

type PriceTerms = Pick<OrderTerms, 'symbol' | 'date' | 'price'>;

function isSameDay(terms: PriceTerms, editing: Trade | undefined): editing is Trade {
  return editing?.symbol === terms.symbol && editing.date === terms.date;
}

/** An edit that leaves symbol, date and price alone keeps what the trade says of its price. */
export function keepsPrice(terms: PriceTerms, editing: Trade | undefined): boolean {
  return isSameDay(terms, editing) && Number(editing.price) === Number(terms.price);
}

export interface TypedPriceCheck {
  market: Fill;
  doubt: PriceDoubt | null;
}

/** Compares a newly typed price with the market's for that day, where that is known. */
export function checkTypedPrice(
  terms: PriceTerms,
  { fill, editing }: Pick<OrderChoices, 'fill' | 'editing'>,
  context: OrderContext,
): TypedPriceCheck | undefined {
  if (fill || keepsPrice(terms, editing)) return undefined;
  const result = marketFill(terms.symbol, terms.date, context);
  return result?.ok ? { market: result.fill, doubt: doubtPrice(terms.price, result.fill) } : undefined;
}

type PriceFields = Pick<Trade, 'origin' | 'marketPrice' | 'marketDay'>;

function priceFields(
  terms: OrderTerms,
  choices: OrderChoices,
  check: TypedPriceCheck | undefined,
): PriceFields {
  const { fill, editing, answer } = choices;
  const marketOf = ({ marketPrice, marketDay }: PriceFields): PriceFields => ({ marketPrice, marketDay });
  if (fill) return fill.fields;
  if (editing && keepsPrice(terms, editing)) return { origin: editing.origin, ...marketOf(editing) };

  const origin = { kind: 'typed' } as const;
  const doubt = check?.doubt;
  if (check && doubt?.kind === 'todaysShares' && answer === 'todaysShares') {
    const { marketPrice, marketDay } = check.market.fields;
    return { origin, marketPrice: priceAfterSplit(marketPrice, doubt.ratio), marketDay };
  }
  if (answer === 'later') return { origin };
  const isInDoubt = check && !answer && isSplitLike(Number(terms.price) / Number(check.market.fields.price));
  if ((!check || isInDoubt) && isSameDay(terms, editing)) return { origin, ...marketOf(editing) };
  // An old quote may itself be from before the split that the typed price hints at.
  const isUnreliable = isInDoubt && check.market.ageInDays !== undefined;
  return check && !isUnreliable ? { origin, ...marketOf(check.market.fields) } : { origin };
}

/** The ledger that shortcuts size against: with the symbol's reported splits that are still to be recorded. */
export function ledgerWithSplits(symbol: string, context: JoinContext): Ledger {
  const { preview } = planChange({ recheck: [symbol] }, context);
  return preview.ok ? preview.ledger : context.ledger;
}

/** The order as it would be saved, and what that would do. */
export function planOrder(terms: OrderTerms, choices: OrderChoices, context: OrderContext): OrderPlan {
  const { type, symbol, date, qty, price, fee, note } = terms;
  const figures = { type, symbol, date, qty, price, fee };
  const check = checkTypedPrice(terms, choices, context);
  const draft = { id: choices.id, ...figures, ...priceFields(terms, choices, check), ...(note && { note }) };
  const planWith = (...others: RowDraft[]): ChangePlan =>
    planChange({ put: { transactions: [draft, ...others] } }, context, choices);

  const alone = planWith();
  const put = alone.change.put!.transactions!;
  const trade = put[0] as Trade;
  const lacksCash =
    !alone.preview.ok && alone.preview.refusal.code === 'notEnoughCash' && trade.type === 'buy';
  const depositMove = lacksCash ? depositToMove(context.ledger, trade, { put }) : undefined;
  const plan = depositMove && choices.movesDeposit ? planWith(depositMove.to) : alone;
  return { ...plan, trade, depositMove, obstacle: obstacleTo(trade, choices, check, context) };
}

function obstacleTo(
  { type, symbol, date }: Trade,
  { editing, answer }: OrderChoices,
  check: TypedPriceCheck | undefined,
  context: OrderContext,
): Obstacle | undefined {
  if (foreignCurrencyOf(symbol, editing, context)) return 'otherCurrency';
  if (type === 'sell' && !editing && context.ledger.current.positions.has(symbol)) {
    const doubt = ledgerQuestion(symbolBook(context.records, symbol), context.factsOf(symbol));
    if (doubt && recordableSplits([symbol], context).length === 0) return 'checkSplit';
  }
  const { history } = context.factsOf(symbol);
  if (history && suspectQuestions(history, date).length > 0) return 'needsAnswer';
  return check?.doubt && check.doubt.kind !== 'far' && !answer ? 'needsAnswer' : undefined;
}
