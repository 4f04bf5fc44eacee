import {sql} from 'drizzle-orm';

import {findAppointment, loadVisibleAppointment} from './appointmentQuery.js';
import {calculateEnd} from './availability.js';
import {calculateRefundDeadline} from './refundPolicy.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {ApiError, ConflictError} from '../../http/errors.js';

const COLUMN_DEFAULTS = {
  status: 'confirmed',
  clientUserId: null,
  guestName: null,
  guestPhone: null,
  postId: null,
  depositCents: 0,
  holdExpiresAt: null,
};

/** The values that an appointment keeps from the time of booking. */
export const SERVICE_SNAPSHOT_COLUMNS = {
  businessId: businesses.id,
  serviceId: services.id,
  serviceName: services.name,
  durationMin: services.durationMin,
  priceCents: services.priceCents,
  currency: services.currency,
};

const INSERTED_COLUMN_NAMES = [
  ...Object.keys(COLUMN_DEFAULTS),
  ...Object.keys(SERVICE_SNAPSHOT_COLUMNS),
  ...[
    'id',
    'staffUserId',
    'note',
    'source',
    'start',
    'end',
    'refundDeadline',
    'createdAt',
  ],
];

const insertRow = definePreparedQuery('insert_appointment', db =>
  db
    .insert(appointments)
    .values(
      Object.fromEntries(
        INSERTED_COLUMN_NAMES.map(name => [
          name,
          sql`${sql.placeholder(name)}`,
        ]),
      ),
    )
    .onConflictDoNothing({target: appointments.id})
    .returning({id: appointments.id}),
);

/** Completes `columns` with the defaults and the derived times. */
export function buildAppointment(columns) {
  return {
    ...COLUMN_DEFAULTS,
    ...columns,
    end: calculateEnd(columns),
    refundDeadline: calculateRefundDeadline(columns.start),
    createdAt: new Date(),
  };
}

export async function insertAppointment(tx, appointment) {
  const [row] = await insertRow(tx, appointment);
  if (!row) {
    throw new ConflictError(
      'id_conflict',
      `id (${appointment.id}) belongs to another appointment`,
    );
  }
}

/**
 * Runs `createAppointment` and returns the row of buildAppointmentQuery. A
 * repeated request is rejected because its first attempt took the id and the
 * slot, so a rejection yields the stored row if `isRepeat(row)`.
 */
export async function createIdempotently(
  db,
  {appointmentId, viewerId, isRepeat},
  createAppointment,
) {
  try {
    await createAppointment();
  } catch (error) {
    const row =
      error instanceof ApiError &&
      (await findAppointment(db, {appointmentId, viewerId}));
    if (row && isRepeat(row)) {
      return row;
    }
    throw error;
  }
  return loadVisibleAppointment(db, {appointmentId, viewerId});
}
