import { defineStrings } from '@/services/strings';

export const t = defineStrings('comparison', {
  benchmark: 'Benchmark',
  benchmarkIs: 'Benchmark: {{symbol}}',
  addBenchmark: 'Add a benchmark',
  changeBenchmark: 'Choose another',
  removeBenchmark: 'No benchmark',

  ahead: 'You are {{amount}} ahead of the same money in {{name}}.',
  behind: 'You are {{amount}} behind the same money in {{name}}.',
  level: 'You are level with the same money in {{name}}.',
  due: 'Like with like: your side counts {{amount}} of dividends that are due but not recorded.',
  priceOnly: 'The source has no dividends for {{symbols}}, so only those that you recorded count.',
  comparedPriceOnly: 'The source has no dividends for {{symbols}}, so the same money there earns none.',
  pricesEnd: 'The prices of {{symbols}} end on {{date}}.',
  lastCloseStands: 'After that the last close stands.',

  gain: 'Gain',
  gainNote: 'End value − start value − paid in.',
  endValue: 'End value',
  endValueNote: 'What it is worth at the period’s last close.',
  timeWeighted: 'Time-weighted return',
  timeWeightedNote: 'Growth over the period, whatever was paid in or out.',
  aYear: 'Time-weighted, a year',
  moneyWeightedNote: 'The rate earned over the period, given when money came and went.',
});
