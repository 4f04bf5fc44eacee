import {sql} from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

/** One row for each postcode, and one for each name of a city. */
export const localities = pgTable(
  'localities',
  {
    searchKey: text().notNull(),
    // True when searchKey comes from an alternate name, such as NYC.
    isAlias: boolean().notNull(),
    name: text().notNull(),
    postcode: text(),
    region: text(),
    regionCode: text(),
    countryCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    // Both are null for a postcode.
    timezone: text(),
    population: integer(),
  },
  table => [
    index('localities_search_key_index').on(
      table.searchKey.op('text_pattern_ops'),
    ),
    index('localities_city_coordinate_index')
      .on(table.lat, table.lng)
      .where(sql`postcode is null and not is_alias`),
  ],
);
