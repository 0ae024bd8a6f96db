import { Component, type ReactNode } from 'react';
import { FailurePlaceholder } from './FailurePlaceholder';
import { ScreenFrame } from './ScreenFrame';

interface CrashRecoveryBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces `children` with a recovery screen after a render error. A retry remounts them. */
export class CrashRecoveryBoundary extends Component<CrashRecoveryBoundaryProps> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <FailurePlaceholder failure="crash" onRetry={() => this.setState({ hasCrashed: false })} />
      </ScreenFrame>
    );
  }
}
