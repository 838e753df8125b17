import type { TrackerRefusal } from '@/lib/tracker/check';
import { format } from '@/services/locale';
import { defineStrings } from '@/services/strings';

const t = defineStrings('trackerRefusals', {
  weightsSum: 'The weights of {{name}} add up to {{total}}%, not 100%.',
  repeatedSymbol: '{{symbol}} appears twice in {{name}}.',
  alreadyPaused:
    'The pause on {{date}} needs an active strategy, but it would already be paused since {{since}}.',
  notPaused:
    'The resume on {{date}} needs a paused strategy, but it would already be active since {{since}}.',
  neverPaused: 'The resume on {{date}} needs a paused strategy, but no pause would come before it.',
  beforeStart: '{{name}} would start on {{start}}, after what it has logged for {{date}}.',
  versionsOutOfOrder: 'The change of {{name}} on {{date}} is out of order.',
  tradeLoggedTwice: 'The {{symbol}} trade of {{date}} is already in this log.',
  noSuchStrategy: 'The strategy of the entry on {{date}} no longer exists.',
  tooManyStrategies: 'The tracker holds up to {{limit}} strategies. Delete one first.',
  tooManyEntries: 'The tracker holds up to {{limit}} entries. Export an old strategy and delete it first.',
  tooManyVersions: 'A strategy keeps up to {{limit}} versions of its weights. Duplicate it to carry on.',
});

export function describeTrackerRefusal(refusal: TrackerRefusal): string {
  switch (refusal.code) {
    case 'weightsSum':
      return t('weightsSum', { name: refusal.target.name, total: format.quantity(refusal.totalPct) });
    case 'repeatedSymbol':
      return t('repeatedSymbol', { name: refusal.target.name, symbol: refusal.symbol });
    case 'alreadyPaused':
    case 'notPaused': {
      const date = format.day(refusal.entry.date);
      if (!refusal.previous) return t('neverPaused', { date });
      return t(refusal.code, { date, since: format.day(refusal.previous.date) });
    }
    case 'beforeStart':
    case 'versionsOutOfOrder': {
      const { name, startDate } = refusal.target;
      return t(refusal.code, { name, start: format.day(startDate), date: format.day(refusal.date) });
    }
    case 'tradeLoggedTwice':
      return t('tradeLoggedTwice', { symbol: refusal.entry.symbol, date: format.day(refusal.entry.date) });
    case 'noSuchStrategy':
      return t('noSuchStrategy', { date: format.day(refusal.entry.date) });
    default:
      return t(refusal.code, { limit: format.quantity(refusal.limit) });
  }
}
