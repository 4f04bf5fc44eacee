import {readFile, writeFile} from 'node:fs/promises';

import generateTypes, {astToString} from 'openapi-typescript';

const HEADER =
  '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
await writeFile(
  'src/api/limits.json',
  `${JSON.stringify(document['x-limits'], null, 2)}\n`,
);
await writeFile(
  'src/api/schema.d.ts',
  HEADER + astToString(await generateTypes(document)),
);
