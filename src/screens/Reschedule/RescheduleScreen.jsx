import {ScrollView, StyleSheet} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ServiceCard} from '../../components/slotPicker/ServiceCard';
import {SlotFooter} from '../../components/slotPicker/SlotFooter';
import {SlotPicker} from '../../components/slotPicker/SlotPicker';
import {SlotPickerSkeleton} from '../../components/slotPicker/SlotPickerSkeleton';
import {useSlotSelection} from '../../components/slotPicker/useSlotSelection';
import {useToast} from '../../components/ToastProvider';
import {formatServiceWithStaff} from '../../format/appointments';
import {getLocalDate} from '../../format/dates';
import {formatDateTime} from '../../format/time';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {
  useAppointmentQuery,
  useRescheduleAppointmentMutation,
} from '../../queries/appointments';
import {useRescheduleSlotsQuery} from '../../queries/slots';
import {GUTTER} from '../../theme';

function RescheduleForm({appointment, slotsQuery}) {
  const {business, start} = appointment;
  const {timezone} = business;
  const navigation = useFocusedNavigation();
  const showToast = useToast();
  const mutation = useRescheduleAppointmentMutation(appointment.id);
  const selection = useSlotSelection(slotsQuery, {
    timezone,
    initialDate: getLocalDate(start, timezone),
  });

  function showResult(movedAppointment) {
    showToast(
      `Moved to ${formatDateTime(movedAppointment.start, timezone, ' at ')}`,
    );
    navigation.goBack();
  }

  // A successful move can itself end the right to reschedule.
  const isMoving = mutation.isPending || mutation.isSuccess;
  if (!appointment.allowedActions.includes('reschedule') && !isMoving) {
    return (
      <EmptyState
        icon="time-outline"
        title="This booking can't be moved now"
        message="Message your provider if you need another time."
        actionLabel="Back to booking"
        onActionPress={() => navigation.goBack()}
      />
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ServiceCard
          business={business}
          lookUrl={appointment.lookPhoto?.thumbnail}
          title={formatServiceWithStaff(appointment)}
          subtitle={`Currently ${formatDateTime(start, timezone)}`}
        />
        <SlotPicker selection={selection} />
      </ScrollView>
      <SlotFooter
        selection={selection}
        durationMin={appointment.durationMin}
        hasDeposit={
          appointment.depositStatus === 'paid' && selection.start !== start
        }
        mutation={mutation}
        label={
          selection.start === start && !isMoving
            ? 'Keep this time'
            : 'Move booking'
        }
        onPress={() =>
          selection.start === start
            ? navigation.goBack()
            : mutation.mutate({start: selection.start}, {onSuccess: showResult})
        }
      />
    </>
  );
}

export function RescheduleScreen({route}) {
  const {appointmentId} = route.params;
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const slotsQuery = useRescheduleSlotsQuery(appointmentId);
  return (
    <Screen>
      <ScreenHeader title="Pick a new time" />
      <QueryBoundary query={appointmentQuery} skeleton={<SlotPickerSkeleton />}>
        {appointment => (
          <RescheduleForm appointment={appointment} slotsQuery={slotsQuery} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: GUTTER},
});
