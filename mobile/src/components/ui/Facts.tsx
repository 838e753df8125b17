import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { Divider, Stack } from './layout';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  tone?: Tone;
  /** A quiet line underneath. */
  note?: string;
  /** Bold, under a rule. */
  total?: boolean;
}

/** Label and value pairs: a review before a save, or the arithmetic behind a figure. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Stack gap="sm">
      {facts.map(({ label, value, tone, note, total }, index) => (
        <Fragment key={index}>
          {total && index > 0 && <Divider />}
          <View accessible role="group" aria-label={[label, value, note].filter(Boolean).join(', ')}>
            <View style={styles.pair}>
              <Text variant={total ? 'strong' : 'body'} tone={total ? 'text' : 'quiet'}>
                {label}
              </Text>
              <Text variant="strong" tone={tone} align="right" style={styles.value}>
                {value}
              </Text>
            </View>
            {note ? (
              <Text variant="caption" tone="quiet">
                {note}
              </Text>
            ) : null}
          </View>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1 },
});
