import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import type { SplitQuestion } from '@/lib/splits/questions';
import { knownRemedy } from '@/lib/splits/settle';
import { newId } from '@/services/ids';
import { t } from './strings';

/** Offers to settle a question for which the splits are known already. */
export function Remedy({
  question,
}: {
  question: SplitQuestion & { kind: 'unrecorded' | 'mixed' };
}): ReactElement {
  const go = useGo();
  const { kind, symbol, trades, period } = question;
  const [id] = useState(newId);
  const draft = useMemo(() => ({ ...knownRemedy(question, id), period }), [question, id, period]);
  const { plan, busy, blocked, save } = useReviewedChange(draft);
  async function settle(): Promise<void> {
    if (await save(t(`done.${kind}`, { symbol }))) go.goBack();
  }
  return (
    <>
      {kind === 'mixed' && <Text tone="quiet">{t('mixedWhy', { count: trades.length })}</Text>}
      {plan && <ChangeReview plan={plan} />}
      <Button label={t(`do.${kind}`)} busy={busy} disabled={blocked} onPress={settle} />
    </>
  );
}
