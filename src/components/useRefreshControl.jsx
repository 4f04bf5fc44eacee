import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {getErrorMessage} from '../api/errorMessages';
import {useIsOnline} from '../hooks/useIsOnline';
import {useColors} from '../theme';
import {useToast} from './ToastProvider';

/** Returns the `refreshControl` of a list or scroll view. A background refetch shows no spinner. */
export function useRefreshControl(query, controlProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    const {error} = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.background}
      onRefresh={refreshQuery}
      {...controlProps}
    />
  );
}
