import { emptyLedger, replay } from '@/lib/ledger';
import { NO_RECORDS, reverseOf } from '@/lib/records/changes';
import { checkChange, type Checked, type RuleRefusal } from '@/lib/rules/checkChange';
import type { Change, Records } from '@/lib/records/collections';
import { Journal, type JournalOptions } from './journal';
import type { Fault } from './opening';

export type Refusal =
  | RuleRefusal
  | { code: 'noRoom' }
  /** The stored records cannot be read, and the recovery screen is showing. */
  | { code: 'unavailable' }
  /** An undo that comes after a restore or an erase, or a second time. */
  | { code: 'tooLate' };

export type SaveResult = { ok: true; undo(): SaveResult } | { ok: false; refusal: Refusal };

export interface StoreState extends Checked {
  /** When set, `records` are empty and must not be shown. */
  fault: Fault | null;
  /** When the restore that can still be undone was made. */
  restoredAt: string | undefined;
  /** How many of this tab's changes gave way to one made in another tab at the same moment. */
  clashes: number;
}

export const NOTHING_KEPT: Checked = {
  records: NO_RECORDS,
  ledger: emptyLedger(NO_RECORDS.settings.baseCurrency),
};

function replayed(records: Records): Checked | undefined {
  const result = replay(records.transactions, records.settings.baseCurrency);
  return result.ok ? { records, ledger: result.ledger } : undefined;
}

function accepts(records: Records, change: Change): boolean {
  const before = replayed(records);
  return before !== undefined && checkChange(before, change).ok;
}

/** The one write path: catches up with other tabs, checks a change against every rule, then saves it. */
export class RecordStore {
  readonly journal: Journal;
  private checked = NOTHING_KEPT;

  constructor(private readonly options: Omit<JournalOptions, 'accepts'>) {
    this.journal = new Journal({ ...options, accepts });
  }

  read(): StoreState {
    const { state, copy, restoredAt } = this.journal;
    const checked = this.withLedger(copy?.records ?? NO_RECORDS);
    const fault = state.status === 'faulty' ? state.fault : checked ? null : 'damaged';
    const clashes = copy?.clashes.filter((key) => key.endsWith(`.${this.options.writer}`)).length ?? 0;
    return { ...(checked ?? NOTHING_KEPT), fault, restoredAt, clashes };
  }

  commit(proposal: Change | ((records: Records) => Change)): SaveResult {
    this.journal.refresh();
    const before = this.read();
    if (before.fault) return { ok: false, refusal: { code: 'unavailable' } };
    const result = checkChange(before, typeof proposal === 'function' ? proposal(before.records) : proposal);
    if (!result.ok) return result;

    const { change, records, ledger } = result;
    const reverse = { ...reverseOf(change, before.records), reportBodies: this.bodiesLostTo(change) };
    if (!this.journal.append(change, records)) return { ok: false, refusal: { code: 'noRoom' } };
    this.checked = { records, ledger };
    return { ok: true, undo: this.undoBy(reverse) };
  }

  /** Leaves a fault by going back to the latest state that can still be read. */
  recover(): boolean {
    const copy = this.journal.lastGoodCopy();
    return copy !== undefined && this.journal.adopt(copy);
  }

  private undoBy(reverse: Change): () => SaveResult {
    const line = this.journal.copy?.line;
    let undone = false;
    return () => {
      this.journal.refresh();
      if (undone || this.journal.copy?.line !== line) return { ok: false, refusal: { code: 'tooLate' } };
      const result = this.commit(reverse);
      undone = result.ok;
      return result;
    };
  }

  private bodiesLostTo(change: Change): Record<string, string> {
    const ids = [...(change.remove?.reports ?? []), ...Object.keys(change.reportBodies ?? {})];
    const bodies = ids.map((id) => [id, this.journal.readBody(id)]);
    return Object.fromEntries(bodies.filter(([, body]) => body !== undefined));
  }

  private withLedger(records: Records): Checked | undefined {
    const { records: known, ledger } = this.checked;
    const sameLedger =
      records.transactions === known.transactions && records.settings.baseCurrency === ledger.currency;
    const checked = sameLedger ? { records, ledger } : replayed(records);
    this.checked = checked ?? this.checked;
    return checked;
  }
}
