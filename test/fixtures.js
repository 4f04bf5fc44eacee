import {randomUUID} from 'node:crypto';

import {openApiDocument} from './contract';

const STRING_BY_FORMAT = {
  'date-time': '2027-01-14T19:00:00.000Z',
  date: '2027-01-14',
  uri: 'https://api.preen.example/file',
};
const STRING_BY_PROPERTY = {currency: 'USD', timezone: 'America/New_York'};

function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
    );
  }
  if (schema.allOf) {
    const parts = schema.allOf.map(resolveSchema);
    return {
      ...parts[0],
      properties: Object.assign({}, ...parts.map(part => part.properties)),
      required: parts.flatMap(part => part.required ?? []),
    };
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return {
      ...resolveSchema(variants[0]),
      isNullable: variants.some(variant => variant.type === 'null'),
    };
  }
  const types = [schema.type].flat();
  return {...schema, type: types[0], isNullable: types.includes('null')};
}

function buildObject(
  {properties = {}, required = [], additionalProperties},
  overrides = {},
) {
  const names = [...new Set([...required, ...Object.keys(overrides)])];
  return Object.fromEntries(
    names.map(name => {
      const propertySchema = properties[name] ?? additionalProperties;
      if (!propertySchema) {
        throw new Error(
          `Property ${name} is not in the schema, which has ${Object.keys(properties)}`,
        );
      }
      return [name, buildValue(propertySchema, overrides[name], name)];
    }),
  );
}

function buildValue(unresolvedSchema, override, propertyName) {
  const schema = resolveSchema(unresolvedSchema);
  if (override === null || (override === undefined && schema.isNullable)) {
    return null;
  }
  switch (schema.type) {
    case 'object':
      return buildObject(schema, override);
    case 'array':
      return (override ?? (propertyName === 'categories' ? ['hair'] : [])).map(
        item => buildValue(schema.items, item),
      );
    case 'string': {
      const formattedValue =
        schema.format === 'uuid'
          ? randomUUID()
          : STRING_BY_FORMAT[schema.format];
      return (
        override ??
        STRING_BY_PROPERTY[propertyName] ??
        schema.enum?.[0] ??
        formattedValue ??
        propertyName
      );
    }
    case 'boolean':
      return override ?? false;
    default:
      return override ?? 0;
  }
}

/**
 * Builds the smallest valid value of an openapi.json schema, with `overrides`
 * merged in at any depth. Throws for a property that the schema lacks.
 */
export function buildFixture(schemaName, overrides = {}) {
  return buildValue({$ref: schemaName}, overrides);
}

export function buildPage(items, nextCursor = null) {
  return {items, nextCursor};
}
