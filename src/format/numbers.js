import {getFormatter} from './locale';

export function formatNumber(value, fractionDigits = 0) {
  return getFormatter(Intl.NumberFormat, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(value);
}

/** "1 review", "2,310 reviews". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceKm) {
  return `${formatNumber(Math.max(distanceKm, 0.1), distanceKm < 10 ? 1 : 0)} km`;
}

export function formatRating(rating) {
  return formatNumber(rating, 1);
}
