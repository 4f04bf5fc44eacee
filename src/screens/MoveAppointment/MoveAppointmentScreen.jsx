import {useForm, useWatch} from 'react-hook-form';

import {AppointmentRow} from '../../components/calendar/AppointmentRow';
import {rethrowAsOverlap} from '../../components/calendar/rethrowAsOverlap';
import {StaffField} from '../../components/calendar/StaffField';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {StartField} from '../../components/calendar/StartField';
import {useFormCalendar} from '../../components/calendar/useFormCalendar';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ScreenFooter} from '../../components/ScreenFooter';
import {FormSkeleton} from '../../components/skeleton/FormSkeleton';
import {useToast} from '../../components/ToastProvider';
import {getFirstName} from '../../format/text';
import {formatDateTime} from '../../format/time';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {
  useAppointmentQuery,
  useRescheduleAppointmentMutation,
} from '../../queries/appointments';
import {useBusinessQuery} from '../../queries/businesses';
import {createThemedStyles, RADIUS} from '../../theme';

/** A former member's appointment goes to the only one of `staffUsers`, or awaits a choice. */
function getDefaultStaffUserId({staffUserId}, staffUsers) {
  if (staffUsers.some(({id}) => id === staffUserId)) {
    return staffUserId;
  }
  return staffUsers.length === 1 ? staffUsers[0].id : null;
}

function MoveForm({appointment, staffUsers}) {
  const {id, business, client, durationMin} = appointment;
  const styles = useStyles();
  const navigation = useFocusedNavigation();
  const showToast = useToast();
  const rescheduleMutation = useRescheduleAppointmentMutation(id);
  const form = useForm({
    defaultValues: {
      start: Date.parse(appointment.start),
      staffUserId: getDefaultStaffUserId(appointment, staffUsers),
    },
  });
  const {control} = form;
  const calendar = useFormCalendar({control, business, appointmentId: id});
  const fieldProps = {control, calendar, durationMin};
  const isReassigned =
    useWatch({control, name: 'staffUserId'}) !== appointment.staffUserId;
  const submit = useFormSubmit(form, async ({start, staffUserId}) => {
    const {staff} = await rescheduleMutation
      .mutateAsync({start: new Date(start), staffUserId})
      .catch(rethrowAsOverlap);
    showToast(
      `Now ${formatDateTime(start, business.timezone, ' at ')} with ${getFirstName(staff.displayName)}`,
    );
    navigation.goBack();
  });

  return (
    <>
      <FormScrollView>
        <AppointmentRow
          appointment={appointment}
          timezone={business.timezone}
          style={styles.summary}
        />
        <StaffField users={staffUsers} {...fieldProps} />
        <StartField timezone={business.timezone} {...fieldProps} />
        {client && (
          <Notice
            icon="notifications-outline"
            message={`We'll tell ${getFirstName(client.displayName)} about the change.`}
          />
        )}
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton
          label={isReassigned ? 'Reassign' : 'Save change'}
          isDisabled={!form.formState.isDirty && !isReassigned}
          {...submit}
        />
      </ScreenFooter>
    </>
  );
}

function FormLoader({business, appointmentId}) {
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const businessQuery = useBusinessQuery(business.id);
  const skeleton = <FormSkeleton />;
  return (
    <QueryBoundary query={appointmentQuery} skeleton={skeleton}>
      {appointment => (
        <QueryBoundary query={businessQuery} skeleton={skeleton}>
          {({staff, isOwner}) => (
            <MoveForm
              appointment={appointment}
              staffUsers={isOwner ? staff : [appointment.staff]}
            />
          )}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}

export function MoveAppointmentScreen({route}) {
  return (
    <StaffScreen title="Move appointment">
      {business => (
        <FormLoader
          business={business}
          appointmentId={route.params.appointmentId}
        />
      )}
    </StaffScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
}));
