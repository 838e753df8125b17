import { isCurrency } from '../currencies';
import type { z } from 'zod';
import { applyChange, replay, type Ledger, type LedgerRefusal } from '../ledger';
import { checkTracker, type TrackerRefusal } from '../tracker/check';
import { applyChanges, COLLECTION_NAMES, type Identified } from '../records/changes';
import { COLLECTION_SCHEMAS, type Change, type CollectionName, type Records } from '../records/collections';
import { settingsSchema } from '../records/settings';
import { withSharedStars } from '../watchlists';

/** Why a change would leave the records wrong. `index` counts the records being put, from 0. */
export type RuleRefusal =
  | { code: 'invalidRecord'; collection: CollectionName; index: number; field: string }
  | { code: 'invalidSetting'; field: string }
  | { code: 'repeatedId'; collection: CollectionName; index: number }
  | { code: 'currencyFixed' }
  | { code: 'missingWatchlist'; symbol: string }
  | { code: 'repeatedWatchlist'; name: string }
  | { code: 'repeatedWatchItem'; symbol: string }
  | { code: 'ledger'; reason: LedgerRefusal; currency: string }
  | { code: 'tracker'; reason: TrackerRefusal };

export interface Checked {
  records: Records;
  ledger: Ledger;
}

type Result<Value> = ({ ok: true } & Value) | { ok: false; refusal: RuleRefusal };

const refuse = (refusal: RuleRefusal): { ok: false; refusal: RuleRefusal } => ({ ok: false, refusal });
const firstField = (error: z.ZodError): string => error.issues[0]?.path.join('.') ?? '';

/** The change with only the fields that the schemas know. */
function parseChange(change: Change, before: Records): Result<{ change: Change }> {
  const put: Record<string, Identified[]> = {};
  for (const collection of COLLECTION_NAMES) {
    const byId = new Map<string, Identified>();
    for (const record of change.put?.[collection] ?? []) {
      const index = byId.size;
      const { data, error } = COLLECTION_SCHEMAS[collection].safeParse(record);
      if (error) return refuse({ code: 'invalidRecord', collection, index, field: firstField(error) });
      if (byId.has(data.id)) return refuse({ code: 'repeatedId', collection, index });
      byId.set(data.id, data);
    }
    if (byId.size > 0) put[collection] = [...byId.values()];
  }
  if (!change.settings) return { ok: true, change: { ...change, put } };

  const { data, error } = settingsSchema.safeParse({ ...before.settings, ...change.settings });
  if (error) return refuse({ code: 'invalidSetting', field: firstField(error) });
  const settings = Object.entries(data).filter(([key]) => key in change.settings!);
  return { ok: true, change: { ...change, put, settings: Object.fromEntries(settings) } };
}

function checkWatchlists({ watchlists, watchItems }: Records): RuleRefusal | null {
  const names = new Set<string>();
  for (const { name } of watchlists) {
    if (names.has(name)) return { code: 'repeatedWatchlist', name };
    names.add(name);
  }
  const symbolsByList = new Map(watchlists.map(({ id }) => [id, new Set<string>()]));
  for (const { watchlistId, symbol } of watchItems) {
    const symbols = symbolsByList.get(watchlistId);
    if (!symbols) return { code: 'missingWatchlist', symbol };
    if (symbols.has(symbol)) return { code: 'repeatedWatchItem', symbol };
    symbols.add(symbol);
  }
  return null;
}

function nextLedger(before: Checked, records: Records, change: Change): Result<{ ledger: Ledger }> {
  const currency = records.settings.baseCurrency;
  const sameCurrency = currency === before.ledger.currency;
  const keepsTransactions = before.records.transactions.length > 0 && records.transactions.length > 0;
  // A mistyped code, which release 1 accepted, can still be put right.
  if (!sameCurrency && keepsTransactions && isCurrency(before.ledger.currency))
    return refuse({ code: 'currencyFixed' });
  if (sameCurrency && records.transactions === before.records.transactions) return { ok: true, ...before };
  const result = sameCurrency
    ? applyChange(before.ledger, { put: change.put?.transactions, remove: change.remove?.transactions })
    : replay(records.transactions, currency);
  return result.ok ? result : refuse({ code: 'ledger', reason: result.refusal, currency });
}

/** Every rule that stored records obey. Saves, undos and restores all pass through it. */
export function checkChange(before: Checked, proposed: Change): Result<Checked & { change: Change }> {
  const parsed = parseChange(proposed, before.records);
  if (!parsed.ok) return parsed;
  const { watchItems } = parsed.change.put!;
  const change = watchItems
    ? {
        ...parsed.change,
        put: { ...parsed.change.put, watchItems: withSharedStars(watchItems, before.records) },
      }
    : parsed.change;
  const records = applyChanges(before.records, [change]);
  const touches = (...names: CollectionName[]): boolean =>
    names.some((name) => records[name] !== before.records[name]);

  const watchlistRefusal = touches('watchlists', 'watchItems') && checkWatchlists(records);
  if (watchlistRefusal) return refuse(watchlistRefusal);
  const reason =
    touches('targets', 'trackerEntries') && checkTracker(records.targets, records.trackerEntries);
  if (reason) return refuse({ code: 'tracker', reason });
  const replayed = nextLedger(before, records, change);
  return replayed.ok ? { ok: true, change, records, ledger: replayed.ledger } : replayed;
}
