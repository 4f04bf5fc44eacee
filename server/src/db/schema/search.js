import {customType, doublePrecision, index, pgTable} from 'drizzle-orm/pg-core';

import {businesses} from './businesses.js';
import {defineReference} from './columns.js';

const tsvector = customType({dataType: () => 'tsvector'});

/**
 * Written only by the triggers in the SQL migrations. The coordinates are
 * copied so that one bitmap scan can combine the text and area indexes.
 */
export const searchDocuments = pgTable(
  'search_documents',
  {
    businessId: defineReference(businesses).primaryKey(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    nameVector: tsvector().notNull(),
    // The business's name, categories, active services and staff.
    fullVector: tsvector().notNull(),
  },
  // Every search would scan the unsorted pending list that fastupdate keeps.
  table => [
    index().on(table.lat, table.lng),
    index().using('gin', table.nameVector).with({fastupdate: false}),
    index().using('gin', table.fullVector).with({fastupdate: false}),
  ],
);
