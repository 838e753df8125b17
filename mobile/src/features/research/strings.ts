import { defineStrings } from '@/services/strings';

export const t = defineStrings('research', {
  title: 'Research',
  search: 'Search stocks',
  searchPlaceholder: 'Symbol or company name',
  clearSearch: 'Clear search',
  noMatches: 'No matches for “{{text}}”',
  noMatchesHelp: 'Check the spelling, or try part of the name.',
  noSampleMatches: 'The sample market has only fictional companies, whose symbols end in .ZZ.',
  browseSample: 'Browse the sample market',
  browseSampleDetail: 'Companies and funds to try the app on',
  welcome: 'Search above for a stock by symbol or name, and keep the ones you follow in a list.',
  learn: 'Learn',
  learnDetail: 'Short articles on indicators and the basics',
  calendars: 'Calendars',
  calendarsDetail: 'IPOs and economic events by week',
  favorite: 'Favorite',
  asOf: 'As of {{time}}',
  olderPrice: 'Older price: {{time}}',
  noPrice: 'No price',
  waitingPrice: '…',
});
