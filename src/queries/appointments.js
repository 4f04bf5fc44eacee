import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  APPOINTMENT_DEPENDENT_KEYS,
  invalidateResources,
  QUERY_KEYS,
} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['AppointmentDetail']} AppointmentDetail */

const LIST_KEY = [QUERY_KEYS.appointments, 'list'];

// These queries are persisted, and a payment secret must not be.
function omitPaymentSecret(appointment) {
  return {...appointment, paymentClientSecret: null};
}

function findListedAppointment(queryClient, appointmentId) {
  return queryClient
    .getQueriesData({queryKey: LIST_KEY})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(appointment => appointment.id === appointmentId);
}

/** @returns {Promise<AppointmentDetail>} */
export function fetchAppointment(appointmentId, signal) {
  return apiClient.get(`/bookings/${appointmentId}`, {signal});
}

/** The user's appointments as a client. `scope` is 'upcoming' or 'past'. */
export function useAppointmentListQuery(scope) {
  return usePaginatedQuery({
    queryKey: [...LIST_KEY, scope],
    async queryFn({pageParam, signal}) {
      const page = await apiClient.get('/bookings', {
        params: {scope, cursor: pageParam},
        signal,
      });
      return {...page, items: page.items.map(omitPaymentSecret)};
    },
    meta: {isPersisted: true, isEssential: scope === 'upcoming'},
  });
}

/** Starts from the list's copy, which has no `clientHistory`, so that it opens at once and offline. */
export function useAppointmentQuery(appointmentId, queryOptions) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [QUERY_KEYS.appointments, appointmentId],
    queryFn: ({signal}) =>
      fetchAppointment(appointmentId, signal).then(omitPaymentSecret),
    initialData: () => findListedAppointment(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
    meta: {isPersisted: true},
    ...queryOptions,
  });
}

/** A mutation whose `mutationFn` resolves to the changed appointment. */
export function useAppointmentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(appointment) {
      queryClient.setQueryData(
        [QUERY_KEYS.appointments, appointment.id],
        omitPaymentSecret(appointment),
      );
    },
    // A conflict means that the screen is out of date, so it refreshes before showing the error.
    onError: error =>
      error.status === 409 &&
      invalidateResources(queryClient, [
        QUERY_KEYS.appointments,
        QUERY_KEYS.calendar,
        QUERY_KEYS.slots,
      ]),
    meta: {invalidates: APPOINTMENT_DEPENDENT_KEYS},
  });
}

/** Sending an `id` again returns the appointment that it created. */
export function useCreateBookingMutation() {
  return useAppointmentMutation(booking =>
    apiClient.post('/bookings', booking),
  );
}

/** Takes `{expectedStatus, expectedRefundCents}`, and gets `refund_changed` if either is out of date. */
export function useCancelAppointmentMutation(appointmentId) {
  return useAppointmentMutation(cancellation =>
    apiClient.post(`/bookings/${appointmentId}/cancel`, cancellation),
  );
}

/** Takes `{start, staffUserId?}`. */
export function useRescheduleAppointmentMutation(appointmentId) {
  return useAppointmentMutation(changes =>
    apiClient.post(`/bookings/${appointmentId}/reschedule`, changes),
  );
}
