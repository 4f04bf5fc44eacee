import {eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {services} from '../../db/schema/businesses.js';

const staffUserIdsSql = sql`to_json(array(
  select member.user_id
  from team_member_services as assignment
  join team_members as member on member.id = assignment.team_member_id
  join users on users.id = member.user_id
  where assignment.service_id = services.id
    and member.status = 'active' and users.suspended_at is null
  order by member.created_at, member.id
))`;

const selectServices = definePreparedQuery('select_business_services', db =>
  db
    .select({
      id: services.id,
      businessId: services.businessId,
      name: services.name,
      durationMin: services.durationMin,
      priceCents: services.priceCents,
      currency: services.currency,
      depositCents: services.depositCents,
      active: services.active,
      staffUserIds: staffUserIdsSql,
    })
    .from(services)
    .where(eq(services.businessId, sql.placeholder('businessId')))
    .orderBy(services.createdAt, services.id),
);

/** Returns the business's active and inactive services, oldest first, as in serviceSchema. */
export function listServices(db, businessId) {
  return selectServices(db, {businessId});
}
