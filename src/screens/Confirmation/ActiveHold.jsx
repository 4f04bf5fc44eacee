import {useEffect} from 'react';

import {wasRefundableWhenHeld} from './holdTerms';
import {OutcomeLayout} from './OutcomeLayout';
import {useReturnToBooking} from './useReturnToBooking';
import {getErrorMessage} from '../../api/errorMessages';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextButton} from '../../components/TextButton';
import {useToast} from '../../components/ToastProvider';
import {formatPayDepositLabel} from '../../format/appointments';
import {formatZonedTime} from '../../format/time';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCancelAppointmentMutation} from '../../queries/appointments';
import {usePayDepositMutation} from '../../queries/deposits';

function describeHold(hold, {isSubmitted, canPay}) {
  if (isSubmitted) {
    return {
      title: 'Confirming your payment',
      message: "This takes a moment. You'll also find it in Bookings.",
    };
  }
  if (!canPay) {
    return {title: 'Checking your hold', message: 'This takes a moment.'};
  }
  const deposit = wasRefundableWhenHeld(hold)
    ? 'deposit'
    : 'non-refundable deposit';
  return {
    title: 'Held for you',
    message: `Pay the ${deposit} by ${formatZonedTime(hold.holdExpiresAt, hold.business.timezone)} to confirm.`,
  };
}

export function ActiveHold({appointment: hold, shouldOpenPayment}) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const returnToBooking = useReturnToBooking(hold);
  const cancelMutation = useCancelAppointmentMutation(hold.id);
  const {mutate: payDeposit, ...payment} = usePayDepositMutation(hold.id);
  const isSubmitted = Boolean(payment.data?.isSubmitted);
  const isPaying = payment.isPending || isSubmitted;
  const canPay = hold.allowedActions.includes('pay');

  useEffect(() => {
    if (shouldOpenPayment) {
      payDeposit();
    }
  }, [shouldOpenPayment, payDeposit]);

  async function releaseHold() {
    try {
      await cancelMutation.mutateAsync({expectedStatus: hold.status});
      returnToBooking();
    } catch (error) {
      // After a conflict the screen shows the booking's new status.
      if (error.status !== 409) {
        showToast(getErrorMessage(error));
      }
    }
  }

  return (
    <OutcomeLayout
      appointment={hold}
      icon="hourglass-outline"
      color="action"
      {...describeHold(hold, {isSubmitted, canPay})}
      footer={
        <>
          <SubmitButton
            label={formatPayDepositLabel(hold)}
            error={payment.error}
            isPending={isPaying}
            isDisabled={!canPay || cancelMutation.isPending}
            onPress={() => payDeposit()}
          />
          <TextButton
            label="Pick another time"
            isDisabled={isPaying || cancelMutation.isPending || !isOnline}
            onPress={releaseHold}
          />
        </>
      }
    />
  );
}
