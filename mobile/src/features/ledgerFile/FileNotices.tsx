import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { FileContents, LedgerFile } from '@/lib/ledgerFile/readLedgerFile';
import { useLedger } from '@/store/records';
import { t } from './strings';
import { counted, listed } from './wording';

/** What stands in a file's way, and whatever was assumed or left out in reading it. */
export function FileNotices({ file, contents }: { file: LedgerFile; contents: FileContents }): ReactElement {
  const ledger = useLedger();
  const currencies = { file: contents.currency, own: ledger.currency };
  const hasOtherCurrency = contents.currency !== ledger.currency;
  const isEmpty = ledger.rows.length === 0;
  const { unreadHeadings, table } = file;
  const remarks = [
    hasOtherCurrency && isEmpty && t('currencyAdopted', currencies),
    contents.reversed && t('reversed'),
    unreadHeadings.length > 0 && t('unreadColumns', { headings: listed(unreadHeadings) }),
    table.skippedLines.length > 0 && t('skippedRows', { lines: listed(table.skippedLines) }),
  ].filter(Boolean);

  return (
    <>
      {hasOtherCurrency && !isEmpty && <Notice kind="error" message={t('currencyClash', currencies)} />}
      {contents.badRows.length > 0 && (
        <Notice
          kind="error"
          title={t('badRows', counted(contents.badRows.length))}
          message={t('allOrNothing')}
        />
      )}
      {file.hasLostLetters && <Notice kind="warning" message={t('lostLetters')} />}
      {remarks.length > 0 && <Notice message={remarks.join('\n')} />}
    </>
  );
}
