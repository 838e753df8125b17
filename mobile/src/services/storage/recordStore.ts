import { emptyLedger, replay } from '@/lib/ledger';
import { applyChanges, NO_RECORDS, reverseOf } from '@/lib/records/changes';
import { checkChange, type Checked, type RuleRefusal } from '@/lib/rules/checkChange';
import type { Change, Records } from '@/lib/records/collections';
import { summarize } from '@/lib/records/summary';
import { fingerprint, fingerprintAfter, unpackIfAsLeft, wayBackFrom, type LoggedChange } from './changeLog';
import { findObstacle } from './findObstacle';
import { Journal, type JournalOptions } from './journal';
import type { BodyKeys, SetAside } from './layout';
import type { Fault } from './opening';

export type Refusal =
  | RuleRefusal
  | { code: 'noRoom' }
  /** The stored records cannot be read, and the recovery screen is showing. */
  | { code: 'unavailable' }
  /** Another tab has changed what the open form is about to replace. */
  | { code: 'changedElsewhere' }
  /** An undo that comes after a restore or an erase, or a second time. */
  | { code: 'tooLate' }
  | { code: 'noWayBack' }
  /** What an undo would put back or remove is no longer as its change left it. */
  | { code: 'changedSince' }
  | { code: 'inTheWay'; later: LoggedChange; reason: Refusal };

export type SaveResult = { ok: true; undo(): SaveResult } | { ok: false; refusal: Refusal };

export type Proposal = Change | ((records: Records) => Change);

export interface StoreState extends Checked {
  /** While this or `fault` is set, `records` are empty and must not be shown. */
  opening: boolean;
  fault: Fault | null;
  /** The latest changes, oldest first. */
  log: readonly LoggedChange[];
  setAside: readonly SetAside[];
  /** How many of this tab's changes gave way to one made in another tab at the same moment. */
  clashes: number;
}

interface Options extends Omit<JournalOptions, 'accepts'> {
  now(): string;
}

export const NOTHING_KEPT: Checked = {
  records: NO_RECORDS,
  ledger: emptyLedger(NO_RECORDS.settings.baseCurrency),
};

const NONE = [] as const;

const refuse = (refusal: Refusal): SaveResult => ({ ok: false, refusal });

function replayed(records: Records): Checked | undefined {
  const result = replay(records.transactions, records.settings.baseCurrency);
  return result.ok ? { records, ledger: result.ledger } : undefined;
}

function accepts(records: Records, change: Change): boolean {
  const before = replayed(records);
  return before !== undefined && checkChange(before, change).ok;
}

/** The one write path: catches up with other tabs, checks a change against every rule, then saves and logs it. */
export class RecordStore {
  readonly journal: Journal;
  private checked = NOTHING_KEPT;
  private loggedHere = 0;
  /** The records as each open form knows them: as they were when it opened, with this tab's changes since. */
  private readonly forms = new Set<{ known: Records }>();

  constructor(private readonly options: Options) {
    this.journal = new Journal({ ...options, accepts });
  }

  read(): StoreState {
    const { state, copy, pointer } = this.journal;
    const checked = this.withLedger(copy?.records ?? NO_RECORDS);
    return {
      ...(checked ?? NOTHING_KEPT),
      opening: state.status === 'opening',
      fault: state.status === 'faulty' ? state.fault : checked ? null : 'damaged',
      log: copy?.log ?? NONE,
      setAside: pointer?.setAside ?? NONE,
      clashes: copy?.clashes.filter((key) => key.endsWith(`.${this.options.writer}`)).length ?? 0,
    };
  }

  /** Until the returned call, no commit replaces a record that another tab has changed since `known`. */
  openForm(known: Records): () => void {
    const form = { known };
    this.forms.add(form);
    return () => void this.forms.delete(form);
  }

  commit(proposal: Proposal, bodyKeys?: BodyKeys): SaveResult {
    const before = this.latest();
    if (!before) return refuse({ code: 'unavailable' });
    const change = typeof proposal === 'function' ? proposal(before.records) : proposal;
    const outdated = ({ known }: { known: Records }): boolean =>
      known !== before.records && fingerprint(known, change) !== fingerprint(before.records, change);
    if ([...this.forms].some(outdated)) return refuse({ code: 'changedElsewhere' });
    return this.save(before, change, bodyKeys);
  }

  /** Undoes a logged change, or does an undone one again. */
  revert({ id, undone }: Pick<LoggedChange, 'id' | 'undone'>): SaveResult {
    const before = this.latest();
    if (!before) return refuse({ code: 'unavailable' });
    const logged = before.log.find((other) => other.id === id && !other.undone === !undone);
    if (!logged) return refuse({ code: 'tooLate' });
    const { wayBack } = logged;
    if (!wayBack) return refuse({ code: 'noWayBack' });

    const reverse = unpackIfAsLeft(wayBack, before.records);
    const result = reverse ? this.save(before, reverse, undefined, logged) : refuse({ code: 'changedSince' });
    if (result.ok || result.refusal.code === 'noRoom') return result;

    const later = findObstacle(
      before.records,
      before.log.slice(before.log.indexOf(logged) + 1),
      (records) => {
        const change = unpackIfAsLeft(wayBack, records);
        return change !== undefined && accepts(records, change);
      },
    );
    return later ? refuse({ code: 'inTheWay', later, reason: result.refusal }) : result;
  }

  /** Leaves a fault by going back to the latest state that can still be read. */
  recover(): boolean {
    const copy = this.journal.lastGoodCopy();
    return copy !== undefined && this.journal.adopt(copy);
  }

  private latest(): StoreState | undefined {
    this.journal.refresh();
    const state = this.read();
    return state.fault || state.opening ? undefined : state;
  }

  private save(
    before: Checked,
    proposed: Change,
    bodyKeys: BodyKeys = new Map(),
    reverted?: LoggedChange,
  ): SaveResult {
    const result = checkChange(before, proposed);
    if (!result.ok) return result;
    const { change, records, ledger } = result;
    const reverse = reverseOf(change, before.records);
    const entry = reverted
      ? { ...reverted, undone: !reverted.undone }
      : this.newEntry(change, reverse, records);
    const undoing = { ...reverse, put: { ...change.putOnUndo, ...reverse.put } };
    const logged = entry && { ...entry, wayBack: wayBackFrom(records, change, undoing) };
    const commit = { change, bodyKeys, basis: fingerprintAfter(reverse), logged };
    if (!this.journal.append(commit, records)) return refuse({ code: 'noRoom' });

    this.checked = { records, ledger };
    for (const form of this.forms) {
      form.known = form.known === before.records ? records : applyChanges(form.known, [change]);
    }
    return { ok: true, undo: () => (entry ? this.revert(entry) : this.commit({})) };
  }

  private newEntry(change: Change, reverse: Change, { settings }: Records): LoggedChange | undefined {
    const summary = summarize(change, reverse, settings.baseCurrency);
    return summary && { id: `${this.options.writer}.${this.loggedHere++}`, at: this.options.now(), summary };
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
