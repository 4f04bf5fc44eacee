import {useWatch} from 'react-hook-form';

import {getLocalDate} from '../../format/dates';
import {useAvailabilityQuery} from '../../queries/calendar';

/** The calendar around the form's `start`, without `appointmentId`. Undefined until it loads. */
export function useFormCalendar({control, business, appointmentId}) {
  const start = useWatch({control, name: 'start'});
  const {data: calendar} = useAvailabilityQuery(
    business.id,
    getLocalDate(start, business.timezone),
  );
  return (
    calendar && {
      ...calendar,
      appointments: calendar.appointments.filter(
        ({id}) => id !== appointmentId,
      ),
    }
  );
}
