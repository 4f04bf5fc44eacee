import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errorMessages';
import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {Text} from '../Text';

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
      {error && isOnline && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      <Button requiresConnection {...buttonProps} />
      {!isOnline && (
        <Text variant="small" color="textMuted" align="center">
          {offlineMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
