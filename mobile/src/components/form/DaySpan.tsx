import type { Day } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { format } from '@/services/locale';
import { t } from '../strings';
import { Chip } from '../ui/Chips';
import { DateBox } from './DateBox';

/** An empty end is open. */
interface DaySpan {
  from: Day;
  to: Day;
}

interface Props {
  span: DaySpan;
  onChange: (end: Partial<DaySpan>) => void;
}

export function DaySpanBoxes({ span: { from, to }, onChange }: Props): ReactElement {
  const error = to && to < from ? t('backwards') : undefined;
  return (
    <>
      <DateBox label={t('from')} value={from} onChange={(day) => onChange({ from: day })} />
      <DateBox label={t('to')} value={to} error={error} onChange={(day) => onChange({ to: day })} />
    </>
  );
}

/** A chip for each end that is set, which opens that end again. */
export function DaySpanChips({ span, onChange }: Props): ReactElement[] {
  return (['from', 'to'] as const)
    .filter((end) => span[end])
    .map((end) => (
      <Chip
        key={end}
        chosen
        icon="close"
        label={t(`${end}Chip`, { date: format.day(span[end]) })}
        onPress={() => onChange({ [end]: '' })}
      />
    ));
}
