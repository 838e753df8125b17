import { plainHeading } from '@stock-research/market/table/table';
import { meaningOf } from '../vocabulary/actions';
import { candidatesFor, GUESSED, type Role, ROLES, SIZE_ROLES } from '../vocabulary/columns';
import { currencyNamed, currencyWithin, statedCurrency } from '../vocabulary/currencies';
import { cellText, isBlank, isDate, isFigure, ISIN } from './cells';
import type { SourceTable } from './tables';

const SAMPLE_SIZE = 60;
const MAX_ACTION_LENGTH = 60;
const TICKER = /^[A-Z][A-Z0-9.]{0,7}(\/[A-Z]{3})?$/;
const CURRENCY_WORD = /currency|ccy|wa?hrung|valuta|devise|divisa|moneda/;

/** What the user said of a table's columns, by their place. Null is "do not read". */
export type ColumnChoices = Record<number, Role | null>;

export interface Layout {
  table: SourceTable;
  /** By column. */
  roles: (Role | null)[];
  /** The columns of each role, best first. */
  columns: Partial<Record<Role, number[]>>;
  /** By column: the currency that its heading names, or the column that names it row by row. */
  currencies: (string | number | undefined)[];
  /** The columns of fees and taxes that write a cost with a minus. */
  negativeCharges: number[];
  /** The name that starts the header and every row, in a file of several tables. */
  title: string;
  /** Its quantity is what was filled of an order, not what was asked for. */
  countsFills: boolean;
  /** The app's own columns, whose figures are exact and whose types say which way money goes. */
  isOwn: boolean;
}

export const FIGURE_ROLES: readonly Role[] = [
  ...['amount', 'price', 'qty', 'gross', 'moneyIn', 'moneyOut', 'fee', 'tax', 'rate'],
  ...['balance', 'marketPrice', 'dividendShares', 'perShare'],
] as Role[];
const MANY_COLUMNS: readonly Role[] = ['date', 'action', 'fee', 'tax', 'kind', 'status', 'account'];
/** Other files use these headings for other things. */
export const OWN_ROLES: readonly Role[] = ROLES.slice(ROLES.indexOf('entryOrder'));
const OWN_HEADINGS = 'date type symbol qty price fee amount ratio currency note newsymbol'.split(' ');

/** Filled cells from all over a column. */
export function sampleOf({ rows }: SourceTable, column: number): string[] {
  const sample: string[] = [];
  const stride = Math.ceil(rows.length / SAMPLE_SIZE);
  for (let at = 0; at < rows.length; at++) {
    const text = cellText(rows[at]!.cells, column);
    if (isBlank(text)) continue;
    sample.push(text);
    at += stride - 1;
  }
  return sample;
}

const mostly = (sample: string[], test: (text: string) => unknown): boolean =>
  sample.filter(test).length * 2 >= sample.length;

/** A heading such as "Type", "Time" or "Valuta" means different things in different files; its cells tell which. */
function suits(role: Role, sample: string[]): boolean {
  if (sample.length === 0) return false;
  if (FIGURE_ROLES.includes(role)) return sample.some(isFigure);
  switch (role) {
    case 'date':
      return mostly(sample, isDate);
    case 'time':
      return mostly(sample, (text) => /^\d\d?:\d\d/.test(text));
    case 'currency':
      return mostly(sample, (text) => /^[A-Za-z]{3}$/.test(text) || currencyNamed(text));
    case 'symbol':
      return sample.some((text) => /^[^a-z]{1,24}$|^\S+$/.test(text));
    case 'isin':
      return mostly(sample, (text) => /\b[A-Z0-9]{6,12}$/.test(text));
    case 'action':
    case 'name':
      return !mostly(sample, (text) => isFigure(text) || isDate(text));
    default:
      return true;
  }
}

/** Damaged cells under such a heading are faults, not a reason to take another column's dates. */
const isSurelyDates = (role: Role, heading: string): boolean =>
  role === 'date' && /^(trade|transaction|purchase)date$/.test(plainHeading(heading));

