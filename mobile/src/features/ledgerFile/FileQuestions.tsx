import { useState, type ReactElement } from 'react';
import { Field } from '@/components/form/Field';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { Chips, type ChoiceProps } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { lacksColumns } from '@/lib/statement/layout/layout';
import type { Contents } from '@/lib/statement/readStatement';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { ColumnsSheet } from './ColumnsSheet';
import { t } from './strings';
import type { Import } from './useImport';
import { listed, shortened } from './wording';

const MAX_ACCOUNTS = 30;
const USUAL_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD'];

function Choice<Answer>({ hint, ...props }: ChoiceProps<Answer> & { hint: string }): ReactElement {
  return (
    <Card>
      <Field label={props.label} hint={hint}>
        <Chips {...props} />
      </Field>
    </Card>
  );
}

/** Without group marks, which are the very thing in doubt. */
function describeNumber(reading: string): string {
  return t(reading.includes('.') ? 'withDecimals' : 'withThousands', { number: format.editable(reading) });
}

function Accounts({
  state: { answers, answer },
  contents,
}: {
  state: Import;
  contents: Contents;
}): ReactElement {
  const { omittedAccounts } = answers;
  const take = (account: string, isTaken: boolean): void =>
    answer({
      omittedAccounts: isTaken
        ? omittedAccounts.filter((other) => other !== account)
        : [...omittedAccounts, account],
    });
  return (
    <Card>
      <Field label={t('whichAccounts')} hint={t('accountsJoin')}>
        {contents.accounts.slice(0, MAX_ACCOUNTS).map(({ value, count }) => (
          <Toggle
            key={value}
            checkbox
            label={value || t('noAccount')}
            detail={t('rows', { count })}
            value={!omittedAccounts.includes(value)}
            onChange={(isTaken) => take(value, isTaken)}
          />
        ))}
      </Field>
    </Card>
  );
}

function Currency({ state, contents }: { state: Import; contents: Contents }): ReactElement | null {
  const ledger = useLedger();
  const named = contents.currencies.map(({ value }) => value);
  const own = ledger.currency;
  if (state.hasCurrencyClash)
    return <Notice kind="error" message={t('currencyClash', { file: listed(named), own })} />;
  if (ledger.rows.length > 0) return null;
  if (
    named.length === 1 ||
    (named.length === 0 && contents.currency === own && (contents.isOwn || contents.hasDollars))
  )
    return contents.currency === own ? null : (
      <Notice message={t('currencyAdopted', { file: contents.currency })} />
    );
  const codes = named.length > 0 ? named : [...new Set([own, ...USUAL_CURRENCIES, contents.currency])];
  return (
    <Choice
      label={t('whichCurrency')}
      hint={t(named.length > 0 ? 'severalCurrencies' : 'noCurrency')}
      options={codes.map((value) => ({ value, label: value }))}
      value={contents.currency}
      onChange={(currency) => state.answer({ currency })}
    />
  );
}

function UnknownHeader({ state }: { state: Import }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isLacking = state.statement?.layouts.some(lacksColumns);
  return (
    <>
      <Notice
        kind={isLacking ? 'warning' : 'info'}
        title={t('unknownHeader')}
        message={t(isLacking ? 'nameColumns' : 'checkColumns')}
        actions={[{ label: t('chooseColumns'), onPress: () => setOpen(true) }]}
      />
      {isOpen && <ColumnsSheet state={state} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What only the user can say about a file: how it spells, which of its accounts count, and in what currency. */
export function FileQuestions({ state }: { state: Import }): ReactElement {
  const { statement, answers, answer } = state;
  const { dateOrder: date, decimalMark: number } = statement?.questions ?? {};
  const contents = statement?.contents;
  return (
    <>
      {state.file.tables.some(({ isRecognised }) => !isRecognised) && <UnknownHeader state={state} />}
      {date && (
        <Choice
          label={t('whichDate', { text: shortened(date.cell.text), line: date.cell.line })}
          hint={t('appliesToAll')}
          options={date.choices.map(({ answer: value, reading }) => ({
            value,
            label: reading ? format.day(reading, 'long') : t(value),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => answer({ dateOrder })}
        />
      )}
      {number && (
        <Choice
          label={t('whichNumber', { text: shortened(number.cell.text), line: number.cell.line })}
          hint={t('appliesToAll')}
          options={number.choices.map(({ answer: value, reading }) => ({
            value,
            label: describeNumber(reading ?? ''),
          }))}
          value={answers.decimalMark}
          onChange={(decimalMark) => answer({ decimalMark })}
        />
      )}
      {contents && contents.accounts.length > 1 && <Accounts state={state} contents={contents} />}
      {contents && <Currency state={state} contents={contents} />}
    </>
  );
}
