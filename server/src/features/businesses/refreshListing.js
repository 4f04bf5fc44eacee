import {and, eq, min} from 'drizzle-orm';

import {lockBusiness} from './businessAccess.js';
import {businesses, services} from '../../db/schema/businesses.js';

export function hasOpeningHours(hours) {
  return Object.values(hours).some(intervals => intervals.length > 0);
}

/** Call it in every transaction that changes hours, services or closedAt. */
export async function refreshListing(tx, businessId) {
  const {hours, closedAt} = await lockBusiness(tx, businessId);
  const [{minPriceCents}] = await tx
    .select({minPriceCents: min(services.priceCents)})
    .from(services)
    .where(and(eq(services.businessId, businessId), eq(services.active, true)));

  const isListed =
    !closedAt && hasOpeningHours(hours) && minPriceCents !== null;
  await tx
    .update(businesses)
    .set({isListed, minPriceCents})
    .where(eq(businesses.id, businessId));
}
