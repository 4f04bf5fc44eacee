import {eq, inArray, sql} from 'drizzle-orm';

import {
  listCalendarAppointments,
  listCalendarBlocks,
} from './calendarQueries.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {businesses} from '../../db/schema/businesses.js';
import {formatInstant} from '../../time.js';
import {getStaffAccess} from '../businesses/businessAccess.js';
import {intersectIntervals} from '../slots/intervals.js';
import {convertDateRange} from '../slots/localTime.js';
import {applyStaffHours, expandWeeklyHours} from '../slots/openingHours.js';
import {listStaff} from '../teams/listStaff.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const selectOpeningHours = definePreparedQuery('select_opening_hours', db =>
  db
    .select({timezone: businesses.timezone, hours: businesses.hours})
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId'))),
);

function buildActiveColumns(config, staff, {hours, timezone, range}) {
  const businessIntervals = intersectIntervals(
    expandWeeklyHours(hours, timezone, range),
    [range],
  );
  return staff.map(({user, hours: staffHours}) => ({
    staffUserId: user.id,
    user: serializeUserSummary(config, user),
    isActive: true,
    workingIntervals: applyStaffHours(businessIntervals, {
      staffHours,
      timezone,
      range,
    }).map(({start, end}) => ({
      start: formatInstant(start),
      end: formatInstant(end),
    })),
  }));
}

async function listFormerColumns({config, db}, appointments, activeStaffIds) {
  const formerStaffIds = [
    ...new Set(appointments.map(({staffUserId}) => staffUserId)),
  ].filter(staffUserId => !activeStaffIds.has(staffUserId));
  if (formerStaffIds.length === 0) {
    return [];
  }
  const formerUsers = await db
    .select(pickUserSummaryColumns(users))
    .from(users)
    .where(inArray(users.id, formerStaffIds));
  return formerStaffIds.map(staffUserId => ({
    staffUserId,
    user: serializeUserSummary(
      config,
      formerUsers.find(({id}) => id === staffUserId),
    ),
    isActive: false,
    workingIntervals: [],
  }));
}

/** The owner sees every staff member's calendar, and a team member only their own. */
export async function getCalendar(
  dependencies,
  {caller, businessId, includeCancelled, ...dateRange},
) {
  const {config, db} = dependencies;
  const {userId} = caller;
  const {isOwner} = await getStaffAccess(db, {
    businessId,
    userId,
    resourceName: 'calendar',
  });
  const [{timezone, hours}] = await selectOpeningHours(db, {businessId});
  const range = convertDateRange(timezone, dateRange);
  const filter = {businessId, staffUserId: isOwner ? null : userId, range};
  const [staff, appointments, blocks] = await Promise.all([
    listStaff(db, businessId),
    listCalendarAppointments(dependencies, {...filter, includeCancelled}),
    listCalendarBlocks(db, filter),
  ]);

  const visibleStaff = staff.filter(({user}) => isOwner || user.id === userId);
  const activeStaffIds = new Set(visibleStaff.map(({user}) => user.id));
  return {
    timezone,
    staff: [
      ...buildActiveColumns(config, visibleStaff, {hours, timezone, range}),
      ...(await listFormerColumns(dependencies, appointments, activeStaffIds)),
    ],
    appointments,
    blocks: blocks.filter(({staffUserId}) => activeStaffIds.has(staffUserId)),
  };
}
