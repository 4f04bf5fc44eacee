import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {Button} from '../Button';
import {useExternalLinks} from '../useExternalLinks';

/** Directions to the appointment's business, a chat with its staff member and, with `canCall`, a phone call. */
export function ProviderContactButtons({appointment, canCall}) {
  const {business, staffUserId, allowedActions} = appointment;
  const navigation = useNavigation();
  const {openDirections, callPhoneNumber} = useExternalLinks();

  const actions = [
    {
      label: 'Directions',
      icon: 'navigate-outline',
      onPress: () => openDirections(business),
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
        onPress: () => callPhoneNumber(business.phone),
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
