import type { Day } from '@stock-research/market/day';
import { toFloat, type Units } from '../../ledger/units';
import { isTradeType, type TransactionType } from '../../records/transactionTypes';
import { eachSliced, type Sliced } from '../../slices';
import { roundTo } from '../figures';
import { wasCarriedOut } from '../vocabulary/statuses';
import { isConverted } from './habits';
import type { Line } from './line';
import type { Reading, RowContext } from './reading';

/** A charge that the file does not list may be this large, as a share of the trade or else in minor units. */
const HIDDEN_CHARGE = { share: 0.02, minorUnits: 1500 };
const PENCE_IN_A_POUND = 100;
const SALE_HEADING =
  /(date|day) (sold|closed|of sale)|(sold|sale|sell|clos(e|ed|ing)|exit|disposal) (date|time)/i;
const SHORT_SALE = /\bshort\b|^ss$/i;

/** A way in which a file disagrees with how it was read. */
export type DoubtCode = 'balance' | 'price' | 'workedOut' | 'direction' | 'status' | 'covers' | 'closedLots';

export interface Doubt {
  code: DoubtCode;
  /** The rows concerned. */
  lines: number[];
}

/** Gives the numbers of the rows that fail it. `readings` are those of `lines`, one for one. */
type Check = (lines: readonly Line[], readings: readonly Reading[], context: RowContext) => number[];

/** The rows that become transactions, and of which `test` holds. */
function recordedWhere(
  lines: readonly Line[],
  readings: readonly Reading[],
  test: (line: Line, type: TransactionType, cash: Units) => unknown,
): number[] {
  const found: number[] = [];
  readings.forEach(({ entries, cash, line }, at) => {
    if (entries.length === 1 && test(lines[at]!, entries[0]!.type, cash)) found.push(line);
  });
  return found;
}

interface BalanceDay {
  line: number;
  moved: Units;
  balances: Set<Units>;
}

/** A day's rows come in any order, so one of its balances must be one of the day before plus all that it moved. */
const balance: Check = (lines, readings, { currency, minorUnit }) => {
  const accounts = new Map<string, Map<Day, BalanceDay>>();
  lines.forEach(({ balance: after, account, amount = 0n, cells }, at) => {
    const { date, cash, reason, line, currency: own } = readings[at]!;
    if (after === undefined || !date || own !== currency) return;
    const key = account + cells.layout.table.key;
    const days = accounts.get(key) ?? accounts.set(key, new Map()).get(key)!;
    const day = days.get(date) ?? days.set(date, { line, moved: 0n, balances: new Set() }).get(date)!;
    // The balance has the amount before it was rounded, and those of sweeps and other rows listed with no cash.
    const isAsStated = (reason && cash === 0n) || roundTo(minorUnit, amount) === cash;
    day.moved += isAsStated ? amount : cash;
    day.balances.add(after);
  });
  const follows = ({ moved, balances }: BalanceDay, before: BalanceDay): boolean =>
    [...balances].some((after) =>
      [0n, minorUnit, -minorUnit].some((slip) => before.balances.has(after - moved + slip)),
    );
  return [...accounts.values()].flatMap((byDate) => {
    const days = [...byDate.keys()].sort().map((date) => byDate.get(date)!);
    return days.filter((day, at) => at > 0 && !follows(day, days[at - 1]!)).map(({ line }) => line);
  });
};

/** Quantity × price is far from the cash, and neither another currency nor a price in pence explains it. */
const price: Check = (lines, readings, { currency, minorUnit }) =>
  recordedWhere(lines, readings, (line, type, cash) => {
    if (!isTradeType(type) || !line.price || !line.qty || (line.priceCurrency ?? currency) !== currency)
      return false;
    const value = Math.abs(toFloat(line.qty) * toFloat(line.price));
    const gross = Math.abs(toFloat(cash + line.fee + line.tax));
    const allowed = Math.max(gross * HIDDEN_CHARGE.share, toFloat(minorUnit) * HIDDEN_CHARGE.minorUnits);
    const fits = (figure: number): boolean => Math.abs(figure - gross) <= allowed;
    return !fits(value) && !(currency === 'GBP' && fits(value / PENCE_IN_A_POUND)) && !isConverted(line);
  });

/** The file gives the cash of other trades, but not of these. */
const workedOut: Check = (lines, readings) => {
  const lacking = recordedWhere(
    lines,
    readings,
    ({ amount }, type) => isTradeType(type) && amount === undefined,
  );
  const given =
    lacking.length > 0 && recordedWhere(lines, readings, ({ amount }, type) => isTradeType(type) && amount);
  return given && given.length > 0 ? lacking : [];
};

/** A sign goes against the action. */
const direction: Check = (lines, readings, { habits }) =>
  recordedWhere(lines, readings, ({ meaning, qty = 0n }, type) => {
    if (type === 'buy') return qty < 0n;
    if (type === 'sell') return habits.signsSales && qty > 0n;
    return (meaning === 'deposit' || meaning === 'withdraw') && type !== meaning;
  });

const status: Check = (lines, readings) => {
  const statuses = new Set(lines.map(({ cells }) => cells.text('status')));
  const unknown = new Set(
    [...statuses].filter((text) => /[a-z]/i.test(text) && wasCarriedOut(text) === undefined),
  );
  return recordedWhere(lines, readings, ({ cells }) => unknown.has(cells.text('status')));
};

/** Some files call the close of a short sale a buy. */
const covers: Check = (lines, readings) => {
  const shorted = new Set(
    lines
      .filter(
        ({ meaning, label, security }) =>
          meaning === 'derivative' && !security.unholdable && SHORT_SALE.test(label),
      )
      .map(({ security }) => security.symbol),
  );
  return recordedWhere(
    lines,
    readings,
    ({ security }, type) => type === 'buy' && shorted.has(security.symbol),
  );
};

/** A report of gains has a purchase and its sale in one row, and only one of them is read. */
const closedLots: Check = (lines, readings) => {
  const layouts = new Set(lines.map(({ cells }) => cells.layout));
  const reports = [...layouts].filter(({ table }) =>
    table.headings.some((heading) => SALE_HEADING.test(heading)),
  );
  return recordedWhere(
    lines,
    readings,
    ({ cells }, type) => isTradeType(type) && reports.includes(cells.layout),
  );
};

const CHECKS: Record<DoubtCode, Check> = { closedLots, status, balance, price, workedOut, direction, covers };

/** Holds what was read against the rest of what the file says, so that a misreading becomes a question. */
export function* findDoubts(
  lines: readonly Line[],
  readings: readonly Reading[],
  context: RowContext,
): Sliced<Doubt[]> {
  const found = yield* eachSliced(Object.entries(CHECKS), ([code, check]) => ({
    code: code as DoubtCode,
    lines: check(lines, readings, context).sort((a, b) => a - b),
  }));
  return found.filter((doubt) => doubt.lines.length > 0);
}
