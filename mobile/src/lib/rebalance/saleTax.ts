import type { Day } from '@stock-research/market/day';
import { yearOf, yearSpan } from '../calendar';
import { applyChange, type Ledger } from '../ledger';
import { nextSeq } from '../records/fields';
import type { Settings } from '../records/settings';
import { taxStatement, type TaxStatement } from '../tax/statement';
import type { Plan, SaleTax } from './types';

/** What the plan's sells would add to this year's tax statement. Null where there are none, or they would be refused. */
export function saleTax(
  ledger: Ledger,
  { trades }: Plan,
  fee: string,
  date: Day,
  settings: Settings,
): SaleTax | null {
  const sells = trades.filter(({ type }) => type === 'sell');
  if (sells.length === 0) return null;
  const seq = nextSeq(ledger.rows.map(({ tx }) => tx));
  const put = sells.map((sell, at) => ({ ...sell, id: `planned-${at}`, seq: seq + at, date, fee }));
  const sold = applyChange(ledger, { put });
  if (!sold.ok) return null;

  const year = yearSpan(yearOf(date));
  const statementOf = (one: Ledger): TaxStatement =>
    taxStatement(one, { ...year, symbol: null, includeBeforeReset: false }, settings);
  const [before, after] = [statementOf(ledger), statementOf(sold.ledger)];
  const added = (field: keyof SaleTax): string => after[field].minus(before[field]).toString();
  return { short: added('short'), long: added('long'), estimate: added('estimate') };
}
