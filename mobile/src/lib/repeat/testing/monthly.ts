import type { Repeat } from '../../records/repeat';
import { SYMBOL } from '../../splits/testing/market';

export const MONTHLY: Repeat = {
  ...{
    id: 'repeat',
    type: 'buy',
    items: [{ symbol: SYMBOL, weightPct: '100' }],
    sizedBy: 'amount',
    size: '500',
  },
  ...{
    fee: '0',
    fractional: true,
    deposits: true,
    period: 'monthly',
    anchor: '2024-02-01',
    next: '2024-02-01',
  },
};
