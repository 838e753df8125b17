import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';
import { radius, size, space } from '@/constants/tokens';
import { t } from '../strings';
import { Button } from './Button';
import { Inline } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePalette } from './theme';

interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  yes: string;
  no?: string;
  danger?: boolean;
}

const useQuestion = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function answer(agreed: boolean): void {
  const question = useQuestion.getState();
  useQuestion.setState(null, true);
  question?.resolve(agreed);
}

/** Resolves to whether the user agreed. A newer question withdraws an open one. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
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
  const { card } = usePalette();
  if (!question) return null;
  const decline = (): void => answer(false);
  return (
    <Overlay role="alertdialog" label={question.title} onDismiss={decline}>
      <Dialog visible onDismiss={decline} style={[styles.dialog, { backgroundColor: card }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {question.title}
          </Text>
          <Text tone="quiet">{question.message}</Text>
          <Inline wrap style={styles.actions}>
            <Button variant="plain" label={question.no ?? t('cancel')} onPress={decline} />
            <Button
              variant={question.danger ? 'danger' : 'filled'}
              label={question.yes}
              onPress={() => answer(true)}
            />
          </Inline>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radius.sheet,
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.sheet,
    maxHeight: '90%',
  },
  content: { padding: space.lg, paddingTop: 0, gap: space.snug },
  actions: { justifyContent: 'flex-end', marginTop: space.xs },
});
