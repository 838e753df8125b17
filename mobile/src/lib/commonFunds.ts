/** Funds that can play each part, the usual one first. The last is the sample market's. */
export const PARTS = {
  stocks: ['SPY', 'VTI', 'VOO', 'WIDE.ZZ'],
  abroad: ['EFA', 'VXUS', 'INTL.ZZ'],
  bonds: ['AGG', 'BND', 'BOND.ZZ'],
  gold: ['GLD', 'IAU', 'GOLD.ZZ'],
  bills: ['SHY', 'BIL', 'BILL.ZZ'],
};
export type Part = keyof typeof PARTS;
