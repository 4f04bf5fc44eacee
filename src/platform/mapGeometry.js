/**
 * The largest circle that a map shows whole.
 * @typedef {{lat: number, lng: number, radiusKm: number}} MapArea
 */

export const KM_PER_LATITUDE_DEGREE = 111.2;

export function getKmPerLongitudeDegree(lat) {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Wraps `lng` into [-180, 180). */
export function normalizeLongitude(lng) {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** The equirectangular offset of `point` from `origin`, accurate over a city. */
export function calculateOffsetKm(origin, point) {
  return {
    eastKm:
      normalizeLongitude(point.lng - origin.lng) *
      getKmPerLongitudeDegree(origin.lat),
    northKm: (point.lat - origin.lat) * KM_PER_LATITUDE_DEGREE,
  };
}

export function estimateDistanceKm(origin, point) {
  const {eastKm, northKm} = calculateOffsetKm(origin, point);
  return Math.hypot(eastKm, northKm);
}
