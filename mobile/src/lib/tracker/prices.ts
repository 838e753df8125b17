import { addDays, type Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { type Ledger, positionsOn, type Pricing } from '../ledger';
import { latestName, plannedNames, renamesOf } from '../ledger/renames';
import { Decimal } from '../money';
import type { Target, Weight } from '../records/target';
import { ledgerQuestion } from '../splits/questions';
import { closeInLedgerShares } from '../splits/ledgerShares';
import { type SplitRecords, symbolBook } from '../splits/symbolBook';
import type { PortfolioOnDay, Price } from './measure';
import { underNames, versionAt, versionsOf } from './versions';

type MissingPrice = Exclude<Pricing, { status: 'priced' }>;
export type DayPricing = ({ status: 'priced' } & Price) | MissingPrice;

/** The portfolio at the end of `date`, or as it stands where no date is given. */
export function portfolioOn(ledger: Ledger, date?: Day): PortfolioOnDay {
  const { cash, positions, period } =
    date === undefined ? { ...ledger.current, period: -1 } : positionsOn(ledger, date);
  return { period, cash, holdings: [...positions.values()], currency: ledger.currency };
}

/** The target's current weights, under the ledger's latest names. */
export function targetNow(ledger: Ledger, target: Target): Weight[] {
  return underNames(versionsOf(target).at(-1)!, plannedNames(ledger));
}

/** The target's weights on `date`, under the names that the portfolio of that day held them by. */
export function targetOn(ledger: Ledger, target: Target, date: Day, portfolio: PortfolioOnDay): Weight[] {
  const period = ledger.periods.at(portfolio.period ?? -1);
  const [renames, nameOf] = [renamesOf(ledger, period), plannedNames(ledger, period)];
  const held = portfolio.holdings.map(({ symbol }) => symbol);
  return underNames(versionAt(target, { date }), (symbol, since) => {
    const latest = nameOf(symbol, since);
    const heldAs = held.filter((own) => latestName(renames, own, addDays(date, 1)) === latest);
    return heldAs.includes(symbol) ? symbol : (heldAs[0] ?? latest);
  });
}

/** Each holding's close on `date`, in the shares that the ledger held then. */
export function priceAtClose(
  { holdings, currency, period }: PortfolioOnDay,
  date: Day,
  records: SplitRecords,
  histories: ReadonlyMap<string, History>,
): Map<string, DayPricing> {
  function pricingOf(symbol: string): DayPricing {
    const history = histories.get(symbol);
    if (!history) return { status: 'noPrice' };
    if (history.currency !== currency) return { status: 'noPrice', currency: history.currency };
    const book = symbolBook(records, symbol, period);
    if (ledgerQuestion(book, { history })) return { status: 'checkSplit' };
    const found = closeInLedgerShares(history, book, date);
    return found
      ? { status: 'priced', price: new Decimal(found.close), asOf: found.day }
      : { status: 'noPrice' };
  }
  return new Map(holdings.map(({ symbol }) => [symbol, pricingOf(symbol)]));
}

export function usablePrices(pricings: ReadonlyMap<string, DayPricing>): Map<string, Price> {
  const prices = new Map<string, Price>();
  for (const [symbol, pricing] of pricings) {
    if (pricing.status === 'priced') prices.set(symbol, pricing);
  }
  return prices;
}
