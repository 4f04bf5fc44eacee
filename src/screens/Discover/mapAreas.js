import LIMITS from '../../api/limits.json';
import {
  calculateOffsetKm,
  estimateDistanceKm,
  KM_PER_LATITUDE_DEGREE,
} from '../../platform/mapGeometry';

const FRAMED_BUSINESS_COUNT = 9;
const FRAME_MARGIN_FACTOR = 1.15;
const MIN_FRAME_RADIUS_KM = 0.5;
// From the circle that a portrait map shows whole to one that covers its corners.
const CORNER_RADIUS_FACTOR = 1.8;

/** The area around the search's location that shows the nearest of `businesses`, which are sorted by distance. */
export function calculateResultsArea(
  {location: {lat, lng}, radiusKm},
  businesses,
) {
  const furthestBusiness = businesses.slice(0, FRAMED_BUSINESS_COUNT).at(-1);
  const distanceKm = furthestBusiness?.distanceKm ?? radiusKm;
  return {
    lat,
    lng,
    radiusKm: Math.max(MIN_FRAME_RADIUS_KM, distanceKm * FRAME_MARGIN_FACTOR),
  };
}

/** The filters that search all of a visible `area`. They never narrow the user's own `radiusKm`. */
export function buildAreaFilters(area, radiusKm) {
  const visibleRadiusKm = Math.ceil(area.radiusKm * CORNER_RADIUS_FACTOR);
  return {
    location: {source: 'map', lat: area.lat, lng: area.lng},
    radiusKm: Math.min(LIMITS.maxRadiusKm, Math.max(radiusKm, visibleRadiusKm)),
  };
}

export function isInArea(area, position) {
  return estimateDistanceKm(area, position) <= area.radiusKm;
}

export function calculateKmPerPoint(radiusKm, mapSize) {
  return (2 * radiusKm) / Math.min(mapSize.width, mapSize.height);
}

/** Moves `area` south until `position` is at most `maxY` from the top of a map of `mapSize`. */
export function calculateRevealingArea(area, position, {mapSize, maxY}) {
  const kmPerPoint = calculateKmPerPoint(area.radiusKm, mapSize);
  const minNorthKm = (mapSize.height / 2 - maxY) * kmPerPoint;
  const shiftKm = Math.max(
    0,
    minNorthKm - calculateOffsetKm(area, position).northKm,
  );
  return {...area, lat: area.lat - shiftKm / KM_PER_LATITUDE_DEGREE};
}
