import type { CollectionName } from '@/lib/records/collections';
import type { ChangeSummary, SummaryPart } from '@/lib/records/summary';
import type { Transaction } from '@/lib/records/transaction';
import { symbolOf } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { defineStrings } from '@/services/strings';
import { nameTransaction } from '@/kits/transactions/describeTransaction';

const t = defineStrings('changeWords', {
  added: 'Added {{what}}',
  edited: 'Changed {{what}}',
  removed: 'Deleted {{what}}',
  andMore: '{{first}} and {{number}} more',
  ofSymbol: '{{name}} ({{symbol}})',
  renamed: 'Renamed {{was}} to {{name}}',
  starred: 'Starred {{symbol}}',
  unstarred: 'Took the star off {{symbol}}',
  reordered: 'Reordered a watchlist',
  watched: 'Added {{symbols}} to a watchlist',
  unwatched: 'Took {{symbols}} off a watchlist',
  declined: 'Declined {{what}}',
  reported: 'the reported {{symbol}} {{kind}} of {{date}}',
  statement: 'the dates of a statement',

  watchlists: 'the watchlist {{name}}',
  dismissals: 'the refusal of the {{symbol}} {{kind}} of {{date}}',
  splitAnswers: 'the answer about a split of {{symbol}} on {{date}}',
  repeats: 'a {{period}} repeat',
  targets: 'the strategy {{name}}',
  trackerEntries: 'the tracker’s {{type}} entry of {{date}}',
  setups: 'the setup {{name}}',
  reports: 'the report {{name}}',

  theme: 'Set the theme to {{theme}}',
  baseCurrency: 'Set the base currency to {{baseCurrency}}',
  taxRateShortPct: 'Set the short-term tax rate to {{taxRateShortPct}}%',
  taxRateLongPct: 'Set the long-term tax rate to {{taxRateLongPct}}%',
  longTermDays: 'Set gains to be long-term after {{longTermDays}} days',
  dividends: 'Changed what becomes of dividends',
});

/** What the user acted on comes before what followed from it. */
const LEADING: readonly CollectionName[] = ['targets', 'watchlists', 'trackerEntries', 'transactions'];

function rankOf({ collection, first }: SummaryPart): number {
  const follows = first.type === 'dividend' || first.type === 'split';
  return LEADING.includes(collection) ? LEADING.indexOf(collection) + Number(follows) : LEADING.length + 1;
}

function andMore(first: string, count: number): string {
  return count > 1 ? t('andMore', { first, number: format.quantity(count - 1) }) : first;
}

function nameWithSymbol(tx: Transaction, currency: string): string {
  const name = nameTransaction(tx, currency);
  const symbol = symbolOf(tx);
  return symbol && !name.split(' ').includes(symbol) ? t('ofSymbol', { name, symbol }) : name;
}

function describeWatching({ action, count, first, was }: SummaryPart): string {
  const symbol = String(first.symbol);
  if (action !== 'edited')
    return t(action === 'added' ? 'watched' : 'unwatched', { symbols: andMore(symbol, count) });
  if (first.favorite === was?.favorite) return t('reordered');
  return t(first.favorite ? 'starred' : 'unstarred', { symbol });
}

function describePart(part: SummaryPart, currency: string): string {
  const { collection, action, count, first, was } = part;
  const say = (verb: typeof action | 'declined', name: string): string =>
    t(verb, { what: andMore(name, count) });
  if (collection === 'transactions') return say(action, nameWithSymbol(first as Transaction, currency));
  if (collection === 'watchItems') return describeWatching(part);

  const terms = { ...first, date: first.date ? format.day(String(first.date)) : '' };
  if (collection === 'dismissals' && first.kind === 'statement') return say(action, t('statement'));
  if (collection === 'dismissals' && action === 'added') return say('declined', t('reported', terms));
  if (was && was.name !== first.name) {
    return t('renamed', { was: t(collection, { name: String(was.name) }), name: String(first.name) });
  }
  return say(action, t(collection, terms));
}

/** One sentence for each thing that the change did, the chief one first. There is always one. */
export function describeChange({ parts, settings = {}, currency }: ChangeSummary): string[] {
  const inOrder = [...parts].sort((a, b) => rankOf(a) - rankOf(b));
  const changedSettings = Object.keys(settings) as (keyof typeof settings)[];
  return [
    ...inOrder.map((part) => describePart(part, currency)),
    ...changedSettings.map((key) => t(key, settings)),
  ];
}
