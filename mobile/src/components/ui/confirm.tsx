import type { ReactElement } from 'react';
import { create } from 'zustand';
import { t } from '../strings';
import { ConfirmDialog, type Question } from './ConfirmDialog';

const useQuestion = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function answer(agreed: boolean): void {
  const question = useQuestion.getState();
  useQuestion.setState(null, true);
  question?.resolve(agreed);
}

export const withdrawQuestion = (): void => answer(false);

/** Resolves to whether the user agreed. A newer question withdraws an open one. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => useQuestion.setState({ ...question, resolve }, true));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('discardTitle'),
    message: t('discardMessage'),
    yes: t('discard'),
    no: t('keepEditing'),
    danger: true,
  });
}

export function ConfirmHost(): ReactElement | null {
  const question = useQuestion();
  return question && <ConfirmDialog question={question} answer={answer} />;
}
