import {useNavigation} from '@react-navigation/native';

import {formatCount} from '../../format/numbers';
import {useUnassignedAppointmentsQuery} from '../../queries/calendar';
import {Notice} from '../Notice';

/** Links the owner to former staff's upcoming appointments. Renders nothing without one. */
export function ReassignmentBanner({businessId, style}) {
  const navigation = useNavigation();
  const {data: appointments = [], hasNextPage} =
    useUnassignedAppointmentsQuery(businessId);
  if (appointments.length === 0) {
    return null;
  }
  const subject = formatCount(
    appointments.length,
    'appointment needs',
    'appointments need',
  );
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      message={`${hasNextPage ? 'Over ' : ''}${subject} reassigning.`}
      actionLabel="Review"
      style={style}
      onActionPress={() => navigation.navigate('UnassignedAppointments')}
    />
  );
}
