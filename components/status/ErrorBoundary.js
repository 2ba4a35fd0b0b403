import { Component } from 'react';

import { AppErrorFallback } from './AppErrorFallback.js';

/** Replaces `children` with `Fallback` after a render error, until `Fallback` calls `onRetry`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback = AppErrorFallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
