import {describeViewer} from './allowedActions.js';
import {notifyOtherParties} from './appointmentEvents.js';
import {loadVisibleAppointment} from './appointmentQuery.js';
import {
  assertOnStaffStep,
  assertStaffAvailable,
  calculateEnd,
  cancelOverlappingHolds,
  loadAppointmentSchedule,
  SlotUnavailableError,
  STAFF_STEP_MS,
} from './availability.js';
import {lockStaffCalendar} from './locks.js';
import {performAction} from './performAction.js';
import {rankFreeStaff} from './rankFreeStaff.js';
import {calculateRefundDeadline} from './refundPolicy.js';
import {updateAppointment} from './transitions.js';
import {
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.js';
import {createReminders, deleteReminders} from '../notifications/reminders.js';
import {
  filterScheduleByStaff,
  listFreeStaffIds,
} from '../slots/generateSlots.js';
import {buildSlotList, widenDateRange} from '../slots/listSlots.js';

/** Returns the appointment's staffUserId, or undefined if they no longer perform the service. */
function findCurrentStaffId(schedule, {staffUserId}) {
  return schedule?.staff.find(member => member.userId === staffUserId)?.userId;
}

async function chooseStaffForClient(tx, moved, now) {
  const schedule = await loadAppointmentSchedule(tx, moved, {now});
  const staffUserId =
    findCurrentStaffId(schedule, moved) ?? (await rankFreeStaff(tx, moved))[0];
  if (!staffUserId) {
    throw new SlotUnavailableError(moved.start);
  }
  return staffUserId;
}

function assertStaffMayMove(appointment, {start, staffUserId}, {viewer, now}) {
  if (staffUserId !== appointment.staffUserId && !viewer.isOwner) {
    throw new ForbiddenError('Only the owner can change staffUserId');
  }
  if (start.getTime() === appointment.start.getTime()) {
    return;
  }
  assertOnStaffStep(start);
  // A past start would leave the client no time to cancel with a refund.
  if (appointment.clientUserId && now - start >= STAFF_STEP_MS) {
    throw new ValidationError(
      {start: 'in_past'},
      `start (${start.toISOString()}) is in the past`,
    );
  }
}

async function assertSlotListed(tx, moved, now) {
  const {start, staffUserId} = moved;
  const schedule = await loadAppointmentSchedule(tx, moved, {now});
  if (
    !schedule ||
    !listFreeStaffIds(schedule, {start, now}).includes(staffUserId)
  ) {
    throw new SlotUnavailableError(start);
  }
}

async function saveMove(tx, {appointment, moved, isStaff}) {
  const {start, end, staffUserId} = moved;
  if (start.getTime() === appointment.start.getTime()) {
    await updateAppointment(tx, appointment, {staffUserId});
    return;
  }
  const refundDeadline = isStaff ? start : calculateRefundDeadline(start);
  await updateAppointment(tx, appointment, {
    start,
    end,
    staffUserId,
    refundDeadline,
  });
  await deleteReminders(tx, appointment.id);
  await createReminders(tx, moved);
}

/** Without `staffUserId`, the appointment stays with its staff member. */
export function rescheduleAppointment(
  dependencies,
  {start, staffUserId, ...request},
) {
  async function moveAppointment(tx, appointment, {viewer, now}) {
    const {isStaff} = viewer;
    const moved = {
      ...appointment,
      start,
      end: calculateEnd({...appointment, start}),
    };
    moved.staffUserId =
      staffUserId ??
      (isStaff
        ? appointment.staffUserId
        : await chooseStaffForClient(tx, moved, now));
    if (
      start.getTime() === appointment.start.getTime() &&
      moved.staffUserId === appointment.staffUserId
    ) {
      return [];
    }

    await lockStaffCalendar(tx, moved.staffUserId);
    const cancelledHolds = await cancelOverlappingHolds(tx, moved, {now});
    if (isStaff) {
      assertStaffMayMove(appointment, moved, {viewer, now});
      await assertStaffAvailable(tx, moved);
    } else {
      await assertSlotListed(tx, moved, now);
    }
    await saveMove(tx, {appointment, moved, isStaff});

    const changed = {...appointment, newStaffUserId: moved.staffUserId};
    await notifyOtherParties(tx, changed, {
      type: 'rescheduled',
      actorUserId: request.caller.userId,
    });
    return [...cancelledHolds, changed];
  }
  return performAction(
    dependencies,
    {...request, action: 'reschedule'},
    moveAppointment,
  );
}

export async function listRescheduleSlots(
  {db},
  {caller, appointmentId, staffUserId, ...dateRange},
) {
  const viewerId = caller.userId;
  const appointment = await loadVisibleAppointment(db, {
    appointmentId,
    viewerId,
  });
  const now = new Date();
  const schedule = await loadAppointmentSchedule(db, appointment, {
    range: widenDateRange(dateRange),
    now,
  });
  if (!schedule) {
    throw new NotFoundError('business', appointment.businessId);
  }
  if (describeViewer(appointment, viewerId).isStaff) {
    schedule.minNoticeMinutes = 0;
  }
  return buildSlotList(
    filterScheduleByStaff(
      schedule,
      staffUserId ?? findCurrentStaffId(schedule, appointment),
    ),
    {...dateRange, now},
  );
}
