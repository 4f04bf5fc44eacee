import {finished} from 'node:stream';

import {createErrorHandler} from '../../http/errorHandler.js';
import {LIMITS} from '../../limits.js';

const MAX_DISCARDED_BYTES = 5 * LIMITS.maxVideoBytes;

function discardBody(request) {
  return new Promise(resolve => {
    let byteCount = 0;
    request.on('data', chunk => {
      byteCount += chunk.length;
      if (byteCount > MAX_DISCARDED_BYTES) {
        resolve();
      }
    });
    finished(request, resolve);
    request.resume();
  });
}

/**
 * Sends `error` at once, and keeps the response open while it discards the rest
 * of the request. Phones read a response only after writing their whole body,
 * and an ended response would reset the connection before then.
 */
export async function rejectUpload({logger}, {context, error}) {
  const errorResponse = createErrorHandler(logger)(error, context);
  const body = Buffer.from(await errorResponse.text());
  const headers = new Headers(errorResponse.headers);
  headers.set('Content-Length', String(body.length));

  async function* generateBody() {
    yield body;
    await discardBody(context.env.incoming);
  }

  return new Response(ReadableStream.from(generateBody()), {
    status: errorResponse.status,
    headers,
  });
}
