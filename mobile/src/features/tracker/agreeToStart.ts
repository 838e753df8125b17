import type { Day } from '@stock-research/market/day';
import { confirm } from '@/components/ui/confirm';
import type { Target } from '@/lib/records/target';
import { format } from '@/services/locale';
import { t } from './strings';

/** Asks only where `date` is before the strategy's start. */
export async function agreeToStart({ name, startDate }: Target, date: Day): Promise<boolean> {
  if (date >= startDate) return true;
  const words = { name, start: format.day(startDate), date: format.day(date) };
  return confirm({
    title: t('moveStartTitle', words),
    message: t('moveStartMessage', words),
    yes: t('moveStart'),
  });
}
