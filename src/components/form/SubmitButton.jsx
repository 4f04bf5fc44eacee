import {StyleSheet, View} from 'react-native';

import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {ErrorNotice} from '../ErrorNotice';
import {OfflineReason} from '../OfflineReason';

/** A Button that writes to the server. It shows the request's `error`, and says why it is disabled offline. */
export function SubmitButton({
  error,
  offlineMessage = 'Connect to the internet to continue.',
  style,
  ...buttonProps
}) {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.container, style]}>
      {error && isOnline && <ErrorNotice error={error} />}
      <Button requiresConnection {...buttonProps} />
      <OfflineReason message={offlineMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
