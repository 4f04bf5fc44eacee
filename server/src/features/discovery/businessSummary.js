import {businesses} from '../../db/schema/businesses.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';

export const BUSINESS_SUMMARY_COLUMNS = {
  id: businesses.id,
  name: businesses.name,
  categories: businesses.categories,
  localityName: businesses.localityName,
  coverKey: businesses.coverKey,
};

/**
 * Serializes `rows` in the order of `nearbyRows`, adding each one's distanceKm.
 * A business that was unlisted between the two queries may have no row.
 */
export function serializeNearbyBusinesses(config, nearbyRows, rows) {
  return nearbyRows.flatMap(({id, distanceKm}) =>
    rows
      .filter(row => row.id === id)
      .map(({coverKey, ...columns}) => ({
        ...columns,
        cover: buildPhotoUrls(config, coverKey),
        distanceKm,
      })),
  );
}
