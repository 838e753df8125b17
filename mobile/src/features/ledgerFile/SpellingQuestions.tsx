import type { ReactElement } from 'react';
import { Field } from '@/components/form/Field';
import { Card } from '@/components/ui/Card';
import { Chips, type ChoiceProps } from '@/components/ui/Chips';
import type { Answers, Questions } from '@/lib/ledgerFile/questions';
import { format } from '@/services/locale';
import { t } from './strings';
import { shortened } from './wording';

function Choice<Answer>(props: ChoiceProps<Answer>): ReactElement {
  return (
    <Card>
      <Field label={props.label} hint={t('appliesToAll')}>
        <Chips {...props} />
      </Field>
    </Card>
  );
}

/** Without group marks, which are the very thing in doubt. */
function describeNumber(reading: string): string {
  return t(reading.includes('.') ? 'withDecimals' : 'withThousands', { number: format.editable(reading) });
}

interface Props {
  questions: Questions;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

export function SpellingQuestions({ questions, answers, onAnswer }: Props): ReactElement {
  const { dateOrder: date, decimalMark: number } = questions;
  return (
    <>
      {date && (
        <Choice
          label={t('whichDate', { text: shortened(date.cell.text), line: date.cell.line })}
          options={date.choices.map(({ answer, reading }) => ({
            value: answer,
            label: reading ? format.day(reading, 'long') : t(answer),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ ...answers, dateOrder })}
        />
      )}
      {number && (
        <Choice
          label={t('whichNumber', { text: shortened(number.cell.text), line: number.cell.line })}
          options={number.choices.map(({ answer, reading }) => ({
            value: answer,
            label: describeNumber(reading ?? ''),
          }))}
          value={answers.decimalMark}
          onChange={(decimalMark) => onAnswer({ ...answers, decimalMark })}
        />
      )}
    </>
  );
}
