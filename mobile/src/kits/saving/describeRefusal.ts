import type { LedgerRefusal } from '@/lib/ledger';
import { MAX_WHOLE_DIGITS } from '@/lib/money';
import { format } from '@/services/locale';
import type { Refusal } from '@/store/records';
import { nameTransaction } from '@/kits/transactions/describeTransaction';
import { describeChange } from './describeChange';
import { describeTrackerRefusal } from './describeTrackerRefusal';
import { t } from './strings';

/** Names the row at which the ledger stops, and by how much. */
export function describeLedgerRefusal(reason: LedgerRefusal, currency: string): string {
  if (reason.code === 'tooManyTransactions') return t(reason.code, { limit: format.quantity(reason.limit) });
  const row = nameTransaction(reason.tx, currency);
  switch (reason.code) {
    case 'notEnoughCash':
      return t(reason.code, {
        row,
        shortfall: format.money(reason.shortfall, currency),
        available: format.money(reason.available, currency),
      });
    case 'notEnoughShares':
      return t(reason.code, {
        row,
        shortfall: format.quantity(reason.shortfall),
        available: format.quantity(reason.available),
      });
    case 'tooPrecise':
      return t(reason.code, { row, currency, field: t(reason.field), decimals: reason.decimals });
    default:
      return t(reason.code, { row, digits: MAX_WHOLE_DIGITS });
  }
}

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'ledger':
      return describeLedgerRefusal(refusal.reason, refusal.currency);
    case 'tracker':
      return describeTrackerRefusal(refusal.reason);
    case 'inTheWay': {
      const { later, reason } = refusal;
      return t('inTheWay', {
        change: describeChange(later.summary)[0]!,
        when: format.moment(later.at),
        reason: reason.code === 'changedSince' ? '' : describeRefusal(reason),
      }).trim();
    }
    case 'invalidRecord':
    case 'repeatedId': {
      const place = { record: t(refusal.collection), number: format.quantity(refusal.index + 1) };
      if (refusal.code === 'repeatedId') return t('repeatedId', place);
      return t(refusal.field ? 'invalidRecord' : 'unreadableRecord', { ...place, field: refusal.field });
    }
    default:
      return t(refusal.code, refusal);
  }
}
