import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { describeTransaction } from '@/kits/transactions/describeTransaction';
import { TRANSACTION_LOOK } from '@/kits/transactions/looks';
import type { PlannedEntry } from '@/lib/ledgerFile/planImport';
import type { BadRow, FileContents } from '@/lib/ledgerFile/readLedgerFile';
import { grossOf } from '@/lib/money';
import type { Transaction } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { t } from './strings';
import type { ImportPreview } from './useImportPreview';
import { describeFault } from './wording';

const UNLIMITED_LINES = 0;

export function FaultyRow({ row, contents }: { row: BadRow; contents: FileContents }): ReactElement {
  return (
    <ListRow
      icon="exclamation"
      iconTone="loss"
      title={t('row', { line: row.line })}
      detail={row.faults.map((fault) => describeFault(fault, contents)).join('\n')}
      detailLines={UNLIMITED_LINES}
    />
  );
}

function markOf(
  entry: PlannedEntry,
  { importedIds, plan: { preview }, loading }: ImportPreview,
): ReactElement | undefined {
  const { tx, isRepeat, twinLine } = entry;
  const isRefused = !loading && !preview.ok && 'tx' in preview.refusal && preview.refusal.tx.id === tx.id;
  if (isRefused) return <Badge label={t('refused')} tone="loss" />;
  if (!importedIds.has(tx.id)) return <Badge label={t('repeatLeftOut')} tone="quiet" />;
  if (isRepeat) return <Badge label={t('repeatKept')} tone="warning" />;
  return twinLine ? <Badge label={t('twin', { line: twinLine })} tone="warning" /> : undefined;
}

function figuresOf(tx: Transaction, currency: string): { value?: string; subvalue?: string } {
  if ('amount' in tx) return { value: format.money(tx.amount, currency) };
  if (!('qty' in tx)) return {};
  return {
    value: format.money(grossOf(tx.qty, tx.price, currency), currency),
    subvalue: Number(tx.fee) > 0 ? t('fee', { fee: format.money(tx.fee, currency) }) : undefined,
  };
}

export function PlannedRow(props: {
  entry: PlannedEntry;
  preview: ImportPreview;
  currency: string;
}): ReactElement {
  const { entry, preview, currency } = props;
  const { tx, line } = entry;
  const { title, summary } = describeTransaction(tx, currency);
  const { icon, tone } = TRANSACTION_LOOK[tx.type];
  const place = [t('row', { line }), format.day(tx.date), tx.note].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      symbol={'symbol' in tx}
      badge={markOf(entry, preview)}
      detail={[summary, place].filter(Boolean).join('\n')}
      detailLines={4}
      {...figuresOf(tx, currency)}
    />
  );
}
