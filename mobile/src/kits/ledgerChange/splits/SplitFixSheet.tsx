import { isDay } from '@stock-research/market/day';
import { useMemo, useState, type ReactElement } from 'react';
import { DateBox } from '@/components/form/DateBox';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SplitDoubt } from '@/lib/splits/checkSplit';
import { keepSharesChange, remedyChange } from '@/lib/splits/resolveDoubt';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { ChangeReview } from '../ChangeReview';
import { useReviewedChange } from '../useReviewedChange';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { describeDoubt } from './describeDoubt';
import { t } from './strings';

export function SplitFixSheet({ doubt, onClose }: { doubt: SplitDoubt; onClose: () => void }): ReactElement {
  const { symbol, ratio, remedy } = doubt;
  const ledger = useLedger();
  const [id] = useState(newId);
  const [date, setDate] = useState(remedy.kind === 'record' ? remedy.date : '');
  const isDateValid =
    remedy.kind !== 'record' || (isDay(date) && date >= remedy.earliest && date <= remedy.latest);
  const change = useMemo(
    () => (isDateValid ? remedyChange(doubt, id, date) : null),
    [isDateValid, doubt, id, date],
  );
  const { plan, busy, blocked, save } = useReviewedChange(change);
  const action = remedy.kind === 'record' && remedy.moves ? 'move' : remedy.kind;

  async function fix(): Promise<void> {
    if (await save(t(`done.${action}`, { symbol, ratio }))) onClose();
  }

  function keep(): void {
    if (saveWithUndo(keepSharesChange(doubt, id), t('kept', { symbol })).ok) onClose();
  }

  const footer = (
    <>
      <Button label={t(`do.${action}`, { ratio })} disabled={!plan || blocked} busy={busy} onPress={fix} />
      <Button variant="plain" label={t('keep')} onPress={keep} />
    </>
  );
  const range = remedy.kind === 'record' && {
    earliest: format.day(remedy.earliest),
    latest: format.day(remedy.latest),
  };
  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer}>
      <Text>{describeDoubt(doubt, ledger.currency)}</Text>
      {remedy.kind === 'restate' && (
        <Text tone="quiet">{t('restateWhy', { count: doubt.trades.length })}</Text>
      )}
      {range && remedy.earliest < remedy.latest && (
        <DateBox
          label={t('splitDate')}
          value={date}
          onChange={setDate}
          latest={remedy.latest}
          hint={isDateValid ? t('splitDateHint', range) : undefined}
          error={isDateValid ? undefined : t('outOfRange', range)}
        />
      )}
      {plan && <ChangeReview plan={plan} />}
    </Sheet>
  );
}
