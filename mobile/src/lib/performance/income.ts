import type { IncomeLine } from './contributions';

export const INCOME_COLUMNS = ['dividends', 'interest', 'fees', 'tax'] as const;
export type IncomeTotals = Record<(typeof INCOME_COLUMNS)[number], number>;

export function totalIncome(lines: readonly IncomeTotals[]): IncomeTotals {
  const totals = { dividends: 0, interest: 0, fees: 0, tax: 0 };
  for (const line of lines) for (const column of INCOME_COLUMNS) totals[column] += line[column];
  return totals;
}

/** The lines' totals for each year or each holding, in the order first met. */
export function incomeBy<Key extends 'year' | 'symbol'>(
  key: Key,
  lines: readonly IncomeLine[],
): [IncomeLine[Key], IncomeTotals][] {
  const totals = new Map<IncomeLine[Key], IncomeTotals>();
  for (const line of lines) totals.set(line[key], totalIncome([totals.get(line[key]) ?? [], line].flat()));
  return [...totals];
}
