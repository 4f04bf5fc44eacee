import {eq, getTableColumns, sql} from 'drizzle-orm';
import {parsePhoneNumberWithError} from 'libphonenumber-js';

import {getOpenState} from './openState.js';
import {buildOwnerFields} from './ownerFields.js';
import {calculateRatingAverage} from './ratingAverage.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses} from '../../db/schema/businesses.js';
import {NotFoundError} from '../../http/errors.js';
import {isFollowedBy} from '../follows/followState.js';
import {calculateDistanceKm} from '../localities/distance.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';
import {hasBlocked} from '../safety/userBlockRules.js';
import {listServices} from '../services/listServices.js';
import {listStaff} from '../teams/listStaff.js';
import {serializeUserSummary} from '../users/userSummary.js';

const selectBusiness = definePreparedQuery('select_business_profile', db =>
  db
    .select({
      ...getTableColumns(businesses),
      distanceKm: sql`case when ${sql.placeholder('lat')}::float8 is not null then ${calculateDistanceKm(businesses)} end`,
      isFollowing: isFollowedBy(
        businesses.ownerId,
        sql.placeholder('viewerId'),
      ),
      isViewerBlocked: hasBlocked(
        businesses.ownerId,
        sql.placeholder('viewerId'),
      ),
      isOwnerBlocked: hasBlocked(
        sql.placeholder('viewerId'),
        businesses.ownerId,
      ),
    })
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId'))),
);

function serializePublicFields(config, row) {
  const isClosed = row.closedAt !== null;
  const hours = isClosed ? {} : row.hours;
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    description: row.description,
    categories: row.categories,
    cover: buildPhotoUrls(config, row.coverKey),
    address: row.address,
    localityName: row.localityName,
    countryCode: row.countryCode,
    lat: row.lat,
    lng: row.lng,
    distanceKm: row.distanceKm,
    phone: row.phone,
    formattedPhone:
      row.phone && parsePhoneNumberWithError(row.phone).formatNational(),
    email: row.email,
    timezone: row.timezone,
    currency: row.currency,
    hours,
    openState: getOpenState({hours, timezone: row.timezone}, new Date()),
    minPriceCents: row.minPriceCents,
    ratingAverage: calculateRatingAverage(row),
    ratingCount: row.ratingCount,
    shareUrl: `${config.publicUrl}/b/${row.id}`,
    isListed: row.isListed,
    isClosed,
    isBookable: row.isListed && !row.isViewerBlocked,
    isFollowing: row.isFollowing,
  };
}

/** An unlisted or closed business stays readable, because clients' appointments link to it. */
export async function getBusiness(
  {config, db},
  {caller, businessId, lat = null, lng = null},
) {
  const [[row], services, staff] = await Promise.all([
    selectBusiness(db, {businessId, viewerId: caller.userId, lat, lng}),
    listServices(db, businessId),
    listStaff(db, businessId),
  ]);
  if (!row) {
    throw new NotFoundError('business', businessId);
  }
  const isOwner = row.ownerId === caller.userId;
  return {
    ...serializePublicFields(config, row),
    services: services.filter(({active}) => active || isOwner),
    staff: staff.map(({user}) => serializeUserSummary(config, user)),
    isOwner,
    canContactOwner:
      !isOwner && !row.closedAt && !row.isViewerBlocked && !row.isOwnerBlocked,
    ...(isOwner && buildOwnerFields(row, services)),
  };
}
