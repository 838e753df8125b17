import { replay } from '../../ledger';
import { accepted, deposit } from '../../ledger/testing/build';
import { planChange } from '../../ledgerChange/planChange';
import { applyChanges, NO_RECORDS } from '../../records/changes';
import { transactionSchema } from '../../records/transaction';
import { flatHistory, SYMBOL } from '../../splits/testing/market';
import { dueDividends } from '../dueDividends';

export const [JAN, MAR, APR, MAY] = ['2024-01-02', '2024-03-01', '2024-04-01', '2024-05-01'];
export const paying = (amount, ...dates) => dates.map((date) => ({ date, amount }));
export const MONTHLY = { ...flatHistory(50, []), dividends: paying(0.5, MAR, APR, MAY) };

let lastId = 0;

/** A portfolio with 10,000 in cash, changed through the planner as the app changes it. */
export function portfolio(setting = 'cash', history: object | null = MONTHLY) {
  const me = {
    history,
    records: { ...NO_RECORDS, settings: { ...NO_RECORDS.settings, dividends: setting } },
    context: () => ({
      records: me.records,
      ledger: accepted(replay(me.records.transactions, 'USD')),
      factsOf: (symbol) => (symbol === me.history?.symbol ? { history: me.history } : {}),
      newId: () => `new-${++lastId}`,
    }),
    save(draft) {
      const plan = planChange(draft, me.context());
      accepted(plan.preview);
      plan.change.put.transactions.forEach((tx) => transactionSchema.parse(tx));
      me.records = applyChanges(me.records, [plan.change]);
      return plan;
    },
    put: (...transactions) => me.save({ put: { transactions } }),
    remove: (tx) => me.save({ remove: { transactions: [tx.id] } }),
    catchUp: () => me.save({ recheck: [SYMBOL] }),
    rows: (type) =>
      me
        .context()
        .ledger.rows.map((row) => row.tx)
        .filter((tx) => tx.type === type),
    paid: () => me.rows('dividend').map(({ date, amount }) => `${date} ${amount}`),
    due: () =>
      dueDividends(me.context()).map(
        ({ row, declined }) => `${row.date} ${row.amount}${declined ? ' declined' : ''}`,
      ),
    held: () => `${me.context().ledger.current.positions.get(SYMBOL)?.qty ?? 0}`,
  };
  me.put(deposit(JAN, 10_000));
  return me;
}
