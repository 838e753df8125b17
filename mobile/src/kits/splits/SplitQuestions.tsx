import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { keptPriceOf } from '@/lib/splits/agreement';
import type { SplitQuestion } from '@/lib/splits/questions';
import { answerOf } from '@/lib/splits/tellSplits';
import { useLedger } from '@/store/records';
import { describeQuestion } from './describeQuestion';
import { t } from './strings';

const ASKED_AT_ONCE = 3;

/** Asks the open questions, one for each symbol. It draws nothing where there are none. */
export function SplitQuestions({ questions }: { questions: readonly SplitQuestion[] }): ReactElement {
  const bySymbol = questions.filter(
    ({ symbol }, index) => questions.findIndex((q) => q.symbol === symbol) === index,
  );
  const more = bySymbol.length - ASKED_AT_ONCE;
  return (
    <>
      {bySymbol.slice(0, ASKED_AT_ONCE).map((question) => (
        <Question key={question.symbol} question={question} />
      ))}
      {more > 0 && (
        <Text variant="caption" tone="quiet">
          {t('more', { count: more })}
        </Text>
      )}
    </>
  );
}

function Question({ question }: { question: SplitQuestion }): ReactElement {
  const go = useGo();
  const { currency } = useLedger();
  const { symbol } = question;

  function actionsOf(): Action[] {
    const open = (label: string, more: { date?: string; price?: string } = {}): Action => ({
      label,
      onPress: () => go.navigate('Splits', { symbol, ...more }),
    });
    if (question.kind === 'unexplained') {
      const { trade } = question.witness;
      return [open(t('enter'), { date: trade.date, price: String(keptPriceOf(trade)) })];
    }
    if (question.kind !== 'suspect') return [open(t('settle'))];
    const { date } = question.split;
    const splitAnswers = [answerOf(symbol, { date, ratio: null })];
    const onPress = (): void => void saveWithUndo({ put: { splitAnswers } }, t('savedMove', { symbol }));
    return [open(t('wasSplit'), { date }), { label: t('wasMove'), onPress }];
  }

  const message = `${describeQuestion(question, currency)} ${t('waits')}`;
  const isKnown = question.kind === 'unrecorded' || question.kind === 'mixed';
  return (
    <Notice
      kind="warning"
      title={t(isKnown ? 'knownTitle' : 'title', { symbol })}
      message={message}
      actions={actionsOf()}
    />
  );
}
