import type { Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { ratioParts } from '@stock-research/market/splitRatio';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { dayRule, ratioSideRule } from '@/components/form/rules';
import { answerTo, sourceOf } from '@/lib/splits/answers';
import { areNear, byDate, lastDayOf } from '@/lib/splits/reported';
import type { Told } from '@/lib/splits/tellSplits';
import { format } from '@/services/locale';
import { t } from './strings';

export interface SplitFields {
  /** The day of the source's jump that this row is about, if any. */
  jump: Day;
  verdict: 'split' | 'move' | 'open';
  date: Day;
  newShares: string;
  oldShares: string;
}

export type SplitsForm = UseFormReturn<{ rows: SplitFields[] }, unknown, Told[]>;

export const EMPTY_ROW: SplitFields = { jump: '', verdict: 'split', date: '', newShares: '', oldShares: '' };

function fieldsOf({ date, ratio }: Told): SplitFields {
  const [newShares = '', oldShares = ''] = ratio ? ratioParts(ratio).map(String) : [];
  return { jump: '', verdict: ratio ? 'split' : 'move', date, newShares, oldShares };
}

/** A row for each jump of the source and each split told. `splitOn` is a jump that was just called a split. */
export function startingRows(
  told: readonly Told[],
  history: History,
  splitOn: Day | undefined,
): SplitFields[] {
  const suspects = sourceOf(history).suspectedSplits ?? [];
  const answers = suspects.map((suspect) => answerTo(suspect, told, suspects, history));
  const jumps = suspects.map(({ date }, index): SplitFields => {
    const answer = answers[index];
    return {
      ...(answer ? fieldsOf(answer) : { ...EMPTY_ROW, date, verdict: date === splitOn ? 'split' : 'open' }),
      jump: date,
    };
  });
  const others = told.filter((one) => one.ratio && !answers.includes(one)).map(fieldsOf);
  return [...jumps, ...others].sort(byDate);
}

/** The ratio of a row, once it can be read. */
export function ratioOf({ newShares, oldShares }: SplitFields): string | undefined {
  const sides = [newShares, oldShares].map((side) => ratioSideRule.safeParse(side).data);
  return sides[0] && sides[1] ? sides.join(':') : undefined;
}

/** Rows in, all that is told out. `before` may keep a date that a new split cannot have. */
export function splitsRules(
  history: History,
  before: readonly Told[],
): z.ZodType<Told[], { rows: SplitFields[] }> {
  const lastDay = lastDayOf(history)!;

  function faultsOf(
    row: SplitFields,
    earlier: SplitFields[],
  ): Partial<Record<keyof SplitFields, string | false>> {
    const firstFault = (rule: z.ZodType, text: string): string | undefined =>
      rule.safeParse(text).error?.issues[0]?.message;
    const isKept = before.some(({ date, ratio }) => date === row.date && ratio === ratioOf(row));
    const others = [
      ...earlier.filter(({ verdict }) => verdict === 'split'),
      ...(sourceOf(history).splits ?? []),
    ];
    const isNear = (): boolean => others.some(({ date }) => date !== '' && areNear(date, row.date, history));
    const [newShares, oldShares] = ratioOf(row)?.split(':') ?? ['', '?'];
    if (isKept) return {};
    return {
      date:
        firstFault(dayRule(), row.date) ??
        (row.date > lastDay
          ? t('afterPrices', { date: format.day(lastDay) })
          : !row.jump && isNear() && t('tooNear')),
      newShares: firstFault(ratioSideRule, row.newShares),
      oldShares: firstFault(ratioSideRule, row.oldShares) ?? (newShares === oldShares && t('sameShares')),
    };
  }

  return z.custom<{ rows: SplitFields[] }>().transform(({ rows }, context) =>
    rows.flatMap((row, index): Told[] => {
      if (row.verdict !== 'split') return row.verdict === 'move' ? [{ date: row.jump, ratio: null }] : [];
      for (const [name, message] of Object.entries(faultsOf(row, rows.slice(0, index)))) {
        if (message) context.addIssue({ code: 'custom', message, path: ['rows', index, name] });
      }
      return [{ date: row.date, ratio: ratioOf(row) ?? null }];
    }),
  );
}
