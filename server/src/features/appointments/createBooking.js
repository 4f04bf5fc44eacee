import {sql} from 'drizzle-orm';

import {emitAppointmentChanged} from './appointmentEvents.js';
import {loadVisibleAppointment} from './appointmentQuery.js';
import {
  cancelOverlappingHolds,
  loadAppointmentSchedule,
  SlotUnavailableError,
} from './availability.js';
import {loadBookingTerms} from './bookingTerms.js';
import {
  buildAppointment,
  createIdempotently,
  insertAppointment,
} from './insertAppointment.js';
import {lockClientHolds, lockStaffCalendar} from './locks.js';
import {rankFreeStaff} from './rankFreeStaff.js';
import {serializeAppointment} from './serializeAppointment.js';
import {announceConfirmation} from './transitions.js';
import {appointments} from '../../db/schema/appointments.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../http/errors.js';
import {addMilliseconds, MINUTE_MS} from '../../time.js';
import {createDepositPayment} from '../payments/createDepositPayment.js';
import {enqueueHoldSettlement} from '../payments/paymentJobs.js';
import {listFreeStaffIds} from '../slots/generateSlots.js';

const HOLD_DURATION_MS = 10 * MINUTE_MS;
const MAX_HOLD_COUNT = 3;

async function insertHold(tx, appointment) {
  const {id, clientUserId, createdAt} = appointment;
  const holdCount = await tx.$count(
    appointments,
    sql`client_user_id = ${clientUserId} and status = 'pending_payment' and hold_expires_at > ${createdAt}`,
  );
  if (holdCount >= MAX_HOLD_COUNT) {
    throw new ConflictError(
      'too_many_holds',
      `The caller already has ${holdCount} holds`,
    );
  }
  const holdExpiresAt = addMilliseconds(createdAt, HOLD_DURATION_MS);
  await insertAppointment(tx, {
    ...appointment,
    status: 'pending_payment',
    holdExpiresAt,
  });
  await enqueueHoldSettlement(tx, id, holdExpiresAt);
}

/** Locks, checks and inserts. Returns every appointment that it changed. */
async function reserveSlot(tx, appointment) {
  const {clientUserId, staffUserId, start} = appointment;
  const hasDeposit = appointment.depositCents > 0;
  if (hasDeposit) {
    await lockClientHolds(tx, clientUserId);
  }
  await lockStaffCalendar(tx, staffUserId);

  const now = new Date();
  // A hold that is newer than the booking terms has not expired, so it only blocks.
  const cancelledHolds = appointment.hasOverlappingHold
    ? await cancelOverlappingHolds(tx, appointment, {
        holderId: clientUserId,
        now,
      })
    : [];
  const schedule = await loadAppointmentSchedule(tx, appointment, {
    now,
    staffUserId,
  });
  const isFree =
    schedule?.isServiceActive &&
    listFreeStaffIds(schedule, {start, now}).length > 0;
  if (!isFree) {
    throw new SlotUnavailableError(start);
  }

  if (hasDeposit) {
    await insertHold(tx, appointment);
  } else {
    await insertAppointment(tx, appointment);
    await announceConfirmation(tx, appointment);
  }
  return [...cancelledHolds, appointment];
}

// One transaction for each candidate, so that none holds two calendar locks.
async function reserveFirstFreeStaff({db, io}, appointment, candidateIds) {
  for (const staffUserId of candidateIds) {
    try {
      const changedAppointments = await runTransaction(db, tx =>
        reserveSlot(tx, {...appointment, staffUserId}),
      );
      changedAppointments.forEach(changed =>
        emitAppointmentChanged(io, changed),
      );
      return;
    } catch (error) {
      if (!(error instanceof SlotUnavailableError)) {
        throw error;
      }
    }
  }
  throw new SlotUnavailableError(appointment.start);
}

/** Creates a confirmed appointment, or a hold if the service has a deposit. */
export async function createBooking(
  dependencies,
  {caller, id, serviceId, start, staffUserId, postId, note},
) {
  const {config, db} = dependencies;
  const clientUserId = caller.userId;
  const view = {appointmentId: id, viewerId: clientUserId};

  let row = await createIdempotently(
    db,
    {...view, isRepeat: stored => stored.clientUserId === clientUserId},
    async () => {
      const terms = await loadBookingTerms(db, {
        serviceId,
        clientUserId,
        postId,
        start,
      });
      const appointment = buildAppointment({
        ...terms,
        id,
        clientUserId,
        start,
        note,
        source: 'app',
      });
      const candidateIds = staffUserId
        ? [staffUserId]
        : new Set([
            ...terms.heldStaffIds,
            ...(await rankFreeStaff(db, appointment)),
          ]);
      await reserveFirstFreeStaff(dependencies, appointment, candidateIds);
    },
  );
  if (row.status === 'pending_payment' && row.paymentId === null) {
    await createDepositPayment(dependencies, row);
    row = await loadVisibleAppointment(db, view);
  }
  return serializeAppointment(config, row, view);
}
