import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

// Metro, Vite and Jest all import JSON, whereas each would need a plugin for SVG.
const DIRECTORY = 'assets/illustrations';

const svgByName = {};
for (const fileName of (await readdir(DIRECTORY)).sort()) {
  const {name, ext} = path.parse(fileName);
  if (ext === '.svg') {
    svgByName[name] = await readFile(path.join(DIRECTORY, fileName), 'utf8');
  }
}
await writeFile(
  path.join(DIRECTORY, 'index.json'),
  `${JSON.stringify(svgByName, null, 2)}\n`,
);
