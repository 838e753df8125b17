import type { ReactNode } from 'react';
import { useStoreState } from '@/store/records';
import { RecoveryScreen } from './RecoveryScreen';

/** Records that cannot be read never open as an empty app. */
export function RecoveryGate({ children }: { children: ReactNode }): ReactNode {
  const fault = useStoreState((state) => state.fault);
  const opening = useStoreState((state) => state.opening);
  if (opening) return null;
  return fault ? <RecoveryScreen fault={fault} /> : children;
}
