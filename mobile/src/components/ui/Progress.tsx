import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '@/constants/tokens';
import { Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="small" tone="quiet" aria-live="polite">
        {label}
      </Text>
      <View aria-hidden style={styles.progress}>
        <ProgressBar animatedValue={fraction} color={usePalette().accentFill} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { height: space.xs } });
