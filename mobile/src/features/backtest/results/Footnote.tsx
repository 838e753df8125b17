import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="quiet">
      {children}
    </Text>
  );
}
