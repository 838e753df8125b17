import type { Day } from '@stock-research/market/day';
import type { ReportedSplit, SymbolMatch } from '@stock-research/market/schemas';

export const FIRST_DAY: Day = '1996-01-02';

export interface Company extends SymbolMatch {
  sector: string;
  /** The long-run price at the start of 2026, in the shares that exist after all its splits. */
  price: number;
  growthPct: number;
  /** How strongly it follows the market. */
  beta: number;
  /** The yearly volatility that is its own. */
  volatilityPct: number;
  yieldPct: number;
  listed: Day;
  splits: ReportedSplit[];
}

type Row = [
  code: string,
  name: string,
  sector: string,
  price: number,
  growthPct: number,
  beta: number,
  volatilityPct: number,
  yieldPct: number,
];

export const FUND = 'Fund';

const ROWS: Row[] = [
  ['WIDE', 'Whole Market Index Fund', FUND, 410, 7.5, 1, 1, 1.6],
  ['BOND', 'Steady Bond Fund', FUND, 98, 0.4, -0.05, 4, 3.4],
  ['GOLD', 'Vaulted Gold Fund', FUND, 215, 5.5, 0.05, 15, 0],
  ['INTL', 'Far Shores Equity Fund', FUND, 72, 3.5, 0.9, 8, 2.8],
  ['TECH', 'Frontier Technology Fund', FUND, 340, 10.5, 1.25, 10, 0.6],
  ['SMOL', 'Small Company Fund', FUND, 188, 7, 1.15, 9, 1.2],
  ['REIT', 'Bricks and Rents Fund', FUND, 86, 3.8, 0.85, 13, 3.8],
  ['BILL', 'Short Reserve Fund', FUND, 100, 0.05, 0, 0.3, 2.4],
  ['ORCH', 'Orchard Lantern Devices', 'Technology', 185, 16, 1.2, 26, 0.5],
  ['NIMB', 'Nimbleweave Chips', 'Technology', 128, 19, 1.6, 36, 0],
  ['QUIL', 'Quillstack Software', 'Technology', 365, 12, 1.1, 20, 0.8],
  ['CLDB', 'Cloudbarrow Systems', 'Technology', 94, 11, 1.3, 30, 0],
  ['PIXL', 'Pixelfen Studios', 'Media', 57, 8, 1.15, 28, 0],
  ['ECHO', 'Echomere Telecom', 'Media', 31, 1, 0.6, 16, 5.2],
  ['INKW', 'Inkwhistle Publishing', 'Media', 14, -2.5, 0.9, 27, 2.5],
  ['FIZZ', 'Fizzwater Drinks', 'Consumer staples', 66, 4.5, 0.55, 13, 3],
  ['OATS', 'Oatenloft Foods', 'Consumer staples', 79, 4, 0.45, 14, 3.2],
  ['SUDS', 'Sudsbrook Household', 'Consumer staples', 152, 6, 0.5, 13, 2.4],
  ['CART', 'Cartwhirl Stores', 'Retail', 204, 13, 1.1, 25, 0],
  ['BOOT', 'Bootmoss Outfitters', 'Retail', 88, 8.5, 1, 23, 1.4],
  ['BREW', 'Brewlark Cafes', 'Retail', 97, 10, 0.95, 22, 2.1],
  ['VOLT', 'Voltwren Motors', 'Industry', 236, 22, 1.7, 46, 0],
  ['GEAR', 'Gearthistle Machinery', 'Industry', 298, 8, 1.05, 20, 1.9],
  ['RAIL', 'Railfinch Freight', 'Industry', 221, 8.5, 0.95, 17, 2.2],
  ['KITE', 'Kitemarsh Airways', 'Industry', 42, 1.5, 1.4, 34, 0],
  ['VALT', 'Vaultmeadow Bank', 'Finance', 174, 6, 1.25, 19, 2.7],
  ['UMBR', 'Umbrelline Insurance', 'Finance', 133, 6.5, 0.85, 16, 2.2],
  ['TILL', 'Tillspark Payments', 'Finance', 276, 13, 1, 19, 0.7],
  ['KEEP', 'Keepstone Holdings', 'Finance', 48200, 9.5, 0.75, 13, 0],
  ['MEND', 'Mendwillow Medicines', 'Health', 149, 6, 0.6, 17, 2.9],
  ['HELX', 'Helixmoor Biotech', 'Health', 61, 9, 1.05, 42, 0],
  ['PULS', 'Pulsefern Instruments', 'Health', 112, 8, 0.8, 19, 1.5],
  ['WICK', 'Wickdeep Oil and Gas', 'Energy', 108, 4.5, 0.85, 23, 3.9],
  ['SUNN', 'Sunnerdown Solar', 'Energy', 23, 2, 1.5, 48, 0],
  ['GRID', 'Gridheather Power', 'Utilities', 74, 3.5, 0.4, 14, 3.8],
  ['TAPS', 'Tapsilver Water', 'Utilities', 121, 5.5, 0.4, 14, 2.3],
  ['OREB', 'Orebramble Mining', 'Materials', 38, 3, 1.25, 31, 2.6],
  ['DUST', 'Dustpenny Exploration', 'Materials', 0.62, -6, 1.2, 45, 0],
  ['LATE', 'Latecomet Robotics', 'Technology', 47, 14, 1.45, 40, 0],
  ['ALPN', 'Alpenquell Uhrwerk', 'Industry', 143, 6.5, 0.8, 20, 2],
];

const PARTICULARS: Record<string, Partial<Company>> = {
  ORCH: {
    splits: [
      { date: '2005-03-14', ratio: '2:1' },
      { date: '2021-06-14', ratio: '4:1' },
    ],
  },
  NIMB: {
    splits: [
      { date: '2018-09-10', ratio: '3:2' },
      { date: '2026-08-17', ratio: '10:1' },
    ],
  },
  FIZZ: { splits: [{ date: '2012-05-14', ratio: '2:1' }] },
  KITE: { splits: [{ date: '2011-10-03', ratio: '1:5' }] },
  VOLT: { listed: '2011-04-12', splits: [{ date: '2023-03-06', ratio: '3:1' }] },
  LATE: { listed: '2022-09-15' },
  ALPN: { currency: 'EUR' },
};

/** All fictional. ZZ is a code that no country or exchange has, so no real ticker gets an invented price. */
export const COMPANIES: Company[] = ROWS.map(
  ([code, name, sector, price, growthPct, beta, volatilityPct, yieldPct]) => ({
    ...{ symbol: `${code}.ZZ`, name, sector, price, growthPct, beta, volatilityPct, yieldPct },
    currency: 'USD',
    listed: FIRST_DAY,
    splits: [],
    ...PARTICULARS[code],
  }),
);

export function listingOf({ symbol, name, currency }: Company): SymbolMatch {
  return { symbol, name, currency };
}