interface Claim {
  role: Role;
  column: number;
  rank: number;
}

/** One heading may span two columns, the currency and then the figure. */
function spannedHeadings(headings: string[], samples: string[][]): string[] {
  const isSpanning = (column: number): boolean =>
    headings[column + 1]?.trim() === '' &&
    samples[column]!.length > 0 &&
    samples[column]!.every(currencyNamed) &&
    suits('amount', samples[column + 1]!);
  return headings.map((heading, column) => {
    if (isSpanning(column)) return '';
    return column > 0 && isSpanning(column - 1) ? headings[column - 1]! : heading;
  });
}

/** Columns that their cells give away, whatever their headings. */
function claimsByCells(headings: string[], samples: string[][]): Claim[] {
  const hasSymbols = headings.some((heading) => candidatesFor(heading).some(({ role }) => role === 'symbol'));
  const descriptions = headings.filter((heading) => candidatesFor(heading)[0]?.role === 'description').length;
  return samples.flatMap((sample, column): Claim[] => {
    if (sample.length === 0) return [];
    const roles = candidatesFor(headings[column]!).map(({ role }) => role);
    const claim = (role: Role): Claim[] => [{ role, column, rank: GUESSED + 1 }];
    if (sample.some((text) => /^(call|put)$/i.test(text)))
      return [{ role: 'kind', column, rank: GUESSED - 1 }];
    if (roles.length === 0 && mostly(sample, (text) => ISIN.test(text))) return claim('isin');
    if (
      roles.includes('description') &&
      !hasSymbols &&
      mostly(sample, (text) => TICKER.test(text) && !meaningOf(text))
    )
      return claim('symbol');
    const says = (text: string): boolean => text.length < MAX_ACTION_LENGTH && meaningOf(text) !== undefined;
    // Of two descriptions, one may be the action.
    if (roles.includes('description') && descriptions > 1 && sample.every(says))
      return [{ role: 'action', column, rank: GUESSED - 1 }];
    return roles.length === 0 && sample.filter(says).length * 3 >= sample.length ? claim('action') : [];
  });
}

function claimsOn(headings: string[], samples: string[][], isOwn: boolean): Claim[] {
  const claims = headings.flatMap((heading, column) =>
    candidatesFor(heading)
      .filter(
        ({ role }) =>
          isOwn ||
          (!OWN_ROLES.includes(role) && (suits(role, samples[column]!) || isSurelyDates(role, heading))),
      )
      .map((candidate) => ({ ...candidate, column })),
  );
  if (!isOwn) claims.push(...claimsByCells(headings, samples));
  // A "Type" of Cash or Margin is no action, where another column holds some.
  const speaks = ({ role, column }: Claim): boolean => role === 'action' && samples[column]!.some(meaningOf);
  const hasAction = claims.some(speaks);
  // An "Instrument" is a ticker in one file and a name in the next.
  const holdsNames = ({ column }: Claim): boolean =>
    claims.some((other) => other.column === column && other.role === 'name') &&
    mostly(samples[column]!, (text) => /^[A-Z][a-z]{3}/.test(text));
  const feeTotal = claims.find(
    ({ role, column }) => role === 'fee' && /^(total|samlede|gesamt)/i.test(headings[column]!.trim()),
  );
  // Beside a price, "Change" is that of a quote. Beside a balance it is the row's cash.
  const hasPrice = claims.some(({ role }) => role === 'price');
  return claims
    .filter((claim) => claim.role !== 'action' || !hasAction || speaks(claim))
    .filter((claim) => claim.role !== 'symbol' || !holdsNames(claim))
    .filter((claim) => claim.role !== 'fee' || !feeTotal || claim === feeTotal)
    .filter(({ column }) => !hasPrice || plainHeading(headings[column]!) !== 'change')
    .sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.rank - b.rank);
}

