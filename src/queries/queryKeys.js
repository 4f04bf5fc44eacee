/** The first element of every query key. Invalidating one refreshes that resource everywhere. */
export const QUERY_KEYS = {
  appointments: 'appointments',
  businesses: 'businesses',
  calendar: 'calendar',
  comments: 'comments',
  currentUser: 'currentUser',
  discovery: 'discovery',
  follows: 'follows',
  handles: 'handles',
  localities: 'localities',
  messages: 'messages',
  notifications: 'notifications',
  posts: 'posts',
  publicConfig: 'publicConfig',
  reviews: 'reviews',
  slots: 'slots',
  team: 'team',
  threads: 'threads',
  unreadCounts: 'unreadCounts',
  userBlocks: 'userBlocks',
  users: 'users',
};

/** Everything that displays, or depends on, an appointment. */
export const APPOINTMENT_DEPENDENT_KEYS = [
  QUERY_KEYS.appointments,
  QUERY_KEYS.calendar,
  QUERY_KEYS.slots,
  QUERY_KEYS.discovery,
  QUERY_KEYS.threads,
];

/** Everything that depends on a calendar's blocks. */
export const BLOCK_DEPENDENT_KEYS = [QUERY_KEYS.calendar, QUERY_KEYS.slots];

/** Everything that depends on a business's settings or its team. */
export const BUSINESS_DEPENDENT_KEYS = [
  QUERY_KEYS.currentUser,
  QUERY_KEYS.businesses,
  QUERY_KEYS.team,
  QUERY_KEYS.calendar,
  QUERY_KEYS.slots,
  QUERY_KEYS.discovery,
];

export function invalidateResources(queryClient, resourceKeys) {
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) => resourceKeys.includes(queryKey[0]),
  });
}
