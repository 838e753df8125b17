import { defineStrings } from '@/services/strings';

export const t = defineStrings('taxRates', {
  save: 'Save',
  tax: 'Tax rates',
  shortRate: 'Short-term rate',
  longRate: 'Long-term rate',
  longTermDays: 'Long-term after',
  daysUnit: 'days',
  longTermHint: 'A gain is long-term when the shares were held longer than this.',
  taxNote: 'These rates feed the tax estimate only. It is not tax advice.',
  taxSaved: 'Tax rates saved',
});
