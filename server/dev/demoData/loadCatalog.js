import {readFileSync} from 'node:fs';
import path from 'node:path';

import {categoryEnum} from '../../src/db/schema/columns.js';

export const CATALOG_DIRECTORY = path.join(import.meta.dirname, 'catalog');

function readCatalogFile(name) {
  return JSON.parse(
    readFileSync(path.join(CATALOG_DIRECTORY, `${name}.json`), 'utf8'),
  );
}

function readCategoryFiles(directoryName) {
  return categoryEnum.enumValues.flatMap(category =>
    readCatalogFile(`${directoryName}/${category}`).map(entry => ({
      ...entry,
      category,
    })),
  );
}

/**
 * Entries refer to users by handle and to pictures by the descriptors of
 * drawIllustration. A business's first staff member is its owner.
 */
export function loadCatalog() {
  return {
    appointmentNotes: readCatalogFile('appointmentNotes'),
    appointments: readCatalogFile('appointments'),
    businesses: readCategoryFiles('businesses'),
    clients: readCatalogFile('clients'),
    comments: readCatalogFile('comments'),
    hours: readCatalogFile('hours'),
    names: readCatalogFile('names'),
    posts: readCategoryFiles('posts'),
    professionals: readCatalogFile('professionals'),
    reviews: readCatalogFile('reviews'),
    threads: readCatalogFile('threads'),
  };
}
