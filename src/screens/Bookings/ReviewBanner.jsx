import {useNavigation} from '@react-navigation/native';

import {Notice} from '../../components/Notice';
import {DAY_MS} from '../../format/time';

const INVITATION_DURATION_MS = 7 * DAY_MS;

/** Invites a review of the latest of the past `appointments` that has none, for a week after it. */
export function ReviewBanner({appointments, style}) {
  const navigation = useNavigation();
  const appointment = appointments.find(
    ({allowedActions, end}) =>
      allowedActions.includes('review') &&
      Date.now() - Date.parse(end) < INVITATION_DURATION_MS,
  );
  if (!appointment) {
    return null;
  }
  return (
    <Notice
      icon="star-outline"
      message={`How was ${appointment.business.name}?`}
      actionLabel="Review"
      style={style}
      onActionPress={() =>
        navigation.navigate('WriteReview', {appointmentId: appointment.id})
      }
    />
  );
}
