import {sql} from 'drizzle-orm';

/** The groups that a user can switch off. `messages` has no notification rows. */
const TYPES_BY_GROUP = {
  bookings: ['booked', 'rescheduled', 'cancelled', 'refunded', 'refund_failed'],
  reminders: ['reminder'],
  messages: [],
  social: ['tag', 'comment', 'follow'],
  reviews: ['review'],
  team: ['team_invite'],
};

export const NOTIFICATION_GROUPS = Object.keys(TYPES_BY_GROUP);

/** SQL expression for the group of the notification type in `typeColumn`. */
export function getGroupOfType(typeColumn) {
  const branches = Object.entries(TYPES_BY_GROUP).flatMap(([group, types]) =>
    types.map(type => sql`when ${type} then ${group}`),
  );
  return sql`(case ${typeColumn} ${sql.join(branches, sql` `)} end)`;
}

/** SQL condition that a row of `userTable` has not switched `group` off. */
export function isGroupEnabled(userTable, group) {
  return sql`${group} <> all(${userTable.disabledNotificationGroups})`;
}
