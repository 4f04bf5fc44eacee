import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useAppointmentMutation} from './appointments';
import {BLOCK_DEPENDENT_KEYS, QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';
import {addDays, getWeekStart} from '../format/dates';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

function useCalendarRangeQuery(businessId, params, queryOptions) {
  return useQuery({
    queryKey: [QUERY_KEYS.calendar, businessId, params],
    /** @returns {Promise<Schemas['Calendar']>} */
    queryFn: ({signal}) =>
      apiClient.get(`/businesses/${businessId}/calendar`, {params, signal}),
    ...queryOptions,
  });
}

/** The whole week of `date`, so that its other days open at once and offline. */
export function useCalendarWeekQuery(businessId, date) {
  const startDate = getWeekStart(date);
  return useCalendarRangeQuery(
    businessId,
    {startDate, endDate: addDays(startDate, 6)},
    {meta: {isPersisted: true}},
  );
}

/** The week of `date`. A Sunday's includes the next day, on which an appointment can end. */
export function useAvailabilityQuery(businessId, date) {
  const startDate = getWeekStart(date);
  const weekEnd = addDays(startDate, 6);
  return useCalendarRangeQuery(
    businessId,
    {startDate, endDate: date === weekEnd ? addDays(date, 1) : weekEnd},
    // On other days this shares its cache entry with useCalendarWeekQuery.
    {meta: {isPersisted: true}},
  );
}

function selectCancellations({appointments, staff}) {
  return appointments
    .filter(({status}) => status === 'cancelled' || status === 'no_show')
    .map(appointment => ({
      ...appointment,
      staff: staff.find(
        ({staffUserId}) => staffUserId === appointment.staffUserId,
      ).user,
    }))
    .reverse();
}

/** Cancelled and no-show appointments in `dateRange`, latest first. */
export function useCancellationsQuery(businessId, dateRange) {
  return useCalendarRangeQuery(
    businessId,
    {...dateRange, includeCancelled: true},
    {select: selectCancellations},
  );
}

/** Owner only. */
export function useUnassignedAppointmentsQuery(businessId) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.calendar, businessId, 'unassigned'],
    path: `/businesses/${businessId}/unassigned-appointments`,
  });
}

export function useCreateManualBookingMutation() {
  return useAppointmentMutation(booking =>
    apiClient.post('/bookings/manual', booking),
  );
}

/** @param {'complete' | 'no-show' | 'refund'} action */
export function useStaffActionMutation(appointmentId, action) {
  return useAppointmentMutation(() =>
    apiClient.post(`/bookings/${appointmentId}/${action}`),
  );
}

function getBlockQueryKey(blockId) {
  return [QUERY_KEYS.calendar, 'block', blockId];
}

export function useBlockQuery(blockId) {
  return useQuery({
    queryKey: getBlockQueryKey(blockId),
    /** @returns {Promise<Schemas['BlockDetail']>} */
    queryFn: ({signal}) => apiClient.get(`/blocks/${blockId}`, {signal}),
  });
}

function useBlockMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: block =>
      queryClient.setQueryData(getBlockQueryKey(block.id), block),
    meta: {invalidates: BLOCK_DEPENDENT_KEYS},
  });
}

export function useCreateBlockMutation() {
  return useBlockMutation(block => apiClient.post('/blocks', block));
}

export function useUpdateBlockMutation(blockId) {
  return useBlockMutation(changes =>
    apiClient.patch(`/blocks/${blockId}`, changes),
  );
}

export function useDeleteBlockMutation(blockId) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/blocks/${blockId}`),
    meta: {invalidates: BLOCK_DEPENDENT_KEYS},
  });
}
