import {AxiosError} from 'axios';

import {listContractViolations, openApiDocument} from './contract';
import {apiClient} from '../src/api/client';

let mockedRoutes = [];
let contractViolations = [];

class MockFailure {
  constructor(properties) {
    Object.assign(this, properties);
  }
}

export function buildErrorResponse(status, code, details) {
  return new MockFailure({
    response: {status, data: {error: {code, message: code, ...details}}},
  });
}

export function buildFieldErrorResponse(fields) {
  return buildErrorResponse(422, 'invalid_input', {fields});
}

export const NETWORK_FAILURE = new MockFailure({code: AxiosError.ERR_NETWORK});
export const TIMEOUT_FAILURE = new MockFailure({code: AxiosError.ECONNABORTED});

/**
 * Answers `operation`, such as 'GET /bookings/{id}', with `response` or with
 * `response({path, query, body})`. Returns the Jest mock of those calls. Request
 * and response bodies that violate openapi.json fail the test. A request that
 * has no mock stays pending.
 */
export function mockRoute(operation, response) {
  const [method, template] = operation.split(' ');
  const definition = openApiDocument.paths[template]?.[method.toLowerCase()];
  if (!definition) {
    throw new Error(`${operation} is not in openapi.json`);
  }
  const handleRequest = jest.fn(
    typeof response === 'function' ? response : () => response,
  );
  const pattern = new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`);
  mockedRoutes.unshift({
    method,
    template,
    pattern,
    status: Object.keys(definition.responses)[0],
    handleRequest,
  });
  return handleRequest;
}

apiClient.defaults.adapter = async config => {
  const route = mockedRoutes.find(
    ({method, pattern}) =>
      method === config.method.toUpperCase() && pattern.test(config.url),
  );
  if (!route) {
    return new Promise(() => {});
  }
  const body =
    typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  contractViolations.push(
    ...listContractViolations({
      ...route,
      section: 'requestBody',
      body: body ?? {},
    }),
  );

  const result = await route.handleRequest({
    path: config.url,
    query: config.params,
    body,
  });
  if (result instanceof MockFailure) {
    throw new AxiosError(
      'Request failed',
      result.code,
      config,
      null,
      result.response,
    );
  }
  contractViolations.push(
    ...listContractViolations({
      ...route,
      section: `responses/${route.status}`,
      body: result,
    }),
  );
  return {status: Number(route.status), data: result, headers: {}, config};
};

beforeEach(() => {
  mockedRoutes = [];
  contractViolations = [];
});

afterEach(() => {
  expect(contractViolations).toEqual([]);
});
