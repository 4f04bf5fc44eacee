import {and, eq, isNull, sql} from 'drizzle-orm';

import {SERVICE_SNAPSHOT_COLUMNS} from './insertAppointment.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {ApiError, ConflictError, NotFoundError} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';
import {hasBlocked} from '../safety/userBlockRules.js';

const clientUserId = sql.placeholder('clientUserId');
const start = sql`${sql.placeholder('start')}::timestamptz`;

const overlappingHolds = sql`from appointments
  where business_id = ${businesses.id} and status = 'pending_payment' and staff_user_id is not null
    and start > ${start} - make_interval(mins => ${LIMITS.maxDurationMin})
    and "end" > ${start} and start < ${start} + make_interval(mins => ${services.durationMin})`;

const selectBookingTerms = definePreparedQuery('select_booking_terms', db =>
  db
    .select({
      ...SERVICE_SNAPSHOT_COLUMNS,
      depositCents: services.depositCents,
      ownerId: businesses.ownerId,
      canReceiveTransfers: businesses.canReceiveTransfers,
      isClientBlocked: hasBlocked(businesses.ownerId, clientUserId),
      // Null for a post that is deleted or links no service of this business.
      postId: sql`(
        select posts.id from posts
        join services as linked_service on linked_service.id = posts.service_id
        where posts.id = ${sql.placeholder('postId')} and not posts.deleted
          and linked_service.business_id = ${businesses.id}
      )`,
      // The staff with whom the client has a hold that this booking would replace.
      heldStaffIds: sql`array(select staff_user_id ${overlappingHolds} and client_user_id = ${clientUserId})`,
      hasOverlappingHold: sql`exists (select ${overlappingHolds})`,
    })
    .from(services)
    .innerJoin(businesses, eq(businesses.id, services.businessId))
    .where(
      and(
        eq(services.id, sql.placeholder('serviceId')),
        services.active,
        isNull(businesses.closedAt),
      ),
    ),
);

/** Loads in one query what a booking needs, and throws if the client cannot book the service. */
export async function loadBookingTerms(db, request) {
  const [terms] = await selectBookingTerms(db, request);
  if (!terms) {
    throw new NotFoundError('service', request.serviceId);
  }
  if (terms.isClientBlocked) {
    throw new ApiError(
      403,
      'booking_not_allowed',
      `The caller cannot book business ${terms.businessId}`,
    );
  }
  if (terms.depositCents > 0 && !terms.canReceiveTransfers) {
    throw new ConflictError(
      'deposits_unavailable',
      `business ${terms.businessId} cannot receive transfers`,
    );
  }
  return terms;
}
