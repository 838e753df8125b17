import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import { type TransactionType, TYPE_NAMES } from '@/lib/records/transactionTypes';
import { defineStrings } from '@/services/strings';

interface Words {
  name: string;
  /** In menus and filters, where it is not the name. */
  action?: string;
  /** Under a row's title. */
  summary?: string;
  /** The summary where the amount is negative. */
  refund?: string;
  /** The summary of a reported dividend, and of the buy that reinvests one. */
  reported?: string;
  /** Within a sentence. */
  phrase: string;
}

export const TRANSACTION_LOOK: Record<TransactionType, { icon: Glyph; tone: Tone; words: Words }> = {
  buy: {
    icon: 'arrow-down',
    tone: 'accent',
    words: {
      name: 'Buy',
      summary: 'Buy {{qty}} at {{price}}',
      reported: 'Reinvest {{qty}} at {{price}}',
      phrase: 'the buy of {{qty}} {{symbol}} on {{date}}',
    },
  },
  sell: {
    icon: 'arrow-up',
    tone: 'warning',
    words: {
      name: 'Sell',
      summary: 'Sell {{qty}} at {{price}}',
      phrase: 'the sell of {{qty}} {{symbol}} on {{date}}',
    },
  },
  deposit: {
    icon: 'plus',
    tone: 'gain',
    words: { name: 'Deposit', phrase: 'the deposit of {{amount}} on {{date}}' },
  },
  withdraw: {
    icon: 'minus',
    tone: 'loss',
    words: { name: 'Withdrawal', action: 'Withdraw', phrase: 'the withdrawal of {{amount}} on {{date}}' },
  },
  dividend: {
    icon: 'gift',
    tone: 'gain',
    words: {
      name: 'Dividend',
      summary: 'Dividend',
      reported: 'Dividend {{shares}} × {{perShare}}',
      phrase: 'the dividend of {{amount}} on {{date}}',
    },
  },
  interest: {
    icon: 'bank',
    tone: 'gain',
    words: { name: 'Interest', phrase: 'the interest of {{amount}} on {{date}}' },
  },
  fee: {
    icon: 'ticket',
    tone: 'loss',
    words: { name: 'Fee', summary: 'Fee', refund: 'Fee refund', phrase: 'the fee of {{amount}} on {{date}}' },
  },
  tax: {
    icon: 'percent',
    tone: 'loss',
    words: { name: 'Tax', summary: 'Tax', refund: 'Tax refund', phrase: 'the tax of {{amount}} on {{date}}' },
  },
  split: {
    icon: 'code-fork',
    tone: 'quiet',
    words: {
      name: 'Split',
      summary: '{{ratio}} split',
      phrase: 'the {{ratio}} split of {{symbol}} on {{date}}',
    },
  },
  rename: {
    icon: 'tag',
    tone: 'quiet',
    words: {
      name: 'Symbol change',
      summary: 'Became {{newSymbol}}',
      phrase: 'the change from {{symbol}} to {{newSymbol}} on {{date}}',
    },
  },
  writeOff: {
    icon: 'ban',
    tone: 'loss',
    words: { name: 'Write-off', summary: 'Written off', phrase: 'the write-off of {{symbol}} on {{date}}' },
  },
  reset: {
    icon: 'undo',
    tone: 'loss',
    words: { name: 'Reset', summary: 'A new period starts', phrase: 'the reset on {{date}}' },
  },
};

const english = TYPE_NAMES.flatMap((type) => {
  const { words } = TRANSACTION_LOOK[type];
  return Object.entries({ action: words.name, summary: '', ...words }).map(([use, text]) => [
    `${type}.${use}`,
    text,
  ]);
});

export const t = defineStrings<`${TransactionType}.${keyof Words}`>(
  'transactions',
  Object.fromEntries(english),
);
