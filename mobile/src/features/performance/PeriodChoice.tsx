import type { Day } from '@stock-research/market/day';
import { daySchema } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DaySpanBoxes } from '@/components/form/DaySpan';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { yearSpan } from '@/lib/calendar';
import { presetSpan } from '@/lib/performance/periods';
import type { Span } from '@/lib/performance/prices';
import { definePreference } from '@/store/preferences';
import { t } from './strings';

const KINDS = ['MTD', 'YTD', '1Y', '3Y', '5Y', 'All', 'year', 'dates'] as const;
const openEnd = z.union([daySchema, z.literal('')]);
const choiceSchema = z.object({ kind: z.enum(KINDS), year: z.int().nullable(), from: openEnd, to: openEnd });
type Choice = z.infer<typeof choiceSchema>;

export const periodChoice = definePreference<Choice>('performancePeriod', choiceSchema, {
  kind: 'All',
  year: null,
  from: '',
  to: '',
});

export function choosePeriod(change: Partial<Choice>): void {
  periodChoice.set({ ...periodChoice.get(), ...change });
}

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Unless one is chosen, the last whole year that the account has seen. */
function chosenYear({ year }: Choice, life: Span): number {
  const [first, last] = [yearOf(life.from), yearOf(life.to)];
  return Math.min(last, Math.max(first, year ?? last - 1));
}

/** `life` runs from the account's first day to today. */
export function spanOf(choice: Choice, life: Span): Span {
  if (choice.kind === 'year') return yearSpan(chosenYear(choice, life));
  if (choice.kind === 'dates') return { from: choice.from || life.from, to: choice.to || life.to };
  return presetSpan(choice.kind, life.to);
}

export function PeriodChoice({ life }: { life: Span }): ReactElement {
  const choice = periodChoice.useValue();
  const years = Array.from(
    { length: yearOf(life.to) - yearOf(life.from) + 1 },
    (_, back) => yearOf(life.to) - back,
  );
  return (
    <Stack gap="xs">
      <Chips
        label={t('period')}
        options={KINDS.map((value) => ({ value, label: t(value) }))}
        value={choice.kind}
        onChange={(kind) => choosePeriod({ kind })}
      />
      {choice.kind === 'year' && (
        <Chips
          oneLine
          label={t('year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={chosenYear(choice, life)}
          onChange={(year) => choosePeriod({ year })}
        />
      )}
      {choice.kind === 'dates' && (
        <Stack gap="sm">
          <DaySpanBoxes span={choice} onChange={choosePeriod} />
        </Stack>
      )}
    </Stack>
  );
}
