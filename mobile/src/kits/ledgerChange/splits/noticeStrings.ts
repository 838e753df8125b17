import { defineStrings } from '@/services/strings';

// Apart from the other words about splits, because the watcher is in the first script.
export const t = defineStrings('splitNotice', {
  recorded_one: 'Recorded the {{ratio}} split of {{symbol}} on {{date}}. You now hold {{qty}} shares.',
  recorded_other: 'Recorded {{count}} splits of {{symbols}}. They are in your history.',
});
