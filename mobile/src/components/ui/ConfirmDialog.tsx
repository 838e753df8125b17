import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, size, space } from '@/constants/tokens';
import { t } from '../strings';
import { Button } from './Button';
import { ExampleBadge } from './ExampleMark';
import { Inline } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePalette } from './theme';

export interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  yes: string;
  no?: string;
  danger?: boolean;
}

interface Props {
  question: Question;
  answer: (agreed: boolean) => void;
}

export function ConfirmDialog({ question, answer }: Props): ReactElement {
  const { card } = usePalette();
  const decline = (): void => answer(false);
  return (
    <Overlay role="alertdialog" label={question.title} onDismiss={decline}>
      <Dialog visible onDismiss={decline} style={[styles.dialog, { backgroundColor: card }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <ExampleBadge />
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
