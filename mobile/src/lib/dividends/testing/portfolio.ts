import { deposit } from '../../ledger/testing/build';
import { Investor } from '../../ledgerChange/testing/investor';
import { flatHistory, SYMBOL } from '../../splits/testing/market';
import { dueDividends } from '../dueDividends';

export const [JAN, MAR, APR, MAY] = ['2024-01-02', '2024-03-01', '2024-04-01', '2024-05-01'];
export const paying = (amount, ...dates) => dates.map((date) => ({ date, amount }));
export const MONTHLY = { ...flatHistory(50, []), dividends: paying(0.5, MAR, APR, MAY) };

class Portfolio extends Investor {
  set history(history) {
    this.histories = history ? [history] : [];
  }

  held = () => this.sharesOf(SYMBOL);
  paid = () => this.rows('dividend').map(({ date, amount }) => `${date} ${amount}`);
  due = () =>
    dueDividends(this.context()).map(
      ({ row, declined }) => `${row.date} ${row.amount}${declined ? ' declined' : ''}`,
    );
}

/** A portfolio with 10,000 in cash, on a market of one symbol. */
export function portfolio(dividends = 'cash', history: object | null = MONTHLY) {
  const me = new Portfolio([], { dividends });
  me.history = history;
  me.put(deposit(JAN, 10_000));
  return me;
}
