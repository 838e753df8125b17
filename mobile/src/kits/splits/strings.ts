import { defineStrings } from '@/services/strings';

export const t = defineStrings('splitQuestion', {
  title: 'Did {{symbol}} split?',
  knownTitle: 'Check the split of {{symbol}}',
  suspect: 'Its price jumped on {{date}} as it would in a split of about {{ratio}}. The source does not say.',
  unrecorded: 'Its {{ratio}} split on {{date}} is not in your history.',
  unexplained:
    'Your trade of {{date}} has a share at {{price}}, but the close for that day comes to {{close}}.',
  mixed:
    'Your trade of {{date}} has a share at {{price}}. In the shares that your history counts, it closed at {{close}}.',
  waits: 'Figures that depend on it wait for your answer.',
  more_one: 'And {{count}} more symbol, once these are answered.',
  more_other: 'And {{count}} more symbols, once these are answered.',
  wasSplit: 'It was a split',
  wasMove: 'It was a real move',
  savedMove: 'Counted as a real move of {{symbol}}',
  enter: 'Enter the splits',
  settle: 'Settle it',
  yours: 'Splits you entered',
  change: 'Change',
  split: '{{ratio}} split',
  move: 'A real move, no split',
});
