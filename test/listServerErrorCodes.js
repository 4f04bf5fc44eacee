import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parseSync, traverse} from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../server/src');
const CODE_PATTERN = /^[a-z_]+$/;
const CODE_PROPERTY_PATTERN = /^code$|Code$/;

/** The name of the class whose `new` or `super` call contains `literalPath`. */
function findConstructorName(literalPath) {
  const callee = literalPath.findParent(
    parent => parent.isNewExpression() || parent.get('callee').isSuper(),
  )?.node.callee;
  return callee?.type === 'Super'
    ? literalPath.findParent(parent => parent.isClass()).node.superClass.name
    : callee?.name;
}

/** The error or field code that a string literal stands for, or null. */
function readErrorCode(literalPath) {
  const {
    node: {value},
    parent,
  } = literalPath;
  if (!CODE_PATTERN.test(value) || parent.type === 'BinaryExpression') {
    return null;
  }
  const constructorName = findConstructorName(literalPath) ?? '';
  if (constructorName === 'UnavailableError') {
    return `${value}_unavailable`;
  }
  // NotFoundError takes the name of an entity.
  const isErrorArgument =
    constructorName.endsWith('Error') && constructorName !== 'NotFoundError';
  return isErrorArgument || CODE_PROPERTY_PATTERN.test(parent.key?.name)
    ? value
    : null;
}

/** The codes in the server's source: arguments of its error classes, and values of `code` properties. */
export function listServerErrorCodes() {
  const codes = new Set();
  const fileNames = readdirSync(SOURCE_DIRECTORY, {recursive: true});
  for (const fileName of fileNames.filter(name => name.endsWith('.js'))) {
    const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    traverse(parseSync(source, {configFile: false}), {
      StringLiteral(literalPath) {
        codes.add(readErrorCode(literalPath));
      },
    });
  }
  return [...codes].filter(Boolean).sort();
}
