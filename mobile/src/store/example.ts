import { useInExample } from '@/services/example';
import type { Scratch } from '@/services/storage/scratch';
import { switchPreferences } from './preferences';
import { switchRecords } from './records';

/** Puts the example in place of the investor's records and preferences, in this tab alone. */
export function enterExample(example: Scratch): void {
  show(example);
}

export function leaveExample(): void {
  show(undefined);
}

function show(example: Scratch | undefined): void {
  useInExample.setState(example !== undefined, true);
  switchRecords(example?.storage);
  switchPreferences(example?.preferences);
}
