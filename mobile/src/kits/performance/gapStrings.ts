import { defineStrings } from '@/services/strings';

export const gapText = defineStrings('gaps', {
  title: 'Some figures cannot be worked out',
  none: 'There are no prices for {{symbol}} from {{from}} to {{to}}.',
  notLoaded: 'The price history of {{symbol}} could not be loaded.',
  otherCurrency: '{{symbol}} is quoted in another currency.',
  checkSplit: '{{symbol}} may have split, so its prices wait until you check it.',
  noQuote: '{{symbol}} has no price.',
  more_one: '1 more symbol lacks prices too.',
  more_other: '{{count}} more symbols lack prices too.',
});
