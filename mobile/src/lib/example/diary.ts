import type { Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { emptyLedger, type Ledger } from '../ledger';
import { planChange } from '../ledgerChange/planChange';
import { Decimal, grossOf } from '../money';
import { marketFill, type OrderContext } from '../order/plan';
import type { RebalancePortfolio } from '../rebalance/types';
import { NO_RECORDS } from '../records/changes';
import type { Change, Records, RowDraft } from '../records/collections';
import type { Settings } from '../records/settings';
import type { Target } from '../records/target';
import type { TrackerEntry } from '../records/trackerEntry';
import type { Trade } from '../records/transaction';
import { checkChange } from '../rules/checkChange';
import { measureDrift } from '../tracker/measure';
import { portfolioOn, priceAtClose, usablePrices } from '../tracker/prices';

type Without<Row, Key extends string> = Row extends unknown ? Omit<Row, Key> : never;
type TradeTerms = Pick<Trade, 'type' | 'symbol' | 'date' | 'qty' | 'fee' | 'note'>;

export interface Market {
  histories: ReadonlyMap<string, History>;
  today: Day;
  sample: boolean;
}

/** The example's records as they grow. Each step passes the planner and the rules that an investor's own would. */
export class Diary {
  records: Records;
  ledger: Ledger;
  private lastId = 0;

  constructor(
    private readonly market: Market,
    settings: Settings,
  ) {
    this.records = { ...NO_RECORDS, settings };
    this.ledger = emptyLedger(settings.baseCurrency);
  }

  readonly newId = (): string => `example-${++this.lastId}`;

  get context(): OrderContext {
    const { records, ledger, newId, market } = this;
    const factsOf: OrderContext['factsOf'] = (symbol) => ({ history: market.histories.get(symbol) });
    return { ...market, now: Date.parse(market.today), records, ledger, newId, factsOf };
  }

  save(change: Change): void {
    const result = checkChange(this, change);
    if (!result.ok) throw new Error(`The example was refused: ${JSON.stringify(result.refusal)}`);
    ({ records: this.records, ledger: this.ledger } = result);
  }

  /** Returns the rows' ids. */
  record(...rows: Without<RowDraft, 'id'>[]): string[] {
    const transactions = rows.map((row) => ({ id: this.newId(), ...row }));
    this.save(planChange({ put: { transactions } }, this.context).change);
    return transactions.map(({ id }) => id);
  }

  /** As "Use quote" fills it. Undefined in a gap of the history. */
  priceOn(symbol: string, date: Day): Pick<Trade, 'price'> | undefined {
    const result = marketFill(symbol, date, this.context);
    return result?.ok ? result.fill.fields : undefined;
  }

  /** For a day that has a price. */
  trade(terms: TradeTerms): Trade {
    const [id] = this.record({ ...terms, ...this.priceOn(terms.symbol, terms.date)! });
    return this.records.transactions.findLast((tx) => tx.id === id) as Trade;
  }

  log(target: Target, entry: Without<TrackerEntry, 'id' | 'seq' | 'targetId'>): void {
    const place = { id: this.newId(), seq: this.records.trackerEntries.length, targetId: target.id };
    this.save({ put: { trackerEntries: [{ ...place, ...entry }] } });
  }

  logDrift(target: Target, date: Day, text: string): void {
    const portfolio = portfolioOn(this.ledger, date);
    const prices = usablePrices(priceAtClose(portfolio, date, this.records, this.market.histories));
    const result = measureDrift(portfolio, prices, target.items, this.market.sample);
    if (result.status !== 'measured') return;
    this.log(target, {
      type: 'drift',
      date,
      text,
      driftPct: result.driftPct,
      measurement: result.measurement,
    });
  }

  /** What a rebalance starts from, for a day on which every symbol has a price. */
  pricedOn(date: Day): RebalancePortfolio {
    const { cash, holdings, currency } = portfolioOn(this.ledger, date);
    const symbols = [...this.market.histories.keys()];
    const prices = new Map(symbols.map((symbol) => [symbol, new Decimal(this.priceOn(symbol, date)!.price)]));
    const valued = holdings.map(({ symbol, qty }) => ({
      symbol,
      qty,
      value: grossOf(qty, prices.get(symbol)!, currency),
    }));
    return { currency, cash, prices, holdings: valued };
  }
}
