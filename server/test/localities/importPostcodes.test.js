import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {afterEach, beforeAll, describe, expect, it} from 'vitest';

import {geocodeAddress} from '../../src/features/localities/geocodeAddress.js';
import {importBundledLocalities} from '../../src/features/localities/importBundledLocalities.js';
import {parsePostalFile} from '../../src/features/localities/parsePostalFile.js';
import {replacePostcodes} from '../../src/features/localities/replacePostcodes.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('../../scripts/importPostcodes.js', import.meta.url),
);
const DRESDEN_LINE =
  'DE\t01067\tDresden\tSachsen\tSN\t\t00\t\t\t51.0547\t13.7269\t4';
const MUNICH_LINE =
  'DE\t80339\tMünchen\tBayern\tBY\t\t091\t\t\t48.1372\t11.5378\t';

setUpTestServer();

describe('scripts/importPostcodes.js', () => {
  beforeAll(() => importBundledLocalities(testServer.db));
  afterEach(() =>
    replacePostcodes(testServer.db, {countryCodes: ['DE'], rows: []}),
  );

  function runImport(fileText) {
    const {databaseUrl, mediaDirectory} = testServer.dependencies.config;
    const filePath = path.join(mediaDirectory, 'DE.txt');
    writeFileSync(filePath, fileText);
    return spawnSync(process.execPath, [SCRIPT_PATH, filePath], {
      env: {...process.env, DATABASE_URL: databaseUrl},
      encoding: 'utf8',
    });
  }

  async function findLocality(address) {
    return (await geocodeAddress(testServer.db, {address})).locality;
  }

  it('imports postcodes that geocoding then finds', async () => {
    const {stdout} = runImport(`${DRESDEN_LINE}\n${MUNICH_LINE}\n`);

    expect(stdout).toContain('Imported 2 postcodes for DE');
    expect(await findLocality('Tulbeckstr. 1, 80339 München')).toMatchObject({
      postcode: '80339',
      lat: 48.1372,
      timezone: 'Europe/Berlin',
    });
  });

  it("replaces that country's postcodes and nothing else", async () => {
    runImport(MUNICH_LINE);
    runImport(DRESDEN_LINE);

    expect(await findLocality('80339')).toBeNull();
    expect(await findLocality('01067')).toMatchObject({name: 'Dresden'});
    expect(await findLocality('Munich')).toMatchObject({countryCode: 'DE'});
    expect(await findLocality('02134')).toMatchObject({countryCode: 'US'});
  });

  it('changes nothing and names the line of a bad file', async () => {
    runImport(MUNICH_LINE);

    const {status, stderr} = runImport(`${DRESDEN_LINE}\n\nDE\t10115`);

    expect(status).toBe(1);
    expect(stderr).toContain(
      'line 3: expected 11 or 12 tab-separated columns, found 2',
    );
    expect(await findLocality('80339')).toMatchObject({name: 'München'});
    expect(await findLocality('01067')).toBeNull();
  });
});

describe('parsePostalFile', () => {
  const fileText = `${DRESDEN_LINE}\n${MUNICH_LINE}`;

  it.each([
    ['a byte order mark', `\uFEFF${fileText}`],
    ['CRLF and blank lines', fileText.replace('\n', '\r\n\t\t\r\n')],
    ['a tab after every line', fileText.replace(/$/gm, '\t')],
    ['padded values', fileText.replaceAll('\t', ' \t ')],
    ['quoted values', fileText.replace(/[^\t\n]+/g, '"$&"')],
    ['decomposed accents', fileText.normalize('NFD')],
  ])('gives the same rows with %s', (_, variantText) => {
    expect(parsePostalFile(variantText)).toEqual(parsePostalFile(fileText));
  });

  it.each([
    ['48.1372', '48,1372', 'line 2: lat ("48,1372") is invalid'],
    ['11.5378', '', 'line 2: lng ("") is invalid'],
    ['51.0547', '510547', 'line 1: lat ("510547") is invalid'],
    ['01067', '1067', 'line 1: postcode ("1067") has fewer than 5 digits'],
    ['ü', '\uFFFD', 'line 2: the encoding must be UTF-8'],
  ])('rejects %j rewritten as %j', (value, replacement, expectedMessage) => {
    expect(() => parsePostalFile(fileText.replace(value, replacement))).toThrow(
      expectedMessage,
    );
  });

  it('rejects an empty file', () => {
    expect(() => parsePostalFile('\n')).toThrow('line 1: expected a postcode');
  });

  it('skips and counts a record without coordinates', () => {
    expect(
      parsePostalFile(fileText.replace('51.0547\t13.7269', '\t')),
    ).toMatchObject({rows: [{postcode: '80339'}], skippedCount: 1});
  });
});
