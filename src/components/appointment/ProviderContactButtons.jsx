import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {usePlatform} from '../../platform/PlatformContext';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {useToast} from '../ToastProvider';

/** Directions to the appointment's business, a chat with its staff member and, with `canCall`, a phone call. */
export function ProviderContactButtons({appointment, canCall}) {
  const {business, staffUserId, allowedActions} = appointment;
  const navigation = useNavigation();
  const {links} = usePlatform();
  const showToast = useToast();

  const actions = [
    {
      label: 'Directions',
      icon: 'navigate-outline',
      onPress: () =>
        links
          .openDirections(business)
          .catch(() => showToast("We couldn't open a maps app.")),
    },
    allowedActions.includes('message') && {
      label: 'Message',
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('ChatThread', {userId: staffUserId}),
    },
    canCall &&
      business.phone && {
        label: 'Call',
        icon: 'call-outline',
        onPress: () =>
          links
            .openUrl(`tel:${business.phone}`)
            .catch(() => showToast(`Call them on ${business.phone}.`)),
      },
  ];

  return (
    <View style={styles.row}>
      {actions.filter(Boolean).map(action => (
        <Button
          key={action.label}
          isCompact
          variant="secondary"
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});
