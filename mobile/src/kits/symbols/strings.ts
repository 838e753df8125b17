import { defineStrings } from '@/services/strings';

export const t = defineStrings('symbols', {
  choose: 'Choose a symbol',
  chooseShort: 'Choose',
  search: 'Search by symbol or name',
  holdings: 'Holdings',
  recent: 'Recent',
  watched: 'Watchlists',
  matches: 'Matches',
  held: '{{qty}} held',
  useTyped: 'Use {{symbol}}',
  useTypedDetail: 'Exactly as typed',
  startTyping: 'Type a symbol or a company’s name.',
  startTypingSample: 'Type a symbol or a name. The sample market’s symbols end in .ZZ, so “ZZ” lists them.',
  noMatches: 'Nothing matches “{{text}}”.',
  required: 'Choose a symbol',
  andMore: '{{symbols}} and {{more}} more',
});
