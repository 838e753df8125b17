import { Component, type ReactNode } from 'react';
import { t } from '../strings';
import { Failure } from '../ui/states';

interface Props {
  /** Puts the message in a frame that the user can leave. */
  frame: (failure: ReactNode) => ReactNode;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking the app down with it. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const retry = (): void => this.setState({ crashed: false });
    return this.props.frame(<Failure title={t('crashTitle')} message={t('crashMessage')} onRetry={retry} />);
  }
}
