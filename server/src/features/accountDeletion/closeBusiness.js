import {and, eq, isNotNull} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {blocks} from '../../db/schema/blocks.js';
import {businesses, services, teamMembers} from '../../db/schema/businesses.js';
import {reviews} from '../../db/schema/reviews.js';
import {refreshListing} from '../businesses/refreshListing.js';

const ANONYMOUS_BUSINESS_NAME = 'Closed business';
const ANONYMOUS_GUEST_NAME = 'Guest';

function normalizeWords(text) {
  const words = text
    .normalize()
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return ` ${words?.join(' ') ?? text} `;
}

/** Clients' histories keep the business's name, unless it contains the owner's. */
function anonymizeBusinessName(businessName, {displayName, handle}) {
  const isNamedAfterOwner = [displayName, handle].some(ownerName =>
    normalizeWords(businessName).includes(normalizeWords(ownerName)),
  );
  return isNamedAfterOwner ? ANONYMOUS_BUSINESS_NAME : businessName;
}

/** Unlists the business, releases its team and erases the owner's and the guests' details. */
export async function closeBusiness(tx, business) {
  const [owner] = await tx
    .select({displayName: users.displayName, handle: users.handle})
    .from(users)
    .where(eq(users.id, business.ownerId));
  const isOfBusiness = table => eq(table.businessId, business.id);

  await tx
    .update(businesses)
    .set({
      closedAt: new Date(),
      name: anonymizeBusinessName(business.name, owner),
      description: null,
      coverKey: null,
      phone: null,
      email: null,
      // The address may be the owner's home.
      address: business.localityName ?? '',
      lat: Math.round(business.lat),
      lng: Math.round(business.lng),
    })
    .where(eq(businesses.id, business.id));
  await tx.update(services).set({active: false}).where(isOfBusiness(services));
  await refreshListing(tx, business.id);

  await tx
    .update(teamMembers)
    .set({status: 'removed'})
    .where(isOfBusiness(teamMembers));
  await tx.delete(blocks).where(isOfBusiness(blocks));
  await tx
    .update(appointments)
    .set({guestName: ANONYMOUS_GUEST_NAME, guestPhone: null, note: null})
    .where(and(isOfBusiness(appointments), isNotNull(appointments.guestName)));
  await tx
    .update(reviews)
    .set({reply: null})
    .where(and(isOfBusiness(reviews), isNotNull(reviews.reply)));
}
