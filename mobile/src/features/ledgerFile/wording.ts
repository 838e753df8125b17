import type { FileProblem } from '@/lib/statement/layout/tables';
import type { Fault } from '@/lib/statement/rows/rowCells';
import { format } from '@/services/locale';
import { t } from './strings';
import { tRole } from './termStrings';

const MAX_QUOTED_LENGTH = 30;
const MAX_LISTED = 8;

export function shortened(text: string, length = MAX_QUOTED_LENGTH): string {
  return text.length > length ? `${text.slice(0, length)}…` : text;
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
  return t(problem.code, 'limit' in problem ? { limit: format.quantity(problem.limit) } : problem);
}

export function describeFault(
  { code, role, heading, text, limit = 0 }: Fault,
  file: { currency: string; decimalMark: string },
): string {
  if (code === 'missing' && !heading) return t('noColumn', { role: tRole(role) });
  return t(code === 'tooLarge' ? 'tooLargeNumber' : code, {
    heading: shortened(heading || tRole(role)),
    text: shortened(text),
    limit: format.quantity(limit),
    currency: file.currency,
    example: `1234${file.decimalMark}56`,
  });
}
