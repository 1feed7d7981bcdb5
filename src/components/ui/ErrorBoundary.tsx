import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retryRender` mounts the children again. */
  renderFallback: (retryRender: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly retryRender = (): void => {
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? this.props.renderFallback(this.retryRender) : this.props.children;
  }
}
