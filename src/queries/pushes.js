import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {apiClient} from '../api/client';
import {getLocale} from '../format/locale';
import {usePlatform} from '../platform/PlatformContext';

/** @typedef {import('../api/schema').components['schemas']['Push']} Push */
/** @typedef {import('../api/schema').components['schemas']['Reminder']} Reminder */

// Under `appointments`, so that every change to a booking refreshes the reminders.
export const REMINDERS_KEY = [QUERY_KEYS.appointments, 'reminders'];

/** @returns {Promise<{items: Reminder[]}>} */
export function fetchReminders() {
  return apiClient.get('/me/reminders');
}

export function useRemindersQuery(queryOptions) {
  return useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: fetchReminders,
    ...queryOptions,
  });
}

/** @returns {Promise<{items: Push[]}>} */
export function fetchUndeliveredPushes() {
  return apiClient.get('/notifications/undelivered');
}

export function acknowledgePushes(pushes) {
  return apiClient.post('/notifications/acknowledge', {
    notificationIds: pushes.map(push => push.data.notificationId),
  });
}

/** Registers this installation's push token, or removes it if the variable is false. */
export function usePushRegistrationMutation() {
  const {notifications} = usePlatform();
  const queryClient = useQueryClient();

  async function registerPushToken() {
    const {timezone, uses24HourClock} = getLocale();
    const token = await notifications.getPushToken();
    await apiClient.put('/me/push-token', {token, timezone, uses24HourClock});
    // The text of a reminder depends on the registered clock.
    refreshQueries(queryClient, REMINDERS_KEY);
  }

  return useMutation({
    mutationFn: shouldRegister =>
      shouldRegister ? registerPushToken() : apiClient.delete('/me/push-token'),
    scope: {id: 'pushRegistration'},
    retry: 2,
  });
}
