import { Component, type ReactNode } from 'react';

type CrashBoundaryProps = {
  onCrash: (error: Error) => void;
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
};

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasCrashed: false }));
  }
}
