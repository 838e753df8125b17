import type { Day } from '@stock-research/market/day';
import type { Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import type { Dismissal } from '../../records/transaction';
import type { Habits } from './habits';
import type { Line } from './line';
import type { Fault } from './rowCells';

/** Why a row does not become a transaction. */
export type Reason =
  | 'derivative'
  | 'bond'
  | 'corporateAction'
  | 'exchange'
  | 'other'
  | 'nothing'
  | 'sharesMoved'
  | 'split'
  | 'rename'
  | 'notHeld'
  | 'noCash'
  | 'reversal'
  | 'takenBack'
  | 'listedTwice'
  | 'otherCurrency'
  | 'costUnknown'
  | 'unknownAction'
  | 'badCells';

/** What a row comes to: transactions, a dismissal, or a reason for neither. */
export interface Outcome {
  entries: RowDraft[];
  /** Above zero where money comes in. */
  cash: Units;
  dismissal?: Dismissal;
  reason?: Reason;
  /** Shares that arrive or leave outside a trade. */
  shares?: Units;
}

export interface Reading extends Outcome {
  id: string;
  line: number;
  /** Empty where it cannot be read. */
  date: Day;
  /** Orders a day's rows, where the file gives it. */
  clock: string;
  entryOrder: number | undefined;
  period: number | undefined;
  label: string;
  symbol: string;
  description: string;
  currency: string;
  faults: Fault[];
}

export interface RowContext {
  habits: Habits;
  currency: string;
  minorUnit: Units;
}

/** A line that has a date, with the fields that each of its transactions takes. */
export interface Dated {
  line: Line;
  common: { id: string; date: Day; note?: string };
}

export const leftOut = (reason: Reason, cash = 0n, shares?: Units): Outcome => ({
  entries: [],
  cash,
  reason,
  shares,
});
