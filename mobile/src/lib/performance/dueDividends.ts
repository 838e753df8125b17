import type { Course } from './course';
import type { DailyValues } from './dailyValues';
import { type Window, within } from './periods';
import { growthOfLevels } from './sameMoney';

export function dueIn({ due }: DailyValues, { first, last }: Window): DailyValues['due'] {
  return due.filter(({ day }) => day >= first && day <= last);
}

/** The portfolio as it is compared with prices that count dividends: as if those due had been paid out on their days. */
export function withDueDividends(daily: DailyValues, window: Window, course: Course): Course {
  const due = dueIn(daily, window);
  if (due.length === 0) return course;
  const paid = new Float64Array(course.values.length);
  for (const { day, amount } of due) paid[day - window.offset]! += amount;

  const earned = within(window, daily.earned);
  const carried = new Map(window.flows.map((flow) => [flow.day, flow.carried]));
  let lift = 1;
  const levels = course.growth?.index.map((level, point) => {
    const base = paid[point]! > 0 ? (carried.get(point) ?? earned[point]!) : 0;
    if (base > 0) lift *= 1 + paid[point]! / base;
    return level * lift;
  });
  let total = 0;
  const values = course.values.map((value, point) => value + (total += paid[point]!));
  const plusDue = (amount: number | null): number | null => (amount === null ? null : amount + total);
  const growth = levels ? growthOfLevels(levels) : null;
  return { ...course, values, endValue: plusDue(course.endValue), gain: plusDue(course.gain), growth };
}
