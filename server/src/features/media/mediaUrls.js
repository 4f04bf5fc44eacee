import {timingSafeEqual} from 'node:crypto';

import {computeKeyedHash} from '../../hashing.js';
import {HOUR_MS} from '../../time.js';

const SIGNATURE_INTERVAL_MS = 12 * HOUR_MS;

/**
 * Returns the public URL of a post or profile photo, or null without a `key`.
 * @param {'thumbnail' | 'feed' | 'full'} size
 */
export function buildPhotoUrl(config, key, size) {
  return key ? `${config.publicUrl}/media/${key}/${size}.jpg` : null;
}

/** Returns the URL of each size, as in photoUrlsSchema, or null without a `key`. */
export function buildPhotoUrls(config, key) {
  if (!key) {
    return null;
  }
  return {
    thumbnail: buildPhotoUrl(config, key, 'thumbnail'),
    feed: buildPhotoUrl(config, key, 'feed'),
    full: buildPhotoUrl(config, key, 'full'),
  };
}

export function buildVideoUrl(config, key) {
  return `${config.publicUrl}/media/${key}/video.mp4`;
}

function computeSignature(config, key, expires) {
  return computeKeyedHash(config, `media:${key}:${expires}`);
}

/**
 * Like buildPhotoUrls, for a message image. The URLs stay the same for 12 hours,
 * so that phones can cache the image, and are valid for 12 to 24 hours.
 */
export function buildSignedPhotoUrls(config, key) {
  if (!key) {
    return null;
  }
  const intervalIndex = Math.floor(Date.now() / SIGNATURE_INTERVAL_MS);
  const expires = (intervalIndex + 2) * SIGNATURE_INTERVAL_MS;
  const signature = computeSignature(config, key, expires);
  const buildUrl = size =>
    `${config.publicUrl}/media/private/${key}/${size}.jpg?expires=${expires}&signature=${signature}`;
  return {
    thumbnail: buildUrl('thumbnail'),
    feed: buildUrl('feed'),
    full: buildUrl('full'),
  };
}

export function isSignatureValid(config, {key, expires, signature = ''}) {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(computeSignature(config, key, expires));
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    Date.now() < Number(expires)
  );
}
