import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {OutcomeLayout} from './OutcomeLayout';
import {ProviderContactButtons} from '../../components/appointment/ProviderContactButtons';
import {Button} from '../../components/Button';
import {ReminderBanner} from '../../components/ReminderBanner';
import {formatCount} from '../../format/numbers';
import {HOUR_MS} from '../../format/time';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppointmentListQuery} from '../../queries/appointments';
import {useCurrentUser} from '../../queries/currentUser';
import {useRemindersQuery} from '../../queries/pushes';
import {useNotificationPermission} from '../../session/notifications/useNotificationPermission';

function describeReminders(reminders, start) {
  const leadTimes = reminders.map(({sendAt}) =>
    formatCount((Date.parse(start) - Date.parse(sendAt)) / HOUR_MS, 'hour'),
  );
  return `We'll remind you ${leadTimes.join(' and ')} before.`;
}

export function ConfirmedBooking({appointment}) {
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const isProfessional = useCurrentUser().role === 'pro';
  const {status: permissionStatus, requestPermission} =
    useNotificationPermission();
  const reminders = (useRemindersQuery().data?.items ?? []).filter(
    ({appointmentId}) => appointmentId === appointment.id,
  );
  const hasReminders = reminders.length > 0;
  // Caches the list, so that this booking opens offline without a visit to Bookings.
  useAppointmentListQuery('upcoming');

  useEffect(() => {
    haptics.playFeedback('success');
  }, [haptics]);

  useEffect(() => {
    if (permissionStatus === 'undetermined') {
      requestPermission();
    }
  }, [permissionStatus, requestPermission]);

  function openBookings() {
    navigation.popTo('Home', {screen: 'Bookings'});
    if (isProfessional) {
      navigation.navigate('MyBookings');
    }
  }

  return (
    <OutcomeLayout
      appointment={appointment}
      icon="checkmark"
      color="brand"
      title="You're booked"
      message={
        hasReminders && permissionStatus === 'granted'
          ? describeReminders(reminders, appointment.start)
          : "It's in your provider's calendar."
      }
      footer={<Button label="See my bookings" onPress={openBookings} />}>
      <ProviderContactButtons appointment={appointment} />
      {hasReminders && permissionStatus === 'denied' && <ReminderBanner />}
    </OutcomeLayout>
  );
}
