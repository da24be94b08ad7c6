import { Component, type ReactNode } from 'react';
import type { Logger } from '../../services';
import { CrashScreen, type CrashCause } from './CrashScreen';

interface CrashBoundaryProps {
  cause: CrashCause;
  logger: Logger;
  children: (isRecovering: boolean) => ReactNode;
}

interface CrashBoundaryState {
  status: 'running' | 'crashed' | 'recovering';
}

/** Replaces children that threw with `CrashScreen`, from which they can be mounted again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state: CrashBoundaryState = { status: 'running' };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { status: 'crashed' };
  }

  componentDidCatch(error: Error): void {
    this.props.logger.logWarning(`Caught an error with cause "${this.props.cause}"`, error);
  }

  render(): ReactNode {
    const { status } = this.state;
    if (status !== 'crashed') return this.props.children(status === 'recovering');
    return (
      <CrashScreen
        cause={this.props.cause}
        onRetry={() => this.setState({ status: 'recovering' })}
      />
    );
  }
}
