import {sql} from 'drizzle-orm';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

const originLat = sql`${sql.placeholder('lat')}::float8`;
const originLng = sql`${sql.placeholder('lng')}::float8`;

/** SQL for the great-circle distance from the placeholders `lat` and `lng` to a row of `table`. */
export function calculateDistanceKm(table) {
  return sql`(${sql.raw(String(EARTH_RADIUS_KM))} * acos(greatest(-1,
    cosd(${table.lat} - ${originLat})
    - cosd(${table.lat}) * cosd(${originLat}) * (1 - cosd(${table.lng} - ${originLng}))
  )))`;
}

/** SQL condition on getAreaParameters' placeholders that an index on (lat, lng) serves. */
export function isInBoundingBox(table) {
  return sql`(${table.lat} between ${sql.placeholder('minLat')} and ${sql.placeholder('maxLat')}
    and ${table.lng} between ${sql.placeholder('minLng')} and ${sql.placeholder('maxLng')})`;
}

export function isWithinRadius(table) {
  return sql`${calculateDistanceKm(table)} <= ${sql.placeholder('radiusKm')}`;
}

/**
 * Values for this module's placeholders. The bounding box of a circle that
 * contains a pole or crosses the 180th meridian spans every longitude.
 */
export function getAreaParameters({lat, lng, radiusKm}) {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angularRadius / RADIANS_PER_DEGREE;
  const lngDelta =
    Math.asin(Math.sin(angularRadius) / Math.cos(lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  const spansAllLongitudes =
    Math.abs(lat) + latDelta >= 90 || Math.abs(lng) + lngDelta >= 180;
  return {
    lat,
    lng,
    radiusKm,
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLng: spansAllLongitudes ? -180 : lng - lngDelta,
    maxLng: spansAllLongitudes ? 180 : lng + lngDelta,
  };
}
