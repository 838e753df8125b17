import type { Records } from '../records/collections';
import { upgradeLedger } from './ledgerOfVersion1';
import { upgradeTracker } from './trackerOfVersion1';
import { keepWholeUnitRounding } from './wholeUnitRounding';

/** In order. Collections and settings that version 1 lacked already have their defaults. */
const STEPS: readonly ((records: Records) => Records)[] = [
  keepWholeUnitRounding,
  upgradeLedger,
  upgradeTracker,
];

export function toVersion2(version1: Records): Records {
  return STEPS.reduce((records, step) => step(records), version1);
}
