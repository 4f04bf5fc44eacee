import {AddToCalendarScreen} from '../../screens/AddToCalendar/AddToCalendarScreen';
import {BlockDetailsScreen} from '../../screens/BlockDetails/BlockDetailsScreen';
import {CancellationsScreen} from '../../screens/Cancellations/CancellationsScreen';
import {EditBlockScreen} from '../../screens/EditBlock/EditBlockScreen';
import {MoveAppointmentScreen} from '../../screens/MoveAppointment/MoveAppointmentScreen';
import {UnassignedAppointmentsScreen} from '../../screens/UnassignedAppointments/UnassignedAppointmentsScreen';

export const CALENDAR_SCREENS = [
  {name: 'AddToCalendar', component: AddToCalendarScreen},
  {name: 'BlockDetails', component: BlockDetailsScreen},
  {name: 'Cancellations', component: CancellationsScreen},
  {name: 'EditBlock', component: EditBlockScreen},
  {name: 'MoveAppointment', component: MoveAppointmentScreen},
  {name: 'UnassignedAppointments', component: UnassignedAppointmentsScreen},
];
