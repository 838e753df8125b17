import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, type ViewStyle } from 'react-native';
import { radius, size, space } from '@/constants/tokens';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';

export interface Labelled {
  label: string;
  /** The label is only spoken, as in a table whose heading names the column. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** Ties a field to react-hook-form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: Labelled & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" tone="loss" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The filled box that every input stands in. */
export function useWellStyle(error: string | undefined, focused = false): ViewStyle[] {
  const palette = usePalette();
  const borderColor = error ? palette.loss : focused ? palette.accent : palette.border;
  return [styles.well, { backgroundColor: palette.field, borderColor }];
}

const styles = StyleSheet.create({
  well: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.snug,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
