import type { ReactElement } from 'react';
import { create } from 'zustand';
import { ToastBar, type Toast } from './ToastBar';

const useLatestToast = create<{ toast: Toast | null; serial: number }>(() => ({ toast: null, serial: 0 }));

export function showToast(toast: Toast): void {
  useLatestToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function ToastHost(): ReactElement | null {
  const { toast, serial } = useLatestToast();
  if (!toast) return null;

  // An action may show a toast of its own, which the dismissal of this one must leave alone.
  function dismiss(): void {
    if (useLatestToast.getState().serial === serial) useLatestToast.setState({ toast: null });
  }
  return <ToastBar key={serial} toast={toast} onDismiss={dismiss} />;
}
