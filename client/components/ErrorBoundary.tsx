import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState title="Something went wrong" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
