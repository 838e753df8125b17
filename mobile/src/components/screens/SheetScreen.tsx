import type { ReactElement } from 'react';
import { useGo } from '@/hooks/useGo';
import { Sheet, type SheetProps } from '../ui/Sheet';

/** The frame of a route that opens as a sheet. After a save, leave it with `go.goBack()`. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>): ReactElement {
  const go = useGo();
  return <Sheet {...props} onClose={go.goBack} />;
}
