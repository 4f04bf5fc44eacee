import sharp from 'sharp';

import {MediaLimitError, UnsupportedMediaError} from './errors.js';
import {LIMITS} from '../../limits.js';

const JPEG_QUALITY = 82;
const BOUNDS_BY_SIZE = {
  thumbnail: {width: 480, height: 640},
  feed: {width: 1080, height: 1920},
  full: {width: 2048, height: 2048},
};
const RESIZE_OPTIONS = {fit: 'inside', withoutEnlargement: true};
// The default failOn, 'warning', rejects valid JPEGs from some phone cameras.
const INPUT_OPTIONS = {failOn: 'error', limitInputPixels: false};
const MAX_PARALLEL_DECODE_PIXELS = 16_000_000;

let lastSerialRead = Promise.resolve();

// Each photo is read once, so the cache would only retain memory and descriptors.
sharp.cache(false);

function throwUnsupportedPhoto(cause) {
  throw new UnsupportedMediaError('file is not a decodable photo', cause);
}

function readPixels(source) {
  return sharp(source, INPUT_OPTIONS)
    .autoOrient()
    .resize({...BOUNDS_BY_SIZE.full, ...RESIZE_OPTIONS})
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(throwUnsupportedPhoto);
}

// A progressive JPEG or an interlaced PNG is decoded whole, at about 4 bytes a
// pixel, so large photos are decoded one at a time.
function readPixelsSerially(source) {
  const read = lastSerialRead.then(() => readPixels(source));
  lastSerialRead = Promise.allSettled([read]).then(() => {});
  return read;
}

async function decodePhoto(source) {
  const {width, height} = await sharp(source, INPUT_OPTIONS)
    .metadata()
    .catch(throwUnsupportedPhoto);
  const pixelCount = width * height;
  if (pixelCount > LIMITS.maxPhotoPixels) {
    throw new MediaLimitError(
      'photo_too_large',
      `file (${width}x${height}) exceeds ${LIMITS.maxPhotoPixels} pixels`,
    );
  }
  return pixelCount > MAX_PARALLEL_DECODE_PIXELS
    ? readPixelsSerially(source)
    : readPixels(source);
}

/**
 * Encodes `source`, a path or a Buffer, as an upright JPEG in each size. The
 * sizes are made from raw pixels, so no metadata of the source reaches them.
 */
export async function convertPhoto(source) {
  const {data: pixels, info} = await decodePhoto(source);
  const {width, height, channels} = info;
  const files = await Promise.all(
    Object.entries(BOUNDS_BY_SIZE).map(async ([sizeName, bounds]) => {
      const jpeg = await sharp(pixels, {raw: {width, height, channels}})
        .resize({...bounds, ...RESIZE_OPTIONS})
        .jpeg({quality: JPEG_QUALITY})
        .toBuffer();
      return {fileName: `${sizeName}.jpg`, buffer: jpeg};
    }),
  );
  return {type: 'photo', width, height, files};
}
