import {StyleSheet} from 'react-native';

import {ActiveHold} from './ActiveHold';
import {ConfirmedBooking} from './ConfirmedBooking';
import {EndedHold} from './EndedHold';
import {AppointmentSummarySkeleton} from '../../components/appointment/AppointmentSummary';
import {BrandGradient} from '../../components/BrandGradient';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {BackButton, ScreenHeader} from '../../components/ScreenHeader';
import {SECOND_MS} from '../../format/time';
import {useAppointmentQuery} from '../../queries/appointments';

const HOLD_POLL_INTERVAL_MS = 3 * SECOND_MS;

const CONTENT_BY_STATUS = {pending_payment: ActiveHold, cancelled: EndedHold};

/**
 * The outcome of a booking, as the server reports it: held for its deposit,
 * confirmed, or ended. `shouldOpenPayment` opens a hold's payment sheet at once.
 */
export function ConfirmationScreen({route}) {
  const {appointmentId, shouldOpenPayment} = route.params;
  const query = useAppointmentQuery(appointmentId, {
    // The socket may be down after a visit to the bank's app.
    refetchInterval: ({state}) =>
      state.data?.status === 'pending_payment' && HOLD_POLL_INTERVAL_MS,
  });
  const Content = CONTENT_BY_STATUS[query.data?.status] ?? ConfirmedBooking;

  return (
    <Screen>
      {query.data && Content === ConfirmedBooking && (
        <BrandGradient style={styles.gradient} />
      )}
      <ScreenHeader left={<BackButton icon="close" label="Done" />} />
      <QueryBoundary query={query} skeleton={<AppointmentSummarySkeleton />}>
        {appointment => (
          <Content
            key={appointment.id}
            appointment={appointment}
            shouldOpenPayment={shouldOpenPayment}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: 280},
});
