import { defineStrings } from '@/services/strings';

export const t = defineStrings('analytics', {
  title: 'Analytics',
  tools: 'Tools',
  saved: 'Saved',
  performance: 'Performance',
  performanceDetail: 'How your portfolio did, against what, and which holding did it',
  tax: 'Tax',
  taxDetail: 'Realized gains, fees and an estimate',
  setups: 'Saved setups',
  setupsNone: 'Inputs to open, duplicate or compare',
  setupsCount_one: '{{count}} setup to open, duplicate or compare',
  setupsCount_other: '{{count}} setups to open, duplicate or compare',
  reports: 'Reports',
  reportsNone: 'Read-only results to look back at or share',
  reportsCount_one: '{{count}} read-only report to look back at or share',
  reportsCount_other: '{{count}} read-only reports to look back at or share',
});
