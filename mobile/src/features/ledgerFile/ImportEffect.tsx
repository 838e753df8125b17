import { useMemo, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import { ChangeReview, RefusalNotice } from '@/kits/ledgerChange/ChangeReview';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useHistories } from '@/hooks/queries/history';
import { symbolsTouched } from '@/lib/splits/joinSplits';
import { useLedger } from '@/store/records';
import { t } from './strings';
import type { ImportPreview } from './useImportPreview';
import { counted, listed } from './wording';

function Outcome({ preview }: { preview: ImportPreview }): ReactElement {
  const { entries, importedIds, plan, loading } = preview;
  if (loading) return <Skeleton rows={1} />;
  if (importedIds.size === 0) return <Notice message={t('nothingNew')} />;
  if (plan.preview.ok) {
    return (
      <Section title={t('effect')}>
        <ChangeReview plan={{ ...plan, repeats: [] }} />
      </Section>
    );
  }
  const { refusal } = plan.preview;
  const line = entries.find(({ tx }) => 'tx' in refusal && tx.id === refusal.tx.id)?.line;
  return <RefusalNotice refusal={refusal} more={line ? t('refusedAt', { line }) : t('nothingImported')} />;
}

function Warnings({ preview, currency }: { preview: ImportPreview; currency: string }): ReactElement {
  const { entries, importedIds, plan } = preview;
  const hasOwnRows = useLedger().rows.length > 0;
  const symbols = useMemo(() => symbolsTouched([], plan.change), [plan]);
  const histories = useHistories(symbols);
  const isUnknown = (symbol: string): boolean => histories.errors.get(symbol)?.code === 'unknownSymbol';
  const unpriced = symbols.filter(
    (symbol) => isUnknown(symbol) || (histories.data.get(symbol)?.currency ?? currency) !== currency,
  );
  const imported = entries.filter(({ tx }) => importedIds.has(tx.id));
  const twinCount = imported.filter(({ twinLine, isRepeat }) => twinLine && !isRepeat).length;
  const warnings = [
    hasOwnRows && imported.some(({ tx }) => tx.type === 'reset') && t('hasReset'),
    twinCount > 0 && t('twins', counted(twinCount)),
    unpriced.length > 0 && t('noPrices', { currency, symbols: listed(unpriced) }),
    [...histories.errors.keys()].some((symbol) => !isUnknown(symbol) && !histories.data.has(symbol)) &&
      t('splitsUnchecked'),
  ].filter(Boolean);

  return (
    <>
      {symbols.length > 0 && <MarketNotice results={[histories]} />}
      {warnings.length > 0 && <Notice kind="warning" message={warnings.join('\n')} />}
    </>
  );
}

interface Props {
  preview: ImportPreview;
  currency: string;
  keepRepeats: boolean;
  onKeepRepeats: (keep: boolean) => void;
}

/** What the import will do to the ledger, or why it is refused. */
export function ImportEffect({ preview, currency, keepRepeats, onKeepRepeats }: Props): ReactElement {
  const repeatCount = preview.entries.filter(({ isRepeat }) => isRepeat).length;
  return (
    <>
      <Warnings preview={preview} currency={currency} />
      {repeatCount > 0 && (
        <Card>
          <Toggle
            checkbox
            label={t('keepRepeats')}
            detail={t('repeats', counted(repeatCount))}
            value={keepRepeats}
            onChange={onKeepRepeats}
          />
        </Card>
      )}
      <Outcome preview={preview} />
    </>
  );
}
