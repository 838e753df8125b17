import { emptyLedger, type Ledger } from '../../ledger';
import { accepted } from '../../ledger/testing/build';
import { unitsText } from '../../ledger/units';
import { planChange } from '../../ledgerChange/planChange';
import { NO_RECORDS } from '../../records/changes';
import { type ImportChoices, NO_IMPORT_CHOICES, planImport } from '../plan/planImport';
import { NO_CORRECTIONS, openStatement, type ReadChoices, readStatement } from '../readStatement';
import { finish } from '../../slices';

export const TODAY = '2090-06-01';
const UNTOLD = ['id', 'date', 'note', 'amount'];
let lastId = 0;

export type Options = Partial<ReadChoices & ImportChoices> & {
  ledger?: Ledger;
  splits?: Record<string, { date: string; ratio: string }[]>;
};

export const open = (text: string) => finish(openStatement(text, `file${++lastId}`));

export function read(text: string, options: Options = {}) {
  const file = open(text);
  if ('code' in file) throw new Error(JSON.stringify(file));
  const usual = { corrections: NO_CORRECTIONS, currency: 'USD', isCurrencyFixed: false, omittedAccounts: [] };
  return { file, ...finish(readStatement(file, { ...usual, today: TODAY, ...options })) };
}

/** What a file comes to on a ledger, an empty one unless given. */
export function planOf(text: string, options: Options = {}) {
  const { ledger = emptyLedger('USD'), splits = {} } = options;
  const { contents, questions } = read(text, options);
  if (!contents) throw new Error(`The file leaves questions open: ${JSON.stringify(questions)}`);
  const records = { ...NO_RECORDS, transactions: ledger.rows.map(({ tx }) => tx) };
  const context = { records, ledger, factsOf: () => ({}), newId: () => `new${++lastId}`, today: TODAY };
  const plan = finish(
    planImport(
      contents,
      { ...NO_IMPORT_CHOICES, ...options },
      {
        ledger,
        dismissals: [],
        reportedSplits: new Map(Object.entries(splits)),
        dividendsWith: (draft) => planChange(draft, context).dividends,
        notes: { deposit: 'needed', opening: 'opening' },
      },
    ),
  );
  return { ...plan, contents, ...planChange(plan.draft, context) };
}

export function importText(text: string, options: Options = {}): Ledger {
  const { rows, preview } = planOf(text, options);
  const bad = rows.find(({ reason }) => reason === 'badCells');
  if (bad) throw new Error(`Row ${bad.line}: ${JSON.stringify(bad.faults)}`);
  return accepted(preview);
}

/** Each row as its cash and then its transactions, or its reason. */
export function told(lines: string[], options?: Options) {
  return planOf(lines.join('\n'), options).rows.map(({ cash, reason, entries }) => {
    const words = entries.map((entry) =>
      Object.entries(entry)
        .filter(([field]) => !UNTOLD.includes(field))
        .map(([, value]) => value)
        .join(' '),
    );
    return `${unitsText(cash)} ${reason ?? words.join(', ')}`.trim();
  });
}
