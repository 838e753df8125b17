import { defineStrings } from '@/services/strings';

export const t = defineStrings('quotes', {
  'market.open': 'Market open',
  'market.closed': 'Market closed',
  'market.pre': 'Before the open',
  'market.post': 'After hours',
  marketWas: '{{state}} when fetched',
  delayedBy: 'Delayed {{minutes}} min',
  minutesOld: '{{count}} minutes old',
  hoursOld: '{{count}} hours old',
  daysOld_one: '{{count}} day old',
  daysOld_other: '{{count}} days old',
  priceIs: 'Price is {{age}}',
  openButDelayed: '{{state}} · {{delay}}',

  quotedAtClose: 'Quoted {{time}}, your time.',
  noCloseThatDay: 'There is no close for {{day}}, so this is the last one before it.',
  asTraded: 'As traded. The shares have since split {{ratio}}.',
  asTradedIfTold: 'As traded, by the splits that you entered: {{ratio}} since.',
  divided: 'Divided by the {{ratio}} split since.',
  inTodaysShares: 'Adjusted close, in today’s shares.',

  noQuote: 'There is no quote for {{symbol}}.',
  noHistory: 'There are no past closes for {{symbol}}.',
  beforeHistory: 'The first close for {{symbol}} is on {{day}}.',
  closeTooOld: 'The last close before this date is on {{day}}, more than five trading days earlier.',
  otherCurrency:
    '{{symbol}} is quoted in {{currency}} and your portfolio is in {{base}}. You can research it, but not trade it.',

  moved_one: 'The quote moved from {{from}} to {{to}}. Check the order, then confirm again.',
  moved_other: 'The quotes of {{symbols}} moved. Check the trades, then confirm again.',
  movedOf: 'The quote of {{symbols}} moved from {{from}} to {{to}}. Check the trades, then confirm again.',
  notRefreshed_one: 'The {{symbols}} quote from {{time}} could not be refreshed. Confirm again to use it.',
  notRefreshed_other: 'The quotes of {{symbols}} could not be refreshed. Confirm again to use them.',
  stuck_one: 'The source has no {{symbols}} price newer than {{time}}. Confirm again to use that one.',
  stuck_other: 'The source has only old prices for {{symbols}}. Confirm again to use them.',
});
