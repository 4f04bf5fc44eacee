import {useQueryClient} from '@tanstack/react-query';
import {Component} from 'react';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {useIsOnline} from '../hooks/useIsOnline';

function RecoveryScreen({onRestart}) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function restartApp() {
    // Cached data may be the cause. Offline it stays, because nothing could replace it.
    if (isOnline) {
      queryClient.clear();
    }
    onRestart();
  }

  return (
    <Screen>
      <EmptyState
        illustration="spa"
        title="Something went wrong"
        message="Your bookings and drafts are safe. Restart Preen to carry on."
        actionLabel="Restart Preen"
        onActionPress={restartApp}
      />
    </Screen>
  );
}

/** Shows a recovery screen after a render error. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
