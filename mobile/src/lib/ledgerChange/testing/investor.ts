import assert from 'node:assert/strict';
import type { History } from '@stock-research/market/schemas';
import { replay } from '../../ledger';
import { heldSymbols } from '../../ledger/heldSymbols';
import { accepted } from '../../ledger/testing/build';
import { writeLedgerFile } from '../../ledgerFile/writeLedgerFile';
import { marketFill } from '../../order/plan';
import { dailyValues } from '../../performance/dailyValues';
import { reviewOf } from '../../performance/testing/account';
import { applyChanges, NO_RECORDS } from '../../records/changes';
import type { ChangeDraft, Records, RowDraft } from '../../records/collections';
import type { Settings } from '../../records/settings';
import { transactionSchema } from '../../records/transaction';
import { finish } from '../../slices';
import { answerHistory, statementsBySymbol } from '../../splits/answers';
import { ledgerQuestions } from '../../splits/questions';
import { reportedSplits } from '../../splits/reported';
import { type Told, tellSplits } from '../../splits/tellSplits';
import { type ImportChoices, NO_IMPORT_CHOICES, planImport } from '../../statement/plan/planImport';
import { read, TODAY } from '../../statement/testing/importText';
import { closesOf } from '../../valuation/pricing';
import { type ChangePlan, planChange } from '../planChange';

let lastId = 0;
const newId = () => `new-${++lastId}`;

/** Uses the ledger as the screens do, on a market of `histories` as their source gives them. */
export class Investor {
  records: Records;

  constructor(
    public histories: History[],
    settings: Partial<Settings> = {},
  ) {
    this.records = { ...NO_RECORDS, settings: { ...NO_RECORDS.settings, ...settings } };
  }

  get ledger() {
    return accepted(replay(this.records.transactions, this.records.settings.baseCurrency));
  }

  context() {
    const statements = statementsBySymbol(this.records);
    const answered = new Map(
      this.histories.map((history) => [
        history.symbol,
        answerHistory(history, statements.get(history.symbol)),
      ]),
    );
    const factsOf = (symbol: string) => ({ history: answered.get(symbol) });
    return { records: this.records, ledger: this.ledger, factsOf, newId };
  }

  save(draft: ChangeDraft): ChangePlan {
    const plan = planChange(draft, this.context());
    accepted(plan.preview);
    plan.change.put!.transactions!.forEach((tx) => transactionSchema.parse(tx));
    this.records = applyChanges(this.records, [plan.change]);
    return plan;
  }

  put = (...transactions: RowDraft[]) => this.save({ put: { transactions } });
  remove = ({ id }: { id: string }) => this.save({ remove: { transactions: [id] } });
  /** What the watcher does. */
  catchUp = () => this.save({ recheck: heldSymbols(this.ledger) });

  tell(symbol: string, ...told: Told[]) {
    return this.save(tellSplits(told, this.records, this.context().factsOf(symbol).history!));
  }

  /** What "Use quote" gives a trade on that day. */
  fill(symbol: string, date: string) {
    const result = marketFill(symbol, date, { ...this.context(), today: TODAY, now: 0, sample: false });
    assert(result?.ok, `${symbol} has no close on ${date}`);
    return result.fill.fields;
  }

  trade(type: 'buy' | 'sell', date: string, symbol: string, qty: number | string) {
    const trade = { id: newId(), type, date, symbol, qty: String(qty), fee: '0', ...this.fill(symbol, date) };
    this.put(trade);
    return trade;
  }

  import(text: string, choices: Partial<ImportChoices> = {}) {
    const context = this.context();
    const { ledger, records, factsOf } = context;
    const { contents } = read(text, { currency: ledger.currency, isCurrencyFixed: ledger.rows.length > 0 });
    const splits = contents!.securities.map(
      ({ symbol }) => [symbol, reportedSplits(factsOf(symbol))] as const,
    );
    const { draft } = finish(
      planImport(
        contents!,
        { ...NO_IMPORT_CHOICES, addDeposits: true, ...choices },
        {
          ledger,
          dismissals: records.dismissals,
          reportedSplits: new Map(splits),
          dividendsWith: (draft) => planChange(draft, context).dividends,
          notes: { deposit: 'needed', opening: 'opening' },
        },
      ),
    );
    return this.save(draft);
  }

  export = () => writeLedgerFile(this.ledger, this.records.dismissals);

  rows = (type: string) => this.ledger.rows.map((row) => row.tx).filter((tx) => tx.type === type);
  sharesOf = (symbol: string) => `${this.ledger.current.positions.get(symbol)?.qty ?? 0}`;

  questions() {
    const { ledger, records, factsOf } = this.context();
    return ledgerQuestions(heldSymbols(ledger), records, factsOf);
  }

  /** Performance from the first row to `lastDay`. */
  review(lastDay: string) {
    const { ledger, records, factsOf } = this.context();
    const histories = heldSymbols(ledger).flatMap((symbol) => factsOf(symbol).history ?? []);
    return reviewOf(dailyValues(ledger, { closes: closesOf(histories, records) }, lastDay)!);
  }
}
