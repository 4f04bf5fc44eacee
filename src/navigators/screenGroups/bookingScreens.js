import {BookingScreen} from '../../screens/Booking/BookingScreen';
import {BookingDetailsScreen} from '../../screens/BookingDetails/BookingDetailsScreen';
import {MyBookingsScreen} from '../../screens/Bookings/BookingsScreen';
import {ConfirmationScreen} from '../../screens/Confirmation/ConfirmationScreen';
import {RescheduleScreen} from '../../screens/Reschedule/RescheduleScreen';

export const BOOKING_SCREENS = [
  {name: 'Booking', component: BookingScreen},
  {name: 'Confirmation', component: ConfirmationScreen},
  {name: 'MyBookings', component: MyBookingsScreen},
  {
    name: 'BookingDetails',
    component: BookingDetailsScreen,
    path: 'bookings/:appointmentId',
    idParam: 'appointmentId',
  },
  {name: 'Reschedule', component: RescheduleScreen},
];
