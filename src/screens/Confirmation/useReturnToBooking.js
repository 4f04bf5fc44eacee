import {useNavigation} from '@react-navigation/native';

import {buildBookingParams} from '../../components/appointment/buildBookingParams';

/** Returns a function that replaces the screen with Booking, filled in from `hold`. */
export function useReturnToBooking(hold) {
  const navigation = useNavigation();
  return () =>
    navigation.replace('Booking', {
      ...buildBookingParams(hold),
      note: hold.note,
    });
}
