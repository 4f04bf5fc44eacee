import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '../server/openapi.json';

const ajv = addFormats(new Ajv({strict: false, validateSchema: false}));
ajv.addSchema(openApiDocument, 'openapi');

export {openApiDocument};

/** Returns the violations of an operation's 'requestBody' or 'responses/<status>' schema. */
export function listContractViolations({method, template, section, body}) {
  const operationPointer = `${encodeURIComponent(template.replaceAll('/', '~1'))}/${method.toLowerCase()}`;
  const validateBody = ajv.getSchema(
    `openapi#/paths/${operationPointer}/${section}/content/application~1json/schema`,
  );
  if (!validateBody || validateBody(body)) {
    return [];
  }
  return [
    `${method} ${template} ${section}: ${ajv.errorsText(validateBody.errors)}`,
  ];
}
