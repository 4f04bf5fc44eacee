import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {getCustomerName} from '../../format/appointments';
import {formatCount} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Avatar} from '../Avatar';
import {DetailRow} from '../DetailRow';
import {IconButton} from '../IconButton';
import {useExternalLinks} from '../useExternalLinks';

function describeCustomer({source, clientHistory}) {
  if (!clientHistory) {
    return source === 'manual' && 'Guest';
  }
  const {visitCount, noShowCount} = clientHistory;
  return visitCount + noShowCount === 0
    ? 'New client'
    : joinDetails(
        formatCount(visitCount, 'visit'),
        formatCount(noShowCount, 'no-show'),
      );
}

/** The client or guest of an appointment, with the ways to reach them. */
export function CustomerRow({appointment}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {callPhoneNumber} = useExternalLinks();
  const phone = appointment.clientPhone ?? appointment.guestPhone;
  const buttonProps = {color: 'brand', size: 20, style: styles.button};

  const contactButtons = (
    <View style={styles.buttons}>
      {Boolean(phone) && (
        <IconButton
          icon="call-outline"
          label="Call"
          onPress={() => callPhoneNumber(phone)}
          {...buttonProps}
        />
      )}
      {appointment.allowedActions?.includes('message') && (
        <IconButton
          icon="chatbubble-outline"
          label="Message"
          onPress={() =>
            navigation.navigate('ChatThread', {
              userId: appointment.clientUserId,
            })
          }
          {...buttonProps}
        />
      )}
    </View>
  );
  return (
    <DetailRow
      leading={<Avatar user={appointment.client} />}
      title={getCustomerName(appointment)}
      subtitle={describeCustomer(appointment)}
      trailing={contactButtons}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  buttons: {flexDirection: 'row', gap: SPACING.xs},
  button: {borderRadius: RADIUS.full, backgroundColor: colors.brandSurface},
}));