function currencyOf(column: number, headings: string[], samples: string[][]): Layout['currencies'][number] {
  const named = currencyWithin(headings[column]!);
  if (named) return named;
  const plain = headings.map(plainHeading);
  const holdsCurrencies = (other: number, read = currencyNamed): boolean =>
    (samples[other]?.length ?? 0) > 0 && mostly(samples[other]!, read);
  const paired = plain.findIndex(
    (heading, other) =>
      other !== column &&
      heading.replace(CURRENCY_WORD, '') === plain[column] &&
      holdsCurrencies(other, statedCurrency),
  );
  if (paired >= 0) return paired;
  // An unnamed or repeated currency column belongs to the figure beside it.
  const isLoose = (other: number): boolean =>
    holdsCurrencies(other) &&
    (plain[other] === '' || plain.indexOf(plain[other]!) !== plain.lastIndexOf(plain[other]!));
  const isSpanned = headings[column - 1] === '' && isLoose(column - 1) && !isLoose(column + 1);
  return isSpanned ? column - 1 : isLoose(column + 1) ? column + 1 : undefined;
}

/** The user's choices with one more. Most roles have one column, so the one chosen for it before is let go. */
export function chooseColumn(chosen: ColumnChoices, column: number, role: Role | null): ColumnChoices {
  const kept = Object.entries(chosen).filter(
    ([, other]) => !role || other !== role || MANY_COLUMNS.includes(role),
  );
  return { ...Object.fromEntries(kept), [column]: role };
}

/** What each column of a table holds, from its heading and its cells, unless the user has said. */
export function layOut(table: SourceTable, chosen: ColumnChoices = {}): Layout {
  const samples = table.headings.map((_, column) => sampleOf(table, column));
  const headings = spannedHeadings(table.headings, samples);
  const plain = headings.map(plainHeading).filter(Boolean);
  const isOwn =
    table.isRecognised &&
    (plain.includes('entryorder') || plain.every((heading) => OWN_HEADINGS.includes(heading)));
  const first = table.headings[0]!.trim();
  const title = first && table.rows.every(({ cells }) => cells[0]!.trim() === first) ? first : '';

  const roles: Layout['roles'] = headings.map(() => null);
  const columns: Layout['columns'] = {};
  const said = Object.entries(chosen).flatMap(([column, role]) =>
    role ? { role, column: Number(column), rank: 0 } : [],
  );
  const found = claimsOn(headings, samples, isOwn).filter(
    ({ column }) => !(column in chosen) && !(title && column === 0),
  );
  // A further column that is only guessed must not be able to change a row's cash.
  const mayHaveAnother = (role: Role, rank: number): boolean =>
    MANY_COLUMNS.includes(role) &&
    (rank < GUESSED || role === 'date' || (role === 'fee' && 'amount' in columns));
  for (const { role, column, rank } of [...said, ...found]) {
    if (roles[column] !== null || (columns[role] && !mayHaveAnother(role, rank))) continue;
    roles[column] = role;
    (columns[role] ??= []).push(column);
  }
  const currencies = roles.map((role, column) =>
    role && FIGURE_ROLES.includes(role) ? currencyOf(column, headings, samples) : undefined,
  );
  const negativeCharges = [...(columns.fee ?? []), ...(columns.tax ?? [])].filter(
    (column) =>
      !isOwn &&
      mostly(
        samples[column]!.filter((text) => /[1-9]/.test(text)),
        (text) => /[-−(]/.test(text),
      ),
  );
  const countsFills = /fill|exec/i.test(headings[columns.qty?.[0] ?? -1] ?? '');
  return { table, roles, columns, currencies, negativeCharges, title, countsFills, isOwn };
}

/** Under a header that is not recognised, the user has yet to say where the date and the figures are. */
export function lacksColumns({ table, columns }: Layout): boolean {
  return !table.isRecognised && !(columns.date && SIZE_ROLES.some((role) => columns[role]));
}
