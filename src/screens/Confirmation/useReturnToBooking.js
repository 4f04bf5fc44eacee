import {buildBookingParams} from '../../components/appointment/buildBookingParams';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';

/** Returns a function that replaces the screen with Booking, filled in from `hold`. */
export function useReturnToBooking(hold) {
  const navigation = useFocusedNavigation();
  return () =>
    navigation.replace('Booking', {
      ...buildBookingParams(hold),
      note: hold.note,
    });
}
