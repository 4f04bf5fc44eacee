import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {hasSameTerms} from './holdTerms';
import {OutcomeLayout} from './OutcomeLayout';
import {useReturnToBooking} from './useReturnToBooking';
import {describeOutcome} from '../../components/appointment/describeOutcome';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextButton} from '../../components/TextButton';
import {useCreateBookingMutation} from '../../queries/appointments';

const RETRY_BY_REASON = {
  payment_declined: {icon: 'card-outline', label: 'Try another card'},
  hold_expired: {icon: 'time-outline', label: 'Hold this time again'},
};

export function EndedHold({appointment: hold}) {
  const navigation = useNavigation();
  const returnToBooking = useReturnToBooking(hold);
  const bookingMutation = useCreateBookingMutation();
  const [id] = useState(() => generateUuid());
  const retry = RETRY_BY_REASON[hold.cancellationReason];
  const canRetry = retry && bookingMutation.error?.code !== 'slot_unavailable';

  function holdSlotAgain() {
    const {serviceId, staffUserId, start, postId, note} = hold;
    bookingMutation.mutate(
      {id, serviceId, staffUserId, start, postId, note},
      {
        onSuccess: newHold =>
          navigation.setParams({
            appointmentId: newHold.id,
            // The payment sheet would cover terms that the client has not seen.
            shouldOpenPayment: hasSameTerms(hold, newHold),
          }),
      },
    );
  }

  return (
    <OutcomeLayout
      {...describeOutcome(hold)}
      appointment={hold}
      icon={retry?.icon ?? 'close'}
      color="danger"
      footer={
        <>
          <SubmitButton
            label={canRetry ? retry.label : 'Pick another time'}
            error={bookingMutation.error}
            isPending={bookingMutation.isPending}
            onPress={canRetry ? holdSlotAgain : returnToBooking}
          />
          {canRetry && (
            <TextButton
              label="Pick another time"
              isDisabled={bookingMutation.isPending}
              onPress={returnToBooking}
            />
          )}
        </>
      }
    />
  );
}
