import { Component } from 'react';

import { t } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
