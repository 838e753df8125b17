import { symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { type Term, TERMS } from './cashDays';
import type { DailyValues } from './dailyValues';
import type { Window } from './periods';
import { isPricedOn } from './prices';
import { moneyRounder } from './statement';

type Terms = Record<Term, number>;

const money = z.number();
const incomeFields = {
  symbol: symbolSchema.nullable(),
  dividends: money,
  interest: money,
  fees: money,
  tax: money,
};

/** A null symbol is cash, whose balance is no part of its contribution. A null figure needs a missing price. */
export const contributionSchema = z.object({
  ...incomeFields,
  sales: money,
  purchases: money,
  startValue: money.nullable(),
  endValue: money.nullable(),
  amount: money.nullable(),
});
export type Contribution = z.infer<typeof contributionSchema>;

/** What one holding, or cash, was paid and charged in one calendar year. */
export const incomeSchema = z.object({ ...incomeFields, year: z.int() });
export type IncomeLine = z.infer<typeof incomeSchema>;

const TERM_NAMES = Object.keys(TERMS) as Term[];

const noTerms = (): Terms => ({ sales: 0, purchases: 0, dividends: 0, interest: 0, fees: 0, tax: 0 });

function withAmount(parts: Omit<Contribution, 'amount'>): Contribution {
  const { startValue, endValue } = parts;
  const cashFlows = TERM_NAMES.reduce((total, term) => total + TERMS[term] * parts[term], 0);
  return {
    ...parts,
    amount: startValue === null || endValue === null ? null : endValue - startValue + cashFlows,
  };
}

/** Every holding that was held or had a row in the period, in the order first held, and then cash. */
export function contributionsIn({ entries, holdings }: DailyValues, window: Window): Contribution[] {
  const { first, last, hasOpening, days, to } = window;
  const terms = new Map<string | undefined, Terms>(holdings.map(({ symbol }) => [symbol, noTerms()]));
  for (const { day, symbol, term, amount } of entries) {
    if (day < first || day > last) continue;
    if (!terms.has(symbol)) terms.set(symbol, noTerms());
    terms.get(symbol)![term] += amount;
  }
  return [...terms]
    .map(([symbol = null, own], index) => {
      const { values, gaps = [] } = holdings[index] ?? {};
      const startValue = !hasOpening ? 0 : isPricedOn(gaps, days[0]!) ? (values?.[first - 1] ?? 0) : null;
      const endValue = isPricedOn(gaps, to) ? (values?.[last] ?? 0) : null;
      return withAmount({ ...own, symbol, startValue, endValue });
    })
    .filter(
      (line) => line.startValue !== 0 || line.endValue !== 0 || TERM_NAMES.some((term) => line[term] !== 0),
    );
}

export function incomeIn(daily: DailyValues, { first, last }: Window): IncomeLine[] {
  const { entries, days } = daily;
  const round = moneyRounder(daily);
  const years = new Map<number, Map<string | undefined, IncomeLine>>();
  let [year, yearDay] = [0, -1];
  for (const { day, symbol, term, amount } of entries) {
    if (day < first || day > last || term === 'sales' || term === 'purchases') continue;
    if (day !== yearDay) [year, yearDay] = [Number(days[day]!.slice(0, 4)), day];
    const lines = years.get(year) ?? years.set(year, new Map()).get(year)!;
    if (!lines.has(symbol))
      lines.set(symbol, { year, symbol: symbol ?? null, dividends: 0, interest: 0, fees: 0, tax: 0 });
    lines.get(symbol)![term] += amount;
  }
  return [...years.values()]
    .flatMap((lines) => [...lines.values()])
    .map((line) => ({
      ...line,
      dividends: round(line.dividends),
      interest: round(line.interest),
      fees: round(line.fees),
      tax: round(line.tax),
    }));
}

/** The largest gain first, those that cannot be worked out after the rest, and cash last. */
export function roundedContributions(daily: DailyValues, window: Window): Contribution[] {
  const round = moneyRounder(daily);
  const rank = ({ symbol, amount }: Contribution): number => (symbol === null ? 2 : amount === null ? 1 : 0);
  return contributionsIn(daily, window)
    .map((exact) => {
      const parts = {
        ...exact,
        startValue: exact.startValue && round(exact.startValue),
        endValue: exact.endValue && round(exact.endValue),
      };
      for (const term of TERM_NAMES) parts[term] = round(exact[term]);
      const { amount } = withAmount(parts);
      return { ...parts, amount: amount && round(amount) };
    })
    .sort((a, b) => rank(a) - rank(b) || (b.amount ?? 0) - (a.amount ?? 0));
}
