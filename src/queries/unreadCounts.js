import {useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';

const NO_UNREAD_COUNTS = {activity: 0, chats: 0};

/** @returns {import('../api/schema').components['schemas']['UnreadCounts']} */
export function useUnreadCounts() {
  const {data = NO_UNREAD_COUNTS} = useQuery({
    queryKey: [QUERY_KEYS.unreadCounts],
    queryFn: () => apiClient.get('/me/unread-counts'),
    meta: {isPersisted: true},
  });
  return data;
}
