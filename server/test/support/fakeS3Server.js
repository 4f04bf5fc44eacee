import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';

function sendError(response, status, code) {
  response.writeHead(status, {'Content-Type': 'application/xml'});
  response.end(`<Error><Code>${code}</Code></Error>`);
}

function sendObject(request, response, object) {
  const range = request.headers.range?.match(/^bytes=(\d+)-(\d+)$/);
  const body = range
    ? object.subarray(Number(range[1]), Number(range[2]) + 1)
    : object;
  response.writeHead(range ? 206 : 200, {'Content-Length': body.length});
  response.end(body);
}

/**
 * Serves S3's PutObject, GetObject, HeadObject and DeleteObject from memory, on
 * loopback. It answers 503 to each request for which `shouldFail` returns true.
 */
export async function startFakeS3Server() {
  const objects = new Map();
  const fake = {objects, shouldFail: () => false};

  const server = createServer(async (request, response) => {
    const [objectPath] = request.url.split('?');
    const body = await buffer(request);
    if (fake.shouldFail(request)) {
      sendError(response, 503, 'ServiceUnavailable');
    } else if (request.method === 'PUT') {
      objects.set(objectPath, body);
      response.end();
    } else if (request.method === 'DELETE') {
      objects.delete(objectPath);
      response.writeHead(204).end();
    } else if (objects.has(objectPath)) {
      sendObject(request, response, objects.get(objectPath));
    } else {
      sendError(response, 404, 'NoSuchKey');
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(fake, {
    environment: {
      S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      S3_BUCKET: 'preen-test',
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test',
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
