import {ScrollView, StyleSheet} from 'react-native';

import {ClientAppointmentPanel} from './ClientAppointmentPanel';
import {AppointmentSummarySkeleton} from '../../components/appointment/AppointmentSummary';
import {StaffAppointmentPanel} from '../../components/appointment/StaffAppointmentPanel';
import {useNextStep} from '../../components/appointment/useNextStep';
import {Button} from '../../components/Button';
import {OfflineReason} from '../../components/OfflineReason';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useAppointmentQuery} from '../../queries/appointments';
import {useCurrentUser} from '../../queries/currentUser';
import {GUTTER, SPACING} from '../../theme';

function BookingDetails({appointment, refreshControl}) {
  const isClient = useCurrentUser().id === appointment.clientUserId;
  const nextStep = useNextStep(appointment);
  const Panel = isClient ? ClientAppointmentPanel : StaffAppointmentPanel;
  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        <Panel appointment={appointment} />
      </ScrollView>
      {nextStep && (
        <ScreenFooter>
          <Button {...nextStep} />
          {nextStep.requiresConnection && (
            <OfflineReason message="Connect to the internet to pay." />
          )}
        </ScreenFooter>
      )}
    </>
  );
}

export function BookingDetailsScreen({route}) {
  // The allowed actions change with the time, so every visit refetches them.
  const query = useAppointmentQuery(route.params.appointmentId, {staleTime: 0});
  const refreshControl = useRefreshControl(query);
  return (
    <Screen>
      <ScreenHeader title="Booking details" />
      <QueryBoundary query={query} skeleton={<AppointmentSummarySkeleton />}>
        {appointment => (
          <BookingDetails
            appointment={appointment}
            refreshControl={refreshControl}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: GUTTER, paddingTop: SPACING.sm},
});
