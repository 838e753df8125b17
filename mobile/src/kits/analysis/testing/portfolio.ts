import { buy, deposit } from '@/lib/ledger/testing/build';
import type { Target } from '@/lib/records/target';

const HALVES: Target = {
  id: 'halves',
  name: 'Halves',
  items: [
    { symbol: 'ALFA', weightPct: '50' },
    { symbol: 'BRVO', weightPct: '50' },
  ],
  createdAt: '2025-01-02T15:00:00.000Z',
  startDate: '2025-01-02',
  earlierVersions: [],
};

/** Ten ALFA bought at 100, no cash, and a target that wants half of it in BRVO. */
export const ALL_IN_ALFA = {
  put: { targets: [HALVES], transactions: [deposit('2025-01-02', 1000), buy('2025-01-02', 'ALFA', 10, 100)] },
};
