import {and, eq, getTableColumns, not, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {describeViewer} from './allowedActions.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses, services, teamMembers} from '../../db/schema/businesses.js';
import {posts} from '../../db/schema/posts.js';
import {reviews} from '../../db/schema/reviews.js';
import {NotFoundError} from '../../http/errors.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {pickUserSummaryColumns} from '../users/userSummary.js';

const staffUsers = alias(users, 'staff_users');
const clientUsers = alias(users, 'client_users');

/**
 * Selects the rows that serializeAppointment takes, for the placeholder
 * `viewerId`. The caller's `where` decides which rows the viewer may see.
 */
export function buildAppointmentQuery(db) {
  return db
    .select({
      ...getTableColumns(appointments),
      business: {
        id: businesses.id,
        ownerId: businesses.ownerId,
        name: businesses.name,
        address: businesses.address,
        lat: businesses.lat,
        lng: businesses.lng,
        phone: businesses.phone,
        timezone: businesses.timezone,
        categories: businesses.categories,
        coverKey: businesses.coverKey,
      },
      staff: pickUserSummaryColumns(staffUsers),
      client: pickUserSummaryColumns(clientUsers),
      clientPhone: clientUsers.phone,
      lookPhotoKey: posts.coverKey,
      reviewRating: reviews.rating,
      isServiceBookable: sql`${services.active} and ${businesses.isListed}`,
      isViewerOnTeam: sql`${teamMembers.id} is not null`,
    })
    .from(appointments)
    .innerJoin(businesses, eq(businesses.id, appointments.businessId))
    .innerJoin(services, eq(services.id, appointments.serviceId))
    .leftJoin(staffUsers, eq(staffUsers.id, appointments.staffUserId))
    .leftJoin(clientUsers, eq(clientUsers.id, appointments.clientUserId))
    .leftJoin(posts, and(eq(posts.id, appointments.postId), not(posts.deleted)))
    .leftJoin(reviews, eq(reviews.appointmentId, appointments.id))
    .leftJoin(
      teamMembers,
      and(
        eq(teamMembers.businessId, appointments.businessId),
        isActiveMembershipOf(sql.placeholder('viewerId')),
      ),
    );
}

const selectAppointment = definePreparedQuery('select_appointment', db =>
  buildAppointmentQuery(db).where(
    eq(appointments.id, sql.placeholder('appointmentId')),
  ),
);

/** Returns the row whether or not `viewerId` may see it, or undefined. */
export async function findAppointment(db, {appointmentId, viewerId}) {
  const [appointment] = await selectAppointment(db, {appointmentId, viewerId});
  return appointment;
}

/** Throws 404 unless `viewerId` is the client, the active staff member or the owner. */
export async function loadVisibleAppointment(db, {appointmentId, viewerId}) {
  const appointment = await findAppointment(db, {appointmentId, viewerId});
  const viewer = appointment && describeViewer(appointment, viewerId);
  if (!viewer?.isClient && !viewer?.isStaff) {
    throw new NotFoundError('appointment', appointmentId);
  }
  return appointment;
}
