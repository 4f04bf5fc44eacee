import {NoSuchKey, NotFound, S3} from '@aws-sdk/client-s3';

import {SECOND_MS} from '../../time.js';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
const INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS;

export function createS3Store({
  bucket,
  region,
  endpoint,
  accessKeyId,
  secretAccessKey,
}) {
  const client = new S3({
    region,
    endpoint,
    credentials: {accessKeyId, secretAccessKey},
    // Stores other than AWS often lack bucket subdomains and trailing checksums.
    forcePathStyle: Boolean(endpoint),
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
      // Each download holds a socket, so the default of 50 would queue uploads.
      httpAgent: {maxSockets: Infinity},
      httpsAgent: {maxSockets: Infinity},
    },
  });
  const locateObject = name => ({Bucket: bucket, Key: name});

  function ignoreMissingObject(error) {
    if (error instanceof NoSuchKey || error instanceof NotFound) {
      return null;
    }
    throw error;
  }

  return {
    async getFileSize(name) {
      const object = await client
        .headObject(locateObject(name))
        .catch(ignoreMissingObject);
      return object && object.ContentLength;
    },

    async writeFile(name, {body, size}) {
      await client.putObject({
        ...locateObject(name),
        Body: body,
        ContentLength: size,
      });
    },

    async readFile(name, range) {
      const object = await client
        .getObject({
          ...locateObject(name),
          Range: range && `bytes=${range.start}-${range.end}`,
        })
        .catch(ignoreMissingObject);
      return object && {body: object.Body, size: object.ContentLength};
    },

    // DeleteObjects needs a checksum header on which stores disagree.
    async deleteFiles(names) {
      await Promise.all(
        names.map(name => client.deleteObject(locateObject(name))),
      );
    },
  };
}
