import type { Reading, Reason } from '../rows/reading';

export interface PlannedRow extends Reading {
  /** The ledger already has it. */
  isRepeat?: boolean;
  /** An earlier row of the file that is the same. Two equal trades in a day do happen, so both go in. */
  twinLine?: number;
  /** The row with which it makes one split or change of symbol. */
  partOf?: number;
}

/** Planning changes its rows, and is done again for each answer, so it works on copies. */
export const plannedRowOf = (reading: Reading): PlannedRow => ({ ...reading });

export function leaveOut(row: PlannedRow, reason: Reason): void {
  row.entries = [];
  row.reason = reason;
}

export const isUnreadable = ({ reason }: Reading): boolean =>
  reason === 'badCells' || reason === 'unknownAction';

/** A row that cannot be held, but moved money in the portfolio's currency. */
export const hasLooseCash = ({ reason, cash }: Reading): boolean =>
  reason !== undefined && reason !== 'otherCurrency' && cash !== 0n;

/** The statement's own words for a row that is left out. */
export function wordsOf({ label, description }: Reading): string {
  const [action = ''] = label.split(' · ');
  return description.includes(action) ? description : [action, description].filter(Boolean).join(': ');
}
