import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type { Transaction } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { t } from './strings';

export const TRANSACTION_LOOK: Record<Transaction['type'], { icon: Glyph; tone: Tone }> = {
  buy: { icon: 'arrow-down', tone: 'accent' },
  sell: { icon: 'arrow-up', tone: 'warning' },
  deposit: { icon: 'plus', tone: 'gain' },
  withdraw: { icon: 'minus', tone: 'loss' },
  dividend: { icon: 'gift', tone: 'gain' },
  split: { icon: 'code-fork', tone: 'quiet' },
  reset: { icon: 'undo', tone: 'loss' },
};

export function nameOfType(type: Transaction['type']): string {
  return t(type === 'withdraw' ? 'withdrawal' : type);
}

/** The symbol or else the type, and what happened, as in "Buy 10 at $100.00". */
export function describeTransaction(tx: Transaction, currency: string): { title: string; summary: string } {
  switch (tx.type) {
    case 'buy':
    case 'sell': {
      const terms = {
        type: t(tx.type),
        qty: format.quantity(tx.qty),
        price: format.price(tx.price, currency),
      };
      return { title: tx.symbol, summary: t('tradeLine', terms) };
    }
    case 'split':
      return { title: tx.symbol, summary: t('splitLine', { ratio: tx.ratio }) };
    case 'dividend':
      return { title: tx.symbol, summary: t('dividend') };
    default:
      return { title: nameOfType(tx.type), summary: tx.type === 'reset' ? t('resetLine') : '' };
  }
}
