import {
  calculateOffsetKm,
  getKmPerLongitudeDegree,
  KM_PER_LATITUDE_DEGREE,
  normalizeLongitude,
} from '../../../src/platform/mapGeometry';

const MAX_LATITUDE = 85;

/** Converts between coordinates and the pixels of a view that shows `area`. */
export function createProjection(area, {width, height}) {
  const pixelsPerKm = Math.min(width, height) / (2 * area.radiusKm);
  return {
    width,
    height,
    pixelsPerKm,
    center: area,

    getPoint(position) {
      const {eastKm, northKm} = calculateOffsetKm(area, position);
      return {
        x: width / 2 + eastKm * pixelsPerKm,
        y: height / 2 - northKm * pixelsPerKm,
      };
    },

    getPosition({x, y}) {
      const eastKm = (x - width / 2) / pixelsPerKm;
      const northKm = (height / 2 - y) / pixelsPerKm;
      const lat = area.lat + northKm / KM_PER_LATITUDE_DEGREE;
      return {
        lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
        lng: normalizeLongitude(
          area.lng + eastKm / getKmPerLongitudeDegree(area.lat),
        ),
      };
    },
  };
}
