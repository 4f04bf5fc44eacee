import {writeFile} from 'node:fs/promises';

import {createApp} from '../src/app.js';
import {buildOpenApiDocument} from '../src/http/openApi.js';

const document = buildOpenApiDocument(createApp({}));
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
