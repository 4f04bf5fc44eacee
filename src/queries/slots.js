import {useInfiniteQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';
import LIMITS from '../api/limits.json';
import {addDays, getToday} from '../format/dates';

const FIRST_PAGE_DAY_COUNT = 28;

export function getLastBookableDate(timezone) {
  return addDays(getToday(timezone), LIMITS.maxAdvanceDays);
}

// The business's zone is not known yet, and its date can be one behind UTC's.
function getFirstDateRange() {
  const startDate = addDays(getToday('UTC'), -1);
  return {startDate, endDate: addDays(startDate, FIRST_PAGE_DAY_COUNT - 1)};
}

function getNextDateRange({timezone, days}) {
  const lastDate = days.at(-1).date;
  return lastDate < getLastBookableDate(timezone)
    ? {
        startDate: addDays(lastDate, 1),
        endDate: addDays(lastDate, LIMITS.maxRangeDays),
      }
    : null;
}

function selectDays({pages}) {
  return pages.flatMap(page => page.days);
}

/** `data` is the consecutive `{date, slots}` loaded so far. */
function useSlotsQuery({path, staffUserId, enabled}) {
  return useInfiniteQuery({
    queryKey: [QUERY_KEYS.slots, path, staffUserId],
    /** @returns {Promise<import('../api/schema').components['schemas']['SlotList']>} */
    queryFn: ({pageParam, signal}) =>
      apiClient.get(path, {params: {...pageParam, staffUserId}, signal}),
    initialPageParam: getFirstDateRange(),
    getNextPageParam: getNextDateRange,
    select: selectDays,
    enabled,
    // Slots from an earlier visit would offer times that are taken.
    gcTime: 0,
  });
}

/** Idle without `serviceId`. Without `staffUserId`, it lists every staff member's slots. */
export function useServiceSlotsQuery({serviceId, staffUserId}) {
  return useSlotsQuery({
    path: `/services/${serviceId}/slots`,
    staffUserId,
    enabled: Boolean(serviceId),
  });
}

export function useRescheduleSlotsQuery(appointmentId) {
  return useSlotsQuery({path: `/bookings/${appointmentId}/slots`});
}
