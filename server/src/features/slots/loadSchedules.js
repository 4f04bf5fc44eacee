import {and, eq, isNull, sql} from 'drizzle-orm';

import {isInIdList} from '../../db/conditions.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {LIMITS} from '../../limits.js';
import {MINUTE_MS} from '../../time.js';

const MAX_DURATION_MS = LIMITS.maxDurationMin * MINUTE_MS;

// A hold stops blocking at hold_expires_at, whether or not its job has run.
const busyIntervalsSql = sql`(
  select coalesce(json_agg(json_build_object(
    'start', (date_part('epoch', busy.start) * 1000)::bigint,
    'end', (date_part('epoch', busy."end") * 1000)::bigint
  )), '[]')
  from (
    select start, "end" from appointments
    where staff_user_id = member.user_id
      and start > ${sql.placeholder('windowStart')} and start < ${sql.placeholder('windowEnd')}
      and status in ('pending_payment', 'confirmed')
      and (status <> 'pending_payment' or hold_expires_at > ${sql.placeholder('now')})
      and id is distinct from ${sql.placeholder('ignoredAppointmentId')}
    union all
    select start, "end" from blocks
    where staff_user_id = member.user_id and business_id = member.business_id
      and "end" > ${sql.placeholder('windowStart')} and start < ${sql.placeholder('windowEnd')}
  ) as busy
)`;

const staffSql = sql`(
  select coalesce(json_agg(json_build_object(
    'userId', member.user_id,
    'hours', member.hours,
    'busyIntervals', ${busyIntervalsSql}
  )), '[]')
  from team_member_services
  join team_members as member on member.id = team_member_id
  join users on users.id = member.user_id
  where service_id = ${services.id} and member.status = 'active' and users.suspended_at is null
    and member.user_id = coalesce((select ${sql.placeholder('staffUserId')}::uuid), member.user_id)
)`;

function defineScheduleQuery(name, serviceCondition) {
  return definePreparedQuery(name, db =>
    db
      .select({
        serviceId: services.id,
        isServiceActive: services.active,
        durationMin: services.durationMin,
        timezone: businesses.timezone,
        hours: businesses.hours,
        minNoticeMinutes: businesses.minNoticeMinutes,
        staff: staffSql,
      })
      .from(services)
      .innerJoin(businesses, eq(businesses.id, services.businessId))
      .where(and(serviceCondition, isNull(businesses.closedAt))),
  );
}

const selectSchedule = defineScheduleQuery(
  'select_schedule',
  eq(services.id, sql.placeholder('serviceId')),
);
const selectSchedules = defineScheduleQuery(
  'select_schedules',
  isInIdList(services.id, 'serviceIds'),
);

// An appointment that starts up to MAX_DURATION_MS outside range can overlap a slot in it.
function buildWindowParameters({
  range,
  now,
  staffUserId = null,
  ignoredAppointmentId = null,
}) {
  return {
    windowStart: new Date(range.start - MAX_DURATION_MS),
    windowEnd: new Date(range.end + MAX_DURATION_MS),
    now,
    staffUserId,
    ignoredAppointmentId,
  };
}

/**
 * Loads in one query the Schedule for slots that start within `range`, or
 * undefined if the service does not exist or its business is closed.
 * `staffUserId` limits it to one member. Rescheduling passes `ignoredAppointmentId`.
 */
export async function loadSchedule(db, {serviceId, ...window}) {
  const [schedule] = await selectSchedule(db, {
    serviceId,
    ...buildWindowParameters(window),
  });
  return schedule;
}

export function loadSchedules(db, {serviceIds, ...window}) {
  return selectSchedules(db, {serviceIds, ...buildWindowParameters(window)});
}
