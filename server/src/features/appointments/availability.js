import {and, eq, isNull, sql} from 'drizzle-orm';

import {lockAppointments} from './locks.js';
import {cancelLockedAppointment} from './transitions.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {ConflictError, ValidationError} from '../../http/errors.js';
import {addMilliseconds, MINUTE_MS} from '../../time.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {loadSchedule} from '../slots/loadSchedules.js';

export const STAFF_STEP_MS = 5 * MINUTE_MS;

const staffUserIdPlaceholder = sql.placeholder('staffUserId');
const startPlaceholder = sql.placeholder('start');
const endPlaceholder = sql.placeholder('end');

const lockReplaceableHolds = definePreparedQuery('lock_replaceable_holds', db =>
  lockAppointments(
    db,
    sql`${appointments.staffUserId} = ${staffUserIdPlaceholder}
      and ${appointments.status} = 'pending_payment'
      and ${appointments.id} <> ${sql.placeholder('id')}
      and tstzrange(${appointments.start}, ${appointments.end}) && tstzrange(${startPlaceholder}, ${endPlaceholder})
      and (${appointments.holdExpiresAt} <= ${sql.placeholder('now')} or ${appointments.clientUserId} = ${sql.placeholder('holderId')})`,
  ),
);

const selectStaffAvailability = definePreparedQuery(
  'select_staff_availability',
  db =>
    db
      .select({
        isBusy: sql`exists (
        select from appointments
        where staff_user_id = ${staffUserIdPlaceholder} and status in ('pending_payment', 'confirmed') and id <> ${sql.placeholder('id')}
          and tstzrange(start, "end") && tstzrange(${startPlaceholder}, ${endPlaceholder})
      ) or exists (
        select from blocks
        where staff_user_id = ${staffUserIdPlaceholder} and business_id = ${businesses.id}
          and "end" > ${startPlaceholder} and start < ${endPlaceholder}
      )`,
      })
      .from(teamMembers)
      .innerJoin(businesses, eq(businesses.id, teamMembers.businessId))
      .where(
        and(
          eq(businesses.id, sql.placeholder('businessId')),
          isNull(businesses.closedAt),
          isActiveMembershipOf(staffUserIdPlaceholder),
        ),
      ),
);

export class SlotUnavailableError extends ConflictError {
  constructor(start) {
    super(
      'slot_unavailable',
      `start (${start.toISOString()}) is not available`,
    );
  }
}

export function calculateEnd({start, durationMin}) {
  return addMilliseconds(start, durationMin * MINUTE_MS);
}

/**
 * Loads the Schedule in which `appointment` has its own duration and blocks
 * nothing, or undefined if the business is closed. `range` defaults to its start.
 */
export async function loadAppointmentSchedule(
  db,
  appointment,
  {range, now, staffUserId},
) {
  const {id, serviceId, durationMin, start} = appointment;
  const schedule = await loadSchedule(db, {
    serviceId,
    range: range ?? {start: start.getTime(), end: start.getTime() + 1},
    now,
    staffUserId,
    ignoredAppointmentId: id,
  });
  return schedule && {...schedule, durationMin};
}

/**
 * Cancels and returns the holds that overlap `appointment` and have expired or
 * belong to `holderId`. Requires lockStaffCalendar.
 */
export async function cancelOverlappingHolds(
  tx,
  appointment,
  {holderId = null, now},
) {
  const holds = await lockReplaceableHolds(tx, {...appointment, holderId, now});
  for (const hold of holds) {
    await cancelLockedAppointment(tx, hold, {
      reason: hold.holdExpiresAt <= now ? 'hold_expired' : 'client',
    });
  }
  return holds;
}

export function assertOnStaffStep(start) {
  if (start.getTime() % STAFF_STEP_MS !== 0) {
    throw new ValidationError(
      {start: 'invalid_step'},
      `start (${start.toISOString()}) is not a multiple of 5 minutes`,
    );
  }
}

/** The check for a time that staff chose, which ignores hours. Requires lockStaffCalendar. */
export async function assertStaffAvailable(tx, appointment) {
  const [member] = await selectStaffAvailability(tx, appointment);
  if (!member) {
    throw new ValidationError(
      {staffUserId: 'not_staff'},
      `staffUserId (${appointment.staffUserId}) is not staff of business ${appointment.businessId}`,
    );
  }
  if (member.isBusy) {
    throw new SlotUnavailableError(appointment.start);
  }
}
