import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {AppointmentRow} from '../../components/calendar/AppointmentRow';
import {rethrowAsOverlap} from '../../components/calendar/rethrowAsOverlap';
import {StaffField} from '../../components/calendar/StaffField';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {StartField} from '../../components/calendar/StartField';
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
import {
  useAppointmentQuery,
  useRescheduleAppointmentMutation,
} from '../../queries/appointments';
import {useBusinessQuery} from '../../queries/businesses';
import {createThemedStyles, RADIUS} from '../../theme';

function MoveForm({appointment, staffUsers}) {
  const {id, business, client, durationMin} = appointment;
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const rescheduleMutation = useRescheduleAppointmentMutation(id);
  const form = useForm({
    defaultValues: {
      start: Date.parse(appointment.start),
      staffUserId:
        staffUsers.find(user => user.id === appointment.staffUserId)?.id ??
        null,
    },
  });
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
        <StaffField control={form.control} users={staffUsers} />
        <StartField
          control={form.control}
          business={business}
          appointmentId={id}
          durationMin={durationMin}
        />
        {client && (
          <Notice
            icon="notifications-outline"
            message={`We'll tell ${getFirstName(client.displayName)} about the change.`}
          />
        )}
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton
          label="Save change"
          isDisabled={!form.formState.isDirty}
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
