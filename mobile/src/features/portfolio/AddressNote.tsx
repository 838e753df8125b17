import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from '@/components/ui/Text';
import { t } from './strings';

/** A browser keeps each address's records apart, so at another one they seem to be lost. */
export function AddressNote(): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return (
    <Text variant="caption" tone="quiet" align="center">
      {t('recordsAddress', { address: window.location.origin })}
    </Text>
  );
}
