import { addDays, daysBetween } from '@stock-research/market/day';
import { minorUnitOf, toFloat, type Units } from '../../ledger/units';
import { roundTo } from '../figures';
import type { Line } from './line';

const RATE_TOLERANCE = 0.02;
const CONVERTED_WITHIN_DAYS = 7;

function groupedByDay(lines: readonly Line[]): Map<string, Line[]> {
  const days = new Map<string, Line[]>();
  for (const line of lines) if (!days.get(line.date!)?.push(line)) days.set(line.date!, [line]);
  return days;
}

function fitsRate(foreign: Line, home: Line): boolean {
  const rate = foreign.rate ?? home.rate;
  const factor = -toFloat(foreign.amount!) / toFloat(home.amount!);
  if (!rate || factor <= 0) return false;
  return Math.abs(Math.abs(Math.log(factor)) - Math.abs(Math.log(toFloat(rate)))) < RATE_TOLERANCE;
}

/** Shares out what a conversion cost or brought among the rows that it settled. The last takes the rounding. */
function restate(settled: Line[], foreign: Line, home: Line, minorUnit: Units): void {
  let left = home.amount!;
  for (const line of settled) {
    const share =
      line === settled.at(-1) ? left : roundTo(minorUnit, (line.amount! * home.amount!) / -foreign.amount!);
    left -= share;
    Object.assign(line, {
      amount: share,
      currency: home.currency,
      price: undefined,
      balance: undefined,
      fee: 0n,
      tax: 0n,
    });
  }
  foreign.meaning = home.meaning = 'nothing';
}

/**
 * Some brokers book a foreign trade or dividend in its own currency, then convert exactly that sum in two more rows.
 * Such rows take the cash of their conversion, which is then no transaction of its own.
 */
export function applyConversions(lines: readonly Line[], currency: string): void {
  const moves = lines.filter(({ date, amount }) => date && amount);
  const exchanges = moves.filter(({ meaning }) => meaning === 'exchange');
  if (exchanges.length === 0) return;
  const isForeign = (line: Line): boolean => (line.currency ?? currency) !== currency;
  const homeLegs = groupedByDay(exchanges.filter((line) => !isForeign(line)));
  const waiting = [...groupedByDay(moves.filter((line) => isForeign(line) && line.meaning !== 'exchange'))];

  for (const foreign of exchanges.filter(isForeign).sort((a, b) => daysBetween(b.date!, a.date!))) {
    const distance = ({ cells }: Line): number => Math.abs(cells.row.line - foreign.cells.row.line);
    const [home] = (homeLegs.get(foreign.date!) ?? [])
      .filter((leg) => leg.meaning === 'exchange' && fitsRate(foreign, leg))
      .sort((a, b) => distance(a) - distance(b));
    if (!home) continue;
    const earliest = addDays(foreign.date!, -CONVERTED_WITHIN_DAYS);
    const open = waiting
      .flatMap(([day, rows]) => (day >= earliest && day <= foreign.date! ? rows : []))
      .filter((line) => line.currency === foreign.currency);
    const income = open.filter(({ qty }) => !qty);
    const candidates = [
      ...open.map((line) => [line]),
      income,
      income.filter(({ date }) => date !== foreign.date),
      open,
    ];
    const settled = candidates.find(
      (rows) => rows.reduce((total, { amount }) => total + amount!, foreign.amount!) === 0n,
    );
    if (settled) restate(settled, foreign, home, minorUnitOf(currency));
  }
}
