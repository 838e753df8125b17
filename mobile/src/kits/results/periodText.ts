import type { Day } from '@stock-research/market/day';
import { format } from '@/services/locale';
import { defineStrings } from '@/services/strings';

const t = defineStrings('period', { span: '{{from}} to {{to}}' });

export function periodText({ from, to }: { from: Day; to: Day }): string {
  return from === to ? format.day(from) : t('span', { from: format.day(from), to: format.day(to) });
}
