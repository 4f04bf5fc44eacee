import {EmptyState} from './EmptyState';
import {getErrorMessage} from '../api/errorMessages';
import {useIsOnline} from '../hooks/useIsOnline';

/** The offline, missing, error or loading state of a query that has no data to show. */
export function QueryPlaceholder({query, skeleton}) {
  const isOnline = useIsOnline();
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="No longer available"
        message="It may have been removed. Go back to keep browsing."
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="That didn't load"
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onActionPress={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
