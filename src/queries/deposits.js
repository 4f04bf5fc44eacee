import {useMutation, useQueryClient} from '@tanstack/react-query';

import {fetchAppointment} from './appointments';
import {publicConfigQueryOptions} from './publicConfig';
import {invalidateResources, QUERY_KEYS} from './queryKeys';
import {formatPayDepositLabel} from '../format/appointments';
import {usePlatform} from '../platform/PlatformContext';

/**
 * Opens the payment sheet for a hold. `data.isSubmitted` says only that a card
 * was sent: the outcome is the appointment's status on the server.
 */
export function usePayDepositMutation(appointmentId) {
  const {paymentSheet} = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const [hold, config] = await Promise.all([
        fetchAppointment(appointmentId),
        queryClient.query(publicConfigQueryOptions),
      ]);
      if (!hold.paymentClientSecret) {
        return {isSubmitted: false};
      }
      return paymentSheet.collectPayment({
        publishableKey: config.stripePublishableKey,
        clientSecret: hold.paymentClientSecret,
        merchantName: hold.business.name,
        buttonLabel: formatPayDepositLabel(hold),
      });
    },
    onSettled: () =>
      invalidateResources(queryClient, [QUERY_KEYS.appointments]),
  });
}
