import Stripe from 'stripe';

import {VALID_REQUESTS} from './validRequests.js';
import {openApiDocument} from '../../support/contract.js';
import {testServer} from '../../support/testServer.js';
import {createTestJpeg} from '../../support/uploads.js';

const jpeg = await createTestJpeg();

/** Each operation of the OpenAPI document, with its `validRequest`. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(
  ([pathTemplate, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      method: method.toUpperCase(),
      pathTemplate,
      validRequest: {
        token: '@client.token',
        path: {},
        query: {},
        ...VALID_REQUESTS[operation.operationId],
      },
    })),
);

function listNestedFields(value, keys) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [
    {keys, value},
    ...children.flatMap(([key, child]) =>
      listNestedFields(child, [...keys, key]),
    ),
  ];
}

function listBodyPropertyNames({requestBody}) {
  const schema = requestBody?.content['application/json']?.schema ?? {};
  const {properties = {}} = schema.$ref
    ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
  return Object.keys(properties);
}

/** Returns the `keys` that lead to each input of a request, and its valid `value`. */
export function listFields(operation) {
  const {parameters, validRequest} = operation;
  const {body} = validRequest;
  return [
    ...parameters.map(({in: location, name}) => ({
      keys: [location, name],
      value: validRequest[location][name],
    })),
    ...(body ? [{keys: ['body'], value: body}] : []),
    ...listBodyPropertyNames(operation).flatMap(name =>
      listNestedFields(body[name], ['body', name]),
    ),
  ];
}

export function setField(request, keys, value) {
  const parent = keys
    .slice(0, -1)
    .reduce((object, key) => object[key], request);
  parent[keys.at(-1)] = value;
}

function formatParameter(value = '') {
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

function encodeBody({requestBody, validRequest}, body) {
  if (requestBody?.content['multipart/form-data']) {
    const form = new FormData();
    form.append('file', new Blob([jpeg]), 'photo.jpg');
    return {body: form};
  }
  return {
    body: JSON.stringify(body),
    headers: validRequest.body && {
      'Content-Type': 'application/json',
      // Only the webhook reads it, and it matches only the valid body.
      'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({
        payload: JSON.stringify(validRequest.body),
        secret: testServer.dependencies.config.stripe.webhookSecret,
      }),
    },
  };
}

/** Sends `request` to the test server and returns `{status, text}`. */
export async function callOperation(operation, request) {
  const {token, path, query} = request;
  const pathname = operation.pathTemplate.replace(/{(\w+)}/g, (match, name) =>
    encodeURIComponent(formatParameter(path[name])),
  );
  const queryString = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, formatParameter(value)]),
  );
  const {body, headers} = encodeBody(operation, request.body);
  const response = await fetch(`${testServer.url}${pathname}?${queryString}`, {
    method: operation.method,
    redirect: 'manual',
    body,
    headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})},
  });
  return {status: response.status, text: await response.text()};
}
