import { asEntered } from '@/lib/dividends/rows';
import { COLLECTION_NAMES, type Identified } from '@/lib/records/changes';
import type { Change, Collections, Records } from '@/lib/records/collections';
import type { ChangeSummary } from '@/lib/records/summary';
import type { Transaction } from '@/lib/records/transaction';
import { checksum } from './seal';
import { fromTables, toTables, type Tables } from './tables';

export const MAX_LOGGED_CHANGES = 50;
/** Characters for the ways back of all the logged changes together. */
export const LOG_BUDGET = 1_000_000;
const MAX_LISTED_IDS = 100;

interface WayBack {
  /** A `PackedChange` as JSON, so that opening the store does not have to parse it. */
  packed: string;
  /** The fingerprint of the records that the change touched, as it left them. */
  left: string;
  /** The deleted reports that it would bring back. */
  reportIds: string[];
}

export interface LoggedChange {
  id: string;
  at: string;
  summary: ChangeSummary;
  /** Its way back then does it again. */
  undone?: boolean;
  /** Absent when it did not fit. */
  wayBack?: WayBack;
}

interface PackedChange extends Omit<Change, 'put'> {
  put: Tables;
  /** Stands for a long list of transactions to remove: all those within these entry orders. */
  entered?: [first: number, last: number];
}

const byId = (a: Identified, b: Identified): number => (a.id < b.id ? -1 : 1);

/**
 * Equal for two sets of records exactly when what `change` touches is the same in both. It tells whether a form,
 * an undo or another tab's commit is still working from what is stored.
 */
export function fingerprint(
  records: Partial<Collections> & Pick<Change, 'settings'>,
  change: Change,
  view: (tx: Transaction) => unknown = (tx) => tx,
): string {
  const touched = COLLECTION_NAMES.flatMap((name) => {
    const put: readonly Identified[] = change.put?.[name] ?? [];
    const ids = new Set([...put.map(({ id }) => id), ...(change.remove?.[name] ?? [])]);
    const all: readonly Identified[] = (ids.size > 0 && records[name]) || [];
    const own = all.filter(({ id }) => ids.has(id)).sort(byId);
    return name === 'transactions' ? (own as Transaction[]).map(view) : own;
  });
  const settings = Object.entries(records.settings ?? {}).filter(([key]) => key in (change.settings ?? {}));
  return checksum(JSON.stringify([touched, settings.sort()]));
}

/** The fingerprint of what `change` writes, without a search through the other records. */
export function fingerprintAfter(change: Change, view?: (tx: Transaction) => unknown): string {
  return fingerprint({ ...change.put, settings: change.settings }, change, view);
}

function idsEntered(records: Records, [first, last]: [number, number], kept: Change['put']): string[] {
  const spared = new Set(kept?.transactions?.map(({ id }) => id));
  return records.transactions
    .filter(({ id, seq }) => seq >= first && seq <= last && !spared.has(id))
    .map(({ id }) => id);
}

function pack({ put = {}, remove, settings }: Change, records: Records): PackedChange {
  const packed = { put: toTables(put), remove, settings };
  const ids = new Set(remove?.transactions);
  if (ids.size <= MAX_LISTED_IDS) return packed;
  const entered: [number, number] = [Infinity, -Infinity];
  for (const { id, seq } of records.transactions) {
    if (!ids.has(id)) continue;
    entered[0] = Math.min(entered[0], seq);
    entered[1] = Math.max(entered[1], seq);
  }
  const exact = idsEntered(records, entered, put).length === ids.size;
  return exact ? { ...packed, remove: { ...remove, transactions: [] }, entered } : packed;
}

/** The change that takes a logged one back from `records`. */
export function unpack({ packed }: WayBack, records: Records): Change {
  const { entered, put: tables, remove, settings }: PackedChange = JSON.parse(packed);
  const put = fromTables(tables);
  const transactions = entered && idsEntered(records, entered, put);
  return { put, settings, remove: transactions ? { ...remove, transactions } : remove };
}

/** The same, if what the logged change touched is as it left it. Dividends may have followed later trades, and will again. */
export function unpackIfAsLeft(wayBack: WayBack, records: Records): Change | undefined {
  const reverse = unpack(wayBack, records);
  return fingerprint(records, reverse, asEntered) === wayBack.left ? reverse : undefined;
}

/** `records` are those that `change` led to, and `reverse` takes it back. */
export function wayBackFrom(records: Records, change: Change, reverse: Change): WayBack {
  return {
    packed: JSON.stringify(pack(reverse, records)),
    left: fingerprintAfter(change, asEntered),
    reportIds: reverse.put?.reports?.map(({ id }) => id) ?? [],
  };
}

export const withoutWayBack = ({ wayBack, ...rest }: LoggedChange): LoggedChange => rest;

export const sizeOfWayBack = ({ wayBack }: LoggedChange): number => wayBack?.packed.length ?? 0;

/** The newest ways back that fit. One that is too large costs the others nothing. */
export function withinBudget(log: readonly LoggedChange[]): LoggedChange[] {
  let room = LOG_BUDGET;
  const fitted = (logged: LoggedChange): LoggedChange => {
    if (sizeOfWayBack(logged) > room) return withoutWayBack(logged);
    room -= sizeOfWayBack(logged);
    return logged;
  };
  return [...log].reverse().map(fitted).reverse();
}

/** An undone change keeps its place. The latest keeps its way back in memory whatever its size, for its toast. */
export function logWith(log: readonly LoggedChange[], logged: LoggedChange): LoggedChange[] {
  const earlier = withinBudget(log);
  const index = log.findIndex(({ id }) => id === logged.id);
  earlier[index < 0 ? log.length : index] = logged;
  return earlier.slice(-MAX_LOGGED_CHANGES);
}
