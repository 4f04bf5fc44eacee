import {and, eq, isNull, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {ValidationError} from '../../http/errors.js';

export const LINKED_SERVICE_COLUMNS = {
  id: services.id,
  name: services.name,
  priceCents: services.priceCents,
  depositCents: services.depositCents,
  currency: services.currency,
  durationMin: services.durationMin,
  businessId: services.businessId,
  businessName: businesses.name,
  timezone: businesses.timezone,
};

const authorId = sql.placeholder('authorId');

// One row a service: the author if they perform it, or else the staff member
// of the author's latest completed appointment.
const linksSql = sql`(
  select distinct on (service_id) service_id, staff_user_id
  from (
    select service_id, user_id as staff_user_id, null as start
    from team_members
    join team_member_services on team_member_id = team_members.id
    where user_id = ${authorId} and status = 'active'
    union all
    select service_id, staff_user_id, start
    from appointments
    where client_user_id = ${authorId} and status = 'completed'
  ) as candidates
  order by service_id, start desc nulls first
) as links`;

const selectLinkableServices = definePreparedQuery(
  'select_linkable_services',
  db =>
    db
      .select({
        ...LINKED_SERVICE_COLUMNS,
        staffUserId: sql`links.staff_user_id`,
      })
      .from(services)
      .innerJoin(linksSql, eq(services.id, sql`links.service_id`))
      .innerJoin(businesses, eq(businesses.id, services.businessId))
      .where(and(services.active, isNull(businesses.closedAt)))
      .orderBy(businesses.name, services.name, services.id),
);

export async function listLinkableServices({db}, {caller}) {
  const items = await selectLinkableServices(db, {authorId: caller.userId});
  return {items, nextCursor: null};
}

/** Returns the staffUserId of a post by the caller that links `serviceId`. */
export async function resolveLinkedStaff(tx, {caller, serviceId}) {
  const linkableServices = await selectLinkableServices(tx, {
    authorId: caller.userId,
  });
  const service = linkableServices.find(({id}) => id === serviceId);
  if (!service) {
    throw new ValidationError(
      {serviceId: 'service_not_linkable'},
      `serviceId (${serviceId}) must be an active service that the caller performs or had in a completed appointment`,
    );
  }
  return service.staffUserId;
}
