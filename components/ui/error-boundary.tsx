import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { i18n } from '@/lib/i18n/i18n';

interface ErrorBoundaryProps {
  /** Runs before the children mount again. */
  onRestart: () => Promise<void>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background px-4">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.restart'),
            onPress: () =>
              void this.props.onRestart().finally(() => this.setState({ hasError: false })),
          }}
        />
      </View>
    );
  }
}
