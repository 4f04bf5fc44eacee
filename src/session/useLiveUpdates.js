import {useQueryClient} from '@tanstack/react-query';

import {useSocketEvent} from './SocketProvider';
import {
  APPOINTMENT_DEPENDENT_KEYS,
  BLOCK_DEPENDENT_KEYS,
  BUSINESS_DEPENDENT_KEYS,
  invalidateResources,
  QUERY_KEYS,
} from '../queries/queryKeys';

const EVENT_DRIVEN_KEYS = [
  QUERY_KEYS.appointments,
  QUERY_KEYS.calendar,
  QUERY_KEYS.currentUser,
  QUERY_KEYS.team,
];

function useInvalidationOnEvent(eventName, resourceKeys) {
  const queryClient = useQueryClient();
  useSocketEvent(eventName, () =>
    invalidateResources(queryClient, resourceKeys),
  );
}

/** Refreshes what the server reports as changed, and what may have changed while disconnected. */
export function useLiveUpdates() {
  useInvalidationOnEvent('appointment:changed', APPOINTMENT_DEPENDENT_KEYS);
  useInvalidationOnEvent('block:changed', BLOCK_DEPENDENT_KEYS);
  useInvalidationOnEvent('business:changed', BUSINESS_DEPENDENT_KEYS);
  useInvalidationOnEvent('membership:changed', BUSINESS_DEPENDENT_KEYS);
  useInvalidationOnEvent('connect', EVENT_DRIVEN_KEYS);
}
