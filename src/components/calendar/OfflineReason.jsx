import {useIsOnline} from '../../hooks/useIsOnline';
import {Text} from '../Text';

/** Says, while offline, why the buttons above it are disabled. */
export function OfflineReason() {
  return useIsOnline() ? null : (
    <Text variant="small" color="textMuted" align="center">
      Connect to the internet to make changes.
    </Text>
  );
}
