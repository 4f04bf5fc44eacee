import {useNavigation} from '@react-navigation/native';

import {buildBookingParams} from './buildBookingParams';
import {formatPayDepositLabel} from '../../format/appointments';

/** Returns Button props that pay a hold's deposit or book an appointment again, or null if neither is allowed. */
export function useNextStep(appointment) {
  const navigation = useNavigation();
  if (appointment.allowedActions.includes('pay')) {
    return {
      label: formatPayDepositLabel(appointment),
      requiresConnection: true,
      onPress: () =>
        navigation.navigate('Confirmation', {
          appointmentId: appointment.id,
          shouldOpenPayment: true,
        }),
    };
  }
  if (appointment.allowedActions.includes('book_again')) {
    return {
      label: 'Book again',
      onPress: () =>
        navigation.navigate('Booking', buildBookingParams(appointment)),
    };
  }
  return null;
}
