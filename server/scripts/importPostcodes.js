import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {connectDatabase} from '../src/db/connection.js';
import {unwrapQueryError} from '../src/db/errors.js';
import {parsePostalFile} from '../src/features/localities/parsePostalFile.js';
import {replacePostcodes} from '../src/features/localities/replacePostcodes.js';
import {createLogger} from '../src/logger.js';

const USAGE = `Usage: DATABASE_URL=<url> npm run import:postcodes -- <file>

<file> is an unzipped postal file from download.geonames.org/export/zip, such as
DE.txt. It replaces the postcodes of each country that it contains.`;

async function importFile(filePath, databaseUrl) {
  const {rows, countryCodes, skippedCount} = parsePostalFile(
    await readFile(filePath, 'utf8'),
  );
  const db = connectDatabase({databaseUrl}, createLogger('warn'));
  try {
    await replacePostcodes(db, {countryCodes, rows});
  } finally {
    await db.$client.end();
  }
  console.log(
    `Imported ${rows.length} postcodes for ${countryCodes.join(', ')}. Skipped ${skippedCount} without a name or coordinates.`,
  );
}

const fileArguments = process.argv.slice(2);
const {DATABASE_URL, INIT_CWD = '.'} = process.env;
if (
  fileArguments.length !== 1 ||
  fileArguments[0] === '--help' ||
  !DATABASE_URL
) {
  console.error(USAGE);
  process.exit(1);
}

try {
  // npm runs a script in server/, and puts the caller's directory in INIT_CWD.
  await importFile(path.resolve(INIT_CWD, fileArguments[0]), DATABASE_URL);
} catch (error) {
  const {message, code} = unwrapQueryError(error);
  console.error(`Nothing was imported: ${message || code}`);
  process.exitCode = 1;
}
