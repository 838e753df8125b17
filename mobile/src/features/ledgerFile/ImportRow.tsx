import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { describeTransaction } from '@/kits/transactions/describeTransaction';
import { TRANSACTION_LOOK } from '@/kits/transactions/looks';
import { toDecimal, unitsText } from '@/lib/ledger/units';
import type { ShareGap } from '@/lib/statement/plan/gaps';
import { isUnreadable, type PlannedRow, wordsOf } from '@/lib/statement/plan/plannedRow';
import { format } from '@/services/locale';
import { t } from './strings';
import { tReason } from './termStrings';
import type { Import } from './useImport';
import { describeFault, shortened } from './wording';

const UNLIMITED_LINES = 0;

interface Props {
  row: PlannedRow;
  state: Import;
  onOpening: (gap: ShareGap) => void;
  onMeaning: (label: string) => void;
}

function markOf(
  { isRepeat, twinLine, reason, entries }: PlannedRow,
  { answers }: Import,
): ReactElement | undefined {
  if (isRepeat && !answers.keepRepeats) return <Badge label={t('repeatLeftOut')} tone="quiet" />;
  if (isRepeat) return <Badge label={t('repeatKept')} tone="warning" />;
  if (reason) return entries.length > 0 ? <Badge label={t('cashKept')} /> : undefined;
  return twinLine ? <Badge label={t('twin', { line: twinLine })} tone="warning" /> : undefined;
}

/** One row of the file: the transaction that it becomes, or the reason that it becomes none. */
export function ImportRow({ row, state, onOpening, onMeaning }: Props): ReactElement {
  const { line, date, reason, symbol, label, cash, shares = 0n } = row;
  const contents = state.statement!.contents!;
  const place = [t('row', { line }), date && format.day(date)].filter(Boolean).join(' · ');
  const currency = /^[A-Z]{3}$/.test(row.currency) ? row.currency : contents.currency;
  const common = {
    badge: markOf(row, state),
    value: cash === 0n ? undefined : format.money(toDecimal(cash), currency, { signed: true }),
    detailLines: UNLIMITED_LINES,
  };
  const lines = (...texts: (string | false | undefined)[]): string => texts.filter(Boolean).join('\n');

  if (reason === 'badCells') {
    const detail = lines(...row.faults.map((fault) => describeFault(fault, contents)));
    return (
      <ListRow {...common} icon="exclamation" iconTone="loss" title={t('row', { line })} detail={detail} />
    );
  }
  if (reason) {
    const arrives =
      shares > 0n && symbol !== '' && reason !== 'derivative' && reason !== 'bond' && reason !== 'exchange';
    const isAdded = arrives && state.answers.openings.some((opening) => opening.rowId === row.id);
    const moved = shares !== 0n && t('sharesOf', { qty: format.quantity(toDecimal(shares)), symbol });
    const advice = arrives
      ? t(isAdded ? 'costGiven' : 'tapForCost')
      : isUnreadable(row) && t('tapForMeaning');
    return (
      <ListRow
        {...common}
        icon={isUnreadable(row) ? 'question' : 'minus'}
        iconTone={isUnreadable(row) ? 'loss' : 'quiet'}
        title={tReason(reason)}
        detail={lines(shortened(wordsOf(row), 80), moved, place, advice)}
        onPress={() =>
          arrives
            ? onOpening({ symbol, qty: unitsText(shares), asOf: date, rowId: row.id })
            : onMeaning(label)
        }
      />
    );
  }
  const entry = row.entries.at(-1);
  if (!entry) {
    const title = row.partOf ? t('partOf', { line: row.partOf }) : label;
    return <ListRow {...common} icon="link" iconTone="quiet" title={title} detail={lines(symbol, place)} />;
  }
  const { title, summary } = describeTransaction({ ...entry, seq: 0 }, currency);
  const { icon, tone } = TRANSACTION_LOOK[entry.type];
  return (
    <ListRow
      {...common}
      icon={icon}
      iconTone={tone}
      title={title}
      symbol={'symbol' in entry && Boolean(entry.symbol)}
      detail={lines(
        summary,
        row.entries.length > 1 && t('paidByDividend'),
        entry.note && shortened(entry.note, 80),
        place,
      )}
      subvalue={
        'fee' in entry && Number(entry.fee) > 0
          ? t('fee', { fee: format.money(entry.fee, currency) })
          : undefined
      }
    />
  );
}
