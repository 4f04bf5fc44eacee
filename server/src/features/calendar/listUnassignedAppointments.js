import {and, eq, gt, isNull, notInArray, or, sql} from 'drizzle-orm';

import {appointments} from '../../db/schema/appointments.js';
import {NotFoundError} from '../../http/errors.js';
import {buildPage} from '../../http/pagination.js';
import {buildAppointmentQuery} from '../appointments/appointmentQuery.js';
import {serializeAppointment} from '../appointments/serializeAppointment.js';
import {getBusinessAccess} from '../businesses/businessAccess.js';
import {listStaff} from '../teams/listStaff.js';

/** Lists upcoming confirmed appointments whose staff member was removed, suspended or deleted. */
export async function listUnassignedAppointments(
  {config, db},
  {caller, businessId, cursor, limit},
) {
  const viewerId = caller.userId;
  const {isOwner} = await getBusinessAccess(db, {businessId, userId: viewerId});
  if (!isOwner) {
    throw new NotFoundError('unassigned appointments of business', businessId);
  }
  const {id, start, status, staffUserId} = appointments;
  const activeStaffIds = (await listStaff(db, businessId)).map(
    ({user}) => user.id,
  );
  const now = new Date();
  const rows = await buildAppointmentQuery(db)
    .where(
      and(
        eq(appointments.businessId, businessId),
        eq(status, 'confirmed'),
        gt(start, now),
        or(isNull(staffUserId), notInArray(staffUserId, activeStaffIds)),
        cursor && sql`(${start}, ${id}) > (${cursor.time}, ${cursor.id})`,
      ),
    )
    .orderBy(start, id)
    .limit(limit + 1)
    .execute({viewerId});
  return buildPage(rows, {
    limit,
    getCursor: row => ({time: row.start, id: row.id}),
    serializeRow: row => serializeAppointment(config, row, {viewerId, now}),
  });
}
