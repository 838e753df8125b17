import { dayNumber } from '@stock-research/market/day';
import { magnitude, ONE, toFloat, type Units } from '../../ledger/units';
import { worth } from '../figures';
import type { Meaning } from '../vocabulary/actions';
import type { Line } from './line';
import { isTrade } from './rowAction';

const CENT = ONE / 100n;
const CONVERSION_TOLERANCE = 0.02;
const REINVESTED_WITHIN_DAYS = 10;

/** How a file writes its figures, which one row alone does not show. */
export interface Habits {
  /** Money that leaves has a minus. */
  signsBuys: boolean;
  signsCosts: boolean;
  /** As its buys and withdrawals alone show. */
  signsOutflows: boolean;
  /** Any amount has a minus, so one without is money coming in. */
  signsAmounts: boolean;
  signsShares: boolean;
  /** Most sales give their shares a minus. */
  signsSales: boolean;
  /** Money that comes in has the minus instead. */
  isInverted: boolean;
  /** The amount leaves out the row's fees and taxes. */
  amountsAreGross: boolean;
  /** A dividend's quantity is the shares that earned it, not shares that it bought. */
  dividendsCountShares: boolean;
  /** A dividend whose price is a share's, not a payment's, bought its quantity. */
  isPaidInShares: (line: Line) => boolean;
  /** Whether the file has a dividend of this row's symbol about its date. */
  listsDividendFor: (line: Line) => boolean;
}

/** How many more of these rows have a minus than have none. */
function minusLead(
  lines: readonly Line[],
  meanings: readonly Meaning[],
  figure: 'amount' | 'qty' = 'amount',
): number {
  let lead = 0;
  for (const line of lines) {
    const value = line[figure];
    if (value && meanings.includes(line.meaning!)) lead += value < 0n ? 1 : -1;
  }
  return lead;
}

/** How far a trade's amount is from quantity × price, without its charges and with them. */
export function amountGaps({ qty = 0n, price = 0n, amount = 0n, fee, tax }: Line): {
  gross: Units;
  net: Units;
} {
  const gross = magnitude(magnitude(amount) - worth(qty, price, 1n));
  return { gross, net: magnitude(gross - magnitude(fee + tax)) };
}

function grossLead(lines: readonly Line[]): number {
  let lead = 0;
  for (const line of lines) {
    if (!isTrade(line) || !line.amount || !line.price || line.fee + line.tax <= CENT) continue;
    const { gross, net } = amountGaps(line);
    lead += gross <= CENT && gross < net ? 1 : -1;
  }
  return lead;
}

/** The trade's amount is its price times or divided by the row's exchange rate. */
export function isConverted(line: Line): boolean {
  const { qty, price, amount, rate } = line;
  if (!isTrade(line) || !qty || !price || !amount || !rate || rate < 0n) return false;
  const gap = Math.abs(Math.log(toFloat(magnitude(amount)) / toFloat(worth(qty, price, 1n))));
  return (
    gap > CONVERSION_TOLERANCE && Math.abs(gap - Math.abs(Math.log(toFloat(rate)))) < CONVERSION_TOLERANCE
  );
}

export function habitsOf(lines: readonly Line[]): Habits {
  const sharePrices = new Map<string, Units>();
  for (const line of lines)
    if (isTrade(line) && line.price) sharePrices.set(line.security.symbol, magnitude(line.price));
  function isPaidInShares({ qty, price, security }: Line): boolean {
    const traded = sharePrices.get(security.symbol);
    // Some files write any payment as one times its amount.
    return !!qty && qty !== ONE && !!price && !!traded && price * 2n > traded && price < traded * 2n;
  }
  const dividends = lines.filter(
    (line) =>
      line.date &&
      (line.meaning === 'dividend' ? !isPaidInShares(line) : line.meaning === 'reinvest' && !line.qty),
  );
  const dividendDays = new Map<string, Set<number>>();
  for (const { security, date } of dividends)
    dividendDays.set(
      security.symbol,
      (dividendDays.get(security.symbol) ?? new Set<number>()).add(dayNumber(date!)),
    );

  const buys = minusLead(lines, ['buy']);
  const costs = minusLead(lines, ['withdraw', 'fee', 'tax']);
  const isInverted = buys < 0 && minusLead(lines, ['sell', 'dividend', 'deposit', 'interest']) > 0;
  const signsAmounts = lines.some(({ amount }) => amount && amount < 0n);
  return {
    signsBuys: buys > 0 || isInverted,
    signsCosts: buys > 0 || isInverted || (signsAmounts && costs >= 0),
    signsOutflows: minusLead(lines, ['buy', 'withdraw']) > 0,
    signsAmounts,
    signsShares: lines.some((line) => isTrade(line) && line.qty && line.qty < 0n),
    signsSales: minusLead(lines, ['sell'], 'qty') > 0,
    isInverted,
    amountsAreGross: grossLead(lines) > 0,
    dividendsCountShares: dividends.some(({ qty, amount = 0n }) => qty && amount < 0n === isInverted),
    isPaidInShares,
    listsDividendFor({ security, date }) {
      const days = dividendDays.get(security.symbol);
      if (!days || !date) return false;
      const day = dayNumber(date);
      for (let gap = -REINVESTED_WITHIN_DAYS; gap <= REINVESTED_WITHIN_DAYS; gap++)
        if (days.has(day + gap)) return true;
      return false;
    },
  };
}
