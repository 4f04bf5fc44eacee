import {setMaxListeners} from 'node:events';
import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {finished, pipeline} from 'node:stream/promises';

import {Busboy} from '@fastify/busboy';

import {detectMediaType, SIGNATURE_BYTE_COUNT} from './detectMediaType.js';
import {
  classifyParseError,
  MediaLimitError,
  UnsupportedMediaError,
} from './errors.js';
import {ValidationError} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';

const MAX_BYTES_BY_TYPE = {
  photo: LIMITS.maxPhotoBytes,
  video: LIMITS.maxVideoBytes,
};

function requireMediaType(signature, purpose) {
  const type = detectMediaType(signature);
  if (!type) {
    throw new UnsupportedMediaError(
      'file must be JPEG, PNG, WebP, GIF, AVIF, MP4 or QuickTime',
    );
  }
  if (type === 'video' && purpose !== 'post') {
    throw new UnsupportedMediaError(
      `file must be a photo for purpose ${purpose}`,
    );
  }
  return type;
}

function assertWithinLimit(type, byteCount) {
  if (byteCount > MAX_BYTES_BY_TYPE[type]) {
    throw new MediaLimitError(
      `${type}_too_large`,
      `file exceeds ${MAX_BYTES_BY_TYPE[type]} bytes`,
    );
  }
}

async function writeUpload(stream, {filePath, purpose, signal}) {
  let signature = Buffer.alloc(0);

  async function* validateChunks(chunks) {
    let byteCount = 0;
    for await (const chunk of chunks) {
      if (byteCount < SIGNATURE_BYTE_COUNT) {
        signature = Buffer.concat([signature, chunk]);
      }
      byteCount += chunk.length;
      if (byteCount >= SIGNATURE_BYTE_COUNT) {
        assertWithinLimit(requireMediaType(signature, purpose), byteCount);
      }
      yield chunk;
    }
  }

  await pipeline(stream, validateChunks, createWriteStream(filePath), {signal});
  return {filePath, type: requireMediaType(signature, purpose)};
}

/** Calls `onFile` with the stream of each `file` field, and rejects as soon as one call does. */
function parseMultipartBody(request, signal, onFile) {
  return new Promise((resolve, reject) => {
    const parser = new Busboy({
      headers: request.headers,
      isPartAFile: fieldName => fieldName === 'file',
      limits: {files: LIMITS.maxPostPhotoCount, fields: 0},
    });
    parser.on('file', (fieldName, stream) => onFile(stream).catch(reject));
    parser.on('filesLimit', () =>
      reject(
        new ValidationError(
          {file: 'too_big'},
          `body must have at most ${LIMITS.maxPostPhotoCount} file fields`,
        ),
      ),
    );
    parser.on('error', reject);
    parser.on('finish', resolve);
    finished(request).catch(reject);
    request.pipe(parser);
    signal.addEventListener('abort', () => request.unpipe(parser));
  });
}

/**
 * Streams the `file` fields of `request`, an IncomingMessage, into `directory`
 * and returns `{filePath, type}` for each. No write continues after a rejection.
 */
export async function receiveFiles(request, {directory, purpose}) {
  const abortController = new AbortController();
  const {signal} = abortController;
  setMaxListeners(0, signal);
  const writes = [];
  try {
    await parseMultipartBody(request, signal, stream => {
      const filePath = path.join(directory, String(writes.length));
      writes.push(writeUpload(stream, {filePath, purpose, signal}));
      return writes.at(-1);
    });
    return await Promise.all(writes);
  } catch (error) {
    abortController.abort();
    await Promise.allSettled(writes);
    throw classifyParseError(
      error,
      new ValidationError(
        {body: 'invalid_multipart'},
        'body must be complete multipart/form-data',
      ),
    );
  }
}
