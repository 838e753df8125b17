import { defineStrings } from '@/services/strings';

export const t = defineStrings('splits', {
  title: 'Check split',
  reported: 'The source reports a {{ratio}} split of {{symbol}} on {{date}} that is not in your history.',
  differs:
    'On {{date}} one share of {{symbol}} cost {{kept}}, but the source now gives {{close}} for that day. That looks like a {{ratio}} split.',
  differsUnpriced: 'Your {{symbol}} trades and the source’s prices differ by {{ratio}}, as after a split.',
  unfounded: 'The source’s prices show no {{ratio}} split of {{symbol}} on {{date}}.',
  soldOut: '{{doubt}} Until this is settled, the realized P&L may be wrong.',
  atCost: '{{doubt}} Until this is settled, the holding counts at cost.',
  open: 'Fix split',

  splitDate: 'Split date',
  splitDateHint: 'The first day at the new price, from {{earliest}} to {{latest}}.',
  outOfRange: 'Choose a day from {{earliest}} to {{latest}}',
  restateWhy_one:
    'No split date fits all your trades, so one trade is rewritten in today’s shares. Its cost stays.',
  restateWhy_other:
    'No split date fits all your trades, so {{count}} trades are rewritten in today’s shares. Their cost stays.',
  'do.record': 'Record {{ratio}} split',
  'do.move': 'Move the split',
  'do.remove': 'Delete the split',
  'do.restate': 'Rewrite in today’s shares',
  'done.record': 'Recorded the {{ratio}} split of {{symbol}}',
  'done.move': 'Moved the split of {{symbol}}',
  'done.remove': 'Deleted the split of {{symbol}}',
  'done.restate': 'Rewrote {{symbol}} in today’s shares',
  keep: 'My share count is right',
  kept: 'Kept your {{symbol}} shares as they are',
});
