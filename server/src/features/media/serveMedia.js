import {addAbortSignal} from 'node:stream';

import {parseByteRange} from './byteRanges.js';
import {isSignatureValid} from './mediaUrls.js';
import {buildStorageName, VIDEO_FILE_NAME} from './storageNames.js';
import {ApiError, NotFoundError} from '../../http/errors.js';
import {SECOND_MS} from '../../time.js';

// A file never changes. s-maxage bounds how long a CDN serves a deleted one.
const PUBLIC_CACHE_CONTROL =
  'public, max-age=31536000, s-maxage=86400, immutable';

function requireFound(value, key) {
  if (value === null) {
    throw new NotFoundError('media', key);
  }
  return value;
}

/** Returns the range that the request asks for, if any, and sets Content-Range. */
function selectRange(context, fileSize) {
  const range = parseByteRange(context.req.header('Range'), fileSize);
  if (!range) {
    return undefined;
  }
  if (range.start > range.end) {
    context.header('Content-Range', `bytes */${fileSize}`);
    throw new ApiError(
      416,
      'range_not_satisfiable',
      `Range is outside the file's ${fileSize} bytes`,
    );
  }
  context.header(
    'Content-Range',
    `bytes ${range.start}-${range.end}/${fileSize}`,
  );
  return range;
}

function createResponseBody({logger}, context, readable) {
  // The signal closes the file if the client disconnects before the first read.
  readable.on('error', error => logger.debug({error}, 'Download ended early'));
  return ReadableStream.from(addAbortSignal(context.req.raw.signal, readable));
}

async function serveFile(dependencies, {context, cacheControl, ...file}) {
  const {storage} = dependencies;
  const name = buildStorageName(file);
  const getFileSize = async () =>
    requireFound(await storage.getFileSize(name), file.key);
  const buildHeaders = contentLength => ({
    'Content-Type':
      file.fileName === VIDEO_FILE_NAME ? 'video/mp4' : 'image/jpeg',
    'Content-Length': String(contentLength),
    'Cache-Control': cacheControl,
    'Accept-Ranges': 'bytes',
    'X-Content-Type-Options': 'nosniff',
  });

  if (context.req.method === 'HEAD') {
    return context.body(null, 200, buildHeaders(await getFileSize()));
  }
  const range = context.req.header('Range')
    ? selectRange(context, await getFileSize())
    : undefined;
  const {body, size} = requireFound(
    await storage.readFile(name, range),
    file.key,
  );
  return context.body(
    createResponseBody(dependencies, context, body),
    range ? 206 : 200,
    buildHeaders(size),
  );
}

export function servePublicMedia(dependencies, {context, key, fileName}) {
  return serveFile(dependencies, {
    context,
    key,
    fileName,
    cacheControl: PUBLIC_CACHE_CONTROL,
  });
}

export function servePrivateMedia(
  dependencies,
  {context, key, fileName, expires, signature},
) {
  if (!isSignatureValid(dependencies.config, {key, expires, signature})) {
    throw new NotFoundError('media', key);
  }
  const maxAgeSeconds = Math.floor((Number(expires) - Date.now()) / SECOND_MS);
  return serveFile(dependencies, {
    context,
    key,
    fileName,
    isPrivate: true,
    cacheControl: `private, max-age=${maxAgeSeconds}, immutable`,
  });
}
