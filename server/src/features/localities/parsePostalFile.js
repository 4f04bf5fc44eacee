import {z} from 'zod';

import {buildPostcodeRow} from './localityRows.js';
import {coordinateQuerySchema} from './schemas.js';
import {countryCodeSchema} from '../../http/schemas.js';

// The optional twelfth column is the accuracy.
const COLUMN_COUNTS = [11, 12];
const COLUMN_INDEXES = {
  countryCode: 0,
  postcode: 1,
  name: 2,
  region: 3,
  regionCode: 4,
  lat: 9,
  lng: 10,
};

const optionalTextSchema = z.string().transform(text => text || null);
const recordSchema = coordinateQuerySchema.extend({
  countryCode: countryCodeSchema,
  postcode: z.string().regex(/^[\p{L}\d][^,.]*$/u),
  name: z.string(),
  region: optionalTextSchema,
  regionCode: optionalTextSchema,
});

class PostalFileError extends Error {
  constructor(lineNumber, message) {
    super(`line ${lineNumber}: ${message}`);
  }
}

// A spreadsheet quotes a value that contains a comma or a quotation mark.
function unquoteValue(value) {
  return value.replace(/^"(.*)"$/, (_, text) => text.replaceAll('""', '"'));
}

function listDataLines(fileText) {
  const lines = fileText
    .normalize()
    .split(/\r\n?|\n/)
    .map((text, index) => ({text, lineNumber: index + 1}))
    .filter(({text}) => text.trim());
  // An extra tab on only some lines may be inside a value, and stays an error.
  return lines.every(({text}) => text.endsWith('\t'))
    ? lines.map(line => ({...line, text: line.text.slice(0, -1)}))
    : lines;
}

function splitLine({text, lineNumber}) {
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new PostalFileError(lineNumber, 'the encoding must be UTF-8');
  }
  const values = text.split('\t').map(value => unquoteValue(value.trim()));
  if (!COLUMN_COUNTS.includes(values.length)) {
    throw new PostalFileError(
      lineNumber,
      `expected ${COLUMN_COUNTS.join(' or ')} tab-separated columns, found ${values.length}`,
    );
  }
  const fields = Object.fromEntries(
    Object.entries(COLUMN_INDEXES).map(([key, index]) => [key, values[index]]),
  );
  return {fields, lineNumber};
}

function parseRecord({fields, lineNumber}) {
  const result = recordSchema.safeParse(fields);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new PostalFileError(
      lineNumber,
      `${path[0]} ("${fields[path[0]]}") is invalid. ${message}`,
    );
  }
  return {...result.data, lineNumber};
}

// A spreadsheet rewrites 01067 as 1067, which no user would type.
function assertLeadingZerosKept(records) {
  const numericRecords = records.filter(({postcode}) => /^\d+$/.test(postcode));
  if (numericRecords.some(({postcode}) => postcode.startsWith('0'))) {
    return;
  }
  const digitCount = Math.max(
    ...new Set(numericRecords.map(({postcode}) => postcode.length)),
  );
  const shortRecord = numericRecords.find(
    ({postcode}) => postcode.length < digitCount,
  );
  if (shortRecord) {
    throw new PostalFileError(
      shortRecord.lineNumber,
      `postcode ("${shortRecord.postcode}") has fewer than ${digitCount} digits; restore its leading zeros`,
    );
  }
}

/**
 * Parses the text of a GeoNames postal file into localities `rows`. GeoNames
 * leaves some records without a name or coordinates; those are skipped.
 */
export function parsePostalFile(fileText) {
  const lines = listDataLines(fileText).map(splitLine);
  const records = lines
    .filter(({fields}) => fields.name && (fields.lat || fields.lng))
    .map(parseRecord);
  if (records.length === 0) {
    throw new PostalFileError(
      1,
      'expected a postcode with a name and coordinates',
    );
  }
  const countryCodes = [...new Set(records.map(record => record.countryCode))];
  for (const countryCode of countryCodes) {
    assertLeadingZerosKept(
      records.filter(record => record.countryCode === countryCode),
    );
  }
  return {
    rows: records.map(({lineNumber, ...fields}) => buildPostcodeRow(fields)),
    countryCodes,
    skippedCount: lines.length - records.length,
  };
}
