import type { z } from 'zod';
import { reportSchema, setupSchema } from './analysis';
import { repeatSchema } from './repeat';
import type { Settings } from './settings';
import { splitAnswerSchema } from './splitAnswer';
import { targetSchema } from './target';
import { trackerEntrySchema } from './trackerEntry';
import { dismissalSchema, type Transaction, transactionSchema } from './transaction';
import { watchItemSchema, watchlistSchema } from './watchlist';

export const COLLECTION_SCHEMAS = {
  watchlists: watchlistSchema,
  watchItems: watchItemSchema,
  transactions: transactionSchema,
  dismissals: dismissalSchema,
  splitAnswers: splitAnswerSchema,
  repeats: repeatSchema,
  targets: targetSchema,
  trackerEntries: trackerEntrySchema,
  setups: setupSchema,
  reports: reportSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export type Collections = {
  [Name in CollectionName]: readonly z.infer<(typeof COLLECTION_SCHEMAS)[Name]>[];
};

/** Everything that the user has stored, bar the bodies of reports. */
export interface Records extends Collections {
  settings: Settings;
}

/** One user action. It is saved whole or not at all. */
export interface Change {
  /** Added, or replacing the record with the same id. */
  put?: Partial<Collections>;
  remove?: Partial<Record<CollectionName, readonly string[]>>;
  settings?: Partial<Settings>;
  /** New records that its undo adds, so that what the app recorded by itself is not recorded again. */
  putOnUndo?: Partial<Collections>;
}

export interface ChangeWithBodies extends Change {
  /** The body of each report being put, by the report's id. */
  reportBodies: Record<string, string>;
}

/** A transaction that is still to get its entry order. */
export type RowDraft<Row = Transaction> = Row extends unknown ? Omit<Row, 'seq'> : never;

/** A change to the ledger as it is asked for. Its other records pass through `planChange` as they are. */
export interface ChangeDraft extends Omit<Change, 'put'> {
  put?: Partial<Omit<Collections, 'transactions'> & { transactions: readonly RowDraft[] }>;
  /** Symbols to bring up to date with what the source reports, though no row touches them. */
  recheck?: readonly string[];
  /** The period that new rows and rechecks are for, where that is not the current one. */
  period?: number;
}
