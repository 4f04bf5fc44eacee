import {Text} from './Text';
import {useIsOnline} from '../hooks/useIsOnline';

/** Says, while offline, why the buttons above it are disabled. */
export function OfflineReason({
  message = 'Connect to the internet to make changes.',
}) {
  return useIsOnline() ? null : (
    <Text variant="small" color="textMuted" align="center">
      {message}
    </Text>
  );
}
