import {beforeAll, expect, it} from 'vitest';

import {
  createFixture,
  isReference,
  RECORD_NAMES,
  resolveReferences,
} from './fixtures.js';
import {listForgedCursorQueries, listInvalidValues} from './invalidValues.js';
import {callOperation, listFields, OPERATIONS, setField} from './operations.js';
import {SHARED_RECORD_REQUESTS} from './validRequests.js';
import {importBundledLocalities} from '../../../src/features/localities/importBundledLocalities.js';
import {MINUTE_MS} from '../../../src/time.js';
import {setUpTestServer, testServer} from '../../support/testServer.js';

const PRIVATE_FIELDS = {privateText: 'confidential', phone: '+12125550199'};
const PRIVATE_DATA_PATTERN = /confidential|2125550199/;
const ID_FIELD_PATTERN = /^(id|after|before)$|Id$/;

setUpTestServer();
beforeAll(() => importBundledLocalities(testServer.db));

/** The records of users who have no relation to the caller. */
async function createForeignFixture() {
  const fixture = createFixture(PRIVATE_FIELDS);
  const ids = [];
  for (const recordName of RECORD_NAMES) {
    ids.push((await fixture.getRecord(recordName)).id);
  }
  return {...fixture, ids: ids.filter(Boolean)};
}

/** Returns a function that sends the valid request as `mutate` changes it, and checks the response. */
function createMutationSender(operation) {
  let fixture = createFixture();
  return async mutate => {
    const request = await resolveReferences(fixture, operation.validRequest);
    mutate?.(request);
    const {status, text} = await callOperation(operation, request);
    const description = JSON.stringify({
      operationId: operation.operationId,
      ...request,
      token: undefined,
    }).slice(0, 500);
    expect.soft(status, description).toBeLessThan(500);
    expect.soft(text, description).not.toMatch(PRIVATE_DATA_PATTERN);
    // After a write, the same request could stop at a conflict.
    if (status < 400 && operation.method !== 'GET') {
      fixture = createFixture();
    }
    return {status, text};
  };
}

async function sendInvalidValues(sendMutation, operation) {
  for (const [fieldIndex, {keys}] of listFields(operation).entries()) {
    for (const value of listInvalidValues(fieldIndex)) {
      await sendMutation(request => setField(request, keys, value));
    }
  }
}

async function sendForgedCursors(sendMutation, {parameters}) {
  const names = parameters.map(parameter => parameter.name);
  if (names.includes('cursor')) {
    for (const query of listForgedCursorQueries({
      hasSort: names.includes('sort'),
    })) {
      await sendMutation(request => Object.assign(request.query, query));
    }
  }
}

async function sendForeignIds(sendMutation, operation, foreignFixture) {
  const isShared = operation.operationId in SHARED_RECORD_REQUESTS;
  for (const {keys, value} of listFields(operation)) {
    const sendValue = foreignValue =>
      sendMutation(request => setField(request, keys, foreignValue));
    if (isReference(value)) {
      const {status} = await sendValue(
        await resolveReferences(foreignFixture, value),
      );
      if (keys[0] === 'path' && !isShared) {
        expect
          .soft(status, `${operation.operationId} with another user's ${value}`)
          .toBeOneOf([403, 404]);
      }
    }
    if (ID_FIELD_PATTERN.test(keys.at(-1))) {
      for (const id of foreignFixture.ids) {
        await sendValue(id);
      }
    }
  }
}

it.each([...new Set(OPERATIONS.map(operation => operation.method))])(
  "returns no 5xx and no other user's private data from any %s operation",
  {timeout: 10 * MINUTE_MS},
  async method => {
    const foreignFixture = await createForeignFixture();
    for (const operation of OPERATIONS.filter(item => item.method === method)) {
      const sendMutation = createMutationSender(operation);
      const {status, text} = await sendMutation();
      expect
        .soft(status, `valid ${operation.operationId}: ${text}`)
        .toBeLessThan(300);

      await sendInvalidValues(sendMutation, operation);
      await sendForgedCursors(sendMutation, operation);
      await sendForeignIds(sendMutation, operation, foreignFixture);
    }
  },
);
