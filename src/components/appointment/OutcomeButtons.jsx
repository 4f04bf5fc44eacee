import {StyleSheet, View} from 'react-native';

import {getCustomerName} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSheet} from '../../hooks/useSheet';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppointmentQuery} from '../../queries/appointments';
import {useStaffActionMutation} from '../../queries/calendar';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';
import {ErrorNotice} from '../ErrorNotice';
import {Text} from '../Text';

const START_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** No event announces the start, so from then on this polls for the new allowedActions. */
function NotStartedReason({appointment: {id, start}}) {
  const hasStarted =
    useCurrentTime(START_CHECK_INTERVAL_MS) >= Date.parse(start);
  useAppointmentQuery(id, {
    refetchOnMount: false,
    refetchInterval: hasStarted && START_CHECK_INTERVAL_MS,
  });
  return (
    <Text variant="small" color="textMuted" align="center">
      Available once the appointment starts.
    </Text>
  );
}

function describeNoShow({depositStatus, depositCents, currency}) {
  const consequence =
    'Any time left opens up for other bookings. You can change this later.';
  return depositStatus === 'paid'
    ? `The ${formatPrice(depositCents, currency)} deposit will be kept. ${consequence}`
    : consequence;
}

/** Records that an appointment was completed or a no-show, or corrects one to the other. */
export function OutcomeButtons({appointment}) {
  const {id, status, allowedActions} = appointment;
  const {haptics} = usePlatform();
  const noShowSheet = useSheet();
  const completeMutation = useStaffActionMutation(id, 'complete');
  const noShowMutation = useStaffActionMutation(id, 'no-show');
  const isCorrection = status !== 'confirmed';
  const canComplete = allowedActions.includes('complete');

  return (
    <>
      {completeMutation.isError && (
        <ErrorNotice error={completeMutation.error} />
      )}
      <View style={styles.row}>
        {status !== 'no_show' && (
          <Button
            requiresConnection
            variant="secondary"
            label={isCorrection ? 'Change to no-show' : 'No-show'}
            isDisabled={!allowedActions.includes('no_show')}
            style={styles.button}
            onPress={noShowSheet.open}
          />
        )}
        {status !== 'completed' && (
          <Button
            requiresConnection
            variant={isCorrection ? 'secondary' : 'primary'}
            label={isCorrection ? 'Change to completed' : 'Complete'}
            isDisabled={!canComplete}
            isPending={completeMutation.isPending}
            style={styles.button}
            onPress={() =>
              completeMutation.mutate(undefined, {
                onSuccess: () => haptics.playFeedback('success'),
              })
            }
          />
        )}
      </View>
      {!isCorrection && !canComplete && (
        <NotStartedReason appointment={appointment} />
      )}
      <ConfirmMutationSheet
        {...noShowSheet.props}
        title={`${getCustomerName(appointment)} didn't come?`}
        message={describeNoShow(appointment)}
        confirmLabel="Mark as no-show"
        mutation={noShowMutation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});
