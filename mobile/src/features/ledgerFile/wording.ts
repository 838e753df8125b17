import type { FileProblem } from '@/lib/ledgerFile/readLedgerFile';
import type { Fault } from '@/lib/ledgerFile/rowReader';
import { format } from '@/services/locale';
import { t } from './strings';

const MAX_QUOTED_LENGTH = 30;
const MAX_LISTED = 8;

export function shortened(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** The values for a text that has a singular and a plural. */
export function counted(count: number): { count: number; number: string } {
  return { count, number: format.quantity(count) };
}

export function listed(values: readonly (string | number)[]): string {
  const items = values
    .slice(0, MAX_LISTED)
    .map((value) => shortened(String(value)))
    .join(', ');
  const number = format.quantity(values.length - MAX_LISTED);
  return values.length > MAX_LISTED ? t('andMore', { items, number }) : items;
}

export function describeProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'missingColumns':
      return t(problem.code, { columns: problem.columns.map((column) => `“${column}”`).join(t('and')) });
    case 'tooManyRows':
      return t(problem.code, { limit: format.quantity(problem.limit) });
    default:
      return t(problem.code, problem);
  }
}

export function describeFault(
  { code, heading, text, limit = 0 }: Fault,
  file: { currency: string; decimalMark: string },
): string {
  return t(code === 'tooLarge' ? 'tooLargeNumber' : code, {
    heading: shortened(heading),
    text: shortened(text),
    limit: format.quantity(limit),
    currency: file.currency,
    example: `1234${file.decimalMark}56`,
  });
}
