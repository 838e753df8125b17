import { defineStrings } from '@/services/strings';

export const t = defineStrings('saving', {
  undo: 'Undo',
  undone: 'Undone',
  notSaved: 'Not saved. {{reason}}',
  notUndone: 'Not undone. {{reason}}',
  clash: 'Not saved. Another tab made a conflicting change at the same moment.',

  noRoom:
    'Storage is full or blocked. To make room, back up, then delete reports or old transactions, or let go of records that a restore set aside.',
  unavailable: 'Your stored records cannot be read.',
  changedElsewhere:
    'Another tab changed or deleted this while it was open here. Close it and open it again to see what it is now.',
  tooLate: 'It is already undone, or your data has been replaced since.',
  noWayBack: 'There was no room to keep its undo.',
  changedSince: 'What it touched has been changed again since.',
  inTheWay: 'A later change is in the way: “{{change}}”, {{when}}. Undo that first, in Changes. {{reason}}',
  uncopied:
    'Saved, but its second copy could not be written. Storage may be full or blocked, so back up soon.',
  invalidRecord: '{{record}} number {{number}} has no valid “{{field}}”.',
  unreadableRecord: '{{record}} number {{number}} cannot be read.',
  invalidSetting: 'The setting “{{field}}” is not valid.',
  repeatedId: '{{record}} number {{number}} has the same id as an earlier one.',
  currencyFixed: 'The base currency is fixed once a transaction exists.',
  missingWatchlist: 'The watchlist that holds {{symbol}} does not exist.',
  repeatedWatchlist: 'There is already a watchlist named {{name}}.',
  repeatedWatchItem: '{{symbol}} is already in that watchlist.',

  watchlists: 'Watchlist',
  watchItems: 'Watched symbol',
  transactions: 'Transaction',
  dismissals: 'Declined split or dividend',
  splitAnswers: 'Answer about a split',
  repeats: 'Repeat',
  targets: 'Strategy',
  trackerEntries: 'Tracker entry',
  setups: 'Setup',
  reports: 'Report',

  notEnoughCash: 'Not enough cash: {{row}} would be {{shortfall}} short, with {{available}} available.',
  notEnoughShares: 'Not enough shares: {{row}} would be {{shortfall}} short, with {{available}} held.',
  zeroGross: 'Quantity times price rounds to nothing in {{row}}.',
  tooPrecise: 'The {{field}} of {{row}} can have at most {{decimals}} decimals in {{currency}}.',
  tooLarge: 'Cash or a holding would pass {{digits}} digits after {{row}}.',
  splitErasesLot: 'A lot would be left with no shares after {{row}}.',
  tooManyTransactions: 'The portfolio holds up to {{limit}} transactions.',
  amount: 'amount',
  fee: 'fee',
  notShared: 'The file could not be shared. Free some space and try again.',
});
