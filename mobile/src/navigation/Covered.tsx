import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { unreachable } from '@/components/ui/Overlay';

// Not `display: none`: that loses the scroll position, and makes a list measure its rows as empty and draw them all.
const UNSEEN = Platform.select({ web: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle });

/** A screen that keeps its state while another is in front of it. */
export function Covered({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, covered && UNSEEN]} collapsable={false} {...unreachable(covered)}>
      {children}
    </View>
  );
}
