import {and, eq} from 'drizzle-orm';

import {describeViewer} from './allowedActions.js';
import {
  emitAppointmentChanged,
  notifyOtherParties,
} from './appointmentEvents.js';
import {
  assertOnStaffStep,
  assertStaffAvailable,
  cancelOverlappingHolds,
} from './availability.js';
import {
  buildAppointment,
  createIdempotently,
  insertAppointment,
  SERVICE_SNAPSHOT_COLUMNS,
} from './insertAppointment.js';
import {lockStaffCalendar} from './locks.js';
import {serializeAppointment} from './serializeAppointment.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {ForbiddenError, NotFoundError} from '../../http/errors.js';
import {normalizePhoneNumber} from '../../http/phoneNumbers.js';
import {getBusinessAccess} from '../businesses/businessAccess.js';

async function loadServiceForStaff(db, {caller, serviceId, staffUserId}) {
  const [service] = await db
    .select({
      ...SERVICE_SNAPSHOT_COLUMNS,
      ownerId: businesses.ownerId,
      countryCode: businesses.countryCode,
    })
    .from(services)
    .innerJoin(businesses, eq(businesses.id, services.businessId))
    .where(and(eq(services.id, serviceId), services.active));
  if (!service) {
    throw new NotFoundError('service', serviceId);
  }
  const {isOwner, isStaff} = await getBusinessAccess(db, {
    businessId: service.businessId,
    userId: caller.userId,
  });
  if (!isOwner && !(isStaff && staffUserId === caller.userId)) {
    throw new ForbiddenError(
      `The caller cannot edit the calendar of staffUserId ${staffUserId}`,
    );
  }
  return service;
}

async function reserveForGuest({db, io}, request) {
  const {caller, id, staffUserId, start, guestName, guestPhone, note} = request;
  const service = await loadServiceForStaff(db, request);
  assertOnStaffStep(start);
  const appointment = buildAppointment({
    ...service,
    id,
    staffUserId,
    start,
    note,
    guestName,
    guestPhone: normalizePhoneNumber(guestPhone, {
      countryCode: service.countryCode,
      fieldName: 'guestPhone',
    }),
    source: 'manual',
  });

  const changedAppointments = await runTransaction(db, async tx => {
    await lockStaffCalendar(tx, staffUserId);
    const cancelledHolds = await cancelOverlappingHolds(tx, appointment, {
      now: new Date(),
    });
    await assertStaffAvailable(tx, appointment);
    await insertAppointment(tx, appointment);
    await notifyOtherParties(tx, appointment, {
      type: 'booked',
      actorUserId: caller.userId,
    });
    return [...cancelledHolds, appointment];
  });
  changedAppointments.forEach(changed => emitAppointmentChanged(io, changed));
}

/** Adds a guest to the caller's calendar or, for the owner, to any staff member's. */
export async function createManualBooking(dependencies, request) {
  const viewerId = request.caller.userId;
  const row = await createIdempotently(
    dependencies.db,
    {
      appointmentId: request.id,
      viewerId,
      isRepeat: stored =>
        stored.source === 'manual' && describeViewer(stored, viewerId).isStaff,
    },
    () => reserveForGuest(dependencies, request),
  );
  return serializeAppointment(dependencies.config, row, {viewerId});
}
