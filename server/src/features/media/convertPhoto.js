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

// A photo that is decoded whole takes up to 7 bytes a pixel, 10 with 16-bit
// samples and 19 as AVIF. These limits keep each at about 180 MB or less.
const MAX_BUFFERED_PIXELS = 25_000_000;
const MAX_BUFFERED_16_BIT_PIXELS = 12_600_000;
const MAX_AVIF_PIXELS = 8_500_000;
const MAX_PARALLEL_FRACTION_OF_LIMIT = 1 / 8;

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

// Large photos are decoded one at a time, which bounds the process's memory.
function readPixelsSerially(source) {
  const read = lastSerialRead.then(() => readPixels(source));
  lastSerialRead = Promise.allSettled([read]).then(() => {});
  return read;
}

// Only baseline JPEG and non-interlaced PNG are decoded a few rows at a time.
function getMaxPixels({format, isProgressive, depth}) {
  if (['jpeg', 'png'].includes(format) && !isProgressive) {
    return LIMITS.maxPhotoPixels;
  }
  if (format === 'heif') {
    return MAX_AVIF_PIXELS;
  }
  return depth === 'ushort' ? MAX_BUFFERED_16_BIT_PIXELS : MAX_BUFFERED_PIXELS;
}

async function decodePhoto(source) {
  const metadata = await sharp(source, INPUT_OPTIONS)
    .metadata()
    .catch(throwUnsupportedPhoto);
  const {width, height} = metadata;
  const maxPixels = getMaxPixels(metadata);
  const pixelCount = width * height;
  if (pixelCount > maxPixels) {
    throw new MediaLimitError(
      'photo_too_large',
      `file (${width}x${height}) exceeds the ${maxPixels} pixels allowed for its encoding`,
    );
  }
  return pixelCount > maxPixels * MAX_PARALLEL_FRACTION_OF_LIMIT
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
