import type { Records } from '../records/collections';
import { keepWholeUnitRounding } from './wholeUnitRounding';

/** In order. Collections and settings that version 1 lacked already have their defaults. */
const STEPS: readonly ((records: Records) => Records)[] = [keepWholeUnitRounding];

export function toVersion2(version1: Records): Records {
  return STEPS.reduce((records, step) => step(records), version1);
}
