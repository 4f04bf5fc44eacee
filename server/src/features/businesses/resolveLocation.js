import {isDeepStrictEqual} from 'node:util';

import {ValidationError} from '../../http/errors.js';
import {findNearestLocality} from '../localities/findNearestLocality.js';
import {geocodeAddress} from '../localities/geocodeAddress.js';

/**
 * Returns `{lat, lng, localityName, countryCode, timezone}`. `lat` and `lng`
 * take precedence; without them, `address` must name exactly one locality.
 */
export async function resolveLocation(db, {address, countryCode, lat, lng}) {
  const {locality: addressLocality, candidates} = await geocodeAddress(db, {
    address,
    countryCode,
  });
  const locality =
    lat === undefined
      ? addressLocality
      : await findNearestLocality(db, {...addressLocality, lat, lng});
  if (!locality) {
    throw new ValidationError(
      {
        address:
          candidates.length > 0 ? 'ambiguous_address' : 'unknown_address',
      },
      `address matches ${candidates.length} localities; add a postcode, or lat and lng`,
    );
  }
  return {
    lat: lat ?? locality.lat,
    lng: lng ?? locality.lng,
    localityName: locality.name,
    countryCode: locality.countryCode,
    timezone: locality.timezone,
  };
}

async function haveSameLocality(
  db,
  [firstAddress, secondAddress],
  countryCode,
) {
  const first = await geocodeAddress(db, {address: firstAddress, countryCode});
  const second = await geocodeAddress(db, {
    address: secondAddress,
    countryCode,
  });
  return (
    first.locality !== null &&
    isDeepStrictEqual(first.locality, second.locality)
  );
}

/** Returns the location columns that `changes` alters in `business`. */
export async function resolveLocationChange(db, business, changes) {
  const {
    address = business.address,
    countryCode = business.countryCode,
    lat,
    lng,
  } = changes;
  // Correcting the street or adding a suite number must not reset the map pin or timezone.
  const isSameLocality =
    address === business.address ||
    (await haveSameLocality(db, [business.address, address], countryCode));
  if (isSameLocality && lat === undefined) {
    return {};
  }
  const {timezone, ...location} = await resolveLocation(db, {
    address,
    countryCode,
    lat,
    lng,
  });
  return isSameLocality ? location : {...location, timezone};
}
