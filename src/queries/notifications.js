import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {REMINDERS_KEY} from './pushes';
import {QUERY_KEYS} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {saveToggle} from './saveToggle';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['NotificationSettings']} NotificationSettings */

const LIST_KEY = [QUERY_KEYS.notifications, 'list'];
const SETTINGS_KEY = [QUERY_KEYS.notifications, 'settings'];

/** Pages of Notification, newest first. */
export function useNotificationListQuery() {
  return usePaginatedQuery({
    queryKey: LIST_KEY,
    path: '/notifications',
    staleTime: 0,
    meta: {isPersisted: true},
  });
}

export function refreshActivity(queryClient) {
  refreshQueries(queryClient, LIST_KEY);
  refreshQueries(queryClient, [QUERY_KEYS.unreadCounts]);
}

/** The variable is the `createdAt` of the newest notification to mark. */
export function useMarkNotificationsReadMutation() {
  return useMutation({
    mutationFn: until => apiClient.post('/notifications/read', {until}),
    meta: {invalidates: [QUERY_KEYS.unreadCounts]},
  });
}

export function useNotificationSettingsQuery() {
  return useQuery({
    queryKey: SETTINGS_KEY,
    /** @returns {Promise<NotificationSettings>} */
    queryFn: ({signal}) => apiClient.get('/me/notification-settings', {signal}),
    meta: {isPersisted: true},
  });
}

/** Takes `{group, isEnabled}`, and updates the settings optimistically. */
export function useToggleNotificationGroupMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({group, isEnabled}) =>
      saveToggle(queryClient, {
        key: `notificationGroup:${group}`,
        value: isEnabled,
        applyValue: value =>
          queryClient.setQueryData(SETTINGS_KEY, settings => ({
            ...settings,
            [group]: value,
          })),
        async sendValue(value) {
          await apiClient.patch('/me/notification-settings', {[group]: value});
          refreshQueries(queryClient, REMINDERS_KEY);
        },
      }),
  });
}
