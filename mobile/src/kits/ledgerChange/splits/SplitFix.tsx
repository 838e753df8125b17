import { useMemo, useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useHistory } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { checkSplit } from '@/lib/splits/checkSplit';
import { symbolBook } from '@/lib/splits/symbolBook';
import { useLedger, useRecords } from '@/store/records';
import { describeDoubt } from './describeDoubt';
import { SplitFixSheet } from './SplitFixSheet';
import { t } from './strings';

/** Explains a holding's "check split" mark and offers the fix. It draws nothing for a holding without one. */
export function SplitFix({ symbol }: { symbol: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { currency, current } = useLedger();
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const quote = useQuotes([symbol]).data.get(symbol);
  const history = useHistory(symbol).data;
  const doubt = useMemo(
    () => checkSplit(symbolBook({ transactions, dismissals }, symbol), { quote, history }),
    [transactions, dismissals, symbol, quote, history],
  );
  if (!doubt || (history ?? quote)?.currency !== currency) return null;

  return (
    <>
      <Notice
        kind="warning"
        title={t('title')}
        message={t(current.positions.has(symbol) ? 'atCost' : 'soldOut', {
          doubt: describeDoubt(doubt, currency),
        })}
        actions={[{ label: t('open'), onPress: () => setOpen(true) }]}
      />
      {open && <SplitFixSheet doubt={doubt} onClose={() => setOpen(false)} />}
    </>
  );
}
