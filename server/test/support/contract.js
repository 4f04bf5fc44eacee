import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

import {createApp} from '../../src/app.js';
import {buildOpenApiDocument} from '../../src/http/openApi.js';

// Closing each object makes an undeclared field, such as a leaked column, fail.
function closeObjectSchema(key, value) {
  return value?.type === 'object' && value.properties
    ? {additionalProperties: false, ...value}
    : value;
}

export const openApiDocument = buildOpenApiDocument(createApp({}));

const ajv = addFormats(new Ajv({strict: false}));
ajv.addSchema(
  JSON.parse(JSON.stringify(openApiDocument), closeObjectSchema),
  'openapi',
);

function findPathTemplate(method, pathname) {
  return Object.keys(openApiDocument.paths).find(
    template =>
      openApiDocument.paths[template][method] &&
      new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Throws unless the JSON response matches its operation in the OpenAPI document. */
export function assertMatchesContract({method, pathname, status, body}) {
  const template = findPathTemplate(method, pathname);
  if (!template) {
    return;
  }
  const pathPointer = encodeURIComponent(template.replaceAll('/', '~1'));
  const responseKey = status < 400 ? status : 'default';
  const validateBody = ajv.getSchema(
    `openapi#/paths/${pathPointer}/${method}/responses/${responseKey}/content/application~1json/schema`,
  );
  if (!validateBody?.(body)) {
    throw new Error(
      `${method} ${template} (${status}) violates the contract: ${JSON.stringify(validateBody?.errors)}`,
    );
  }
}
