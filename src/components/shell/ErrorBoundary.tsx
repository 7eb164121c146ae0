import { Component, type ReactNode } from 'react';

import { t } from '@/locales/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ErrorDetails } from './ErrorDetails';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a render error. The store lives above it, so saving and reminders continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.retry')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
        <ErrorDetails />
      </Screen>
    );
  }
}
