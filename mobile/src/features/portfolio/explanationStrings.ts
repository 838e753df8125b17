import { defineStrings } from '@/services/strings';

export const explanationText = defineStrings('explanations', {
  valueIntro: 'Each holding’s quantity × its latest price, plus cash.',
  valueOfHolding: '{{qty}} × {{price}}',
  atCost: 'At cost: {{mark}}',
  gainIntro: 'The gain is the total value less the {{paidIn}} paid in. These are its parts.',
  gainNote: '{{percent}} of the {{deposits}} deposited',

  cashIntro: 'All that has come in and gone out since the start of this period.',
  deposits: 'Deposits',
  withdrawals: 'Withdrawals',
  buys: 'Buys, with fees',
  sells: 'Sells, after fees',
  paidInIntro: 'Deposits less withdrawals. Money paid in is never a gain.',

  unrealizedIntro: 'What your holdings are worth now, less what they cost with their buy fees.',
  worthLessCost: '{{value}} value − {{cost}} cost',
  realizedIntro:
    'What your sells brought in, less their fees and the cost of the shares sold. The oldest shares are sold first.',
  realizedOfSymbol: '{{proceeds}} proceeds − {{fees}} fees − {{cost}} cost',
  interest: 'Interest',
  charges: 'Other fees',
  taxes: 'Tax',
  noSymbol: 'Dividends with no symbol',
  incomeIntro: 'Dividends, and any interest. They add to cash, and are kept apart from realized P&L.',
  feesIntro:
    'A buy’s fee is part of the cost of its lot, and a sell’s fee comes off its realized P&L. Other fees and tax come off the gain by themselves.',
  buyFees: 'On buys',
  sellFees: 'On sells',

  todayIntro:
    'Each holding’s move since the previous close. Shares bought today count from their price, and shares sold today up to theirs. Fees are left out.',
  now: '{{amount}} now',
  soldToday: '+ {{amount}} sold',
  boughtToday: '− {{amount}} bought',
  atPreviousClose: '− {{amount}} at the previous close',
  todayNote: '{{percent}} of the previous closes plus today’s buys',
  leftOut: 'Left out, for want of that day’s price: {{symbols}}.',

  lastSession: 'There is no price from today yet. This is the last trading day, {{date}}.',
});
